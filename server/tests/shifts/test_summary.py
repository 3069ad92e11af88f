from klimis.roles import Role
from klimis.staff.models import Staff
from tests.support.cases import load_cases, parametrize_cases
from tests.support.sales import (
    build_line,
    close_shift,
    get_shift,
    open_shift,
    record_cash_movement,
    record_sale,
    void_sale,
)

PAYMENT_FIELDS = ("method", "amountPaid", "tipAmount", "splitCashAmount")


def test_acceptance_check_6_summary_shows_the_commission(shop, cashier, shift, barber, create_sale):
    create_sale(lines=[build_line(shop.add_service(price=60_000, commission_pct=40), barber)])

    assert get_shift(cashier, shift)["summary"]["commissions"] == [
        {"barberId": str(barber.id), "name": "Dimas", "amount": 24_000}
    ]


def test_acceptance_check_7_summary_reconciles_the_drawer(
    shop, cashier, shift, barber, create_sale
):
    create_sale(amountPaid=100_000)
    create_sale(lines=[build_line(shop.add_service(price=30_000), barber)], method="qris")

    summary = close_shift(cashier, shift, counted_cash=150_000)["summary"]

    assert summary == summary | {
        "salesTotal": 80_000,
        "cashTotal": 50_000,
        "qrisTotal": 30_000,
        "expectedCash": 150_000,
        "cashDifference": 0,
    }


@parametrize_cases(load_cases("shift-summary-cases.json"))
def test_summary_case(shop, admin, barber, case):
    case_input = case["input"]
    shift = open_shift(admin, shop.branch, opening_cash=case_input["openingCash"])
    for case_sale in case_input["sales"]:
        lines = [build_line(shop.add_product(price=case_sale["total"]))]
        payment = {field: case_sale[field] for field in PAYMENT_FIELDS}
        sale = record_sale(admin, shift, lines, tipBarberId=barber.id, **payment)
        if case_sale["status"] == "void":
            void_sale(admin, sale)
    for movement in case_input["cashMovements"]:
        record_cash_movement(admin, shift, **movement)
    if case_input["countedCash"] is not None:
        close_shift(admin, shift, counted_cash=case_input["countedCash"])

    assert get_shift(admin, shift)["summary"] == case["expected"] | {
        "commissions": [],
        "cashierSales": [],
    }


def test_commissions_are_summed_per_barber_highest_first(
    shop, cashier, shift, haircut, barber, create_sale
):
    other_barber = shop.add_member(Role.BARBER, name="Eko")
    create_sale(lines=[build_line(haircut, barber), build_line(haircut, other_barber)])
    create_sale(lines=[build_line(haircut, other_barber)])

    commissions = get_shift(cashier, shift)["summary"]["commissions"]

    assert [(row["name"], row["amount"]) for row in commissions] == [
        ("Eko", 40_000),
        ("Dimas", 20_000),
    ]


def test_summary_excludes_other_shifts(shop, cashier, shift, create_sale):
    create_sale()
    close_shift(cashier, shift)

    assert open_shift(cashier, shop.branch)["summary"]["salesTotal"] == 0


def test_stored_summary_ignores_later_changes(shop, admin, cashier, shift, barber, create_sale):
    sale = create_sale()
    summary = close_shift(cashier, shift)["summary"]

    void_sale(admin, sale)
    shop.update_record(Staff, barber.id, name="Dimas Pratama")

    assert get_shift(cashier, shift)["summary"] == summary


def test_void_after_closing_is_an_adjustment(admin, cashier, shift, create_sale):
    sale = create_sale()
    close_shift(cashier, shift)

    void_sale(admin, sale, reason="Wrong barber")

    [adjustment] = get_shift(cashier, shift)["adjustments"]
    assert adjustment == adjustment | {
        "kind": "void",
        "salesAmount": -50_000,
        "cashAmount": 0,
        "receiptNo": sale["receiptNo"],
        "note": "Wrong barber",
    }


def test_void_before_closing_is_no_adjustment(admin, cashier, shift, create_sale):
    void_sale(admin, create_sale())

    assert close_shift(cashier, shift)["adjustments"] == []
