"""Every export adds up to the report, on a day whose closed shift is changed afterwards."""

from functools import partial

import pytest

from klimis.roles import Role
from tests.support.corrections import change_barber, correct_sale, refund_items, void_refund
from tests.support.reports import get_report, list_export_rows, sum_field
from tests.support.responses import pick_fields
from tests.support.sales import build_line, close_shift, open_shift, record_sale, void_sale
from tests.support.shop import Shop


@pytest.fixture(scope="module")
def shop(client):
    return Shop(client)


@pytest.fixture(scope="module")
def report(shop):
    admin, cashier = shop.admin, shop.add_member(Role.CASHIER, name="Sari")
    barber = shop.add_member(Role.BARBER, name="Dimas")
    shift = shop.add_open_shift(cashier)
    create_sale = partial(
        record_sale, cashier, shift, lines=[build_line(shop.add_service(), barber)]
    )
    tip = {"tipAmount": 5_000, "tipBarberId": barber.id, "amountPaid": 100_000}
    voided_sale, reassigned_sale, transfer_sale = (create_sale(**tip) for _ in range(3))
    refunded_sale, kept_sale = create_sale(), create_sale()
    product_sale = create_sale(lines=[build_line(shop.add_product(price=15_000), qty=3)])
    close_shift(cashier, shift)
    next_shift_id = open_shift(admin, shop.branch)["id"]

    void_sale(admin, voided_sale)
    change_barber(admin, reassigned_sale, shop.add_member(Role.BARBER, name="Rizky"))
    correct_sale(admin, transfer_sale, method="transfer")
    refund_items(admin, refunded_sale, shiftId=next_shift_id)
    refund_items(admin, product_sale, shiftId=next_shift_id)
    void_refund(admin, refund_items(admin, kept_sale, shiftId=next_shift_id))
    return get_report(shop)


def sum_column(shop, header, *export_types):
    return {name: sum_field(list_export_rows(shop, name), header) for name in export_types}


@pytest.mark.parametrize(
    ("header", "report_field", "expected", "export_types"),
    [
        (
            "Net sales",
            "salesTotal",
            180_000,
            ["sale_lines", "daily_totals", "shifts", "commission"],
        ),
        ("Total", "salesTotal", 180_000, ["sales"]),
        ("Commission", "commissionTotal", 60_000, ["sale_lines", "shifts", "commission"]),
        ("Tips", "tipTotal", 10_000, ["daily_totals", "shifts", "commission"]),
        ("Tip", "tipTotal", 10_000, ["sales"]),
    ],
)
def test_column_adds_up_to_the_report(shop, report, header, report_field, expected, export_types):
    assert report[report_field] == expected
    assert sum_column(shop, header, *export_types) == dict.fromkeys(export_types, expected)


@pytest.mark.parametrize(("header", "expected"), [("Cash", 130_000), ("Transfer", 50_000)])
def test_method_adds_up_to_the_report(shop, report, header, expected):
    export_types = "sales", "daily_totals", "shifts"

    assert {"method": header.lower(), "salesTotal": expected} in report["salesByMethod"]
    assert sum_column(shop, header, *export_types) == dict.fromkeys(export_types, expected)


@pytest.mark.usefixtures("report")
def test_commission_ends_with_the_sales_of_no_barber(shop):
    rows = pick_fields(list_export_rows(shop, "commission"), "Barber", "Quantity", "Net sales")

    assert rows[-1] == ("No barber", "2", "30000")
