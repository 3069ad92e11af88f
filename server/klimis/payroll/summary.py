"""What a person is owed now, and which dates no payslip has covered."""

from datetime import date

from sqlalchemy import select

from klimis.attendance.models import Attendance
from klimis.database.context import RequestContext
from klimis.payroll.daily_pay import select_dates
from klimis.payroll.models import Payslip, PayslipStatus
from klimis.payroll.periods import Period, list_gaps
from klimis.payroll.rates import get_pay_settings, get_staff_today, load_terms
from klimis.payroll.schemas import PaySummaryRead, UnpaidPeriodRead
from klimis.payroll.service import find_draft
from klimis.payroll.settlement import find_unsettled_rows, sum_unsettled_amounts
from klimis.payroll.terms import PayTerms
from klimis.payroll.top_ups import list_top_ups
from klimis.payroll.voided_sales import list_voided_sales
from klimis.staff.models import Staff


def list_unpaid_periods(
    context: RequestContext, payee: Staff, *, terms: PayTerms, paid_periods: list[Period]
) -> list[UnpaidPeriodRead]:
    """Return the gaps with base pay or allowance. A later payslip pays the rest of a gap."""

    def has_daily_pay(gap: Period) -> bool:
        gap_rates = terms.list_rates(gap)
        if any(rates.monthly_base_pay for rates in gap_rates):
            return True
        if not any(rates.daily_allowance for rates in gap_rates):
            return False
        attended_dates = context.session.scalars(select_dates(Attendance, payee.id, gap)).all()
        return any(terms.get_rates(day).daily_allowance for day in attended_dates)

    gaps = [gap.intersect(terms.employment) for gap in list_gaps(paid_periods)]
    return [
        UnpaidPeriodRead(period_from=gap.first_date, period_to=gap.last_date)
        for gap in gaps
        if gap and has_daily_pay(gap)
    ]


def summarize_pay(context: RequestContext, *, payee: Staff) -> PaySummaryRead:
    terms = load_terms(context, staff_id=payee.id)
    today = get_staff_today(context.session, payee)
    # A payslip also settles everything before its period, so this one covers all dates.
    period = Period(today, date.max)
    rows_by_field = find_unsettled_rows(
        context, staff_id=payee.id, period=period, last_advance_date=date.max
    )
    unsettled = sum_unsettled_amounts(context, staff_id=payee.id, rows_by_field=rows_by_field)
    top_ups = list_top_ups(context, staff_id=payee.id, terms=terms, period=period)
    top_up_balance = sum(top_up.due_amount for top_up in top_ups)
    period_query = select(Payslip.period_from, Payslip.period_to).filter_by(
        staff_id=payee.id, status=PayslipStatus.PAID
    )
    paid_periods = [Period(*row) for row in context.session.execute(period_query)]
    draft = find_draft(context, staff_id=payee.id)
    return PaySummaryRead(
        commission_balance=unsettled.commission_balance,
        top_up_balance=top_up_balance,
        tip_balance=unsettled.tip_balance,
        wage_payout_balance=unsettled.wage_payout_balance,
        advance_balance=unsettled.advance_balance,
        net_balance=unsettled.net_balance + top_up_balance,
        rates=terms.get_agreed_rates(today),
        rate_history=terms.history,
        settings=get_pay_settings(context, staff_id=payee.id),
        paid_through=max((paid.last_date for paid in paid_periods), default=None),
        unpaid_periods=list_unpaid_periods(context, payee, terms=terms, paid_periods=paid_periods),
        voided_sales=list_voided_sales(context, staff_id=payee.id, payslip_id=None),
        draft_id=draft.id if draft else None,
    )
