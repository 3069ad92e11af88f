"""Store the tickets of every sale, so that a ticket cannot be charged twice."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column(
        "transactions",
        sa.Column("queue_ticket_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
    )
    op.execute("""
        UPDATE transactions SET queue_ticket_ids = paid.ticket_ids
        FROM (
            SELECT business_id, transaction_id, array_agg(id ORDER BY number) AS ticket_ids
            FROM queue_tickets WHERE transaction_id IS NOT NULL
            GROUP BY business_id, transaction_id
        ) AS paid
        WHERE (transactions.business_id, transactions.id) = (paid.business_id, paid.transaction_id);

        CREATE INDEX ix_transactions_tickets ON transactions USING gin (queue_ticket_ids)
        WITH (fastupdate = off) WHERE queue_ticket_ids <> '{}';

        -- The policies hide a colleague's sales of earlier days from a cashier. This function
        -- bypasses them, so it checks business, role and branch itself.
        CREATE FUNCTION list_ticket_payments(target_branch_id uuid, ticket_ids uuid[])
        RETURNS TABLE (ticket_id uuid, receipt_no text)
        STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
        BEGIN ATOMIC
            SELECT unnest(queue_ticket_ids), receipt_no FROM transactions
            WHERE business_id = get_caller_business_id()
                AND branch_id = target_branch_id
                AND is_admin_or_cashier()
                AND (is_admin() OR target_branch_id = ANY (get_caller_branch_ids()))
                AND status = 'paid'
                AND queue_ticket_ids <> '{}'
                AND queue_ticket_ids && ticket_ids;
        END;
        REVOKE ALL ON FUNCTION list_ticket_payments FROM PUBLIC;
        GRANT EXECUTE ON FUNCTION list_ticket_payments TO klimis_request;
    """)
