"""However a shop's costs fall, the parts of its profit report add up to the rupiah."""

from datetime import timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from klimis.roles import Role
from tests.support import payroll, profit, sales
from tests.support.attendance import OPENING_TIME, build_missed_day
from tests.support.reports import build_range, get_report, sum_field
from tests.support.shop import Shop

amounts = st.integers(1, 99_999)
indexes = st.integers(0, 1)
percents = st.integers(1, 1_100).map(lambda basis_points: basis_points / 100)
work_days = st.fixed_dictionaries(
    {
        "branch_index": indexes,
        "barber_index": indexes,
        "discount": amounts,
        "method": st.sampled_from(["cash", "qris"]),
        "expense": amounts,
        "is_shared": st.booleans(),
    }
)


class TwoBranchShop(Shop):
    """Has one barber in the first branch, and one in both."""

    def __init__(self, client):
        super().__init__(client)
        self.branches = [self.branch, self.add_branch(time_zone="Asia/Makassar")]
        self.barbers = [
            self.add_member(Role.BARBER, name="Dimas"),
            self.add_member(
                Role.BARBER, name="Made", branch_ids=[each.id for each in self.branches]
            ),
        ]
        self.items = [self.add_service(price=47_500), self.add_product(cost=51_333)]
        self.shifts = [
            sales.backdate_shift(self, sales.open_shift(self.admin, each)) for each in self.branches
        ]

    def record_day(self, start_time, day):
        barber, shift = self.barbers[day["barber_index"]], self.shifts[day["branch_index"]]
        branch = self.branches[min(day["branch_index"], day["barber_index"])]
        hours = {"clockIn": start_time, "clockOut": start_time + timedelta(hours=8)}
        self.admin.post(
            "/attendance", json=build_missed_day(barber, branch, **hours)
        ).raise_for_status()
        sales.record_sale(
            self.admin,
            shift,
            [sales.build_line(item, barber) for item in self.items],
            manualDiscount=day["discount"],
            total=sum(item.price for item in self.items) - day["discount"],
            method=day["method"],
            createdAt=start_time,
        )
        sales.record_cash_movement(self.admin, shift, amount=day["expense"], createdAt=start_time)
        branch_id = None if day["is_shared"] else branch.id
        profit.add_expense(self, date=start_time.date(), amount=day["expense"], branchId=branch_id)


@settings(max_examples=5)
@given(days=st.lists(work_days, min_size=3, max_size=5), rate=amounts, tax=percents, fee=percents)
def test_branches_and_shared_costs_add_up_to_the_total(client, days, rate, tax, fee):
    shop = TwoBranchShop(client)
    profit.set_fee_rates(shop.admin, salesTaxPct=tax, qrisFeePct=fee)
    for barber in shop.barbers:
        profit.backdate_member(shop, barber)
        payroll.set_pay_rates(
            shop.admin, barber, monthly_base_pay=rate, daily_allowance=rate, dailyMinimum=rate
        )
    for index, day in enumerate(days):
        shop.record_day(OPENING_TIME + timedelta(days=index), day)
    period = ("2025-03-02", "2025-03-20")

    report = profit.get_profit(shop, *period)

    branch_reports = [profit.get_profit(shop, *period, branch=each.id) for each in shop.branches]
    for name in profit.LINE_NAMES:
        assert sum_field([*report["branches"], report["shared"]], name) == report[name]
        assert sum_field([*branch_reports, report["shared"]], name) == report[name]
    payslips = [payroll.pay_period(shop.admin, barber, period) for barber in shop.barbers]
    assert (
        report["teamPayTotal"]
        == sum_field(report["teamPay"], "total")
        == sum_field(payslips, "netPay")
    )
    assert report["salesTotal"] == get_report(shop, **build_range(*period))["salesTotal"]
    assert (
        report["productCostTotal"]
        == sum_field(report["productCosts"], "costTotal")
        == 51_333 * len(days)
    )
    assert (
        report["expenseTotal"]
        == sum_field(report["expenses"], "amount")
        == 2 * sum_field(days, "expense")
    )
