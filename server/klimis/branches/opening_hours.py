"""A branch's weekly hours. A period that ends after midnight belongs to the date of its start."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import Annotated, NamedTuple, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.branches.models import Branch
from klimis.clock import get_business_date
from klimis.limits import MAX_OPENING_PERIOD_COUNT
from klimis.schemas import ApiModel, Weekday

ONE_DAY = timedelta(days=1)

TimeOfDay = Annotated[str, Field(pattern="^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["09:00"])]


class Interval(NamedTuple):
    """Includes `start` and excludes `end`."""

    start: datetime
    end: datetime

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


class OpeningPeriod(ApiModel):
    weekday: Weekday
    opens_at: TimeOfDay
    closes_at: TimeOfDay = Field(description="On the next day, unless it is after `opensAt`.")


@dataclass(frozen=True)
class OpeningSchedule:
    periods: list[OpeningPeriod]
    time_zone: str

    @classmethod
    def from_branch(cls, branch: Branch) -> Self:
        return cls(list(map(OpeningPeriod.model_validate, branch.opening_hours)), branch.time_zone)

    def list_intervals(self, day: date) -> list[Interval]:
        """Return the periods that start on `day`, in UTC and in order."""
        return sorted(
            self._build_interval(period, day)
            for period in self.periods
            if period.weekday == day.isoweekday()
        )

    def find_opening_date(self, instant: datetime) -> date | None:
        """Return the date whose hours include `instant`, or None if the branch is closed then."""
        calendar_date = get_business_date(instant, self.time_zone)
        for day in (calendar_date, calendar_date - ONE_DAY):
            if any(start <= instant < end for start, end in self.list_intervals(day)):
                return day
        return None

    def _build_interval(self, period: OpeningPeriod, day: date) -> Interval:
        closing_day = day if period.closes_at > period.opens_at else day + ONE_DAY
        return Interval(
            self._convert_to_utc(day, period.opens_at),
            self._convert_to_utc(closing_day, period.closes_at),
        )

    def _convert_to_utc(self, day: date, time_of_day: str) -> datetime:
        zone = ZoneInfo(self.time_zone)
        return datetime.combine(day, time.fromisoformat(time_of_day), zone).astimezone(UTC)


def reject_overlapping_periods(periods: list[OpeningPeriod]) -> list[OpeningPeriod]:
    schedule = OpeningSchedule(periods, "UTC")
    # Any eight consecutive days hold every pair of adjacent weekdays.
    days = [date(2024, 1, day_number) for day_number in range(1, 9)]
    intervals = [interval for day in days for interval in schedule.list_intervals(day)]
    if any(first.overlaps(second) for first, second in pairwise(intervals)):
        raise PydanticCustomError("overlapping_hours", "opening periods must not overlap")
    return periods


OpeningHours = Annotated[
    list[OpeningPeriod],
    Field(max_length=MAX_OPENING_PERIOD_COUNT),
    AfterValidator(reject_overlapping_periods),
]
