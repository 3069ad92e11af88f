from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.queue import add_ticket
from tests.support.responses import get_error, get_success_body
from tests.support.reviews import upload_review
from tests.support.sales import get_customer, list_ledger_entries, void_sale
from tests.support.sync import pull_page


@pytest.fixture
def survivor(shop):
    return shop.add_customer(name="Budi Santoso", points_balance=10, notes="Low fade")


@pytest.fixture
def duplicate(shop):
    return shop.add_customer(name="Budi", points_balance=4, phone="+6281200000001", notes="No gel")


def post_merge(admin, survivor, duplicate):
    return admin.post(f"/customers/{survivor.id}/merge", json={"duplicateId": duplicate.id})


def merge_customers(admin, survivor, duplicate):
    return get_success_body(post_merge(admin, survivor, duplicate))


def list_balances(member):
    return [customer["pointsBalance"] for customer in member.get("/customers").json()["items"]]


def test_survivor_gets_the_points_and_visits_of_both(admin, survivor, duplicate, create_sale):
    create_sale(customerId=survivor.id)
    last_sale = create_sale(customerId=duplicate.id)

    merged = merge_customers(admin, survivor, duplicate)

    assert (merged["pointsBalance"], merged["visitCount"]) == (24, 2)
    assert merged["lastVisitAt"] == last_sale["createdAt"]


def test_ledger_adds_up_to_the_merged_balance(admin, survivor, duplicate):
    merge_customers(admin, survivor, duplicate)

    assert sorted(entry["delta"] for entry in list_ledger_entries(admin, survivor)) == [4, 10]


def test_visit_history_has_the_sales_of_the_duplicate(admin, survivor, duplicate, create_sale):
    sale = create_sale(customerId=duplicate.id)

    merge_customers(admin, survivor, duplicate)

    visits = admin.get(f"/customers/{survivor.id}/visits").json()["items"]
    assert [visit["id"] for visit in visits] == [sale["id"]]


def test_survivor_gets_a_missing_phone_and_both_notes(admin, survivor, duplicate):
    merged = merge_customers(admin, survivor, duplicate)

    assert (merged["phone"], merged["notes"]) == ("+6281200000001", "Low fade\nNo gel")


def test_second_phone_is_kept_in_the_notes(shop, admin, duplicate):
    merged = merge_customers(admin, shop.add_customer(phone="+6281200000002"), duplicate)

    assert (merged["phone"], merged["notes"]) == ("+6281200000002", "No gel\n0812-0000-0001")


def test_merge_that_would_cut_a_note_is_rejected(shop, admin, duplicate):
    response = post_merge(admin, shop.add_customer(notes="x" * 500), duplicate)

    assert get_error(response) == (422, "merged_notes_too_long")


def test_active_duplicate_restores_an_archived_survivor(shop, admin, duplicate):
    assert not merge_customers(admin, shop.add_customer(archived=True), duplicate)["archived"]


def test_pull_replaces_the_duplicate_with_the_survivor(admin, cashier, survivor, duplicate):
    first_page = pull_page(cashier)
    merge_customers(admin, survivor, duplicate)

    page = pull_page(cashier, first_page)

    assert page["tombstones"] == [{"collection": "customers", "id": str(duplicate.id)}]
    assert [customer["mergedIds"] for customer in page["customers"]] == [[str(duplicate.id)]]


def test_retry_adds_the_points_once(admin, survivor, duplicate):
    merged = merge_customers(admin, survivor, duplicate)

    assert merge_customers(admin, survivor, duplicate) == merged


def test_merges_in_opposite_directions_leave_one_customer(admin, survivor, duplicate):
    first, second = run_concurrently(
        [
            partial(merge_customers, admin, survivor, duplicate),
            partial(merge_customers, admin, duplicate, survivor),
        ]
    )

    assert first == second
    assert list_balances(admin) == [14]


def test_customer_cannot_be_merged_into_themselves(admin, survivor):
    assert get_error(post_merge(admin, survivor, survivor)) == (422, "customer_self_merge")


def test_duplicate_of_a_third_customer_is_rejected(admin, survivor, duplicate, customer):
    merge_customers(admin, customer, duplicate)

    assert get_error(post_merge(admin, survivor, duplicate)) == (409, "customer_already_merged")


def test_deleted_customer_cannot_be_the_survivor(shop, admin, duplicate):
    assert post_merge(admin, shop.add_customer(deleted=True), duplicate).status_code == 404


def test_duplicate_of_another_business_is_not_found(admin, survivor, other_shop):
    assert post_merge(admin, survivor, other_shop.add_customer()).status_code == 404


def test_late_deletion_of_the_duplicate_keeps_the_survivor(admin, survivor, duplicate):
    merged = merge_customers(admin, survivor, duplicate)

    admin.delete(f"/customers/{duplicate.id}")

    assert get_customer(admin, survivor) == merged


def test_late_sale_follows_a_chain_of_merges(admin, survivor, duplicate, customer, create_sale):
    merge_customers(admin, customer, duplicate)
    merged = merge_customers(admin, survivor, customer)

    sale = create_sale(customerId=duplicate.id)

    assert (sale["customerId"], sale["pointsBalanceAfter"]) == (str(survivor.id), 19)
    assert merged["mergedIds"] == [str(customer.id), str(duplicate.id)]


def test_late_redemption_spends_the_survivors_points(shop, admin, survivor, duplicate, create_sale):
    merge_customers(admin, survivor, duplicate)
    total = 50_000 - 4 * shop.business.point_value

    sale = create_sale(customerId=duplicate.id, pointsRedeemed=4, total=total)

    assert list_balances(admin) == [10 + sale["pointsEarned"]]


def test_void_takes_the_points_back_from_the_survivor(admin, survivor, duplicate, create_sale):
    sale = create_sale(customerId=duplicate.id)
    merge_customers(admin, survivor, duplicate)

    void_sale(admin, sale)

    customer = get_customer(admin, survivor)
    assert (customer["pointsBalance"], customer["visitCount"]) == (14, 0)


def test_reviewed_sale_reaches_the_survivor(shop, cashier, survivor, duplicate, build_haircut_sale):
    sale = build_haircut_sale(customerId=duplicate.id)
    review = upload_review(cashier, shop.branch, "sale", sale)
    merge_customers(shop.admin, survivor, duplicate)

    shop.admin.post(f"/reviews/{review['id']}/record").raise_for_status()

    assert list_balances(cashier) == [19]


def test_active_ticket_moves_to_the_survivor(shop, admin, survivor, duplicate):
    add_ticket(admin, shop.branch, customerId=duplicate.id)

    merge_customers(admin, survivor, duplicate)

    assert pull_page(admin)["queue"][0]["customerId"] == str(survivor.id)


def test_late_ticket_names_the_survivor(shop, admin, survivor, duplicate):
    merge_customers(admin, survivor, duplicate)

    assert add_ticket(admin, shop.branch, customerId=duplicate.id)["customerId"] == str(survivor.id)
