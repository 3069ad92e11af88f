"""Store the address at which each user reaches the server, for the links in their mail."""

import sqlalchemy as sa
from alembic import op

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    op.add_column("users", sa.Column("server_url", sa.Text(), nullable=False, server_default=""))
