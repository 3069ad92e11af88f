"""Copy each invitation's expiry to its staff row, so that the app can show it as expired."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"

# The new sync version tells the devices.
COPY_EXPIRIES = """
    WITH counters AS (
        UPDATE sync_counters SET version = version + 1
        WHERE business_id IN (SELECT business_id FROM invitations)
        RETURNING business_id, version
    )
    UPDATE staff
    SET invitation_expires_at = invitations.expires_at, sync_version = counters.version
    FROM invitations JOIN counters USING (business_id)
    WHERE (staff.business_id, staff.id) = (invitations.business_id, invitations.staff_id)
"""


def upgrade() -> None:
    op.add_column("staff", sa.Column("invitation_expires_at", sa.DateTime(timezone=True)))
    op.execute(COPY_EXPIRIES)
