"""Keep a closed shift's closing figures and adjustments when a merged shift is separated."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0052"
down_revision = "0051"


def upgrade() -> None:
    op.add_column("shifts", sa.Column("later_summaries", JSONB()))
    op.execute(Path(__file__).with_suffix(".sql").read_text())
