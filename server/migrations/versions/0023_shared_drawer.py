"""Let a branch's cashiers and Admins sell in one shift."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"

FLAGS = (("branches", "shared_drawer"), ("branches", "was_drawer_shared"), ("shifts", "is_shared"))


def upgrade() -> None:
    for table_name, column_name in FLAGS:
        op.add_column(
            table_name,
            sa.Column(column_name, sa.Boolean(), nullable=False, server_default=sa.false()),
        )
    op.add_column(
        "shifts", sa.Column("member_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}")
    )
    op.create_index(
        "uq_shifts_one_shared_open",
        "shifts",
        ["business_id", "branch_id"],
        unique=True,
        postgresql_where=sa.text("is_shared AND status = 'open'"),
    )
    op.create_index(
        "ix_shifts_shared",
        "shifts",
        ["business_id", "sync_version"],
        postgresql_where=sa.text("is_shared"),
    )
    op.execute(Path(__file__).with_suffix(".sql").read_text())
