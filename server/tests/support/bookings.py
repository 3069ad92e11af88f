from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from klimis.clock import get_business_date, get_current_time
from tests.support.responses import get_success_body


def build_hours(*periods, weekdays=range(1, 8)):
    """Each of `periods` is text such as "09:00-21:00"."""
    return [
        {"weekday": weekday, "opensAt": period[:5], "closesAt": period[6:]}
        for weekday in weekdays
        for period in periods
    ]


def build_arrival(booking):
    names = ("branchId", "name", "customerId", "barberId", "serviceIds")
    return {name: booking[name] for name in names} | {
        "id": booking["ticketId"],
        "bookedAt": booking["startsAt"],
        "createdAt": get_current_time().isoformat(),
    }


class Calendar:
    """Books in one branch as `member`. Times are the branch's, and are tomorrow's by default."""

    def __init__(self, member, branch, service):
        self.member = member
        self.branch = branch
        self.service = service
        self.zone = ZoneInfo(branch.time_zone)

    def get_date(self, days_ahead=1):
        today = get_business_date(get_current_time(), self.branch.time_zone)
        return today + timedelta(days=days_ahead)

    def get_instant(self, time_of_day, days_ahead=1):
        day = self.get_date(days_ahead)
        return datetime.combine(day, time.fromisoformat(time_of_day), self.zone).isoformat()

    def format_time(self, instant):
        return datetime.fromisoformat(instant).astimezone(self.zone).strftime("%H:%M")

    def set_hours(self, admin, *periods, **options):
        body = {"openingHours": build_hours(*periods, **options)}
        return get_success_body(admin.patch(f"/branches/{self.branch.id}", json=body))

    def build_slot_query(self, days_ahead=1, **query):
        day = str(self.get_date(days_ahead))
        return {"branch": self.branch.id, "date": day, "serviceId": self.service.id} | query

    def list_free_times(self, **query):
        response = self.member.get("/bookings/slots", params=self.build_slot_query(**query))
        return [self.format_time(slot["startsAt"]) for slot in get_success_body(response)["items"]]

    def build_booking(self, time_of_day, days_ahead=1, **fields):
        return {
            "branchId": self.branch.id,
            "name": "Rudi",
            "serviceIds": [self.service.id],
            "startsAt": self.get_instant(time_of_day, days_ahead),
        } | fields

    def post_booking(self, time_of_day, **fields):
        return self.member.post("/bookings", json=self.build_booking(time_of_day, **fields))

    def add_booking(self, time_of_day, **fields):
        return get_success_body(self.post_booking(time_of_day, **fields))

    def patch_booking(self, booking, **fields):
        return self.member.patch(f"/bookings/{booking['id']}", json=fields)

    def update_booking(self, booking, **fields):
        return get_success_body(self.patch_booking(booking, **fields))

    def get_booking(self, booking):
        return get_success_body(self.member.get(f"/bookings/{booking['id']}"))

    def build_time_off(self, barber, start, end):
        times = {"startsAt": self.get_instant(start), "endsAt": self.get_instant(end)}
        return {"staffId": barber.id} | times

    def add_time_off(self, admin, barber, start, end):
        body = self.build_time_off(barber, start, end)
        return get_success_body(admin.post("/time-off", json=body))
