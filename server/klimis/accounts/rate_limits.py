"""Sliding-window rate limits, stored in PostgreSQL so that they hold across server processes."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from math import ceil

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from klimis.accounts.context import AuthContext
from klimis.accounts.errors import RateLimitError, TooManyMailsError, TooManySignInsError
from klimis.accounts.models import RateLimitEvent
from klimis.clock import get_current_time
from klimis.errors import ApiError

MAX_FAILED_SIGN_IN_COUNT = 10
SIGN_IN_WINDOW = timedelta(minutes=15)
MAX_MAIL_COUNT = 5
MAIL_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_count: int
    window: timedelta
    error_class: type[RateLimitError]

    @property
    def key_hash(self) -> str:
        return sha256(self.key.encode()).hexdigest()

    def require_capacity(self, session: Session) -> None:
        """Raise if the limit is reached. The key stays locked until the transaction ends."""
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(self.key_hash))))
        now = get_current_time()
        expiry_times = session.scalars(
            select(RateLimitEvent.expires_at).where(
                RateLimitEvent.key_hash == self.key_hash, RateLimitEvent.expires_at > now
            )
        ).all()
        if len(expiry_times) >= self.max_count:
            raise self.error_class(
                max_count=self.max_count,
                retry_after_minutes=ceil((min(expiry_times) - now) / timedelta(minutes=1)),
            )

    def record_event(self, session: Session) -> RateLimitEvent:
        delete_expired_events(session)
        event = RateLimitEvent(key_hash=self.key_hash, expires_at=get_current_time() + self.window)
        session.add(event)
        return event

    def clear_events(self, session: Session) -> None:
        session.execute(delete(RateLimitEvent).where(RateLimitEvent.key_hash == self.key_hash))


def delete_expired_events(session: Session) -> None:
    expired_ids = (
        select(RateLimitEvent.id)
        .where(RateLimitEvent.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(RateLimitEvent).where(RateLimitEvent.id.in_(expired_ids)))


def build_sign_in_limit(email: str, client_address: str) -> RateLimit:
    key = f"sign_in {email} {client_address}"
    return RateLimit(key, MAX_FAILED_SIGN_IN_COUNT, SIGN_IN_WINDOW, TooManySignInsError)


@contextmanager
def reserve_mail(auth: AuthContext, *, recipient: str) -> Iterator[None]:
    """Count one mail against `recipient`'s limit, unless the block rejects the request."""
    limit = RateLimit(f"mail {recipient}", MAX_MAIL_COUNT, MAIL_WINDOW, TooManyMailsError)
    with auth.session_factory.begin() as session:
        limit.require_capacity(session)
        event = limit.record_event(session)
    try:
        yield
    except ApiError:
        with auth.session_factory.begin() as session:
            session.delete(event)
        raise
