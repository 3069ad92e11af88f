"""Keep active tickets past midnight, and cancel those that 1.0 hid at an earlier midnight."""

from datetime import UTC, datetime

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

# Each ticket ends at the midnight that hid it. The new sync version tells the devices.
CANCEL_HIDDEN_TICKETS = sa.text("""
    WITH active_tickets AS (
        SELECT
            ticket.business_id,
            ticket.id,
            (ticket.business_date + time '24:00') AT TIME ZONE branch.time_zone AS midnight
        FROM queue_tickets AS ticket
        JOIN branches AS branch
            ON (branch.business_id, branch.id) = (ticket.business_id, ticket.branch_id)
        WHERE ticket.status IN ('waiting', 'called', 'in_service')
    ), hidden_tickets AS (
        SELECT * FROM active_tickets WHERE midnight <= :now
    ), counters AS (
        UPDATE sync_counters SET version = version + 1
        WHERE business_id IN (SELECT business_id FROM hidden_tickets)
        RETURNING business_id, version
    )
    UPDATE queue_tickets AS ticket
    SET status = 'cancelled', finished_at = hidden.midnight, sync_version = counters.version
    FROM hidden_tickets AS hidden JOIN counters USING (business_id)
    WHERE (ticket.business_id, ticket.id) = (hidden.business_id, hidden.id)
""")


def upgrade() -> None:
    op.execute(CANCEL_HIDDEN_TICKETS.bindparams(now=datetime.now(UTC)))
    op.create_index(None, "queue_tickets", ["business_id", "sync_version", "id"])
    op.create_index(
        "ix_queue_tickets_active",
        "queue_tickets",
        ["business_id", "branch_id"],
        postgresql_where=sa.text("finished_at IS NULL"),
    )
