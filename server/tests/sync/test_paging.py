import pytest

from klimis.customers.models import Customer
from tests.support.responses import list_values
from tests.support.sales import close_shift
from tests.support.sync import pull_all_pages, pull_page

PAGE_ROW_COUNT = 10


@pytest.fixture(autouse=True)
def _use_small_pages(monkeypatch):
    monkeypatch.setattr("klimis.sync.pages.PAGE_ROW_COUNT", PAGE_ROW_COUNT)


def import_customers(shop, row_count):
    """Insert the customers in one write, so that they share a version. Return their sorted ids."""
    customers = [
        Customer(business_id=shop.id, name="Budi", normalized_name="budi") for _ in range(row_count)
    ]
    with shop.begin_write() as session:
        session.add_all(customers)
    return sorted(str(customer.id) for customer in customers)


def join_pages(pages, collection):
    return [record for page in pages for record in page[collection]]


@pytest.mark.parametrize("row_count", [20, 25])
def test_one_version_spans_pages_without_gaps_or_repeats(shop, cashier, row_count):
    first_page = pull_page(cashier)
    customer_ids = import_customers(shop, row_count)

    pages = pull_all_pages(cashier, first_page)

    assert list_values(pages, "hasMore") == [True, True, False]
    assert list_values(join_pages(pages, "customers"), "id") == customer_ids


def test_only_the_first_page_of_a_full_pull_resets(shop, cashier):
    import_customers(shop, 25)

    assert list_values(pull_all_pages(cashier), "reset") == [True, False, False]


def test_collection_after_a_paged_one_includes_its_older_rows(shop, cashier):
    voucher = shop.add_voucher()
    import_customers(shop, 25)

    assert list_values(join_pages(pull_all_pages(cashier), "vouchers"), "id") == [str(voucher.id)]


def test_unsent_row_that_changes_between_pages_is_in_the_same_pull(shop, cashier):
    customer_ids = import_customers(shop, 25)
    first_page = pull_page(cashier)
    shop.update_record(Customer, customer_ids[15], name="Yoga")

    pages = [first_page, *pull_all_pages(cashier, first_page)]

    assert sorted(list_values(join_pages(pages, "customers"), "id")) == customer_ids


def test_change_to_a_finished_collection_is_in_the_next_pull(shop, cashier):
    import_customers(shop, 25)
    first_page = pull_page(cashier)
    shop.add_service(name="Shave")
    last_page = pull_all_pages(cashier, first_page)[-1]

    assert list_values(pull_page(cashier, last_page)["services"], "name") == ["Shave"]


def test_sent_row_that_is_deleted_between_pages_gets_a_tombstone(shop, cashier):
    customer_ids = import_customers(shop, 25)
    first_page = pull_page(cashier)
    shop.update_record(Customer, customer_ids[0], deleted=True)
    last_page = pull_all_pages(cashier, first_page)[-1]

    assert list_values(pull_page(cashier, last_page)["tombstones"], "id") == [customer_ids[0]]


def test_shift_that_closes_between_pages_still_gets_all_its_sales(cashier, shift, create_sale):
    sales = [create_sale() for _ in range(PAGE_ROW_COUNT)]
    first_page = pull_page(cashier)
    close_shift(cashier, shift)

    pages = [first_page, *pull_all_pages(cashier, first_page)]

    assert join_pages(pages, "transactions") == sales
