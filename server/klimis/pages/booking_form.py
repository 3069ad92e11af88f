"""The state of the shop page's booking form. It is all in the address, so no script is needed."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID

from starlette.datastructures import QueryParams

from klimis.bookings.availability import SlotRequest, list_free_times
from klimis.limits import MAX_BOOKING_DAYS_AHEAD, MAX_TICKET_SERVICE_COUNT
from klimis.localization import Language
from klimis.pages.shop import MenuItem, Shop, load_menu
from klimis.pages.visitor import VisitorContext

DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class BookingForm:
    menu: list[MenuItem]
    services: list[MenuItem]
    barber_id: UUID | None
    bookable_days: list[date]
    day: date
    free_times: list[datetime]

    def list_week(self, offset: int = 0) -> list[date]:
        """Return the bookable days of the page `offset` weeks after the page that shows `day`."""
        start = (self.bookable_days.index(self.day) // DAYS_PER_WEEK + offset) * DAYS_PER_WEEK
        return self.bookable_days[start : start + DAYS_PER_WEEK] if start >= 0 else []

    def build_link(self, language: Language, **changes: object) -> str:
        parameters = {
            "service": [service.id for service in self.services],
            "barber": self.barber_id,
            "date": self.day if self.services else None,
            "lang": language,
        } | changes
        present_parameters = {name: value for name, value in parameters.items() if value}
        return f"?{urlencode(present_parameters, doseq=True)}"


def list_bookable_days(shop: Shop) -> list[date]:
    """Start with yesterday while its hours, which end after midnight, still run."""
    first_day = shop.schedule.find_opening_date(shop.now) or shop.today
    day_count = (shop.today - first_day).days + MAX_BOOKING_DAYS_AHEAD + 1
    return [first_day + timedelta(days=offset) for offset in range(day_count)]


def find_first_free_day(context: VisitorContext, request: SlotRequest, days: list[date]) -> date:
    free_days = (day for day in days[:DAYS_PER_WEEK] if list_free_times(context, request, day))
    return next(free_days, days[0])


def load_booking_form(context: VisitorContext, shop: Shop, query: QueryParams) -> BookingForm:
    """Ignore a value of `query` that is not on offer, such as one from an old link."""
    barber_id = {str(staff_id): staff_id for staff_id in shop.barber_names}.get(
        query.get("barber", "")
    )
    menu = load_menu(context, shop, barber_id)
    days = list_bookable_days(shop)
    service_ids = query.getlist("service")[:MAX_TICKET_SERVICE_COUNT]
    services = [item for item in menu if str(item.id) in service_ids]
    if not (services and shop.takes_bookings):
        return BookingForm(menu, [], barber_id, days, days[0], free_times=[])

    request = SlotRequest(shop.branch, [service.id for service in services], barber_id)
    requested_day = {day.isoformat(): day for day in days}.get(query.get("date", ""))
    day = requested_day or find_first_free_day(context, request, days)
    return BookingForm(menu, services, barber_id, days, day, list_free_times(context, request, day))
