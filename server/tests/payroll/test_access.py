import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from klimis.payroll.models import PayslipAdjustment
from klimis.roles import Role
from tests.support.payroll import (
    create_draft,
    get_payslip,
    post_adjustment,
    post_payment,
    record_outside_advance,
    set_pay_rates,
)
from tests.support.responses import get_success_body

PAY_RESOURCES = ["commission", "commission-lines", "tips", "payouts", "pay"]
PAY_TABLES = [
    "pay_settings",
    "pay_rate_changes",
    "advances",
    "payslips",
    "payslip_adjustments",
    "paid_days",
    "tips",
]


@pytest.fixture
def payslip(admin, barber, create_tipped_sale):
    """A paid payslip of the barber, with a row in each of `PAY_TABLES`."""
    create_tipped_sale()
    set_pay_rates(admin, barber, monthly_base_pay=1_000_000)
    record_outside_advance(admin, barber, amount=50_000, instalment=10_000)
    draft = create_draft(admin, barber)
    post_adjustment(admin, draft).raise_for_status()
    return get_success_body(post_payment(admin, get_payslip(admin, draft)))


def collect_status_codes(member, payee):
    params = {"from": "2025-03-01", "to": "2025-03-31"}
    return {
        member.get(f"/staff/{payee.id}/{resource}", params=params).status_code
        for resource in PAY_RESOURCES
    }


def test_admin_reads_the_pay_of_anyone(admin, barber):
    assert collect_status_codes(admin, barber) == {200}


@pytest.mark.parametrize("role", [Role.CASHIER, Role.BARBER])
def test_colleague_is_rejected_the_pay_of_another(shop, barber, role):
    assert collect_status_codes(shop.add_member(role, name="Rizky"), barber) == {403}


def test_other_business_does_not_find_the_person(other_shop, barber):
    assert collect_status_codes(other_shop.admin, barber) == {404}


def test_owner_reads_their_paid_payslip(barber, payslip):
    assert get_payslip(barber, payslip) == payslip


def test_owner_does_not_find_their_draft(admin, barber):
    draft = create_draft(admin, barber)

    assert barber.get(f"/payslips/{draft['id']}").status_code == 404


def test_cashier_does_not_find_the_payslip_of_another(cashier, payslip):
    assert cashier.get(f"/payslips/{payslip['id']}").status_code == 404
    assert cashier.get("/payslips").json()["items"] == []


@pytest.mark.usefixtures("payslip")
@pytest.mark.parametrize("role", [Role.CASHIER, Role.BARBER])
def test_policies_hide_every_pay_table_from_a_colleague(shop, role):
    with shop.add_member(role, name="Rizky").open_sql_session() as session:
        row_counts = [session.scalar(text(f"SELECT count(*) FROM {name}")) for name in PAY_TABLES]

    assert row_counts == [0] * len(PAY_TABLES)


@pytest.mark.usefixtures("payslip")
def test_policies_keep_the_owner_from_changing_their_rates(barber):
    with barber.open_sql_session() as session:
        result = session.execute(text("UPDATE pay_rate_changes SET monthly_base_pay = 9000000"))

        assert result.rowcount == 0


@pytest.mark.usefixtures("payslip")
@pytest.mark.parametrize(
    "statement",
    ["UPDATE payslips SET net_pay = 1", "DELETE FROM payslips", "DELETE FROM payslip_adjustments"],
)
def test_policies_freeze_a_paid_payslip_even_for_an_admin(admin, statement):
    with admin.open_sql_session() as session:
        assert session.execute(text(statement)).rowcount == 0


def test_policies_reject_a_new_adjustment_of_a_paid_payslip(shop, admin, payslip):
    adjustment = PayslipAdjustment(
        business_id=shop.id, payslip_id=payslip["id"], label="Bonus", amount=1
    )

    with admin.open_sql_session() as session:
        session.add(adjustment)
        with pytest.raises(ProgrammingError, match="row-level security"):
            session.flush()


@pytest.mark.usefixtures("payslip")
def test_policies_hide_an_operators_own_pay_from_a_counter(shop, barber):
    with shop.add_counter().select_operator(barber).open_sql_session() as session:
        counts = {session.scalar(text(f"SELECT count(*) FROM {name}")) for name in PAY_TABLES}

    assert counts == {0}
