"""What the pages say about a branch: its name, hours, barbers and prices."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import load_only

from klimis.bookings.free_times import list_working_intervals
from klimis.branches.models import Branch
from klimis.branches.opening_hours import OpeningPeriod, OpeningSchedule
from klimis.business.models import Business
from klimis.catalog.models import Service
from klimis.clock import get_current_time
from klimis.pages.visitor import VisitorContext
from klimis.staff.models import Staff


@dataclass(frozen=True)
class Shop:
    name: str
    logo_id: UUID | None
    branch: Branch
    schedule: OpeningSchedule
    # In alphabetical order, as in the app.
    barber_names: dict[UUID, str]
    now: datetime

    @property
    def path(self) -> str:
        return f"/shop/{self.branch.public_slug}"

    @property
    def logo_path(self) -> str:
        return f"{self.path}/logo/{self.logo_id}"

    @property
    def initials(self) -> str:
        return "".join(word[0] for word in self.name.split()[:2]).upper()

    @property
    def today(self) -> date:
        return self.localize_time(self.now).date()

    @property
    def takes_bookings(self) -> bool:
        return self.branch.allows_online_booking and bool(self.schedule.periods)

    @property
    def closes_at(self) -> datetime | None:
        """None unless the branch is open now."""
        intervals = list_working_intervals(self.schedule, self.today - timedelta(days=1), ())
        return next((end for start, end in intervals if start <= self.now < end), None)

    @property
    def is_closed(self) -> bool:
        """False for a branch that has entered no hours."""
        return bool(self.schedule.periods) and self.closes_at is None

    def list_periods(self, weekday: int) -> list[OpeningPeriod]:
        periods = [period for period in self.schedule.periods if period.weekday == weekday]
        return sorted(periods, key=lambda period: period.opens_at)

    def localize_time(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.branch.time_zone))

    def format_time(self, instant: datetime) -> str:
        return f"{self.localize_time(instant):%H:%M}"


@dataclass(frozen=True)
class MenuItem:
    id: UUID
    name: str
    duration_min: int
    price: int
    # The price is open, or depends on who serves.
    is_minimum_price: bool


def load_shop(context: VisitorContext) -> Shop:
    """The policies leave a visitor one business, and only the barbers of its branch."""
    barbers = context.session.execute(select(Staff.id, Staff.name).order_by(Staff.name, Staff.id))
    business = context.session.execute(select(Business.name, Business.logo_id)).one()
    return Shop(
        name=business.name,
        logo_id=business.logo_id,
        branch=context.branch,
        schedule=OpeningSchedule.from_branch(context.branch),
        barber_names={barber.id: barber.name for barber in barbers},
        now=get_current_time(),
    )


def build_menu_item(service: Service, shop: Shop, barber_id: UUID | None) -> MenuItem:
    branch_prices = {row.branch_id: row.price for row in service.branch_prices}
    branch_price = branch_prices.get(shop.branch.id, service.price)
    barber_ids = [barber_id] if barber_id else list(shop.barber_names)
    prices = {service.prices_by_barber.get(staff_id, branch_price) for staff_id in barber_ids}
    return MenuItem(
        id=service.id,
        name=service.name,
        duration_min=service.duration_min,
        price=min(prices, default=branch_price),
        is_minimum_price=service.is_open_price or len(prices) > 1,
    )


def load_menu(context: VisitorContext, shop: Shop, barber_id: UUID | None) -> list[MenuItem]:
    """Return the services at the prices of `barber_id`, or of any barber if it is None."""
    query = (
        select(Service)
        .options(
            load_only(Service.name, Service.duration_min, Service.price, Service.is_open_price)
        )
        .where(~Service.archived)
        .order_by(Service.category, Service.name)
    )
    return [build_menu_item(service, shop, barber_id) for service in context.session.scalars(query)]
