import pytest

from tests.support import payroll
from tests.support.corrections import list_expected_cash, void_cash_movement
from tests.support.sales import close_shift
from tests.support.sync import pull_page


@pytest.fixture
def draft(admin, barber, create_sale):
    """Its net pay is 20,000, and the drawer holds 150,000."""
    create_sale()
    return payroll.create_draft(admin, barber)


@pytest.fixture
def cash_out(admin, cashier, shift, draft):
    payroll.post_payment(admin, draft, shiftId=shift["id"]).raise_for_status()
    [movement] = pull_page(cashier)["cashMovements"]
    return movement


def test_payment_records_its_own_cash_out(cashier, shift, cash_out):
    assert (cash_out["category"], cash_out["amount"]) == ("payslip_payment", 20_000)
    assert list_expected_cash(cashier, shift) == [130_000]


def test_cashier_does_not_learn_whose_pay_it_is(cash_out):
    assert (cash_out["staffId"], cash_out["note"]) == (None, "")


@pytest.mark.usefixtures("cash_out")
def test_cash_out_is_not_deducted_from_pay(admin, barber):
    assert payroll.get_pay_summary(admin, barber)["netBalance"] == 0


@pytest.mark.usefixtures("cash_out")
def test_retry_after_the_shift_closed_takes_no_more_cash(admin, cashier, shift, draft):
    close_shift(cashier, shift)

    response = payroll.post_payment(admin, draft, shiftId=shift["id"])

    assert response.json()["shiftId"] == shift["id"]
    assert list_expected_cash(cashier, shift) == [130_000]


def test_void_of_the_cash_out_changes_only_the_drawer(admin, barber, shift, draft, cash_out):
    void_cash_movement(admin, cash_out)

    assert list_expected_cash(admin, shift) == [150_000]
    assert payroll.get_payslip(admin, draft)["status"] == "paid"
    assert payroll.get_pay_summary(admin, barber)["netBalance"] == 0


def test_closed_shift_cannot_pay(admin, cashier, shift, draft):
    close_shift(cashier, shift)

    response = payroll.post_payment(admin, draft, shiftId=shift["id"])

    assert response.json()["code"] == "shift_closed"
    assert payroll.get_payslip(admin, draft)["status"] == "draft"


def test_net_pay_of_0_records_no_cash_out(admin, cashier, barber, shift):
    payroll.pay_period(admin, barber, shiftId=shift["id"])

    assert pull_page(cashier)["cashMovements"] == []
