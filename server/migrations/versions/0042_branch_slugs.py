"""Keep a branch's former addresses, so that its links keep working and stay its own."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0042"
down_revision = "0041"


def upgrade() -> None:
    op.create_table(
        "branch_slugs",
        sa.Column("slug", sa.Text(), primary_key=True),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"], ["branches.business_id", "branches.id"]
        ),
    )
    op.create_index(None, "branch_slugs", ["business_id", "branch_id"])
    op.execute(Path(__file__).with_suffix(".sql").read_text())
