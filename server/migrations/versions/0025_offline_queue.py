"""Take queue changes from outboxes, and share haircut notes with a ticket's barber."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"

# The policies hide customers from barbers. These functions bypass them, so they check business,
# permission, branch and barber themselves, and expose only the note. A ticket counts until 12 hours
# after its sale, since a barber writes the note once the customer has left.
HAIRCUT_NOTE_FUNCTIONS = """
    CREATE FUNCTION list_own_haircut_notes()
    RETURNS TABLE (ticket_id uuid, customer_id uuid, notes text)
    STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
    BEGIN ATOMIC
        SELECT ticket.id, customer.id, customer.notes
        FROM queue_tickets AS ticket
        JOIN businesses AS business ON business.id = ticket.business_id
        JOIN customers AS customer
            ON (customer.business_id, customer.id) = (ticket.business_id, ticket.customer_id)
        WHERE ticket.business_id = get_caller_business_id()
            AND business.shares_notes_with_barbers
            AND ticket.branch_id = ANY (get_caller_branch_ids())
            AND ticket.barber_id = get_caller_id()
            AND NOT customer.deleted
            AND (
                ticket.finished_at IS NULL
                OR ticket.status = 'done'
                -- The condition on business_date lets an index narrow the scan.
                AND ticket.business_date >= current_setting('klimis.request_time')::date - 2
                AND ticket.finished_at
                    > current_setting('klimis.request_time')::timestamptz - interval '12 hours'
            );
    END;

    CREATE FUNCTION update_own_haircut_note(target_ticket_id uuid, new_notes text) RETURNS boolean
    SECURITY DEFINER SET search_path = pg_catalog, pg_temp
    BEGIN ATOMIC
        UPDATE customers
        SET notes = new_notes, sync_version = current_setting('klimis.sync_version')::bigint
        WHERE business_id = get_caller_business_id() AND id = (
            SELECT customer_id FROM list_own_haircut_notes() WHERE ticket_id = target_ticket_id
        )
        RETURNING true;
    END;

    REVOKE ALL ON FUNCTION list_own_haircut_notes, update_own_haircut_note FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION list_own_haircut_notes, update_own_haircut_note TO klimis_request;
"""


def upgrade() -> None:
    op.add_column("queue_tickets", sa.Column("public_token", sa.Uuid()))
    op.add_column(
        "queue_tickets",
        sa.Column("change_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
    )
    op.create_index(
        None,
        "queue_tickets",
        ["business_id", "public_token"],
        postgresql_where=sa.text("public_token IS NOT NULL"),
    )
    op.add_column(
        "businesses",
        sa.Column(
            "shares_notes_with_barbers", sa.Boolean(), nullable=False, server_default="false"
        ),
    )
    op.execute(HAIRCUT_NOTE_FUNCTIONS)
