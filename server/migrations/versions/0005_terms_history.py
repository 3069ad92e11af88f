"""Keep the names, rates, rules and prices that were in force at any time."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"


def create_versions_table() -> None:
    op.create_table(
        "replaced_versions",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("record_id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("column_values", JSONB(), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute("""
        ALTER TABLE replaced_versions ENABLE ROW LEVEL SECURITY;
        GRANT SELECT ON replaced_versions TO klimis_request;
        CREATE POLICY same_business ON replaced_versions AS RESTRICTIVE
        USING (business_id = (SELECT get_caller_business_id()));
        CREATE POLICY role_reads ON replaced_versions FOR SELECT
        USING ((SELECT is_admin_or_cashier()) OR record_id = (SELECT get_caller_id()));
    """)


def create_functions() -> None:
    op.execute("""
        -- The API's clock, which also dates the sales. A write without a caller has no such time.
        CREATE FUNCTION get_request_time() RETURNS timestamptz STABLE PARALLEL SAFE
        RETURN COALESCE(
            NULLIF(current_setting('klimis.request_time', true), '')::timestamptz, now()
        );

        SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

        -- The trigger's arguments name the tracked columns. No caller may write the history itself.
        CREATE FUNCTION store_replaced_version() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
        DECLARE
            old_row jsonb := to_jsonb(OLD);
        BEGIN
            INSERT INTO replaced_versions (business_id, record_id, column_values, replaced_at)
            SELECT
                COALESCE((old_row ->> 'business_id')::uuid, OLD.id),
                OLD.id,
                jsonb_object_agg(column_name, old_row -> column_name),
                get_request_time()
            FROM unnest(TG_ARGV) AS column_name;
            RETURN NULL;
        END
        $$;
    """)


def create_trigger(table_name: str, *column_names: str) -> None:
    changes = " OR ".join(f"OLD.{name} IS DISTINCT FROM NEW.{name}" for name in column_names)
    op.execute(f"""
        CREATE TRIGGER keep_history AFTER UPDATE ON {table_name} FOR EACH ROW WHEN ({changes})
        EXECUTE FUNCTION store_replaced_version({", ".join(column_names)})
    """)


def upgrade() -> None:
    create_versions_table()
    create_functions()
    create_trigger("businesses", "points_per_amount", "point_value")
    create_trigger("services", "name", "commission_pct", "track_stock")
    create_trigger("staff", "name", "commission_pct", "role", "branch_ids")
    op.add_column("service_prices", sa.Column("starts_at", sa.DateTime(timezone=True)))
    op.add_column("transaction_lines", sa.Column("missed_price", sa.BigInteger()))
    op.add_column(
        "transactions",
        sa.Column("has_outdated_price", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.create_index(
        "ix_transactions_outdated_price",
        "transactions",
        ["business_id", "business_date", "created_at", "id"],
        postgresql_where=sa.text("has_outdated_price"),
    )
