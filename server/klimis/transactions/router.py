from uuid import UUID

from fastapi import APIRouter

from klimis.branches.history_filter import HistoryQuery
from klimis.http.dependencies import Database
from klimis.http.responses import ModelResponse
from klimis.pagination import Page, PageQuery
from klimis.roles import ADMIN_OR_CASHIER
from klimis.transactions import queries, visits
from klimis.transactions.filters import SaleQuery
from klimis.transactions.models import Transaction
from klimis.transactions.schemas import TransactionRead, VisitRead

router = APIRouter(tags=["transactions"])


@router.get("/transactions", response_model=Page[TransactionRead])
def list_transactions(
    history_filter: HistoryQuery, sale_filter: SaleQuery, page: PageQuery, database: Database
) -> ModelResponse:
    """List sales. `search` takes a receipt number or part of one, a reference or a name."""
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        sales = queries.list_transactions(
            context, history_filter=history_filter, sale_filter=sale_filter, page=page
        )
    return ModelResponse(sales)


@router.get("/transactions/{transaction_id}")
def get_transaction(transaction_id: UUID, database: Database) -> TransactionRead:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return TransactionRead.model_validate(context.get_record(Transaction, transaction_id))


@router.get("/customers/{customer_id}/visits")
def list_visits(customer_id: UUID, page: PageQuery, database: Database) -> Page[VisitRead]:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return visits.list_visits(context, customer_id=customer_id, page=page)
