"""Works out which price a service had in a branch, and when."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select

from klimis.catalog.models import ServicePrice
from klimis.database.context import RequestContext

# How long after its replacement an offline device may still sell at a price.
MAX_CACHED_PRICE_AGE = timedelta(days=30)
MIN_TIME = datetime.min.replace(tzinfo=UTC)
MAX_TIME = datetime.max.replace(tzinfo=UTC)


@dataclass(frozen=True)
class PriceHistory:
    """Every base price of one service, and every override of it in one branch."""

    rows: list[ServicePrice]

    def get_price(self, instant: datetime) -> int:
        """An override outranks the base price. Of two equals, the one replaced first came first."""
        candidates = [
            row
            for row in self.rows
            if (row.starts_at or MIN_TIME) <= instant < (row.replaced_at or MAX_TIME)
        ]
        return min(
            candidates, key=lambda row: (row.branch_id is None, row.replaced_at or MAX_TIME)
        ).price

    def list_prices_since(self, instant: datetime) -> set[int]:
        """Return the price at `instant`, and each one that took effect afterwards."""
        change_times = {time for row in self.rows for time in (row.starts_at, row.replaced_at)}
        later_times = [time for time in change_times if time and time > instant]
        return {self.get_price(time) for time in [instant, *later_times]}

    def is_accepted(self, unit_price: int, *, sold_at: datetime) -> bool:
        return unit_price in self.list_prices_since(sold_at - MAX_CACHED_PRICE_AGE)

    def find_missed_price(self, unit_price: int, *, sold_at: datetime) -> int | None:
        """Return the price that a sale at `unit_price` should have had, if that is another one.

        A price that took effect after `sold_at` is no mistake: the device's clock was slow.
        """
        return None if unit_price in self.list_prices_since(sold_at) else self.get_price(sold_at)


def load_price_histories(
    context: RequestContext, *, service_ids: Collection[UUID], branch_id: UUID
) -> dict[UUID, PriceHistory]:
    query = select(ServicePrice).where(
        ServicePrice.service_id.in_(service_ids),
        or_(ServicePrice.branch_id.is_(None), ServicePrice.branch_id == branch_id),
    )
    histories = {service_id: PriceHistory([]) for service_id in service_ids}
    for row in context.session.scalars(query):
        histories[row.service_id].rows.append(row)
    return histories
