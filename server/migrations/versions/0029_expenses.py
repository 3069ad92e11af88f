"""Add expenses, the categories of drawer expenses, and fee rates."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"


def build_foreign_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["business_id", column_name], [f"{table_name}.business_id", f"{table_name}.id"]
    )


def create_expenses_table() -> None:
    op.create_table(
        "expenses",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid()),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date()),
        sa.Column("repeats_monthly", sa.Boolean(), nullable=False),
        sa.Column("day_of_month", sa.SmallInteger(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        build_foreign_key("branch_id", "branches"),
        sa.CheckConstraint("amount > 0", name="amount_is_positive"),
    )
    op.create_index(None, "expenses", ["business_id", "last_date"])
    op.create_index(None, "expenses", ["business_id", "series_id"])


def upgrade() -> None:
    create_expenses_table()
    op.create_table(
        "drawer_expense_categories",
        sa.Column("business_id", sa.Uuid(), primary_key=True),
        sa.Column("movement_id", sa.Uuid(), primary_key=True),
        sa.Column("category", sa.Text(), nullable=False),
        build_foreign_key("movement_id", "cash_movements"),
    )
    op.create_table(
        "fee_rate_changes",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("effective_from", sa.Date(), primary_key=True),
        sa.Column("sales_tax_pct", sa.Numeric(12, 2), nullable=False),
        sa.Column("qris_fee_pct", sa.Numeric(12, 2), nullable=False),
    )
    for table_name in ("expenses", "drawer_expense_categories", "fee_rate_changes"):
        op.execute(f"""
            ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY;
            GRANT SELECT, INSERT, UPDATE ON {table_name} TO klimis_request;
            CREATE POLICY same_business ON {table_name} AS RESTRICTIVE
            USING (business_id = (SELECT get_caller_business_id()));
            CREATE POLICY admin ON {table_name} USING ((SELECT is_admin()));
        """)
    op.execute("GRANT DELETE ON fee_rate_changes TO klimis_request")
