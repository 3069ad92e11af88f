from datetime import timedelta

import pytest
import time_machine

from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.responses import get_error, get_success_body
from tests.support.sales import build_line
from tests.support.terms import set_barber_terms, update_service

PRICE_MISMATCH = (422, "price_mismatch")


@pytest.fixture
def post_haircut(post_sale, haircut, barber):
    def post(unit_price, line_barber=barber):
        return post_sale(lines=[build_line(haircut, line_barber, unitPrice=unit_price)])

    return post


def get_missed_price(response):
    return get_success_body(response)["lines"][0]["missedPrice"]


def test_barbers_price_outranks_the_branchs(shop, admin, haircut, barber, post_haircut):
    update_service(admin, haircut, branchPrices=[{"branchId": shop.branch.id, "price": 60_000}])
    set_barber_terms(admin, haircut, barber, price=75_000)

    assert get_missed_price(post_haircut(75_000)) is None


def test_barbers_price_is_rejected_for_a_colleague(shop, admin, haircut, barber, post_haircut):
    set_barber_terms(admin, haircut, barber, price=75_000)

    response = post_haircut(75_000, shop.add_member(Role.BARBER, name="Rizky"))

    assert get_error(response) == PRICE_MISMATCH


def test_general_price_of_a_1_0_phone_is_accepted_and_marked(admin, haircut, barber, post_haircut):
    with time_machine.travel(get_current_time() - timedelta(days=60)):
        set_barber_terms(admin, haircut, barber, price=75_000)

    assert get_missed_price(post_haircut(50_000)) == 75_000


def test_replaced_barbers_price_is_accepted_and_marked(admin, haircut, barber, post_haircut):
    set_barber_terms(admin, haircut, barber, price=75_000)
    set_barber_terms(admin, haircut, barber, price=80_000)

    assert get_missed_price(post_haircut(75_000)) == 80_000


@pytest.mark.parametrize("unit_price", [50_000, 50_001, 400_000])
def test_open_price_is_accepted_from_the_listed_price(admin, haircut, post_haircut, unit_price):
    update_service(admin, haircut, isOpenPrice=True)

    assert get_missed_price(post_haircut(unit_price)) is None


def test_open_price_below_the_listed_price_is_rejected(admin, haircut, post_haircut):
    update_service(admin, haircut, isOpenPrice=True)

    assert get_error(post_haircut(49_999)) == PRICE_MISMATCH


def test_open_price_below_the_barbers_price_is_rejected(admin, haircut, barber, post_haircut):
    with time_machine.travel(get_current_time() - timedelta(days=31)):
        update_service(admin, haircut, isOpenPrice=True)
        set_barber_terms(admin, haircut, barber, price=75_000)

    assert get_error(post_haircut(60_000)) == PRICE_MISMATCH


def test_open_price_of_an_offline_phone_is_marked_after_it_ended(admin, haircut, post_haircut):
    update_service(admin, haircut, isOpenPrice=True)
    update_service(admin, haircut, isOpenPrice=False)

    assert get_missed_price(post_haircut(90_000)) == 50_000


def test_open_price_is_rejected_30_days_after_it_ended(admin, haircut, post_haircut):
    with time_machine.travel(get_current_time() - timedelta(days=31)):
        update_service(admin, haircut, isOpenPrice=True)
        update_service(admin, haircut, isOpenPrice=False)

    assert get_error(post_haircut(90_000)) == PRICE_MISMATCH
