from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.auth import invite_staff

pytestmark = pytest.mark.usefixtures("mailer")


def test_repeated_id_returns_the_stored_invitee(shop, email):
    staff_id = uuid4()
    invite_staff(shop, email, id=staff_id)

    response = invite_staff(shop, email, id=staff_id, name="Wulandari", role="admin")

    assert response.status_code == 200
    assert (response.json()["name"], response.json()["role"]) == ("Wulan", "cashier")


def test_repeated_id_sends_no_second_mail(shop, mailer, email):
    staff_id = uuid4()

    invite_staff(shop, email, id=staff_id)
    invite_staff(shop, email, id=staff_id)

    assert len(mailer.sent_mails) == 1


def test_invitee_has_an_expiry_in_7_days(shop, email):
    expires_at = datetime.fromisoformat(invite_staff(shop, email).json()["invitationExpiresAt"])

    assert round((expires_at - datetime.now(UTC)) / timedelta(hours=1)) == 7 * 24
