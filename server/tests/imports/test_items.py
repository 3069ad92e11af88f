import json
from datetime import timedelta

import pytest

from klimis.clock import get_current_time
from tests.support.imports import (
    get_counts,
    import_file,
    list_codes,
    list_stock,
    list_stored_fields,
    preview_file,
)
from tests.support.sales import backdate_shift

STOCK_FILE = "name,price,stock\nPomade,85000,12"
CATEGORY_FILE = (
    "name,price,category,commission,stock\nWax,1,Styling,,\nGel,1,Styling,5%,2\nCut,1,Hair,,"
)


def import_items(admin, content, **options):
    return import_file(admin, content, "services", **options)


def list_items(admin, *field_names):
    return list_stored_fields(admin, "/services", *field_names)


def test_matched_service_keeps_the_values_of_blank_cells(admin, haircut):
    import_items(admin, "name,price,commission\nhaircut,60000,")

    assert list_items(admin, "name", "price", "commissionPct") == [("Haircut", 60_000, 40)]


def test_same_name_with_another_stated_type_is_a_new_item(admin, haircut):
    assert get_counts(import_items(admin, "name,price,type\nHaircut,50000,Product")) == (1, 0, 0)


def test_file_without_a_type_updates_the_product_of_that_name(shop, admin):
    shop.add_product(name="Pomade")

    import_items(admin, "Name,Price\nPomade,90.000")

    assert list_items(admin, "name", "type", "price") == [("Pomade", "product", 90_000)]


def test_two_rows_for_one_item_use_the_first(shop, admin):
    shop.add_product(name="Pomade")

    response = import_items(admin, "name,price,type\nPomade,1,\nPomade,2,Product")

    assert list_codes(response, "skippedRows") == [(3, "duplicate")]


def test_variable_price_keeps_the_stored_minimum(admin, haircut):
    import_items(admin, "name,price\nHaircut,variable")

    assert list_items(admin, "price", "isOpenPrice") == [(50_000, True)]


@pytest.mark.parametrize(("percent", "expected_amount"), [(30, None), (40, 20_000)])
def test_only_a_new_percentage_replaces_a_rupiah_commission(shop, admin, percent, expected_amount):
    shop.add_service(commission_pct=40, commission_amount=20_000)

    import_items(admin, f"name,price,commission\nHaircut,60000,{percent}")

    assert list_items(admin, "commissionAmount") == [(expected_amount,)]


def test_preview_shows_old_and_new_prices(admin, barber, haircut):
    content = "name,price,barber prices\nHaircut,60000,Dimas: 70.000"

    [row] = preview_file(admin, content, "services").json()["updatedRows"]

    assert row["differences"] == [
        {"field": "price", "oldValue": 50_000, "newValue": 60_000, "ownerName": None},
        {"field": "barber_prices", "oldValue": None, "newValue": 70_000, "ownerName": "Dimas"},
    ]


def test_new_barber_price_replaces_the_old_one(admin, barber):
    import_items(admin, "name,price,barber prices\nHaircut,50000,Dimas: 60000")

    import_items(admin, "name,price,barber prices\nHaircut,50000,Dimas: 70000")

    expected = [{"staffId": str(barber.id), "price": 70_000, "commissionAmount": None}]
    assert list_items(admin, "barberPrices") == [(expected,)]


def test_sale_made_before_an_import_keeps_its_price_and_commission(shop, admin, shift, create_sale):
    backdate_shift(shop, shift)
    import_items(admin, "name,price,commission\nHaircut,60000,Rp 30.000")

    [line] = create_sale(createdAt=get_current_time() - timedelta(minutes=30))["lines"]

    assert (line["unitPrice"], line["commissionAmount"]) == (50_000, 20_000)


def test_opening_stock_is_a_movement(shop, admin):
    import_items(admin, STOCK_FILE)

    [(product_id,)] = list_items(admin, "id")
    path = f"/stock-movements?service={product_id}&branch={shop.branch.id}"
    assert list_stored_fields(admin, path, "reason", "delta") == [("receive", 12)]


def test_stock_applies_only_on_creation(shop, admin):
    import_items(admin, STOCK_FILE)

    import_items(admin, "name,price,stock\nPomade,90000,30")

    assert list_stock(admin, shop.branch) == [("Pomade", 12)]


def test_stock_goes_to_the_chosen_branch(shop, admin):
    branch = shop.add_branch()

    import_items(admin, STOCK_FILE, branchId=str(branch.id))

    assert (list_stock(admin, shop.branch), list_stock(admin, branch)) == ([], [("Pomade", 12)])


def test_stock_goes_to_the_branch_that_its_column_names(shop, admin):
    branch = shop.add_branch(name="Denpasar")

    import_items(admin, "name,price,Current Quantity Denpasar\nPomade,85000,12")

    assert list_stock(admin, branch) == [("Pomade", 12)]


def test_branch_of_another_business_is_not_found(admin, other_shop):
    assert import_items(admin, STOCK_FILE, branchId=str(other_shop.branch.id)).status_code == 404


def test_preview_counts_what_each_category_lacks(admin):
    assert preview_file(admin, CATEGORY_FILE, "services").json()["categories"] == [
        {"name": "Styling", "itemCount": 2, "untypedCount": 1, "noCommissionCount": 1},
        {"name": "Hair", "itemCount": 1, "untypedCount": 1, "noCommissionCount": 1},
    ]


def test_category_setting_applies_where_the_file_is_silent(admin):
    settings = {"Styling": {"type": "product", "commissionPct": 12.5}}

    import_items(admin, CATEGORY_FILE, categorySettings=json.dumps(settings))

    assert list_items(admin, "name", "type", "commissionPct") == [
        ("Cut", "service", 0),
        ("Gel", "product", 5),
        ("Wax", "product", 12.5),
    ]
