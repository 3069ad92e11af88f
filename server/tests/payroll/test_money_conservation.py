"""Runs random shop days through the API, beside a model that tracks the money by itself."""

from collections import Counter
from dataclasses import dataclass
from datetime import timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support import payroll, sales
from tests.support.responses import get_success_body
from tests.support.shop import Shop

PRICE = 47_500
COMMISSION_PERCENT = 35
OPENING_CASH = 50_000_000

amounts = st.integers(1, 60_000)
barber_indexes = st.integers(0, 1)
# Entries are backdated as an offline device's are, so they can land in a period already paid.
ages = st.integers(0, 4).map(lambda day_count: timedelta(days=day_count))
sale_inputs = {
    "barber_index": barber_indexes,
    "tip_barber_index": barber_indexes,
    "qty": st.integers(1, 3),
    "discount": st.integers(0, 20_000),
    "tip": st.just(0) | amounts,
    "method": st.sampled_from(["cash", "transfer", "qris"]),
    "cash_amount": st.integers(0, 20_000),
    "age": ages,
}
sale_batches = st.lists(st.fixed_dictionaries(sale_inputs), min_size=2, max_size=4)


@dataclass
class TrackedSale:
    record: dict
    drawer_amount: int
    earnings: Counter
    is_void: bool = False


def build_payment(method, *, amount_due, cash_amount):
    """`cash_amount` is the change of a cash sale, and the cash part of any other."""
    if method == "cash":
        return {"method": method, "amountPaid": amount_due + cash_amount}
    return {"method": method, "amountPaid": amount_due, "splitCashAmount": cash_amount}


class ShopMachine(RuleBasedStateMachine):
    recorded_sales = Bundle("recorded_sales")

    def __init__(self, client):
        super().__init__()
        self.shop = Shop(client)
        self.admin = self.shop.admin
        self.cashier = self.shop.add_member(Role.CASHIER, name="Sari")
        self.barbers = [self.shop.add_member(Role.BARBER, name=name) for name in ("Dimas", "Rizky")]
        self.haircut = self.shop.add_service(price=PRICE, commission_pct=COMMISSION_PERCENT)
        self.shift = sales.open_shift(self.cashier, self.shop.branch, opening_cash=OPENING_CASH)
        self.drawer = OPENING_CASH
        # Keyed by barber index.
        self.earned = Counter()
        self.advanced = Counter()
        self.paid = Counter()

    @initialize(target=recorded_sales, batch=sale_batches)
    def record_paid_sales(self, batch):
        """Start with settled sales, so that even a short run can void one."""
        paid_sales = self.record_sales(batch)
        self.pay_all_barbers()
        return paid_sales

    def teardown(self):
        """End with a payday, so that every entry of the run passes through a payslip."""
        self.pay_all_barbers()
        self.check_paid_plus_outstanding_equals_earned_minus_advances()

    def pay_all_barbers(self):
        for barber_index in range(len(self.barbers)):
            self.pay_payslip(barber_index, age=timedelta(), length=timedelta(days=1), bonus=0)

    @rule(target=recorded_sales, batch=sale_batches)
    def record_sales(self, batch):
        return multiple(*(self.record_sale(**inputs) for inputs in batch))

    def record_sale(
        self, barber_index, tip_barber_index, qty, discount, tip, method, cash_amount, age
    ):
        total = PRICE * qty - discount
        record = sales.record_sale(
            self.cashier,
            self.shift,
            [sales.build_line(self.haircut, self.barbers[barber_index], qty=qty)],
            total=total,
            manualDiscount=discount,
            tipAmount=tip,
            tipBarberId=self.barbers[tip_barber_index].id,
            createdAt=get_current_time() - age,
            **build_payment(method, amount_due=total + tip, cash_amount=cash_amount),
        )
        earnings = Counter({barber_index: (total * COMMISSION_PERCENT + 50) // 100})
        earnings[tip_barber_index] += tip
        drawer_amount = total + tip if method == "cash" else cash_amount
        self.earned.update(earnings)
        self.drawer += drawer_amount
        return TrackedSale(record, drawer_amount, earnings)

    @rule(sale=recorded_sales)
    def void_sale(self, sale):
        sales.void_sale(self.admin, sale.record)
        if sale.is_void:
            return
        sale.is_void = True
        self.earned.subtract(sale.earnings)
        if sale.record["shiftId"] == self.shift["id"]:
            self.drawer -= sale.drawer_amount

    @rule(amount=amounts)
    def add_cash(self, amount):
        sales.record_cash_movement(
            self.cashier, self.shift, direction="in", category="cash_replenishment", amount=amount
        )
        self.drawer += amount

    @rule(category=st.sampled_from(["expense", "bank_deposit", "refund"]), amount=amounts)
    def remove_cash(self, category, amount):
        sales.record_cash_movement(self.cashier, self.shift, category=category, amount=amount)
        self.drawer -= amount

    @rule(barber_index=barber_indexes, is_advance=st.booleans(), amount=amounts, age=ages)
    def pay_from_drawer(self, barber_index, is_advance, amount, age):
        sales.record_cash_movement(
            self.cashier,
            self.shift,
            category="salary_advance" if is_advance else "tip_payout",
            staffId=self.barbers[barber_index].id,
            amount=amount,
            createdAt=get_current_time() - age,
        )
        self.drawer -= amount
        totals = self.advanced if is_advance else self.paid
        totals[barber_index] += amount

    @rule(barber_index=barber_indexes, age=ages, length=ages, bonus=st.integers(-30_000, 30_000))
    def pay_payslip(self, barber_index, age, length, bonus):
        period_to = self.shop.today - age
        period = (period_to - length, period_to)
        draft = payroll.create_draft(self.admin, self.barbers[barber_index], period)
        if bonus:
            payroll.post_adjustment(self.admin, draft, amount=bonus).raise_for_status()
        response = payroll.post_payment(self.admin, payroll.get_payslip(self.admin, draft))
        net_pay = get_success_body(response)["netPay"]
        assert net_pay >= 0
        self.earned[barber_index] += bonus
        self.paid[barber_index] += net_pay

    @rule()
    def start_next_shift(self):
        closed_shift = sales.close_shift(self.cashier, self.shift, counted_cash=self.drawer)
        assert closed_shift["summary"]["cashDifference"] == 0
        self.shift = sales.open_shift(self.cashier, self.shop.branch, opening_cash=self.drawer)

    @invariant()
    def check_expected_cash_equals_the_drawer(self):
        assert sales.get_shift(self.cashier, self.shift)["summary"]["expectedCash"] == self.drawer

    @invariant()
    def check_paid_plus_outstanding_equals_earned_minus_advances(self):
        for index, barber in enumerate(self.barbers):
            outstanding = payroll.get_pay_summary(barber, barber)["netBalance"]
            assert self.paid[index] + outstanding == self.earned[index] - self.advanced[index]


def test_money_is_neither_lost_nor_counted_twice(client):
    run_state_machine_as_test(
        lambda: ShopMachine(client), settings=settings(max_examples=8, stateful_step_count=15)
    )
