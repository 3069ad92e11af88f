from uuid import UUID

from klimis.clock import get_current_time
from klimis.corrections.barber_changes import change_line_barber, change_tip_barber
from klimis.corrections.customer_changes import change_customer
from klimis.corrections.errors import CorrectionUnchangedError
from klimis.corrections.payment_changes import change_payment
from klimis.corrections.sale_revision import find_stored_change, get_line, revise_sale
from klimis.corrections.schemas import SaleCorrectionCreate
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift
from klimis.transactions.corrections import SaleCorrection
from klimis.transactions.models import Transaction
from klimis.transactions.schemas import SaleChangeRead


def correct_sale(
    context: RequestContext, *, transaction_id: UUID, values: SaleCorrectionCreate
) -> tuple[Transaction, bool]:
    """Return the sale, and whether this call applied the correction with `values.id`."""
    sale = context.get_record(Transaction, transaction_id)
    if find_stored_change(context, SaleCorrection, change_id=values.id, sale=sale):
        return sale, False

    with revise_sale(context, sale):
        shift = context.get_record(Shift, sale.shift_id)
        old_drawer_amount = sale.drawer_amount
        changes = apply_changes(context, values, sale=sale, shift=shift)
        if not changes:
            raise CorrectionUnchangedError
        sale.corrections.append(
            SaleCorrection(
                id=values.id,
                reason=values.reason,
                changes=[change.model_dump(mode="json") for change in changes],
                cash_amount=sale.drawer_amount - old_drawer_amount,
                is_adjustment=shift.is_closed,
                created_at=get_current_time(),
                created_by_id=context.caller.staff_id,
                created_by_name=context.caller.name,
            )
        )
    return sale, True


def apply_changes(
    context: RequestContext, values: SaleCorrectionCreate, *, sale: Transaction, shift: Shift
) -> list[SaleChangeRead]:
    changes = []
    for line_values in values.lines:
        line = get_line(sale, line_values.id)
        changes += change_line_barber(context, sale, line=line, barber_id=line_values.barber_id)
    if values.tip_barber_id:
        changes += change_tip_barber(context, sale, barber_id=values.tip_barber_id)
    if values.method or values.split_cash_amount is not None:
        changes += change_payment(
            sale,
            shift=shift,
            method=values.method or sale.method,
            split_cash_amount=values.split_cash_amount or 0,
        )
    if "customer_id" in values.model_fields_set:
        changes += change_customer(context, sale, customer_id=values.customer_id)
    return changes
