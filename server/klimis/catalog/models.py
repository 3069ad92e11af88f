from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, and_, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from klimis.database.base import SyncedMixin, TenantModel, build_foreign_key, build_sparse_index

DEFAULT_LOW_STOCK_THRESHOLD = 3


class ServiceType(StrEnum):
    SERVICE = auto()
    PRODUCT = auto()


class Service(SyncedMixin, TenantModel):
    __tablename__ = "services"
    __table_args__ = (
        Index(None, "business_id", "sync_version", "id"),
        Index(None, "business_id", "normalized_name", "id"),
        build_foreign_key("picture_id", "pictures"),
        build_sparse_index("picture_id"),
        CheckConstraint("price >= 0", name="price_is_not_negative"),
    )

    name: Mapped[str]
    normalized_name: Mapped[str]
    category: Mapped[str] = mapped_column(default="")
    type: Mapped[ServiceType]
    price: Mapped[int]
    # The cashier enters the amount, and the listed price is its minimum.
    is_open_price: Mapped[bool] = mapped_column(default=False, server_default=false())
    # What the business pays for one unit of a product. Null if unknown.
    cost: Mapped[int | None]
    duration_min: Mapped[int]
    commission_pct: Mapped[Decimal]
    # Rupiah per unit. Replaces `commission_pct` when not null, even at 0.
    commission_amount: Mapped[int | None]
    # Barbers' own rupiah per unit, by staff id. When one of them changes role or branches, the
    # `resend_terms` trigger gives this row a new sync version.
    barber_commissions: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
    track_stock: Mapped[bool] = mapped_column(default=False)
    low_stock_threshold: Mapped[int] = mapped_column(default=DEFAULT_LOW_STOCK_THRESHOLD)
    picture_id: Mapped[UUID | None]
    # Names from the app's lists. Null lets the app suggest one from `name`.
    glyph: Mapped[str | None]
    color: Mapped[str | None]
    archived: Mapped[bool] = mapped_column(default=False)
    # A tombstone: a sale that was made offline before the deletion can still reference the row.
    deleted: Mapped[bool] = mapped_column(default=False)

    price_overrides: Mapped[list["ServicePrice"]] = relationship(
        primaryjoin=lambda: and_(
            ServicePrice.business_id == Service.business_id,
            ServicePrice.service_id == Service.id,
            ServicePrice.branch_id.is_not(None) | ServicePrice.staff_id.is_not(None),
            ServicePrice.replaced_at.is_(None),
        ),
        order_by=lambda: ServicePrice.branch_id,
        lazy="selectin",
        viewonly=True,
    )

    @property
    def branch_prices(self) -> list["ServicePrice"]:
        return [row for row in self.price_overrides if row.branch_id]

    @property
    def prices_by_barber(self) -> dict[UUID, int]:
        return {row.staff_id: row.price for row in self.price_overrides if row.staff_id}

    @property
    def commissions_by_barber(self) -> dict[UUID, int]:
        return {UUID(staff_id): amount for staff_id, amount in self.barber_commissions.items()}


class ServicePrice(TenantModel):
    """A price that a service has or had, against which a sale's `unitPrice` is checked."""

    __tablename__ = "service_prices"
    __table_args__ = (
        build_foreign_key("service_id", "services"),
        build_foreign_key("branch_id", "branches"),
        build_foreign_key("staff_id", "staff"),
        Index(None, "business_id", "service_id"),
    )

    service_id: Mapped[UUID]
    # An override has one of these two ids, and the base price has neither.
    branch_id: Mapped[UUID | None]
    staff_id: Mapped[UUID | None]
    price: Mapped[int]
    # When an override was added. Null if the row follows its predecessor, or has always applied.
    starts_at: Mapped[datetime | None]
    # Null while the price is current.
    replaced_at: Mapped[datetime | None]
