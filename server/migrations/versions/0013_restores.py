"""Detect a restore from a backup, and skip the receipt numbers that it may have lost."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE

revision = "0013"
down_revision = "0012"


def create_restores_table() -> None:
    op.create_table(
        "restores",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("backup_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute("""
        ALTER TABLE restores ENABLE ROW LEVEL SECURITY;
        GRANT SELECT ON restores TO klimis_request;
        CREATE POLICY same_business ON restores AS RESTRICTIVE
        USING (business_id = (SELECT get_caller_business_id()));
        CREATE POLICY any_role_reads ON restores FOR SELECT USING (true);
    """)


def extend_sync_counters() -> None:
    op.execute("""
        -- The cluster, its timeline and the table's OID. A restored dump, a point-in-time recovery
        -- and a promoted replica each change one of them. A restart or VACUUM FULL changes none.
        CREATE FUNCTION get_database_identity() RETURNS text
        RETURN concat_ws(
            ' ',
            (pg_control_system()).system_identifier,
            left(pg_walfile_name(pg_current_wal_lsn()), 8),
            to_regclass('sync_counters')::oid
        );

        ALTER TABLE sync_counters
            ADD database_identity text NOT NULL DEFAULT get_database_identity(),
            ADD written_at timestamptz NOT NULL DEFAULT now(),
            ADD restore_id uuid,
            ADD startup_time timestamptz,
            ADD startup_version bigint NOT NULL DEFAULT 0;

        UPDATE sync_counters SET written_at = coalesce(
            (
                SELECT max(created_at) FROM transactions
                WHERE business_id = sync_counters.business_id
            ),
            (SELECT created_at FROM businesses WHERE id = sync_counters.business_id)
        );
    """)


def create_write_trigger() -> None:
    """Every write first updates its business's counter, so none can precede the detection."""
    op.execute("""
        CREATE FUNCTION track_write() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
        DECLARE
            gap bigint;
        BEGIN
            NEW.written_at := clock_timestamp();

            IF OLD.startup_time IS DISTINCT FROM pg_postmaster_start_time() THEN
                NEW.startup_time := pg_postmaster_start_time();
                NEW.startup_version := OLD.version;
            END IF;

            IF NEW.database_identity <> get_database_identity() THEN
                NEW.database_identity := get_database_identity();
                NEW.restore_id := gen_random_uuid();
                INSERT INTO restores (business_id, id, backup_at, restored_at)
                VALUES (NEW.business_id, NEW.restore_id, OLD.written_at, NEW.written_at);

                -- The gap grows faster than a branch sells, so restoring the same backup again
                -- also skips the numbers that were issued after the first restore.
                gap := 1000 + abs(extract(epoch FROM NEW.written_at - OLD.written_at)) / 10;
                INSERT INTO receipt_counters (business_id, branch_id, last_number)
                SELECT business_id, id, 0 FROM branches WHERE business_id = NEW.business_id
                ON CONFLICT DO NOTHING;
                UPDATE receipt_counters SET
                    last_number = last_number + gap,
                    skipped_numbers = skipped_numbers
                        + multirange(int8range(last_number, last_number + gap, '(]'))
                WHERE business_id = NEW.business_id;
            END IF;

            RETURN NEW;
        END
        $$;

        REVOKE EXECUTE ON FUNCTION track_write FROM PUBLIC;
        CREATE TRIGGER track_write BEFORE UPDATE ON sync_counters
        FOR EACH ROW EXECUTE FUNCTION track_write();
    """)


def upgrade() -> None:
    create_restores_table()
    extend_sync_counters()
    op.add_column(
        "receipt_counters",
        sa.Column("skipped_numbers", INT8MULTIRANGE(), nullable=False, server_default="{}"),
    )
    create_write_trigger()
