from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from klimis.limits import MAX_AMOUNT
from klimis.schemas import OMITTED, Amount, ApiModel, BusinessDate, JsonDecimal, Name
from klimis.vouchers.models import VoucherKind

VoucherCode = Annotated[Name, AfterValidator(lambda code: code.upper())]
VoucherValue = Annotated[JsonDecimal, Field(gt=0, le=MAX_AMOUNT)]
UseLimit = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT)]


class VoucherCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry safe.")
    code: VoucherCode
    kind: VoucherKind
    value: VoucherValue
    min_spend: Amount = 0
    valid_from: BusinessDate
    valid_to: BusinessDate
    max_uses: UseLimit | None = None
    once_per_customer: bool = False
    active: bool = True


class VoucherUpdate(ApiModel):
    code: VoucherCode = OMITTED
    kind: VoucherKind = OMITTED
    value: VoucherValue = OMITTED
    min_spend: Amount = OMITTED
    valid_from: BusinessDate = OMITTED
    valid_to: BusinessDate = OMITTED
    max_uses: UseLimit | None = None
    once_per_customer: bool = OMITTED
    active: bool = OMITTED


class VoucherRead(ApiModel):
    id: UUID
    business_id: UUID
    code: str
    kind: VoucherKind
    value: JsonDecimal
    min_spend: int
    valid_from: date
    valid_to: date
    max_uses: int | None
    once_per_customer: bool
    used_count: int
    active: bool
