from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.cash_movements import service
from klimis.cash_movements.schemas import CashMovementCreate, CashMovementRead
from klimis.http.creation import describe_repeat, get_creation_status
from klimis.http.dependencies import ADMIN_OR_CASHIER, Database

router = APIRouter(prefix="/shifts/{shift_id}/cash-movements", tags=["shifts"])


@router.post("", status_code=HTTPStatus.CREATED, responses=describe_repeat(CashMovementRead))
def create_cash_movement(
    shift_id: UUID, body: CashMovementCreate, response: Response, database: Database
) -> CashMovementRead:
    with database.begin_write(ADMIN_OR_CASHIER) as context:
        movement, is_created = service.record_cash_movement(context, shift_id=shift_id, values=body)
        response.status_code = get_creation_status(is_created)
        return CashMovementRead.model_validate(movement)
