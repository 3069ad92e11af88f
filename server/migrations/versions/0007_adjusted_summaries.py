"""Store each closed shift's adjusted summary, and remove the counts that release 1.0 invented."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def protect_closing_record() -> None:
    """A policy cannot compare a row's old and new values, so a trigger skips the update."""
    op.execute("""
        DROP POLICY closed_is_final ON shifts;

        CREATE FUNCTION keep_closing_record() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            mutable_columns text[] := '{adjusted_summary,recounted_cash,counted_at,sync_version}';
        BEGIN
            IF to_jsonb(NEW) - mutable_columns = to_jsonb(OLD) - mutable_columns THEN
                RETURN NEW;
            END IF;
            RETURN NULL;
        END
        $$;
        CREATE TRIGGER closed_is_final BEFORE UPDATE ON shifts FOR EACH ROW
        WHEN (OLD.status = 'closed' AND current_user = 'klimis_request')
        EXECUTE FUNCTION keep_closing_record();
    """)


def upgrade() -> None:
    op.add_column("shifts", sa.Column("adjusted_summary", JSONB()))
    op.add_column("shifts", sa.Column("recounted_cash", sa.BigInteger()))
    op.add_column("shifts", sa.Column("counted_at", sa.DateTime(timezone=True)))
    protect_closing_record()
    op.execute(Path(__file__).with_suffix(".sql").read_text())
