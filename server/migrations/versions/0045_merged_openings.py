"""Let a close from release 1.0 undo the merge of its shift into a later one."""

import sqlalchemy as sa
from alembic import op

revision = "0045"
down_revision = "0044"

# A cashier cannot update these rows. This function bypasses the policies, so it checks the
# business, the caller's right to the drawer, and that neither shift is closed.
FUNCTION_SQL = """
    CREATE FUNCTION move_shift_entries(source_id uuid, target_id uuid, last_time timestamptz)
    RETURNS void SECURITY DEFINER SET search_path = pg_catalog, pg_temp
    BEGIN ATOMIC
        WITH source AS (
            SELECT source.business_id, source.id
            FROM shifts AS source JOIN shifts AS target USING (business_id, branch_id)
            WHERE (business_id, source.id, target.id)
                    = (get_caller_business_id(), source_id, target_id)
                AND 'closed' NOT IN (source.status, target.status)
                AND last_time < source.later_opened_at
                AND target.cashier_id = get_caller_id()
                AND (source.is_shared OR source.cashier_id = get_caller_id())
        ), moved_sales AS (
            UPDATE transactions
            SET shift_id = target_id, sync_version = current_setting('klimis.sync_version')::bigint
            WHERE (business_id, shift_id) IN (TABLE source) AND created_at <= last_time
        ), moved_payments AS (
            UPDATE payments
            SET shift_id = target_id, sync_version = current_setting('klimis.sync_version')::bigint
            WHERE (business_id, shift_id) IN (TABLE source) AND moved_at <= last_time
        ), moved_reviews AS (
            UPDATE reviews
            SET shift_id = target_id, sync_version = current_setting('klimis.sync_version')::bigint
            WHERE (business_id, shift_id) IN (TABLE source) AND created_at <= last_time
        )
        UPDATE cash_movements
        SET shift_id = target_id, sync_version = current_setting('klimis.sync_version')::bigint
        WHERE (business_id, shift_id) IN (TABLE source) AND created_at <= last_time;
    END;
    REVOKE ALL ON FUNCTION move_shift_entries FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION move_shift_entries TO klimis_request;
"""


def upgrade() -> None:
    op.add_column("shifts", sa.Column("later_opened_at", sa.DateTime(timezone=True)))
    op.add_column("shifts", sa.Column("later_opening_cash", sa.BigInteger()))
    op.execute(FUNCTION_SQL)
