from datetime import date
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from klimis.expenses import drawer, fees, service
from klimis.expenses.schemas import (
    DrawerExpenseUpdate,
    ExpenseCreate,
    ExpenseRead,
    ExpenseUpdate,
    FeeRates,
    FeeRatesSet,
)
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.roles import ADMIN_ONLY
from klimis.schemas import BusinessDate

FromDate = Annotated[
    BusinessDate | None,
    Query(alias="from", description="Leaves the earlier months of a monthly expense as they are."),
]

router = APIRouter(tags=["expenses"])


@router.post(
    "/expenses",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(ExpenseRead),
)
def create_expense(body: ExpenseCreate, response: Response, database: Database) -> ExpenseRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        expense, is_created = service.create_expense(context, values=body)
        response.status_code = get_creation_status(is_created)
        return ExpenseRead.model_validate(expense)


@router.patch("/expenses/{expense_id}")
def update_expense(
    expense_id: UUID, body: ExpenseUpdate, database: Database, from_date: FromDate = None
) -> ExpenseRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        expense = service.update_expense(
            context, expense_id=expense_id, from_date=from_date or date.min, values=body
        )
        return ExpenseRead.model_validate(expense)


@router.delete("/expenses/{expense_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_expense(expense_id: UUID, database: Database, from_date: FromDate = None) -> None:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        service.delete_expense(context, expense_id=expense_id, from_date=from_date or date.min)


@router.put("/cash-movements/{movement_id}/expense-category")
def recategorize_drawer_expense(
    movement_id: UUID, body: DrawerExpenseUpdate, database: Database
) -> ExpenseRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        return drawer.recategorize_drawer_expense(context, movement_id=movement_id, values=body)


@router.get("/fee-rates")
def get_fee_rates(database: Database) -> FeeRates:
    with database.begin_read(ADMIN_ONLY) as context:
        return fees.get_latest_fee_rates(context)


@router.put("/fee-rates")
def set_fee_rates(body: FeeRatesSet, database: Database) -> FeeRates:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        return fees.set_fee_rates(context, values=body)
