"""Store the units of a voided sale that the customer kept, whose cost stays in the profit."""

import sqlalchemy as sa
from alembic import op

revision = "0035"
down_revision = "0034"


def upgrade() -> None:
    column = sa.Column("unreturned_qty", sa.SmallInteger(), nullable=False, server_default="0")
    op.add_column("transaction_lines", column)
