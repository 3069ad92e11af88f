from datetime import timedelta

import pytest

from klimis.clock import get_current_time
from klimis.staff.schemas import StaffRead
from tests.support.auth import (
    accept_invitation,
    generate_email,
    invite_staff,
    read_last_code,
    register_business,
)
from tests.support.member import sign_in_staff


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


@pytest.fixture
def registrant(client, mailer, email):
    """The Admin of Pangkas Baru, who has registered with `email` and not verified it."""
    return sign_in_staff(
        client, StaffRead.model_validate(register_business(client, email).json()["staff"])
    )
