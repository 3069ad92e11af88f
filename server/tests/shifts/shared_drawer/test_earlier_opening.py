"""A colleague's offline opening and sale precede a shared shift, and arrive after its close."""

import pytest
from sqlalchemy import update

from klimis.shifts.models import Shift
from tests.support.responses import pick_fields
from tests.support.reviews import record_review, upload_review
from tests.support.sales import build_sale, build_shift_opening, close_shift, get_shift, open_shift


@pytest.fixture
def closed_shift(shared_branch, cashier, colleague, get_past_time):
    """The cashier found 120,000 in the drawer at 10:00, and counted the same at 17:00."""
    shift = open_shift(cashier, shared_branch, opening_cash=120_000, openedAt=get_past_time(10))
    return close_shift(cashier, shift, counted_cash=120_000, closedAt=get_past_time(17))


@pytest.fixture(params=[{"isShared": True}, {}], ids=["current app", "release 1.0"])
def send_opening(request, shared_branch, colleague, get_past_time):
    """Return a function that sends the colleague's opening of 70,000 at 08:00."""
    opening = build_shift_opening(
        shared_branch, opening_cash=70_000, openedAt=get_past_time(8), **request.param
    )
    return lambda: colleague.post("/shifts/open", json=opening)


@pytest.fixture
def merged_shift(admin, shared_branch, colleague, closed_shift, send_opening, lines, get_past_time):
    """The colleague's cash sale of 50,000 at 09:00 is recorded from review."""
    send_opening()
    sale = build_sale(closed_shift, lines, createdAt=get_past_time(9))
    record_review(admin, upload_review(colleague, shared_branch, "sale", sale))
    return get_shift(admin, closed_shift)


def test_sale_between_the_openings_is_counted_once(merged_shift):
    assert merged_shift["adjustedSummary"]["cashDifference"] == 0


def test_earlier_opening_cash_applies(merged_shift):
    assert merged_shift["openingCash"] == 70_000


def test_closing_figures_are_kept(closed_shift, merged_shift):
    assert merged_shift["summary"] == closed_shift["summary"]


def test_earlier_opening_is_an_adjustment(merged_shift):
    adjustments = pick_fields(merged_shift["adjustments"], "kind", "cashAmount")

    assert adjustments == [("opening", -50_000), ("sale", 50_000)]


def test_opening_alone_updates_the_expected_cash(admin, closed_shift, send_opening):
    send_opening()

    assert get_shift(admin, closed_shift)["adjustedSummary"]["expectedCash"] == 70_000


def test_retried_opening_changes_nothing(admin, merged_shift, send_opening):
    send_opening()

    assert get_shift(admin, merged_shift) == merged_shift


def test_only_an_earlier_opening_replaces_the_opening_cash(admin, closed_shift):
    with admin.open_sql_session() as session:
        result = session.execute(update(Shift).values(opening_cash=0, sync_version=0))

    assert result.rowcount == 0
