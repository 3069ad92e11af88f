from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"
    input_field = "startsAt"


@dataclass
class ServiceNotBookableError(InvalidInputError):
    code = "service_not_bookable"
    input_field = "serviceIds"

    service_name: str


class BookingArrivedError(ConflictError):
    code = "booking_arrived"


class BookingCancelledError(ConflictError):
    code = "booking_cancelled"


class BookingBranchFixedError(InvalidInputError):
    code = "booking_branch_fixed"
    input_field = "branchId"


class TimeOffOrderError(InvalidInputError):
    code = "time_off_order"
    input_field = "endsAt"
