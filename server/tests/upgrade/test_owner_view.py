from collections import Counter

import pytest

from tests.support.release import ADMIN_HEADERS
from tests.support.responses import get_success_body


@pytest.fixture
def list_items(shared_client):
    def list_upgraded_items(path, **params):
        response = shared_client.get(path, params={"limit": 200} | params, headers=ADMIN_HEADERS)
        return get_success_body(response)["items"]

    return list_upgraded_items


def test_pending_reviews_need_a_look(list_items):
    expected = {review["id"] for review in list_items("/reviews", status="pending")}

    flags = list_items("/activity", flaggedOnly=True)

    assert {flag["recordId"] for flag in flags} == expected != set()


def test_upgrade_itself_logs_no_change(list_items):
    assert {event["type"] for event in list_items("/activity")} == {"pending_review"}


def test_customers_have_their_past_spending(list_items):
    expected = Counter()
    for sale in list_items("/transactions", status="paid"):
        if sale["customerId"]:
            expected[sale["customerId"]] += sale["total"]

    totals = Counter({row["id"]: row["totalSpent"] for row in list_items("/customers")})

    assert totals == expected != Counter()
