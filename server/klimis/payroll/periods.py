from dataclasses import dataclass
from datetime import date, timedelta

from klimis.payroll.errors import PayPeriodInvalidError


@dataclass(frozen=True)
class Period:
    """A range of business dates, both ends included."""

    first_date: date
    last_date: date

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1

    def list_dates(self) -> list[date]:
        return [self.first_date + timedelta(days=offset) for offset in range(self.day_count)]

    def validate_length(self, max_day_count: int) -> None:
        if not 1 <= self.day_count <= max_day_count:
            raise PayPeriodInvalidError(max_day_count=max_day_count)


ALL_TIME = Period(date.min, date.max)
