"""Compares `find_free_times` with a check of every single minute."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from klimis.bookings.free_times import BarberCalendar, find_free_times
from klimis.branches.opening_hours import Interval, OpeningPeriod, OpeningSchedule

DAY_MINUTES = 24 * 60
# The brute-force check counts minutes from this date's midnight.
SUNDAY = date(2027, 1, 10)
WEEKDAYS = (7, 1, 2)
TIME_ZONES = ("Asia/Jakarta", "Asia/Jayapura", "Asia/Kathmandu")


def generate_minutes(first_minute, last_minute):
    """Multiples of 5, so that boundaries often coincide with each other and with the grid."""
    return st.integers(first_minute // 5, last_minute // 5).map(lambda count: count * 5)


@st.composite
def generate_periods(draw):
    """Ranges of minutes that do not overlap. They can touch, and can pass midnight."""
    periods = []
    start = draw(generate_minutes(0, DAY_MINUTES - 5))
    while start < len(WEEKDAYS) * DAY_MINUTES and len(periods) < 5:
        end = start + draw(generate_minutes(5, DAY_MINUTES))
        periods.append(range(start, end))
        start = end + draw(st.just(0) | generate_minutes(5, 600))
    return periods


BUSY_RANGES = st.builds(
    lambda start, length: range(start, start + length),
    generate_minutes(-120, 2 * DAY_MINUTES),
    generate_minutes(5, 240),
)
BARBERS = st.dictionaries(
    st.uuids(),
    st.tuples(st.sets(st.sampled_from([*WEEKDAYS, 3, 4]), max_size=2), st.lists(BUSY_RANGES)),
    min_size=1,
    max_size=3,
)


def get_weekday(period):
    return WEEKDAYS[period.start // DAY_MINUTES]


def format_minute(minute):
    return f"{minute // 60 % 24:02}:{minute % 60:02}"


def build_schedule(periods, time_zone):
    opening_periods = [
        OpeningPeriod(
            weekday=get_weekday(period),
            opens_at=format_minute(period.start),
            closes_at=format_minute(period.stop),
        )
        for period in periods
    ]
    return OpeningSchedule(opening_periods, time_zone)


def find_by_brute_force(periods, barbers, duration, now):
    starts = [minute for period in periods if period.start < DAY_MINUTES for minute in period]
    barber_ids_by_start = {}
    for barber_id, (days_off, busy_ranges) in barbers.items():
        working_periods = [period for period in periods if get_weekday(period) not in days_off]
        free_minutes = set().union(*working_periods).difference(*busy_ranges)
        for start in starts:
            is_offered = start % 15 == 0 and start >= now
            if is_offered and free_minutes.issuperset(range(start, start + duration)):
                barber_ids_by_start.setdefault(start, []).append(barber_id)
    return sorted(barber_ids_by_start.items())


@settings(max_examples=300)
@given(
    periods=generate_periods(),
    barbers=BARBERS,
    duration=generate_minutes(5, 180) | st.integers(1, DAY_MINUTES),
    now=st.just(-1) | generate_minutes(0, DAY_MINUTES + 120),
    time_zone=st.sampled_from(TIME_ZONES),
)
def test_free_times_equal_those_of_a_brute_force_check(periods, barbers, duration, now, time_zone):
    def get_instant(minute):
        return datetime.combine(SUNDAY, time(), ZoneInfo(time_zone)) + timedelta(minutes=minute)

    def build_interval(minutes):
        return Interval(get_instant(minutes.start), get_instant(minutes.stop))

    free_times = find_free_times(
        schedule=build_schedule(periods, time_zone),
        day=SUNDAY,
        duration=timedelta(minutes=duration),
        calendars=[
            BarberCalendar(barber_id, days_off, list(map(build_interval, busy_ranges)))
            for barber_id, (days_off, busy_ranges) in barbers.items()
        ],
        now=get_instant(now),
    )

    expected = find_by_brute_force(periods, barbers, duration, now)
    assert list(free_times.items()) == [(get_instant(start), ids) for start, ids in expected]
