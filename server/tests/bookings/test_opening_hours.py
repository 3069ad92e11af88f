from datetime import date, datetime

import pytest

from klimis.branches.opening_hours import OpeningPeriod, OpeningSchedule
from tests.support.bookings import build_hours
from tests.support.cases import load_cases, parametrize_cases
from tests.support.responses import get_error


def patch_hours(shop, hours):
    return shop.admin.patch(f"/branches/{shop.branch.id}", json={"openingHours": hours})


def test_branch_has_no_hours_by_default(shop, admin):
    assert admin.get(f"/branches/{shop.branch.id}").json()["openingHours"] == []


def test_new_branch_stores_its_hours(admin):
    hours = build_hours("09:00-11:30", "13:00-01:00", weekdays=[5])

    response = admin.post("/branches", json={"name": "Tebet", "openingHours": hours})

    assert response.json()["openingHours"] == hours


@pytest.mark.parametrize(
    "hours",
    [
        build_hours("09:00-13:00", "12:00-21:00"),
        build_hours("18:00-02:00", weekdays=[7]) + build_hours("01:00-09:00", weekdays=[1]),
    ],
    ids=["within a day", "from Sunday into Monday"],
)
def test_overlapping_periods_are_rejected(shop, hours):
    assert "overlap" in patch_hours(shop, hours).json()["details"]["fields"]["openingHours"]


@pytest.mark.parametrize(
    "hours", [build_hours("09:00-25:00"), build_hours("09:00-21:00", weekdays=[0])]
)
def test_impossible_time_or_weekday_is_rejected(shop, hours):
    assert get_error(patch_hours(shop, hours)) == (422, "invalid_input")


@parametrize_cases(load_cases("opening-hours-cases.json"))
def test_intervals_match_the_shared_cases(case):
    periods = list(map(OpeningPeriod.model_validate, case["openingHours"]))
    schedule = OpeningSchedule(periods, case["timeZone"])

    intervals = schedule.list_intervals(date.fromisoformat(case["date"]))

    assert intervals == [tuple(map(datetime.fromisoformat, pair)) for pair in case["expected"]]
