"""Index the list of sales by cashier and by discount."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"

LIST_ORDER = ("business_date", "created_at", "id")


def upgrade() -> None:
    op.create_index(
        "ix_transactions_cashier", "transactions", ["business_id", "cashier_id", *LIST_ORDER]
    )
    op.create_index(
        "ix_transactions_discounted",
        "transactions",
        ["business_id", *LIST_ORDER],
        postgresql_where=sa.text("total < subtotal"),
    )
