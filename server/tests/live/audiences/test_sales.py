"""Whose devices a sale, or its revision, notifies."""

import pytest

from klimis.staff.models import Staff
from tests.live.audiences.names import BRANCH, EVERYBODY, SELLERS
from tests.support.corrections import change_barber, refund_items
from tests.support.payroll import update_pay_settings
from tests.support.queue import add_ticket
from tests.support.responses import get_error
from tests.support.sales import (
    build_line,
    build_sale,
    open_shift,
    void_sale,
)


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
