from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_field_errors


def list_names(member, **params):
    return [item["name"] for item in member.get("/customers", params=params).json()["items"]]


def test_cashier_creates_a_customer_from_a_name_alone(cashier):
    response = cashier.post("/customers", json={"name": " Budi "})

    assert response.status_code == 201
    expected = {"name": "Budi", "phone": None, "pointsBalance": 0, "visitCount": 0}
    assert response.json().items() >= expected.items()


@pytest.mark.parametrize(("phone", "expected"), [("0812-0000-0001", "+6281200000001"), (" ", None)])
def test_create_normalizes_the_phone(cashier, phone, expected):
    response = cashier.post("/customers", json={"name": "Budi", "phone": phone})

    assert response.json()["phone"] == expected


def test_invalid_phone_is_rejected_at_its_field(cashier):
    response = cashier.post("/customers", json={"name": "Budi", "phone": "0812"})

    assert response.status_code == 422
    assert get_field_errors(response)["phone"].startswith("Enter a number such as")


def test_two_customers_can_share_a_phone(shop, cashier):
    shop.add_customer(phone="+6281200000001")

    response = cashier.post("/customers", json={"name": "Adi", "phone": "081200000001"})

    assert response.status_code == 201


def test_repeated_create_returns_the_stored_customer(cashier, customer):
    response = cashier.post("/customers", json={"id": customer.id, "name": "Another name"})

    assert (response.status_code, response.json()["name"]) == (200, "Budi Santoso")


def test_concurrent_creates_with_one_id_store_one_customer(cashier):
    send_request = partial(cashier.post, "/customers", json={"id": uuid4(), "name": "Budi"})

    responses = run_concurrently([send_request] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


def test_repeated_create_does_not_restore_a_deleted_customer(cashier, customer):
    cashier.delete(f"/customers/{customer.id}")

    response = cashier.post("/customers", json={"id": customer.id, "name": customer.name})

    assert response.status_code == 200
    assert list_names(cashier) == []


def test_create_with_the_id_of_another_business_reveals_nothing(other_shop, customer):
    response = other_shop.admin.post("/customers", json={"id": customer.id, "name": "Adi"})

    assert (response.status_code, response.json()["name"]) == (201, "Adi")


def test_update_keeps_the_omitted_fields(shop, cashier):
    customer = shop.add_customer(phone="+6281200000001")

    response = cashier.patch(f"/customers/{customer.id}", json={"notes": "Low fade"})

    expected = {"name": "Budi Santoso", "phone": "+6281200000001", "notes": "Low fade"}
    assert response.json().items() >= expected.items()


def test_update_clears_the_phone(shop, cashier):
    customer = shop.add_customer(phone="+6281200000001")

    assert cashier.patch(f"/customers/{customer.id}", json={"phone": None}).json()["phone"] is None


def test_update_cannot_set_the_points_balance(cashier, customer):
    response = cashier.patch(f"/customers/{customer.id}", json={"pointsBalance": 500})

    assert response.json()["pointsBalance"] == 0


def test_list_is_sorted_by_name_regardless_of_case_and_accents(shop, cashier):
    for name in ("Zaki", "Émir", "budi"):
        shop.add_customer(name=name)

    assert list_names(cashier) == ["budi", "Émir", "Zaki"]


def test_renamed_customer_is_sorted_by_the_new_name(shop, cashier, customer):
    shop.add_customer(name="Citra")

    cashier.patch(f"/customers/{customer.id}", json={"name": "Dodi"})

    assert list_names(cashier) == ["Citra", "Dodi"]


def test_delete_removes_a_customer_without_sales(cashier, customer):
    cashier.delete(f"/customers/{customer.id}")

    assert cashier.get(f"/customers/{customer.id}").status_code == 404


def test_delete_archives_a_customer_with_sales(shop, cashier):
    customer = shop.add_customer(has_sales=True)

    cashier.delete(f"/customers/{customer.id}")

    assert cashier.get(f"/customers/{customer.id}").json()["archived"] is True


def test_delete_archives_a_customer_with_points_and_no_sales(shop, cashier):
    customer = shop.add_customer(points_balance=24)

    cashier.delete(f"/customers/{customer.id}")

    assert cashier.get(f"/customers/{customer.id}").json()["archived"] is True


def test_restored_customer_keeps_their_points(shop, cashier):
    customer = shop.add_customer(archived=True, points_balance=24)

    response = cashier.patch(f"/customers/{customer.id}", json={"archived": False})

    assert response.json().items() >= {"archived": False, "pointsBalance": 24}.items()


def test_barber_cannot_list_customers(barber):
    assert barber.get("/customers").status_code == 403


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("GET", "/visits"), ("GET", "/points-ledger")],
)
def test_customer_of_another_business_is_not_found(other_shop, customer, method, suffix):
    response = other_shop.admin.send_request(method, f"/customers/{customer.id}{suffix}", json={})

    assert response.status_code == 404
