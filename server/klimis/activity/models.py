from datetime import date, datetime
from enum import StrEnum, auto
from itertools import combinations
from typing import Any
from uuid import UUID

from sqlalchemy import Index, TextClause, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from klimis.database.base import TenantModel, build_foreign_key

FILTER_COLUMNS = ("staff_id", "branch_id", "type")
LIST_ORDER = ("business_date", "created_at", "id")


class ActivityType(StrEnum):
    VOID = auto()
    CORRECTION = auto()
    REFUND = auto()
    REVIEW_DECISION = auto()
    STOCK_COUNT = auto()
    PRICE_CHANGE = auto()
    RATE_CHANGE = auto()
    ROLE_CHANGE = auto()
    SETTINGS_CHANGE = auto()
    EXPENSE_CHANGE = auto()
    IMPORT = auto()

    # An event of the remaining types has a flag.
    TICKET_WITHOUT_SALE = auto()
    TICKET_CANCELLED_IN_SERVICE = auto()
    LARGE_DISCOUNT = auto()
    LARGE_CASH_OUT = auto()
    WAGE_OVERPAYMENT = auto()
    DRAWER_DIFFERENCE = auto()
    OPENING_DIFFERENCE = auto()
    REPLACED_PRICE = auto()
    LATE_ENTRY = auto()
    PENDING_REVIEW = auto()


class ActivityRecordType(StrEnum):
    ATTENDANCE = auto()
    BRANCH = auto()
    BUSINESS = auto()
    CASH_MOVEMENT = auto()
    DEVICE = auto()
    EXPENSE = auto()
    IMPORT = auto()
    REVIEW = auto()
    SALE = auto()
    SERVICE = auto()
    SHIFT = auto()
    STAFF = auto()
    STOCK = auto()
    TICKET = auto()
    VOUCHER = auto()


class FlagStatus(StrEnum):
    OPEN = auto()
    DISMISSED = auto()
    # Its cause was corrected.
    RESOLVED = auto()


def build_list_indexes(
    table_name: str, *, max_filter_count: int, condition: TextClause | None = None
) -> list[Index]:
    """Index each combination of filters, so that one with few matches scans no history."""
    return [
        Index(
            "_".join(("ix", table_name, *column_names, "list")),
            "business_id",
            *column_names,
            *LIST_ORDER,
            postgresql_where=condition,
        )
        for filter_count in range(max_filter_count + 1)
        for column_names in combinations(FILTER_COLUMNS, filter_count)
    ]


class ListedActivity(TenantModel):
    """The columns by which lists filter and sort. A flag copies them from its event."""

    __abstract__ = True

    type: Mapped[ActivityType]
    # Null for an import.
    record_id: Mapped[UUID | None]
    # Null if no signed-in person made the change.
    staff_id: Mapped[UUID | None]
    # Null if the event concerns the whole business.
    branch_id: Mapped[UUID | None]
    business_date: Mapped[date]
    created_at: Mapped[datetime]


class ActivityFlag(ListedActivity):
    """The state of an event that needs a look. It has the event's id."""

    __tablename__ = "activity_flags"
    __table_args__ = (
        build_foreign_key("id", "activity_events"),
        *build_list_indexes(__tablename__, max_filter_count=1, condition=text("status = 'open'")),
        Index(
            "uq_activity_flags_cause",
            "business_id",
            "record_id",
            "type",
            unique=True,
            postgresql_where=text("status <> 'resolved'"),
        ),
    )

    status: Mapped[FlagStatus]
    # The flag is not listed before this time.
    due_at: Mapped[datetime]
    dismissed_by_name: Mapped[str | None]


class ActivityEvent(ListedActivity):
    """Append-only. It has no foreign key to a record, which it may outlive."""

    __tablename__ = "activity_events"
    __table_args__ = (*build_list_indexes(__tablename__, max_filter_count=len(FILTER_COLUMNS)),)

    staff_name: Mapped[str | None]
    record_type: Mapped[ActivityRecordType]
    record_name: Mapped[str | None]
    shift_id: Mapped[UUID | None]
    amount: Mapped[int | None]
    reason: Mapped[str | None]
    # Each item is an `ActivityChangeRead`.
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

    flag: Mapped[ActivityFlag | None] = relationship(viewonly=True)


# A bound status would keep a prepared statement from using the partial indexes.
IS_FLAG_OPEN = ActivityFlag.status == text("'open'")
