"""Give the top-up a function of its own, which runs the same cases as Python and the app."""

from pathlib import Path

from alembic import op

revision = "0051"
down_revision = "0050"


def upgrade() -> None:
    op.execute(Path(__file__).with_suffix(".sql").read_text())
