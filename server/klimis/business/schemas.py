from datetime import datetime
from uuid import UUID

from klimis.schemas import OMITTED, Amount, ApiModel, LongText, Name


class BusinessUpdate(ApiModel):
    name: Name = OMITTED
    receipt_footer: LongText = OMITTED
    shares_notes_with_barbers: bool = OMITTED
    points_per_amount: Amount = OMITTED
    point_value: Amount = OMITTED


class BusinessRead(ApiModel):
    id: UUID
    name: str
    receipt_footer: str
    shares_notes_with_barbers: bool = False
    points_per_amount: int
    point_value: int
    created_at: datetime
