"""Which rate limits apply to each account action."""

from datetime import timedelta

from klimis.accounts.errors import (
    TooManyDailyMailsError,
    TooManyMailsError,
    TooManyRegistrationsError,
    TooManySignInsError,
    TooManyTakenAddressesError,
    VerificationRequiredError,
)
from klimis.accounts.models import User
from klimis.accounts.rate_limits import RateLimit
from klimis.http.client import Client
from klimis.staff.models import Staff

SIGN_IN_WINDOW = timedelta(minutes=15)
MAX_FAILED_SIGN_IN_COUNT = 10
MAX_CLIENT_FAILED_SIGN_IN_COUNT = 300

REGISTRATION_WINDOW = timedelta(hours=1)
MAX_CLIENT_REGISTRATION_COUNT = 30
MAX_REJECTED_ADDRESS_COUNT = 5

RECIPIENT_WINDOW = timedelta(hours=1)
MAX_RECIPIENT_MAIL_COUNT = 5

SENDER_WINDOW = timedelta(days=1)
MAX_INVITATION_COUNT = 100
MAX_VERIFICATION_MAIL_COUNT = 10

UNVERIFIED_WINDOW = timedelta(days=30)
MAX_UNVERIFIED_INVITATION_COUNT = 5


def build_sign_in_limit(email: str, client: Client) -> RateLimit:
    key = f"sign_in {email} {client.address}"
    return RateLimit(key, MAX_FAILED_SIGN_IN_COUNT, SIGN_IN_WINDOW, TooManySignInsError)


def list_sign_in_limits(email: str, client: Client) -> list[RateLimit]:
    limits = [build_sign_in_limit(email, client)]
    if client.is_remote:
        key = f"sign_in {client.address}"
        limits.append(
            RateLimit(key, MAX_CLIENT_FAILED_SIGN_IN_COUNT, SIGN_IN_WINDOW, TooManySignInsError)
        )
    return limits


def list_registration_limits(client: Client) -> list[RateLimit]:
    if not client.is_remote:
        return []
    key = f"registration {client.address}"
    return [
        RateLimit(
            key, MAX_CLIENT_REGISTRATION_COUNT, REGISTRATION_WINDOW, TooManyRegistrationsError
        )
    ]


def list_rejected_address_limits(client: Client, user: User | None = None) -> list[RateLimit]:
    """These bound how many addresses `client` or `user` can learn to have an account."""
    owners = [client.address if client.is_remote else None, user.id if user else None]
    return [
        RateLimit(
            f"rejected_address {owner}",
            MAX_REJECTED_ADDRESS_COUNT,
            REGISTRATION_WINDOW,
            TooManyTakenAddressesError,
        )
        for owner in owners
        if owner
    ]


def build_recipient_limit(topic: str, recipient: str) -> RateLimit:
    """Each `topic` is counted separately, so that one sender cannot block another's mail."""
    key = f"mail {topic} {recipient}"
    return RateLimit(key, MAX_RECIPIENT_MAIL_COUNT, RECIPIENT_WINDOW, TooManyMailsError)


def build_sender_limit(topic: str, max_count: int) -> RateLimit:
    return RateLimit(f"mail {topic}", max_count, SENDER_WINDOW, TooManyDailyMailsError)


def list_verification_limits(user: User) -> list[RateLimit]:
    return [
        build_sender_limit(f"verification {user.id}", MAX_VERIFICATION_MAIL_COUNT),
        build_recipient_limit("verification", user.email),
    ]


def list_invitation_limits(user: User, inviter: Staff, recipient: str) -> list[RateLimit]:
    limits = [
        build_sender_limit(f"invitation {inviter.business_id}", MAX_INVITATION_COUNT),
        # One user can own several businesses.
        build_sender_limit(f"invitation {user.id}", MAX_INVITATION_COUNT),
        build_recipient_limit(f"invitation {inviter.business_id}", recipient),
    ]
    if not user.email_verified:
        key = f"unverified_invitation {user.id}"
        limits.append(
            RateLimit(
                key, MAX_UNVERIFIED_INVITATION_COUNT, UNVERIFIED_WINDOW, VerificationRequiredError
            )
        )
    return limits
