"""Find the payslips whose net pay equals a drawer expense."""

from alembic import op

revision = "0046"
down_revision = "0045"


def upgrade() -> None:
    op.create_index(op.f("ix_payslips_business_id_net_pay"), "payslips", ["business_id", "net_pay"])
