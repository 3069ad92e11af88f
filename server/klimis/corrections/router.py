from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.cash_movements.schemas import CashMovementRead
from klimis.corrections import movement_voids, refunds, sale_corrections, sale_voids
from klimis.corrections.schemas import (
    RecordVoid,
    RefundCreate,
    SaleCorrectionCreate,
    TransactionVoid,
)
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.roles import ADMIN_ONLY
from klimis.transactions.schemas import RefundRead, TransactionRead

router = APIRouter(tags=["corrections"])


@router.post(
    "/transactions/{transaction_id}/corrections",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(TransactionRead),
)
def correct_transaction(
    transaction_id: UUID, body: SaleCorrectionCreate, response: Response, database: Database
) -> TransactionRead:
    """Change a sale's barbers, payment or customer. Its number, date, shift and total stay."""
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        sale, is_created = sale_corrections.correct_sale(
            context, transaction_id=transaction_id, values=body
        )
        response.status_code = get_creation_status(is_created)
        return TransactionRead.model_validate(sale)


@router.post(
    "/transactions/{transaction_id}/refunds",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(RefundRead),
)
def create_refund(
    transaction_id: UUID, body: RefundCreate, response: Response, database: Database
) -> RefundRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        refund, is_created = refunds.refund_items(
            context, transaction_id=transaction_id, values=body
        )
        response.status_code = get_creation_status(is_created)
        return RefundRead.model_validate(refund)


@router.post("/transactions/{transaction_id}/void")
def void_transaction(
    transaction_id: UUID, body: TransactionVoid, database: Database
) -> TransactionRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        sale = sale_voids.void_sale(context, transaction_id=transaction_id, values=body)
        return TransactionRead.model_validate(sale)


@router.post("/refunds/{refund_id}/void")
def void_refund(refund_id: UUID, body: RecordVoid, database: Database) -> RefundRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        refund = refunds.void_refund(context, refund_id=refund_id, reason=body.reason)
        return RefundRead.model_validate(refund)


@router.post("/cash-movements/{movement_id}/void")
def void_cash_movement(movement_id: UUID, body: RecordVoid, database: Database) -> CashMovementRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        movement = movement_voids.void_cash_movement(
            context, movement_id=movement_id, reason=body.reason
        )
        return CashMovementRead.model_validate(movement)
