"""The limits of the field types that every domain shares."""

import pytest

from tests.support.responses import get_field_errors
from tests.support.shop import PASSWORD


@pytest.mark.parametrize(
    "fields",
    [{"name": "a" * 100}, {"receiptFooter": "a" * 500}, {"pointValue": 1_000_000_000}],
    ids=["name", "footer", "amount"],
)
def test_value_at_its_limit_is_accepted(admin, fields):
    assert admin.patch("/business", json=fields).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("name", "a" * 101, "Use at most 100 characters."),
        ("receiptFooter", "a" * 501, "Use at most 500 characters."),
        ("pointValue", 1_000_000_001, "The maximum is 1.000.000.000."),
    ],
    ids=["name", "footer", "amount"],
)
def test_value_past_its_limit_is_rejected_with_the_limit(admin, field, value, expected_message):
    response = admin.patch("/business", json={field: value})

    assert get_field_errors(response) == {field: expected_message}


def test_notes_past_the_limit_are_rejected_with_the_limit(admin):
    response = admin.post("/customers", json={"name": "Budi", "notes": "a" * 501})

    assert get_field_errors(response) == {"notes": "Use at most 500 characters."}


def test_reason_past_the_limit_is_rejected_with_the_limit(admin, create_sale):
    response = admin.post(f"/transactions/{create_sale()['id']}/void", json={"reason": "a" * 501})

    assert get_field_errors(response) == {"reason": "Use at most 500 characters."}


@pytest.mark.parametrize(("length", "expected_limit"), [(7, "8"), (73, "72")])
def test_password_outside_its_limits_is_rejected_with_the_limit(admin, length, expected_limit):
    body = {"currentPassword": PASSWORD, "newPassword": "a" * length}

    response = admin.post("/auth/change-password", json=body)

    assert expected_limit in get_field_errors(response)["newPassword"]
