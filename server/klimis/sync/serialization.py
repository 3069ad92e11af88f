from typing import get_args

from klimis.bookings.models import Booking
from klimis.bookings.schemas import serialize_booking
from klimis.catalog.models import Service
from klimis.catalog.serialization import serialize_service
from klimis.reviews.models import Review
from klimis.reviews.serialization import serialize_listed_review
from klimis.schemas import ApiModel
from klimis.shifts.models import Shift
from klimis.staff.models import Staff
from klimis.staff.schemas import COMMISSION_FIELDS, StaffRead, serialize_staff
from klimis.staff.terms_access import can_receive_terms
from klimis.sync.collections import Pull, SyncedCollection
from klimis.sync.drawer_payments import convert_to_cash_movement
from klimis.sync.schemas import SyncRead
from klimis.sync.shared_shifts import serialize_pulled_shift
from klimis.transactions.payments import Payment


def serialize_synced_staff(pull: Pull, staff: Staff) -> StaffRead:
    """Add the terms with which a device that sells calculates commission offline."""
    staff_read = serialize_staff(staff, pull.context.caller.role)
    if not can_receive_terms(pull.context.caller, staff):
        return staff_read
    return staff_read.model_copy(update={name: getattr(staff, name) for name in COMMISSION_FIELDS})


def serialize_row(pull: Pull, collection: SyncedCollection, row: object) -> ApiModel:
    """Return `row` as the caller receives it."""
    if isinstance(row, Staff):
        return serialize_synced_staff(pull, row)
    if isinstance(row, Service):
        return serialize_service(pull.context, row)
    if isinstance(row, Booking):
        return serialize_booking(row, pull.context.caller.role)
    if isinstance(row, Review):
        return serialize_listed_review(row, pull.language)
    if isinstance(row, Shift):
        return serialize_pulled_shift(pull.context, row)
    if isinstance(row, Payment):
        return convert_to_cash_movement(row)
    schema: type[ApiModel] = get_args(SyncRead.model_fields[collection.name].annotation)[0]
    return schema.model_validate(row)
