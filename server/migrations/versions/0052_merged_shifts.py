"""Let a closed shift record a merged opening, and keep its adjustments in a separation."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0052"
down_revision = "0051"


def upgrade() -> None:
    op.alter_column("shifts", "later_openings", new_column_name="merged_openings")
    op.add_column("shifts", sa.Column("later_summaries", JSONB()))
    op.add_column("shifts", sa.Column("closing_opened_at", sa.DateTime(timezone=True)))
    op.add_column("shifts", sa.Column("closing_opening_cash", sa.BigInteger()))
    op.execute(Path(__file__).with_suffix(".sql").read_text())
