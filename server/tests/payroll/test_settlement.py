import pytest

from klimis.roles import Role
from tests.support.payroll import APRIL, FEBRUARY, create_draft, get_pay_summary, pay_period
from tests.support.sales import backdate_shift, void_sale

END_OF_FEBRUARY = "2025-02-28T18:00:00+07:00"


@pytest.fixture
def shift(shop, shift):
    return backdate_shift(shop, shift)


def test_net_pay_is_commission_plus_unpaid_tips_minus_advances(
    admin, barber, create_tipped_sale, record_advance, record_tip_payout
):
    create_tipped_sale()
    record_tip_payout(amount=4_000)
    record_advance(amount=5_000)

    assert pay_period(admin, barber)["netPay"] == 20_000 + 6_000 - 5_000


def test_second_payslip_for_a_period_pays_nothing_again(admin, barber, create_tipped_sale):
    create_tipped_sale()
    pay_period(admin, barber)

    assert pay_period(admin, barber)["netPay"] == 0


def test_amounts_after_the_period_stay_unsettled(
    admin, barber, create_tipped_sale, record_advance, record_tip_payout
):
    create_tipped_sale()
    record_tip_payout(amount=4_000)
    record_advance(amount=5_000)

    pay_period(admin, barber, FEBRUARY)

    assert get_pay_summary(admin, barber)["netBalance"] == 21_000


def test_payslip_settles_nothing_of_a_colleague(
    shop, admin, barber, create_tipped_sale, record_advance
):
    create_tipped_sale()
    record_advance(amount=5_000)

    pay_period(admin, shop.add_member(Role.BARBER, name="Rizky"))

    assert get_pay_summary(admin, barber)["netBalance"] == 25_000


def test_late_sale_carries_into_the_next_payslip(admin, barber, create_tipped_sale):
    pay_period(admin, barber, FEBRUARY)
    create_tipped_sale(createdAt=END_OF_FEBRUARY)

    breakdown = create_draft(admin, barber)["breakdown"]

    assert breakdown["earlierCommission"] == 20_000
    assert breakdown["netPay"] == 30_000


def test_sale_voided_before_payment_is_neither_paid_nor_deducted(admin, barber, create_tipped_sale):
    void_sale(admin, create_tipped_sale())

    assert set(create_draft(admin, barber)["breakdown"].values()) == {0}


def test_sale_voided_after_payment_is_deducted_from_the_next_payslip(
    admin, barber, create_tipped_sale
):
    sale = create_tipped_sale()
    pay_period(admin, barber)
    void_sale(admin, sale)

    breakdown = create_draft(admin, barber, APRIL)["breakdown"]

    assert (breakdown["voidedCommission"], breakdown["voidedTips"]) == (20_000, 10_000)


def test_void_is_deducted_only_once(admin, barber, create_tipped_sale):
    sale = create_tipped_sale(createdAt=END_OF_FEBRUARY)
    pay_period(admin, barber, FEBRUARY)
    void_sale(admin, sale)
    create_tipped_sale()

    pay_period(admin, barber)

    assert get_pay_summary(admin, barber)["netBalance"] == 0


def test_net_pay_stops_at_zero(admin, barber, create_sale, record_advance):
    create_sale()
    record_advance(amount=50_000)

    breakdown = pay_period(admin, barber)["breakdown"]

    assert (breakdown["netPay"], breakdown["carriedForward"]) == (0, 30_000)


def test_uncovered_advance_carries_until_it_is_covered(admin, barber, create_sale, record_advance):
    record_advance(amount=50_000)
    net_pays = []

    for _ in range(4):
        create_sale()
        net_pays.append(pay_period(admin, barber)["netPay"])

    assert net_pays == [0, 0, 10_000, 20_000]


def test_advance_balance_includes_the_uncovered_part(admin, barber, create_sale, record_advance):
    create_sale()
    record_advance(amount=50_000)

    pay_period(admin, barber)

    assert get_pay_summary(barber, barber)["advanceBalance"] == 30_000


def test_tip_paid_from_the_drawer_after_the_period_is_not_paid_again(
    admin, barber, create_tipped_sale, record_tip_payout
):
    create_tipped_sale(createdAt=END_OF_FEBRUARY)
    record_tip_payout(amount=10_000)

    assert pay_period(admin, barber, FEBRUARY)["netPay"] == 20_000
