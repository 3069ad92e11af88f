from contextlib import nullcontext

import pytest
from sqlalchemy import text

from klimis.errors import DatabaseUnavailableError
from klimis.imports import jobs, router
from klimis.imports.items import writing
from klimis.imports.parsing import parse_file
from klimis.limits import MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT, MEGABYTE
from tests.support.imports import (
    get_counts,
    import_file,
    list_stored_fields,
    preview_file,
    upload_file,
)
from tests.support.sales import build_line


def test_preview_writes_nothing(admin):
    preview_file(admin, "name\nBudi")

    assert list_stored_fields(admin, "/customers", "name") == []


def test_preview_lists_the_columns_with_an_example(admin):
    preview = preview_file(admin, "No. HP;Nama\n;Yoga\n81200000001;Budi").json()

    assert preview["columns"] == [
        {"header": "No. HP", "example": "81200000001"},
        {"header": "Nama", "example": "Yoga"},
    ]


def test_preview_names_the_detected_column_of_a_field(admin):
    preview = preview_file(admin, "No. HP;Nama\n81200000001;Budi").json()

    assert preview["fields"][0] == {"field": "name", "columnIndex": 1, "isRequired": True}


def test_preview_shows_the_parsed_values(admin):
    [row] = preview_file(admin, "Nama;Harga\nPotong;Rp 50.000", "services").json()["rows"]

    assert row.items() >= {"rowNumber": 2, "action": "create", "price": 50_000}.items()


def test_skipped_row_is_explained_in_the_request_language(admin):
    response = admin.post(
        "/imports/preview",
        data={"importType": "customers"},
        files={"file": b"Nama;Poin\n;5"},
        headers={"Accept-Language": "id"},
    )

    assert response.json()["skippedRows"][0]["message"] == "Nama kosong."


def test_chosen_columns_replace_the_detected_ones(admin):
    import_file(admin, "name,nickname,points\nBudi Santoso,Budi,24", columns={"name": 1})

    assert list_stored_fields(admin, "/customers", "name", "pointsBalance") == [("Budi", 0)]


def test_file_without_a_header_keeps_its_first_row(admin):
    import_file(admin, "Budi,24\nYoga,5", columns={"name": 0}, hasHeader="false")

    assert list_stored_fields(admin, "/customers", "name") == [("Budi",), ("Yoga",)]


@pytest.mark.parametrize("columns", [{"name": 1}, {"name": -1}, {"name": 0, "price": 0}, [0]])
def test_invalid_column_choice_is_rejected(admin, columns):
    assert import_file(admin, "name\nBudi", columns=columns).status_code == 422


def test_import_without_a_required_column_is_rejected(admin):
    response = import_file(admin, "name\nHaircut", "services")

    assert response.status_code == 422
    assert response.json()["details"] == {"missingFields": ["price"]}


def test_points_become_an_opening_balance(admin):
    import_file(admin, "name,points\nBudi,24")

    [(customer_id,)] = list_stored_fields(admin, "/customers", "id")
    ledger_path = f"/customers/{customer_id}/points-ledger"
    assert list_stored_fields(admin, ledger_path, "reason", "delta") == [("opening_balance", 24)]


def test_imported_price_is_accepted_in_a_sale(admin, barber, haircut, post_sale):
    import_file(admin, "name,price\nHaircut,60000", "services")

    assert post_sale(lines=[build_line(haircut, barber, unitPrice=60_000)]).status_code == 201


def test_devices_pull_created_and_updated_records(admin, customer):
    cursor = admin.get("/sync").json()["cursor"]

    import_file(admin, "name,notes\nBudi Santoso,Low fade\nYoga,")

    pulled_customers = admin.get("/sync", params={"since": cursor}).json()["customers"]
    assert {record["name"] for record in pulled_customers} == {"Budi Santoso", "Yoga"}


@pytest.fixture
def _import_in_this_process(monkeypatch):
    """A child process would not see the test's patches."""
    monkeypatch.setattr(router, "run_in_child_process", lambda run_job: run_job())
    monkeypatch.setattr(jobs, "limit_cpu_time", nullcontext)


@pytest.mark.usefixtures("_import_in_this_process")
def test_failure_after_the_first_statement_writes_nothing(admin, monkeypatch):
    def raise_outage(context, *, prices):
        raise DatabaseUnavailableError

    monkeypatch.setattr(writing, "record_base_prices", raise_outage)

    import_file(admin, "name,price\nHaircut,50000", "services")

    assert list_stored_fields(admin, "/services", "name") == []


@pytest.mark.usefixtures("_import_in_this_process")
def test_write_lock_is_free_while_the_file_is_parsed(app, shop, admin, monkeypatch):
    lock_query = text("SELECT FROM sync_counters WHERE business_id = :id FOR UPDATE NOWAIT")

    def parse_after_taking_lock(*args, **kwargs):
        with app.state.session_factory() as session:
            session.execute(lock_query, {"id": shop.id})
        return parse_file(*args, **kwargs)

    monkeypatch.setattr(jobs, "parse_file", parse_after_taking_lock)

    assert import_file(admin, "name\nBudi").status_code == 200


def test_file_with_the_maximum_row_count_is_imported(admin):
    rows = (f"Pelanggan {index}\n" for index in range(MAX_IMPORT_ROW_COUNT))

    assert get_counts(import_file(admin, "name\n" + "".join(rows))) == (MAX_IMPORT_ROW_COUNT, 0, 0)


def test_oversized_file_is_rejected_with_the_limit(admin):
    response = import_file(admin, bytes(MAX_IMPORT_FILE_BYTES + MEGABYTE))

    assert (response.status_code, response.json()["details"]) == (413, {"maxMegabytes": 10})


@pytest.mark.parametrize("path", ["/imports", "/imports/preview"])
def test_cashier_is_rejected_before_the_file_is_parsed(cashier, path):
    assert upload_file(cashier, path, b"PK\x03\x04 corrupt").status_code == 403
