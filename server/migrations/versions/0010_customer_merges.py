"""Let an Admin merge two customers."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column("customers", sa.Column("merged_into_id", sa.Uuid()))
    op.add_column(
        "customers",
        sa.Column("merged_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
    )
    columns = ["business_id", "merged_into_id"]
    op.create_foreign_key(None, "customers", "customers", columns, ["business_id", "id"])
    op.create_index(
        None, "customers", columns, postgresql_where=sa.text("merged_into_id IS NOT NULL")
    )
    op.execute("""
        GRANT UPDATE (customer_id) ON points_ledger TO klimis_request;
        CREATE POLICY admin_merges ON points_ledger AS RESTRICTIVE FOR UPDATE
        USING ((SELECT is_admin()));
    """)
