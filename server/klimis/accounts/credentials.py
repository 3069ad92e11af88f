"""Hashes and verifies passwords.

bcrypt takes hundreds of milliseconds, so it runs between transactions. `Credentials` carry its
result into the next one, where `lock_user` confirms that they are still current.
"""

from dataclasses import asdict, dataclass
from threading import Lock

import bcrypt
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from klimis.accounts.context import AuthContext
from klimis.accounts.errors import AccountChangedError
from klimis.accounts.models import User
from klimis.accounts.quotas import list_sign_in_limits
from klimis.accounts.rate_limits import consume_capacity, require_all_capacity
from klimis.settings import Settings

# bcrypt releases the GIL, so concurrent hashes would take every core from the other requests.
HASHING_LOCK = Lock()


@dataclass(frozen=True)
class Credentials:
    email: str
    password_hash: str


def hash_password(password: str, settings: Settings) -> str:
    with HASHING_LOCK:
        return bcrypt.hashpw(password.encode(), bcrypt.gensalt(settings.bcrypt_rounds)).decode()


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def match_password(user: User | None, password: str, settings: Settings) -> Credentials | None:
    if user is None:
        # Takes as long as a real check, so that the response time does not reveal accounts.
        hash_password(password, settings)
        return None
    with HASHING_LOCK:
        is_match = bcrypt.checkpw(password.encode(), user.password_hash.encode())
    return Credentials(user.email, user.password_hash) if is_match else None


def verify_credentials(auth: AuthContext, *, email: str, password: str) -> Credentials | None:
    """Return the account's credentials if `password` is its password, or count a failed sign-in."""
    limits = list_sign_in_limits(email, auth.client)
    with auth.session_factory.begin() as session:
        require_all_capacity(session, limits)
        user = find_user(session, email)

    credentials = match_password(user, password, auth.settings)

    with auth.session_factory.begin() as session:
        # Concurrent attempts all pass the first check. This one decides which learn their result.
        if credentials is None:
            consume_capacity(session, limits)
        else:
            require_all_capacity(session, limits)
    return credentials


def verify_or_create_credentials(
    auth: AuthContext, *, email: str, password: str
) -> Credentials | None:
    """Verify `password` if `email` has an account. Otherwise, hash it for a new account."""
    with auth.session_factory.begin() as session:
        user = find_user(session, email)
    if user is None:
        return Credentials(email, hash_password(password, auth.settings))
    return verify_credentials(auth, email=email, password=password)


def lock_user(session: Session, credentials: Credentials) -> User:
    """Return the user, whose password cannot change until the transaction ends."""
    user = session.scalar(select(User).filter_by(**asdict(credentials)).with_for_update())
    if user is None:
        raise AccountChangedError
    return user


def lock_or_create_user(session: Session, credentials: Credentials) -> User:
    session.execute(insert(User).values(asdict(credentials)).on_conflict_do_nothing())
    return lock_user(session, credentials)
