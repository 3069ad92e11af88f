from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from klimis.branches.models import Branch
from klimis.clock import MIN_DEVICE_TIME
from tests.support import attendance
from tests.support.corrections import refund_items
from tests.support.queue import add_ticket, change_ticket
from tests.support.reports import get_report
from tests.support.responses import get_success_body
from tests.support.sales import backdate_shift, build_line, close_shift, open_shift, record_sale

NOW = datetime(2027, 1, 9, 15, 20, tzinfo=ZoneInfo("Asia/Jakarta"))
LAST_WEEK = NOW - timedelta(weeks=1)
MINUTE = timedelta(minutes=1)


@pytest.fixture(autouse=True)
def move_clock(time_machine):
    def move_to(instant):
        time_machine.move_to(instant.timestamp())

    move_to(NOW)
    return move_to


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


def get_today(shop, **params):
    return get_success_body(shop.admin.get("/reports/today", params=params))


def test_compares_with_last_week_until_the_same_minute(shop, create_sale):
    for created_at in (LAST_WEEK - 60 * MINUTE, LAST_WEEK - MINUTE, LAST_WEEK + MINUTE, NOW):
        create_sale(createdAt=created_at)

    today = get_today(shop)

    assert (today["salesTotal"], today["lastWeekSalesTotal"]) == (50_000, 100_000)


def test_hours_hold_the_whole_of_last_weeks_day(shop, create_sale):
    create_sale(createdAt=LAST_WEEK.replace(hour=20))

    assert get_today(shop)["hours"][20]["lastWeekSalesTotal"] == 50_000


def test_branch_past_its_midnight_starts_a_new_day(shop, admin, haircut, barber, move_clock):
    branch = shop.add_branch(time_zone="Asia/Jayapura")
    branch_shift = open_shift(admin, branch, openedAt=MIN_DEVICE_TIME)
    record_sale(admin, branch_shift, [build_line(haircut, barber, qty=2)])
    move_clock(NOW.replace(hour=22))
    record_sale(admin, branch_shift, [build_line(haircut, barber)])

    assert [row["salesTotal"] for row in get_today(shop)["branches"]] == [0, 50_000]


def test_branch_shows_who_is_in_and_who_waits(shop, cashier, barber):
    shop.update_record(Branch, shop.branch.id, **attendance.BRANCH_COORDINATES)
    attendance.post_clock(barber, "in", shop.branch).raise_for_status()
    add_ticket(cashier, shop.branch)

    [branch] = get_today(shop)["branches"]

    assert [person["name"] for person in branch["presentStaff"]] == ["Dimas"]
    assert branch["waitingCount"] == 1


def test_called_ticket_is_not_waiting(shop, cashier, barber):
    change_ticket(cashier, add_ticket(cashier, shop.branch), status="called", barberId=barber.id)

    [branch] = get_today(shop)["branches"]

    assert branch["waitingCount"] == 0


@pytest.mark.parametrize(("minutes", "expected"), [(29, False), (31, True)])
def test_sync_of_an_open_drawer_is_old_after_half_an_hour(
    shop, admin, cashier, shift, move_clock, minutes, expected
):
    cashier.get("/sync")
    move_clock(NOW + minutes * MINUTE)
    admin.get("/sync")

    assert get_today(shop)["branches"][0]["isSyncOld"] is expected


def test_sync_of_a_closed_branch_is_not_old(shop, cashier, shift, create_sale, move_clock):
    create_sale()
    close_shift(cashier, shift, counted_cash=150_000)
    cashier.get("/sync")
    move_clock(NOW + 60 * MINUTE)

    assert get_today(shop)["branches"][0]["isSyncOld"] is False


def test_counts_the_flags_and_lists_the_latest(shop, create_sale):
    for _ in range(4):
        create_sale(manualDiscount=50_000, total=0)

    today = get_today(shop)

    assert (today["flagCount"], len(today["latestFlags"])) == (4, 3)


def test_month_is_compared_with_the_same_dates_until_the_same_minute(shop, create_sale):
    last_month = NOW.replace(year=2026, month=12)
    create_sale(createdAt=last_month - MINUTE)
    create_sale(createdAt=last_month + MINUTE, manualDiscount=5_000, total=45_000)

    previous = get_report(shop, likeForLike=True, **{"from": "2027-01-01"})["previousPeriod"]

    assert (previous["fromDate"], previous["toDate"]) == ("2026-12-01", "2026-12-09")
    assert (previous["salesTotal"], previous["transactionCount"]) == (50_000, 1)
    assert (previous["commissionTotal"], previous["discountTotal"]) == (20_000, 0)


def test_comparison_ignores_a_refund_after_the_same_minute(shop, admin, create_sale, move_clock):
    sale = create_sale()
    move_clock(NOW + 10 * MINUTE)
    refund_items(admin, sale)
    move_clock(NOW + timedelta(weeks=1) + 5 * MINUTE)

    previous = get_report(shop, likeForLike=True)["previousPeriod"]

    assert (previous["salesTotal"], previous["commissionTotal"]) == (50_000, 20_000)
    assert get_today(shop)["lastWeekSalesTotal"] == 50_000


def test_counts_new_and_returning_customers_once_each(shop, admin, customer, create_sale):
    create_sale(customerId=customer.id, createdAt=LAST_WEEK)
    new_customer = shop.add_customer(name="Fajar")
    for customer_id in (customer.id, new_customer.id, new_customer.id, None, None, None):
        create_sale(customerId=customer_id)

    response = admin.get("/reports/customers", params={"from": shop.today, "to": shop.today})

    assert response.json() == {"newCount": 1, "returningCount": 1, "walkInCount": 3}
