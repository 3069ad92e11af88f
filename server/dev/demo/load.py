"""Loads the demo shop through the service layer, so that its data obeys the business rules.

The shop is usable as soon as it is set up. Its history follows in one transaction per day, so
people can work in it meanwhile.
"""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, timedelta
from random import Random

from sqlalchemy import text
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.activity import fill_activity
from dev.demo.bookings import add_bookings
from dev.demo.costs import add_expenses, set_senior_terms
from dev.demo.counter import create_counter, share_drawer
from dev.demo.days import receive_stock, record_low_stock, replay_current_day, replay_past_day
from dev.demo.payroll import create_current_draft, pay_past_months, set_pay_rates, start_daily_pay
from dev.demo.pictures import add_pictures_and_bank_account
from dev.demo.progress import create_progress, delete_progress, lock_progress, set_next_date
from dev.demo.queue import fill_queue
from dev.demo.shop import ACCOUNTS, DemoShop, create_shop
from dev.demo.shop_ids import get_shop_ids, load_shop
from dev.main import build_dev_settings
from klimis.accounts.credentials import find_user
from klimis.branches.models import DEFAULT_TIME_ZONE
from klimis.clock import get_business_date, get_current_time
from klimis.database.changes import lock_business
from klimis.database.engine import create_database_engine, create_session_factory
from klimis.errors import ApiError
from klimis.roles import Role
from klimis.settings import DatabaseSettings

PAST_DAY_COUNT = int(os.environ.get("DEMO_DAY_COUNT", "60"))
ANALYZE_INTERVAL_DAYS = 10


@contextmanager
def connect_to_database(database_url: str) -> Iterator[sessionmaker[Session]]:
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    try:
        yield create_session_factory(engine)
    finally:
        engine.dispose()


@contextmanager
def skip_if_rejected(shop: DemoShop, step_name: str) -> Iterator[None]:
    """Someone may have changed the shop meanwhile, for example by deactivating its cashier."""
    try:
        with shop.session.begin_nested():
            yield
    except ApiError as error:
        print(f"Skipped demo data: step={step_name!r}, error={error}", flush=True)


def set_up_demo_shop(database_url: str, *, past_day_count: int = PAST_DAY_COUNT) -> None:
    """Create the shop without its history, unless the database already has it."""
    with connect_to_database(database_url) as session_factory, session_factory.begin() as session:
        if find_user(session, ACCOUNTS[Role.ADMIN]["email"]):
            return
        created_at = get_current_time() - timedelta(days=past_day_count + 1)
        shop = create_shop(session, build_dev_settings(database_url), created_at)
        set_senior_terms(shop, created_at)
        add_expenses(shop, created_at)
        add_pictures_and_bank_account(shop, created_at)
        create_counter(shop, shop.teams[0], created_at)
        for team in shop.teams:
            set_pay_rates(shop, team, created_at)
            receive_stock(shop, team, created_at)
        first_date = get_business_date(created_at, DEFAULT_TIME_ZONE) + timedelta(days=1)
        create_progress(session, get_shop_ids(shop), first_date)
    print(f"The demo shop is set up. Loading {past_day_count} days of history...", flush=True)


def load_current_day(shop: DemoShop, now: datetime) -> None:
    first_team, last_team = shop.teams
    with skip_if_rejected(shop, "yesterday's settings"):
        share_drawer(shop, first_team, now - timedelta(days=1))
        start_daily_pay(shop, last_team, now)
    for team in shop.teams:
        with skip_if_rejected(shop, f"payslips of {team.branch.name}"):
            pay_past_months(shop, team, now)
        with skip_if_rejected(shop, f"today in {team.branch.name}"):
            replay_current_day(shop, team, now)
            fill_queue(shop, team, now)
        with skip_if_rejected(shop, f"bookings of {team.branch.name}"):
            add_bookings(shop, team, now)
    with skip_if_rejected(shop, "today's activity"):
        record_low_stock(shop, first_team, now)
        fill_activity(shop, first_team, now)
        create_current_draft(shop, first_team, now)


def load_day(shop: DemoShop, day: date) -> None:
    now = get_current_time()
    past_teams = [
        team for team in shop.teams if day < get_business_date(now, team.branch.time_zone)
    ]
    for team in past_teams:
        with skip_if_rejected(shop, f"{day} in {team.branch.name}"):
            replay_past_day(shop, team, day)
    if past_teams:
        set_next_date(shop.session, day + timedelta(days=1))
    else:
        load_current_day(shop, now)
        delete_progress(shop.session)
        print("The demo shop's history is complete.", flush=True)


def load_next_day(session: Session) -> bool:
    """Return whether a day was left to load."""
    progress = lock_progress(session)
    if progress is None:
        return False
    shop_ids, day = progress
    lock_business(session, shop_ids.business_id)
    load_day(load_shop(session, shop_ids, Random(day.toordinal())), day)
    # The tables grow faster than autovacuum updates the planner's statistics.
    if day.toordinal() % ANALYZE_INTERVAL_DAYS == 0:
        session.execute(text("ANALYZE shifts, transactions, transaction_lines"))
    return True


def load_demo_history(database_url: str) -> None:
    with connect_to_database(database_url) as session_factory:
        has_loaded_day = True
        while has_loaded_day:
            with session_factory.begin() as session:
                has_loaded_day = load_next_day(session)
