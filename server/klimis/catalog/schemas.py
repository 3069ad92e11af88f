from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.branches.models import MAX_BRANCH_COUNT
from klimis.catalog.models import DEFAULT_LOW_STOCK_THRESHOLD, ServiceType
from klimis.limits import MAX_DURATION_MIN, MAX_LOW_STOCK_THRESHOLD, MAX_STYLE_NAME_LENGTH
from klimis.schemas import OMITTED, Amount, ApiModel, Name, Percent, ShortText

MAX_BARBER_PRICE_COUNT = 500

Duration = Annotated[int, Field(strict=True, ge=0, le=MAX_DURATION_MIN)]
LowStockThreshold = Annotated[int, Field(strict=True, ge=0, le=MAX_LOW_STOCK_THRESHOLD)]
StyleName = Annotated[
    str,
    Field(
        max_length=MAX_STYLE_NAME_LENGTH,
        pattern="^[A-Za-z0-9_-]+$",
        description="A name from the app's list, such as `content-cut` or `blue`.",
    ),
]


class BranchPrice(ApiModel):
    branch_id: UUID
    price: Amount


class BranchPriceChange(ApiModel):
    branch_id: UUID
    price: Amount | None = Field(description="Null removes the override.")


def reject_repeated_branch(
    branch_prices: list[BranchPrice | BranchPriceChange],
) -> list[BranchPrice | BranchPriceChange]:
    if len({branch_price.branch_id for branch_price in branch_prices}) < len(branch_prices):
        raise PydanticCustomError("repeated_branch", "each branch_id must occur at most once")
    return branch_prices


BranchPrices = Annotated[
    list[BranchPrice], Field(max_length=MAX_BRANCH_COUNT), AfterValidator(reject_repeated_branch)
]
BranchPriceChanges = Annotated[
    list[BranchPriceChange],
    Field(max_length=MAX_BRANCH_COUNT),
    AfterValidator(reject_repeated_branch),
]


class BarberPrice(ApiModel):
    staff_id: UUID
    price: Amount | None = Field(default=None, description="Outranks the branch's price.")
    commission_amount: Amount | None = Field(
        default=None, description="Rupiah per unit. Outranks every other commission term."
    )


def reject_repeated_barber(barber_prices: list[BarberPrice]) -> list[BarberPrice]:
    if len({barber_price.staff_id for barber_price in barber_prices}) < len(barber_prices):
        raise PydanticCustomError("repeated_barber", "each staff_id must occur at most once")
    return barber_prices


BarberPrices = Annotated[
    list[BarberPrice],
    Field(max_length=MAX_BARBER_PRICE_COUNT),
    AfterValidator(reject_repeated_barber),
]


class ServiceCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry safe.")
    name: Name
    category: ShortText = ""
    type: ServiceType = ServiceType.SERVICE
    price: Amount
    duration_min: Duration = 0
    commission_pct: Percent = Decimal(0)
    commission_amount: Amount | None = Field(
        default=None, description="Rupiah per unit, instead of `commissionPct`."
    )
    branch_prices: BranchPrices = Field(default_factory=list)
    barber_prices: BarberPrices = Field(default_factory=list)
    is_open_price: bool = Field(default=False, description="The listed price is a minimum.")
    cost: Amount | None = Field(default=None, description="Of one unit. Only a product has one.")
    track_stock: bool = False
    low_stock_threshold: LowStockThreshold = DEFAULT_LOW_STOCK_THRESHOLD
    picture_id: UUID | None = None
    glyph: StyleName | None = None
    color: StyleName | None = None


class ServiceUpdate(ApiModel):
    name: Name = OMITTED
    category: ShortText = OMITTED
    type: ServiceType = OMITTED
    price: Amount = OMITTED
    duration_min: Duration = OMITTED
    commission_pct: Percent = OMITTED
    branch_prices: BranchPrices = Field(default=OMITTED, description="Replaces every override.")
    branch_price_changes: BranchPriceChanges = Field(
        default=OMITTED, description="Keeps the overrides of the other branches."
    )
    commission_amount: Amount | None = None
    barber_prices: BarberPrices = Field(default=OMITTED, description="Replaces every entry.")
    barber_price_changes: BarberPrices = Field(
        default=OMITTED, description="Keeps omitted barbers and fields. Null removes a value."
    )
    is_open_price: bool = OMITTED
    cost: Amount | None = None
    track_stock: bool = OMITTED
    low_stock_threshold: LowStockThreshold = OMITTED
    picture_id: UUID | None = None
    glyph: StyleName | None = None
    color: StyleName | None = None
    archived: bool = OMITTED


class ServiceRead(ApiModel):
    """`cost` is null except for an Admin, and commission terms are null for a barber.

    A cashier receives a barber's own commission only if they share a branch.
    """

    id: UUID
    business_id: UUID
    name: str
    category: str
    type: ServiceType
    price: int
    duration_min: int
    commission_pct: Percent | None
    commission_amount: int | None
    branch_prices: list[BranchPrice]
    barber_prices: list[BarberPrice] = Field(default_factory=list)
    is_open_price: bool
    cost: int | None
    track_stock: bool
    low_stock_threshold: int
    picture_id: UUID | None = None
    glyph: str | None = Field(default=None, description="If null, suggested from `name`.")
    color: str | None = Field(default=None, description="If null, suggested from `name`.")
    archived: bool
