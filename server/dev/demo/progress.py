"""Records how far the demo's history has loaded, so that an interrupted load can continue."""

from datetime import date

from sqlalchemy import Column, Date, MetaData, Table, inspect, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session
from sqlalchemy.schema import CreateSchema

from dev.demo.shop_ids import ShopIds

# Alembic ignores a schema of its own. The table has one row until the history is complete.
PROGRESS = Table(
    "progress",
    MetaData(schema="demo"),
    Column("shop_ids", JSONB, nullable=False),
    Column("next_date", Date, nullable=False),
)


def create_progress(session: Session, shop_ids: ShopIds, first_date: date) -> None:
    session.execute(CreateSchema("demo", if_not_exists=True))
    PROGRESS.create(session.connection(), checkfirst=True)
    values = {"shop_ids": shop_ids.model_dump(mode="json"), "next_date": first_date}
    session.execute(PROGRESS.insert().values(values))


def lock_progress(session: Session) -> tuple[ShopIds, date] | None:
    """Return the shop and its first day without history, or None if nothing is left to load."""
    if not inspect(session.connection()).has_table(PROGRESS.name, PROGRESS.schema):
        return None
    row = session.execute(select(PROGRESS).with_for_update()).one_or_none()
    return (ShopIds.model_validate(row.shop_ids), row.next_date) if row else None


def set_next_date(session: Session, next_date: date) -> None:
    session.execute(PROGRESS.update().values(next_date=next_date))


def delete_progress(session: Session) -> None:
    session.execute(PROGRESS.delete())
