from datetime import timedelta

import pytest

from tests.support.cases import load_cases, parametrize_cases
from tests.support.corrections import (
    get_adjusted_summary,
    list_expected_cash,
    post_refund,
    refund_items,
    void_refund,
)
from tests.support.reports import build_range, get_report, list_export_rows, sum_field
from tests.support.responses import get_error, get_success_body, list_error_fields, pick_fields
from tests.support.sales import (
    build_line,
    close_shift,
    get_customer,
    get_shift,
    get_voucher_use_count,
    open_shift,
)


@pytest.fixture
def refund(admin, shift, past_sale):
    """One of the past sale's two haircuts, refunded today in cash."""
    return refund_items(admin, past_sale, shiftId=shift["id"])


@parametrize_cases(load_cases("refund-cases.json"))
def test_refund_case(shop, admin, create_sale, case):
    qty, net_amount = case["input"]["qty"], case["input"]["netAmount"]
    sale = create_sale(
        lines=[build_line(shop.add_product(price=100_000), qty=qty)],
        manualDiscount=100_000 * qty - net_amount,
        total=net_amount,
    )

    refunds = [refund_items(admin, sale, qty=qty) for qty in case["input"]["refundQuantities"]]

    assert [refund["amount"] for refund in refunds] == case["expected"]


def test_refunding_every_unit_reverses_commission_and_points_exactly(
    shop, admin, haircut, barber, create_sale, list_pay_balances
):
    customer = shop.add_customer(points_balance=20)
    sale = create_sale(
        lines=[build_line(haircut, barber, qty=3)],
        customerId=customer.id,
        pointsRedeemed=20,
        total=148_000,
    )

    refunds = [refund_items(admin, sale) for _ in range(3)]

    assert pick_fields(refunds, "pointsReversed", "pointsReturned") == [(5, 7), (4, 6), (5, 7)]
    assert (get_customer(admin, customer)["pointsBalance"], list_pay_balances(barber)) == (20, [0])


def test_refund_of_a_sale_paid_in_points_returns_them(shop, admin, create_sale):
    customer = shop.add_customer(points_balance=500)

    refund = refund_items(admin, create_sale(customerId=customer.id, pointsRedeemed=500, total=0))

    assert (refund["amount"], get_customer(admin, customer)["pointsBalance"]) == (0, 500)


def test_tip_and_voucher_use_stay(shop, admin, barber, create_sale, list_pay_balances):
    voucher = shop.add_voucher()
    sale = create_sale(voucherId=voucher.id, total=45_000, tipAmount=5_000, tipBarberId=barber.id)

    refund_items(admin, sale)

    assert (list_pay_balances(barber), get_voucher_use_count(admin, voucher)) == ([5_000], 1)


@pytest.mark.usefixtures("refund")
class TestPaidRefund:
    def test_only_the_paying_drawer_changes(self, admin, shift, past_shift):
        assert list_expected_cash(admin, past_shift, shift) == [200_000, 50_000]

    def test_cashier_who_cannot_read_the_sale_closes_balanced(self, cashier, shift):
        summary = close_shift(cashier, shift, counted_cash=50_000)["summary"]

        assert (summary["salesTotal"], summary["cashDifference"]) == (-50_000, 0)

    def test_count_made_before_the_refund_stays_balanced(self, cashier, shift):
        close_shift(cashier, shift, counted_cash=100_000, closedAt=shift["openedAt"])

        detail = get_shift(cashier, shift)
        assert detail["adjustedSummary"]["cashDifference"] == 0
        assert pick_fields(detail["adjustments"], "kind", "cashAfterCount") == [("refund", -50_000)]

    def test_counts_on_the_day_it_is_paid(self, shop, past_sale):
        reports = [get_report(shop, **build_range(past_sale["businessDate"])), get_report(shop)]

        assert pick_fields(reports, "salesTotal", "refundTotal", "commissionTotal") == [
            (100_000, 0, 40_000),
            (-50_000, 50_000, -20_000),
        ]

    def test_every_breakdown_adds_up(self, shop):
        report = get_report(shop)

        names = [name for name in report if name.startswith(("salesBy", "salesOver", "top"))]
        assert {sum_field(report[name], "salesTotal") for name in names} == {-50_000}

    def test_every_export_adds_up(self, shop):
        totals = {sum_field(list_export_rows(shop, "sales"), "Total")}
        for export_type in ("sale_lines", "daily_totals", "commission", "shifts"):
            totals.add(sum_field(list_export_rows(shop, export_type), "Net sales"))

        assert totals == {-50_000}

    def test_sales_export_lists_it_after_its_sale(self, shop, past_sale):
        rows = list_export_rows(shop, "sales", **build_range(past_sale["businessDate"], shop.today))

        assert pick_fields(rows, "Type", "Cash") == [("Sale", "100000"), ("Refund", "-50000")]

    def test_barber_sees_it_in_their_commission(self, shop, barber):
        params = build_range(shop.today - timedelta(days=3), shop.today) | {"limit": 1}
        path = f"/staff/{barber.id}/commission"

        first = get_success_body(barber.get(f"{path}-lines", params=params))
        second = barber.get(f"{path}-lines", params=params | {"cursor": first["nextCursor"]}).json()

        lines = first["items"] + second["items"]
        assert pick_fields(lines, "qty", "commissionAmount") == [(-1, -20_000), (2, 40_000)]
        assert barber.get(path, params=params).json()["amount"] == 20_000


def test_paid_commission_is_deducted_from_the_next_payslip(admin, barber, create_sale, pay_today):
    sale = create_sale()
    pay_today(barber)

    refund_items(admin, sale)

    assert pay_today(barber)["breakdown"]["carriedForward"] == 20_000


def test_closed_shift_cannot_pay(admin, past_sale):
    assert get_error(post_refund(admin, past_sale)) == (409, "shift_closed")


def test_shift_of_another_branch_cannot_pay(shop, admin, create_sale):
    other_shift = open_shift(admin, shop.add_branch())

    response = post_refund(admin, create_sale(), shiftId=other_shift["id"])

    assert get_error(response) == (422, "paying_shift_in_other_branch")


def test_repeated_line_is_rejected(admin, create_sale):
    sale = create_sale()
    line = {"id": sale["lines"][0]["id"], "qty": 1}

    assert list_error_fields(post_refund(admin, sale, lines=[line, line])) == ["lines"]


def test_voided_refund_restores_report_pay_and_points(
    shop, admin, barber, customer, create_sale, list_pay_balances
):
    void_refund(admin, refund_items(admin, create_sale(customerId=customer.id)))

    assert pick_fields([get_report(shop)], "salesTotal", "refundTotal") == [(50_000, 0)]
    assert list_pay_balances(barber) == [20_000]
    assert get_customer(admin, customer)["pointsBalance"] == 5


def test_voided_refund_balances_the_closed_shift_that_never_paid_it(admin, cashier, shift, refund):
    close_shift(cashier, shift, counted_cash=100_000)

    void_refund(admin, refund)

    assert get_adjusted_summary(cashier, shift)["cashDifference"] == 0


def test_adjustment_links_to_the_sale_only_for_those_who_can_open_it(admin, cashier, shift, refund):
    close_shift(cashier, shift)

    void_refund(admin, refund)

    adjustments = [get_shift(member, shift)["adjustments"][0] for member in (admin, cashier)]
    assert [row["transactionId"] for row in adjustments] == [refund["transactionId"], None]


def test_shares_stay_exact_after_a_refund_is_voided(admin, haircut, barber, create_sale):
    lines = [build_line(haircut, barber, qty=3)]
    sale = create_sale(lines=lines, manualDiscount=50_000, total=100_000)
    first, second = refund_items(admin, sale), refund_items(admin, sale)
    void_refund(admin, first)

    assert second["amount"] + refund_items(admin, sale, qty=2)["amount"] == 100_000
