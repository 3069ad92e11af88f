from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.history_filter import HistoryQuery
from klimis.http.creation import describe_repeat, get_creation_status
from klimis.http.dependencies import ADMIN_ONLY, ADMIN_OR_CASHIER, Database
from klimis.pagination import Page, PageQuery
from klimis.schemas import ShortText
from klimis.transactions import queries, service, voids
from klimis.transactions.models import PaymentMethod, Transaction, TransactionStatus
from klimis.transactions.schemas import TransactionCreate, TransactionRead, TransactionVoid

router = APIRouter(prefix="/transactions", tags=["transactions"])


@router.post("", status_code=HTTPStatus.CREATED, responses=describe_repeat(TransactionRead))
def create_transaction(
    body: TransactionCreate, response: Response, database: Database
) -> TransactionRead:
    with database.begin_write(ADMIN_OR_CASHIER) as context:
        transaction, is_created = service.record_sale(context, values=body)
        response.status_code = get_creation_status(is_created)
        return TransactionRead.model_validate(transaction)


@router.get("")
def list_transactions(
    history_filter: HistoryQuery,
    page: PageQuery,
    database: Database,
    method: PaymentMethod | None = None,
    status: TransactionStatus | None = None,
    search: ShortText = "",
) -> Page[TransactionRead]:
    """List sales. `search` takes a receipt number, a provisional number or a reference."""
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return queries.list_transactions(
            context,
            history_filter=history_filter,
            method=method,
            status=status,
            search_text=search,
            page=page,
        )


@router.get("/{transaction_id}")
def get_transaction(transaction_id: UUID, database: Database) -> TransactionRead:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return TransactionRead.model_validate(context.get_record(Transaction, transaction_id))


@router.post("/{transaction_id}/void")
def void_transaction(
    transaction_id: UUID, body: TransactionVoid, database: Database
) -> TransactionRead:
    with database.begin_write(ADMIN_ONLY) as context:
        transaction = voids.void_sale(context, transaction_id=transaction_id, reason=body.reason)
        return TransactionRead.model_validate(transaction)
