"""Let an Admin add an attendance record, which has an author and a reason but no position."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    for column_name in ("in_lat", "in_lng", "distance_m"):
        op.alter_column("attendance", column_name, nullable=True)
    op.add_column("attendance", sa.Column("added_by_id", sa.Uuid()))
    op.add_column("attendance", sa.Column("reason", sa.Text()))
    op.create_foreign_key(
        None, "attendance", "staff", ["business_id", "added_by_id"], ["business_id", "id"]
    )
