"""Let a branch be published, and confine its anonymous visitors."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.add_column("branches", sa.Column("public_slug", sa.Text()))
    op.create_unique_constraint(None, "branches", ["public_slug"])
    op.add_column(
        "branches",
        sa.Column("allows_online_booking", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column("bookings", sa.Column("public_token", sa.Uuid()))
    op.create_index(
        None,
        "bookings",
        ["business_id", "public_token"],
        postgresql_where=sa.text("public_token IS NOT NULL"),
    )
    op.execute(Path(__file__).with_suffix(".sql").read_text())
