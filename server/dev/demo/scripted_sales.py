"""Sales that random data does not produce: a regular's visits, a large discount, a rejection."""

from datetime import datetime, timedelta
from uuid import uuid4

from dev.demo.impersonation import impersonate_staff
from dev.demo.sales import add_payment
from dev.demo.shop import BranchTeam, DemoShop
from dev.demo.times import subtract_within_day
from klimis.business.models import Business
from klimis.checkout.pricing import calculate_voucher_discount
from klimis.checkout.recording import record_sale
from klimis.checkout.schemas import TransactionCreate, TransactionLineCreate
from klimis.entries.review_upload import create_review
from klimis.reviews.models import EntryType
from klimis.reviews.schemas import ReviewCreate
from klimis.shifts.models import Shift
from klimis.transactions.payments import PaymentMethod

REDEEMED_POINT_COUNT = 30


def build_haircut_sale(shop: DemoShop, team: BranchTeam, shift: Shift) -> TransactionCreate:
    haircut, skin_fade, beard_trim, *_ = shop.services
    lines = [
        TransactionLineCreate(
            service_id=service.id, unit_price=service.price, qty=1, barber_id=team.barbers[0].id
        )
        for service in shop.random.choice([[haircut], [skin_fade], [haircut, beard_trim]])
    ]
    return TransactionCreate(
        client_id=uuid4(),
        shift_id=shift.id,
        lines=lines,
        total=sum(line.amount for line in lines),
        method=PaymentMethod.CASH,
        amount_paid=0,
    )


def record_regular_visit(shop: DemoShop, team: BranchTeam, shift: Shift) -> None:
    """Record a visit of the first customer, who redeems points whenever the balance allows."""
    customer = shop.customers[0]
    sale = build_haircut_sale(shop, team, shift)
    sale.customer_id = customer.id
    sold_at = shift.opened_at + timedelta(hours=9, minutes=50)
    with impersonate_staff(shop.session, team.cashier, sold_at) as context:
        shop.session.refresh(customer)
        if customer.points_balance >= REDEEMED_POINT_COUNT:
            business = shop.session.get_one(Business, context.business_id)
            sale.points_redeemed = REDEEMED_POINT_COUNT
            sale.total -= REDEEMED_POINT_COUNT * business.point_value
        add_payment(shop, sale)
        record_sale(context, values=sale)


def record_voucher_conflict(shop: DemoShop, team: BranchTeam, shift: Shift, now: datetime) -> None:
    """Use the single-use voucher twice, as offline phones can. The second sale awaits review."""
    voucher = shop.vouchers[1]
    sale = build_haircut_sale(shop, team, shift)
    sale.voucher_id = voucher.id
    sale.total -= calculate_voucher_discount(voucher, sale.total)
    add_payment(shop, sale)
    sold_at = subtract_within_day(now, team.branch, minutes=60)
    with impersonate_staff(shop.session, team.cashier, sold_at) as context:
        record_sale(context, values=sale)

    rejected_sale = sale.model_copy(update={"client_id": uuid4()})
    review = ReviewCreate(
        client_id=rejected_sale.client_id,
        entry_type=EntryType.SALE,
        staff_id=team.cashier.id,
        branch_id=team.branch.id,
        payload=rejected_sale.model_dump(mode="json", by_alias=True),
    )
    uploaded_at = subtract_within_day(now, team.branch, minutes=20)
    with impersonate_staff(shop.session, team.cashier, uploaded_at) as context:
        create_review(context, values=review)


def give_large_discount(shop: DemoShop, team: BranchTeam, shift: Shift, now: datetime) -> None:
    sale = build_haircut_sale(shop, team, shift)
    sale.total = 10_000
    sale.manual_discount = sale.subtotal - sale.total
    sale.discount_reason = "Staff or family"
    add_payment(shop, sale)
    sold_at = subtract_within_day(now, team.branch, minutes=95)
    with impersonate_staff(shop.session, team.cashier, sold_at) as context:
        record_sale(context, values=sale)
