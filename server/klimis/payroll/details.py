"""Builds a payslip's response: the stored amounts if it is paid, and otherwise the current ones."""

from datetime import timedelta

from sqlalchemy import select

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashCategory, CashMovement
from klimis.database.context import RequestContext
from klimis.payroll.breakdown import calculate_draft
from klimis.payroll.earlier_pay import sum_earlier_amounts
from klimis.payroll.models import PayCorrection, Payslip
from klimis.payroll.payslip_schemas import PayslipDetailRead, PayslipRead
from klimis.payroll.unsettled_rows import (
    filter_outside_advances,
    filter_payouts,
    match_due_corrections,
)
from klimis.payroll.voided_sales import list_voided_sales

CORRECTIONS = select(PayCorrection).order_by(PayCorrection.created_at, PayCorrection.id)


def sum_later_advances(context: RequestContext, draft: Payslip) -> int:
    if draft.deducts_all_advances:
        return 0
    drawer_total, outside_total = (
        rows.limit_dates(first_date=draft.period_to + timedelta(days=1)).select_total()
        for rows in (
            filter_payouts(CashCategory.SALARY_ADVANCE, draft.staff_id),
            filter_outside_advances(draft.staff_id),
        )
    )
    return context.session.scalars(select(drawer_total + outside_total)).one()


def describe_draft(context: RequestContext, draft: Payslip) -> dict[str, object]:
    calculation = calculate_draft(context, draft)
    is_due = match_due_corrections(draft.staff_id, draft.period_to)
    correction_query = CORRECTIONS.filter_by(payslip_id=None).where(is_due)
    return {
        "breakdown": calculation.breakdown,
        "corrections": context.session.scalars(correction_query).all(),
        "voided_sales": list_voided_sales(context, staff_id=draft.staff_id, payslip_id=None),
        "later_advances": sum_later_advances(context, draft),
        "earlier_amounts": sum_earlier_amounts(
            context,
            draft,
            rows_by_field=calculation.rows_by_field,
            counted=calculation.breakdown,
            top_ups=calculation.top_ups,
        ),
    }


def describe_paid_payslip(context: RequestContext, payslip: Payslip) -> dict[str, object]:
    shift_query = (
        select(CashMovement.shift_id)
        .filter_by(payslip_id=payslip.id, category=CashCategory.PAYSLIP_PAYMENT)
        .where(IS_MOVEMENT_COUNTED)
    )
    voided_sales = list_voided_sales(context, staff_id=payslip.staff_id, payslip_id=payslip.id)
    return {
        "breakdown": payslip.breakdown,
        "corrections": context.session.scalars(CORRECTIONS.filter_by(payslip_id=payslip.id)).all(),
        "voided_sales": voided_sales,
        "shift_id": context.session.scalar(shift_query),
    }


def build_payslip_detail(context: RequestContext, payslip: Payslip) -> PayslipDetailRead:
    describe_amounts = describe_paid_payslip if payslip.is_paid else describe_draft
    return PayslipDetailRead.model_validate(
        {
            **PayslipRead.model_validate(payslip).model_dump(),
            **describe_amounts(context, payslip),
            "adjustments": payslip.adjustments,
            "earlier_pay": payslip.earlier_pay,
            "deducts_all_advances": payslip.deducts_all_advances,
        }
    )
