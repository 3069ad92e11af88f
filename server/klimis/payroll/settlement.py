"""Finds the earnings, payouts and corrections that a payslip settles.

Summing and settling use the same conditions, so under the business's write lock a payslip settles
exactly the rows that it counted.
"""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select

from klimis.cash_movements.models import CashCategory
from klimis.database.context import RequestContext
from klimis.payroll.models import PayBalance, Payslip
from klimis.payroll.payslip_schemas import UnsettledAmounts
from klimis.payroll.periods import Period
from klimis.payroll.unsettled_rows import (
    UnsettledRows,
    filter_corrections,
    filter_outside_advances,
    filter_payouts,
    filter_unpaid,
    filter_voided_after_payment,
)
from klimis.transactions.earnings import Tip
from klimis.transactions.models import TransactionLine

# By field of `UnsettledAmounts`, except that `outside_advances` is a part of `advances`.
RowsByField = dict[str, UnsettledRows]


def find_last_tip_date(context: RequestContext, *, staff_id: UUID, last_date: date) -> date:
    """Return the last date whose tips and tip payouts a payslip up to `last_date` settles.

    When later payouts exceed later tips, the drawer has already paid some of this period's tips.
    The payslip then settles all dates, so that it does not pay those tips again.
    """
    if last_date == date.max:
        return last_date
    next_date = last_date + timedelta(days=1)
    tips = filter_unpaid(Tip, staff_id).limit_dates(first_date=next_date)
    payouts = filter_payouts(CashCategory.TIP_PAYOUT, staff_id).limit_dates(first_date=next_date)
    has_excess_payouts = payouts.select_total() > tips.select_total()
    return date.max if context.session.scalar(select(has_excess_payouts)) else last_date


def find_unsettled_rows(
    context: RequestContext, *, staff_id: UUID, period: Period, last_advance_date: date
) -> RowsByField:
    """Return the rows that a payslip for `period` settles, which can be older than `period`."""
    first_date, last_date = period.first_date, period.last_date
    last_tip_date = find_last_tip_date(context, staff_id=staff_id, last_date=last_date)
    lines = filter_unpaid(TransactionLine, staff_id)
    tip_payouts = filter_payouts(CashCategory.TIP_PAYOUT, staff_id)
    wage_payouts = filter_payouts(CashCategory.WAGE_PAYOUT, staff_id)
    advances = filter_payouts(CashCategory.SALARY_ADVANCE, staff_id)
    outside_advances = filter_outside_advances(staff_id)
    return {
        "commission": lines.limit_dates(first_date=first_date, last_date=last_date),
        "earlier_commission": lines.limit_dates(last_date=first_date - timedelta(days=1)),
        "voided_commission": filter_voided_after_payment(TransactionLine, staff_id),
        "tips": filter_unpaid(Tip, staff_id).limit_dates(last_date=last_tip_date),
        "voided_tips": filter_voided_after_payment(Tip, staff_id),
        "tip_payouts": tip_payouts.limit_dates(last_date=last_tip_date),
        "wage_payouts": wage_payouts.limit_dates(last_date=last_date),
        "advances": advances.limit_dates(last_date=last_advance_date),
        "outside_advances": outside_advances.limit_dates(last_date=last_advance_date),
        **{
            f"{balance}_corrections": filter_corrections(balance, staff_id, last_date)
            for balance in PayBalance
        },
    }


def sum_unsettled_amounts(
    context: RequestContext, *, staff_id: UUID, rows_by_field: RowsByField
) -> UnsettledAmounts:
    debt = select(func.coalesce(func.sum(Payslip.debt_delta), 0)).filter_by(staff_id=staff_id)
    query = select(
        debt.scalar_subquery().label("brought_forward"),
        *(rows.select_total().label(field_name) for field_name, rows in rows_by_field.items()),
    )
    totals = context.session.execute(query).one()._asdict()
    totals["advances"] += totals.pop("outside_advances")
    return UnsettledAmounts.model_validate(totals)
