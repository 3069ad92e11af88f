from dataclasses import replace
from datetime import date
from decimal import Decimal
from fractions import Fraction

from hypothesis import given, settings
from hypothesis import strategies as st

from klimis.checkout import pricing
from klimis.limits import MAX_AMOUNT, MAX_SALE_LINE_COUNT
from klimis.vouchers.models import Voucher, VoucherKind
from tests.support.sales import get_customer, list_ledger_entries, void_sale

NO_REDEMPTION = pricing.Redemption(point_count=0, point_value=0, points_balance=None)
POINT_VALUE = 100
POINTS_PER_AMOUNT = 10_000


def build_voucher(kind, value):
    return Voucher(
        kind=kind,
        value=Decimal(value),
        active=True,
        min_spend=0,
        valid_from=date.min,
        valid_to=date.max,
    )


amounts = st.integers(0, MAX_AMOUNT)
vouchers = st.one_of(
    st.none(),
    st.builds(build_voucher, st.just(VoucherKind.AMOUNT), amounts),
    st.builds(build_voucher, st.just(VoucherKind.PERCENT), st.decimals(0, 100, places=2)),
)


@st.composite
def generate_valid_sale(draw):
    sale = pricing.PricingInput(
        subtotal=draw(amounts),
        manual_discount=draw(amounts),
        voucher=draw(vouchers),
        redemption=NO_REDEMPTION,
        business_date=date(2027, 1, 9),
    )
    point_value = draw(st.integers(1, 1_000))
    point_count = draw(st.integers(0, pricing.calculate_totals(sale).total // point_value))
    return replace(sale, redemption=pricing.Redemption(point_count, point_value, point_count))


@st.composite
def generate_allocation(draw):
    line_amounts = draw(st.lists(amounts, min_size=1, max_size=MAX_SALE_LINE_COUNT))
    return draw(st.integers(0, sum(line_amounts))), line_amounts


@given(sale=generate_valid_sale())
def test_total_and_discounts_are_never_negative(sale):
    totals = pricing.calculate_totals(sale)

    assert min(totals.total, totals.manual_discount, totals.voucher_discount) >= 0


@given(sale=generate_valid_sale())
def test_reconciling_an_accepted_sale_changes_nothing(sale):
    totals = pricing.calculate_totals(sale)

    assert pricing.reconcile_totals(sale, paid_total=totals.total) == totals


@given(sale=generate_valid_sale(), data=st.data())
def test_reconciled_discounts_lead_to_any_paid_total(sale, data):
    paid_total = data.draw(st.integers(0, sale.subtotal))

    totals = pricing.reconcile_totals(sale, paid_total=paid_total)

    discounts = [totals.manual_discount, totals.voucher_discount, totals.points_discount]
    assert sale.subtotal - sum(discounts) == paid_total
    assert min(discounts) >= 0


@given(allocation=generate_allocation())
def test_line_net_amounts_sum_to_the_total(allocation):
    total, line_amounts = allocation

    assert sum(pricing.allocate_total(total, line_amounts)) == total


@given(allocation=generate_allocation())
def test_each_net_amount_is_within_one_rupiah_of_its_exact_share(allocation):
    total, line_amounts = allocation

    net_amounts = pricing.allocate_total(total, line_amounts)

    for net_amount, line_amount in zip(net_amounts, line_amounts, strict=True):
        assert abs(net_amount - Fraction(total * line_amount, sum(line_amounts) or 1)) < 1


@settings(max_examples=10)
@given(data=st.data())
def test_points_balance_and_ledger_follow_any_sales_and_voids(shop, admin, create_sale, data):
    expected_balance = data.draw(st.integers(0, 10))
    customer = shop.add_customer(points_balance=expected_balance)
    paid_sales = []

    for action in data.draw(st.lists(st.sampled_from(["sell", "void"]), min_size=3, max_size=8)):
        if action == "void" and paid_sales:
            sale, points_delta = paid_sales.pop(data.draw(st.integers(0, len(paid_sales) - 1)))
            void_sale(admin, sale)
            expected_balance -= points_delta
        else:
            point_count = data.draw(st.integers(0, max(expected_balance, 0)))
            total = 50_000 - point_count * POINT_VALUE
            sale = create_sale(customerId=customer.id, pointsRedeemed=point_count, total=total)
            points_delta = total // POINTS_PER_AMOUNT - point_count
            paid_sales.append((sale, points_delta))
            expected_balance += points_delta

    ledger_sum = sum(entry["delta"] for entry in list_ledger_entries(admin, customer))
    assert get_customer(admin, customer)["pointsBalance"] == ledger_sum == expected_balance
