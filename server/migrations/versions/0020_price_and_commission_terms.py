"""Add barbers' prices, open prices, commission in rupiah and the cost of products."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0020"
down_revision = "0019"


def add_term_columns() -> None:
    op.add_column(
        "services",
        sa.Column("is_open_price", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column("services", sa.Column("cost", sa.BigInteger()))
    op.add_column("services", sa.Column("commission_amount", sa.BigInteger()))
    op.add_column(
        "services", sa.Column("barber_commissions", JSONB(), nullable=False, server_default="{}")
    )
    op.add_column(
        "staff",
        sa.Column(
            "override_applies_to_products", sa.Boolean(), nullable=False, server_default=sa.true()
        ),
    )
    op.add_column("service_prices", sa.Column("staff_id", sa.Uuid()))
    op.create_foreign_key(
        None, "service_prices", "staff", ["business_id", "staff_id"], ["business_id", "id"]
    )


def add_line_columns() -> None:
    op.add_column("transaction_lines", sa.Column("unit_cost", sa.BigInteger()))
    op.add_column("transaction_lines", sa.Column("commission_per_unit", sa.BigInteger()))
    op.add_column("refund_lines", sa.Column("commission_per_unit", sa.BigInteger()))
    op.drop_constraint("commission_is_in_range", "transaction_lines", type_="check")
    op.create_check_constraint(
        "commission_is_in_range",
        "transaction_lines",
        "commission_amount BETWEEN 0 AND COALESCE(commission_per_unit * qty, net_amount)",
    )


def replace_trigger(table_name: str, *column_names: str) -> None:
    changes = " OR ".join(f"OLD.{name} IS DISTINCT FROM NEW.{name}" for name in column_names)
    op.execute(f"""
        CREATE OR REPLACE TRIGGER keep_history AFTER UPDATE ON {table_name}
        FOR EACH ROW WHEN ({changes})
        EXECUTE FUNCTION store_replaced_version({", ".join(column_names)})
    """)


def create_resend_trigger() -> None:
    """A barber's role and branches decide which devices receive their own amounts on a service."""
    op.execute("""
        CREATE FUNCTION resend_barber_commissions() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE services SET sync_version = NEW.sync_version
            WHERE business_id = NEW.business_id AND barber_commissions ? NEW.id::text;
            RETURN NULL;
        END
        $$;

        CREATE TRIGGER resend_terms AFTER UPDATE ON staff FOR EACH ROW
        WHEN ((OLD.role, OLD.branch_ids) IS DISTINCT FROM (NEW.role, NEW.branch_ids))
        EXECUTE FUNCTION resend_barber_commissions();
    """)


def upgrade() -> None:
    add_term_columns()
    add_line_columns()
    create_resend_trigger()
    replace_trigger(
        "services",
        *("name", "type", "is_open_price", "cost", "track_stock"),
        *("commission_pct", "commission_amount", "barber_commissions"),
    )
    replace_trigger(
        "staff", "name", "commission_pct", "override_applies_to_products", "role", "branch_ids"
    )
    op.add_column(
        "daily_service_sales",
        sa.Column("cost_total", sa.BigInteger(), nullable=False, server_default="0"),
    )
    op.execute(Path(__file__).with_suffix(".sql").read_text())
