"""Enforce access by business, branch and role.

A restrictive policy confines every table to the caller's business. The SQL files then grant the
request role each command that it needs, with a policy that narrows it by role and branch.
"""

from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

SQL_DIRECTORY = Path(__file__).with_suffix("")

TENANT_TABLES_QUERY = sa.text("""
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = current_schema() AND column_name = 'business_id'
""")


def isolate_table(table_name: str, business_column: str) -> None:
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    op.execute(f"""
        CREATE POLICY same_business ON {table_name} AS RESTRICTIVE
        USING ({business_column} = (SELECT get_caller_business_id()))
    """)


def upgrade() -> None:
    for sql_path in sorted(SQL_DIRECTORY.glob("*.sql")):
        op.execute(sql_path.read_text())

    isolate_table("businesses", "id")
    for table_name in op.get_bind().scalars(TENANT_TABLES_QUERY).all():
        isolate_table(table_name, "business_id")
