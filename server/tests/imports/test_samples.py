from pathlib import Path

import pytest

from tests.support.imports import import_file, list_stored_fields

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


def test_file_with_errors_imports_its_valid_row(admin):
    import_sample(admin, "customers-with-errors.csv")

    assert list_customers(admin) == [("Budi Santoso", "+6281200000001", 0)]


def test_file_with_errors_reports_each_bad_row(admin):
    result = import_sample(admin, "customers-with-errors.csv")

    assert [(row["rowNumber"], row["code"]) for row in result["skippedRows"]] == [
        (3, "missing_name"),
        (4, "truncated_phone"),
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


@pytest.mark.parametrize("file_name", sorted(path.name for path in SAMPLES_DIRECTORY.glob("*.csv")))
def test_second_import_of_a_file_changes_nothing(admin, file_name):
    import_sample(admin, file_name)

    result = import_sample(admin, file_name)

    assert (result["createdCount"], result["updatedCount"]) == (0, 0)
