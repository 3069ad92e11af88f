"""Checks the visitor's row-level security in SQL, where no page's own filtering can help."""

from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select, update
from sqlalchemy.exc import ProgrammingError

from klimis.bookings.models import Booking
from klimis.metadata import metadata
from klimis.pages.visitor import begin_visit
from klimis.staff.models import Staff
from tests.routes.scenario import Scenario
from tests.routes.test_tenant_isolation import TENANT_TABLES
from tests.support.pages import Site


def book_online(site, time_of_day, name):
    """Return the booking's token."""
    return UUID(site.post_booking(time_of_day, name=name).url.path.split("/")[-1])


def test_visitor_reads_only_the_public_tables(app, client):
    shop = Scenario(client).shop
    site = Site(client, shop, shop.add_service())

    with begin_visit(app.state.session_factory, site.slug, uuid4()) as context:
        readable_tables = [
            name
            for name in TENANT_TABLES
            if context.session.scalar(select(func.count()).select_from(metadata.tables[name]))
        ]

    expected = ["branches", "businesses", "service_prices", "services", "staff", "sync_counters"]
    assert readable_tables == expected


@pytest.mark.usefixtures("cashier")
def test_visitor_reads_no_staff_but_the_barbers(app, site):
    with begin_visit(app.state.session_factory, site.slug) as context:
        assert context.session.scalars(select(Staff.name)).all() == ["Dimas"]


def test_token_opens_only_its_booking(app, site):
    book_online(site, "10:00", "Rudi")
    token = book_online(site, "11:00", "Yoga")

    with begin_visit(app.state.session_factory, site.slug, token) as context:
        assert context.session.scalars(select(Booking.name)).all() == ["Yoga"]


def test_visitor_cannot_mark_their_booking_as_arrived(app, site):
    token = book_online(site, "10:00", "Rudi")

    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        begin_visit(app.state.session_factory, site.slug, token) as context,
    ):
        context.session.execute(update(Booking).values(status="arrived", sync_version=1))
