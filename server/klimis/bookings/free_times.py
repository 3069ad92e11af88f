"""The arithmetic of free times. It reads neither the database nor the clock."""

from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from klimis.branches.opening_hours import Interval, OpeningSchedule
from klimis.clock import get_business_date
from klimis.limits import MAX_BOOKING_DAYS_AHEAD, MAX_DURATION_MIN

GRID_STEP = timedelta(minutes=15)
# Every time zone's offset is a multiple of GRID_STEP, so this grid is each branch's too.
GRID_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class BarberCalendar:
    barber_id: UUID
    days_off: Collection[int]
    # Time off, and bookings in any branch.
    busy_intervals: Sequence[Interval]


def merge_adjacent_intervals(sorted_intervals: Iterable[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted_intervals:
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def list_working_intervals(
    schedule: OpeningSchedule, day: date, days_off: Collection[int]
) -> list[Interval]:
    """Return the intervals within which a booking of `day` must lie.

    Where the branch does not close between two days, a booking can continue into the later one.
    """
    days = [day + timedelta(days=offset) for offset in range(3)]
    return merge_adjacent_intervals(
        interval
        for working_day in days
        if working_day.isoweekday() not in days_off
        for interval in schedule.list_intervals(working_day)
    )


def is_free(
    interval: Interval, working_intervals: Iterable[Interval], busy_intervals: Iterable[Interval]
) -> bool:
    is_working = any(working.contains(interval) for working in working_intervals)
    return is_working and not any(busy.overlaps(interval) for busy in busy_intervals)


def iterate_grid_times(intervals: Iterable[Interval]) -> Iterator[datetime]:
    for start, end in intervals:
        grid_time = start + (GRID_ORIGIN - start) % GRID_STEP
        while grid_time < end:
            yield grid_time
            grid_time += GRID_STEP


def find_free_times(
    *,
    schedule: OpeningSchedule,
    day: date,
    duration: timedelta,
    calendars: Iterable[BarberCalendar],
    now: datetime,
) -> dict[datetime, list[UUID]]:
    """Map each start on `day` at which `duration` fits, in order, to the barbers who are free."""
    days_ahead = (day - get_business_date(now, schedule.time_zone)).days
    if days_ahead > MAX_BOOKING_DAYS_AHEAD or duration > timedelta(minutes=MAX_DURATION_MIN):
        return {}

    barber_ids_by_start: dict[datetime, list[UUID]] = {
        start: [] for start in iterate_grid_times(schedule.list_intervals(day)) if start >= now
    }
    for calendar in calendars:
        working_intervals = list_working_intervals(schedule, day, calendar.days_off)
        for start, barber_ids in barber_ids_by_start.items():
            interval = Interval(start, start + duration)
            if is_free(interval, working_intervals, calendar.busy_intervals):
                barber_ids.append(calendar.barber_id)
    return {start: barber_ids for start, barber_ids in barber_ids_by_start.items() if barber_ids}
