"""Deletes the pictures to which no row refers. It runs outside row-level security."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.orm import Session, sessionmaker

from klimis.clock import get_current_time
from klimis.database.base import Base
from klimis.database.changes import lock_business
from klimis.pictures.models import Picture

# Counted from the upload, which precedes the saving of its form.
GRACE_PERIOD = timedelta(days=1)


def build_unreferenced_filter() -> ColumnElement[bool]:
    """Follow the foreign keys, so that a new column that refers to pictures needs no change."""
    references = [
        exists().where(*(key.parent == key.column for key in constraint.elements))
        for table in Base.metadata.tables.values()
        for constraint in table.foreign_key_constraints
        if constraint.referred_table is Picture.__table__
    ]
    return and_(*(~reference for reference in references))


def delete_if_unreferenced(session: Session, *, business_id: UUID, picture_id: UUID) -> None:
    """`session` must hold the business's write lock."""
    session.execute(
        delete(Picture)
        .filter_by(business_id=business_id, id=picture_id)
        .where(build_unreferenced_filter())
    )


def delete_unused_pictures(session_factory: sessionmaker[Session]) -> bool:
    """Clean up one business. Return False if none has an unused picture."""
    is_unused = and_(
        Picture.created_at < get_current_time() - GRACE_PERIOD, build_unreferenced_filter()
    )
    with session_factory.begin() as session:
        business_id = session.scalar(select(Picture.business_id).where(is_unused).limit(1))
        if business_id is None:
            return False
        lock_business(session, business_id, notify_everybody=False)
        session.execute(delete(Picture).filter_by(business_id=business_id).where(is_unused))
        return True
