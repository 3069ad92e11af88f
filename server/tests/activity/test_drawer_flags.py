from datetime import timedelta

import pytest

from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.activity import dismiss_flag, list_flags
from tests.support.corrections import correct_sale
from tests.support.responses import get_success_body
from tests.support.sales import close_shift, open_shift


@pytest.fixture
def colleague(shop):
    return shop.add_member(Role.CASHIER, name="Ayu")


def list_differences(shop):
    return [(flag["type"], flag["amount"]) for flag in list_flags(shop)]


def get_time_before(*, hours):
    return get_current_time() - timedelta(hours=hours)


def test_short_drawer_is_flagged(shop, cashier, shift):
    close_shift(cashier, shift, counted_cash=95_000)

    assert list_differences(shop) == [("drawer_difference", -5_000)]


def test_rounded_change_is_not_flagged(shop, cashier, shift):
    close_shift(cashier, shift, counted_cash=99_500)

    assert list_flags(shop) == []


def test_correction_that_balances_the_drawer_resolves_it(shop, admin, cashier, shift, create_sale):
    sale = create_sale()
    close_shift(cashier, shift, counted_cash=100_000)

    correct_sale(admin, sale, method="qris")

    assert list_flags(shop) == []


def test_dismissed_difference_returns_when_it_changes(shop, admin, cashier, shift, create_sale):
    sale = create_sale(method="qris")
    close_shift(cashier, shift, counted_cash=95_000)
    dismiss_flag(admin, list_flags(shop)[0])

    correct_sale(admin, sale, method="cash")

    assert list_differences(shop) == [("drawer_difference", -55_000)]


def test_opening_below_what_was_left_is_flagged(shop, cashier, colleague, shift):
    close_shift(cashier, shift, leftCash=80_000)

    open_shift(colleague, shop.branch, opening_cash=50_000)

    assert list_differences(shop) == [("opening_difference", -30_000)]


def test_handover_is_not_flagged(shop, cashier, colleague, shift):
    close_shift(cashier, shift, leftCash=80_000)
    second_shift = open_shift(colleague, shop.branch, opening_cash=80_000)
    close_shift(colleague, second_shift, counted_cash=80_000, leftCash=60_000)

    open_shift(cashier, shop.branch, opening_cash=60_000)

    assert list_flags(shop) == []


def test_two_drawers_each_reopen_with_their_own_cash(shop, cashier, colleague, shift):
    second_shift = open_shift(colleague, shop.branch, opening_cash=300_000)
    close_shift(cashier, shift, leftCash=100_000)
    close_shift(colleague, second_shift, counted_cash=300_000, leftCash=300_000)

    open_shift(cashier, shop.branch, opening_cash=100_000)
    open_shift(colleague, shop.branch, opening_cash=300_000)

    assert list_flags(shop) == []


def test_added_drawer_brings_its_own_cash(shop, cashier, colleague, shift):
    close_shift(cashier, shift, leftCash=100_000)
    open_shift(cashier, shop.branch, opening_cash=100_000)

    open_shift(colleague, shop.branch, opening_cash=0)

    assert list_flags(shop) == []


@pytest.mark.parametrize(
    ("opening_cash", "expected"),
    [(150_000, []), (100_000, []), (60_000, [("opening_difference", -40_000)])],
)
def test_closing_of_release_1_0_leaves_at_least_its_opening_cash(
    shop, cashier, shift, create_sale, opening_cash, expected
):
    create_sale()
    close_shift(cashier, shift, counted_cash=150_000)

    open_shift(cashier, shop.branch, opening_cash=opening_cash)

    assert list_differences(shop) == expected


def test_closing_that_syncs_after_the_next_opening_flags_it(shop, cashier, colleague):
    first_shift = open_shift(cashier, shop.branch, openedAt=get_time_before(hours=8))
    open_shift(colleague, shop.branch, opening_cash=50_000, openedAt=get_time_before(hours=2))

    close_shift(cashier, first_shift, leftCash=100_000, closedAt=get_time_before(hours=3))

    assert list_differences(shop) == [("opening_difference", -50_000)]


def test_no_more_stays_in_the_drawer_than_was_counted(cashier, shift):
    assert close_shift(cashier, shift, leftCash=500_000)["leftCash"] == 100_000


def test_cashier_learns_what_a_colleague_left(shop, cashier, colleague, shift):
    close_shift(cashier, shift, leftCash=80_000)

    response = colleague.get("/shifts/last-closing", params={"branch": shop.branch.id})

    closing = get_success_body(response)
    assert (closing["leftCash"], closing["cashierName"]) == (80_000, "Sari")
