"""Index the time of replaced versions, whose maximum every sale reads."""

from alembic import op

revision = "0048"
down_revision = "0047"


def upgrade() -> None:
    op.create_index(
        op.f("ix_replaced_versions_business_id_replaced_at"),
        "replaced_versions",
        ["business_id", "replaced_at"],
    )
