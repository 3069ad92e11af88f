"""Whose commission terms a caller receives. A device needs them to close a shift offline."""

from collections.abc import Collection
from uuid import UUID

from klimis.database.context import Caller, RequestContext
from klimis.roles import Role
from klimis.staff.models import Staff


def can_receive_terms(caller: Caller, staff: Staff) -> bool:
    """An Admin receives everyone's terms, a cashier those of their branches, a barber none."""
    if caller.role is Role.CASHIER:
        return staff.role is Role.ADMIN or not set(staff.branch_ids).isdisjoint(caller.branch_ids)
    return caller.is_admin


def filter_visible_barber_ids(context: RequestContext, staff_ids: Collection[UUID]) -> set[UUID]:
    if not staff_ids:
        return set()
    barbers = context.find_records(Staff, staff_ids).values()
    return {barber.id for barber in barbers if can_receive_terms(context.caller, barber)}
