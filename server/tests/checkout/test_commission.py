import pytest

from klimis.clock import get_current_time
from klimis.roles import Role
from tests.support.corrections import change_barber, refund_items
from tests.support.reports import list_export_rows
from tests.support.sales import backdate_shift, build_line
from tests.support.terms import set_barber_terms, update_service


@pytest.fixture
def haircut(shop):
    return shop.add_service(price=45_000, commission_amount=15_000)


def get_commission(record):
    return record["lines"][0]["commissionAmount"]


def test_free_cut_pays_the_rupiah_commission(create_sale):
    assert get_commission(create_sale(manualDiscount=45_000, total=0)) == 15_000


def test_override_can_leave_products_out(shop, admin, barber, create_sale):
    terms = {"commissionPct": 45, "overrideAppliesToProducts": False}
    admin.patch(f"/staff/{barber.id}", json=terms).raise_for_status()

    assert get_commission(create_sale(lines=[build_line(shop.add_product(), barber)])) == 8_500


def test_late_sale_keeps_the_amount_of_its_time(shop, shift, admin, haircut, barber, create_sale):
    backdate_shift(shop, shift)
    sold_at = get_current_time()
    update_service(admin, haircut, commissionAmount=18_000)
    set_barber_terms(admin, haircut, barber, commissionAmount=20_000)

    assert get_commission(create_sale(createdAt=sold_at)) == 15_000


def test_late_sale_keeps_the_override_on_products(shop, admin, create_sale):
    senior = shop.add_member(Role.BARBER, name="Rizky", commission_pct=45)
    lines = [build_line(shop.add_product(), senior)]
    sold_at = get_current_time()
    admin.patch(f"/staff/{senior.id}", json={"overrideAppliesToProducts": False}).raise_for_status()

    assert get_commission(create_sale(lines=lines, createdAt=sold_at)) == 38_250


def test_correction_pays_the_new_barbers_amount_as_of_the_sale(shop, admin, haircut, create_sale):
    senior = shop.add_member(Role.BARBER, name="Rizky")
    set_barber_terms(admin, haircut, senior, price=70_000, commissionAmount=25_000)
    sale = create_sale()
    set_barber_terms(admin, haircut, senior, commissionAmount=30_000)

    corrected_sale = change_barber(admin, sale, senior)

    assert (corrected_sale["total"], get_commission(corrected_sale)) == (45_000, 25_000)


def test_refund_takes_back_the_amount_per_unit(admin, haircut, barber, create_sale):
    sale = create_sale(
        lines=[build_line(haircut, barber, qty=3)], manualDiscount=125_000, total=10_000
    )

    refunds = [refund_items(admin, sale, qty=qty) for qty in (1, 2)]

    assert list(map(get_commission, refunds)) == [15_000, 30_000]


def test_export_gives_a_rupiah_commission_no_percentage(shop, create_sale):
    create_sale()

    [row] = list_export_rows(shop, "sale_lines")

    assert (row["Commission"], row["Commission rate"]) == ("15000", "")
