"""Three phones each use the drawer in turn, and their openings and closes arrive in any order."""

from dataclasses import dataclass, field

import pytest

from tests.support.responses import get_success_body, pick_fields
from tests.support.reviews import list_reviews, record_review
from tests.support.sales import (
    build_cash_movement,
    build_shift_opening,
    close_shift,
    get_shift,
    open_shift,
)
from tests.support.shared_drawer import set_shared_drawer

# The opening cash, the cash out and the difference of each shift.
SEPARATED_SHIFTS = [(70_000, 1_000, 0), (150_000, 2_000, 0), (300_000, 4_000, 0)]


@dataclass
class Phone:
    """Its shift lasts two hours. It runs release 1.0 unless `opening_fields` say otherwise."""

    opening_hour: int
    opening_cash: int
    cash_out: int
    opening_fields: dict = field(default_factory=dict)
    # The shift that the server named in its response to the opening.
    shift_id: str | None = None


@pytest.fixture
def phones():
    return {
        "morning": Phone(opening_hour=7, opening_cash=70_000, cash_out=1_000),
        "noon": Phone(opening_hour=11, opening_cash=150_000, cash_out=2_000),
        "evening": Phone(opening_hour=15, opening_cash=300_000, cash_out=4_000),
    }


@pytest.fixture
def send_opening(shop, cashier, get_past_time):
    def post_opening(phone):
        opened_at = get_past_time(phone.opening_hour)
        opening = build_shift_opening(
            shop.branch, opening_cash=phone.opening_cash, openedAt=opened_at, **phone.opening_fields
        )
        body = cashier.post("/shifts/open", json=opening).json()
        phone.shift_id = body.get("id") or body["details"]["shiftId"]

    return post_opening


@pytest.fixture
def send_cash_out(cashier, upload_entry, get_past_time):
    def post_cash_out(phone):
        created_at = get_past_time(phone.opening_hour)
        movement = build_cash_movement(amount=phone.cash_out, createdAt=created_at)
        if cashier.post(f"/shifts/{phone.shift_id}/cash-movements", json=movement).is_error:
            upload_entry("cash_movement", movement | {"shiftId": phone.shift_id})

    return post_cash_out


@pytest.fixture
def send_events(cashier, phones, send_opening, send_cash_out, get_past_time):
    """A phone's first mention sends its opening and its cash out, and the second its close."""

    def send_next_entries(names):
        for name in names.split():
            phone = phones[name]
            if phone.shift_id is None:
                send_opening(phone)
                send_cash_out(phone)
            else:
                close_shift(
                    cashier,
                    {"id": phone.shift_id},
                    counted_cash=phone.opening_cash - phone.cash_out,
                    closedAt=get_past_time(phone.opening_hour + 2),
                )

    return send_next_entries


@pytest.fixture
def record_reviews(admin):
    def record_pending_reviews():
        for review in list_reviews(admin, status="pending"):
            record_review(admin, review)

    return record_pending_reviews


def list_adjusted_figures(admin):
    shifts = get_success_body(admin.get("/shifts"))["items"]
    rows = [shift | shift["adjustedSummary"] for shift in reversed(shifts)]
    return pick_fields(rows, "openingCash", "cashOutTotal", "cashDifference")


@pytest.mark.parametrize("is_shared", [False, True], ids=["personal", "shared"])
@pytest.mark.parametrize(
    "order",
    [
        "evening morning evening noon noon morning",
        "evening morning evening noon morning noon",
        "evening evening morning noon morning noon",
        "morning noon evening noon morning evening",
    ],
)
def test_each_phone_gets_a_balanced_shift(
    shop, admin, send_events, record_reviews, is_shared, order
):
    set_shared_drawer(shop, is_shared=is_shared)

    send_events(order)
    record_reviews()

    assert list_adjusted_figures(admin) == SEPARATED_SHIFTS


def test_finished_shift_of_the_current_app_is_separated_from_a_closed_shared_shift(
    shop, admin, phones, send_events, record_reviews, get_past_time
):
    set_shared_drawer(shop, is_shared=True)
    phones["noon"].opening_fields = {"isShared": True, "closedAt": get_past_time(13)}

    send_events("evening morning evening noon noon morning")
    record_reviews()

    assert list_adjusted_figures(admin) == SEPARATED_SHIFTS


def test_entry_recorded_before_its_close_arrives_reaches_its_own_shift(
    shop, admin, send_events, record_reviews
):
    set_shared_drawer(shop, is_shared=True)
    send_events("evening evening noon morning")
    record_reviews()

    send_events("morning noon")

    assert list_adjusted_figures(admin) == SEPARATED_SHIFTS


def test_openings_after_a_close_never_change_its_closing_figures(shop, admin, phones, send_events):
    set_shared_drawer(shop, is_shared=True)
    send_events("evening evening")
    evening = get_shift(admin, {"id": phones["evening"].shift_id})

    send_events("morning noon morning")

    assert get_shift(admin, evening)["summary"] == evening["summary"]


def test_closed_shift_begins_with_the_first_opening_that_is_still_merged(
    shop, admin, phones, send_events
):
    set_shared_drawer(shop, is_shared=True)

    send_events("evening evening morning noon morning")

    assert get_shift(admin, {"id": phones["evening"].shift_id})["openingCash"] == 150_000


def test_separation_removes_the_adjustment_of_an_earlier_opening(shop, admin, phones, send_events):
    set_shared_drawer(shop, is_shared=True)

    send_events("evening evening morning morning")

    assert get_shift(admin, {"id": phones["evening"].shift_id})["adjustments"] == []


def test_retried_opening_finds_the_shift_that_an_admin_closed(
    admin, phones, send_events, send_opening
):
    send_events("evening morning noon")
    close_shift(admin, {"id": phones["evening"].shift_id}, reason="The phone is offline")

    send_opening(phones["noon"])

    assert phones["noon"].shift_id == phones["evening"].shift_id


def test_retried_opening_finds_the_shift_that_the_next_day_left_uncounted(
    shop, cashier, phones, send_events, send_opening
):
    send_events("evening morning noon")
    open_shift(cashier, shop.branch)

    send_opening(phones["noon"])

    assert phones["noon"].shift_id == phones["evening"].shift_id
