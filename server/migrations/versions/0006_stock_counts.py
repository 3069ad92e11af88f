"""Let a stock count supersede the sales that were made before it."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("stock_levels", sa.Column("counted_at", sa.DateTime(timezone=True)))
    op.execute("""
        UPDATE stock_levels AS level SET counted_at = (
            SELECT max(created_at) FROM stock_movements
            WHERE (business_id, service_id, branch_id, reason)
                = (level.business_id, level.service_id, level.branch_id, 'count')
        );

        GRANT UPDATE (delta) ON stock_movements TO klimis_request;
        CREATE POLICY only_counts_change ON stock_movements AS RESTRICTIVE FOR UPDATE
        USING (reason = 'count');
    """)
