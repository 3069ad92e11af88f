"""Base pay and allowance, which are paid per date so that periods can overlap safely."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, exists, select

from klimis.attendance.models import Attendance
from klimis.database.context import RequestContext
from klimis.payroll.day_models import ChangedDay, DailyPayKind, PaidDay
from klimis.payroll.models import Payslip, PayslipStatus
from klimis.payroll.periods import Period
from klimis.payroll.terms import PayTerms

PayableDates = dict[DailyPayKind, list[date]]


def select_dates(
    model: type[Attendance | ChangedDay], staff_id: UUID, period: Period
) -> Select[date]:
    return select(model.business_date).where(
        model.staff_id == staff_id, model.business_date.between(period.first_date, period.last_date)
    )


def filter_attended_dates(context: RequestContext, staff_id: UUID, dates: set[date]) -> set[date]:
    if not dates:
        return set()
    query = select(Attendance.business_date).where(
        Attendance.staff_id == staff_id, Attendance.business_date.in_(dates)
    )
    return set(context.session.scalars(query))


def find_allowance_dates(context: RequestContext, payslip: Payslip, terms: PayTerms) -> set[date]:
    """Include the dates that were attended after their own period had already been paid."""
    if not any(rates.daily_allowance for rates in terms.history):
        return set()
    session, staff_id = context.session, payslip.staff_id
    is_in_paid_period = exists().where(
        Payslip.staff_id == staff_id,
        Payslip.status == PayslipStatus.PAID,
        ChangedDay.business_date.between(Payslip.period_from, Payslip.period_to),
    )
    earlier = Period(date.min, payslip.period_from - timedelta(days=1))
    late_query = select_dates(ChangedDay, staff_id, earlier).where(is_in_paid_period)
    dates = filter_attended_dates(context, staff_id, set(session.scalars(late_query)))
    dates.update(session.scalars(select_dates(Attendance, staff_id, payslip.period)))
    return {day for day in dates if terms.get_rates(day).daily_allowance}


def list_payable_dates(context: RequestContext, payslip: Payslip, terms: PayTerms) -> PayableDates:
    """A rate of 0 pays no dates, which leaves them payable once the rate is set."""

    def list_unpaid_dates(kind: DailyPayKind, dates: set[date]) -> list[date]:
        if not dates:
            return []
        paid_query = select(PaidDay.business_date).where(PaidDay.business_date.in_(dates))
        paid_query = paid_query.filter_by(staff_id=payslip.staff_id, kind=kind)
        return sorted(dates.difference(context.session.scalars(paid_query)))

    earning_dates = {
        DailyPayKind.BASE_PAY: {
            day for day in payslip.period.list_dates() if terms.get_rates(day).monthly_base_pay
        },
        DailyPayKind.ALLOWANCE: find_allowance_dates(context, payslip, terms),
    }
    return {kind: list_unpaid_dates(kind, dates) for kind, dates in earning_dates.items()}


def mark_dates_paid(context: RequestContext, payslip: Payslip, dates: PayableDates) -> None:
    context.session.execute(
        delete(ChangedDay).where(
            ChangedDay.staff_id == payslip.staff_id, ChangedDay.business_date <= payslip.period_to
        )
    )
    context.session.add_all(
        PaidDay(
            business_id=context.business_id,
            staff_id=payslip.staff_id,
            kind=kind,
            business_date=business_date,
            payslip_id=payslip.id,
        )
        for kind in dates
        for business_date in dates[kind]
    )
