"""What a shift's totals lack because its entries await review."""

from collections.abc import Sequence

from sqlalchemy import exists, select

from klimis.cash_movements.models import CashDirection, CashMovement
from klimis.database.context import RequestContext
from klimis.reviews.models import EntryType, Review, ReviewStatus
from klimis.reviews.payloads import parse_amount
from klimis.shifts.models import Shift
from klimis.transactions.models import Transaction
from klimis.transactions.payments import PaymentMethod


def list_pending_reviews(context: RequestContext, shift: Shift) -> Sequence[Review]:
    is_by_shift_user = (
        Review.branch_id == shift.branch_id
        if shift.is_shared
        else Review.staff_id == shift.cashier_id
    )
    query = select(Review).where(
        Review.shift_id == shift.id,
        is_by_shift_user,
        Review.status == ReviewStatus.PENDING,
        # A stored entry's review stays pending if a policy hid the record from its uploader.
        ~exists().where(Transaction.client_id == Review.client_id),
        ~exists().where(CashMovement.id == Review.client_id),
    )
    return context.session.scalars(query).all()


def sum_pending_sales(reviews: Sequence[Review]) -> int:
    return sum(review.amount for review in reviews if review.entry_type is EntryType.SALE)


def sum_pending_cash(shift: Shift, reviews: Sequence[Review]) -> int:
    counted_reviews = [review for review in reviews if not shift.is_after_count(review.created_at)]
    return sum(calculate_review_cash(review) for review in counted_reviews)


def calculate_review_cash(review: Review) -> int:
    """Return the signed cash that the entry added to the drawer."""
    payload = review.payload
    if review.entry_type is EntryType.CASH_MOVEMENT:
        return review.amount if payload.get("direction") == CashDirection.IN else -review.amount
    if review.entry_type is not EntryType.SALE:
        return 0
    if payload.get("method") == PaymentMethod.CASH:
        return review.amount + parse_amount(payload, "tipAmount")
    return parse_amount(payload, "splitCashAmount")
