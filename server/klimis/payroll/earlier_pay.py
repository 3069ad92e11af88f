"""The amounts before a person's first payslip, which the shop may have paid outside Klimis."""

from sqlalchemy import exists, select

from klimis.database.context import RequestContext
from klimis.payroll.models import EarlierPay, Payslip, PayslipStatus
from klimis.payroll.payslip_schemas import EarlierAmountsRead, UnsettledAmounts
from klimis.payroll.settlement import RowsByField, sum_unsettled_amounts
from klimis.payroll.top_ups import TopUp

# The earlier rows that still count. An Admin enters an outside advance only to have it repaid.
OWED_FIELD_NAMES = {
    EarlierPay.EARNINGS_PAID: {"advances", "outside_advances"},
    EarlierPay.ALL_SETTLED: {"outside_advances"},
}


def is_first_payslip(context: RequestContext, draft: Payslip) -> bool:
    has_paid = exists().where(
        Payslip.staff_id == draft.staff_id, Payslip.status == PayslipStatus.PAID
    )
    return not context.session.scalar(select(has_paid))


def exclude_paid_rows(
    rows_by_field: RowsByField, draft: Payslip, answer: EarlierPay | None
) -> RowsByField:
    """Return the rows that count towards net pay. The payment still settles all of them."""
    if answer not in OWED_FIELD_NAMES:
        return rows_by_field
    return rows_by_field | {
        name: rows.limit_dates(first_date=draft.period_from)
        for name, rows in rows_by_field.items()
        if name not in OWED_FIELD_NAMES[answer]
    }


def sum_earlier_amounts(
    context: RequestContext,
    draft: Payslip,
    *,
    rows_by_field: RowsByField,
    counted: UnsettledAmounts,
    top_ups: list[TopUp],
) -> EarlierAmountsRead | None:
    """Return what a first payslip asks about, or None if there is nothing to ask.

    `counted` is the sum of the rows that count towards the net pay of `draft`.
    """
    if not is_first_payslip(context, draft):
        return None
    period_rows = exclude_paid_rows(rows_by_field, draft, EarlierPay.ALL_SETTLED)
    total = (
        sum_unsettled_amounts(context, staff_id=draft.staff_id, rows_by_field=rows_by_field)
        if draft.earlier_pay in OWED_FIELD_NAMES
        else counted
    )
    in_period = sum_unsettled_amounts(context, staff_id=draft.staff_id, rows_by_field=period_rows)
    top_up = sum(row.due_amount for row in top_ups if row.business_date < draft.period_from)
    earnings = total.earned_balance - in_period.earned_balance + top_up
    advances = total.advances - in_period.advances
    return (
        EarlierAmountsRead(earnings=earnings, advances=advances) if earnings or advances else None
    )
