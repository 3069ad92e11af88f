import re

import pytest

from klimis.roles import Role
from tests.support.queue import add_ticket


def list_offered_times(site, haircut, **query):
    page = site.get_page(service=str(haircut.id), date=str(site.calendar.get_date()), **query)
    return re.findall("<time>(.+?)</time>", page.text)


def test_lists_hours_with_breaks_and_closed_days(admin, site):
    site.calendar.set_hours(admin, "09:00-12:00", "13:00-21:00", weekdays=[1])

    assert "WIB Monday 09:00 \u2013 12:00 13:00 \u2013 21:00 Tuesday Closed" in site.get_text()


def test_says_when_the_branch_is_closed(admin, site):
    weekday = site.calendar.get_date(days_ahead=3).isoweekday()
    site.calendar.set_hours(admin, "09:00-21:00", weekdays=[weekday])

    assert "Walk in now Closed now" in site.get_text()


def test_shows_the_price_of_the_branch(shop, admin, site, haircut):
    branch_prices = [{"branchId": shop.branch.id, "price": 60_000}]
    admin.patch(f"/services/{haircut.id}", json={"branchPrices": branch_prices})

    assert "Haircut 30 min · Rp60.000" in site.get_text()


def test_price_that_depends_on_the_barber_is_a_minimum(shop, admin, site, haircut):
    senior = shop.add_member(Role.BARBER, name="Rizky")
    barber_prices = [{"staffId": senior.id, "price": 70_000}]
    admin.patch(f"/services/{haircut.id}", json={"barberPrices": barber_prices})

    assert "from Rp50.000" in site.get_text()
    assert "30 min · Rp70.000" in site.get_text(barber=str(senior.id))


def test_omits_products_and_archived_services(shop, site):
    shop.add_product(name="Pomade")
    shop.add_service(name="Perm", archived=True)

    assert not re.search("Pomade|Perm", site.get_text())


def test_offers_only_free_times(admin, site, haircut):
    site.calendar.set_hours(admin, "10:00-11:30")
    site.calendar.add_booking("10:30")

    assert list_offered_times(site, haircut) == ["10:00", "11:00"]


def test_time_after_midnight_names_its_weekday(admin, site, haircut):
    site.calendar.set_hours(admin, "23:30-00:30")

    text = site.get_text(service=str(haircut.id), date=str(site.calendar.get_date()))

    assert f"23:45 00:00 {site.calendar.get_date(days_ahead=2):%A}" in text


def test_offers_no_times_unless_the_owner_allows_booking(site, haircut):
    site.update_branch(allowsOnlineBooking=False)

    assert list_offered_times(site, haircut) == []


def test_ignores_choices_that_are_not_on_offer(site, haircut):
    text = site.get_text(service=[str(haircut.id), "x"], barber="x", date="2020-13-01")

    assert "Any barber" in text


def test_is_available_in_indonesian(site):
    assert "Jam buka" in site.get_text(lang="id")


def test_escapes_the_text_that_the_shop_entered(shop, admin, site):
    markup = '"><img src=x>'
    admin.patch("/business", json={"name": markup})
    site.update_branch(name=markup, address=markup)
    barber = shop.add_member(Role.BARBER, name=markup)
    service = shop.add_service(name=markup)
    ticket = add_ticket(admin, shop.branch, barberId=barber.id, startsNow=True)

    for suffix in ("", "/display", f"/ticket/{ticket['publicToken']}"):
        html = site.get_page(suffix, service=str(service.id)).text
        assert "&lt;img src=x&gt;" in html
        assert "<img src=x>" not in html


@pytest.mark.parametrize(("suffix", "expected"), [("", []), ("/display", ["'self'"])])
def test_policy_allows_only_a_live_page_its_own_script(site, suffix, expected):
    policy = site.get_page(suffix).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none';")
    assert re.findall("script-src ([^;]+)", policy) == expected
