from klimis.entries.handler import EntryHandler
from klimis.entries.types import cash_movement, close_shift, create_customer, open_shift, sale
from klimis.reviews.models import EntryType

ENTRY_HANDLERS: dict[EntryType, EntryHandler] = {
    EntryType.OPEN_SHIFT: open_shift.HANDLER,
    EntryType.CREATE_CUSTOMER: create_customer.HANDLER,
    EntryType.SALE: sale.HANDLER,
    EntryType.CASH_MOVEMENT: cash_movement.HANDLER,
    EntryType.CLOSE_SHIFT: close_shift.HANDLER,
}
