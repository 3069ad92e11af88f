from datetime import datetime
from uuid import UUID

from klimis.schemas import OMITTED, Amount, ApiModel, JsonDecimal, LongText, Name, Percent


class BusinessUpdate(ApiModel):
    name: Name = OMITTED
    receipt_footer: LongText = OMITTED
    shares_notes_with_barbers: bool = OMITTED
    points_per_amount: Amount = OMITTED
    point_value: Amount = OMITTED
    discount_limit_pct: Percent = OMITTED
    cash_out_limit: Amount = OMITTED


class BusinessRead(ApiModel):
    id: UUID
    name: str
    receipt_footer: str
    shares_notes_with_barbers: bool = False
    points_per_amount: int
    point_value: int
    discount_limit_pct: JsonDecimal
    cash_out_limit: int
    created_at: datetime
