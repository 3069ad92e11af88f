"""Add the activity log, its flags, and the limits and reasons that the flags use."""

from pathlib import Path
from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0027"
down_revision = "0026"

LIST_ORDER = ("business_date", "created_at", "id")
FLAG_FILTERS = ((), ("staff_id",), ("branch_id",), ("type",))
EVENT_FILTERS = (
    *FLAG_FILTERS,
    ("staff_id", "branch_id"),
    ("staff_id", "type"),
    ("branch_id", "type"),
    ("staff_id", "branch_id", "type"),
)


def build_listed_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("record_id", sa.Uuid()),
        sa.Column("staff_id", sa.Uuid()),
        sa.Column("branch_id", sa.Uuid()),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    ]


def create_tables() -> None:
    op.create_table(
        "activity_events",
        *build_listed_columns(),
        sa.Column("staff_name", sa.Text()),
        sa.Column("record_type", sa.String(32), nullable=False),
        sa.Column("record_name", sa.Text()),
        sa.Column("shift_id", sa.Uuid()),
        sa.Column("amount", sa.BigInteger()),
        sa.Column("reason", sa.Text()),
        sa.Column("changes", JSONB(), nullable=False),
    )
    op.create_table(
        "activity_flags",
        *build_listed_columns(),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dismissed_by_name", sa.Text()),
        sa.ForeignKeyConstraint(
            ["business_id", "id"], ["activity_events.business_id", "activity_events.id"]
        ),
    )


def create_list_index(
    table_name: str, column_names: tuple[str, ...], condition: sa.TextClause | None = None
) -> None:
    op.create_index(
        "_".join(("ix", table_name, *column_names, "list")),
        table_name,
        ["business_id", *column_names, *LIST_ORDER],
        postgresql_where=condition,
    )


def create_indexes() -> None:
    for column_names in EVENT_FILTERS:
        create_list_index("activity_events", column_names)
    for column_names in FLAG_FILTERS:
        create_list_index("activity_flags", column_names, sa.text("status = 'open'"))
    op.create_index(
        "uq_activity_flags_cause",
        "activity_flags",
        ["business_id", "record_id", "type"],
        unique=True,
        postgresql_where=sa.text("status <> 'resolved'"),
    )
    op.create_index(None, "shifts", ["business_id", "branch_id", "opened_at"])
    op.create_index(None, "shifts", ["business_id", "branch_id", "closed_at"])


def add_columns() -> None:
    op.add_column(
        "businesses",
        sa.Column("discount_limit_pct", sa.Numeric(12, 2), nullable=False, server_default="50"),
    )
    op.add_column(
        "businesses",
        sa.Column("cash_out_limit", sa.BigInteger(), nullable=False, server_default="200000"),
    )
    op.add_column("queue_tickets", sa.Column("finish_reason", sa.Text()))
    op.add_column("shifts", sa.Column("left_cash", sa.BigInteger()))
    op.add_column("transactions", sa.Column("discount_reason", sa.Text()))


def upgrade() -> None:
    add_columns()
    create_tables()
    create_indexes()
    for path in sorted(Path(__file__).with_suffix("").glob("*.sql")):
        op.execute(path.read_text())
