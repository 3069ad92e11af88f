from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta

from klimis.payroll.errors import PayPeriodInvalidError


@dataclass(frozen=True, order=True)
class Period:
    """A range of business dates, both ends included."""

    first_date: date
    last_date: date

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1

    def __contains__(self, day: date) -> bool:
        return self.first_date <= day <= self.last_date

    def intersect(self, other: "Period") -> "Period | None":
        shared = Period(
            max(self.first_date, other.first_date), min(self.last_date, other.last_date)
        )
        return shared if shared.day_count > 0 else None

    def list_dates(self) -> list[date]:
        return [self.first_date + timedelta(days=offset) for offset in range(self.day_count)]

    def validate_length(self, max_day_count: int) -> None:
        if not 1 <= self.day_count <= max_day_count:
            raise PayPeriodInvalidError(max_day_count=max_day_count)


ALL_TIME = Period(date.min, date.max)


def list_gaps(periods: Iterable[Period]) -> list[Period]:
    """Return the ranges between `periods` that none of them covers, oldest first."""
    gaps = []
    next_date = None
    for period in sorted(periods):
        if next_date and next_date < period.first_date:
            gaps.append(Period(next_date, period.first_date - timedelta(days=1)))
        next_date = max(next_date or date.min, period.last_date + timedelta(days=1))
    return gaps
