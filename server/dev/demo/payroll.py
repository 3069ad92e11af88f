"""Sets the demo staff's pay rates, and pays them for each past month."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import BranchTeam, DemoShop
from klimis.clock import get_business_date
from klimis.payroll.advances import create_advance
from klimis.payroll.breakdown import calculate_draft
from klimis.payroll.employment import update_pay_settings
from klimis.payroll.payment import pay_payslip
from klimis.payroll.payslip_schemas import PayslipAdjustmentCreate, PayslipCreate, PayslipPayment
from klimis.payroll.periods import Period
from klimis.payroll.rates import change_pay_rates
from klimis.payroll.schemas import AdvanceCreate
from klimis.payroll.service import add_adjustment, create_draft
from klimis.payroll.terms_schemas import PayRatesSet, PayRatesUpdate, PaySettingsUpdate
from klimis.roles import Role
from klimis.staff.models import Staff

PAYMENT_TIME = time(20)
PAY_RATES = {
    Role.CASHIER: PayRatesSet(monthly_base_pay=2_400_000, daily_allowance=20_000),
    Role.BARBER: PayRatesSet(monthly_base_pay=600_000, daily_allowance=20_000),
}
ADJUSTMENTS = [("Target bonus", 150_000), ("Holiday overtime", 100_000), ("Uniform", -75_000)]


def pay_staff(shop: DemoShop, staff: Staff, period: Period, paid_at: datetime) -> None:
    values = PayslipCreate(
        staff_id=staff.id, period_from=period.first_date, period_to=period.last_date
    )
    with impersonate_staff(shop.session, shop.admin, paid_at) as context:
        draft, _ = create_draft(context, values=values)
        if shop.random.random() < 0.4:
            label, amount = shop.random.choice(ADJUSTMENTS)
            adjustment = PayslipAdjustmentCreate(label=label, amount=amount)
            add_adjustment(context, payslip_id=draft.id, values=adjustment)
        net_pay = calculate_draft(context, draft).breakdown.net_pay
        pay_payslip(context, payslip_id=draft.id, values=PayslipPayment(expected_net_pay=net_pay))


def list_past_months(opening_date: date, today: date) -> list[Period]:
    month_starts = [day for day in Period(opening_date, today).list_dates()[1:] if day.day == 1]
    month_ends = [day - timedelta(days=1) for day in month_starts]
    return [Period(max(day.replace(day=1), opening_date), day) for day in month_ends]


def set_pay_rates(shop: DemoShop, team: BranchTeam, opened_at: datetime) -> None:
    with impersonate_staff(shop.session, shop.admin, opened_at) as context:
        for staff in (team.cashier, *team.barbers):
            change_pay_rates(context, staff_id=staff.id, values=PAY_RATES[staff.role])


def pay_past_months(shop: DemoShop, team: BranchTeam, now: datetime) -> None:
    time_zone = team.branch.time_zone
    opening_date = get_business_date(shop.created_at, time_zone)
    for period in list_past_months(opening_date, get_business_date(now, time_zone)):
        paid_at = datetime.combine(period.last_date, PAYMENT_TIME, ZoneInfo(time_zone))
        for staff in (team.cashier, *team.barbers):
            pay_staff(shop, staff, period, paid_at)


def create_current_draft(shop: DemoShop, team: BranchTeam, now: datetime) -> None:
    today = get_business_date(now, team.branch.time_zone)
    values = PayslipCreate(
        staff_id=team.barbers[-1].id, period_from=today.replace(day=1), period_to=today
    )
    with impersonate_staff(shop.session, shop.admin, now) as context:
        advance = AdvanceCreate(amount=2_000_000, instalment=500_000, note="Motorbike repair")
        create_advance(context, staff_id=values.staff_id, values=advance)
        create_draft(context, values=values)


def start_daily_pay(shop: DemoShop, team: BranchTeam, now: datetime) -> None:
    """From today, the closing of the team's branch starts with Pay barbers."""
    settings = PaySettingsUpdate(is_paid_daily=True)
    today = get_business_date(now, team.branch.time_zone)
    rates = PayRatesUpdate(daily_minimum=80_000, effective_from=today)
    with impersonate_staff(shop.session, shop.admin, now - timedelta(days=1)) as context:
        for barber in team.barbers:
            update_pay_settings(context, staff_id=barber.id, values=settings)
            change_pay_rates(context, staff_id=barber.id, values=rates)
