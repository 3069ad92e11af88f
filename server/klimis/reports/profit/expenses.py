"""An Admin's expenses and those from the drawers, as one sum and as one list."""

from collections import Counter
from operator import attrgetter
from uuid import UUID

from sqlalchemy import func, select, tuple_

from klimis.cash_movements.models import CashMovement
from klimis.database.context import RequestContext
from klimis.expenses.drawer import select_drawer_expenses
from klimis.expenses.models import ExpenseCategory
from klimis.expenses.occurrences import list_occurrences
from klimis.expenses.schemas import ExpenseRead
from klimis.pagination import Page, PageRequest, decode_cursor, encode_cursor
from klimis.payroll.periods import Period
from klimis.reports.profit.schemas import CategoryExpensesRead
from klimis.reports.scope import ReportScope, validate_scope

SORT_COLUMNS = (CashMovement.business_date, CashMovement.created_at, CashMovement.id)
get_sort_key = attrgetter(*(column.key for column in SORT_COLUMNS))


def list_entered_expenses(context: RequestContext, scope: ReportScope) -> list[ExpenseRead]:
    period = Period(scope.from_date, scope.to_date)
    return list_occurrences(context, period=period, branch_id=scope.branch_id)


def sum_expenses(
    context: RequestContext, scope: ReportScope
) -> tuple[Counter[UUID | None], list[CategoryExpensesRead]]:
    """Return the expenses by branch id, and by category with the highest first."""
    rows = select_drawer_expenses(context).where(scope.build_filter(CashMovement)).subquery()
    drawer_sums = context.session.execute(
        select(rows.c.branch_id, rows.c.category, func.sum(rows.c.amount))
        .where(rows.c.category.in_(list(ExpenseCategory)))
        .group_by(rows.c.branch_id, rows.c.category)
    )
    entered = [
        (each.branch_id, each.category, each.amount)
        for each in list_entered_expenses(context, scope)
    ]

    by_branch, by_category = Counter[UUID | None](), Counter[ExpenseCategory]()
    for branch_id, category, amount in [*entered, *drawer_sums]:
        by_branch[branch_id] += int(amount)
        by_category[ExpenseCategory(category)] += int(amount)
    return by_branch, [
        CategoryExpensesRead(category=category, amount=amount)
        for category, amount in by_category.most_common()
    ]


def list_expenses(
    context: RequestContext, *, scope: ReportScope, page: PageRequest
) -> Page[ExpenseRead]:
    validate_scope(context, scope)
    expenses = list_entered_expenses(context, scope)
    query = select_drawer_expenses(context).where(scope.build_filter(CashMovement))
    if page.cursor:
        last_key = tuple(decode_cursor(page.cursor, SORT_COLUMNS))
        expenses = [each for each in expenses if get_sort_key(each) < last_key]
        query = query.where(tuple_(*SORT_COLUMNS) < last_key)
    query = query.order_by(*(column.desc() for column in SORT_COLUMNS)).limit(page.limit + 1)
    expenses += map(ExpenseRead.model_validate, context.session.execute(query))

    expenses.sort(key=get_sort_key, reverse=True)
    items = expenses[: page.limit]
    has_more = len(expenses) > page.limit
    return Page(
        items=items, next_cursor=encode_cursor(items[-1], SORT_COLUMNS) if has_more else None
    )
