from http import HTTPStatus

from fastapi import APIRouter

from klimis.checkout.recording import record_reviewed_sale, record_sale
from klimis.checkout.references import Seller
from klimis.checkout.schemas import TransactionCreate
from klimis.checkout.tickets import reject_paid_tickets
from klimis.database.context import RequestContext
from klimis.entries import lost_records
from klimis.entries.deduplication import store_entry_once
from klimis.entries.handler import EntryHandler
from klimis.entries.types.create_customer import store_pending_customer
from klimis.entries.types.open_shift import get_or_create_shift
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.http.responses import ModelResponse
from klimis.reviews.models import EntryType, Review
from klimis.reviews.payloads import parse_payload
from klimis.roles import ADMIN_OR_CASHIER
from klimis.shift_closing.summary import update_adjusted_summary
from klimis.shifts.service import resolve_entry_time
from klimis.transactions.models import Transaction
from klimis.transactions.queries import find_sale
from klimis.transactions.schemas import TransactionRead

router = APIRouter(prefix="/transactions", tags=["transactions"])


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    response_model=TransactionRead,
    responses=build_duplicate_response_spec(TransactionRead),
)
def create_transaction(body: TransactionCreate, database: Database) -> ModelResponse:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        sale, is_created = store_entry_once(
            context,
            EntryType.SALE,
            body.client_id,
            id_column=Transaction.client_id,
            create_record=lambda: record_sale(context, values=body),
        )
        return ModelResponse(TransactionRead.model_validate(sale), get_creation_status(is_created))


def find_stored_sale(context: RequestContext, review: Review) -> Transaction | None:
    return find_sale(context, client_id=review.client_id)


def substitute_lost_records(
    context: RequestContext, review: Review, values: TransactionCreate
) -> dict[int, int]:
    """Replace the lost ids in `values`, and return their lines' commissions by line index."""
    lost_ids = lost_records.filter_lost_ids(context, values.service_ids | values.barber_ids)
    device_commissions = dict(enumerate(review.commission_amounts or []))
    commission_amounts = {}
    for index, line in enumerate(values.lines):
        amount = device_commissions.get(index)
        if line.barber_id and amount is not None and lost_ids & {line.service_id, line.barber_id}:
            commission_amounts[index] = amount
        if line.service_id in lost_ids:
            line.service_id = lost_records.get_substitute_service(context, line).id
        if line.barber_id in lost_ids:
            line.barber_id = lost_records.get_substitute_barber(context, review, line.barber_id).id
    if values.tip_barber_id in lost_ids:
        tip_barber = lost_records.get_substitute_barber(context, review, values.tip_barber_id)
        values.tip_barber_id = tip_barber.id
    return commission_amounts


def store_reviewed_sale(context: RequestContext, review: Review) -> Transaction:
    """If the sale's customer cannot be stored, the sale becomes a walk-in."""
    values = parse_payload(review, TransactionCreate, {"clientId": review.client_id})
    shift = get_or_create_shift(context, review)
    values.shift_id = shift.id
    created_at = resolve_entry_time(shift, review.created_at)
    if values.customer_id:
        store_pending_customer(context, values.customer_id)
    seller = Seller(id=review.staff_id, name=review.staff_name)
    commission_amounts = substitute_lost_records(context, review, values)
    sale = record_reviewed_sale(
        context,
        values=values,
        seller=seller,
        created_at=created_at,
        commission_amounts=commission_amounts,
    )
    update_adjusted_summary(context, shift)
    return sale


def replay_sale(context: RequestContext, review: Review) -> None:
    values = parse_payload(review, TransactionCreate, {"clientId": review.client_id})
    record_sale(context, values=values)


def reject_duplicate_sale(context: RequestContext, review: Review) -> None:
    values = parse_payload(review, TransactionCreate, {"clientId": review.client_id})
    reject_paid_tickets(context, ticket_ids=values.queue_ticket_ids, branch_id=review.branch_id)


HANDLER = EntryHandler(
    router=router,
    payload_schema=TransactionCreate,
    replay_entry=replay_sale,
    reject_duplicate=reject_duplicate_sale,
    find_stored_record=find_stored_sale,
    store_reviewed_entry=store_reviewed_sale,
    shift_id_field="shiftId",
    amount_field="total",
    time_field="createdAt",
)
