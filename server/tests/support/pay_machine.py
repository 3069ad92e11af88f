"""Adds the optional pay rules to the random shop days."""

from collections import Counter, defaultdict
from dataclasses import replace
from datetime import date, timedelta

from hypothesis import strategies as st
from hypothesis.stateful import Bundle, consumes, rule

from klimis.business.models import Business
from klimis.clock import get_current_time
from tests.support import attendance, corrections, payroll, sales
from tests.support.shop_machine import ShopMachine, ages, amounts, barber_indexes

RAISE_AGE = timedelta(days=1)
# By barber index. The second barber was hired during the run's dates.
EMPLOYMENT_AGES = (timedelta(days=30), timedelta(days=3))
# Both base pays divide evenly by the days of February and of March.
OLD_RATES = {"monthlyBasePay": 868_000, "dailyAllowance": 10_000, "dailyMinimum": 40_000}
NEW_RATES = {"monthlyBasePay": 1_736_000, "dailyAllowance": 15_000, "dailyMinimum": 70_000}
MONTH_LENGTHS = {2: 28, 3: 31}

payment_inputs = {
    "age": ages,
    "earlier_pay": st.sampled_from(["unpaid", "earnings_paid", "all_settled"]),
    "deducts_all": st.booleans(),
    "source": st.sampled_from(["drawer", "outside", "voided_cash_out"]),
}


class PayMachine(ShopMachine):
    advances = Bundle("advances")

    def __init__(self, client):
        super().__init__(client)
        # Sets of dates, keyed by barber index.
        self.attended_dates = defaultdict(set)
        self.covered_dates = defaultdict(set)
        self.allowance_dates = defaultdict(set)
        registered_at = get_current_time() - max(EMPLOYMENT_AGES)
        self.shop.update_record(Business, self.shop.id, created_at=registered_at)
        today = self.shop.today
        for barber, age in zip(self.barbers, EMPLOYMENT_AGES, strict=True):
            payroll.set_pay_rates(self.admin, barber, **OLD_RATES)
            payroll.set_pay_rates(self.admin, barber, **NEW_RATES, effectiveFrom=today - RAISE_AGE)
            payroll.update_pay_settings(
                self.admin, barber, isPaidDaily=True, employedFrom=today - age
            )

    def get_rate(self, barber_index, day, name):
        age = self.shop.today - day
        if age > EMPLOYMENT_AGES[barber_index]:
            return 0
        return (OLD_RATES if age > RAISE_AGE else NEW_RATES)[name]

    def sum_commission_by_date(self, barber_index):
        """Every refund of a run is paid today."""
        commissions = Counter()
        for sale in (replace(sale, tip=0) for sale in self.tracked_sales if not sale.is_void):
            gross = replace(sale, refunds=[]).earnings[barber_index]
            commissions[date.fromisoformat(sale.record["businessDate"])] += gross
            commissions[self.shop.today] -= gross - sale.earnings[barber_index]
        return commissions

    def sum_daily_pay(self, index):
        """Top-ups are owed at once. Base pay and allowance count once a payslip covers them."""
        return self.sum_dated_pay(index, self.covered_dates[index], self.allowance_dates[index])

    def sum_earned_daily_pay(self, index, dates):
        """`dates` must include every attended date."""
        return self.sum_dated_pay(index, dates, self.attended_dates[index])

    def sum_dated_pay(self, index, base_pay_dates, allowance_dates):
        commissions = self.sum_commission_by_date(index)
        top_ups = sum(
            max(self.get_rate(index, day, "dailyMinimum") - commissions[day], 0)
            for day in self.attended_dates[index]
        )
        base_pay = sum(
            self.get_rate(index, day, "monthlyBasePay") // MONTH_LENGTHS[day.month]
            for day in base_pay_dates
        )
        allowance = sum(self.get_rate(index, day, "dailyAllowance") for day in allowance_dates)
        return top_ups + base_pay + allowance

    def pay_draft(self, barber_index, draft, **fields):
        first_date = date.fromisoformat(draft["periodFrom"])
        last_date = date.fromisoformat(draft["periodTo"])
        covered = self.covered_dates[barber_index]
        day_count = (last_date - first_date).days + 1
        covered.update(first_date + timedelta(days=offset) for offset in range(day_count))
        attended = covered & self.attended_dates[barber_index]
        self.allowance_dates[barber_index].update(day for day in attended if day <= last_date)
        return super().pay_draft(barber_index, draft, **fields)

    @rule(barber_index=barber_indexes, age=ages)
    def attend_day(self, barber_index, age):
        day = self.shop.today - age
        if day not in self.attended_dates[barber_index]:
            attendance.add_day(self.admin, self.barbers[barber_index], self.shop.branch, day)
            self.attended_dates[barber_index].add(day)

    @rule()
    def pay_wages(self):
        for balance in payroll.pull_wage_balances(self.cashier):
            if amount := payroll.calculate_due_wage(balance):
                self.pay_wage(balance, amount)
        assert not any(map(payroll.calculate_due_wage, payroll.pull_wage_balances(self.cashier)))

    def get_barber_index(self, staff_id):
        return [str(barber.id) for barber in self.barbers].index(staff_id)

    def pay_wage(self, balance, amount):
        fields = {"staffId": balance["staffId"], "wageDate": balance["businessDate"]}
        sales.record_cash_movement(
            self.cashier, self.shift, category="wage_payout", amount=amount, **fields
        )
        self.drawers[self.shift["id"]] -= amount
        self.paid[self.get_barber_index(balance["staffId"])] += amount

    @rule(target=advances, barber_index=barber_indexes, amount=amounts, instalment=amounts)
    def record_advance(self, barber_index, amount, instalment):
        self.paid[barber_index] += amount
        return payroll.record_outside_advance(
            self.admin, self.barbers[barber_index], amount=amount, instalment=instalment
        )

    @rule(advance=consumes(advances))
    def void_advance(self, advance):
        payroll.void_advance(self.admin, advance)
        self.paid[self.get_barber_index(advance["staffId"])] -= advance["amount"]

    @rule(**payment_inputs)
    def pay_team(self, age, earlier_pay, deducts_all, source):
        day = self.shop.today - age
        for item in payroll.create_team_drafts(self.admin, (day, day))["items"]:
            index = self.get_barber_index(item["staffId"])
            draft = payroll.update_draft(self.admin, item, deductsAllAdvances=deducts_all)
            if draft["earlierAmounts"]:
                draft = self.answer_earlier_pay(index, draft, earlier_pay)
            shift_id = None if source == "outside" else self.shift["id"]
            net_pay = self.pay_draft(index, draft, shiftId=shift_id)
            if source == "drawer":
                self.drawers[shift_id] -= net_pay
            elif source == "voided_cash_out" and net_pay:
                movements = sales.get_shift(self.admin, self.shift)["cashMovements"]
                latest_movement = max(movements, key=lambda movement: movement["createdAt"])
                corrections.void_cash_movement(self.admin, latest_movement)

    def answer_earlier_pay(self, barber_index, draft, answer):
        if answer != "unpaid":
            self.paid[barber_index] += draft["earlierAmounts"]["earnings"]
        if answer == "all_settled":
            self.paid[barber_index] -= draft["earlierAmounts"]["advances"]
        return payroll.update_draft(self.admin, draft, earlierPay=answer)
