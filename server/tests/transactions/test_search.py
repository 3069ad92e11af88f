import pytest

from klimis.roles import Role
from klimis.transactions import search
from klimis.transactions.models import ReceiptCounter
from klimis.transactions.number_search import list_counters_containing
from tests.support.cases import load_cases, parametrize_cases
from tests.support.sale_lists import list_sale_counters
from tests.support.sales import build_line, record_sale
from tests.support.shop import Shop

CASES = load_cases("search-cases.json")


@pytest.fixture(scope="module")
def case_shop(client):
    """A business with the cases' sales, which the tests only read."""
    shop = Shop(client)
    shift = shop.add_open_shift(shop.admin)
    lines = [build_line(shop.add_service(), shop.add_member(Role.BARBER, name="Dimas"))]
    for sale in CASES["sales"]:
        customer_id = sale["customerName"] and shop.add_customer(name=sale["customerName"]).id
        record_sale(shop.admin, shift, lines, clientId=sale["clientId"], customerId=customer_id)
    return shop


@parametrize_cases(CASES["searches"])
def test_search_finds_the_same_sales_as_the_app(case_shop, case):
    today = case_shop.today
    text = case["text"].format(date=f"{today:%Y%m%d}", monthAndDay=f"{today:%m%d}")

    assert list_sale_counters(case_shop.admin, search=text) == case["expectedCounters"]


@pytest.mark.parametrize("text", ["310", "014", "142", "0142", "-3101", "310142"])
def test_search_finds_any_part_of_a_long_counter(shop, admin, create_sale, text):
    shop.insert_record(ReceiptCounter, branch_id=shop.branch.id, last_number=310_141)
    create_sale()

    assert list_sale_counters(admin, search=text) == [310_142]


def test_search_finds_a_renamed_customers_earlier_sale(admin, customer, create_sale):
    create_sale(customerId=customer.id)

    admin.patch(f"/customers/{customer.id}", json={"name": "Budiman"})

    assert list_sale_counters(admin, search="budiman") == [1]


def test_search_for_a_common_name_omits_no_customer(shop, admin, create_sale, monkeypatch):
    monkeypatch.setattr(search, "MAX_LISTED_CUSTOMER_COUNT", 1)
    for _ in range(3):
        create_sale(customerId=shop.add_customer(name="Budi").id)

    assert list_sale_counters(admin, search="budi") == [1, 2, 3]


@pytest.mark.parametrize("text", ["B1-2027", "20270109"])
def test_search_before_the_first_sale_finds_nothing(admin, text):
    assert list_sale_counters(admin, search=text) == []


@pytest.mark.parametrize("digits", ["142", "014", "000", "0001", "111", "99999", "1234567"])
@pytest.mark.parametrize("max_counter", [7, 9_999, 114_250])
def test_candidate_counters_are_those_that_contain_the_digits(digits, max_counter):
    expected = [counter for counter in range(max_counter + 1) if digits in f"{counter:04}"]

    counters = list_counters_containing(digits, max_counter=max_counter)

    assert [counter for counter in counters if counter <= max_counter] == expected
