import pytest

from tests.support.corrections import (
    correct_sale,
    get_adjusted_summary,
    list_expected_cash,
    post_correction,
    refund_items,
)
from tests.support.reports import get_report
from tests.support.responses import get_error, pick_fields
from tests.support.sales import get_customer, get_shift, list_sales, void_sale


@pytest.fixture
def other_customer(shop):
    return shop.add_customer(name="Andi", points_balance=30)


def list_points_and_visits(admin, *customers):
    records = [get_customer(admin, customer) for customer in customers]
    return pick_fields(records, "pointsBalance", "visitCount")


def test_new_method_takes_the_sale_and_its_tip_from_the_drawer(admin, shift, barber, create_sale):
    sale = create_sale(tipAmount=5_000, tipBarberId=barber.id, amountPaid=100_000)

    correct_sale(admin, sale, method="qris")

    assert list_expected_cash(admin, shift) == [100_000]


def test_report_follows_the_latest_of_two_corrections(shop, admin, create_sale):
    sale = correct_sale(admin, create_sale(), method="transfer")

    correct_sale(admin, sale, method="qris", splitCashAmount=20_000)

    totals = dict(pick_fields(get_report(shop)["salesByMethod"], "method", "salesTotal"))
    assert totals == {"cash": 20_000, "qris": 30_000, "transfer": 0}


def test_closed_shift_gets_a_new_difference(admin, past_sale, past_shift):
    correct_sale(admin, past_sale, method="qris")

    summary = get_adjusted_summary(admin, past_shift)
    assert (summary["qrisTotal"], summary["cashDifference"]) == (100_000, 100_000)


def test_closed_shift_lists_each_effect_on_its_drawer(admin, past_sale, past_shift):
    correct_sale(admin, past_sale, method="qris")
    correct_sale(admin, past_sale, splitCashAmount=30_000)

    assert pick_fields(get_shift(admin, past_shift)["adjustments"], "kind", "cashAmount") == [
        ("correction", -100_000),
        ("correction", 30_000),
    ]


def test_cash_part_must_be_below_the_total(admin, create_sale):
    response = post_correction(admin, create_sale(), method="qris", splitCashAmount=50_000)

    assert get_error(response) == (422, "split_out_of_range")


def test_cash_part_can_be_the_whole_total_beside_a_tip(admin, shift, barber, create_sale):
    sale = create_sale(tipAmount=5_000, tipBarberId=barber.id)

    correct_sale(admin, sale, method="qris", splitCashAmount=50_000)

    assert list_expected_cash(admin, shift) == [150_000]


def test_cash_filter_follows_corrections_and_keeps_voided_sales(admin, create_sale):
    correct_sale(admin, create_sale(), method="qris")
    voided_sale = void_sale(admin, create_sale(method="qris", splitCashAmount=20_000))

    assert list_sales(admin, method="cash") == [voided_sale]


def test_correction_must_change_something(admin, create_sale):
    response = post_correction(admin, create_sale(), method="cash")

    assert get_error(response) == (422, "correction_unchanged")


def test_omitted_customer_is_kept(admin, customer, create_sale):
    sale = correct_sale(admin, create_sale(customerId=customer.id), method="qris")

    assert sale["customerId"] == str(customer.id)


def test_points_and_visit_move(admin, customer, other_customer, create_sale):
    correct_sale(admin, create_sale(customerId=customer.id), customerId=other_customer.id)

    assert list_points_and_visits(admin, customer, other_customer) == [(0, 0), (35, 1)]


def test_last_visit_is_the_time_of_the_sale(admin, customer, past_sale):
    correct_sale(admin, past_sale, customerId=customer.id)

    assert get_customer(admin, customer)["lastVisitAt"] == past_sale["createdAt"]


def test_walk_in_earns_no_points(admin, customer, create_sale):
    sale = correct_sale(admin, create_sale(customerId=customer.id), customerId=None)

    assert (sale["walkIn"], sale["pointsEarned"], sale["pointsBalanceAfter"]) == (True, 0, None)


def test_redeemed_points_are_charged_to_the_new_customer(shop, admin, other_customer, create_sale):
    customer = shop.add_customer(points_balance=24)
    sale = create_sale(customerId=customer.id, pointsRedeemed=20, total=48_000)

    correct_sale(admin, sale, customerId=other_customer.id)

    assert list_points_and_visits(admin, customer, other_customer) == [(24, 0), (14, 1)]


def test_new_customer_must_have_the_redeemed_points(admin, customer, other_customer, create_sale):
    sale = create_sale(customerId=other_customer.id, pointsRedeemed=20, total=48_000)

    response = post_correction(admin, sale, customerId=customer.id)

    assert get_error(response) == (422, "points_exceed_balance")


def test_sale_with_redeemed_points_cannot_become_a_walk_in(admin, other_customer, create_sale):
    sale = create_sale(customerId=other_customer.id, pointsRedeemed=20, total=48_000)

    response = post_correction(admin, sale, customerId=None)

    assert get_error(response) == (422, "points_require_customer")


def test_only_the_unrefunded_points_move(admin, shift, customer, other_customer, past_sale):
    refund_items(admin, past_sale, shiftId=shift["id"])
    correct_sale(admin, past_sale, customerId=customer.id)

    correct_sale(admin, past_sale, customerId=other_customer.id)

    assert list_points_and_visits(admin, customer, other_customer) == [(0, 0), (35, 1)]
