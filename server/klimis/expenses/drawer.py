"""Cash that left a drawer as an expense, a refund or a stock purchase, under its category."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashCategory, CashMovement
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.expenses.models import DrawerExpenseCategory, ExcludedCategory, ExpenseCategory
from klimis.expenses.schemas import DrawerExpenseUpdate, ExpenseRead
from klimis.expenses.void_refunds import list_void_refund_ids

DEFAULT_CATEGORIES = {
    CashCategory.EXPENSE.value: ExpenseCategory.OTHER.value,
    CashCategory.REFUND.value: ExpenseCategory.REFUND.value,
    CashCategory.STOCK_PURCHASE.value: ExcludedCategory.STOCK_PURCHASE.value,
}
EXPENSE_COLUMNS = (
    CashMovement.id,
    CashMovement.branch_id,
    CashMovement.shift_id,
    CashMovement.business_date,
    CashMovement.amount,
    CashMovement.note,
    CashMovement.created_at,
)


def select_drawer_expenses(context: RequestContext) -> Select[*tuple[Any, ...]]:
    """Select the fields of `ExpenseRead`."""
    default_category = case(
        (CashMovement.id.in_(list_void_refund_ids(context)), ExcludedCategory.VOIDED_SALE.value),
        else_=case(DEFAULT_CATEGORIES, value=CashMovement.category),
    )
    return (
        select(
            *EXPENSE_COLUMNS,
            func.coalesce(DrawerExpenseCategory.category, default_category).label("category"),
        )
        .outerjoin_from(CashMovement, DrawerExpenseCategory)
        .where(IS_MOVEMENT_COUNTED, CashMovement.category.in_(DEFAULT_CATEGORIES))
    )


def recategorize_drawer_expense(
    context: RequestContext, *, movement_id: UUID, values: DrawerExpenseUpdate
) -> ExpenseRead:
    query = select_drawer_expenses(context).where(CashMovement.id == movement_id)
    row = context.session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError
    context.session.merge(
        DrawerExpenseCategory(
            business_id=context.business_id, movement_id=movement_id, category=values.category.value
        )
    )
    return ExpenseRead.model_validate(row._asdict() | {"category": values.category})
