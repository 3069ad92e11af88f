from uuid import uuid4

from klimis.branches.models import Branch
from klimis.business.models import Restore
from klimis.catalog.models import Service
from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support import attendance, auth, corrections, payroll, profit, queue, reviews, sales
from tests.support.bookings import Calendar
from tests.support.counter import put_pin
from tests.support.responses import get_success_body
from tests.support.shop import Shop


class Scenario:
    """A business with a row in every tenant table, and one caller of each kind."""

    def __init__(self, client):
        self.shop = Shop(client)
        self.branch = self.shop.branch
        self.admin = self.shop.admin
        self.cashier = self.shop.add_member(Role.CASHIER, name="Sari")
        self.barber = self.shop.add_member(Role.BARBER, name="Dimas")
        other_branch = self.shop.add_branch()
        self.other_branch_cashier = self.shop.add_member(
            Role.CASHIER, name="Ayu", branch_ids=[other_branch.id]
        )
        self.other_business_admin = Shop(client, name="Cukur Pagi").admin
        now = get_current_time()
        self.shop.insert_record(Restore, backup_at=now, restored_at=now)

        self._add_counters(other_branch)
        self._add_catalog()
        self._add_sales()
        self._add_team_records()
        self._add_bookings()
        self._add_payslips()
        self._add_expenses()

    def _add_counters(self, other_branch):
        self.counter = self.shop.add_counter()
        self.admin_operator = self.counter.select_operator(self.admin)
        self.cashier_operator = self.counter.select_operator(self.cashier)
        self.barber_operator = self.counter.select_operator(self.barber)
        self.other_branch_counter = self.shop.add_counter(other_branch)
        self.other_branch_operator = self.other_branch_counter.select_operator(self.admin)
        put_pin(self.admin, self.barber).raise_for_status()

    def _add_catalog(self):
        self.product = self.shop.add_product(price=100_000, commission_pct=5, track_stock=True)
        self.shop.update_record(Service, self.product.id, commission_pct=10)
        self.customer = self.shop.add_customer(points_balance=10)
        self.voucher = self.shop.add_voucher(value=10)

    def _add_sales(self):
        self.cashier.get("/sync").raise_for_status()
        self.shift = sales.open_shift(self.cashier, self.branch)
        self.sale = get_success_body(self.cashier.post("/transactions", json=self.build_sale()))
        self.review = reviews.upload_review(self.cashier, self.branch, "sale", self.build_sale())
        self.cash_movement = sales.record_cash_movement(self.cashier, self.shift)
        line = sales.build_line(self.product, self.barber)
        revised_sale = sales.record_sale(self.cashier, self.shift, [line])
        corrections.correct_sale(self.admin, revised_sale, method="qris")
        self.refund = corrections.refund_items(self.admin, revised_sale)

    def _add_team_records(self):
        auth.invite_staff(self.shop, auth.generate_email()).raise_for_status()
        self.ticket = queue.add_ticket(self.cashier, self.branch)
        self.shop.update_record(Branch, self.branch.id, **attendance.BRANCH_COORDINATES)
        attendance.post_clock(self.barber, "in", self.branch).raise_for_status()
        self.attendance = attendance.post_clock(self.barber, "out", self.branch).json()
        self.admin.post(
            f"/attendance/{self.attendance['id']}/corrections", json=self.build_correction()
        ).raise_for_status()

    def _add_bookings(self):
        self.calendar = Calendar(self.cashier, self.branch, self.shop.add_service(name="Fade"))
        self.calendar.set_hours(self.admin, "10:00-21:00")
        self.booking = self.calendar.add_booking("10:00", customerId=self.customer.id)
        self.time_off = self.calendar.add_time_off(self.admin, self.barber, "13:00", "14:00")

    def _add_payslips(self):
        period = (self.shop.today, self.shop.today)
        payroll.set_pay_rates(self.admin, self.barber, daily_allowance=20_000, dailyMinimum=80_000)
        payroll.update_pay_settings(self.admin, self.barber, isPaidDaily=True)
        self.advance = payroll.record_outside_advance(self.admin, self.barber, amount=10_000)
        self.paid_payslip = payroll.pay_period(self.admin, self.barber, period)
        missed_day = attendance.build_missed_day(self.barber, self.branch)
        self.admin.post("/attendance", json=missed_day).raise_for_status()
        draft = payroll.create_draft(self.admin, self.barber, period)
        self.adjustment_id = uuid4()
        payroll.post_adjustment(self.admin, draft, id=self.adjustment_id).raise_for_status()
        self.draft_payslip = payroll.get_payslip(self.admin, draft)

    def _add_expenses(self):
        self.expense = profit.add_expense(self.shop)
        profit.put_expense_category(self.admin, self.cash_movement, "supplies").raise_for_status()
        profit.set_fee_rates(self.admin, salesTaxPct=0.5)

    def build_sale(self):
        return sales.build_sale(
            self.shift,
            [sales.build_line(self.product, self.barber)],
            customerId=self.customer.id,
            voucherId=self.voucher.id,
            total=90_000,
            tipAmount=5_000,
            tipBarberId=self.barber.id,
        )

    def build_correction(self):
        times = {name: self.attendance[name] for name in ("clockIn", "clockOut")}
        return times | {"reason": "Checked against the camera"}
