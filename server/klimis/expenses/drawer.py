"""Cash that left a drawer as an expense or a stock purchase, under its category for profit."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashCategory, CashMovement
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.expenses.models import DrawerExpenseCategory, ExcludedCategory, ExpenseCategory
from klimis.expenses.schemas import DrawerExpenseUpdate, ExpenseRead

DEFAULT_CATEGORIES = {
    CashCategory.EXPENSE.value: ExpenseCategory.OTHER.value,
    CashCategory.STOCK_PURCHASE.value: ExcludedCategory.STOCK_PURCHASE.value,
}


def select_drawer_expenses() -> Select[*tuple[Any, ...]]:
    """Select the fields of `ExpenseRead`."""
    default_category = case(DEFAULT_CATEGORIES, value=CashMovement.category)
    return (
        select(
            CashMovement.id,
            CashMovement.branch_id,
            CashMovement.shift_id,
            CashMovement.business_date,
            CashMovement.amount,
            CashMovement.note,
            func.coalesce(DrawerExpenseCategory.category, default_category).label("category"),
        )
        .outerjoin_from(CashMovement, DrawerExpenseCategory)
        .where(IS_MOVEMENT_COUNTED, CashMovement.category.in_(DEFAULT_CATEGORIES))
    )


def recategorize_drawer_expense(
    context: RequestContext, *, movement_id: UUID, values: DrawerExpenseUpdate
) -> ExpenseRead:
    query = select_drawer_expenses().where(CashMovement.id == movement_id)
    row = context.session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError
    context.session.merge(
        DrawerExpenseCategory(
            business_id=context.business_id, movement_id=movement_id, category=values.category.value
        )
    )
    return ExpenseRead.model_validate(row._asdict() | {"category": values.category})
