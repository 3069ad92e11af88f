"""Opening hours, days off, time off and bookings around today."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import BranchTeam, DemoShop
from klimis.administration.branches import update_branch
from klimis.bookings.availability import SlotRequest, list_free_times
from klimis.bookings.models import Booking, BookingStatus
from klimis.bookings.schemas import BookingCreate, BookingUpdate, TimeOffCreate
from klimis.bookings.service import create_booking, update_booking
from klimis.bookings.time_off import create_time_off
from klimis.branches.opening_hours import OpeningPeriod
from klimis.branches.schemas import BranchUpdate
from klimis.clock import get_business_date
from klimis.database.context import RequestContext

OPENING_HOURS = [
    *(OpeningPeriod(weekday=day, opens_at="09:00", closes_at="21:00") for day in (1, 2, 3, 4)),
    OpeningPeriod(weekday=5, opens_at="09:00", closes_at="11:30"),
    OpeningPeriod(weekday=5, opens_at="13:00", closes_at="21:00"),
    OpeningPeriod(weekday=6, opens_at="09:00", closes_at="00:00"),
    OpeningPeriod(weekday=7, opens_at="09:00", closes_at="21:00"),
]
# From today on.
DAILY_BOOKING_COUNTS = (6, 16, 8, 5, 3, 2, 2)


def add_schedules(context: RequestContext, team: BranchTeam, today: date) -> None:
    values = BranchUpdate(opening_hours=OPENING_HOURS)
    update_branch(context, branch_id=team.branch.id, values=values)
    for index, barber in enumerate(team.barbers):
        # Never today, when every barber is clocked in.
        barber.days_off = [(today + timedelta(days=index + 2)).isoweekday()]

    midnight = datetime.combine(today, time(), ZoneInfo(team.branch.time_zone))
    for barber, label, offset, duration in (
        (team.barbers[2], "Dentist", timedelta(days=1, hours=10), timedelta(minutes=90)),
        (team.barbers[0], "Family wedding", timedelta(days=9), timedelta(days=3)),
    ):
        starts_at = midnight + offset
        time_off = TimeOffCreate(
            staff_id=barber.id, starts_at=starts_at, ends_at=starts_at + duration, label=label
        )
        create_time_off(context, values=time_off)


def add_random_booking(
    context: RequestContext, shop: DemoShop, team: BranchTeam, day: date
) -> Booking | None:
    """Return None if the chosen barber has no free time left on `day`."""
    customer = shop.random.choice(shop.customers)
    service_ids = [shop.random.choice(shop.services[:4]).id]
    barber_id = shop.random.choice(team.barbers).id
    free_times = list_free_times(context, SlotRequest(team.branch, service_ids, barber_id), day)
    if not free_times:
        return None
    values = BookingCreate(
        branch_id=team.branch.id,
        customer_id=customer.id,
        name=customer.name,
        barber_id=barber_id,
        service_ids=service_ids,
        starts_at=shop.random.choice(free_times),
    )
    return create_booking(context, values=values)[0]


def add_bookings(shop: DemoShop, team: BranchTeam, now: datetime) -> None:
    today = get_business_date(now, team.branch.time_zone)
    with impersonate_staff(shop.session, shop.admin, now - timedelta(days=2)) as context:
        add_schedules(context, team, today)
        for day_offset, status in ((-1, BookingStatus.NO_SHOW), (1, BookingStatus.CANCELLED)):
            day = today + timedelta(days=day_offset)
            if booking := add_random_booking(context, shop, team, day):
                update_booking(context, booking_id=booking.id, values=BookingUpdate(status=status))

    with impersonate_staff(shop.session, team.cashier, now) as context:
        for day_offset, booking_count in enumerate(DAILY_BOOKING_COUNTS):
            for _ in range(booking_count):
                add_random_booking(context, shop, team, today + timedelta(days=day_offset))
