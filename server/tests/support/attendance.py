from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from tests.support.responses import get_success_body

BRANCH_COORDINATES = {"lat": -6.2607, "lng": 106.8137}
METERS_PER_DEGREE_OF_LATITUDE = 111_195
OPENING_TIME = datetime(2025, 3, 3, 9, tzinfo=ZoneInfo("Asia/Jakarta"))


def post_clock(member, action, branch, *, distance_m=0, **fields):
    """Clock in or out from `distance_m` meters north of `BRANCH_COORDINATES`."""
    body = {
        "action": action,
        "branchId": branch.id,
        "lat": BRANCH_COORDINATES["lat"] + distance_m / METERS_PER_DEGREE_OF_LATITUDE,
        "lng": BRANCH_COORDINATES["lng"],
    }
    return member.post("/attendance/clock", json=body | fields)


def record_work_period(member, branch, clock, *, hours):
    """Clock in, advance `clock` by `hours`, clock out, and return the record."""
    post_clock(member, "in", branch).raise_for_status()
    clock.shift(timedelta(hours=hours))
    return get_success_body(post_clock(member, "out", branch))


def list_records(member, **filters):
    return get_success_body(member.get("/attendance", params=filters))["items"]


def build_missed_day(member, branch, **fields):
    """Return the body of an 8-hour record on the day before `OPENING_TIME`."""
    return {
        "id": uuid4(),
        "staffId": member.id,
        "branchId": branch.id,
        "clockIn": "2025-03-02T09:00:00+07:00",
        "clockOut": "2025-03-02T17:00:00+07:00",
        "reason": "Phone was broken",
    } | fields


def add_day(admin, member, branch, day):
    """Record that `member` attended on `day`, in the hour before `OPENING_TIME`'s time of day."""
    times = {"clockIn": f"{day}T08:00:00+07:00", "clockOut": f"{day}T08:30:00+07:00"}
    body = build_missed_day(member, branch, **times)
    return get_success_body(admin.post("/attendance", json=body))
