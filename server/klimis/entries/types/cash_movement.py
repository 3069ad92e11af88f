from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.cash_movements.models import CashMovement
from klimis.cash_movements.schemas import CashMovementCreate, CashMovementRead
from klimis.cash_movements.service import record_cash_movement, store_cash_movement
from klimis.database.context import RequestContext
from klimis.entries import lost_records
from klimis.entries.deduplication import store_entry_once
from klimis.entries.handler import EntryHandler
from klimis.entries.types.open_shift import get_or_create_shift
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.reviews.models import EntryType, Review
from klimis.reviews.payloads import parse_payload
from klimis.roles import ADMIN_OR_CASHIER
from klimis.shift_closing.summary import update_adjusted_summary
from klimis.shifts.service import resolve_entry_time

router = APIRouter(prefix="/shifts/{shift_id}/cash-movements", tags=["shifts"])


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(CashMovementRead)
)
def create_cash_movement(
    shift_id: UUID, body: CashMovementCreate, response: Response, database: Database
) -> CashMovementRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        movement, is_created = store_entry_once(
            context,
            EntryType.CASH_MOVEMENT,
            body.id,
            id_column=CashMovement.id,
            create_record=lambda: record_cash_movement(context, shift_id=shift_id, values=body),
        )
        response.status_code = get_creation_status(is_created)
        return CashMovementRead.model_validate(movement)


class CashMovementPayload(CashMovementCreate):
    """The request's body, with the shift from its path."""

    shift_id: UUID


def find_stored_movement(context: RequestContext, review: Review) -> CashMovement | None:
    return context.find_record(CashMovement, review.client_id)


def store_reviewed_movement(context: RequestContext, review: Review) -> CashMovement:
    values = parse_payload(review, CashMovementCreate, {"id": review.client_id})
    shift = get_or_create_shift(context, review)
    created_at = resolve_entry_time(shift, review.created_at)
    if values.staff_id and lost_records.filter_lost_ids(context, {values.staff_id}):
        values.staff_id = lost_records.get_substitute_barber(context, review, values.staff_id).id
    movement = store_cash_movement(
        context, shift=shift, values=values, cashier_id=review.staff_id, created_at=created_at
    )
    update_adjusted_summary(context, shift)
    return movement


def replay_movement(context: RequestContext, review: Review) -> None:
    values = parse_payload(review, CashMovementPayload, {"id": review.client_id})
    record_cash_movement(context, shift_id=values.shift_id, values=values)


HANDLER = EntryHandler(
    router=router,
    payload_schema=CashMovementPayload,
    replay_entry=replay_movement,
    find_stored_record=find_stored_movement,
    store_reviewed_entry=store_reviewed_movement,
    shift_id_field="shiftId",
    amount_field="amount",
    time_field="createdAt",
)
