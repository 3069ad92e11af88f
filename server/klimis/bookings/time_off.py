from uuid import UUID

from klimis.bookings.errors import TimeOffOrderError
from klimis.bookings.models import TimeOff
from klimis.bookings.schemas import TimeOffCreate
from klimis.database.context import RequestContext
from klimis.staff.models import Staff


def create_time_off(context: RequestContext, *, values: TimeOffCreate) -> tuple[TimeOff, bool]:
    """Return the time off with `values.id`, and whether this call created it."""
    if stored_time_off := context.find_record(TimeOff, values.id):
        return stored_time_off, False

    context.get_record(Staff, values.staff_id)
    if values.ends_at <= values.starts_at:
        raise TimeOffOrderError
    time_off = TimeOff(business_id=context.business_id, **values.model_dump())
    context.session.add(time_off)
    context.session.flush()
    return time_off, True


def delete_time_off(context: RequestContext, *, time_off_id: UUID) -> None:
    context.get_record(TimeOff, time_off_id).deleted = True
