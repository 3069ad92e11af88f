"""Builds a validated sale with its lines and payments, without I/O."""

from datetime import datetime
from zoneinfo import ZoneInfo

from klimis.checkout import pricing
from klimis.checkout.commission import set_commission, set_commission_amount
from klimis.checkout.price_checks import find_missed_price
from klimis.checkout.references import SaleReferences
from klimis.checkout.schemas import TransactionCreate, TransactionLineCreate
from klimis.checkout.terms import SaleTerms
from klimis.transactions.earnings import Tip
from klimis.transactions.models import Transaction, TransactionLine
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose
from klimis.transactions.receipt_numbers import format_receipt_number


def build_sale(
    values: TransactionCreate,
    *,
    references: SaleReferences,
    terms: SaleTerms,
    totals: pricing.Totals,
    created_at: datetime,
    receipt_sequence: int,
) -> Transaction:
    branch, shift, customer = references.branch, references.shift, references.customer
    local_time = created_at.astimezone(ZoneInfo(branch.time_zone))
    sale = Transaction(
        business_id=shift.business_id,
        client_id=values.client_id,
        branch_id=branch.id,
        shift_id=shift.id,
        receipt_sequence=receipt_sequence,
        receipt_no=format_receipt_number(branch, local_time.date(), receipt_sequence),
        cashier_id=references.seller.id,
        cashier_name=references.seller.name,
        queue_ticket_ids=values.queue_ticket_ids,
        subtotal=totals.subtotal,
        manual_discount=totals.manual_discount,
        discount_reason=values.discount_reason or None,
        voucher_discount=totals.voucher_discount,
        points_redeemed=totals.points_redeemed,
        points_discount=totals.points_discount,
        total=totals.total,
        points_earned=pricing.calculate_points_earned(
            totals.total,
            points_per_amount=terms.loyalty.points_per_amount,
            has_customer=customer is not None,
        ),
        method=values.method,
        amount_paid=values.amount_paid,
        change=values.amount_paid - values.amount_due,
        tip_amount=values.tip_amount,
        is_adjustment=shift.is_closed,
        created_at=created_at,
        business_date=local_time.date(),
        business_hour=local_time.hour,
        corrections=[],
        refunds=[],
    )
    if customer:
        sale.customer_id = customer.id
        sale.customer_name = customer.name
        sale.points_balance_after = customer.points_balance + sale.points_delta
    if totals.voucher:
        sale.voucher_id = totals.voucher.id
        sale.voucher_code = totals.voucher.code
    if values.tip_amount and values.tip_barber_id:
        sale.tip_barber_id = values.tip_barber_id
        sale.tip_barber_name = terms.barbers[values.tip_barber_id].name
    sale.lines = build_lines(sale, lines=values.lines, terms=terms)
    mark_outdated_prices(sale, references, terms)
    sale.payments = build_payments(sale, split_cash_amount=values.split_cash_amount)
    return sale


def build_lines(
    sale: Transaction, *, lines: list[TransactionLineCreate], terms: SaleTerms
) -> list[TransactionLine]:
    net_amounts = pricing.allocate_total(sale.total, [line.amount for line in lines])
    return [
        build_line(sale, line, index=index, net_amount=net_amounts[index], terms=terms)
        for index, line in enumerate(lines)
    ]


def build_line(
    sale: Transaction,
    line: TransactionLineCreate,
    *,
    index: int,
    net_amount: int,
    terms: SaleTerms,
) -> TransactionLine:
    line_terms = terms.get_line_terms(service_id=line.service_id, barber_id=line.barber_id)
    row = TransactionLine(
        line_index=index,
        service_id=line.service_id,
        name=line_terms.name,
        unit_price=line.unit_price,
        unit_cost=line_terms.unit_cost,
        qty=line.qty,
        net_amount=net_amount,
        barber_id=line.barber_id,
        barber_name=line_terms.barber_name,
        branch_id=sale.branch_id,
        cashier_id=sale.cashier_id,
        business_date=sale.business_date,
        created_at=sale.created_at,
    )
    if index in terms.commission_amounts:
        set_commission_amount(row, terms.commission_amounts[index])
    else:
        set_commission(row, line_terms.commission_rate)
    return row


def mark_outdated_prices(sale: Transaction, references: SaleReferences, terms: SaleTerms) -> None:
    for line in sale.lines:
        history = references.price_histories[line.service_id]
        is_open_price = (
            terms.services[line.service_id].is_open_price
            or references.services[line.service_id].is_open_price
        )
        line.missed_price = find_missed_price(line, history, is_open_price=is_open_price)
    sale.has_outdated_price = any(line.missed_price is not None for line in sale.lines)


def build_payments(sale: Transaction, *, split_cash_amount: int) -> list[Payment]:
    """The sale's method pays the tip, and the total apart from `split_cash_amount`."""
    parts = [
        (PaymentPurpose.SALE, sale.method, sale.total - split_cash_amount),
        (PaymentPurpose.SALE, PaymentMethod.CASH, split_cash_amount),
        (PaymentPurpose.TIP, sale.method, sale.tip_amount),
    ]
    return [
        Payment(
            shift_id=sale.shift_id,
            method=method,
            purpose=purpose,
            amount=amount,
            moved_at=sale.created_at,
            branch_id=sale.branch_id,
            cashier_id=sale.cashier_id,
            business_date=sale.business_date,
        )
        for purpose, method, amount in parts
        if amount
    ]


def build_tip(sale: Transaction) -> Tip:
    return Tip(
        business_id=sale.business_id,
        transaction_id=sale.id,
        barber_id=sale.tip_barber_id,
        amount=sale.tip_amount,
        branch_id=sale.branch_id,
        business_date=sale.business_date,
        created_at=sale.created_at,
    )
