"""Calculates the amounts of a draft."""

from dataclasses import dataclass
from datetime import date

from klimis.database.context import RequestContext
from klimis.payroll.daily_pay import PayableDates, list_payable_dates
from klimis.payroll.day_models import DailyPayKind
from klimis.payroll.earlier_pay import exclude_paid_rows
from klimis.payroll.models import Payslip
from klimis.payroll.payslip_schemas import DailyPayAmounts, PayslipBreakdown
from klimis.payroll.rates import get_pay_settings, load_terms
from klimis.payroll.settlement import RowsByField, find_unsettled_rows, sum_unsettled_amounts
from klimis.payroll.terms import NO_RATES, PayTerms
from klimis.payroll.top_ups import TopUp, list_top_ups


@dataclass(frozen=True)
class DraftCalculation:
    """The amounts of a draft, and what its payment has to mark as settled."""

    breakdown: PayslipBreakdown
    rows_by_field: RowsByField
    payable_dates: PayableDates
    top_ups: list[TopUp]


def sum_daily_pay(
    draft: Payslip, *, terms: PayTerms, payable_dates: PayableDates, top_ups: list[TopUp]
) -> DailyPayAmounts:
    base_pay_dates = payable_dates[DailyPayKind.BASE_PAY]
    allowance_dates = payable_dates[DailyPayKind.ALLOWANCE]
    period_rates = terms.list_rates(draft.period) or [NO_RATES]
    monthly_rates = {rates.monthly_base_pay for rates in period_rates}
    period_top_ups = [row.due_amount for row in top_ups if row.business_date in draft.period]
    earlier_top_up = sum(row.due_amount for row in top_ups) - sum(period_top_ups)
    return DailyPayAmounts(
        monthly_base_pay=max(monthly_rates),
        daily_allowance=max(rates.daily_allowance for rates in period_rates),
        daily_minimum=max(rates.daily_minimum for rates in period_rates),
        has_base_pay_change=len(monthly_rates - {0}) > 1,
        base_pay=sum(map(terms.calculate_base_pay, base_pay_dates)),
        base_pay_day_count=len(base_pay_dates),
        allowance=sum(terms.get_rates(day).daily_allowance for day in allowance_dates),
        allowance_day_count=len(allowance_dates),
        top_up=sum(period_top_ups),
        top_up_day_count=sum(amount != 0 for amount in period_top_ups),
        earlier_top_up=0 if draft.skips_earlier_earnings else earlier_top_up,
    )


def calculate_deferred_advances(context: RequestContext, draft: Payslip, owed_amount: int) -> int:
    if owed_amount <= 0 or draft.deducts_all_advances:
        return 0
    instalment = get_pay_settings(context, staff_id=draft.staff_id).advance_instalment
    return 0 if instalment is None else max(owed_amount - instalment, 0)


def calculate_draft(context: RequestContext, draft: Payslip) -> DraftCalculation:
    staff_id = draft.staff_id
    terms = load_terms(context, staff_id=staff_id)
    last_advance_date = date.max if draft.deducts_all_advances else draft.period_to
    rows_by_field = find_unsettled_rows(
        context, staff_id=staff_id, period=draft.period, last_advance_date=last_advance_date
    )
    payable_dates = list_payable_dates(context, draft, terms)
    top_ups = list_top_ups(context, staff_id=staff_id, terms=terms, period=draft.period)

    counted_rows = exclude_paid_rows(rows_by_field, draft, draft.earlier_pay)
    unsettled = sum_unsettled_amounts(context, staff_id=staff_id, rows_by_field=counted_rows)
    daily_pay = sum_daily_pay(draft, terms=terms, payable_dates=payable_dates, top_ups=top_ups)
    deferred_advances = calculate_deferred_advances(context, draft, unsettled.advance_balance)
    adjustment_total = sum(adjustment.amount for adjustment in draft.adjustments)
    total = unsettled.net_balance + deferred_advances + daily_pay.daily_total + adjustment_total
    breakdown = PayslipBreakdown(
        **unsettled.model_dump(),
        **daily_pay.model_dump(),
        deferred_advances=deferred_advances,
        net_pay=max(total, 0),
        carried_forward=max(-total, 0),
    )
    return DraftCalculation(breakdown, rows_by_field, payable_dates, top_ups)
