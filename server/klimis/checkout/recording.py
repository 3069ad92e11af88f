from dataclasses import replace
from datetime import datetime

from klimis.checkout import pricing
from klimis.checkout.errors import TotalMismatchError
from klimis.checkout.loyalty import apply_visit
from klimis.checkout.price_checks import validate_prices
from klimis.checkout.references import SaleReferences, Seller, load_references
from klimis.checkout.sale_rows import build_sale, build_tip
from klimis.checkout.schemas import TransactionCreate
from klimis.checkout.stock import reduce_stock
from klimis.checkout.terms import SaleTerms, build_sale_terms, load_sale_terms
from klimis.checkout.tickets import complete_tickets, reject_paid_tickets
from klimis.checkout.validation import validate_integrity, validate_references
from klimis.clock import get_business_date
from klimis.database.context import RequestContext
from klimis.database.history import Snapshot
from klimis.sales_summaries.service import add_sale_to_summaries
from klimis.shifts.service import require_writable_shift, resolve_entry_time
from klimis.transactions.models import Transaction
from klimis.transactions.receipt_numbers import allocate_receipt_sequence


def record_sale(context: RequestContext, *, values: TransactionCreate) -> Transaction:
    seller = Seller(id=context.caller.staff_id, name=context.caller.name)
    references = load_references(context, values, seller)
    require_writable_shift(context, references.shift, device_time=values.created_at)
    validate_integrity(values, references)
    reject_paid_tickets(context, ticket_ids=values.queue_ticket_ids, branch_id=references.branch.id)

    created_at = resolve_entry_time(references.shift, values.created_at)
    validate_references(values, references)
    validate_prices(context, values, references, created_at)
    terms = load_terms(context, references, created_at)
    totals = pricing.calculate_totals(build_pricing_input(values, references, terms, created_at))
    if totals.total != values.total:
        raise TotalMismatchError(total=values.total, expected_total=totals.total)
    return store_sale(
        context,
        values=values,
        references=references,
        terms=terms,
        totals=totals,
        created_at=created_at,
    )


def record_reviewed_sale(
    context: RequestContext,
    *,
    values: TransactionCreate,
    seller: Seller,
    created_at: datetime,
    commission_amounts: dict[int, int],
) -> Transaction:
    """Record a rejected sale at the prices and the total that the customer paid."""
    references = load_references(context, values, seller)
    validate_integrity(values, references)

    terms = replace(
        load_terms(context, references, created_at), commission_amounts=commission_amounts
    )
    totals = pricing.reconcile_totals(
        build_pricing_input(values, references, terms, created_at), paid_total=values.total
    )
    return store_sale(
        context,
        values=values,
        references=references,
        terms=terms,
        totals=totals,
        created_at=created_at,
    )


def load_terms(context: RequestContext, references: SaleReferences, sold_at: datetime) -> SaleTerms:
    services, barbers = references.services.values(), references.barbers.values()
    if references.terms_changed_at and references.terms_changed_at > sold_at:
        return load_sale_terms(context, services=services, barbers=barbers, sold_at=sold_at)
    return build_sale_terms(
        Snapshot(replaced_values={}),
        business=references.business,
        services=services,
        barbers=barbers,
    )


def build_pricing_input(
    values: TransactionCreate, references: SaleReferences, terms: SaleTerms, created_at: datetime
) -> pricing.PricingInput:
    return pricing.PricingInput(
        subtotal=values.subtotal,
        manual_discount=values.manual_discount,
        voucher=references.voucher,
        redemption=pricing.Redemption(
            point_count=values.points_redeemed,
            point_value=terms.loyalty.point_value,
            points_balance=references.customer.points_balance if references.customer else None,
        ),
        business_date=get_business_date(created_at, references.branch.time_zone),
        used_voucher_ids=references.customer.used_voucher_ids if references.customer else None,
    )


def store_sale(
    context: RequestContext,
    *,
    values: TransactionCreate,
    references: SaleReferences,
    terms: SaleTerms,
    totals: pricing.Totals,
    created_at: datetime,
) -> Transaction:
    sale = build_sale(
        values,
        references=references,
        terms=terms,
        totals=totals,
        created_at=created_at,
        receipt_sequence=allocate_receipt_sequence(
            context, references.branch, printed_number=values.receipt_no, created_at=created_at
        ),
    )
    context.session.add(sale)
    context.session.flush()

    if references.customer:
        apply_visit(context, customer=references.customer, transaction=sale)
    if totals.voucher:
        totals.voucher.used_count += 1
    if sale.tip_amount:
        context.session.add(build_tip(sale))
    complete_tickets(context, sale)
    reduce_stock(context, transaction=sale, services=terms.services)
    add_sale_to_summaries(context, sale)
    context.session.flush()
    return sale
