"""The dates on which expenses count. A monthly expense is expanded when read, never stored."""

from calendar import monthrange
from datetime import date
from uuid import UUID

from sqlalchemy import or_, select

from klimis.branches.dates import list_branch_dates
from klimis.database.context import RequestContext
from klimis.expenses.models import Expense
from klimis.expenses.schemas import ExpenseRead
from klimis.payroll.periods import Period

MONTHS_PER_YEAR = 12


def list_monthly_dates(day_of_month: int, period: Period) -> list[date]:
    first_index, last_index = (
        day.year * MONTHS_PER_YEAR + day.month - 1 for day in (period.first_date, period.last_date)
    )
    dates = []
    for index in range(first_index, last_index + 1):
        year, month = index // MONTHS_PER_YEAR, index % MONTHS_PER_YEAR + 1
        _, month_length = monthrange(year, month)
        dates.append(date(year, month, min(day_of_month, month_length)))
    return [day for day in dates if day in period]


def list_dates(expense: Expense, period: Period) -> list[date]:
    shared = period.intersect(Period(expense.business_date, expense.last_date or date.max))
    return list_monthly_dates(expense.day_of_month, shared) if shared else []


def build_occurrence(expense: Expense, day: date) -> ExpenseRead:
    is_repeat = day != expense.business_date or expense.id != expense.series_id
    return ExpenseRead.model_validate(expense).model_copy(
        update={"business_date": day, "is_repeat": is_repeat}
    )


def list_occurrences(
    context: RequestContext, *, period: Period, branch_id: UUID | None
) -> list[ExpenseRead]:
    """A repeat counts once its date has come. A `branch_id` of None selects every expense."""
    query = select(Expense).where(
        ~Expense.deleted,
        Expense.business_date <= period.last_date,
        or_(Expense.last_date.is_(None), Expense.last_date >= period.first_date),
    )
    if branch_id:
        query = query.filter_by(branch_id=branch_id)
    today = max(list_branch_dates(context).values())
    return [
        build_occurrence(expense, day)
        for expense in context.session.scalars(query)
        for day in list_dates(expense, period)
        if day <= max(today, expense.business_date)
    ]
