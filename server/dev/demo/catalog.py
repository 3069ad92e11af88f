"""The demo shop's services, customers and vouchers. All of the data is invented."""

from datetime import date, timedelta
from decimal import Decimal
from itertools import product
from random import Random

from klimis.catalog.models import ServiceType
from klimis.catalog.schemas import ServiceCreate
from klimis.customers.schemas import CustomerCreate
from klimis.vouchers.models import VoucherKind
from klimis.vouchers.schemas import VoucherCreate

# Name, category, price and minutes, from the most to the least popular.
SERVICES = (
    ("Haircut", "Haircut", 50_000, 30),
    ("Skin fade", "Haircut", 65_000, 45),
    ("Beard trim", "Shave", 30_000, 15),
    ("Creambath", "Treatment", 60_000, 40),
    ("Kids cut", "Haircut", 40_000, 20),
    ("Buzz cut", "Haircut", 35_000, 15),
    ("Hot towel shave", "Shave", 40_000, 20),
    ("Head massage", "Treatment", 25_000, 15),
    ("Hair colour", "Colour", 120_000, 60),
    ("Face mask", "Treatment", 35_000, 20),
)
OPEN_PRICE_SERVICES = {"Hair colour"}
COMMISSION_AMOUNTS = {"Buzz cut": 15_000}
# Name, price and cost.
PRODUCTS = (("Matte pomade", 85_000, 52_000), ("Hair tonic", 45_000, 26_000))

FIRST_NAMES = (
    "Adit Aldo Andi Arif Bagas Bima Candra Dani Dedi Eko Fajar Farhan Gilang Hadi Hendra Ilham "
    "Indra Joko Kevin Lukman Made Nanda Oki Putu Rangga Reza Satria Taufik Teguh Wahyu Yoga Yusuf"
)
LAST_NAMES = "Firmansyah Gunawan Hidayat Kurniawan Lubis Nugroho Saputra Setiawan Siregar Wijaya"
HAIRCUT_NOTES = ("", "", "", "Scissors only, side part", "Taper, guard 3", "Sensitive scalp")
CUSTOMER_COUNT = 140


def build_services() -> list[ServiceCreate]:
    return [
        ServiceCreate(
            name=name,
            category=category,
            price=price,
            duration_min=minutes,
            commission_pct=Decimal(40),
            commission_amount=COMMISSION_AMOUNTS.get(name),
            is_open_price=name in OPEN_PRICE_SERVICES,
        )
        for name, category, price, minutes in SERVICES
    ]


def build_products() -> list[ServiceCreate]:
    return [
        ServiceCreate(
            name=name,
            category="Products",
            type=ServiceType.PRODUCT,
            price=price,
            cost=cost,
            commission_pct=Decimal(10),
            track_stock=True,
        )
        for name, price, cost in PRODUCTS
    ]


def build_customers(random: Random) -> list[CustomerCreate]:
    names = [" ".join(parts) for parts in product(FIRST_NAMES.split(), LAST_NAMES.split())]
    regular_customer = CustomerCreate(
        name="Budi Santoso", phone="081200000001", notes="Low fade, guard 2, keep the top long"
    )
    other_customers = [
        CustomerCreate(name=name, phone=f"0812{index:08d}", notes=random.choice(HAIRCUT_NOTES))
        for index, name in enumerate(random.sample(names, CUSTOMER_COUNT), start=2)
    ]
    duplicate = CustomerCreate(name="Pak Budi", phone=regular_customer.phone)
    return [regular_customer, *other_customers, duplicate]


def build_vouchers(today: date) -> list[VoucherCreate]:
    """Return a current, a single-use, an expired and a future voucher, in that order."""
    terms = (
        ("HEMAT10", VoucherKind.PERCENT, 10, -90, 60, None),
        ("GIVEAWAY", VoucherKind.AMOUNT, 25_000, -7, 7, 1),
        ("GAJIAN", VoucherKind.AMOUNT, 15_000, -45, -15, 50),
        ("KANGEN20", VoucherKind.PERCENT, 20, 7, 37, 100),
    )
    return [
        VoucherCreate(
            code=code,
            kind=kind,
            value=Decimal(value),
            min_spend=50_000,
            valid_from=today + timedelta(days=first_day_offset),
            valid_to=today + timedelta(days=last_day_offset),
            max_uses=max_uses,
        )
        for code, kind, value, first_day_offset, last_day_offset, max_uses in terms
    ]
