from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from klimis.branches.history_filter import HistoryQuery
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.roles import ADMIN_OR_CASHIER
from klimis.schemas import ShortText
from klimis.transactions import queries, visits
from klimis.transactions.models import Transaction, TransactionStatus
from klimis.transactions.payments import PaymentMethod
from klimis.transactions.schemas import TransactionRead, VisitRead

router = APIRouter(tags=["transactions"])


@router.get("/transactions")
def list_transactions(
    history_filter: HistoryQuery,
    page: PageQuery,
    database: Database,
    method: PaymentMethod | None = None,
    status: TransactionStatus | None = None,
    outdated_price_only: Annotated[bool, Query(alias="outdatedPriceOnly")] = False,
    search: ShortText = "",
) -> Page[TransactionRead]:
    """List sales. `search` takes a receipt number, a provisional number or a reference."""
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return queries.list_transactions(
            context,
            history_filter=history_filter,
            method=method,
            status=status,
            outdated_price_only=outdated_price_only,
            search_text=search,
            page=page,
        )


@router.get("/transactions/{transaction_id}")
def get_transaction(transaction_id: UUID, database: Database) -> TransactionRead:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return TransactionRead.model_validate(context.get_record(Transaction, transaction_id))


@router.get("/customers/{customer_id}/visits")
def list_visits(customer_id: UUID, page: PageQuery, database: Database) -> Page[VisitRead]:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return visits.list_visits(context, customer_id=customer_id, page=page)
