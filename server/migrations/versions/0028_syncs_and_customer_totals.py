"""Store each person's last sync, and what each customer has spent, used and been sent."""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def create_sync_table() -> None:
    op.create_table(
        "staff_syncs",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["business_id", "id"], ["staff.business_id", "staff.id"]),
    )
    op.execute("""
        ALTER TABLE staff_syncs ENABLE ROW LEVEL SECURITY;
        GRANT SELECT, INSERT, UPDATE ON staff_syncs TO klimis_request;
        CREATE POLICY same_business ON staff_syncs AS RESTRICTIVE
        USING (business_id = (SELECT get_caller_business_id()));
        CREATE POLICY admin_reads ON staff_syncs FOR SELECT USING ((SELECT is_admin()));
        CREATE POLICY owner ON staff_syncs USING (id = (SELECT get_caller_id()));
    """)


def add_customer_columns() -> None:
    op.add_column(
        "customers", sa.Column("total_spent", sa.BigInteger(), nullable=False, server_default="0")
    )
    op.add_column(
        "customers",
        sa.Column("used_voucher_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
    )
    op.add_column("customers", sa.Column("last_messaged_at", sa.DateTime(timezone=True)))
    op.execute("""
        UPDATE customers SET total_spent = sales.total, used_voucher_ids = sales.voucher_ids
        FROM (
            SELECT
                business_id,
                customer_id,
                sum(total - COALESCE(refunded.amount, 0)) AS total,
                array_remove(array_agg(DISTINCT voucher_id), NULL) AS voucher_ids
            FROM transactions
            LEFT JOIN (
                SELECT business_id, transaction_id AS id, sum(amount) AS amount FROM refunds
                WHERE status = 'paid' GROUP BY business_id, transaction_id
            ) AS refunded USING (business_id, id)
            WHERE status = 'paid' AND customer_id IS NOT NULL
            GROUP BY business_id, customer_id
        ) AS sales
        WHERE (customers.business_id, customers.id) = (sales.business_id, sales.customer_id)
    """)


def upgrade() -> None:
    create_sync_table()
    add_customer_columns()
    op.add_column(
        "vouchers",
        sa.Column("once_per_customer", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
