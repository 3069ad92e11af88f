from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.concurrency import run_concurrently
from tests.support.pages import extract_text
from tests.support.sync import pull_page


def list_bookings(member):
    return pull_page(member)["bookings"]


def test_booking_leads_to_its_private_page(site):
    assert "You are booked 10:00" in extract_text(site.post_booking("10:00"))


def test_booking_reaches_the_devices_of_the_shop(site, cashier):
    site.post_booking()

    [booking] = list_bookings(cashier)

    assert (booking["name"], booking["phone"]) == ("Rudi", "+6281234567890")
    assert booking["isOnline"] is True


def test_private_page_shows_no_name_or_phone(site):
    text = extract_text(site.post_booking())

    assert "Rudi" not in text
    assert "3456" not in text


def test_phone_of_a_customer_neither_links_nor_changes_them(shop, site, cashier):
    customer = shop.add_customer(phone="+6281234567890")
    page = pull_page(cashier)

    site.post_booking(customerId=str(customer.id))

    changes = pull_page(cashier, page)
    assert (changes["customers"], changes["bookings"][0]["customerId"]) == ([], None)


def test_double_submission_books_once(shop, site, cashier):
    shop.add_member(Role.BARBER, name="Rizky")

    responses = run_concurrently([partial(site.post_booking, nonce=str(uuid4()))] * 2)

    assert responses[0].url == responses[1].url
    assert len(list_bookings(cashier)) == 1


def test_two_visitors_cannot_take_one_time(site):
    responses = run_concurrently([site.post_booking] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_taken_time_keeps_what_was_typed(site):
    site.calendar.add_booking("10:00")

    assert 'value="0812-3456-7890"' in site.post_booking("10:00").text


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", " "), ("name", "x" * 101), ("name", "a\0"), ("phone", ""), ("phone", "12")],
)
def test_invalid_field_gets_its_own_message(site, field_name, value):
    response = site.post_booking(**{field_name: value})

    assert response.status_code == 422
    assert f'id="{field_name}-error"' in response.text


def test_missing_time_is_explained(site):
    assert "Choose a service and a time." in site.post_booking(startsAt="").text


def test_barber_of_another_business_cannot_be_booked(site, other_shop):
    response = site.post_booking(barberId=str(other_shop.add_member(Role.BARBER, name="Eko").id))

    assert "no longer available" in response.text


def test_booking_needs_the_permission_of_the_owner(site, cashier):
    site.update_branch(allowsOnlineBooking=False)

    assert "not taking online bookings" in site.post_booking().text
    assert list_bookings(cashier) == []


def test_private_link_cancels_the_booking(client, site, cashier):
    response = client.post(site.post_booking().url)

    assert "This booking is cancelled" in response.text
    assert list_bookings(cashier)[0]["status"] == "cancelled"


def test_booking_that_has_arrived_cannot_be_cancelled(client, site, cashier):
    url = site.post_booking().url
    site.calendar.update_booking(list_bookings(cashier)[0], status="arrived")

    assert "You have checked in" in client.post(url).text


def test_past_booking_cannot_be_cancelled(client, site):
    url = site.post_booking().url

    with time_machine.travel(get_current_time() + timedelta(days=2)):
        assert "cancelled" not in extract_text(client.post(url))


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_id_of_a_booking_does_not_open_it(client, site, cashier, method):
    site.post_booking()
    [booking] = list_bookings(cashier)

    assert client.request(method, f"{site.path}/booking/{booking['id']}").status_code == 404
