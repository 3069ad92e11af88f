import logging

import pytest

from tests.support.auth import accept_invitation, generate_email, invite_staff, read_last_code
from tests.support.shop import PASSWORD


@pytest.fixture(autouse=True)
def _log_requests(app, caplog):
    caplog.set_level(logging.INFO, logger="klimis")


def test_log_line_carries_the_id_from_the_response_header(admin, caplog):
    response = admin.get("/business")

    [record] = [record for record in caplog.records if record.name == "klimis"]
    assert record.request_id == response.headers["X-Request-ID"]


def test_log_names_the_route_without_its_values(admin, customer, caplog):
    admin.get(f"/customers/{customer.id}/visits", params={"limit": 7})

    assert "method=GET route=/customers/{customer_id}/visits status=200" in caplog.text


def test_log_holds_no_credential(client, shop, mailer, caplog):
    email = generate_email()
    invite_staff(shop, email)
    code = read_last_code(mailer)

    access_token = accept_invitation(client, email, code).json()["accessToken"]

    credentials = [email, code, PASSWORD, access_token, shop.admin.access_token]
    assert "route=/auth/accept" in caplog.text
    assert [value for value in credentials if value in caplog.text] == []


def test_log_holds_no_customer_detail(cashier, caplog):
    cashier.post("/customers", json={"name": "Budi Santoso", "phone": "081200000001"})

    assert "route=/customers" in caplog.text
    assert [value for value in ("Budi", "81200000001") if value in caplog.text] == []
