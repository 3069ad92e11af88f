"""Works out which price a service had in a branch and with a barber, and when."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from klimis.catalog.models import ServicePrice

MIN_TIME = datetime.min.replace(tzinfo=UTC)
MAX_TIME = datetime.max.replace(tzinfo=UTC)


@dataclass(frozen=True)
class PriceHistory:
    """Every base price and barber's price of one service, and its overrides in one branch."""

    rows: list[ServicePrice]

    def get_price(self, instant: datetime, *, barber_id: UUID | None) -> int:
        """A barber's price outranks the branch's, and that the base price.

        Of two equals, the one replaced first came first.
        """
        candidates = [
            row
            for row in self.rows
            if row.staff_id in (None, barber_id)
            and (row.starts_at or MIN_TIME) <= instant < (row.replaced_at or MAX_TIME)
        ]
        return min(
            candidates,
            key=lambda row: (
                row.staff_id is None,
                row.branch_id is None,
                row.replaced_at or MAX_TIME,
            ),
        ).price

    def list_prices_since(self, instant: datetime, *, barber_id: UUID | None) -> set[int]:
        """Return the price at `instant`, and each one that took effect afterwards."""
        change_times = {time for row in self.rows for time in (row.starts_at, row.replaced_at)}
        later_times = [time for time in change_times if time and time > instant]
        return {self.get_price(time, barber_id=barber_id) for time in [instant, *later_times]}
