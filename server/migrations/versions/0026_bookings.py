"""Add opening hours, days off, time off and bookings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0026"
down_revision = "0025"

POLICIES = """
    ALTER TABLE bookings ENABLE ROW LEVEL SECURITY;
    GRANT SELECT, INSERT, UPDATE ON bookings TO klimis_request;
    CREATE POLICY same_business ON bookings AS RESTRICTIVE
    USING (business_id = (SELECT get_caller_business_id()));
    CREATE POLICY own_branch ON bookings AS RESTRICTIVE
    USING ((SELECT is_admin()) OR ARRAY[branch_id] <@ (SELECT get_caller_branch_ids()));
    CREATE POLICY admin_or_cashier ON bookings USING ((SELECT is_admin_or_cashier()));
    CREATE POLICY barber_reads ON bookings FOR SELECT
    USING ((SELECT get_caller_id()) = ANY (former_barber_ids || barber_id));

    ALTER TABLE time_off ENABLE ROW LEVEL SECURITY;
    GRANT SELECT, INSERT, UPDATE ON time_off TO klimis_request;
    CREATE POLICY same_business ON time_off AS RESTRICTIVE
    USING (business_id = (SELECT get_caller_business_id()));
    CREATE POLICY admin ON time_off USING ((SELECT is_admin()));
    CREATE POLICY cashier_or_owner_reads ON time_off FOR SELECT
    USING ((SELECT is_admin_or_cashier()) OR staff_id = (SELECT get_caller_id()));
"""

# Free times depend on rows that the policies hide, such as another branch's bookings. This function
# bypasses them, so it checks the business itself and returns only barbers and times.
BUSY_INTERVALS_FUNCTION = """
    CREATE FUNCTION list_busy_intervals(
        window_start timestamptz, window_end timestamptz, ignored_booking_id uuid
    )
    RETURNS TABLE (barber_id uuid, starts_at timestamptz, ends_at timestamptz)
    STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
    BEGIN ATOMIC
        SELECT barber_id, starts_at, ends_at FROM bookings
        WHERE business_id = get_caller_business_id()
            AND ends_at > window_start
            AND ends_at < window_end + interval '24 hours'
            AND starts_at < window_end
            AND status IN ('booked', 'arrived')
            AND id IS DISTINCT FROM ignored_booking_id
        UNION ALL
        SELECT staff_id, starts_at, ends_at FROM time_off
        WHERE business_id = get_caller_business_id()
            AND ends_at > window_start
            AND starts_at < window_end
            AND NOT deleted;
    END;
    REVOKE ALL ON FUNCTION list_busy_intervals FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION list_busy_intervals TO klimis_request;
"""


def build_foreign_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["business_id", column_name], [f"{table_name}.business_id", f"{table_name}.id"]
    )


def create_interval_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        *items,
    )
    op.create_index(None, table_name, ["business_id", "sync_version", "id"])
    op.create_index(None, table_name, ["business_id", "ends_at"])


def create_bookings() -> None:
    create_interval_table(
        "bookings",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("opening_date", sa.Date(), nullable=False),
        sa.Column("customer_id", sa.Uuid()),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text()),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("barber_id", sa.Uuid(), nullable=False),
        sa.Column("former_barber_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("service_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("barber_id", "staff"),
        sa.UniqueConstraint("business_id", "ticket_id"),
        sa.CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'",
            name="duration_is_in_range",
        ),
    )
    op.create_index(
        None,
        "bookings",
        ["business_id", "customer_id"],
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )


def upgrade() -> None:
    op.add_column(
        "branches", sa.Column("opening_hours", JSONB(), nullable=False, server_default="[]")
    )
    op.add_column(
        "staff",
        sa.Column("days_off", sa.ARRAY(sa.SmallInteger()), nullable=False, server_default="{}"),
    )
    op.add_column("queue_tickets", sa.Column("booked_at", sa.DateTime(timezone=True)))
    create_bookings()
    create_interval_table(
        "time_off",
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        build_foreign_key("staff_id", "staff"),
        sa.CheckConstraint("ends_at > starts_at", name="duration_is_positive"),
    )
    op.execute(POLICIES)
    op.execute(BUSY_INTERVALS_FUNCTION)
