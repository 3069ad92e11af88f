import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from klimis.limits import MAX_ACCOUNT_NUMBER_LENGTH
from klimis.schemas import (
    OMITTED,
    Amount,
    ApiModel,
    JsonDecimal,
    LongText,
    Name,
    Percent,
    ShortText,
)


def normalize_account_number(text: str) -> str:
    """Remove the separators with which banks print a number."""
    digits = re.sub(r"[\s.-]", "", text)
    if not re.fullmatch(f"[0-9]{{1,{MAX_ACCOUNT_NUMBER_LENGTH}}}", digits):
        raise PydanticCustomError(
            "account_number",
            "bank_account_number must be 1 to {max_length} ASCII digits",
            {"max_length": MAX_ACCOUNT_NUMBER_LENGTH},
        )
    return digits


AccountNumber = Annotated[ShortText, AfterValidator(normalize_account_number)]


class BusinessUpdate(ApiModel):
    name: Name = OMITTED
    receipt_footer: LongText = OMITTED
    shares_notes_with_barbers: bool = OMITTED
    points_per_amount: Amount = OMITTED
    point_value: Amount = OMITTED
    discount_limit_pct: Percent = OMITTED
    cash_out_limit: Amount = OMITTED
    logo_id: UUID | None = None
    qris_picture_id: UUID | None = None
    bank_name: Name | None = None
    bank_account_number: AccountNumber | None = None
    bank_account_holder: Name | None = None


class BusinessRead(ApiModel):
    id: UUID
    name: str
    receipt_footer: str
    shares_notes_with_barbers: bool = False
    points_per_amount: int
    point_value: int
    discount_limit_pct: JsonDecimal
    cash_out_limit: int
    logo_id: UUID | None = None
    qris_picture_id: UUID | None = None
    bank_name: str | None = None
    bank_account_number: str | None = None
    bank_account_holder: str | None = None
    created_at: datetime
