import pytest

from tests.support.activity import get_changes, list_activity
from tests.support.responses import list_error_fields
from tests.support.sync import pull_page

ACCOUNT = {"bankName": "BCA", "bankAccountNumber": "0123456789", "bankAccountHolder": "Raka"}


def test_cashier_pulls_the_account(admin, cashier):
    admin.patch("/business", json=ACCOUNT)

    assert pull_page(cashier)["business"].items() >= ACCOUNT.items()


def test_null_clears_the_account(admin):
    admin.patch("/business", json=ACCOUNT)

    response = admin.patch("/business", json=dict.fromkeys(ACCOUNT))

    assert response.json().items() >= dict.fromkeys(ACCOUNT).items()


def test_number_keeps_its_leading_zero_and_loses_its_separators(admin):
    response = admin.patch("/business", json={"bankAccountNumber": "0123-45.67 89"})

    assert response.json()["bankAccountNumber"] == "0123456789"


@pytest.mark.parametrize("number", ["", "-", "BCA 123", "1" * 35])
def test_invalid_number_is_rejected(admin, number):
    response = admin.patch("/business", json={"bankAccountNumber": number})

    assert list_error_fields(response) == ["bankAccountNumber"]


def test_changed_number_is_logged_with_both_values(shop, admin):
    admin.patch("/business", json=ACCOUNT)

    admin.patch("/business", json={"bankAccountNumber": "999"})

    assert get_changes(list_activity(shop)[0]) == {"bankAccountNumber": ("0123456789", "999")}
