"""Replays a branch's working day: attendance, the shift, its sales and its cash movements."""

from calendar import SATURDAY
from datetime import date, datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.demo.attendance import add_past_attendance, clock_in_team
from dev.demo.corrections import revise_sale_at_random
from dev.demo.impersonation import impersonate_staff
from dev.demo.queue import add_sale_ticket
from dev.demo.sales import build_sale
from dev.demo.scripted_sales import (
    give_large_discount,
    record_regular_visit,
    record_voucher_conflict,
)
from dev.demo.shop import BranchTeam, DemoShop
from dev.demo.times import subtract_within_day
from klimis.cash_movements.models import CashCategory, CashDirection
from klimis.cash_movements.schemas import CashMovementCreate
from klimis.cash_movements.service import record_cash_movement
from klimis.checkout.recording import record_sale
from klimis.clock import get_current_time
from klimis.shift_closing.service import close_shift
from klimis.shift_closing.summary import calculate_summary
from klimis.shifts.models import Shift
from klimis.shifts.opening import open_shift
from klimis.shifts.schemas import ShiftClose, ShiftOpen
from klimis.stock.ledger import apply_stock_deltas
from klimis.stock.models import StockReason
from klimis.stock.schemas import StockMovementCreate
from klimis.stock.service import record_movement

OPENING_TIME = time(9)
OPEN_DURATION = timedelta(hours=10)
# Monday to Sunday.
SALES_PER_BARBER = (3.6, 3.2, 3.5, 4.0, 5.0, 7.0, 6.0)
DAILY_GROWTH = 1.013
# The beta distribution of a day's sales over `OPEN_DURATION`, which peaks in the late afternoon.
DAY_SHAPE = (1.25, 1.1)
RESTOCK_INTERVAL_DAYS = 21


def start_shift(shop: DemoShop, team: BranchTeam, opened_at: datetime) -> Shift:
    with impersonate_staff(shop.session, team.cashier, opened_at) as context:
        values = ShiftOpen(id=uuid4(), branch_id=team.branch.id, opening_cash=200_000)
        return open_shift(context, values=values)


def record_sales(shop: DemoShop, team: BranchTeam, shift: Shift, *, with_tickets: bool) -> None:
    random = shop.random
    mean_count = SALES_PER_BARBER[shift.business_date.weekday()] * len(team.barbers)
    now = get_current_time()
    age_days = (now - shift.opened_at).days
    sale_count = round(mean_count / DAILY_GROWTH**age_days * random.uniform(0.9, 1.1))
    for day_fraction in sorted(random.betavariate(*DAY_SHAPE) for _ in range(sale_count)):
        sold_at = shift.opened_at + OPEN_DURATION * day_fraction
        if sold_at > now:
            break
        values = build_sale(shop, team, shift)
        if with_tickets:
            add_sale_ticket(shop, team, values, sold_at)
        with impersonate_staff(shop.session, team.cashier, sold_at) as context:
            sale = record_sale(context, values=values)
        revise_sale_at_random(shop, sale, shift)


def record_cash_out(shop: DemoShop, team: BranchTeam, shift: Shift, paid_at: datetime) -> None:
    movement = CashMovementCreate(
        id=uuid4(),
        direction=CashDirection.OUT,
        category=CashCategory.EXPENSE,
        amount=20_000,
        note=shop.random.choice(["Drinking water", "Towel laundry", "Razor blades"]),
    )
    if shop.random.random() < 0.1:
        movement.category = CashCategory.SALARY_ADVANCE
        movement.staff_id = shop.random.choice(team.barbers).id
        movement.amount = 150_000
        movement.note = ""
    with impersonate_staff(shop.session, team.cashier, paid_at) as context:
        record_cash_movement(context, shift_id=shift.id, values=movement)


def end_shift(shop: DemoShop, team: BranchTeam, shift: Shift) -> None:
    closed_at = shift.opened_at + OPEN_DURATION
    with impersonate_staff(shop.session, team.cashier, closed_at) as context:
        expected_cash = calculate_summary(context, shift=shift, counted_cash=None).expected_cash
        cash_difference = shop.random.choices([0, -5_000, 2_000], [8, 1, 1])[0]
        values = ShiftClose(
            shift_id=shift.id,
            counted_cash=expected_cash + cash_difference,
            left_cash=shift.opening_cash,
        )
        close_shift(context, values=values)


def receive_stock(shop: DemoShop, team: BranchTeam, received_at: datetime) -> None:
    deltas = {product.id: 4 * len(team.barbers) for product in shop.products}
    with impersonate_staff(shop.session, shop.admin, received_at) as context:
        apply_stock_deltas(
            context, branch_id=team.branch.id, deltas=deltas, reason=StockReason.RECEIVE
        )


def record_low_stock(shop: DemoShop, team: BranchTeam, counted_at: datetime) -> None:
    values = StockMovementCreate(
        id=uuid4(),
        service_id=shop.products[-1].id,
        branch_id=team.branch.id,
        reason="count",
        quantity=2,
        note="Expired batch returned",
    )
    with impersonate_staff(shop.session, shop.admin, counted_at) as context:
        record_movement(context, values=values)


def replay_past_day(shop: DemoShop, team: BranchTeam, day: date) -> None:
    opened_at = datetime.combine(day, OPENING_TIME, ZoneInfo(team.branch.time_zone))
    if day.toordinal() % RESTOCK_INTERVAL_DAYS == 0:
        receive_stock(shop, team, opened_at)
    shift = start_shift(shop, team, opened_at)
    record_sales(shop, team, shift, with_tickets=False)
    if team is shop.teams[0] and day.weekday() == SATURDAY:
        record_regular_visit(shop, team, shift)
    record_cash_out(shop, team, shift, opened_at + OPEN_DURATION / 2)
    end_shift(shop, team, shift)
    add_past_attendance(shop, team, opened_at, opened_at + OPEN_DURATION)


def replay_current_day(shop: DemoShop, team: BranchTeam, now: datetime) -> None:
    """Leave a shift open with sales. In the morning, it opens early to make time for them."""
    local_now = now.astimezone(ZoneInfo(team.branch.time_zone))
    usual_opening = datetime.combine(local_now.date(), OPENING_TIME, local_now.tzinfo)
    opened_at = min(usual_opening, subtract_within_day(now, team.branch, minutes=180))
    clock_in_team(shop, team, opened_at)
    shift = start_shift(shop, team, opened_at)
    record_sales(shop, team, shift, with_tickets=True)
    if team is shop.teams[0]:
        give_large_discount(shop, team, shift, now)
    else:
        record_voucher_conflict(shop, team, shift, now)
    record_cash_out(shop, team, shift, subtract_within_day(now, team.branch, minutes=60))
