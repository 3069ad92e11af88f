from uuid import uuid4

import pytest

from tests.support.responses import list_error_fields
from tests.support.sales import build_line, open_shift, record_sale
from tests.support.statements import record_read_row_counts


def post_service(member, **fields):
    return member.post("/services", json={"name": "Shave", "price": 30_000} | fields)


def list_service_names(member):
    return [service["name"] for service in member.get("/services").json()["items"]]


def test_product_is_stored_with_every_field(shop, admin):
    fields = {
        "name": "Pomade",
        "category": "Styling",
        "type": "product",
        "price": 85_000,
        "commissionPct": 12.5,
        "branchPrices": [{"branchId": str(shop.branch.id), "price": 90_000}],
        "trackStock": True,
        "lowStockThreshold": 5,
    }

    service_id = post_service(admin, **fields).json()["id"]

    service = admin.get(f"/services/{service_id}").json()
    assert {name: service[name] for name in fields} == fields


def test_repeated_id_returns_the_stored_service(admin):
    service_id = uuid4()
    expected = post_service(admin, id=service_id).json()

    response = post_service(admin, id=service_id)

    assert (response.status_code, response.json()) == (200, expected)


def test_stock_tracking_is_off_by_default(admin):
    assert post_service(admin, type="product").json()["trackStock"] is False


def test_product_that_becomes_a_service_stops_tracking_stock(shop, admin):
    product = shop.add_product(track_stock=True)

    response = admin.patch(f"/services/{product.id}", json={"type": "service"})

    assert response.json()["trackStock"] is False


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("price", -1),
        ("price", 0.5),
        ("price", 1_000_000_001),
        ("durationMin", 1_441),
        ("commissionPct", 100.01),
        ("commissionPct", 12.345),
    ],
)
def test_invalid_input_is_rejected_at_its_field(admin, field, value):
    assert list_error_fields(post_service(admin, **{field: value})) == [field]


def test_list_is_sorted_by_current_name_ignoring_case(admin, haircut):
    post_service(admin, name="shave")

    admin.patch(f"/services/{haircut.id}", json={"name": "Trim"})

    assert list_service_names(admin) == ["shave", "Trim"]


@pytest.mark.parametrize("archived", [True, False])
def test_service_is_archived_and_restored(shop, admin, archived):
    service = shop.add_service(archived=not archived)

    admin.patch(f"/services/{service.id}", json={"archived": archived})

    assert admin.get(f"/services/{service.id}").json()["archived"] is archived


def test_service_without_sales_is_deleted(admin, haircut):
    admin.delete(f"/services/{haircut.id}")

    assert admin.get(f"/services/{haircut.id}").status_code == 404
    assert list_service_names(admin) == []


def test_service_with_a_sale_is_archived_instead_of_deleted(shop, admin, barber, haircut):
    record_sale(admin, open_shift(admin, shop.branch), [build_line(haircut, barber)])

    admin.delete(f"/services/{haircut.id}")

    assert admin.get(f"/services/{haircut.id}").json()["archived"] is True


def test_deletion_does_not_read_the_sales_of_other_services(
    app, shop, admin, barber, haircut, create_sale
):
    create_sale(lines=[build_line(haircut, barber)] * 100)
    unsold_service = shop.add_service(name="Shave")

    with record_read_row_counts(app, "transaction_lines") as row_counts:
        admin.delete(f"/services/{unsold_service.id}")

    assert row_counts == [0]


def test_cashier_cannot_create_a_service(cashier):
    assert post_service(cashier).status_code == 403
