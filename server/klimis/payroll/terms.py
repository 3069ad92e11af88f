"""What a person earns on a date besides commission and tips. Nothing here does I/O."""

from bisect import bisect_right
from calendar import monthrange
from dataclasses import dataclass, field
from datetime import date

from klimis.payroll.periods import ALL_TIME, Period
from klimis.payroll.terms_schemas import DatedPayRates, PayRates

NO_RATES = PayRates(monthly_base_pay=0, daily_allowance=0, daily_minimum=0)


def calculate_daily_base_pay(monthly_base_pay: int, day: date) -> int:
    """Return the share of `day` in its calendar month. A month's shares sum to exactly its pay."""
    _, month_length = monthrange(day.year, day.month)

    def prorate_half_up(day_count: int) -> int:
        return (2 * monthly_base_pay * day_count + month_length) // (2 * month_length)

    return prorate_half_up(day.day) - prorate_half_up(day.day - 1)


def calculate_top_up(daily_minimum: int, commission: int) -> int:
    """`commission` is that of one attended date in all branches, net of the date's refunds."""
    return max(daily_minimum - commission, 0) if daily_minimum else 0


@dataclass(frozen=True)
class PayTerms:
    """One person's rates over time, and the dates of their employment."""

    # Oldest first.
    history: list[DatedPayRates] = field(default_factory=list)
    employment: Period = ALL_TIME

    def get_agreed_rates(self, day: date) -> PayRates:
        index = bisect_right(self.history, day, key=lambda rates: rates.effective_from)
        return self.history[index - 1] if index else NO_RATES

    def get_rates(self, day: date) -> PayRates:
        """Return the rates that `day` earns, which are 0 outside the employment."""
        return self.get_agreed_rates(day) if day in self.employment else NO_RATES

    def list_rates(self, period: Period) -> list[PayRates]:
        """Return each set of rates that a date of `period` earns."""
        employed = period.intersect(self.employment)
        if employed is None:
            return []
        changes = [rates for rates in self.history if rates.effective_from in employed]
        return [self.get_rates(employed.first_date), *changes]

    def calculate_base_pay(self, day: date) -> int:
        return calculate_daily_base_pay(self.get_rates(day).monthly_base_pay, day)

    def calculate_attendance_pay(self, day: date, *, commission: int) -> int:
        """Return the allowance plus the top-up of the attended date `day`."""
        rates = self.get_rates(day)
        return rates.daily_allowance + calculate_top_up(rates.daily_minimum, commission)
