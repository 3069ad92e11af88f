import pytest
from sqlalchemy import func, select

from klimis.payroll.terms import calculate_top_up
from klimis.roles import Role
from tests.support.cases import load_cases, parametrize_cases
from tests.support.corrections import change_barber, refund_items
from tests.support.payroll import APRIL, FEBRUARY, create_draft, pay_period, set_pay_rates
from tests.support.sales import void_sale


@pytest.fixture
def attendance_record(admin, barber, attend_day):
    """The barber attends today, with a minimum of 80,000. A haircut earns 20,000."""
    set_pay_rates(admin, barber, dailyMinimum=80_000)
    return attend_day("2025-03-03")


@parametrize_cases(load_cases("top-up-cases.json"))
def test_shared_case(case):
    top_up = calculate_top_up(case["input"]["dailyMinimum"], case["input"]["commission"])

    assert top_up == case["expected"]["topUp"]


@parametrize_cases(load_cases("top-up-cases.json"))
def test_shared_case_in_sql(app, case):
    """The trigger that flags an overpaid wage uses this function."""
    query = select(
        func.calculate_top_up(case["input"]["dailyMinimum"], case["input"]["commission"])
    )

    with app.state.session_factory() as session:
        assert session.scalar(query) == case["expected"]["topUp"]


def test_day_without_a_clock_in_is_not_topped_up(admin, barber, create_sale):
    set_pay_rates(admin, barber, dailyMinimum=80_000)
    create_sale()

    assert pay_period(admin, barber)["netPay"] == 20_000


@pytest.mark.usefixtures("attendance_record")
class TestAttendedDay:
    def test_tips_do_not_count_towards_the_minimum(self, admin, barber, create_tipped_sale):
        create_tipped_sale()

        breakdown = create_draft(admin, barber)["breakdown"]

        assert (breakdown["topUp"], breakdown["netPay"]) == (60_000, 90_000)

    def test_good_day_does_not_offset_a_slow_one(self, admin, barber, create_sale, attend_day):
        attend_day("2025-03-02")
        for _ in range(5):
            create_sale()

        assert pay_period(admin, barber)["netPay"] == 80_000 + 100_000

    def test_top_up_is_paid_once(self, admin, barber):
        assert [pay_period(admin, barber)["netPay"] for _ in range(2)] == [80_000, 0]

    def test_late_sale_reduces_a_paid_top_up(self, admin, barber, create_sale):
        pay_period(admin, barber)
        create_sale()

        breakdown = create_draft(admin, barber, APRIL)["breakdown"]

        assert (breakdown["earlierCommission"], breakdown["earlierTopUp"]) == (20_000, -20_000)

    def test_void_raises_a_paid_top_up(self, admin, barber, create_sale):
        sale = create_sale()
        pay_period(admin, barber)
        void_sale(admin, sale)

        breakdown = create_draft(admin, barber, APRIL)["breakdown"]

        assert (breakdown["voidedCommission"], breakdown["earlierTopUp"]) == (20_000, 20_000)

    def test_barber_change_raises_a_paid_top_up(self, shop, admin, barber, create_sale):
        sale = create_sale()
        pay_period(admin, barber)
        change_barber(admin, sale, shop.add_member(Role.BARBER, name="Rizky"))

        assert create_draft(admin, barber, APRIL)["breakdown"]["earlierTopUp"] == 20_000

    def test_refund_leaves_the_minimum(self, admin, barber, create_sale):
        refund_items(admin, create_sale())

        assert pay_period(admin, barber)["netPay"] == 80_000

    def test_paid_date_keeps_its_minimum(self, admin, barber):
        pay_period(admin, barber)
        set_pay_rates(admin, barber, dailyMinimum=100_000, effectiveFrom="2025-03-01")

        assert pay_period(admin, barber)["netPay"] == 0

    def test_void_of_a_sale_that_only_a_top_up_counted_is_noticed(self, admin, barber, create_sale):
        paid_sale = create_sale()
        pay_period(admin, barber)
        void_sale(admin, paid_sale)
        late_sale = create_sale()
        pay_period(admin, barber, FEBRUARY)

        void_sale(admin, late_sale)

        assert create_draft(admin, barber, APRIL)["breakdown"]["earlierTopUp"] == 20_000
