from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError


@dataclass
class StockNotTrackedError(ConflictError):
    code = "stock_not_tracked"

    product_name: str


class StockReceiptEmptyError(InvalidInputError):
    code = "stock_receipt_empty"
    input_field = "quantity"
