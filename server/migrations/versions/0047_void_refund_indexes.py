"""Pair Refund cash outs with voided sales without reading the history."""

import sqlalchemy as sa
from alembic import op

revision = "0047"
down_revision = "0046"


def upgrade() -> None:
    op.create_index(
        "ix_cash_movements_refund",
        "cash_movements",
        ["business_id"],
        postgresql_where=sa.text("category = 'refund'"),
    )
    op.create_index(
        "ix_transactions_late_void",
        "transactions",
        ["business_id", "branch_id"],
        postgresql_where=sa.text("voided_after_close"),
    )
