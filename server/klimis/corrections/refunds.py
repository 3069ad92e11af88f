from uuid import UUID
from zoneinfo import ZoneInfo

from klimis.branches.models import Branch
from klimis.checkout.loyalty import add_points, add_spending
from klimis.clock import get_current_time
from klimis.corrections import proration
from klimis.corrections.errors import RefundExceedsQuantityError
from klimis.corrections.ledger import PaymentKey, append_payment, get_paying_shift
from klimis.corrections.pay import correct_earning
from klimis.corrections.restocking import restock_refund, undo_refund_restock
from klimis.corrections.sale_revision import find_stored_change, get_line, revise_sale
from klimis.corrections.schemas import RefundCreate, RefundLineCreate
from klimis.customers.models import PointsReason
from klimis.database.context import RequestContext
from klimis.payroll.models import PayCorrectionCause
from klimis.shifts.models import Shift
from klimis.transactions.models import Transaction
from klimis.transactions.payments import PaymentPurpose
from klimis.transactions.refunds import Refund, RefundLine, RefundStatus


def refund_items(
    context: RequestContext, *, transaction_id: UUID, values: RefundCreate
) -> tuple[Refund, bool]:
    """Return the refund with `values.id`, and whether this call created it."""
    sale = context.get_record(Transaction, transaction_id)
    if stored_refund := find_stored_change(context, Refund, change_id=values.id, sale=sale):
        return stored_refund, False

    with revise_sale(context, sale):
        shift = get_paying_shift(context, sale, shift_id=values.shift_id)
        refund = build_refund(context, values, sale=sale, shift=shift)
        sale.refunds.append(refund)
        append_payment(sale, build_payment_key(context, refund), -refund.amount)
        points_deltas = [-refund.points_reversed, refund.points_returned]
        add_points(context, sale, reason=PointsReason.REFUND, deltas=points_deltas)
        add_spending(context, sale, amount=-refund.amount)
        for line in refund.lines:
            cause = PayCorrectionCause.REFUND
            correct_earning(context, line, sale=sale, cause=cause, amount=-line.commission_amount)
        if refund.restock:
            restock_refund(context, refund)
    return refund, True


def build_payment_key(context: RequestContext, refund: Refund) -> PaymentKey:
    shift = context.get_record(Shift, refund.shift_id)
    return PaymentKey(shift, PaymentPurpose.REFUND, refund.method, refund.created_at)


def build_refund(
    context: RequestContext, values: RefundCreate, *, sale: Transaction, shift: Shift
) -> Refund:
    created_at = get_current_time()
    branch = context.get_record(Branch, sale.branch_id)
    local_time = created_at.astimezone(ZoneInfo(branch.time_zone))
    # A shared drawer has no single cashier, so the refund reduces the sales of whoever sold.
    cashier_source = sale if shift.is_shared else shift
    refund = Refund(
        business_id=sale.business_id,
        id=values.id,
        transaction_id=sale.id,
        receipt_no=sale.receipt_no,
        branch_id=sale.branch_id,
        shift_id=shift.id,
        cashier_id=cashier_source.cashier_id,
        cashier_name=cashier_source.cashier_name,
        method=values.method,
        restock=values.restock,
        reason=values.reason,
        status=RefundStatus.PAID,
        created_by_id=context.caller.staff_id,
        created_by_name=context.caller.name,
        created_at=created_at,
        business_date=local_time.date(),
        business_hour=local_time.hour,
    )
    lines = [build_refund_line(line, sale=sale, refund=refund) for line in values.lines]
    refund.lines = sorted(lines, key=lambda line: line.line_index)
    refund.amount = sum(line.net_amount for line in lines)
    proration.prorate_points(refund, sale=sale, earlier_refunds=sale.paid_refunds)
    return refund


def build_refund_line(values: RefundLineCreate, *, sale: Transaction, refund: Refund) -> RefundLine:
    line = get_line(sale, values.id)
    refundable_qty = sale.count_refundable_units(line)
    if values.qty > refundable_qty:
        raise RefundExceedsQuantityError(service_name=line.name, refundable_qty=refundable_qty)

    refund_line = RefundLine(
        line_id=line.id,
        qty=values.qty,
        line_index=line.line_index,
        service_id=line.service_id,
        name=line.name,
        unit_price=line.unit_price,
        branch_id=refund.branch_id,
        business_date=refund.business_date,
        created_at=refund.created_at,
    )
    earlier_lines = sale.list_refund_lines(line)
    proration.prorate_net_amount(refund_line, line=line, earlier_lines=earlier_lines)
    proration.prorate_commission(refund_line, line=line, earlier_lines=earlier_lines)
    return refund_line


def void_refund(context: RequestContext, *, refund_id: UUID, reason: str) -> Refund:
    """Undo a refund as if it had never been paid. One that is already void is left unchanged."""
    refund = context.get_record(Refund, refund_id)
    if refund.status is RefundStatus.VOID:
        return refund

    sale = context.get_record(Transaction, refund.transaction_id)
    with revise_sale(context, sale):
        cancel_refund(context, refund, sale=sale, status=RefundStatus.VOID, reason=reason)
        append_payment(sale, build_payment_key(context, refund), refund.amount)
        points_deltas = [refund.points_reversed, -refund.points_returned]
        add_points(context, sale, reason=PointsReason.REFUND_VOID, deltas=points_deltas)
        add_spending(context, sale, amount=refund.amount)
        if refund.restock:
            undo_refund_restock(context, refund)
    return refund


def cancel_refund(
    context: RequestContext, refund: Refund, *, sale: Transaction, status: RefundStatus, reason: str
) -> None:
    """Stop counting `refund`, and give its barbers back the commission that it took."""
    refund.mark_voided(context, reason=reason)
    refund.status = status
    for line in refund.lines:
        line.voided = True
        cause = PayCorrectionCause.REFUND_VOIDED
        correct_earning(context, line, sale=sale, cause=cause, amount=line.commission_amount)
