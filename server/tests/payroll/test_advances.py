from uuid import uuid4

import pytest

from tests.support import payroll
from tests.support.corrections import list_expected_cash
from tests.support.payroll import APRIL, FEBRUARY, MARCH, pay_period, record_outside_advance

MONTHS = [MARCH, APRIL, ("2025-05-01", "2025-05-31"), ("2025-06-01", "2025-06-30")]


@pytest.fixture(autouse=True)
def _set_base_pay(admin, barber):
    payroll.set_pay_rates(admin, barber, monthly_base_pay=2_000_000)


def get_advance_balance(admin, payee):
    return payroll.get_pay_summary(admin, payee)["advanceBalance"]


def test_outside_advance_is_deducted_and_leaves_the_drawer_alone(admin, cashier, barber, shift):
    record_outside_advance(admin, barber, amount=500_000)

    assert pay_period(admin, barber)["netPay"] == 1_500_000
    assert list_expected_cash(cashier, shift) == [100_000]


def test_retry_records_one_advance(admin, barber):
    advance_id = uuid4()
    for _ in range(2):
        record_outside_advance(admin, barber, id=advance_id, amount=500_000)

    assert get_advance_balance(admin, barber) == 500_000


def test_future_date_is_rejected(admin, barber):
    body = {"amount": 500_000, "businessDate": "2025-03-04"}

    response = admin.post(f"/staff/{barber.id}/advances", json=body)

    assert response.json()["code"] == "advance_in_future"


def test_instalments_repay_an_advance_over_several_payslips(admin, barber):
    record_outside_advance(admin, barber, amount=2_000_000, instalment=750_000)

    net_pays = [pay_period(admin, barber, month)["netPay"] for month in MONTHS]

    assert net_pays == [1_250_000, 1_250_000, 1_500_000, 2_000_000]


def test_instalment_also_covers_an_advance_from_the_drawer(admin, barber, record_advance):
    record_advance(amount=2_000_000)
    payroll.update_pay_settings(admin, barber, advanceInstalment=500_000)

    assert pay_period(admin, barber)["netPay"] == 1_500_000
    assert get_advance_balance(admin, barber) == 1_500_000


def test_uncovered_part_of_an_instalment_stays_owed(admin, barber):
    payroll.set_pay_rates(admin, barber, monthly_base_pay=300_000, effectiveFrom="2025-03-01")
    record_outside_advance(admin, barber, amount=2_000_000, instalment=500_000)

    pay_period(admin, barber)

    assert get_advance_balance(admin, barber) == 1_700_000


def test_advance_voided_before_a_payslip_is_not_deducted(admin, barber):
    payroll.void_advance(admin, record_outside_advance(admin, barber, amount=500_000))

    assert pay_period(admin, barber)["netPay"] == 2_000_000


def test_repeated_void_returns_the_deducted_instalments_once(admin, barber):
    advance = record_outside_advance(admin, barber, amount=2_000_000, instalment=500_000)
    pay_period(admin, barber)

    payroll.void_advance(admin, advance)
    payroll.void_advance(admin, advance)

    assert pay_period(admin, barber, APRIL)["netPay"] == 2_500_000


def test_last_payslip_can_deduct_the_remaining_instalments(admin, barber):
    record_outside_advance(admin, barber, amount=2_000_000, instalment=500_000)
    pay_period(admin, barber)
    draft = payroll.create_draft(admin, barber, APRIL)

    draft = payroll.update_draft(admin, draft, deductsAllAdvances=True)

    assert draft["breakdown"]["netPay"] == 500_000


class TestLeaversAdvanceAfterThePeriod:
    @pytest.fixture
    def draft(self, admin, barber, record_advance):
        record_advance(amount=300_000)
        admin.patch(f"/staff/{barber.id}", json={"active": False}).raise_for_status()
        return payroll.create_draft(admin, barber, FEBRUARY)

    def test_draft_shows_it_as_still_owed(self, draft):
        assert (draft["laterAdvances"], draft["breakdown"]["netPay"]) == (300_000, 2_000_000)

    def test_draft_can_deduct_it(self, admin, barber, draft):
        draft = payroll.update_draft(admin, draft, deductsAllAdvances=True)

        assert payroll.post_payment(admin, draft).json()["netPay"] == 1_700_000
        assert get_advance_balance(admin, barber) == 0
