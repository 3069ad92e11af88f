from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from klimis.pages import online_bookings
from tests.support.sync import pull_page


def test_phone_is_limited_in_any_notation(site, monkeypatch):
    monkeypatch.setattr(online_bookings, "MAX_PHONE_BOOKING_COUNT", 1)
    site.post_booking("10:00", phone="0812-3456-7890")

    assert site.post_booking("11:00", phone="+62 812 3456 7890").status_code == 429
    assert site.post_booking("11:00", phone="0813-0000-0001").status_code == 200


def test_client_address_is_limited(app, site, monkeypatch):
    monkeypatch.setattr(online_bookings, "MAX_ADDRESS_BOOKING_COUNT", 1)
    site.client = TestClient(app, client=("203.0.113.7", 50_000))
    site.post_booking("10:00")

    assert site.post_booking("11:00", phone="0813-0000-0001").status_code == 429


def test_branch_is_limited(site, monkeypatch):
    monkeypatch.setattr(online_bookings, "MAX_BRANCH_BOOKING_COUNT", 1)
    site.post_booking("10:00")

    response = site.post_booking("11:00", phone="0813-0000-0001")

    assert "cannot take more online bookings today" in response.text


def test_retry_at_the_limit_still_shows_the_booking(site, monkeypatch):
    monkeypatch.setattr(online_bookings, "MAX_PHONE_BOOKING_COUNT", 1)
    nonce = str(uuid4())
    url = site.post_booking(nonce=nonce).url

    assert site.post_booking(nonce=nonce).url == url


@pytest.mark.parametrize("limit_name", ["MAX_PHONE_BOOKING_COUNT", "MAX_BRANCH_BOOKING_COUNT"])
def test_shop_lifts_a_block_by_cancelling_the_booking(site, cashier, monkeypatch, limit_name):
    monkeypatch.setattr(online_bookings, limit_name, 1)
    site.post_booking("10:00")
    [booking] = pull_page(cashier)["bookings"]

    site.calendar.update_booking(booking, status="cancelled")

    assert site.post_booking("11:00").status_code == 200


def test_booking_by_staff_does_not_count(site, monkeypatch):
    monkeypatch.setattr(online_bookings, "MAX_BRANCH_BOOKING_COUNT", 1)
    site.calendar.add_booking("10:00")

    assert site.post_booking("11:00").status_code == 200


def test_cancelled_booking_counts_as_a_submission(client, site, monkeypatch):
    monkeypatch.setattr(online_bookings, "MAX_BRANCH_SUBMISSION_COUNT", 1)
    client.post(site.post_booking("10:00").url)

    assert site.post_booking("11:00").status_code == 429


@pytest.mark.parametrize(
    ("haircut_count", "expected"), [(8, "You are booked"), (9, "can last up to 4 hours")]
)
def test_duration_is_limited(site, haircut, haircut_count, expected):
    assert expected in site.post_booking(serviceIds=[str(haircut.id)] * haircut_count).text


def test_single_service_can_exceed_the_duration_limit(site, monkeypatch):
    monkeypatch.setattr(online_bookings, "MAX_BOOKING_HOURS", 0)

    assert site.post_booking().status_code == 200
