"""Erases a deleted business in short transactions, any of which can be the first after a crash."""

from uuid import UUID

from sqlalchemy import ColumnClause, Table, any_, column, delete, exists, func, select, update
from sqlalchemy.orm import Session, sessionmaker

from klimis.accounts.business_deletion import ERASURE_DELAY
from klimis.accounts.models import BusinessDeletion, User
from klimis.business.models import Business, Restore, SyncCounter
from klimis.clock import get_current_time
from klimis.database.base import Base
from klimis.database.changes import lock_business
from klimis.logs import logger
from klimis.staff.models import Staff

# Small, because PostgreSQL checks each deleted row against foreign keys that may have no index.
BATCH_ROW_COUNT = 200
# PostgreSQL gives every table this column, whatever its primary key.
ROW_ID: ColumnClause[str] = column("ctid")
# Every batch locks these rows, so they are deleted last.
FINAL_TABLE_NAMES = (BusinessDeletion.__tablename__, SyncCounter.__tablename__)


def list_tenant_tables() -> list[Table]:
    """Return the tables with a `business_id`, each before the tables to which it refers."""
    return [
        table
        for table in reversed(Base.metadata.sorted_tables)
        if "business_id" in table.c and table.name not in FINAL_TABLE_NAMES
    ]


def delete_batch(session: Session, table: Table, business_id: UUID) -> int:
    """Return the number of deleted rows."""
    row_ids = select(ROW_ID).where(table.c.business_id == business_id).correlate(None)
    # Rows that refer to each other must be deleted in one statement.
    if not any(foreign_key.references(table) for foreign_key in table.foreign_keys):
        row_ids = row_ids.limit(BATCH_ROW_COUNT)
    statement = delete(table).where(any_(func.array(row_ids.scalar_subquery())) == ROW_ID)
    return session.connection().execute(statement).rowcount


def detach_pictures(session: Session, business_id: UUID) -> None:
    """The business's row refers to pictures, and is deleted after them."""
    session.execute(
        update(Business).filter_by(id=business_id).values(logo_id=None, qris_picture_id=None)
    )


def finish_erasure(session: Session, deletion: BusinessDeletion) -> None:
    has_other_business = exists().where(Staff.user_id == User.id)
    session.execute(delete(User).where(User.id.in_(deletion.user_ids), ~has_other_business))
    session.execute(delete(BusinessDeletion).filter_by(business_id=deletion.business_id))
    session.execute(delete(SyncCounter).filter_by(business_id=deletion.business_id))
    session.execute(delete(Business).filter_by(id=deletion.business_id))
    logger.info("business erased: business_id=%s", deletion.business_id)


def postpone_after_restore(session: Session, deletion: BusinessDeletion) -> None:
    """A restore may have undone a cancellation, so the Admins get the whole delay again."""
    restored_at = session.scalar(
        select(func.max(Restore.restored_at)).where(
            Restore.business_id == deletion.business_id,
            # A later backup can hold a business that is partly erased.
            Restore.backup_at < deletion.erase_at,
        )
    )
    if restored_at:
        deletion.erase_at = max(deletion.erase_at, restored_at + ERASURE_DELAY)


def erase_next_batch(session_factory: sessionmaker[Session]) -> bool:
    """Return False if no business is due."""
    with session_factory.begin() as session:
        deletion = session.scalar(
            select(BusinessDeletion)
            .where(BusinessDeletion.erase_at <= get_current_time())
            .order_by(BusinessDeletion.erase_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if deletion is None:
            return False
        lock_business(session, deletion.business_id, notify_everybody=False)
        postpone_after_restore(session, deletion)
        if deletion.erase_at > get_current_time():
            return True
        detach_pictures(session, deletion.business_id)
        for table in list_tenant_tables():
            if delete_batch(session, table, deletion.business_id) >= BATCH_ROW_COUNT:
                return True
        finish_erasure(session, deletion)
        return True
