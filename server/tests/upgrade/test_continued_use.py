"""Phones that signed in to release 1.0 continue their work on the upgraded database."""

from uuid import uuid4

from tests.support.release import (
    ADMIN_HEADERS,
    CASHIER_HEADERS,
    DEVICES,
    load_release_file,
)
from tests.support.responses import get_success_body, list_values, pick_fields

RESPONSES = load_release_file("responses.json")
[OPEN_SHIFT] = [shift for shift in RESPONSES["/shifts"]["items"] if shift["status"] == "open"]
# The open shift's only sale: 195,000, of which 95,000 in cash and the rest by transfer.
SPLIT_SALE = RESPONSES["/transactions"]["items"][0]


def sell_haircut(client):
    haircut_line = SPLIT_SALE["lines"][0]
    line = {name: haircut_line[name] for name in ("serviceId", "unitPrice", "barberId")}
    body = {
        "clientId": str(uuid4()),
        "shiftId": OPEN_SHIFT["id"],
        "lines": [line | {"qty": 1}],
        "total": 55_000,
        "method": "cash",
        "amountPaid": 55_000,
    }
    return get_success_body(client.post("/transactions", json=body, headers=CASHIER_HEADERS))


def get_sales_by_method(client):
    params = {"from": "2025-03-04", "to": "2025-03-04", "branch": OPEN_SHIFT["branchId"]}
    response = client.get("/reports", params=params, headers=ADMIN_HEADERS)
    return dict(pick_fields(get_success_body(response)["salesByMethod"], "method", "salesTotal"))


def test_receipt_numbers_continue(upgraded_client):
    assert sell_haircut(upgraded_client)["receiptNo"] == "B1-20250304-0009"


def test_new_sale_adds_to_the_stored_report(upgraded_client):
    sell_haircut(upgraded_client)

    assert get_sales_by_method(upgraded_client) == {"cash": 150_000, "qris": 0, "transfer": 100_000}


def test_void_of_a_stored_sale_leaves_the_report_empty(upgraded_client):
    upgraded_client.post(
        f"/transactions/{SPLIT_SALE['id']}/void", json={"reason": "Twice"}, headers=ADMIN_HEADERS
    ).raise_for_status()

    assert get_sales_by_method(upgraded_client) == {"cash": 0, "qris": 0, "transfer": 0}


def test_stored_sync_cursor_pulls_a_new_sale(upgraded_client):
    sale = sell_haircut(upgraded_client)

    response = upgraded_client.get(
        "/sync", params={"since": DEVICES["cashierSyncCursor"]}, headers=CASHIER_HEADERS
    )

    assert sale["id"] in list_values(get_success_body(response)["transactions"], "id")


def test_pending_reviews_can_be_recorded(upgraded_client):
    reviews = [review for review in RESPONSES["/reviews"]["items"] if review["status"] == "pending"]

    responses = [
        upgraded_client.post(f"/reviews/{review['id']}/record", headers=ADMIN_HEADERS)
        for review in reviews
    ]

    assert [get_success_body(response)["status"] for response in responses] == ["recorded"] * 3
