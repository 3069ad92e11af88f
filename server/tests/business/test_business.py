import pytest

from tests.support.responses import list_error_fields


def test_new_business_has_the_default_loyalty_rules(admin):
    business = admin.get("/business").json()

    assert (business["pointsPerAmount"], business["pointValue"]) == (10_000, 100)


def test_update_changes_only_the_given_fields(admin):
    changes = {"receiptFooter": "Terima kasih", "pointValue": 0}
    expected = admin.get("/business").json() | changes

    admin.patch("/business", json=changes)

    assert admin.get("/business").json() == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", None), ("name", " "), ("receiptFooter", "x" * 501), ("pointsPerAmount", -1)],
)
def test_invalid_input_is_rejected_at_its_field(admin, field, value):
    assert list_error_fields(admin.patch("/business", json={field: value})) == [field]


def test_cashier_cannot_update_the_business(cashier):
    assert cashier.patch("/business", json={"name": "Sari's"}).status_code == 403
