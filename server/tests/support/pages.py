import re
from uuid import uuid4

from tests.support.bookings import Calendar
from tests.support.responses import get_success_body


def extract_text(response):
    """Return the page's text without tags, with single spaces."""
    return " ".join(re.sub(r"<[^>]+>", " ", response.text).split())


class Site:
    """The pages of `shop`'s branch, which is always open and takes online bookings."""

    def __init__(self, client, shop, service):
        self.client = client
        self.shop = shop
        self.slug = f"senja-{uuid4().hex}"
        self.path = f"/shop/{self.slug}"
        self.calendar = Calendar(shop.admin, shop.branch, service)
        self.calendar.set_hours(shop.admin, "00:00-00:00")
        self.update_branch(publicSlug=self.slug, allowsOnlineBooking=True)

    def update_branch(self, **changes):
        response = self.shop.admin.patch(f"/branches/{self.shop.branch.id}", json=changes)
        return get_success_body(response)

    def get_page(self, suffix="", **query):
        return self.client.get(self.path + suffix, params=query)

    def get_text(self, suffix="", **query):
        return extract_text(self.get_page(suffix, **query))

    def get_ticket_text(self, ticket):
        return self.get_text(f"/ticket/{ticket['publicToken']}")

    def post_booking(self, time_of_day="10:00", **fields):
        """Submit the form for tomorrow, and follow the redirect to the booking's page."""
        service_id = str(self.calendar.service.id)
        values = {
            "name": "Rudi",
            "phone": "0812-3456-7890",
            "serviceIds": service_id,
            "startsAt": self.calendar.get_instant(time_of_day),
        }
        query = {"service": service_id, "date": str(self.calendar.get_date())}
        return self.client.post(self.path, params=query, data=values | fields)
