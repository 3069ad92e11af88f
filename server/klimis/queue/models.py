from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key, build_sparse_index


class TicketStatus(StrEnum):
    WAITING = auto()
    CALLED = auto()
    IN_SERVICE = auto()
    DONE = auto()
    CANCELLED = auto()


class QueueTicket(SyncedMixin, TenantModel):
    __tablename__ = "queue_tickets"
    __table_args__ = (
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("barber_id", "staff"),
        build_foreign_key("transaction_id", "transactions"),
        UniqueConstraint("business_id", "branch_id", "business_date", "number"),
        Index(None, "business_id", "sync_version", "id"),
        build_sparse_index("public_token"),
        Index(
            "ix_queue_tickets_active",
            "business_id",
            "branch_id",
            postgresql_where=text("finished_at IS NULL"),
        ),
    )

    branch_id: Mapped[UUID]
    business_date: Mapped[date]
    number: Mapped[int]
    customer_id: Mapped[UUID | None]
    name: Mapped[str]
    barber_id: Mapped[UUID | None]
    service_ids: Mapped[list[UUID]] = mapped_column(default=list)
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.WAITING)
    transaction_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The start of the booking that became this ticket. From then on it precedes walk-ins.
    booked_at: Mapped[datetime | None]
    called_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    # Why the service ended without a sale.
    finish_reason: Mapped[str | None]
    # Addresses the customer's private page. Tickets of release 1.0 have none.
    public_token: Mapped[UUID | None] = mapped_column(default=uuid4)
    # The outbox changes that were applied, so that a retry cannot undo a later change.
    change_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")


# Neither done nor cancelled, as the condition of `ix_queue_tickets_active`.
IS_ACTIVE = QueueTicket.finished_at.is_(None)
