"""Store the server's own cause of a review, and the roles that its author has had."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("reviews", sa.Column("cause_messages", JSONB()))
    # Release 1.0 kept no history of roles, but a shift proves that its cashier had the branch.
    op.execute("""
        INSERT INTO replaced_versions (business_id, record_id, column_values, replaced_at)
        SELECT
            business_id,
            cashier_id,
            jsonb_build_object('role', 'cashier', 'branch_ids', jsonb_agg(DISTINCT branch_id)),
            max(opened_at)
        FROM shifts
        GROUP BY business_id, cashier_id
    """)
