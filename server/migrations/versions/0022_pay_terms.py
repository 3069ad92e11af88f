"""Date the pay rates, and add employment dates, the daily minimum, wage payouts and advances."""

from pathlib import Path

from alembic import op

revision = "0022"
down_revision = "0021"

TABLE_NAMES = ("pay_rate_changes", "paid_top_ups", "changed_days", "advances")


def upgrade() -> None:
    for path in sorted(Path(__file__).with_suffix("").glob("*.sql")):
        op.get_bind().exec_driver_sql(path.read_text())
    for table_name in TABLE_NAMES:
        op.create_foreign_key(
            None, table_name, "staff", ["business_id", "staff_id"], ["business_id", "id"]
        )
        op.execute(f"""
            ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY;
            CREATE POLICY same_business ON {table_name} AS RESTRICTIVE
            USING (business_id = (SELECT get_caller_business_id()));
            CREATE POLICY admin ON {table_name} USING ((SELECT is_admin()));
            CREATE POLICY owner_reads ON {table_name} FOR SELECT
            USING (staff_id = (SELECT get_caller_id()) AND (SELECT NOT is_counter()));
        """)
