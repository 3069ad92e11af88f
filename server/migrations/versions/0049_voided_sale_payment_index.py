"""Find the voided sales whose money stayed in a drawer, also in an uncounted shift's."""

import sqlalchemy as sa
from alembic import op

revision = "0049"
down_revision = "0048"


def upgrade() -> None:
    op.drop_index("ix_transactions_late_void", "transactions")
    op.create_index(
        "ix_payments_voided_sale",
        "payments",
        ["business_id", "transaction_id"],
        postgresql_where=sa.text("purpose = 'voided_sale'"),
    )
