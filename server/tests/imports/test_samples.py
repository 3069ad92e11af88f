from pathlib import Path

import pytest

from tests.support.imports import import_file, list_stock, list_stored_fields
from tests.support.responses import pick_fields

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"


def import_sample(admin, file_name):
    import_type = file_name.split("-")[0]
    return import_file(admin, (SAMPLES_DIRECTORY / file_name).read_bytes(), import_type).json()


def list_customers(admin):
    return list_stored_fields(admin, "/customers", "name", "phone", "pointsBalance")


@pytest.mark.parametrize("file_name", ["customers-clean.csv", "customers-excel-id.csv"])
def test_clean_and_spreadsheet_files_give_the_same_customers(admin, file_name):
    import_sample(admin, file_name)

    assert list_customers(admin) == [
        ("André Wijaya", "+6281200000002", 0),
        ("Budi Santoso", "+6281200000001", 24),
        ("Yoga, Pak", None, 5),
    ]


def test_contacts_export_joins_name_parts_and_takes_the_first_phone(admin):
    import_sample(admin, "customers-contacts.csv")

    assert list_customers(admin) == [
        ("André Wijaya", "+6281200000002", 0),
        ("Budi Santoso", "+6281200000001", 0),
    ]


def test_unreadable_phone_does_not_cost_the_customer_their_row(admin):
    import_sample(admin, "customers-with-errors.csv")

    assert list_customers(admin) == [("Budi Santoso", "+6281200000001", 0), ("Fajar", None, 0)]


def test_file_with_errors_reports_each_bad_row(admin):
    result = import_sample(admin, "customers-with-errors.csv")

    assert pick_fields(result["skippedRows"], "rowNumber", "code") == [(3, "missing_name")]
    assert pick_fields(result["warnings"], "rowNumber", "code") == [(4, "truncated_phone")]


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("customers-square.csv", [("Bayu Lesmana", "+6281200000011", "Samping tipis")]),
        ("customers-android.vcf", [("Bayu Lesmana", "+6281200000011", "")]),
        (
            "customers-fresha.csv",
            [("Bayu Lesmana", "+6281200000011", ""), ("Liam Porter", "+61491570156", "")],
        ),
        (
            "customers-second-sheet.xlsx",
            [("Eko", "+6281400000001", ""), ("Fajar", "+6281400000002", "")],
        ),
    ],
)
def test_customer_export_of_another_product(admin, file_name, expected):
    import_sample(admin, file_name)

    assert list_stored_fields(admin, "/customers", "name", "phone", "notes") == expected


def test_unknown_header_keeps_the_rows_above_a_wider_one(admin):
    import_sample(admin, "customers-unknown-header.xlsx")

    names = ["Agus", "Bambang", "Cahyo", "Doni", "Erik", "Feri"]
    expected = [(name, f"+628150000000{number}", 0) for number, name in enumerate(names, 1)]
    assert list_customers(admin) == expected


def test_customers_keep_their_visits(admin):
    import_sample(admin, "customers-with-visits.csv")

    assert list_stored_fields(admin, "/customers", "visitCount", "lastVisitAt", "totalSpent") == [
        (14, "2024-12-28T05:00:00Z", 910_000),
        (9, "2024-09-02T05:00:00Z", 585_000),
        (4, "2024-07-10T05:00:00Z", 200_000),
    ]


def test_moka_export_gives_an_item_per_variant(admin):
    import_sample(admin, "services-moka.csv")

    assert list_stored_fields(
        admin, "/services", "name", "type", "price", "isOpenPrice", "cost"
    ) == [
        ("Fashion Color", "service", 0, True, None),
        ("Gentleman Cut - Junior", "service", 45_000, False, None),
        ("Gentleman Cut - Senior", "service", 65_000, False, None),
        ("Hair Coloring - Long", "service", 200_000, False, None),
        ("Hair Coloring - Short", "service", 120_000, False, None),
        ("Kids Cut", "service", 35_000, False, None),
        ("Pomade - Oil based", "product", 85_000, False, 52_000),
        ("Pomade - Water based", "product", 95_000, False, 60_000),
        ("Shave", "service", 25_000, False, None),
    ]


@pytest.mark.parametrize(
    ("file_name", "expected_cost"),
    [
        ("services-loyverse.csv", None),
        ("services-square.csv", None),
        ("services-kasir-pintar.xlsx", 50_000),
    ],
)
def test_goods_become_products(admin, file_name, expected_cost):
    import_sample(admin, file_name)

    items = list_stored_fields(admin, "/services", "name", "type", "price", "cost")
    assert items == [("Pomade", "product", 85_000, expected_cost)]


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("services-moka.csv", [("Pomade - Oil based", 12), ("Pomade - Water based", 7)]),
        ("services-loyverse.csv", [("Pomade", 12)]),
        ("services-kasir-pintar.xlsx", [("Pomade", 12)]),
        ("services-two-blocks.xlsx", [("Bedak", 7), ("Wax", 4)]),
    ],
)
def test_products_bring_their_stock(shop, admin, file_name, expected):
    import_sample(admin, file_name)

    assert list_stock(admin, shop.branch) == expected


def test_row_of_instructions_is_listed_as_skipped(admin):
    result = import_sample(admin, "services-kasir-pintar.xlsx")

    assert pick_fields(result["skippedRows"], "rowNumber", "code") == [(2, "instructions")]


def test_second_block_is_read_with_its_own_header(admin):
    import_sample(admin, "services-two-blocks.xlsx")

    assert list_stored_fields(admin, "/services", "name", "type") == [
        ("Bedak", "product"),
        ("Cukur jenggot", "service"),
        ("Potong anak", "service"),
        ("Potong dewasa", "service"),
        ("Wax", "product"),
    ]


def test_indonesian_price_list(admin):
    import_sample(admin, "services-excel-id.csv")

    assert list_stored_fields(
        admin, "/services", "name", "price", "durationMin", "commissionPct"
    ) == [
        ('Cukur, cuci; "Premium"', 75_000, 45, 12.5),
        ("Potong Rambut", 50_000, 30, 40),
    ]


def test_pos_export_takes_the_price_and_not_the_cost(admin):
    import_sample(admin, "services-pos-export.csv")

    assert list_stored_fields(admin, "/services", "name", "price") == [("Potong Rambut", 50_000)]


@pytest.mark.parametrize("file_name", sorted(path.name for path in SAMPLES_DIRECTORY.iterdir()))
def test_second_import_of_a_file_changes_nothing(admin, file_name):
    import_sample(admin, file_name)

    result = import_sample(admin, file_name)

    assert (result["createdCount"], result["updatedCount"]) == (0, 0)
