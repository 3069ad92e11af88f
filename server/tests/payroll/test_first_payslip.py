import pytest

from tests.support import payroll
from tests.support.payroll import APRIL, FEBRUARY, create_draft, update_draft


@pytest.fixture(autouse=True)
def _add_march_amounts(admin, barber, attend_day, create_tipped_sale, record_advance):
    """March has 90,000 of earnings and a 25,000 advance. April earns only its base pay."""
    payroll.set_pay_rates(admin, barber, monthly_base_pay=1_000_000, dailyMinimum=80_000)
    attend_day("2025-03-03")
    create_tipped_sale()
    record_advance(amount=25_000)


def test_first_draft_names_the_earlier_amounts(admin, barber):
    draft = create_draft(admin, barber, APRIL)

    assert draft["earlierAmounts"] == {"earnings": 90_000, "advances": 25_000}


def test_first_draft_without_earlier_amounts_asks_nothing(admin, barber):
    assert create_draft(admin, barber)["earlierAmounts"] is None


@pytest.mark.parametrize(
    ("answer", "expected_net_pay"),
    [("unpaid", 1_065_000), ("earnings_paid", 975_000), ("all_settled", 1_000_000)],
)
def test_answer_settles_the_earlier_amounts(admin, barber, answer, expected_net_pay):
    draft = update_draft(admin, create_draft(admin, barber, APRIL), earlierPay=answer)

    assert payroll.post_payment(admin, draft).json()["netPay"] == expected_net_pay
    assert payroll.get_pay_summary(admin, barber)["netBalance"] == 0


def test_earlier_outside_advance_stays_owed(admin, barber):
    payroll.record_outside_advance(admin, barber, amount=400_000)

    draft = update_draft(admin, create_draft(admin, barber, APRIL), earlierPay="all_settled")

    assert draft["breakdown"]["advances"] == 400_000


def test_later_payslip_cannot_leave_out_earlier_amounts(admin, barber):
    payroll.pay_period(admin, barber, FEBRUARY)
    draft = create_draft(admin, barber, APRIL)

    response = admin.patch(f"/payslips/{draft['id']}", json={"earlierPay": "all_settled"})

    assert draft["earlierAmounts"] is None
    assert response.json()["code"] == "payslip_not_first"
