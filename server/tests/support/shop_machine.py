"""Runs random shop days through the API, beside a model that tracks the money by itself."""

from collections import Counter
from datetime import timedelta

from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    multiple,
    precondition,
    rule,
)

from klimis.catalog.schemas import ServiceRead
from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support import payroll, sales
from tests.support.responses import get_success_body
from tests.support.shop import Shop
from tests.support.tracked_sales import ITEMS, OVERRIDE_PERCENT, TrackedSale

OPENING_CASH = 50_000_000
MAX_SHIFT_COUNT = 3
MAX_AGE = timedelta(days=4)

amounts = st.integers(1, 60_000)
cash_amounts = st.integers(0, 20_000)
barber_indexes = st.integers(0, 1)
customer_indexes = st.sampled_from([0, 1, None])
methods = st.sampled_from(["cash", "transfer", "qris"])
# Entries are backdated as an offline device's are, so they can land in a period already paid.
ages = st.integers(0, MAX_AGE.days).map(lambda day_count: timedelta(days=day_count))
sale_inputs = {
    "item_name": st.sampled_from(list(ITEMS)),
    "barber_index": barber_indexes,
    "tip_barber_index": barber_indexes,
    "customer_index": customer_indexes,
    "qty": st.integers(1, 3),
    "discount": st.integers(0, 20_000),
    "tip": st.just(0) | amounts,
    "method": methods,
    "cash_amount": cash_amounts,
    "age": ages,
}
sale_batches = st.lists(st.fixed_dictionaries(sale_inputs), min_size=2, max_size=3)


class ShopMachine(RuleBasedStateMachine):
    """Sells, moves cash, changes shifts and pays the barbers."""

    recorded_sales = Bundle("recorded_sales")
    cash_movements = Bundle("cash_movements")

    def __init__(self, client):
        super().__init__()
        self.app = client.app
        self.shop = Shop(client)
        self.admin = self.shop.admin
        self.cashier = self.shop.add_member(Role.CASHIER, name="Sari")
        self.barbers = [
            self.shop.add_member(Role.BARBER, name="Dimas"),
            self.shop.add_member(
                Role.BARBER,
                name="Rizky",
                commission_pct=OVERRIDE_PERCENT,
                override_applies_to_products=False,
            ),
        ]
        self.customers = [self.shop.add_customer(name=name) for name in ("Budi", "Andi")]
        self.services = {name: self.add_item(name, item) for name, item in ITEMS.items()}
        self.tracked_sales = []
        # Keyed by shift id.
        self.drawers = {}
        # Keyed by barber index. `paid` holds payslips, payouts and advances.
        self.bonuses = Counter()
        self.paid = Counter()
        self.open_shift(openedAt=get_current_time() - MAX_AGE)

    def add_item(self, name, item):
        barber_prices = [{"staffId": self.barbers[1].id, **item.own_terms}]
        body = {"name": name, "barberPrices": barber_prices, **item.fields}
        return ServiceRead(**get_success_body(self.admin.post("/services", json=body)))

    def open_shift(self, **fields):
        branch = self.shop.branch
        self.shift = sales.open_shift(self.cashier, branch, opening_cash=OPENING_CASH, **fields)
        self.drawers[self.shift["id"]] = OPENING_CASH

    def get_customer_id(self, customer_index):
        return None if customer_index is None else self.customers[customer_index].id

    def pay_all_barbers(self):
        for barber_index in range(len(self.barbers)):
            self.pay_payslip(barber_index, age=timedelta(), length=timedelta(days=1), bonus=0)

    @rule(target=recorded_sales, batch=sale_batches)
    def record_sales(self, batch):
        return multiple(*(self.record_sale(**inputs) for inputs in batch))

    def record_sale(self, item_name, discount, cash_amount, age, **facts):
        """`cash_amount` is the change of a cash sale, and the cash part of any other."""
        is_cash = facts["method"] == "cash"
        item, barber = ITEMS[item_name], self.barbers[facts["barber_index"]]
        unit_price = item.prices[facts["barber_index"]]
        sale = TrackedSale(
            record={},
            item=item,
            total=unit_price * facts["qty"] - discount,
            split_cash_amount=0 if is_cash else cash_amount,
            **facts,
        )
        sale.record = sales.record_sale(
            self.cashier,
            self.shift,
            [
                sales.build_line(
                    self.services[item_name], barber, unitPrice=unit_price, qty=sale.qty
                )
            ],
            total=sale.total,
            manualDiscount=discount,
            customerId=self.get_customer_id(sale.customer_index),
            tipAmount=sale.tip,
            tipBarberId=self.barbers[sale.tip_barber_index].id,
            method=sale.method,
            splitCashAmount=sale.split_cash_amount,
            amountPaid=sale.total + sale.tip + (cash_amount if is_cash else 0),
            createdAt=get_current_time() - age,
        )
        self.tracked_sales.append(sale)
        self.drawers[self.shift["id"]] += sale.drawer_amount
        return sale

    @rule(
        target=cash_movements,
        category=st.sampled_from(["cash_replenishment", "expense", "bank_deposit", "refund"]),
        amount=amounts,
    )
    def move_cash(self, category, amount):
        direction = "in" if category == "cash_replenishment" else "out"
        record = sales.record_cash_movement(
            self.cashier, self.shift, direction=direction, category=category, amount=amount
        )
        drawer_amount = amount if direction == "in" else -amount
        self.drawers[self.shift["id"]] += drawer_amount
        return record, drawer_amount, None

    @rule(
        target=cash_movements,
        category=st.sampled_from(["salary_advance", "tip_payout", "wage_payout"]),
        barber_index=barber_indexes,
        amount=amounts,
        age=ages,
    )
    def pay_from_drawer(self, category, barber_index, amount, age):
        record = sales.record_cash_movement(
            self.cashier,
            self.shift,
            category=category,
            staffId=self.barbers[barber_index].id,
            amount=amount,
            createdAt=get_current_time() - age,
        )
        self.drawers[self.shift["id"]] -= amount
        self.paid[barber_index] += amount
        return record, -amount, barber_index

    @rule(barber_index=barber_indexes, age=ages, length=ages, bonus=st.integers(-30_000, 30_000))
    def pay_payslip(self, barber_index, age, length, bonus):
        period_to = self.shop.today - age
        period = (period_to - length, period_to)
        draft = payroll.create_draft(self.admin, self.barbers[barber_index], period)
        if bonus:
            payroll.post_adjustment(self.admin, draft, amount=bonus).raise_for_status()
        self.bonuses[barber_index] += bonus
        self.pay_draft(barber_index, payroll.get_payslip(self.admin, draft))

    def pay_draft(self, barber_index, draft, **fields):
        net_pay = get_success_body(payroll.post_payment(self.admin, draft, **fields))["netPay"]
        assert net_pay >= 0
        self.paid[barber_index] += net_pay
        return net_pay

    @precondition(lambda self: len(self.drawers) < MAX_SHIFT_COUNT)
    @rule()
    def start_next_shift(self):
        counted_cash = self.drawers[self.shift["id"]]
        closed_shift = sales.close_shift(self.cashier, self.shift, counted_cash=counted_cash)
        assert closed_shift["summary"]["cashDifference"] == 0
        self.open_shift()
