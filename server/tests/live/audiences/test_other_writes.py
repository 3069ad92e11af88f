"""Whose devices a write other than a sale notifies."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import text

from klimis.branches.models import Branch
from klimis.business.models import Business
from klimis.staff.models import Staff
from klimis.sync.collections import COLLECTIONS
from tests.live.audiences.names import BRANCH, EVERYBODY, SELLERS
from tests.support.attendance import BRANCH_COORDINATES, post_clock
from tests.support.bookings import build_hours
from tests.support.profit import add_expense
from tests.support.queue import add_ticket
from tests.support.responses import get_success_body
from tests.support.reviews import post_discard, upload_review
from tests.support.sales import (
    close_shift,
    open_shift,
    record_cash_movement,
)


def test_opening_notifies_the_sellers(record_notified, shop, cashier):
    with record_notified() as names:
        open_shift(cashier, shop.branch)

    assert names == SELLERS


def test_closing_notifies_a_cashier_who_has_left_the_branch(
    record_notified, shop, cashier, shift, remote_branch
):
    shop.update_record(Staff, cashier.id, branch_ids=[remote_branch.id])

    with record_notified() as names:
        close_shift(shop.admin, shift, reason="Moved")

    assert names == SELLERS


def test_advance_notifies_the_sellers_and_its_recipient(record_notified, cashier, barber, shift):
    with record_notified() as names:
        record_cash_movement(cashier, shift, category="salary_advance", staffId=barber.id)

    assert names == SELLERS | {"barber"}


def test_stock_movement_notifies_the_sellers(record_notified, shop, admin):
    product = shop.add_product(track_stock=True)
    body = {"id": uuid4(), "serviceId": product.id, "branchId": shop.branch.id}

    with record_notified() as names:
        get_success_body(
            admin.post("/stock-movements", json=body | {"reason": "receive", "quantity": 5})
        )

    assert names == SELLERS


def test_clock_in_notifies_the_branch(record_notified, shop, barber):
    shop.update_record(Branch, shop.branch.id, **BRANCH_COORDINATES)

    with record_notified() as names:
        post_clock(barber, "in", shop.branch).raise_for_status()

    assert names == BRANCH


def test_booking_notifies_the_branch(record_notified, shop, cashier, haircut):
    hours = {"openingHours": build_hours("00:00-00:00")}
    shop.admin.patch(f"/branches/{shop.branch.id}", json=hours).raise_for_status()
    starts_at = f"{shop.today + timedelta(days=1)}T10:00:00+07:00"
    body = {"branchId": shop.branch.id, "name": "Yoga", "serviceIds": [haircut.id]}

    with record_notified() as names:
        get_success_body(cashier.post("/bookings", json=body | {"startsAt": starts_at}))

    assert names == BRANCH


def test_discarded_review_notifies_the_sellers(record_notified, shop, cashier, build_haircut_sale):
    review = upload_review(cashier, shop.branch, "sale", build_haircut_sale())

    with record_notified() as names:
        post_discard(shop.admin, review).raise_for_status()

    assert names == SELLERS


def test_new_customer_notifies_the_sellers_of_its_author(record_notified, cashier):
    with record_notified() as names:
        get_success_body(cashier.post("/customers", json={"name": "Yoga"}))

    assert names == SELLERS


def test_haircut_note_notifies_the_branch(record_notified, shop, cashier, barber, customer):
    shop.update_record(Business, shop.id, shares_notes_with_barbers=True)
    ticket = add_ticket(cashier, shop.branch, customerId=customer.id, barberId=barber.id)

    with record_notified() as names:
        barber.put(f"/queue/{ticket['id']}/note", json={"notes": "Guard 2"}).raise_for_status()

    assert names == BRANCH


def test_expense_notifies_only_the_admins(record_notified, shop):
    with record_notified() as names:
        add_expense(shop)

    assert names == {"admin"}


def test_sign_out_notifies_no_colleague(record_notified, barber):
    with record_notified() as names:
        barber.post("/auth/logout").raise_for_status()

    assert names == {"admin", "barber"}


def test_unclassified_write_notifies_everybody(record_notified, admin, haircut):
    with record_notified() as names:
        admin.patch(f"/services/{haircut.id}", json={"price": 55_000}).raise_for_status()

    assert names == EVERYBODY


def test_every_pulled_table_has_an_audience(app):
    query = text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname LIKE 'notify\\_%'")
    with app.state.session_factory() as session:
        notifying_tables = set(session.scalars(query))

    assert {collection.model.__tablename__ for collection in COLLECTIONS} <= notifying_tables
