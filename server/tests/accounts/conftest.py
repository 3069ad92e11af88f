from datetime import timedelta

import pytest

from klimis.clock import get_current_time
from tests.support.auth import accept_invitation, generate_email, invite_staff, read_last_code


@pytest.fixture
def email():
    """An address that has no account."""
    return generate_email()


@pytest.fixture
def advance_time(time_machine):
    return lambda **duration: time_machine.move_to(get_current_time() + timedelta(**duration))


@pytest.fixture
def second_sign_in(client, barber, other_shop, mailer):
    """The response with which `barber` joined `other_shop` as a cashier."""
    invite_staff(other_shop, barber.email)
    return accept_invitation(client, barber.email, read_last_code(mailer))
