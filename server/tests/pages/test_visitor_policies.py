"""Checks the visitor's row-level security in SQL, where no page's own filtering can help."""

from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select, update
from sqlalchemy.exc import ProgrammingError

from klimis.bookings.models import Booking
from klimis.business.models import Business
from klimis.catalog.models import Service
from klimis.metadata import metadata
from klimis.pages.visitor import VISITOR_ROLE, begin_visit
from klimis.staff.models import Staff


def book_online(site, time_of_day, name):
    """Return the booking's token."""
    return UUID(site.post_booking(time_of_day, name=name).url.path.split("/")[-1])


def test_visitor_has_access_only_to_the_public_tables(app):
    with app.state.session_factory() as session:
        readable_tables = [
            name
            for name in sorted(metadata.tables)
            if session.scalar(select(func.has_any_column_privilege(VISITOR_ROLE, name, "SELECT")))
        ]

    assert readable_tables == [
        "bookings",
        "branches",
        "businesses",
        "pictures",
        "service_prices",
        "services",
        "staff",
        "sync_counters",
    ]


@pytest.mark.parametrize(
    "column",
    [
        Staff.commission_pct,
        Staff.email,
        Service.commission_pct,
        Service.barber_commissions,
        Service.cost,
        Business.point_value,
    ],
    ids=str,
)
def test_visitor_cannot_read_a_private_column(app, site, column):
    with (
        pytest.raises(ProgrammingError, match="permission denied"),
        begin_visit(app.state.session_factory, site.slug) as context,
    ):
        context.session.execute(select(column))


def test_visitor_reads_no_booking_without_its_token(app, site):
    book_online(site, "10:00", "Rudi")

    with begin_visit(app.state.session_factory, site.slug, uuid4()) as context:
        assert context.session.scalars(select(Booking.name)).all() == []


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
