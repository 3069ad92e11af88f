"""Remember what an import gave each customer, and index the lookups that match its rows."""

import sqlalchemy as sa
from alembic import op

revision = "0033"
down_revision = "0032"


def upgrade() -> None:
    op.add_column("customers", sa.Column("import_key", sa.Text()))
    op.add_column(
        "customers", sa.Column("imported_notes", sa.Text(), nullable=False, server_default="")
    )
    op.add_column("customers", sa.Column("imported_last_visit_at", sa.DateTime(timezone=True)))
    # Any existing customer may have come from a file. Their notes count as edited.
    op.execute("UPDATE customers SET import_key = normalized_name || '|' || COALESCE(phone, '')")
    op.create_index(None, "customers", ["business_id", "phone", "normalized_name"])
    op.create_index(None, "customers", ["business_id", "import_key"])
