from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift


class VoidableMixin:
    """A record of a shift that an Admin can void: a sale, a refund or a cash movement."""

    shift_id: Mapped[UUID]
    void_reason: Mapped[str | None]
    voided_at: Mapped[datetime | None]
    voided_by_id: Mapped[UUID | None]
    voided_by_name: Mapped[str | None]
    # The shift's stored summary still counts the record.
    voided_after_close: Mapped[bool] = mapped_column(default=False)

    @property
    def is_voided(self) -> bool:
        return self.voided_at is not None

    def mark_voided(self, context: RequestContext, *, reason: str) -> None:
        self.voided_after_close = context.get_record(Shift, self.shift_id).is_closed
        self.void_reason = reason
        self.voided_at = get_current_time()
        self.voided_by_id = context.caller.staff_id
        self.voided_by_name = context.caller.name
