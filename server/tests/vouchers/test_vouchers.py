from functools import partial

import pytest

from klimis.vouchers.models import VoucherKind
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_field_errors, list_error_fields

VOUCHER = {
    "code": "HEMAT10",
    "kind": "percent",
    "value": 12.5,
    "validFrom": "2027-01-01",
    "validTo": "2027-01-31",
}


def post_voucher(member, **values):
    return member.post("/vouchers", json=VOUCHER | values)


def test_new_voucher_is_active_and_unlimited(admin):
    response = post_voucher(admin)

    assert response.status_code == 201
    expected = VOUCHER | {"minSpend": 0, "maxUses": None, "usedCount": 0, "active": True}
    assert response.json().items() >= expected.items()


def test_repeated_id_returns_the_stored_voucher(admin):
    voucher = post_voucher(admin).json()

    response = post_voucher(admin, id=voucher["id"], value=50)

    assert (response.status_code, response.json()) == (200, voucher)


def test_code_is_unique_regardless_of_case_and_outer_spaces(shop, admin):
    shop.add_voucher(code="HEMAT10")

    response = post_voucher(admin, code=" hemat10 ")

    assert response.status_code == 409
    assert get_field_errors(response) == {"code": "Another voucher already has the code HEMAT10."}


def test_concurrent_creates_take_a_code_once(admin):
    responses = run_concurrently([partial(post_voucher, admin)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_another_business_can_use_the_same_code(admin, other_shop):
    other_shop.add_voucher(code="HEMAT10")

    assert post_voucher(admin).status_code == 201


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"code": " "}, "code"),
        ({"value": 0}, "value"),
        ({"value": 100.01}, "value"),
        ({"value": 12.345}, "value"),
        ({"kind": "amount", "value": 5000.5}, "value"),
        ({"minSpend": -1}, "minSpend"),
        ({"maxUses": 0}, "maxUses"),
        ({"validTo": "2026-12-31"}, "validTo"),
    ],
)
def test_invalid_value_is_rejected_at_its_field(admin, values, field_name):
    response = post_voucher(admin, **values)

    assert response.status_code == 422
    assert list_error_fields(response) == [field_name]


def test_update_can_repeat_the_own_code(shop, admin):
    voucher = shop.add_voucher(code="HEMAT10")

    assert admin.patch(f"/vouchers/{voucher.id}", json={"code": "hemat10"}).status_code == 200


def test_update_cannot_take_the_code_of_another_voucher(shop, admin):
    shop.add_voucher(code="HEMAT10")
    voucher = shop.add_voucher(code="BARU")

    assert admin.patch(f"/vouchers/{voucher.id}", json={"code": "hemat10"}).status_code == 409


def test_changed_kind_is_checked_against_the_stored_value(shop, admin):
    voucher = shop.add_voucher(kind=VoucherKind.AMOUNT, value=10_000)

    response = admin.patch(f"/vouchers/{voucher.id}", json={"kind": "percent"})

    assert response.json()["code"] == "voucher_percent_too_high"
    assert admin.get(f"/vouchers/{voucher.id}").json()["kind"] == "amount"


def test_update_removes_the_usage_limit(shop, admin):
    voucher = shop.add_voucher(max_uses=5)

    assert admin.patch(f"/vouchers/{voucher.id}", json={"maxUses": None}).json()["maxUses"] is None


def test_update_cannot_reset_the_used_count(shop, admin):
    voucher = shop.add_voucher(used_count=3)

    assert admin.patch(f"/vouchers/{voucher.id}", json={"usedCount": 0}).json()["usedCount"] == 3


def test_deleted_voucher_leaves_the_list(shop, admin):
    admin.delete(f"/vouchers/{shop.add_voucher().id}")

    assert admin.get("/vouchers").json()["items"] == []


def test_deleting_a_voucher_frees_its_code(shop, admin):
    admin.delete(f"/vouchers/{shop.add_voucher(code='HEMAT10').id}")

    assert post_voucher(admin).status_code == 201


def test_cashier_reads_vouchers(shop, cashier):
    shop.add_voucher(code="HEMAT10")

    assert [item["code"] for item in cashier.get("/vouchers").json()["items"]] == ["HEMAT10"]


def test_cashier_cannot_change_a_voucher(shop, cashier):
    voucher = shop.add_voucher()

    assert cashier.patch(f"/vouchers/{voucher.id}", json={"value": 100}).status_code == 403


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_voucher_of_another_business_is_not_found(admin, other_shop, method):
    voucher = other_shop.add_voucher()

    assert admin.send_request(method, f"/vouchers/{voucher.id}", json={}).status_code == 404
