"""Store the money that a sale received as payment rows."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def create_payments_table() -> None:
    op.create_table(
        "payments",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("method", sa.String(32), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.CheckConstraint("amount <> 0", name="amount_is_not_zero"),
    )


def copy_payments_from_sales() -> None:
    op.execute("""
        INSERT INTO payments (
            business_id, id, transaction_id, shift_id, method, purpose, amount,
            moved_at, branch_id, cashier_id, business_date
        )
        SELECT
            business_id, gen_random_uuid(), id, shift_id, part.method, purpose, amount,
            created_at, branch_id, cashier_id, business_date
        FROM transactions, LATERAL (
            VALUES
                ('sale', method, total - split_cash_amount),
                ('sale', 'cash', split_cash_amount),
                ('tip', method, tip_amount)
        ) AS part (purpose, method, amount)
        WHERE amount <> 0
    """)
    op.drop_column("transactions", "split_cash_amount")


def index_payments() -> None:
    for column_name, table_name in (("transaction_id", "transactions"), ("shift_id", "shifts")):
        columns = ["business_id", column_name]
        op.create_index(None, "payments", columns)
        op.create_foreign_key(None, "payments", table_name, columns, ["business_id", "id"])
    op.execute("ANALYZE payments")


def restrict_payments() -> None:
    op.execute("""
        ALTER TABLE payments ENABLE ROW LEVEL SECURITY;
        GRANT SELECT, INSERT ON payments TO klimis_request;
        CREATE POLICY same_business ON payments AS RESTRICTIVE
        USING (business_id = (SELECT get_caller_business_id()));
        CREATE POLICY role_reads ON payments FOR SELECT USING (
            (SELECT is_admin())
            OR ((SELECT is_admin_or_cashier()) AND (
                cashier_id = (SELECT get_caller_id())
                OR business_date = ((SELECT get_caller_branch_dates()) ->> branch_id::text)::date
            ))
        );
        CREATE POLICY cashier_inserts ON payments FOR INSERT WITH CHECK (
            (SELECT is_admin())
            OR ((SELECT is_admin_or_cashier()) AND cashier_id = (SELECT get_caller_id()))
        );
    """)


def upgrade() -> None:
    create_payments_table()
    copy_payments_from_sales()
    index_payments()
    restrict_payments()
    op.alter_column("transaction_lines", "voided", server_default=sa.false())
