"""The bookings that visitors make. A typed phone number is unverified, so no customer is linked."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4, uuid5

from pydantic import AfterValidator, Field
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from klimis.accounts.rate_limits import RateLimit, consume_capacity, require_count_below
from klimis.bookings.availability import SlotRequest, calculate_duration, find_slot
from klimis.bookings.errors import SlotUnavailableError
from klimis.bookings.models import Booking, BookingStatus
from klimis.bookings.schemas import BookingCreate, BookingUpdate, Instant, ServiceIds
from klimis.bookings.service import create_booking, update_booking
from klimis.branches.models import Branch
from klimis.clock import get_current_time
from klimis.customers.schemas import OptionalPhone
from klimis.database.changes import lock_business
from klimis.errors import ApiError
from klimis.http.client import Client
from klimis.pages.errors import (
    OnlineBookingClosedError,
    OnlineBookingTooLongError,
    PageNotFoundError,
    TooManyBranchBookingsError,
    TooManyVisitorBookingsError,
)
from klimis.pages.visitor import VisitorContext, begin_visit, enter_visitor_context
from klimis.schemas import ApiModel, Name, reject_blank_text

LIMIT_WINDOW = timedelta(days=1)
MAX_PHONE_BOOKING_COUNT = 3
MAX_ADDRESS_BOOKING_COUNT = 10
MAX_BRANCH_BOOKING_COUNT = 100
MAX_BRANCH_SUBMISSION_COUNT = 1_000
MAX_BOOKING_HOURS = 4


class BookingSubmission(ApiModel):
    # Random for each rendering of the form.
    nonce: UUID = Field(default_factory=uuid4)
    name: Name
    phone: Annotated[OptionalPhone, AfterValidator(reject_blank_text)]
    service_ids: ServiceIds
    barber_id: UUID | None = None
    starts_at: Instant

    @property
    def token(self) -> UUID:
        """The same for a repeated submission, and different for one that was edited."""
        return uuid5(self.nonce, self.model_dump_json())


def list_limits(branch_id: UUID, client: Client) -> list[RateLimit]:
    """These limits also count the bookings that have been cancelled."""
    key = f"booking {branch_id}"
    branch_limit = RateLimit(
        key, MAX_BRANCH_SUBMISSION_COUNT, LIMIT_WINDOW, TooManyBranchBookingsError
    )
    address_limit = RateLimit(
        f"{key} {client.address}",
        MAX_ADDRESS_BOOKING_COUNT,
        LIMIT_WINDOW,
        TooManyVisitorBookingsError,
    )
    return [branch_limit, address_limit] if client.is_remote else [branch_limit]


def require_booking_capacity(session: Session, branch: Branch, phone: str | None) -> None:
    """Ignore cancelled bookings, so that a shop lifts a block by cancelling a stranger's."""
    window_start = get_current_time() - LIMIT_WINDOW
    branch_query = select(Booking.created_at + LIMIT_WINDOW).where(
        Booking.business_id == branch.business_id,
        Booking.branch_id == branch.id,
        Booking.public_token.is_not(None),
        Booking.status != BookingStatus.CANCELLED,
        Booking.created_at > window_start,
        # Follows from the previous condition, and has an index.
        Booking.ends_at > window_start,
    )
    phone_query = branch_query.where(Booking.phone == phone)
    require_count_below(
        MAX_BRANCH_BOOKING_COUNT, session.scalars(branch_query).all(), TooManyBranchBookingsError
    )
    require_count_below(
        MAX_PHONE_BOOKING_COUNT, session.scalars(phone_query).all(), TooManyVisitorBookingsError
    )


def require_allowed_duration(context: VisitorContext, request: SlotRequest) -> None:
    """Keep one booking from taking a barber's whole day. A single service can have any duration."""
    is_too_long = calculate_duration(context, request) > timedelta(hours=MAX_BOOKING_HOURS)
    if is_too_long and len(request.service_ids) > 1:
        raise OnlineBookingTooLongError(max_hours=MAX_BOOKING_HOURS)


def find_own_booking(context: VisitorContext, token: UUID) -> Booking | None:
    return context.session.scalar(select(Booking).where(Booking.public_token == token))


def get_own_booking(context: VisitorContext, token: UUID) -> Booking:
    booking = find_own_booking(context, token)
    if booking is None:
        raise PageNotFoundError
    return booking


def store_booking(
    session_factory: sessionmaker[Session], slug: str, submission: BookingSubmission, client: Client
) -> None:
    # Only a request that can succeed takes the write lock, for which the shop's sales wait.
    with begin_visit(session_factory, slug) as context:
        branch = context.branch
        if not branch.allows_online_booking:
            raise OnlineBookingClosedError
        request = SlotRequest(branch, submission.service_ids, submission.barber_id)
        require_allowed_duration(context, request)
        find_slot(context, request, submission.starts_at)

    with session_factory.begin() as session:
        # A visitor has no access to the limits' table. A rejection below rolls the count back.
        consume_capacity(session, list_limits(branch.id, client))
        session.flush()
        # The branch's limit stays locked, so no other visitor books between count and commit.
        require_booking_capacity(session, branch, submission.phone)
        context = enter_visitor_context(session, slug, submission.token)
        lock_business(session, context.business_id, notify_everybody=False)
        if find_own_booking(context, submission.token):
            raise SlotUnavailableError
        values = BookingCreate(branch_id=branch.id, **submission.model_dump(exclude={"nonce"}))
        create_booking(context, values=values)


def submit_booking(
    session_factory: sessionmaker[Session], slug: str, submission: BookingSubmission, client: Client
) -> None:
    """Store the booking under `submission.token`. A repeat of a stored submission is no error."""
    try:
        store_booking(session_factory, slug, submission, client)
    except ApiError:
        with begin_visit(session_factory, slug, submission.token) as context:
            if find_own_booking(context, submission.token) is None:
                raise


def can_cancel(booking: Booking) -> bool:
    return booking.status is BookingStatus.BOOKED and get_current_time() < booking.starts_at


def cancel_own_booking(context: VisitorContext, token: UUID) -> None:
    """Leave a booking that can no longer be cancelled as it is. Its page shows why."""
    booking = get_own_booking(context, token)
    if not can_cancel(booking):
        return
    lock_business(context.session, context.business_id, notify_everybody=False)
    # The shop may have changed it while this request waited for the lock.
    context.session.refresh(booking)
    if can_cancel(booking):
        values = BookingUpdate(status=BookingStatus.CANCELLED)
        update_booking(context, booking_id=booking.id, values=values)
