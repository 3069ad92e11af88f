from datetime import timedelta

import pytest

from klimis.branches.models import Branch
from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support import corrections, payroll, sales
from tests.support.attendance import BRANCH_COORDINATES, post_clock
from tests.support.reviews import record_review, upload_review
from tests.support.statements import record_read_row_counts
from tests.support.sync import pull_page


@pytest.fixture(autouse=True)
def _pay_barber_daily(admin, barber):
    payroll.update_pay_settings(admin, barber, isPaidDaily=True)
    payroll.set_pay_rates(admin, barber, monthly_base_pay=1_234_567, dailyMinimum=80_000)


def get_balance(member, day="2025-03-03"):
    [balance] = [row for row in payroll.pull_wage_balances(member) if row["businessDate"] == day]
    return balance


def get_due_wage(member):
    return payroll.calculate_due_wage(get_balance(member))


def test_balance_is_commission_and_tips_minus_payouts(
    cashier, create_tipped_sale, record_tip_payout, record_wage_payout, record_advance
):
    create_tipped_sale()
    record_tip_payout(amount=4_000)
    record_wage_payout(amount=5_000)
    record_advance(amount=50_000)

    assert get_due_wage(cashier) == 21_000


def test_second_cashier_is_offered_only_the_later_earnings(shop, create_sale, record_wage_payout):
    create_sale()
    record_wage_payout(amount=20_000)
    create_sale()

    assert get_due_wage(shop.add_member(Role.CASHIER, name="Ayu")) == 20_000


def test_balance_names_the_entries_that_it_includes(cashier, create_sale, record_wage_payout):
    entry_ids = {create_sale()["clientId"], record_wage_payout()["id"]}

    assert set(get_balance(cashier)["entryIds"]) == entry_ids


def test_service_count_leaves_out_products(shop, cashier, barber, haircut, create_sale):
    create_sale(lines=[sales.build_line(item, barber) for item in (haircut, shop.add_product())])

    assert get_balance(cashier)["serviceCount"] == 1


def test_top_up_is_offered_once(cashier, attend_day, create_sale, record_wage_payout):
    attend_day("2025-03-03")
    assert get_due_wage(cashier) == 80_000

    record_wage_payout(amount=80_000)
    create_sale()

    assert get_due_wage(cashier) == 0


def test_what_a_payslip_paid_is_not_offered(admin, cashier, barber, attend_day, create_tipped_sale):
    attend_day("2025-03-03")
    create_tipped_sale()

    payroll.pay_period(admin, barber)

    assert get_due_wage(cashier) == 0


@pytest.mark.parametrize("reverse_sale", [sales.void_sale, corrections.refund_items])
def test_reversal_after_the_payout_reduces_the_next_one(
    admin, cashier, create_sale, record_wage_payout, reverse_sale
):
    sale = create_sale()
    record_wage_payout(amount=20_000)
    reverse_sale(admin, sale)
    create_sale()

    assert get_due_wage(cashier) == 0


def test_voided_payout_is_offered_again(admin, cashier, create_sale, record_wage_payout):
    create_sale()

    corrections.void_cash_movement(admin, record_wage_payout(amount=20_000))

    assert get_due_wage(cashier) == 20_000


def test_payout_counts_once_during_and_after_its_review(shop, cashier, barber, shift, create_sale):
    create_sale()
    payout = sales.build_cash_movement(
        category="wage_payout", amount=15_000, staffId=barber.id, wageDate="2025-03-03"
    )
    sales.close_shift(cashier, shift)
    review = upload_review(cashier, shop.branch, "cash_movement", payout | {"shiftId": shift["id"]})
    assert get_due_wage(cashier) == 5_000

    record_review(shop.admin, review)

    assert get_due_wage(cashier) == 5_000


def test_balance_stays_available_after_midnight(cashier, clock, create_sale):
    create_sale()
    clock.shift(timedelta(hours=16))

    assert get_due_wage(cashier) == 20_000


def test_pull_reads_no_lines_of_earlier_dates(app, admin, barber, haircut, clock, create_sale):
    create_sale(lines=[sales.build_line(haircut, barber)] * 30)
    clock.shift(timedelta(days=4))

    with record_read_row_counts(app, "transaction_lines") as row_counts:
        pull_page(admin)

    assert sum(row_counts) < 30


def test_locked_counter_receives_the_balance(shop, create_sale):
    create_sale()

    assert get_due_wage(shop.add_counter()) == 20_000


def test_pull_holds_no_monthly_pay(cashier):
    assert "1234567" not in str(pull_page(cashier))


def test_staff_paid_by_payslip_have_no_balance(admin, cashier, barber):
    payroll.update_pay_settings(admin, barber, isPaidDaily=False)

    assert payroll.pull_wage_balances(cashier) == []


def test_barbers_and_other_branches_receive_no_balance(shop, barber):
    other_cashier = shop.add_member(Role.CASHIER, name="Ayu", branch_ids=[shop.add_branch().id])

    assert payroll.pull_wage_balances(barber) == payroll.pull_wage_balances(other_cashier) == []


class TestTwoBranches:
    @pytest.fixture
    def move_to_second_branch(self, shop, barber, haircut, attend_day, create_sale):
        """The barber cuts once in each branch. The function returns the second branch's cashier."""
        branch = shop.add_branch()
        shop.update_record(Branch, branch.id, **BRANCH_COORDINATES)
        shop.update_record(Staff, barber.id, branch_ids=[shop.branch.id, branch.id])
        attend_day("2025-03-03")
        create_sale()

        def clock_in_and_sell():
            cashier = shop.add_member(Role.CASHIER, name="Ayu", branch_ids=[branch.id])
            post_clock(barber, "in", branch).raise_for_status()
            shift = sales.open_shift(cashier, branch)
            sales.record_sale(cashier, shift, [sales.build_line(haircut, barber)])
            return cashier

        return clock_in_and_sell

    def test_only_the_last_branch_pays_the_top_up(self, cashier, move_to_second_branch):
        second_cashier = move_to_second_branch()

        assert (get_due_wage(cashier), get_due_wage(second_cashier)) == (20_000, 60_000)

    def test_top_up_paid_in_the_first_branch_is_not_offered_again(
        self, record_wage_payout, move_to_second_branch
    ):
        record_wage_payout(amount=80_000)

        assert get_due_wage(move_to_second_branch()) == 0
