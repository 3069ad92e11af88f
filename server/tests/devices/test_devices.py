from datetime import timedelta

import time_machine

from klimis.clock import get_current_time
from tests.support.counter import build_device
from tests.support.responses import get_error, list_all_items, pick_fields
from tests.support.shop import PASSWORD
from tests.support.sync import pull_page


def revoke_device(admin, counter):
    admin.delete(f"/devices/{counter.device['id']}").raise_for_status()


def test_repeated_creation_returns_the_same_token(shop, admin):
    body = build_device(shop.branch)
    first_response = admin.post("/devices", json=body)

    response = admin.post("/devices", json=body)

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_archived_branch_gets_no_counter(shop, admin):
    response = admin.post("/devices", json=build_device(shop.add_branch(archived=True)))

    assert get_error(response)[1] == "branch_archived"


def test_token_does_not_expire(counter):
    with time_machine.travel(get_current_time() + timedelta(days=3_650)):
        assert counter.get("/sync").status_code == 200


def test_token_outlives_the_session_of_its_admin(admin, counter):
    admin.post("/auth/logout")

    assert counter.get("/sync").status_code == 200


def test_revoked_token_is_unauthenticated(admin, counter, operator):
    revoke_device(admin, counter)

    assert [counter.get("/sync").status_code, operator.get("/customers").status_code] == [401, 401]


def test_revoked_id_cannot_be_registered_again(shop, admin, counter):
    revoke_device(admin, counter)

    response = admin.post("/devices", json=build_device(shop.branch, id=counter.device["id"]))

    assert get_error(response) == (409, "device_revoked")


def test_list_omits_a_revoked_device(admin, counter):
    revoke_device(admin, counter)

    assert list_all_items(admin, "/devices") == []


def test_deleting_the_business_revokes_its_counters(admin, counter):
    admin.post("/auth/delete-account", json={"password": PASSWORD, "businessName": "Pangkas Senja"})

    assert counter.get("/sync").status_code == 401


def test_list_shows_the_last_sync_and_the_unsent_count(admin, counter):
    now = get_current_time().replace(microsecond=0)
    with time_machine.travel(now, tick=False):
        counter.get("/sync", params={"unsentCount": 3})

    assert pick_fields(list_all_items(admin, "/devices"), "lastSyncedAt", "unsentCount") == [
        (f"{now:%Y-%m-%dT%H:%M:%SZ}", 3)
    ]


def test_recording_a_sync_causes_no_further_pull(counter):
    page = pull_page(counter)

    assert pull_page(counter, page)["cursor"] == page["cursor"]


def test_counter_pulls_its_changed_idle_time(admin, counter):
    page = pull_page(counter)

    admin.patch(f"/devices/{counter.device['id']}", json={"idleLockMinutes": None})

    assert pull_page(counter, page)["counter"]["device"]["idleLockMinutes"] is None
