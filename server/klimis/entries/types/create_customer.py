from contextlib import suppress
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import TypeAdapter

from klimis.customers import service
from klimis.customers.models import Customer
from klimis.customers.schemas import CustomerCreate, CustomerRead, OptionalPhone
from klimis.database.context import RequestContext
from klimis.entries.deduplication import store_entry_once
from klimis.entries.handler import EntryHandler
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.reviews.errors import ReviewPayloadInvalidError
from klimis.reviews.models import EntryType, Review
from klimis.reviews.payloads import parse_field, parse_payload
from klimis.reviews.resolution import find_pending_review, mark_review_recorded
from klimis.roles import ADMIN_OR_CASHIER

PHONE_ADAPTER: TypeAdapter[str | None] = TypeAdapter(OptionalPhone)

router = APIRouter(prefix="/customers", tags=["customers"])


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(CustomerRead)
)
def create_customer(body: CustomerCreate, response: Response, database: Database) -> CustomerRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        customer, is_created = store_entry_once(
            context,
            EntryType.CREATE_CUSTOMER,
            body.id,
            id_column=Customer.id,
            create_record=lambda: service.create_customer(context, values=body),
        )
        response.status_code = get_creation_status(is_created)
        return CustomerRead.model_validate(customer)


def find_stored_customer(context: RequestContext, review: Review) -> Customer | None:
    return context.find_record(Customer, review.client_id)


def store_reviewed_customer(context: RequestContext, review: Review) -> Customer:
    """An invalid phone number is omitted."""
    phone = parse_field(review.payload, "phone", PHONE_ADAPTER)
    values = parse_payload(review, CustomerCreate, {"id": review.client_id, "phone": phone})
    return service.create_customer(context, values=values)


def store_pending_customer(context: RequestContext, customer_id: UUID) -> None:
    """Store the customer if they await review and their payload is valid."""
    review = find_pending_review(
        context, client_id=customer_id, entry_type=EntryType.CREATE_CUSTOMER
    )
    if review is None:
        return
    with suppress(ReviewPayloadInvalidError):
        customer = find_stored_customer(context, review) or store_reviewed_customer(context, review)
        mark_review_recorded(review, customer)


def replay_customer(context: RequestContext, review: Review) -> None:
    values = parse_payload(review, CustomerCreate, {"id": review.client_id})
    service.create_customer(context, values=values)


HANDLER = EntryHandler(
    router=router,
    payload_schema=CustomerCreate,
    replay_entry=replay_customer,
    find_stored_record=find_stored_customer,
    store_reviewed_entry=store_reviewed_customer,
)
