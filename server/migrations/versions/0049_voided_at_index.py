"""Find the sales that were voided around the time of a Refund cash out."""

import sqlalchemy as sa
from alembic import op

revision = "0049"
down_revision = "0048"


def upgrade() -> None:
    op.drop_index("ix_transactions_late_void", "transactions")
    op.create_index(
        "ix_transactions_voided_at",
        "transactions",
        ["business_id", "branch_id", "voided_at"],
        postgresql_where=sa.text("status = 'void'"),
    )
