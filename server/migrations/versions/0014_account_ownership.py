"""Add address verification, long codes, and the deletion of businesses."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def add_verification() -> None:
    """Accepting an invitation has proved an address. A founder is trusted once the shop sells."""
    op.execute("""
        ALTER TABLE users ADD COLUMN email_verified boolean;
        UPDATE users SET email_verified = EXISTS (
            SELECT FROM staff
            WHERE staff.user_id = users.id AND (
                EXISTS (
                    SELECT FROM staff AS founder
                    WHERE founder.business_id = staff.business_id
                        AND founder.created_at < staff.created_at
                )
                OR EXISTS (SELECT FROM transactions WHERE business_id = staff.business_id)
            )
        );
        ALTER TABLE users ALTER COLUMN email_verified SET NOT NULL;
    """)


def replace_password_resets() -> None:
    op.create_table(
        "email_codes",
        sa.Column("code_hash", sa.Text(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, index=True),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("long_code_hash", sa.Text()),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
    )
    op.execute("""
        INSERT INTO email_codes (code_hash, email, purpose, expires_at, failed_attempt_count)
        SELECT code_hash, email, 'password_reset', expires_at, failed_attempt_count
        FROM password_resets JOIN users ON users.id = user_id
    """)
    op.drop_table("password_resets")


def create_deletion_tables() -> None:
    op.create_table(
        "business_deletions",
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), primary_key=True),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("requester_email", sa.Text()),
        sa.Column("active_staff_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("user_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("erase_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "cancellation_links",
        sa.Column("token_hash", sa.Text(), primary_key=True),
        sa.Column(
            "business_id",
            sa.Uuid(),
            sa.ForeignKey("business_deletions.business_id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
    )


def upgrade() -> None:
    add_verification()
    replace_password_resets()
    op.add_column("invitations", sa.Column("long_code_hash", sa.Text()))
    op.add_column("staff", sa.Column("admin_removed_at", sa.DateTime(timezone=True)))
    create_deletion_tables()
