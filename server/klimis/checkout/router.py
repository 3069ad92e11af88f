from uuid import UUID

from fastapi import APIRouter

from klimis.checkout import voids
from klimis.checkout.schemas import TransactionVoid
from klimis.http.dependencies import Database
from klimis.roles import ADMIN_ONLY
from klimis.transactions.schemas import TransactionRead

router = APIRouter(prefix="/transactions", tags=["transactions"])


@router.post("/{transaction_id}/void")
def void_transaction(
    transaction_id: UUID, body: TransactionVoid, database: Database
) -> TransactionRead:
    with database.begin_write(ADMIN_ONLY) as context:
        transaction = voids.void_sale(context, transaction_id=transaction_id, reason=body.reason)
        return TransactionRead.model_validate(transaction)
