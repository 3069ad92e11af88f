from uuid import UUID

from klimis.schemas import ApiModel


class StockLevelRead(ApiModel):
    id: UUID
    service_id: UUID
    branch_id: UUID
    quantity: int
