import pytest

from klimis.roles import Role
from klimis.transactions import filters
from tests.support.cases import load_cases, parametrize_cases
from tests.support.sale_lists import list_sale_counters
from tests.support.sales import build_line, record_sale, void_sale
from tests.support.shop import Shop

CASES = load_cases("sale-filter-cases.json")


@pytest.fixture(scope="module")
def members(client):
    """The people of a business with the cases' sales, which the tests only read."""
    shop = Shop(client)
    haircut = shop.add_service()
    cashiers = {"Sari": shop.add_member(Role.CASHIER, name="Sari"), "Raka": shop.admin}
    barbers = {name: shop.add_member(Role.BARBER, name=name) for name in ("Dimas", "Rizky")}
    members = cashiers | barbers
    shifts = {name: shop.add_open_shift(member) for name, member in cashiers.items()}
    for sale in CASES["sales"]:
        record_sale(
            members[sale["cashier"]],
            shifts[sale["cashier"]],
            [build_line(haircut, members[name]) for name in sale["barbers"]],
            method=sale["method"],
            splitCashAmount=sale["splitCashAmount"],
            manualDiscount=sale["subtotal"] - sale["total"],
            total=sale["total"],
        )
    return members


@parametrize_cases(CASES["filters"])
def test_filter_finds_the_same_sales_as_the_app(members, case):
    ids = {name: member.id for name, member in members.items()}
    params = {name: ids.get(value, value) for name, value in case["params"].items()}

    assert list_sale_counters(members["Raka"], **params) == case["expectedCounters"]


def test_voided_split_sale_is_still_listed_under_cash(admin, create_sale):
    void_sale(admin, create_sale(method="qris", splitCashAmount=20_000))

    assert list_sale_counters(admin, method="cash") == [1]


def test_busy_barber_gets_each_own_sale_once(shop, barber, haircut, create_sale, monkeypatch):
    monkeypatch.setattr(filters, "MAX_LISTED_LINE_COUNT", 1)
    colleague = shop.add_member(Role.BARBER, name="Rizky")
    for barbers in ([barber], [colleague], [barber, barber]):
        create_sale(lines=[build_line(haircut, member) for member in barbers])

    assert list_sale_counters(shop.admin, barber=barber.id) == [1, 3]
