"""Tops each attended date's commission up to the daily minimum, and corrects paid top-ups."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select, union

from klimis.attendance.models import Attendance
from klimis.database.context import RequestContext
from klimis.payroll.commission import select_net_lines
from klimis.payroll.daily_pay import filter_attended_dates, select_dates
from klimis.payroll.day_models import ChangedDay, PaidTopUp
from klimis.payroll.models import PayBalance, Payslip
from klimis.payroll.periods import Period
from klimis.payroll.terms import PayTerms, calculate_top_up
from klimis.payroll.unsettled_rows import (
    filter_corrections,
    filter_unpaid,
    filter_voided_after_payment,
)
from klimis.transactions.models import TransactionLine


@dataclass(frozen=True)
class TopUp:
    business_date: date
    daily_minimum: int
    earned_amount: int
    paid_amount: int

    @property
    def due_amount(self) -> int:
        """Negative when a late sale has reduced a top-up that was already paid."""
        return self.earned_amount - self.paid_amount


def find_paid_top_ups(
    context: RequestContext, *, staff_id: UUID, last_date: date, dates: set[date]
) -> dict[date, PaidTopUp]:
    """Return the paid top-ups of `dates`, and of the dates whose commission has changed since."""
    changed_rows = [
        filter_unpaid(TransactionLine, staff_id).limit_dates(last_date=last_date),
        filter_corrections(PayBalance.COMMISSION, staff_id, last_date),
        filter_voided_after_payment(TransactionLine, staff_id),
    ]
    changed_dates = context.session.scalars(union(*(rows.select_dates() for rows in changed_rows)))
    query = select(PaidTopUp).where(
        PaidTopUp.staff_id == staff_id, PaidTopUp.business_date.in_(dates.union(changed_dates))
    )
    return {row.business_date: row for row in context.session.scalars(query)}


def sum_commissions(context: RequestContext, staff_id: UUID, dates: set[date]) -> dict[date, int]:
    lines = select_net_lines(staff_id, Period(min(dates), max(dates)))
    query = (
        select(lines.c.business_date, func.sum(lines.c.commission_amount))
        .where(lines.c.business_date.in_(dates))
        .group_by(lines.c.business_date)
    )
    return {day: int(amount) for day, amount in context.session.execute(query)}


def list_top_ups(
    context: RequestContext, *, staff_id: UUID, terms: PayTerms, period: Period
) -> list[TopUp]:
    """Return the top-ups of `period` and, as with commission, the unsettled earlier ones."""
    if not any(rates.daily_minimum for rates in terms.history):
        return []
    date_query = union(
        select_dates(Attendance, staff_id, period),
        select_dates(ChangedDay, staff_id, Period(date.min, period.last_date)),
    )
    dates = set(context.session.scalars(date_query))
    paid = find_paid_top_ups(context, staff_id=staff_id, last_date=period.last_date, dates=dates)
    dates = {day for day in dates if terms.get_rates(day).daily_minimum}.union(paid)
    if not dates:
        return []
    attended_dates = filter_attended_dates(context, staff_id, dates)
    commissions = sum_commissions(context, staff_id, dates)

    def build_top_up(day: date) -> TopUp:
        minimum = paid[day].daily_minimum if day in paid else terms.get_rates(day).daily_minimum
        earned = calculate_top_up(minimum, commissions.get(day, 0)) if day in attended_dates else 0
        return TopUp(day, minimum, earned, paid_amount=paid[day].amount if day in paid else 0)

    return [build_top_up(day) for day in sorted(dates)]


def settle_top_ups(context: RequestContext, payslip: Payslip, top_ups: list[TopUp]) -> None:
    if not top_ups:
        return
    key = {"business_id": payslip.business_id, "staff_id": payslip.staff_id}
    dates = [top_up.business_date for top_up in top_ups]
    context.session.execute(
        delete(PaidTopUp).filter_by(**key).where(PaidTopUp.business_date.in_(dates))
    )
    for top_up in top_ups:
        day_key = key | {"business_date": top_up.business_date}
        context.session.add(
            PaidTopUp(**day_key, daily_minimum=top_up.daily_minimum, amount=top_up.earned_amount)
        )
        if top_up.business_date > payslip.period_to:
            # This top-up counted lines that stay unsettled, whose void would go unnoticed.
            context.session.merge(ChangedDay(**day_key))
