from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.limits import MAX_LINE_QUANTITY, MAX_SALE_LINE_COUNT
from klimis.schemas import Amount, ApiModel, Reason
from klimis.transactions.payments import PaymentMethod


class LineReference(ApiModel):
    id: UUID = Field(description="The id of a line of the sale.")


LineT = TypeVar("LineT", bound=LineReference)


def reject_repeated_lines(lines: list[LineT]) -> list[LineT]:
    if len({line.id for line in lines}) < len(lines):
        raise PydanticCustomError("repeated_line", "lines must have distinct ids")
    return lines


class LineCorrectionCreate(LineReference):
    barber_id: UUID | None


class SaleCorrectionCreate(ApiModel):
    """An omitted field keeps its value."""

    id: UUID
    reason: Reason
    lines: Annotated[
        list[LineCorrectionCreate],
        Field(max_length=MAX_SALE_LINE_COUNT),
        AfterValidator(reject_repeated_lines),
    ] = Field(default=[])
    tip_barber_id: UUID | None = None
    method: PaymentMethod | None = None
    split_cash_amount: Amount | None = Field(default=None, description="0 if `method` is given.")
    customer_id: UUID | None = Field(default=None, description="Null makes the sale a walk-in.")


class RefundLineCreate(LineReference):
    qty: Annotated[int, Field(strict=True, ge=1, le=MAX_LINE_QUANTITY)]


class RefundCreate(ApiModel):
    id: UUID
    reason: Reason
    shift_id: UUID = Field(description="The open shift that pays, in the sale's branch.")
    method: PaymentMethod
    lines: Annotated[
        list[RefundLineCreate],
        Field(min_length=1, max_length=MAX_SALE_LINE_COUNT),
        AfterValidator(reject_repeated_lines),
    ]
    restock: bool = False


class RecordVoid(ApiModel):
    reason: Reason


class TransactionVoid(RecordVoid):
    restock: bool | None = Field(
        default=None, description="By default, a product is restocked unless it was counted since."
    )
    was_money_received: bool = Field(default=True, description="False for a duplicate.")
    shift_id: UUID | None = Field(
        default=None,
        description="The open shift that hands the money back. By default it is the sale's shift "
        "while that is open, and none afterwards.",
    )
    method: PaymentMethod | None = Field(
        default=None, description="How the money is handed back. By default, as it was paid."
    )
