from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from klimis.clock import get_business_date, resolve_device_time
from klimis.database.context import RequestContext
from klimis.reviews.entries import require_storable_entry
from klimis.reviews.models import EntryType
from klimis.shifts.service import require_writable_shift
from klimis.transactions import pricing
from klimis.transactions.errors import TotalMismatchError
from klimis.transactions.models import Transaction
from klimis.transactions.references import SaleReferences, load_references
from klimis.transactions.schemas import TransactionCreate
from klimis.transactions.storage import store_sale
from klimis.transactions.validation import validate_integrity, validate_references

SALE_QUERY = select(Transaction).where(Transaction.client_id == bindparam("client_id"))


def find_sale(context: RequestContext, *, client_id: UUID) -> Transaction | None:
    return context.session.scalar(SALE_QUERY, {"client_id": client_id})


def record_sale(context: RequestContext, *, values: TransactionCreate) -> tuple[Transaction, bool]:
    """Return the sale with `values.client_id`, and whether this call created it."""
    if stored_sale := find_sale(context, client_id=values.client_id):
        return stored_sale, False

    references = load_references(context, values)
    require_storable_entry(references.review, EntryType.SALE)
    require_writable_shift(context, references.shift)
    validate_integrity(values, references)
    validate_references(values, references)

    created_at = resolve_device_time(values.created_at)
    totals = pricing.calculate_totals(build_pricing_input(values, references, created_at))
    if totals.total != values.total:
        raise TotalMismatchError(total=values.total, expected_total=totals.total)
    sale = store_sale(
        context, values=values, references=references, totals=totals, created_at=created_at
    )
    return sale, True


def record_reviewed_sale(
    context: RequestContext, *, values: TransactionCreate, created_at: datetime
) -> Transaction:
    """Record a refused sale at the prices and the total that the customer paid."""
    references = load_references(context, values)
    validate_integrity(values, references)

    totals = pricing.reconcile_totals(
        build_pricing_input(values, references, created_at), paid_total=values.total
    )
    return store_sale(
        context, values=values, references=references, totals=totals, created_at=created_at
    )


def build_pricing_input(
    values: TransactionCreate, references: SaleReferences, created_at: datetime
) -> pricing.PricingInput:
    return pricing.PricingInput(
        subtotal=values.subtotal,
        manual_discount=values.manual_discount,
        voucher=references.voucher,
        redemption=pricing.Redemption(
            point_count=values.points_redeemed,
            point_value=references.business.point_value,
            points_balance=references.customer.points_balance if references.customer else None,
        ),
        business_date=get_business_date(created_at, references.branch.time_zone),
    )
