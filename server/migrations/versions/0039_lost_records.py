"""Let a review keep what its device knew of the records that a restore has lost."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0039"
down_revision = "0038"


def upgrade() -> None:
    op.add_column("reviews", sa.Column("lost_names", JSONB))
    op.add_column("reviews", sa.Column("commission_amounts", JSONB))
