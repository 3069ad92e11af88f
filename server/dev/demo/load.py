"""Loads the demo shop through the service layer, so that its data obeys the business rules."""

import os
from datetime import timedelta

from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.demo.activity import fill_activity
from dev.demo.bookings import add_bookings
from dev.demo.costs import add_expenses, set_senior_terms
from dev.demo.counter import create_counter
from dev.demo.days import receive_stock, record_low_stock, replay_current_day, replay_past_day
from dev.demo.payroll import create_current_draft, pay_past_months, start_daily_pay
from dev.demo.queue import fill_queue
from dev.demo.shop import ACCOUNTS, create_shop
from dev.main import build_dev_settings
from klimis.accounts.credentials import find_user
from klimis.clock import get_business_date, get_current_time
from klimis.database.engine import create_database_engine, create_session_factory
from klimis.roles import Role
from klimis.settings import Settings

PAST_DAY_COUNT = int(os.environ.get("DEMO_DAY_COUNT", "60"))
ANALYZE_INTERVAL_DAYS = 10


def create_demo_history(session: Session, settings: Settings) -> None:
    now = get_current_time()
    created_at = now - timedelta(days=PAST_DAY_COUNT + 1)
    shop = create_shop(session, settings, created_at)
    set_senior_terms(shop, created_at)
    add_expenses(shop, created_at)
    for team in shop.teams:
        receive_stock(shop, team, created_at)

    for day_offset in range(-PAST_DAY_COUNT, 0):
        for team in shop.teams:
            today = get_business_date(now, team.branch.time_zone)
            replay_past_day(shop, team, today + timedelta(days=day_offset))
        # Autovacuum cannot see uncommitted rows, so the planner would keep assuming empty tables.
        if day_offset % ANALYZE_INTERVAL_DAYS == 0:
            session.execute(text("ANALYZE shifts, transactions, transaction_lines"))

    for team in shop.teams:
        pay_past_months(shop, team, created_at, now)
        replay_current_day(shop, team, now)
        fill_queue(shop, team, now)
    for team in shop.teams:
        add_bookings(shop, team, now)

    first_team = shop.teams[0]
    create_counter(shop, first_team, now)
    record_low_stock(shop, first_team, now)
    fill_activity(shop, first_team, now)
    create_current_draft(shop, first_team, now)
    start_daily_pay(shop, shop.teams[-1], now)


def load_demo_data(database_url: str) -> None:
    """Create the demo shop in one transaction, unless the database already has it."""
    settings = build_dev_settings(database_url)
    engine = create_database_engine(settings)
    with create_session_factory(engine).begin() as session:
        if find_user(session, ACCOUNTS[Role.ADMIN]["email"]) is None:
            print(f"Loading {PAST_DAY_COUNT} days of demo data...", flush=True)
            create_demo_history(session, settings)
    engine.dispose()
