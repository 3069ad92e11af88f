"""An Admin who signs in on a revoked counter sends its entries in their operators' names."""

from uuid import uuid4

import pytest

from tests.support.responses import get_error, get_success_body


@pytest.fixture
def headers(admin, cashier, counter):
    admin.delete(f"/devices/{counter.device['id']}").raise_for_status()
    return {"X-Device-Id": counter.device["id"], "X-Operator-Id": str(cashier.id)}


def test_sale_is_recorded_in_its_operators_name(admin, cashier, headers, build_haircut_sale):
    response = admin.post("/transactions", json=build_haircut_sale(), headers=headers)

    assert get_success_body(response)["cashierId"] == str(cashier.id)


def test_upload_has_only_the_counters_rights(admin, headers):
    response = admin.get("/payslips", headers=headers | {"X-Operator-Id": str(admin.id)})

    assert get_error(response) == (403, "counter_forbidden")


def test_cashier_cannot_upload(cashier, headers, build_haircut_sale):
    response = cashier.post("/transactions", json=build_haircut_sale(), headers=headers)

    assert get_error(response) == (403, "forbidden")


def test_admin_of_another_business_cannot_upload(other_shop, headers, build_haircut_sale):
    response = other_shop.admin.post("/transactions", json=build_haircut_sale(), headers=headers)

    assert get_error(response) == (404, "not_found")


def test_device_that_a_restore_lost_does_not_end_the_admins_session(admin, headers):
    response = admin.get("/customers", headers=headers | {"X-Device-Id": str(uuid4())})

    assert get_error(response) == (404, "not_found")
