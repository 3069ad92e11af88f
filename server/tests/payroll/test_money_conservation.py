"""Adds an Admin's corrections to the random shop days, and compares the server with the model."""

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    consumes,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from klimis.payroll.periods import Period
from klimis.sales_summaries.rebuild import rebuild_summaries
from tests.support import corrections, payroll, sales
from tests.support import shop_machine as machine
from tests.support.pay_machine import PayMachine, payment_inputs
from tests.support.profit import get_profit
from tests.support.reports import build_range, get_report, list_export_rows, sum_field
from tests.support.shop_machine import ShopMachine
from tests.support.summaries import read_summaries
from tests.support.tracked_sales import TrackedRefund

correction_inputs = {
    "tip_barber_index": machine.barber_indexes,
    "customer_index": machine.customer_indexes,
    "method": machine.methods,
    "cash_amount": machine.cash_amounts,
}


class CorrectionMachine(PayMachine):
    @property
    def paid_sales(self):
        return [sale for sale in self.tracked_sales if not sale.is_void]

    @initialize(target=ShopMachine.recorded_sales, batch=machine.sale_batches, data=st.data())
    def start_with_revised_sales(self, batch, data):
        """Even a short run then has sales that were refunded, settled, closed and corrected."""
        first_sales = [self.record_sale(**inputs) for inputs in batch]
        for sale in first_sales[1:]:
            self.refund_items(sale, qty=1, method=data.draw(machine.methods))
        for sale, inputs in zip(first_sales, batch, strict=True):
            self.attend_day(sale.barber_index, inputs["age"])
        self.record_advance(barber_index=0, amount=50_000, instalment=20_000)
        self.pay_wages()
        self.pay_team(**data.draw(st.fixed_dictionaries(payment_inputs)))
        self.pay_all_barbers()
        self.start_next_shift()
        for sale in first_sales[:2]:
            self.correct_sale(sale, **data.draw(st.fixed_dictionaries(correction_inputs)))
        return multiple(*first_sales)

    @rule(sale=ShopMachine.recorded_sales, **correction_inputs)
    def correct_sale(self, sale, tip_barber_index, customer_index, method, cash_amount):
        self.drawers[sale.record["shiftId"]] -= sale.drawer_amount
        sale.barber_index = 1 - sale.barber_index
        sale.tip_barber_index = tip_barber_index
        sale.customer_index = customer_index
        sale.method = method
        sale.split_cash_amount = 0 if method == "cash" else cash_amount
        self.drawers[sale.record["shiftId"]] += sale.drawer_amount
        corrections.change_barber(
            self.admin,
            sale.record,
            self.barbers[sale.barber_index],
            tipBarberId=self.barbers[tip_barber_index].id if sale.tip else None,
            customerId=self.get_customer_id(customer_index),
            method=method,
            splitCashAmount=sale.split_cash_amount,
        )

    @rule(
        sale=ShopMachine.recorded_sales,
        qty=st.integers(1, 2),
        method=machine.methods,
    )
    def refund_items(self, sale, qty, method):
        qty = min(qty, sale.qty - sale.refunded_qty)
        if qty == 0:
            return
        record = corrections.refund_items(
            self.admin, sale.record, qty=qty, method=method, shiftId=self.shift["id"], restock=True
        )
        old_net_total = sale.net_total
        refund = TrackedRefund(record, qty, record["amount"] if method == "cash" else 0)
        sale.refunds.append(refund)
        assert record["amount"] == old_net_total - sale.net_total
        self.drawers[self.shift["id"]] -= refund.drawer_amount

    @rule(sale=ShopMachine.recorded_sales)
    def void_latest_refund(self, sale):
        if not sale.refunds:
            return
        refund = sale.refunds.pop()
        corrections.void_refund(self.admin, refund.record)
        self.drawers[refund.record["shiftId"]] += refund.drawer_amount

    @rule(
        sale=consumes(ShopMachine.recorded_sales),
        is_duplicate=st.booleans(),
        is_all_cash=st.booleans(),
    )
    def void_sale(self, sale, is_duplicate, is_all_cash):
        sales.void_sale(
            self.admin,
            sale.record,
            wasMoneyReceived=not is_duplicate,
            shiftId=self.shift["id"],
            method="cash" if is_all_cash else None,
        )
        sale.is_void = True
        if is_duplicate:
            self.drawers[sale.record["shiftId"]] -= sale.drawer_amount
        else:
            self.drawers[self.shift["id"]] -= sale.calculate_hand_back_cash(is_all_cash=is_all_cash)

    @rule(movement=consumes(ShopMachine.cash_movements))
    def void_cash_movement(self, movement):
        record, drawer_amount, barber_index = movement
        corrections.void_cash_movement(self.admin, record)
        self.drawers[record["shiftId"]] -= drawer_amount
        if barber_index is not None:
            self.paid[barber_index] += drawer_amount

    @invariant()
    def check_each_shift_expects_its_drawer(self):
        for shift_id, drawer in self.drawers.items():
            shift = sales.get_shift(self.cashier, {"id": shift_id})
            adjusted_cash = sum_field(shift["adjustments"], "cashAmount")
            assert shift["adjustedSummary"]["expectedCash"] == drawer
            assert shift["summary"]["expectedCash"] + adjusted_cash == drawer

    @invariant()
    def check_paid_plus_outstanding_equals_earned(self):
        for index, barber in enumerate(self.barbers):
            outstanding = payroll.get_pay_summary(barber, barber)["netBalance"]
            earned = self.bonuses[index] + sum(sale.earnings[index] for sale in self.paid_sales)
            assert self.paid[index] + outstanding == earned + self.sum_daily_pay(index)

    def check_points(self):
        for index, customer in enumerate(self.customers):
            own_sales = [sale for sale in self.paid_sales if sale.customer_index == index]
            stored = sales.get_customer(self.admin, customer)
            assert stored["pointsBalance"] == sum(sale.net_points for sale in own_sales)
            assert stored["visitCount"] == len(own_sales)

    def check_report_and_export_totals(self):
        period = build_range(self.shop.today - 2 * machine.MAX_AGE, self.shop.today)
        expected = sum(sale.net_total for sale in self.paid_sales)
        assert get_report(self.shop, **period)["salesTotal"] == expected
        assert sum_field(list_export_rows(self.shop, "sales", **period), "Total") == expected

    def check_profit_counts_each_cost_once(self):
        period = Period(self.shop.today - machine.MAX_AGE, self.shop.today)
        report = get_profit(self.shop, period.first_date, period.last_date)
        commission = sum(sale.net_commission for sale in self.paid_sales)
        daily_pay = sum(self.sum_earned_daily_pay(index, period.list_dates()) for index in (0, 1))
        assert report["teamPayTotal"] == commission + daily_pay + self.bonuses.total()
        assert report["productCostTotal"] == sum(sale.net_cost for sale in self.paid_sales)

    def check_rebuilt_summaries_equal_maintained_ones(self):
        maintained = read_summaries(self.app, self.shop.id)
        rebuild_summaries(self.app.state.session_factory, business_id=self.shop.id)
        assert read_summaries(self.app, self.shop.id) == maintained

    def teardown(self):
        """End with a payday, so that every entry of the run passes through a payslip."""
        self.pay_all_barbers()
        self.check_paid_plus_outstanding_equals_earned()
        self.check_points()
        self.check_report_and_export_totals()
        self.check_profit_counts_each_cost_once()
        self.check_rebuilt_summaries_equal_maintained_ones()


def test_money_is_neither_lost_nor_counted_twice(client):
    run_state_machine_as_test(
        lambda: CorrectionMachine(client), settings=settings(max_examples=4, stateful_step_count=18)
    )
