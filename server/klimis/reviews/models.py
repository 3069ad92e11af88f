from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key
from klimis.reviews.causes import translate_error_code


class EntryType(StrEnum):
    OPEN_SHIFT = auto()
    CREATE_CUSTOMER = auto()
    SALE = auto()
    CASH_MOVEMENT = auto()
    CLOSE_SHIFT = auto()


class ReviewStatus(StrEnum):
    PENDING = auto()
    RECORDED = auto()
    DISCARDED = auto()


class Review(SyncedMixin, TenantModel):
    """An outbox entry that the API rejected, kept until an Admin records or discards it."""

    __tablename__ = "reviews"
    __table_args__ = (
        build_foreign_key("staff_id", "staff"),
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("resolved_by_id", "staff"),
        build_foreign_key("transaction_id", "transactions"),
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "sync_version", "id"),
        Index(None, "business_id", "shift_id"),
        Index(
            "ix_reviews_pending_movements",
            "business_id",
            postgresql_where=text("status = 'pending' AND entry_type = 'cash_movement'"),
        ),
    )

    client_id: Mapped[UUID]
    entry_type: Mapped[EntryType]
    staff_id: Mapped[UUID]
    staff_name: Mapped[str]
    branch_id: Mapped[UUID]
    # Not a foreign key: the entry that opens the shift can itself be awaiting review.
    shift_id: Mapped[UUID | None]
    payload: Mapped[dict[str, Any]]
    amount: Mapped[int]
    # By id, the device's names for the records that a restore has lost.
    lost_names: Mapped[dict[str, str] | None] = mapped_column(JSONB)
    # By line of a sale that has `lost_names`, the commission according to the device.
    commission_amounts: Mapped[list[int | None] | None] = mapped_column(JSONB)
    error_code: Mapped[str]
    error_message: Mapped[str]
    # By language. Null in a review of release 1.0, whose code and message are the uploader's.
    cause_messages: Mapped[dict[str, Any] | None]
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.PENDING)
    resolution_reason: Mapped[str | None]
    resolved_by_id: Mapped[UUID | None]
    resolved_at: Mapped[datetime | None]
    transaction_id: Mapped[UUID | None]
    created_at: Mapped[datetime]

    @property
    def cause(self) -> dict[str, str]:
        return self.cause_messages or translate_error_code(self.error_code)
