from sqlalchemy import select

from klimis.accounts.models import Invitation
from klimis.staff.models import Staff


def test_upgrade_copies_the_expiry_of_a_pending_invitation(shared_client):
    query = select(Staff.invitation_expires_at, Invitation.expires_at).where(
        Staff.id == Invitation.staff_id
    )

    with shared_client.app.state.session_factory() as session:
        copied_expiry, expected_expiry = session.execute(query).one()

    assert copied_expiry == expected_expiry
