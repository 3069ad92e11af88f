from dataclasses import dataclass

from klimis.accounts.errors import RateLimitError
from klimis.errors import ConflictError


class PageNotFoundError(Exception):
    """No published branch has the slug, or no booking has the token. The response is HTML."""


class OnlineBookingClosedError(ConflictError):
    code = "online_booking_closed"


@dataclass
class OnlineBookingTooLongError(ConflictError):
    code = "online_booking_too_long"

    max_hours: int


class TooManyVisitorBookingsError(RateLimitError):
    code = "too_many_visitor_bookings"


class TooManyBranchBookingsError(RateLimitError):
    code = "too_many_branch_bookings"
