"""Add corrections, refunds and voided cash movements, and make payments an append-only ledger."""

from pathlib import Path
from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0015"
down_revision = "0014"

SQL_DIRECTORY = Path(__file__).with_suffix("")
TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)

ColumnType = sa.types.TypeEngine[Any] | type[sa.types.TypeEngine[Any]]


def build_columns(
    column_type: ColumnType, *names: str, nullable: bool = False
) -> list[sa.Column[Any]]:
    return [sa.Column(name, column_type, nullable=nullable) for name in names]


def build_void_columns() -> list[sa.Column[Any]]:
    return [
        *build_columns(sa.Text, "void_reason", "voided_by_name", nullable=True),
        sa.Column("voided_at", TIMESTAMP),
        sa.Column("voided_by_id", sa.Uuid),
        sa.Column("voided_after_close", sa.Boolean, nullable=False, server_default=sa.false()),
    ]


def create_tenant_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("business_id", sa.Uuid, sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        *items,
    )
    op.execute(f"""
        ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY;
        CREATE POLICY same_business ON {table_name} AS RESTRICTIVE
        USING (business_id = (SELECT get_caller_business_id()));
    """)


def create_foreign_keys(table_name: str, **tables_by_column: str) -> None:
    for column_name, target_name in tables_by_column.items():
        columns = ["business_id", column_name]
        op.create_foreign_key(None, table_name, target_name, columns, ["business_id", "id"])


def create_sale_corrections() -> None:
    create_tenant_table(
        "sale_corrections",
        *build_columns(sa.Uuid, "transaction_id", "created_by_id"),
        *build_columns(sa.Text, "reason", "created_by_name"),
        sa.Column("changes", JSONB, nullable=False),
        sa.Column("cash_amount", sa.BigInteger, nullable=False),
        sa.Column("is_adjustment", sa.Boolean, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    create_foreign_keys("sale_corrections", transaction_id="transactions", created_by_id="staff")
    op.create_index(None, "sale_corrections", ["business_id", "transaction_id"])


def create_refunds() -> None:
    create_tenant_table(
        "refunds",
        *build_columns(
            sa.Uuid, "transaction_id", "branch_id", "shift_id", "cashier_id", "created_by_id"
        ),
        *build_columns(sa.Text, "receipt_no", "cashier_name", "reason", "created_by_name"),
        *build_columns(ENUM, "method", "status"),
        *build_columns(
            sa.BigInteger, "amount", "points_reversed", "points_returned", "sync_version"
        ),
        sa.Column("restock", sa.Boolean, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("business_date", sa.Date, nullable=False),
        sa.Column("business_hour", sa.SmallInteger, nullable=False),
        *build_void_columns(),
        sa.CheckConstraint("amount >= 0", name="amount_is_not_negative"),
    )
    create_foreign_keys(
        "refunds",
        transaction_id="transactions",
        branch_id="branches",
        shift_id="shifts",
        cashier_id="staff",
        created_by_id="staff",
        voided_by_id="staff",
    )
    for columns in (["transaction_id"], ["shift_id"], ["business_date", "created_at", "id"]):
        op.create_index(None, "refunds", ["business_id", *columns])


def create_refund_lines() -> None:
    create_tenant_table(
        "refund_lines",
        *build_columns(sa.Uuid, "refund_id", "line_id", "service_id", "branch_id"),
        *build_columns(sa.SmallInteger, "qty", "line_index"),
        *build_columns(sa.BigInteger, "net_amount", "commission_amount", "unit_price"),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("barber_id", sa.Uuid),
        sa.Column("barber_name", sa.Text),
        sa.Column("commission_pct", sa.Numeric(12, 2), nullable=False),
        sa.Column("business_date", sa.Date, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("voided", sa.Boolean, nullable=False),
        sa.UniqueConstraint("business_id", "refund_id", "line_index"),
        sa.CheckConstraint("qty > 0", name="qty_is_positive"),
    )
    create_foreign_keys(
        "refund_lines", refund_id="refunds", line_id="transaction_lines", barber_id="staff"
    )
    history_columns = ["business_id", "barber_id", "business_date", "created_at", "id"]
    op.create_index("ix_refund_lines_barber", "refund_lines", history_columns)


def create_pay_corrections() -> None:
    create_tenant_table(
        "pay_corrections",
        *build_columns(sa.Uuid, "staff_id", "branch_id"),
        *build_columns(ENUM, "balance", "cause"),
        *build_columns(sa.Text, "receipt_no", "item_name", nullable=True),
        sa.Column("amount", sa.BigInteger, nullable=False),
        sa.Column("business_date", sa.Date, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("payslip_id", sa.Uuid),
    )
    create_foreign_keys("pay_corrections", staff_id="staff", payslip_id="payslips")
    op.create_index(None, "pay_corrections", ["business_id", "staff_id", "created_at", "id"])
    op.create_index(
        None,
        "pay_corrections",
        ["business_id", "payslip_id"],
        postgresql_where="payslip_id IS NOT NULL",
    )


def extend_existing_tables() -> None:
    columns_by_table: dict[str, list[sa.Column[Any]]] = {
        "cash_movements": build_void_columns(),
        "hourly_sales": [
            sa.Column("refund_count", sa.BigInteger, nullable=False, server_default="0"),
            sa.Column("refund_total", sa.BigInteger, nullable=False, server_default="0"),
        ],
        "payments": [
            sa.Column("is_void_reversal", sa.Boolean, nullable=False, server_default=sa.false()),
            sa.Column("receipt_no", sa.Text),
            sa.Column("sync_version", sa.BigInteger, nullable=False, server_default="0"),
        ],
        "transactions": [
            sa.Column("revision", sa.BigInteger, nullable=False, server_default="0"),
            sa.Column("was_money_received", sa.Boolean, nullable=False, server_default=sa.true()),
            sa.Column("hand_back_cash_amount", sa.BigInteger, nullable=False, server_default="0"),
            sa.Column("hand_back_cashier_name", sa.Text),
        ],
    }
    for table_name, columns in columns_by_table.items():
        for column in columns:
            op.add_column(table_name, column)
    create_foreign_keys("cash_movements", voided_by_id="staff")
    op.drop_index("ix_transactions_voided_after_close")
    op.create_index(
        "ix_transactions_revised",
        "transactions",
        ["business_id", "cashier_id", "sync_version"],
        postgresql_where="revision > 0",
    )


def upgrade() -> None:
    create_sale_corrections()
    create_refunds()
    create_refund_lines()
    create_pay_corrections()
    extend_existing_tables()
    for sql_path in sorted(SQL_DIRECTORY.glob("*.sql")):
        op.execute(sql_path.read_text())
