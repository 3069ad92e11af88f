"""Add the mail queue."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("encrypted_content", sa.LargeBinary(), nullable=False),
        sa.Column("business_id", sa.Uuid()),
        sa.Column("invitation_id", sa.Uuid()),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "invitation_id"],
            ["invitations.business_id", "invitations.id"],
            ondelete="CASCADE",
        ),
    )
    op.execute("GRANT INSERT ON queued_mails TO klimis_request")
