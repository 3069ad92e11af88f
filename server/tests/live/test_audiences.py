"""Whose devices a write notifies. The notifications come from PostgreSQL and go to the registry."""

from contextlib import ExitStack, contextmanager
from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import text

from klimis.branches.models import Branch
from klimis.business.models import Business
from klimis.database.changes import CHANGE_CHANNEL, parse_change
from klimis.database.context import enter_staff_context
from klimis.live.subscriptions import SubscriptionRegistry
from klimis.roles import Role
from klimis.staff.models import Staff
from klimis.sync.collections import COLLECTIONS
from tests.support.attendance import BRANCH_COORDINATES, post_clock
from tests.support.bookings import build_hours
from tests.support.corrections import change_barber, refund_items
from tests.support.loopback import TIMEOUT_SECONDS
from tests.support.payroll import update_pay_settings
from tests.support.profit import add_expense
from tests.support.queue import add_ticket
from tests.support.responses import get_error, get_success_body
from tests.support.reviews import post_discard, upload_review
from tests.support.sales import (
    build_line,
    build_sale,
    close_shift,
    open_shift,
    record_cash_movement,
    void_sale,
)

SELLERS = {"admin", "cashier", "two-branch cashier"}
BRANCH = SELLERS | {"barber", "idle barber"}
EVERYBODY = BRANCH | {"remote cashier", "remote barber"}


@pytest.fixture
def remote_branch(shop):
    return shop.add_branch()


@pytest.fixture
def team(shop, admin, cashier, barber, remote_branch):
    remote_ids, both_ids = [remote_branch.id], [shop.branch.id, remote_branch.id]
    return {
        "admin": admin,
        "cashier": cashier,
        "barber": barber,
        "idle barber": shop.add_member(Role.BARBER, name="Rizky"),
        "two-branch cashier": shop.add_member(Role.CASHIER, name="Nia", branch_ids=both_ids),
        "remote cashier": shop.add_member(Role.CASHIER, name="Ayu", branch_ids=remote_ids),
        "remote barber": shop.add_member(Role.BARBER, name="Wayan", branch_ids=remote_ids),
    }


@pytest.fixture
def record_notified(app, database_url, shop, team):
    """Yield a set, which holds the notified members of `team` after the block."""

    def get_caller(member):
        with app.state.session_factory() as session:
            return enter_staff_context(session, business_id=shop.id, staff_id=member.id).caller

    @contextmanager
    def record():
        registry, names = SubscriptionRegistry(), set()
        with psycopg.connect(database_url, autocommit=True) as connection, ExitStack() as stack:
            subscriptions = {
                name: stack.enter_context(registry.subscribe_caller(get_caller(member)))
                for name, member in team.items()
            }
            connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            yield names
            # Notifications arrive in commit order, so the empty one is the last.
            connection.execute(f"NOTIFY {CHANGE_CHANNEL}")
            for notification in connection.notifies(timeout=TIMEOUT_SECONDS):
                if not notification.payload:
                    break
                registry.publish_change(parse_change(notification.payload))
        names.update(name for name, item in subscriptions.items() if item.has_change.is_set())

    return record


def test_sale_notifies_the_sellers_and_its_barber(record_notified, create_sale, customer):
    with record_notified() as names:
        create_sale(customerId=customer.id)

    assert names == SELLERS | {"barber"}


def test_tip_notifies_its_barber(record_notified, create_sale, team):
    with record_notified() as names:
        create_sale(tipAmount=5_000, tipBarberId=team["idle barber"].id)

    assert "idle barber" in names


def test_sale_of_a_ticket_notifies_the_branch(record_notified, create_sale, shop, cashier):
    ticket = add_ticket(cashier, shop.branch)

    with record_notified() as names:
        create_sale(queueTicketIds=[ticket["id"]])

    assert names == BRANCH


def test_repeated_sale_notifies_nobody(record_notified, create_sale):
    sale = create_sale()

    with record_notified() as names:
        create_sale(clientId=sale["clientId"])

    assert names == set()


@pytest.mark.parametrize(
    ("max_uses", "expected"),
    [(None, SELLERS | {"barber"}), (2, SELLERS | {"barber"}), (1, EVERYBODY)],
)
def test_only_a_vouchers_last_use_notifies_everybody(
    record_notified, create_sale, shop, max_uses, expected
):
    voucher = shop.add_voucher(max_uses=max_uses)

    with record_notified() as names:
        create_sale(voucherId=voucher.id, total=45_000)

    assert names == expected


def test_void_that_frees_a_voucher_notifies_everybody(record_notified, create_sale, shop, admin):
    sale = create_sale(voucherId=shop.add_voucher(max_uses=1).id, total=45_000)

    with record_notified() as names:
        void_sale(admin, sale)

    assert names == EVERYBODY


@pytest.mark.parametrize("is_paid_daily", [False, True])
def test_sale_notifies_the_other_drawer_that_pays_its_barber(
    record_notified, create_sale, shop, barber, remote_branch, is_paid_daily
):
    shop.update_record(Staff, barber.id, branch_ids=[shop.branch.id, remote_branch.id])
    update_pay_settings(shop.admin, barber, isPaidDaily=is_paid_daily)

    with record_notified() as names:
        create_sale()

    assert ("remote cashier" in names) is is_paid_daily


@pytest.mark.parametrize("revise_sale", [void_sale, refund_items])
def test_revision_notifies_the_sellers_and_the_barber(
    record_notified, create_sale, admin, revise_sale
):
    sale = create_sale()

    with record_notified() as names:
        revise_sale(admin, sale)

    assert names == SELLERS | {"barber"}


def test_change_of_barber_notifies_both_barbers(record_notified, create_sale, admin, team):
    sale = create_sale()

    with record_notified() as names:
        change_barber(admin, sale, team["idle barber"])

    assert names == BRANCH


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


def test_branch_with_stale_points_cannot_redeem_them_again(
    shop, team, create_sale, remote_branch, haircut
):
    customer = shop.add_customer(points_balance=100)
    redemption = {"customerId": customer.id, "pointsRedeemed": 100, "total": 40_000}
    remote_shift = open_shift(team["remote cashier"], remote_branch)
    body = build_sale(remote_shift, [build_line(haircut, team["remote barber"])], **redemption)
    create_sale(**redemption)

    response = team["remote cashier"].post("/transactions", json=body)

    assert get_error(response) == (422, "points_exceed_balance")


def test_every_pulled_table_has_an_audience(app):
    query = text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname LIKE 'notify\\_%'")
    with app.state.session_factory() as session:
        notifying_tables = set(session.scalars(query))

    assert {collection.model.__tablename__ for collection in COLLECTIONS} <= notifying_tables
