"""Base pay and allowance, which are paid per date so that periods can overlap safely."""

from calendar import monthrange
from datetime import date

from sqlalchemy import Select, exists, or_, select

from klimis.attendance.models import Attendance
from klimis.database.context import RequestContext
from klimis.payroll.models import DailyPayKind, PaidDay, Payslip
from klimis.payroll.schemas import PayRates


def calculate_daily_base_pay(monthly_base_pay: int, day: date) -> int:
    """Return the share of `day` in its calendar month. A month's shares sum to exactly its pay."""
    _, month_length = monthrange(day.year, day.month)

    def prorate_half_up(day_count: int) -> int:
        return (2 * monthly_base_pay * day_count + month_length) // (2 * month_length)

    return prorate_half_up(day.day) - prorate_half_up(day.day - 1)


def select_paid_dates(payslip: Payslip, kind: DailyPayKind) -> Select[date]:
    return select(PaidDay.business_date).filter_by(staff_id=payslip.staff_id, kind=kind)


def list_base_pay_dates(context: RequestContext, payslip: Payslip) -> list[date]:
    paid_query = select_paid_dates(payslip, DailyPayKind.BASE_PAY).where(
        PaidDay.business_date.between(payslip.period_from, payslip.period_to)
    )
    paid_dates = set(context.session.scalars(paid_query))
    return [day for day in payslip.period.list_dates() if day not in paid_dates]


def list_allowance_dates(context: RequestContext, payslip: Payslip) -> list[date]:
    """Include the dates that were attended after their own period had already been paid."""
    is_in_paid_period = exists().where(
        Payslip.staff_id == payslip.staff_id,
        Payslip.breakdown["daily_allowance"].as_integer() > 0,
        Attendance.business_date.between(Payslip.period_from, Payslip.period_to),
    )
    query = select(Attendance.business_date).where(
        Attendance.staff_id == payslip.staff_id,
        Attendance.business_date <= payslip.period_to,
        Attendance.business_date.not_in(select_paid_dates(payslip, DailyPayKind.ALLOWANCE)),
        or_(Attendance.business_date >= payslip.period_from, is_in_paid_period),
    )
    return list(context.session.scalars(query.distinct()))


def list_payable_dates(
    context: RequestContext, *, payslip: Payslip, rates: PayRates
) -> dict[DailyPayKind, list[date]]:
    """A rate of 0 pays no dates, which leaves them payable once the rate is set."""
    base_pay_dates = list_base_pay_dates(context, payslip) if rates.monthly_base_pay else []
    allowance_dates = list_allowance_dates(context, payslip) if rates.daily_allowance else []
    return {DailyPayKind.BASE_PAY: base_pay_dates, DailyPayKind.ALLOWANCE: allowance_dates}


def mark_dates_paid(context: RequestContext, *, payslip: Payslip, rates: PayRates) -> None:
    for kind, dates in list_payable_dates(context, payslip=payslip, rates=rates).items():
        context.session.add_all(
            PaidDay(
                business_id=context.business_id,
                staff_id=payslip.staff_id,
                kind=kind,
                business_date=business_date,
                payslip_id=payslip.id,
            )
            for business_date in dates
        )
