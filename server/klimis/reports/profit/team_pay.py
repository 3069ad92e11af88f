"""What the team earned in a range, whether or not it has been paid."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import replace
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from klimis.attendance.models import Attendance
from klimis.branches.dates import list_branch_dates
from klimis.database.context import RequestContext
from klimis.payroll.models import Payslip, PayslipAdjustment, PayslipStatus
from klimis.payroll.periods import Period
from klimis.payroll.rates import load_team_terms
from klimis.payroll.terms import PayTerms, calculate_top_up
from klimis.reports.aggregates import ReportQuery, select_sums
from klimis.reports.profit.first_pay_dates import load_first_pay_dates
from klimis.reports.profit.home_branches import HomeBranches, load_home_branches
from klimis.reports.profit.schemas import StaffPayRead
from klimis.reports.scope import ReportScope
from klimis.sales_summaries.models import DailyBarberSales
from klimis.staff.models import Staff

TeamTerms = dict[UUID, PayTerms]


class Earning(NamedTuple):
    branch_id: UUID | None
    staff_id: UUID
    # A field of `StaffPayRead`.
    kind: str
    amount: int


def generate_commissions(context: RequestContext, scope: ReportScope) -> Iterator[Earning]:
    query = select_sums(
        scope, DailyBarberSales, "commission_total", group_by=["branch_id", "barber_id"]
    )
    for branch_id, staff_id, amount in context.session.execute(query):
        yield Earning(branch_id, staff_id, "commission", amount)


def generate_base_pay(
    period: Period, team_terms: TeamTerms, homes: HomeBranches, first_dates: dict[UUID, date]
) -> Iterator[Earning]:
    for staff_id, terms in team_terms.items():
        for branch_id, part in homes.split_period(staff_id, period):
            dates = [day for day in part.list_dates() if day >= first_dates[staff_id]]
            amount = sum(map(terms.calculate_base_pay, dates))
            yield Earning(branch_id, staff_id, "base_pay", amount)


def select_attended_days(scope: ReportScope, staff_ids: list[UUID]) -> ReportQuery:
    """Select each person's dates and commissions, under the branch of the day's first clock-in."""
    all_branches = replace(scope, branch_id=None)
    days = (
        select(Attendance.branch_id, Attendance.staff_id, Attendance.business_date)
        .ext(distinct_on(Attendance.business_date, Attendance.staff_id))
        .where(all_branches.build_filter(Attendance), Attendance.staff_id.in_(staff_ids))
        .order_by(Attendance.business_date, Attendance.staff_id, Attendance.clock_in)
        .subquery()
    )
    sales = select_sums(
        all_branches, DailyBarberSales, "commission_total", group_by=["business_date", "barber_id"]
    ).subquery()
    is_same_day = and_(
        sales.c.business_date == days.c.business_date, sales.c.barber_id == days.c.staff_id
    )
    return (
        select(
            days.c.branch_id,
            days.c.staff_id,
            func.array_agg(days.c.business_date),
            func.array_agg(func.coalesce(sales.c.commission_total, 0)),
        )
        .outerjoin_from(days, sales, is_same_day)
        .group_by(days.c.branch_id, days.c.staff_id)
    )


def generate_attendance_pay(
    context: RequestContext, scope: ReportScope, team_terms: TeamTerms
) -> Iterator[Earning]:
    query = select_attended_days(scope, list(team_terms))
    for branch_id, staff_id, dates, commissions in context.session.execute(query):
        daily_rates = list(map(team_terms[staff_id].get_rates, dates))
        minimums = [rates.daily_minimum for rates in daily_rates]
        yield Earning(
            branch_id, staff_id, "allowance", sum(rates.daily_allowance for rates in daily_rates)
        )
        yield Earning(
            branch_id, staff_id, "top_up", sum(map(calculate_top_up, minimums, commissions))
        )


def generate_adjustments(
    context: RequestContext, scope: ReportScope, homes: HomeBranches
) -> Iterator[Earning]:
    """A bonus or a deduction counts once its payslip is paid, on the last date of that period."""
    query = (
        select(Payslip.staff_id, Payslip.period_to, PayslipAdjustment.amount)
        .join(Payslip.adjustments)
        .where(
            Payslip.status == PayslipStatus.PAID,
            Payslip.period_to.between(scope.from_date, scope.to_date),
        )
    )
    for staff_id, day, amount in context.session.execute(query):
        yield Earning(homes.find_branch_id(staff_id, day), staff_id, "adjustments", amount)


def list_earnings(
    context: RequestContext, scope: ReportScope, staff_list: list[Staff]
) -> list[Earning]:
    team_terms = load_team_terms(context)
    homes = load_home_branches(context, staff_list)
    today = max(list_branch_dates(context).values())
    elapsed_period = Period(scope.from_date, min(scope.to_date, today))
    earnings = [
        *generate_commissions(context, scope),
        *generate_base_pay(elapsed_period, team_terms, homes, load_first_pay_dates(context)),
        *generate_attendance_pay(context, scope, team_terms),
        *generate_adjustments(context, scope, homes),
    ]
    return [each for each in earnings if each.amount and scope.branch_id in (None, each.branch_id)]


def sum_team_pay(
    context: RequestContext, scope: ReportScope
) -> tuple[Counter[UUID | None], list[StaffPayRead]]:
    """Return the pay by branch id, and by person with the highest first."""
    staff_list = list(context.session.scalars(select(Staff)))
    by_branch = Counter[UUID | None]()
    by_person: dict[UUID, Counter[str]] = defaultdict(Counter)
    for earning in list_earnings(context, scope, staff_list):
        by_branch[earning.branch_id] += earning.amount
        by_person[earning.staff_id][earning.kind] += earning.amount
    people = [
        StaffPayRead(staff_id=staff.id, name=staff.name, total=amounts.total(), **amounts)
        for staff in staff_list
        if (amounts := by_person.get(staff.id))
    ]
    return by_branch, sorted(people, key=lambda person: (-person.total, person.name))
