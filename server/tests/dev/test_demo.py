"""The demo's history loads while the shop is in use, and can be interrupted."""

from datetime import date

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from dev.databases import create_temporary_database
from dev.demo.load import load_demo_history, load_next_day, set_up_demo_shop
from dev.main import build_dev_settings
from klimis.activity.models import ActivityEvent, ActivityType
from klimis.branches.models import Branch
from klimis.catalog.models import Service
from klimis.clock import get_current_time
from klimis.main import create_app
from klimis.shifts.models import Shift, ShiftStatus
from klimis.staff.models import Staff
from tests.support.attendance import post_clock
from tests.support.member import sign_in_staff
from tests.support.sales import build_line, open_shift, record_sale

NOW = "2026-03-02T11:00:00+07:00"
EXPECTED_SHIFTS = [
    (date(2026, 2, 28), ShiftStatus.CLOSED),
    (date(2026, 3, 1), ShiftStatus.CLOSED),
    (date(2026, 3, 2), ShiftStatus.OPEN),
]


@pytest.fixture
def database_url(time_machine):
    time_machine.move_to(NOW)
    with create_temporary_database("klimis_test_demo") as url:
        set_up_demo_shop(url, past_day_count=2)
        yield url


@pytest.fixture
def client(database_url):
    with TestClient(create_app(build_dev_settings(database_url))) as test_client:
        yield test_client


def list_rows(client, query):
    with client.app.state.session_factory() as session:
        return session.execute(query).all()


def get_named_record(client, model, name):
    return list_rows(client, select(model).filter_by(name=name))[0][0]


def sign_in(client, name):
    return sign_in_staff(client, get_named_record(client, Staff, name))


def list_shifts(client, branch_name):
    branch = get_named_record(client, Branch, branch_name)
    query = select(Shift.business_date, Shift.status).filter_by(branch_id=branch.id)
    return list_rows(client, query.order_by(Shift.opened_at))


def test_next_start_completes_an_interrupted_load(client, database_url):
    with client.app.state.session_factory.begin() as session:
        load_next_day(session)
    with client.app.state.session_factory() as interrupted_session:
        load_next_day(interrupted_session)

    set_up_demo_shop(database_url)
    load_demo_history(database_url)

    assert list_shifts(client, "Kemang") == EXPECTED_SHIFTS


def test_work_during_the_load_makes_it_skip_nothing(client, database_url, capsys):
    cashier, branch = sign_in(client, "Sari"), get_named_record(client, Branch, "Kemang")
    haircut = get_named_record(client, Service, "Haircut")
    post_clock(cashier, "in", branch).raise_for_status()
    line = build_line(haircut, sign_in(client, "Dimas"))
    record_sale(cashier, open_shift(cashier, branch), [line])

    load_demo_history(database_url)

    assert "Skipped" not in capsys.readouterr().out
    assert list_shifts(client, "Kemang") == EXPECTED_SHIFTS


def test_deactivated_cashier_does_not_stop_the_other_branch(client, database_url):
    path = f"/staff/{get_named_record(client, Staff, 'Sari').id}"
    sign_in(client, "Raka Pratama").patch(path, json={"active": False}).raise_for_status()

    load_demo_history(database_url)

    assert list_shifts(client, "Denpasar") == EXPECTED_SHIFTS


def test_set_up_changes_are_dated_before_today(client, database_url):
    load_demo_history(database_url)

    query = select(func.max(ActivityEvent.business_date)).where(
        ActivityEvent.type == ActivityType.SETTINGS_CHANGE
    )
    assert list_rows(client, query)[0][0] < get_current_time().date()
