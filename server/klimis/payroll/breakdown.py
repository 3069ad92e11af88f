from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.payroll.daily_pay import calculate_daily_base_pay, list_payable_dates
from klimis.payroll.models import DailyPayKind, PayCorrection, Payslip
from klimis.payroll.rates import get_pay_rates
from klimis.payroll.schemas import (
    PayCorrectionRead,
    PayslipAdjustmentRead,
    PayslipBreakdown,
    PayslipDetailRead,
    PayslipRead,
)
from klimis.payroll.settlement import match_due_corrections, sum_unsettled_amounts


def calculate_breakdown(context: RequestContext, draft: Payslip) -> PayslipBreakdown:
    unsettled = sum_unsettled_amounts(context, staff_id=draft.staff_id, period=draft.period)
    rates = get_pay_rates(context, staff_id=draft.staff_id)
    payable_dates = list_payable_dates(context, payslip=draft, rates=rates)
    base_pay_dates = payable_dates[DailyPayKind.BASE_PAY]
    allowance_day_count = len(payable_dates[DailyPayKind.ALLOWANCE])

    base_pay = sum(calculate_daily_base_pay(rates.monthly_base_pay, day) for day in base_pay_dates)
    allowance = rates.daily_allowance * allowance_day_count
    adjustment_total = sum(adjustment.amount for adjustment in draft.adjustments)
    total = unsettled.net_balance + base_pay + allowance + adjustment_total
    return PayslipBreakdown(
        **unsettled.model_dump(),
        **rates.model_dump(),
        base_pay=base_pay,
        base_pay_day_count=len(base_pay_dates),
        allowance=allowance,
        allowance_day_count=allowance_day_count,
        net_pay=max(total, 0),
        carried_forward=max(-total, 0),
    )


def get_breakdown(context: RequestContext, payslip: Payslip) -> PayslipBreakdown:
    """Return the stored amounts of a paid payslip, or the current amounts of a draft."""
    if payslip.is_paid:
        return PayslipBreakdown.model_validate(payslip.breakdown)
    return calculate_breakdown(context, payslip)


def list_corrections(context: RequestContext, payslip: Payslip) -> list[PayCorrectionRead]:
    """Return the corrections that a paid payslip settled, or that a draft would settle."""
    query = select(PayCorrection).order_by(PayCorrection.created_at, PayCorrection.id)
    if payslip.is_paid:
        query = query.filter_by(payslip_id=payslip.id)
    else:
        is_due = match_due_corrections(payslip.staff_id, payslip.period)
        query = query.filter_by(payslip_id=None).where(is_due)
    return [PayCorrectionRead.model_validate(row) for row in context.session.scalars(query)]


def build_payslip_detail(context: RequestContext, payslip: Payslip) -> PayslipDetailRead:
    return PayslipDetailRead(
        **PayslipRead.model_validate(payslip).model_dump(),
        breakdown=get_breakdown(context, payslip),
        adjustments=[PayslipAdjustmentRead.model_validate(row) for row in payslip.adjustments],
        corrections=list_corrections(context, payslip),
    )
