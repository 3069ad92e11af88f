"""A barber's own price and commission on a service.

The price is a row of the price history. The commission is in a column of the service, so that
the `keep_history` trigger tracks it with the other terms.
"""

from collections.abc import Container
from uuid import UUID

from klimis.catalog.models import Service
from klimis.catalog.prices import replace_overrides
from klimis.catalog.schemas import BarberPrice
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.staff.models import Staff


def list_barber_prices(
    service: Service, *, visible_barber_ids: Container[UUID]
) -> list[BarberPrice]:
    """Return every barber's price, and the commissions of `visible_barber_ids`."""
    prices = service.prices_by_barber
    amounts = {
        staff_id: amount
        for staff_id, amount in service.commissions_by_barber.items()
        if staff_id in visible_barber_ids
    }
    return [
        BarberPrice(
            staff_id=staff_id, price=prices.get(staff_id), commission_amount=amounts.get(staff_id)
        )
        for staff_id in sorted(prices.keys() | amounts.keys())
    ]


def replace_barber_prices(
    context: RequestContext,
    *,
    service: Service,
    barber_prices: list[BarberPrice],
    is_new_service: bool = False,
) -> None:
    staff_ids = {entry.staff_id for entry in barber_prices}
    if staff_ids != context.find_records(Staff, staff_ids).keys():
        raise NotFoundError

    service.barber_commissions = build_barber_commissions(barber_prices)
    prices = {entry.staff_id: entry.price for entry in barber_prices if entry.price is not None}
    replace_overrides(
        context, service=service, id_column="staff_id", prices=prices, is_new_service=is_new_service
    )


def build_barber_commissions(barber_prices: list[BarberPrice]) -> dict[str, int]:
    return {
        str(entry.staff_id): entry.commission_amount
        for entry in barber_prices
        if entry.commission_amount is not None
    }


def change_barber_prices(
    context: RequestContext, *, service: Service, changes: list[BarberPrice]
) -> None:
    """Apply the fields that each change names, and keep the other fields and barbers."""
    stored_entries = list_barber_prices(service, visible_barber_ids=service.commissions_by_barber)
    entries = {entry.staff_id: entry for entry in stored_entries}
    for change in changes:
        entry = entries.get(change.staff_id, change)
        entries[change.staff_id] = entry.model_copy(update=change.model_dump(exclude_unset=True))
    replace_barber_prices(context, service=service, barber_prices=list(entries.values()))
