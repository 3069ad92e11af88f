"""Restores from a backup. The `track_write` trigger records one at a business's next write."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from klimis.business.models import Restore, SyncCounter


class UnrecordedRestoreError(Exception):
    """The database was restored, and the business has had no write since."""


def list_restores(session: Session) -> list[Restore]:
    return list(session.scalars(select(Restore).order_by(Restore.restored_at)))


def record_restores(session: Session) -> list[Restore]:
    """Record a restore for every business, even if the database's identity has not changed."""
    session.execute(update(SyncCounter).values(database_identity="unknown"))
    query = select(Restore).join(SyncCounter, SyncCounter.restore_id == Restore.id)
    return list(session.scalars(query))
