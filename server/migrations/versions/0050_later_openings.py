"""Let each of several merged openings be separated, also after the merged shift has closed."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0050"
down_revision = "0049"


def upgrade() -> None:
    op.add_column("shifts", sa.Column("later_openings", JSONB()))
    op.add_column("shifts", sa.Column("separated_from_id", sa.Uuid()))
    op.execute(Path(__file__).with_suffix(".sql").read_text())
    op.drop_column("shifts", "later_opened_at")
    op.drop_column("shifts", "later_opening_cash")
