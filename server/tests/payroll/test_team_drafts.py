import pytest

from klimis.staff.models import Staff
from tests.support import payroll
from tests.support.payroll import APRIL, FEBRUARY, create_team_drafts


@pytest.fixture(autouse=True)
def _add_earnings(admin, cashier, create_sale):
    payroll.set_pay_rates(admin, cashier, monthly_base_pay=2_000_000)
    create_sale()


def list_staff_ids(payslips):
    return {payslip["staffId"] for payslip in payslips}


def test_everyone_with_earnings_gets_a_draft(admin, cashier, barber):
    assert list_staff_ids(create_team_drafts(admin)["items"]) == {str(cashier.id), str(barber.id)}


def test_retry_returns_the_same_drafts(admin):
    assert create_team_drafts(admin) == create_team_drafts(admin)


def test_person_who_is_already_paid_gets_no_draft(admin, cashier, barber):
    payroll.pay_period(admin, cashier)

    assert list_staff_ids(create_team_drafts(admin)["items"]) == {str(barber.id)}


def test_draft_for_another_period_is_kept_and_named(admin, cashier):
    draft = payroll.create_draft(admin, cashier, FEBRUARY)

    assert [other["id"] for other in create_team_drafts(admin)["otherDrafts"]] == [draft["id"]]


def test_leaver_is_included_only_until_their_last_day(admin, cashier):
    admin.patch(f"/staff/{cashier.id}", json={"active": False}).raise_for_status()

    assert str(cashier.id) not in list_staff_ids(create_team_drafts(admin, APRIL)["items"])
    assert str(cashier.id) in list_staff_ids(create_team_drafts(admin)["items"])


def test_person_who_left_on_an_unknown_date_is_left_out(shop, admin, cashier, barber):
    shop.update_record(Staff, cashier.id, active=False)

    assert list_staff_ids(create_team_drafts(admin)["items"]) == {str(barber.id)}
