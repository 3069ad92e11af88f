"""Store when an entry was received, and index the uncounted shifts for pulls."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    for table_name in ("transactions", "cash_movements"):
        op.add_column(table_name, sa.Column("received_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_shifts_uncounted",
        "shifts",
        ["business_id", "cashier_id"],
        postgresql_where=sa.text("status = 'uncounted'"),
    )
