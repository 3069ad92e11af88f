"""Add counter devices and PINs, and confine a counter to selling in its branch."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"

SHIFT_RECORD_TABLES = ("cash_movements", "payments", "refunds", "transaction_lines", "transactions")
PERSONAL_TABLES = ("auth_sessions", "pay_corrections", "pay_settings", "payslips")


def create_tables() -> None:
    op.create_table(
        "devices",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("idle_lock_minutes", sa.BigInteger()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_version", sa.BigInteger(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True)),
        sa.Column("last_synced_at", sa.DateTime(timezone=True)),
        sa.Column("unsent_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"], ["branches.business_id", "branches.id"]
        ),
    )
    op.create_table(
        "staff_pins",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["business_id", "id"], ["staff.business_id", "staff.id"]),
    )
    for table in ("devices", "staff_pins"):
        op.execute(f"""
            ALTER TABLE {table} ENABLE ROW LEVEL SECURITY;
            GRANT SELECT, INSERT, UPDATE ON {table} TO klimis_request;
            CREATE POLICY same_business ON {table} AS RESTRICTIVE
            USING (business_id = (SELECT get_caller_business_id()));
            CREATE POLICY admin ON {table} USING ((SELECT is_admin()));
        """)


def create_functions() -> None:
    op.execute("""
        CREATE FUNCTION get_caller_device_id() RETURNS uuid STABLE PARALLEL SAFE
        RETURN NULLIF(current_setting('klimis.device_id', true), '')::uuid;

        CREATE FUNCTION is_counter() RETURNS boolean STABLE PARALLEL SAFE
        RETURN get_caller_device_id() IS NOT NULL;

        -- True while a counter pulls its snapshot or uploads a review, for all its operators.
        CREATE FUNCTION is_counter_without_operator() RETURNS boolean STABLE PARALLEL SAFE
        RETURN is_counter() AND get_caller_id() IS NULL;

        CREATE FUNCTION get_device_created_version() RETURNS bigint STABLE PARALLEL SAFE
        RETURN (SELECT created_version FROM devices WHERE id = get_caller_device_id());

        -- The body is a string, because a parsed one would prevent adding columns to staff.
        SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);
        CREATE FUNCTION can_operate_counter(member staff) RETURNS boolean
        LANGUAGE sql STABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
            SELECT member.active
                AND (member.role = 'admin' OR member.branch_ids && get_caller_branch_ids())
        $$;

        -- A counter has no policy to update its row, which would let it change its own branch.
        CREATE FUNCTION record_device_sync(reported_count bigint) RETURNS void
        SECURITY DEFINER SET search_path = pg_catalog, pg_temp
        BEGIN ATOMIC
            UPDATE devices SET
                last_synced_at = current_setting('klimis.request_time')::timestamptz,
                unsent_count = reported_count
            WHERE business_id = get_caller_business_id() AND id = get_caller_device_id();
        END;
        REVOKE EXECUTE ON FUNCTION record_device_sync FROM PUBLIC;
        GRANT EXECUTE ON FUNCTION record_device_sync TO klimis_request;
    """)


def grant_snapshot_access() -> None:
    op.execute("""
        CREATE POLICY counter_reads ON devices FOR SELECT
        USING (id = (SELECT get_caller_device_id()));

        GRANT DELETE ON staff_pins TO klimis_request;
        CREATE POLICY counter_reads ON staff_pins FOR SELECT USING (
            (SELECT is_counter_without_operator())
            AND (SELECT can_operate_counter(staff) FROM staff WHERE staff.id = staff_pins.id)
        );

        CREATE POLICY counter_reads ON shifts FOR SELECT USING (
            (SELECT is_counter_without_operator())
            AND (status <> 'closed' OR sync_version > (SELECT get_device_created_version()))
        );
        CREATE POLICY counter_reads ON reviews FOR SELECT USING (
            (SELECT is_counter_without_operator())
            AND (status = 'pending' OR sync_version > (SELECT get_device_created_version()))
        );
        CREATE POLICY counter_inserts ON reviews FOR INSERT
        WITH CHECK ((SELECT is_counter_without_operator()));
    """)
    for table in SHIFT_RECORD_TABLES:
        op.execute(f"""
            CREATE POLICY counter_reads ON {table} FOR SELECT
            USING ((SELECT is_counter_without_operator()))
        """)


def restrict_counters() -> None:
    """Withdraw what the other policies grant an operator as a person: pay, and other branches."""
    for table in (*SHIFT_RECORD_TABLES, "reviews", "shifts"):
        op.execute(f"""
            CREATE POLICY counter_sells_in_its_branch ON {table} AS RESTRICTIVE USING (
                (SELECT NOT is_counter())
                OR (
                    (SELECT is_admin_or_cashier())
                    AND ARRAY[branch_id] <@ (SELECT get_caller_branch_ids())
                )
            )
        """)
    for table in PERSONAL_TABLES:
        op.execute(
            f"CREATE POLICY no_counter ON {table} AS RESTRICTIVE USING ((SELECT NOT is_counter()))"
        )
    op.execute("""
        CREATE POLICY no_counter_reads ON tips AS RESTRICTIVE FOR SELECT
        USING ((SELECT NOT is_counter()));

        CREATE POLICY counter_reads_with_refund ON refund_lines AS RESTRICTIVE FOR SELECT
        USING ((SELECT NOT is_counter()) OR (SELECT true FROM refunds WHERE refunds.id = refund_id))
    """)


def upgrade() -> None:
    create_tables()
    create_functions()
    grant_snapshot_access()
    restrict_counters()
