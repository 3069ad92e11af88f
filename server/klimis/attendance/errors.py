from dataclasses import dataclass

from klimis.errors import ConflictError, InvalidInputError


@dataclass
class OutsideRadiusError(InvalidInputError):
    code = "outside_attendance_radius"

    branch_name: str
    distance_m: int
    radius_m: int


@dataclass
class BranchLocationMissingError(InvalidInputError):
    code = "branch_location_missing"

    branch_name: str


class PositionRequiredError(InvalidInputError):
    code = "position_required"


class AlreadyClockedInError(ConflictError):
    code = "already_clocked_in"


class AttendanceIdTakenError(ConflictError):
    code = "attendance_id_taken"


class NotClockedInError(ConflictError):
    code = "not_clocked_in"


class InvalidClockInError(InvalidInputError):
    code = "invalid_clock_in"
    input_field = "clockIn"


class FutureClockInError(InvalidInputError):
    code = "future_clock_in"
    input_field = "clockIn"


class ClockOutRequiredError(InvalidInputError):
    code = "clock_out_required"
    input_field = "clockOut"


class FutureClockOutError(InvalidInputError):
    code = "future_clock_out"
    input_field = "clockOut"


@dataclass
class InvalidDurationError(InvalidInputError):
    code = "invalid_attendance_duration"
    input_field = "clockOut"

    max_hours: int


class AttendanceOverlapError(ConflictError):
    code = "attendance_overlap"
