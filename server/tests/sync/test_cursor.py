from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from klimis.business.models import Business, SyncCounter
from klimis.catalog.models import Service
from klimis.customers.models import Customer
from klimis.roles import Role
from klimis.staff.models import Staff
from klimis.vouchers.models import Voucher
from tests.support.responses import list_values
from tests.support.statements import record_statements
from tests.support.sync import pull_page


def test_first_pull_is_a_reset_with_every_record(cashier, haircut, customer):
    page = pull_page(cashier)

    assert (page["reset"], page["hasMore"], page["business"]["name"]) == (
        True,
        False,
        "Pangkas Senja",
    )
    assert list_values(page["services"] + page["customers"], "name") == [
        haircut.name,
        customer.name,
    ]


def test_pull_returns_only_rows_changed_after_the_cursor(shop, cashier):
    shop.add_customer(name="Budi")
    first_page = pull_page(cashier)
    shop.add_customer(name="Yoga")

    page = pull_page(cashier, first_page)

    assert list_values(page["customers"], "name") == ["Yoga"]
    assert (page["reset"], page["business"], page["staff"]) == (False, None, [])


def test_changed_business_is_sent(shop, cashier):
    first_page = pull_page(cashier)
    shop.update_record(Business, shop.id, point_value=500)

    assert pull_page(cashier, first_page)["business"]["pointValue"] == 500


def test_unchanged_business_responds_in_two_statements(app, cashier):
    first_page = pull_page(cashier)

    with record_statements(app) as statements:
        page = pull_page(cashier, first_page)

    assert (len(statements), page["cursor"]) == (2, first_page["cursor"])


@pytest.mark.parametrize(
    ("collection", "model"), [("services", Service), ("customers", Customer), ("vouchers", Voucher)]
)
@pytest.mark.usefixtures("haircut", "customer")
def test_deleted_record_arrives_as_a_tombstone(shop, cashier, collection, model):
    shop.add_voucher()
    first_page = pull_page(cashier)
    record_id = first_page[collection][0]["id"]
    shop.update_record(model, record_id, deleted=True)

    page = pull_page(cashier, first_page)

    assert page[collection] == []
    assert page["tombstones"] == [{"collection": collection, "id": record_id}]


def test_full_pull_has_no_tombstones(shop, cashier):
    shop.add_customer(deleted=True)

    page = pull_page(cashier)

    assert (page["customers"], page["tombstones"]) == ([], [])


def test_slow_transaction_that_commits_after_a_pull_is_in_the_next_pull(shop, cashier, customer):
    with shop.begin_write() as slow_session:
        slow_session.execute(update(Customer).filter_by(id=customer.id).values(name="Yoga"))
        page_during_write = pull_page(cashier)

    assert list_values(page_during_write["customers"], "name") == ["Budi Santoso"]
    assert list_values(pull_page(cashier, page_during_write)["customers"], "name") == ["Yoga"]


def test_pulls_during_concurrent_writes_receive_each_row_once(shop, cashier):
    pages = [pull_page(cashier)]

    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(shop.add_customer) for _ in range(200)]
        while not all(write.done() for write in writes):
            pages.append(pull_page(cashier, pages[-1]))
    pages.append(pull_page(cashier, pages[-1]))

    pulled_ids = [customer["id"] for page in pages for customer in page["customers"]]
    assert sorted(pulled_ids) == sorted(str(write.result().id) for write in writes)


def test_change_of_role_forces_a_reset(shop, cashier):
    first_page = pull_page(cashier)
    shop.update_record(Staff, cashier.id, role=Role.ADMIN)

    assert pull_page(cashier, first_page)["reset"]


def test_change_of_branches_forces_a_reset(shop, cashier):
    first_page = pull_page(cashier)
    shop.update_record(Staff, cashier.id, branch_ids=[shop.add_branch().id])

    assert pull_page(cashier, first_page)["reset"]


@pytest.mark.parametrize("cursor", ["not base64 ✂", "bnVsbA==", "2027-01-09T10:00:00Z", "\0"])
def test_unreadable_cursor_forces_a_reset(cashier, cursor):
    assert pull_page(cashier, {"cursor": cursor})["reset"]


def test_cursor_of_a_colleague_forces_a_reset(shop, cashier):
    colleague = shop.add_member(Role.CASHIER, name="Wulan")

    assert pull_page(cashier, pull_page(colleague))["reset"]


def test_cursor_ahead_of_the_counter_forces_a_reset(shop, cashier):
    first_page = pull_page(cashier)
    with shop.begin_write() as session:
        session.execute(update(SyncCounter).filter_by(business_id=shop.id).values(version=1))

    assert pull_page(cashier, first_page)["reset"]
