"""The demo shop's senior barber, expenses and fee rates. All of the data is invented."""

from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from dev.demo.impersonation import impersonate_staff
from dev.demo.shop import DemoShop
from klimis.catalog.schemas import BarberPrice, ServiceUpdate
from klimis.catalog.service import update_service
from klimis.expenses.fees import set_fee_rates
from klimis.expenses.models import ExpenseCategory
from klimis.expenses.schemas import ExpenseCreate, FeeRatesSet
from klimis.expenses.service import create_expense

# Branch name, day of the month, category, amount, note, and whether it repeats monthly.
# Rent is due late in the month, when the month's sales cover it.
EXPENSES = (
    ("Kemang", 25, ExpenseCategory.RENT, 4_500_000, "Shop rent", True),
    ("Denpasar", 27, ExpenseCategory.RENT, 2_500_000, "Shop rent", True),
    ("Kemang", 15, ExpenseCategory.UTILITIES, 850_000, "Electricity", True),
    ("Denpasar", 16, ExpenseCategory.UTILITIES, 550_000, "Electricity", True),
    (None, 8, ExpenseCategory.MARKETING, 400_000, "Instagram ads", True),
    ("Kemang", 10, ExpenseCategory.SUPPLIES, 675_000, "Clipper and blades", False),
    ("Kemang", 5, ExpenseCategory.UTILITIES, 350_000, "Internet", True),
    (None, 1, ExpenseCategory.OTHER, 300_000, "Bookkeeper", True),
)


def set_senior_terms(shop: DemoShop, opened_at: datetime) -> None:
    senior = shop.teams[0].barbers[1]
    _haircut, skin_fade, *_ = shop.services
    values = ServiceUpdate(barber_prices=[BarberPrice(staff_id=senior.id, price=80_000)])
    with impersonate_staff(shop.session, shop.admin, opened_at) as context:
        senior.override_applies_to_products = False
        update_service(context, service_id=skin_fade.id, values=values)


def find_next_date(first_date: date, day_of_month: int) -> date:
    dates = (first_date + timedelta(days=offset) for offset in range(31))
    return next(candidate for candidate in dates if candidate.day == day_of_month)


def add_expenses(shop: DemoShop, opened_at: datetime) -> None:
    branch_ids: dict[str | None, UUID] = {team.branch.name: team.branch.id for team in shop.teams}
    rates = FeeRatesSet(sales_tax_pct=Decimal("0.5"), qris_fee_pct=Decimal("0.3"))
    with impersonate_staff(shop.session, shop.admin, opened_at) as context:
        set_fee_rates(context, values=rates)
        for branch_name, day_of_month, category, amount, note, repeats_monthly in EXPENSES:
            values = ExpenseCreate(
                branch_id=branch_ids.get(branch_name),
                business_date=find_next_date(opened_at.date(), day_of_month),
                category=category,
                amount=amount,
                note=note,
                repeats_monthly=repeats_monthly,
            )
            create_expense(context, values=values)
