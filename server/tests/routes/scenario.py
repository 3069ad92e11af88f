from functools import cached_property
from uuid import uuid4

from klimis.branches.models import Branch
from klimis.business.models import Restore
from klimis.catalog.models import Service
from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support import (
    attendance,
    auth,
    corrections,
    payroll,
    pictures,
    profit,
    queue,
    reviews,
    sales,
)
from tests.support.bookings import Calendar
from tests.support.counter import put_pin
from tests.support.responses import get_success_body
from tests.support.shop import Shop


class LazyScenario:
    """A business that creates each record, and each further caller, when a test first reads it."""

    def __init__(self, client):
        self._client = client
        self.shop = Shop(client)
        self.branch = self.shop.branch
        self.admin = self.shop.admin
        self.cashier = self.shop.add_member(Role.CASHIER, name="Sari")
        self.barber = self.shop.add_member(Role.BARBER, name="Dimas")
        self.adjustment_id = uuid4()
        self.shop.update_record(Branch, self.branch.id, **attendance.BRANCH_COORDINATES)

    @cached_property
    def other_branch(self):
        return self.shop.add_branch()

    @cached_property
    def other_branch_cashier(self):
        return self.shop.add_member(Role.CASHIER, name="Ayu", branch_ids=[self.other_branch.id])

    @cached_property
    def other_business_admin(self):
        return Shop(self._client, name="Cukur Pagi").admin

    @cached_property
    def counter(self):
        return self.shop.add_counter()

    @cached_property
    def admin_operator(self):
        return self.counter.select_operator(self.admin)

    @cached_property
    def cashier_operator(self):
        return self.counter.select_operator(self.cashier)

    @cached_property
    def barber_operator(self):
        return self.counter.select_operator(self.barber)

    @cached_property
    def other_branch_operator(self):
        return self.shop.add_counter(self.other_branch).select_operator(self.admin)

    @cached_property
    def product(self):
        product = self.shop.add_product(price=100_000, commission_pct=5, track_stock=True)
        self.shop.update_record(Service, product.id, commission_pct=10)
        return product

    @cached_property
    def customer(self):
        return self.shop.add_customer(points_balance=10)

    @cached_property
    def voucher(self):
        return self.shop.add_voucher(value=10)

    @cached_property
    def shift(self):
        return sales.open_shift(self.cashier, self.branch)

    @cached_property
    def sale(self):
        return get_success_body(self.cashier.post("/transactions", json=self.build_sale()))

    @cached_property
    def review(self):
        return reviews.upload_review(self.cashier, self.branch, "sale", self.build_sale())

    @cached_property
    def cash_movement(self):
        return sales.record_cash_movement(self.cashier, self.shift)

    @cached_property
    def refund(self):
        line = sales.build_line(self.product, self.barber)
        revised_sale = sales.record_sale(self.cashier, self.shift, [line])
        corrections.correct_sale(self.admin, revised_sale, method="qris")
        return corrections.refund_items(self.admin, revised_sale)

    @cached_property
    def ticket(self):
        return queue.add_ticket(self.cashier, self.branch)

    @cached_property
    def attendance(self):
        attendance.post_clock(self.barber, "in", self.branch).raise_for_status()
        return attendance.post_clock(self.barber, "out", self.branch).json()

    @cached_property
    def calendar(self):
        calendar = Calendar(self.cashier, self.branch, self.shop.add_service(name="Fade"))
        calendar.set_hours(self.admin, "10:00-21:00")
        return calendar

    @cached_property
    def booking(self):
        return self.calendar.add_booking("10:00", customerId=self.customer.id)

    @cached_property
    def time_off(self):
        return self.calendar.add_time_off(self.admin, self.barber, "13:00", "14:00")

    @cached_property
    def advance(self):
        return payroll.record_outside_advance(self.admin, self.barber, amount=10_000)

    @cached_property
    def paid_payslip(self):
        return payroll.pay_period(self.admin, self.barber, (self.shop.today, self.shop.today))

    @cached_property
    def draft_payslip(self):
        draft = payroll.create_draft(self.admin, self.barber, (self.shop.today, self.shop.today))
        payroll.post_adjustment(self.admin, draft, id=self.adjustment_id).raise_for_status()
        return payroll.get_payslip(self.admin, draft)

    @cached_property
    def expense(self):
        return profit.add_expense(self.shop)

    @cached_property
    def picture_id(self):
        return pictures.upload_picture(self.admin, "item")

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


class Scenario(LazyScenario):
    """A business with a row in every tenant table."""

    def __init__(self, client):
        super().__init__(client)
        self._add_settings()
        self.admin.post(
            f"/attendance/{self.attendance['id']}/corrections", json=self.build_correction()
        ).raise_for_status()
        profit.put_expense_category(self.admin, self.cash_movement, "supplies").raise_for_status()
        self._create_lazy_records()
        missed_day = attendance.build_missed_day(self.barber, self.branch)
        self.admin.post("/attendance", json=missed_day).raise_for_status()

    def _add_settings(self):
        now = get_current_time()
        self.shop.insert_record(Restore, backup_at=now, restored_at=now)
        self.shop.update_record(Branch, self.branch.id, public_slug=self.branch.id.hex)
        self.cashier.get("/sync").raise_for_status()
        put_pin(self.admin, self.barber).raise_for_status()
        auth.invite_staff(self.shop, auth.generate_email()).raise_for_status()
        payroll.set_pay_rates(self.admin, self.barber, daily_allowance=20_000, dailyMinimum=80_000)
        payroll.update_pay_settings(self.admin, self.barber, isPaidDaily=True)
        profit.set_fee_rates(self.admin, salesTaxPct=0.5)

    def _create_lazy_records(self):
        for name, member in vars(LazyScenario).items():
            if isinstance(member, cached_property):
                getattr(self, name)
