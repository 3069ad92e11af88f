"""Sliding-window rate limits, stored in PostgreSQL so that they hold across server processes."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from math import ceil

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from klimis.accounts.context import AuthContext
from klimis.accounts.errors import RateLimitError
from klimis.accounts.models import RateLimitEvent
from klimis.clock import get_current_time
from klimis.errors import ApiError


def require_count_below(
    max_count: int, expiry_times: Sequence[datetime], error_class: type[RateLimitError]
) -> None:
    """Each of `expiry_times` is when one event stops counting."""
    if len(expiry_times) >= max_count:
        delay = min(expiry_times) - get_current_time()
        raise error_class(
            max_count=max_count, retry_after_minutes=ceil(delay / timedelta(minutes=1))
        )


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
        require_count_below(self.max_count, expiry_times, self.error_class)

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


def require_all_capacity(session: Session, limits: Sequence[RateLimit]) -> None:
    for limit in limits:
        limit.require_capacity(session)


def consume_capacity(session: Session, limits: Sequence[RateLimit]) -> list[RateLimitEvent]:
    """Count one event against each of `limits`, or raise and count none."""
    require_all_capacity(session, limits)
    return [limit.record_event(session) for limit in limits]


@contextmanager
def reserve_capacity(auth: AuthContext, limits: Sequence[RateLimit]) -> Iterator[None]:
    """Count one event against each of `limits`, unless the block rejects the request."""
    with auth.session_factory.begin() as session:
        events = consume_capacity(session, limits)
    try:
        yield
    except ApiError:
        delete_events(auth, events)
        raise


@contextmanager
def count_failure(auth: AuthContext, limits: Sequence[RateLimit]) -> Iterator[None]:
    """Count one event against each of `limits`, unless the block succeeds."""
    with auth.session_factory.begin() as session:
        events = consume_capacity(session, limits)
    yield
    delete_events(auth, events)


def delete_events(auth: AuthContext, events: Sequence[RateLimitEvent]) -> None:
    with auth.session_factory.begin() as session:
        for event in events:
            session.delete(event)
