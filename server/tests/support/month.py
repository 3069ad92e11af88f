"""Generates a month of sales in two time zones through the API, from a fixed seed."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from random import Random

from klimis.roles import Role
from tests.support import sales
from tests.support.responses import get_success_body
from tests.support.reviews import record_review, record_sale_review, upload_review
from tests.support.shop import Shop

# 22.10 in Jakarta and 23.10 in Makassar, so the two branches pass midnight at different sales.
FIRST_OPENING = datetime(2025, 3, 1, 15, 10, tzinfo=UTC)
SALE_DAY_INDEXES = range(0, 29, 4)
SHIFT_SALE_COUNT = 3


@dataclass
class Month:
    """Holds the API's latest response for each sale, by id, and for each shift."""

    shop: Shop
    sales_by_id: dict = field(default_factory=dict)
    shifts: list = field(default_factory=list)

    def list_sales(self, status="paid"):
        return [sale for sale in self.sales_by_id.values() if sale["status"] == status]

    def list_paid_lines(self):
        return [line for sale in self.list_sales() for line in sale["lines"]]


class MonthGenerator:
    def __init__(self, shop):
        self.random = Random(7)
        self.month = Month(shop)
        self.admin = shop.admin
        self.branches = [shop.branch, shop.add_branch(time_zone="Asia/Makassar")]
        branch_ids = [branch.id for branch in self.branches]
        self.cashiers = [
            shop.add_member(Role.CASHIER, name=name, branch_ids=branch_ids)
            for name in ("Sari", "Putu")
        ]
        self.barbers = [
            shop.add_member(Role.BARBER, name=name, branch_ids=branch_ids, commission_pct=override)
            for name, override in (("Dimas", None), ("Rizky", 37.5))
        ]
        self.services = [
            shop.add_service(name="Haircut", price=55_000),
            shop.add_service(name="Shave", price=33_333, commission_pct=35),
        ]
        self.product = shop.add_product()
        self.voucher = shop.add_voucher(kind="amount", value=7_000)
        self.customer = shop.add_customer(points_balance=10_000)

    def build_random_sale(self, shift):
        choose = self.random.choice
        lines = [
            sales.build_line(choose(self.services), choose(self.barbers), qty=choose([1, 2]))
            for _ in range(choose([1, 2]))
        ] + choose([[], [sales.build_line(self.product)]])
        manual_discount = choose([0, 0, 1_001, 9_999])
        voucher_id, voucher_discount = choose([(None, 0), (self.voucher.id, 7_000)])
        points_redeemed = choose([0, 0, 13])
        method, split_cash_amount = choose(
            [("cash", 0), ("qris", 0), ("transfer", 0), ("qris", 5_000), ("transfer", 12_345)]
        )
        subtotal = sum(line["unitPrice"] * line["qty"] for line in lines)
        return sales.build_sale(
            shift,
            lines,
            total=subtotal - manual_discount - voucher_discount - points_redeemed * 100,
            customerId=self.customer.id,
            manualDiscount=manual_discount,
            voucherId=voucher_id,
            pointsRedeemed=points_redeemed,
            method=method,
            splitCashAmount=split_cash_amount,
            **choose([{}, {"tipAmount": 5_000, "tipBarberId": choose(self.barbers).id}]),
        )

    def store_sale(self, sale):
        self.month.sales_by_id[sale["id"]] = sale

    def add_late_entries(self, cashier, branch, shift):
        """Record a sale and a cash movement from review, and void any earlier sale."""
        review = upload_review(cashier, branch, "sale", self.build_random_sale(shift))
        self.store_sale(record_sale_review(self.admin, review))
        movement = sales.build_cash_movement(shiftId=shift["id"], amount=3_000)
        record_review(self.admin, upload_review(cashier, branch, "cash_movement", movement))
        earlier_sale = self.random.choice(list(self.month.sales_by_id.values()))
        self.store_sale(sales.void_sale(self.admin, earlier_sale))

    def run_shift(self, branch, clock):
        cashier = self.random.choice(self.cashiers)
        shift = sales.open_shift(cashier, branch)
        for _ in range(SHIFT_SALE_COUNT):
            clock.shift(timedelta(minutes=40))
            response = cashier.post("/transactions", json=self.build_random_sale(shift))
            sale = get_success_body(response)
            is_voided = self.random.random() < 0.1
            self.store_sale(sales.void_sale(self.admin, sale) if is_voided else sale)
        movement = self.random.choice([{}, {"direction": "in", "category": "cash_replenishment"}])
        sales.record_cash_movement(cashier, shift, **movement)
        sales.close_shift(cashier, shift)
        if self.random.random() < 0.25:
            self.add_late_entries(cashier, branch, shift)
        return shift


def generate_month(client, clock):
    generator = MonthGenerator(Shop(client))
    shifts = []
    for day_index in SALE_DAY_INDEXES:
        for branch in generator.branches:
            clock.move_to(FIRST_OPENING + timedelta(days=day_index))
            shifts.append(generator.run_shift(branch, clock))
    generator.month.shifts = [sales.get_shift(generator.admin, shift) for shift in shifts]
    return generator.month
