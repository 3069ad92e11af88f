"""Reads the values that a row had at an earlier time.

The trigger `keep_history` stores a row's tracked columns before any writer changes one of them.
To track another column, recreate the table's trigger with it in the condition and arguments.
"""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Protocol, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Identity, Index, bindparam, func, select
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import Base
from klimis.database.context import RequestContext

TermsT = TypeVar("TermsT", bound=BaseModel)


class Record(Protocol):
    @property
    def id(self) -> UUID: ...


class ReplacedVersion(Base):
    """The tracked columns of the row `record_id`, as they were until `replaced_at`."""

    __tablename__ = "replaced_versions"
    __table_args__ = (Index(None, "business_id", "replaced_at"),)

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(Identity(), primary_key=True)
    column_values: Mapped[dict[str, Any]]
    replaced_at: Mapped[datetime]


# Null if the business has never changed a tracked column.
LAST_REPLACED_AT = select(func.max(ReplacedVersion.replaced_at)).scalar_subquery()


@dataclass(frozen=True)
class Snapshot:
    """Some rows at one instant. A row that is newer than the instant has its first values."""

    replaced_values: dict[UUID, dict[str, Any]]

    def get_terms(self, record: Record, schema: type[TermsT]) -> TermsT:
        current_values = {name: getattr(record, name) for name in schema.model_fields}
        return schema.model_validate(current_values | self.replaced_values.get(record.id, {}))


LATER_VERSIONS_QUERY = (
    select(ReplacedVersion.record_id, ReplacedVersion.column_values)
    .where(
        ReplacedVersion.record_id.in_(bindparam("record_ids")),
        ReplacedVersion.replaced_at > bindparam("instant"),
    )
    .order_by(ReplacedVersion.sequence.desc())
)


def load_snapshot(
    context: RequestContext, *, record_ids: Collection[UUID], instant: datetime
) -> Snapshot:
    parameters = {"record_ids": list(record_ids), "instant": instant}
    replaced_values: dict[UUID, dict[str, Any]] = defaultdict(dict)
    for version in context.session.execute(LATER_VERSIONS_QUERY, parameters):
        replaced_values[version.record_id] |= version.column_values
    return Snapshot(replaced_values)


def list_all_terms(context: RequestContext, record: Record, schema: type[TermsT]) -> list[TermsT]:
    """Return the current terms of `record`, followed by every earlier version of them."""
    return list_terms_since(context, record, schema, datetime.min.replace(tzinfo=UTC))


def list_terms_since(
    context: RequestContext, record: Record, schema: type[TermsT], instant: datetime
) -> list[TermsT]:
    """Return the current terms of `record`, followed by those replaced after `instant`."""
    query = select(ReplacedVersion.column_values).where(
        ReplacedVersion.record_id == record.id, ReplacedVersion.replaced_at > instant
    )
    return [
        Snapshot({record.id: column_values}).get_terms(record, schema)
        for column_values in [{}, *context.session.scalars(query)]
    ]
