"""Stores a refused entry on an Admin's authority, with its own id, cashier, shift and time."""

from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from klimis.branches.models import Branch
from klimis.cash_movements.schemas import CashMovementCreate
from klimis.cash_movements.service import store_cash_movement
from klimis.customers.schemas import CustomerCreate, OptionalPhone
from klimis.customers.service import create_customer
from klimis.database.context import RequestContext
from klimis.reviews.entries import (
    find_review,
    insert_entry_record,
    mark_review_recorded,
    resolve_close_reviews,
)
from klimis.reviews.errors import ReviewPayloadInvalidError
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.reviews.payloads import parse_field
from klimis.schemas import ApiModel
from klimis.shifts import service as shifts
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftClose, ShiftOpen
from klimis.transactions.schemas import TransactionCreate
from klimis.transactions.service import record_reviewed_sale

SchemaT = TypeVar("SchemaT", bound=ApiModel)

PHONE_ADAPTER: TypeAdapter[str | None] = TypeAdapter(OptionalPhone)


def parse_payload(review: Review, schema: type[SchemaT], overrides: dict[str, object]) -> SchemaT:
    try:
        return schema.model_validate(review.payload | overrides)
    except ValidationError as error:
        raise ReviewPayloadInvalidError from error


def find_pending_review(
    context: RequestContext, *, client_id: UUID, entry_type: EntryType
) -> Review | None:
    review = find_review(context, client_id=client_id)
    is_match = review and review.entry_type is entry_type and review.status is ReviewStatus.PENDING
    return review if is_match else None


def insert_shift(
    context: RequestContext, review: Review, *, shift_id: UUID, opening_cash: int, is_open: bool
) -> Shift:
    values = ShiftOpen(id=shift_id, branch_id=review.branch_id, opening_cash=opening_cash)
    shift = shifts.build_shift(
        context, values=values, cashier_id=review.staff_id, opened_at=review.created_at
    )
    if not is_open:
        shifts.mark_shift_closed(
            context, shift=shift, counted_cash=opening_cash, closed_at=shift.opened_at
        )
    insert_entry_record(context, shift)
    return shift


def store_opening(context: RequestContext, opening: Review) -> Shift:
    """Create the shift. If it may not be open now, it is closed and its entries are adjustments."""
    branch = context.get_record(Branch, opening.branch_id)
    other_shift = shifts.find_open_shift(context, cashier_id=opening.staff_id, branch_id=branch.id)
    mark_review_recorded(opening)
    return insert_shift(
        context,
        opening,
        shift_id=opening.client_id,
        opening_cash=opening.amount,
        is_open=other_shift is None and not branch.archived,
    )


def get_or_create_shift(context: RequestContext, review: Review) -> Shift:
    """Return the entry's shift, creating it if the server never accepted its opening."""
    shift_id = review.shift_id
    if shift_id is None:
        raise ReviewPayloadInvalidError
    shift = context.find_record(Shift, shift_id)
    if shift is None:
        opening = find_pending_review(context, client_id=shift_id, entry_type=EntryType.OPEN_SHIFT)
        if opening:
            shift = store_opening(context, opening)
        else:
            shift = insert_shift(context, review, shift_id=shift_id, opening_cash=0, is_open=False)
    shifts.require_shift_owner(shift, review.staff_id)
    return shift


def record_opening_entry(context: RequestContext, review: Review) -> None:
    parse_payload(review, ShiftOpen, {"id": review.client_id})
    store_opening(context, review)


def record_customer_entry(context: RequestContext, review: Review) -> None:
    """An invalid phone number is left out."""
    phone = parse_field(review.payload, "phone", PHONE_ADAPTER)
    values = parse_payload(review, CustomerCreate, {"id": review.client_id, "phone": phone})
    create_customer(context, values=values)
    mark_review_recorded(review)


def record_pending_customer(context: RequestContext, customer_id: UUID) -> None:
    review = find_pending_review(
        context, client_id=customer_id, entry_type=EntryType.CREATE_CUSTOMER
    )
    if review:
        # Without its customer, the sale is recorded as a walk-in.
        with suppress(ReviewPayloadInvalidError):
            record_customer_entry(context, review)


def record_sale_entry(context: RequestContext, review: Review) -> None:
    values = parse_payload(review, TransactionCreate, {"clientId": review.client_id})
    get_or_create_shift(context, review)
    if values.customer_id:
        record_pending_customer(context, values.customer_id)
    record_reviewed_sale(context, values=values, created_at=review.created_at)


def record_cash_movement_entry(context: RequestContext, review: Review) -> None:
    values = parse_payload(review, CashMovementCreate, {"id": review.client_id})
    shift = get_or_create_shift(context, review)
    store_cash_movement(context, shift=shift, values=values, created_at=review.created_at)
    mark_review_recorded(review)


def record_close_entry(context: RequestContext, review: Review) -> None:
    """On a shift that is already closed, the recorded review itself is the recount adjustment."""
    values = parse_payload(review, ShiftClose, {})
    shift = get_or_create_shift(context, review)
    if not shift.is_closed:
        shifts.mark_shift_closed(
            context, shift=shift, counted_cash=values.counted_cash, closed_at=review.created_at
        )
        resolve_close_reviews(context, shift=shift)
    mark_review_recorded(review)


# Each recorder also marks the review recorded.
ENTRY_RECORDERS: dict[EntryType, Callable[[RequestContext, Review], None]] = {
    EntryType.OPEN_SHIFT: record_opening_entry,
    EntryType.CREATE_CUSTOMER: record_customer_entry,
    EntryType.SALE: record_sale_entry,
    EntryType.CASH_MOVEMENT: record_cash_movement_entry,
    EntryType.CLOSE_SHIFT: record_close_entry,
}
