"""Stores expenses. A change to a monthly one can start at any month, and keeps the earlier ones."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.expenses.errors import ExpenseDateFixedError
from klimis.expenses.models import Expense
from klimis.expenses.occurrences import list_dates
from klimis.expenses.schemas import ExpenseCreate, ExpenseUpdate
from klimis.payroll.periods import Period

MAX_MONTH_LENGTH = timedelta(days=31)
COPIED_COLUMNS = (
    *("business_id", "series_id", "branch_id", "category", "amount", "note"),
    *("last_date", "repeats_monthly", "day_of_month", "created_at"),
)


def set_last_date(expense: Expense) -> None:
    expense.last_date = None if expense.repeats_monthly else expense.business_date


def create_expense(context: RequestContext, *, values: ExpenseCreate) -> tuple[Expense, bool]:
    """Return the expense with `values.id`, and whether this call created it."""
    if stored_expense := context.find_record(Expense, values.id):
        return stored_expense, False
    if values.branch_id:
        context.get_record(Branch, values.branch_id)

    expense = Expense(
        business_id=context.business_id,
        series_id=values.id,
        day_of_month=values.business_date.day,
        **values.model_dump(),
    )
    set_last_date(expense)
    context.session.add(expense)
    context.session.flush()
    return expense, True


def list_series_rows(context: RequestContext, *, expense_id: UUID) -> list[Expense]:
    series_id = context.get_record(Expense, expense_id).series_id
    query = select(Expense).filter_by(series_id=series_id, deleted=False)
    return list(context.session.scalars(query.order_by(Expense.business_date)))


def split_series(context: RequestContext, rows: list[Expense], *, from_date: date) -> list[Expense]:
    """Return rows that hold exactly the occurrences of `rows` from `from_date` on, oldest first."""
    later_rows = []
    for row in rows:
        if row.business_date >= from_date:
            later_rows.append(row)
        elif next_dates := list_dates(row, Period(from_date, from_date + MAX_MONTH_LENGTH)):
            copied_values = {name: getattr(row, name) for name in COPIED_COLUMNS}
            later_rows.append(Expense(business_date=next_dates[0], **copied_values))
            row.last_date = from_date - timedelta(days=1)
    context.session.add_all(later_rows)
    return later_rows


def update_expense(
    context: RequestContext, *, expense_id: UUID, from_date: date, values: ExpenseUpdate
) -> Expense:
    """Change the occurrences from `from_date` on, and return the first of them."""
    series_rows = list_series_rows(context, expense_id=expense_id)
    rows = split_series(context, series_rows, from_date=from_date)
    if not rows:
        raise NotFoundError
    if values.branch_id:
        context.get_record(Branch, values.branch_id)

    first_row = rows[0]
    changes = values.model_dump(exclude_unset=True)
    if changes.pop("business_date", first_row.business_date) != first_row.business_date:
        # Moving one row of several could put two occurrences in a month.
        if series_rows != [first_row]:
            raise ExpenseDateFixedError
        move_expense(first_row, values.business_date)
    if changes.pop("repeats_monthly", first_row.repeats_monthly) != first_row.repeats_monthly:
        toggle_repetition(rows)
    for row in rows:
        row.apply_changes(changes)
    context.session.flush()
    return first_row


def move_expense(expense: Expense, new_date: date) -> None:
    if expense.repeats_monthly and expense.last_date:
        raise ExpenseDateFixedError
    expense.business_date = new_date
    expense.day_of_month = new_date.day
    set_last_date(expense)


def toggle_repetition(rows: list[Expense]) -> None:
    first_row, *later_rows = rows
    first_row.repeats_monthly = not first_row.repeats_monthly
    set_last_date(first_row)
    for row in later_rows:
        row.deleted = True


def delete_expense(context: RequestContext, *, expense_id: UUID, from_date: date) -> None:
    """Delete the occurrences from `from_date` on."""
    series_rows = list_series_rows(context, expense_id=expense_id)
    for row in split_series(context, series_rows, from_date=from_date):
        row.deleted = True
