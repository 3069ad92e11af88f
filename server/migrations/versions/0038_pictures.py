"""Add pictures, the look of items and staff, and the bank account."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0038"
down_revision = "0037"


def add_picture_column(table_name: str, column_name: str, business_column: str) -> None:
    op.add_column(table_name, sa.Column(column_name, sa.Uuid()))
    op.create_foreign_key(
        None, table_name, "pictures", [business_column, column_name], ["business_id", "id"]
    )


def upgrade() -> None:
    op.create_table(
        "pictures",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("width", sa.BigInteger(), nullable=False),
        sa.Column("height", sa.BigInteger(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    add_picture_column("businesses", "logo_id", "id")
    add_picture_column("businesses", "qris_picture_id", "id")
    add_picture_column("branches", "qris_picture_id", "business_id")
    add_picture_column("staff", "picture_id", "business_id")
    add_picture_column("services", "picture_id", "business_id")
    op.create_index(
        None,
        "services",
        ["business_id", "picture_id"],
        postgresql_where=sa.text("picture_id IS NOT NULL"),
    )
    for column_name in ("bank_name", "bank_account_number", "bank_account_holder"):
        op.add_column("businesses", sa.Column(column_name, sa.Text()))
    op.add_column("services", sa.Column("glyph", sa.Text()))
    op.add_column("services", sa.Column("color", sa.Text()))
    op.add_column("staff", sa.Column("color", sa.BigInteger(), nullable=False, server_default="0"))
    op.execute(Path(__file__).with_suffix(".sql").read_text())
