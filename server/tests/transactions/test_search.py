from tests.support.cases import load_cases, parametrize_cases
from tests.support.sales import list_sales

CASES = load_cases("search-cases.json")


@parametrize_cases(CASES["searches"])
def test_search_finds_the_same_sales_as_the_app(shop, admin, create_sale, case):
    for client_id in CASES["clientIds"]:
        create_sale(clientId=client_id)

    sales = list_sales(admin, search=case["text"].format(date=f"{shop.today:%Y%m%d}"))

    counters = sorted(int(sale["receiptNo"].split("-")[-1]) for sale in sales)
    assert counters == case["expectedCounters"]
