from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from klimis.clock import get_current_time
from klimis.database.base import SyncedMixin, TenantModel


class VoucherKind(StrEnum):
    AMOUNT = auto()
    PERCENT = auto()


class Voucher(SyncedMixin, TenantModel):
    __tablename__ = "vouchers"
    __table_args__ = (
        Index(None, "business_id", "code", unique=True, postgresql_where=text("NOT deleted")),
        CheckConstraint("used_count >= 0", name="used_count_is_not_negative"),
        CheckConstraint("valid_from <= valid_to", name="validity_is_ordered"),
    )

    # Stored trimmed and in upper case.
    code: Mapped[str]
    kind: Mapped[VoucherKind]
    value: Mapped[Decimal]
    min_spend: Mapped[int] = mapped_column(default=0)
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    max_uses: Mapped[int | None]
    once_per_customer: Mapped[bool] = mapped_column(default=False, server_default=false())
    used_count: Mapped[int] = mapped_column(default=0)
    active: Mapped[bool] = mapped_column(default=True)
    deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
