"""Base classes and constraint builders for the domains' tables."""

from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Numeric,
    Text,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# Set by `lock_business`, so writing a synced row without the lock fails.
CURRENT_SYNC_VERSION = text("current_setting('klimis.sync_version')::bigint")
# Mapper arguments for a table whose writers do not read `sync_version`. RETURNING would also make
# PostgreSQL check the SELECT policies.
INSERT_WITHOUT_RETURNING = {"eager_defaults": False}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(12, 2),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        list[UUID]: ARRAY(Uuid),
        dict[str, Any]: JSONB(none_as_null=True),
    }

    def apply_changes(self, changes: Mapping[str, object]) -> None:
        for attribute_name, value in changes.items():
            setattr(self, attribute_name, value)


class TenantModel(Base):
    """A row of one business.

    `business_id` is part of the primary key, so that foreign keys, which bypass row-level
    security, cannot cross businesses, and client-generated ids cannot collide across them.
    """

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(
        ForeignKey("businesses.id"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class SyncedMixin:
    """A row that devices pull. Every insert and update stamps it with the write's version."""

    sync_version: Mapped[int] = mapped_column(
        default=CURRENT_SYNC_VERSION, onupdate=CURRENT_SYNC_VERSION
    )


def build_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key from `column_name` to a row of `table_name` in the same business."""
    return ForeignKeyConstraint(
        ["business_id", column_name], [f"{table_name}.business_id", f"{table_name}.id"]
    )


def build_sparse_index(column_name: str) -> Index:
    """Index a nullable foreign key, without which deleting its target scans the whole table."""
    return Index(
        None, "business_id", column_name, postgresql_where=text(f"{column_name} IS NOT NULL")
    )
