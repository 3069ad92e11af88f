from klimis.staff.models import Staff
from tests.support.corrections import (
    change_barber,
    correct_sale,
    get_adjusted_summary,
    list_expected_cash,
    post_correction,
    refund_items,
)
from tests.support.payroll import get_payslip
from tests.support.reports import build_range, get_report
from tests.support.responses import get_error, list_all_items, pick_fields
from tests.support.sales import void_sale


def test_sale_keeps_its_number_date_shift_and_total(admin, past_sale, other_barber):
    corrected = change_barber(admin, past_sale, other_barber)

    kept_fields = ("receiptNo", "createdAt", "shiftId", "total")
    assert pick_fields([corrected], *kept_fields) == pick_fields([past_sale], *kept_fields)


def test_no_drawer_changes(admin, shift, past_sale, past_shift, other_barber):
    change_barber(admin, past_sale, other_barber)

    assert list_expected_cash(admin, past_shift, shift) == [200_000, 100_000]


def test_report_of_the_sales_day_shows_the_new_barber(shop, admin, past_sale, other_barber):
    change_barber(admin, past_sale, other_barber)

    rows = get_report(shop, **build_range(past_sale["businessDate"]))["salesByBarber"]
    assert pick_fields(rows, "name", "salesTotal", "commissionTotal") == [
        ("Rizky", 100_000, 50_000)
    ]


def test_closed_shift_shows_the_new_commission(admin, past_sale, past_shift, other_barber):
    change_barber(admin, past_sale, other_barber)

    commissions = get_adjusted_summary(admin, past_shift)["commissions"]
    assert pick_fields(commissions, "name", "amount") == [("Rizky", 50_000)]


def test_commission_uses_the_rate_of_the_sales_time(shop, admin, other_barber, create_sale):
    sale = create_sale()
    shop.update_record(Staff, other_barber.id, commission_pct=10)

    assert change_barber(admin, sale, other_barber)["lines"][0]["commissionAmount"] == 25_000


def test_history_lists_each_correction(admin, barber, other_barber, create_sale):
    sale = change_barber(admin, change_barber(admin, create_sale(), other_barber), barber)

    changes = [change for correction in sale["corrections"] for change in correction["changes"]]
    assert pick_fields(changes, "oldValue", "newValue") == [("Dimas", "Rizky"), ("Rizky", "Dimas")]


def test_unpaid_commission_moves(admin, barber, other_barber, create_sale, list_pay_balances):
    change_barber(admin, create_sale(), other_barber)

    assert list_pay_balances(barber, other_barber) == [0, 25_000]


def test_paid_commission_is_taken_back(
    admin, barber, other_barber, create_sale, pay_today, list_pay_balances
):
    sale = create_sale()
    pay_today(barber)

    change_barber(admin, sale, other_barber)

    assert list_pay_balances(barber, other_barber) == [-20_000, 25_000]


def test_correcting_back_pays_nothing_twice(
    admin, barber, other_barber, create_sale, pay_today, list_pay_balances
):
    sale = create_sale()
    pay_today(barber)
    change_barber(admin, sale, other_barber)
    pay_today(other_barber)

    change_barber(admin, sale, barber)

    assert list_pay_balances(barber, other_barber) == [0, -25_000]


def test_void_after_a_correction_takes_back_once(
    admin, barber, other_barber, create_sale, pay_today, list_pay_balances
):
    sale = create_sale()
    pay_today(barber)

    void_sale(admin, change_barber(admin, sale, other_barber))

    assert list_pay_balances(barber, other_barber) == [-20_000, 0]


def test_barber_sees_why_their_pay_fell(admin, barber, other_barber, create_sale, pay_today):
    sale = create_sale()
    pay_today(barber)

    change_barber(admin, sale, other_barber)

    rows = list_all_items(barber, f"/staff/{barber.id}/pay-corrections")
    assert pick_fields(rows, "cause", "receiptNo", "itemName", "amount") == [
        ("barber_changed", sale["receiptNo"], "Haircut", -20_000)
    ]


def test_next_payslip_lists_the_correction(admin, barber, other_barber, create_sale, pay_today):
    sale = create_sale()
    pay_today(barber)
    change_barber(admin, sale, other_barber)

    payslip = get_payslip(barber, pay_today(barber))

    assert payslip["breakdown"]["commissionCorrections"] == -20_000
    assert pick_fields(payslip["corrections"], "cause", "amount") == [("barber_changed", -20_000)]


def test_paid_tip_moves(admin, barber, other_barber, create_sale, pay_today, list_pay_balances):
    sale = create_sale(tipAmount=5_000, tipBarberId=barber.id)
    pay_today(barber)

    correct_sale(admin, sale, tipBarberId=other_barber.id)

    assert list_pay_balances(barber, other_barber) == [-5_000, 5_000]


def test_refunded_units_move_with_their_line(
    admin, shift, barber, other_barber, past_sale, pay_today, list_pay_balances
):
    refund_items(admin, past_sale, shiftId=shift["id"])
    pay_today(barber)

    change_barber(admin, past_sale, other_barber)

    assert list_pay_balances(barber, other_barber) == [-20_000, 25_000]


def test_service_line_must_keep_a_barber(admin, create_sale):
    sale = create_sale()

    response = post_correction(
        admin, sale, lines=[{"id": sale["lines"][0]["id"], "barberId": None}]
    )

    assert get_error(response) == (422, "barber_required")


def test_new_barber_must_perform_services(admin, cashier, create_sale):
    sale = create_sale()
    lines = [{"id": sale["lines"][0]["id"], "barberId": cashier.id}]

    assert get_error(post_correction(admin, sale, lines=lines)) == (422, "sale_barber_ineligible")


def test_sale_without_a_tip_has_no_tip_barber(admin, barber, create_sale):
    response = post_correction(admin, create_sale(), tipBarberId=barber.id)

    assert get_error(response) == (422, "sale_has_no_tip")
