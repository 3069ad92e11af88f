from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from klimis.database.base import TenantModel, build_foreign_key


class CorrectedField(StrEnum):
    BARBER = auto()
    TIP_BARBER = auto()
    METHOD = auto()
    SPLIT_CASH_AMOUNT = auto()
    CUSTOMER = auto()


class SaleCorrection(TenantModel):
    """The history of one correction. The sale itself holds the corrected values."""

    __tablename__ = "sale_corrections"
    __table_args__ = (
        build_foreign_key("transaction_id", "transactions"),
        build_foreign_key("created_by_id", "staff"),
        Index(None, "business_id", "transaction_id"),
    )

    transaction_id: Mapped[UUID]
    reason: Mapped[str]
    # Each item is a `SaleChangeRead`.
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The signed change to the expected cash of the sale's shift.
    cash_amount: Mapped[int]
    # Made after the sale's shift closed, so outside the shift's stored summary.
    is_adjustment: Mapped[bool]
    created_at: Mapped[datetime]
    created_by_id: Mapped[UUID]
    created_by_name: Mapped[str]
