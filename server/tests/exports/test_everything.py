import csv
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest
from sqlalchemy import func, select

from klimis.database.base import Base
from klimis.exports.service import ExportType
from klimis.exports.sources.records import RECORD_FILE_NAMES
from klimis.exports.zip_writer import generate_zip
from tests.routes.scenario import Scenario
from tests.support.reports import download_export
from tests.support.responses import pick_fields
from tests.support.sales import void_sale

SECRET_TABLES = {"auth_sessions", "cancellation_links", "invitations", "queued_mails", "staff_pins"}
DERIVED_TABLES = {"changed_days", "daily_barber_sales", "daily_service_sales", "hourly_sales"}
# The server's own bookkeeping. Each sale has its terms, and the activity log their changes.
INTERNAL_TABLES = {
    "branch_slugs",
    "business_deletions",
    "receipt_counters",
    "replaced_versions",
    "restores",
    "staff_syncs",
    "sync_counters",
}
SECRET_WORDS = ("token", "hash", "secret", "password")


def download_files(admin):
    response = admin.get("/reports/export.zip").raise_for_status()
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def parse_rows(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


@pytest.fixture(scope="module")
def full_shop(client):
    """One of two businesses that have a row in every tenant table."""
    Scenario(client)
    return Scenario(client).shop


@pytest.fixture(scope="module")
def full_files(full_shop):
    return download_files(full_shop.admin)


def test_every_tenant_table_is_exported_or_deliberately_omitted():
    tenant_tables = {
        name for name, table in Base.metadata.tables.items() if "business_id" in table.c
    }

    omitted_tables = tenant_tables - RECORD_FILE_NAMES.keys()

    assert omitted_tables == SECRET_TABLES | DERIVED_TABLES | INTERNAL_TABLES


def test_each_file_has_the_rows_of_its_own_business_only(app, full_shop, full_files):
    with app.state.session_factory() as session:
        for table_name, file_name in RECORD_FILE_NAMES.items():
            columns = Base.metadata.tables[table_name].c
            id_column = columns.id if table_name == "businesses" else columns.business_id
            row_count = session.scalar(select(func.count()).where(id_column == full_shop.id))
            rows = parse_rows(full_files[f"records/{file_name}.csv"])
            assert len(rows) == row_count > 0, table_name


def test_no_stored_secret_is_in_any_file(app, full_shop, full_files):
    secret_columns = [
        column
        for table in Base.metadata.tables.values()
        for column in table.c
        if "business_id" in table.c and any(word in column.name for word in SECRET_WORDS)
    ]
    with app.state.session_factory() as session:
        queries = (select(column).filter_by(business_id=full_shop.id) for column in secret_columns)
        secrets = [str(value) for query in queries for value in session.scalars(query) if value]

    content = b"".join(full_files.values())

    assert secrets
    assert [secret for secret in secrets if secret.encode() in content] == []


def test_archive_holds_the_same_files_as_the_single_exports(shop, admin, customer, create_sale):
    create_sale(customerId=customer.id)

    files = download_files(admin)

    for export_type in ExportType:
        assert files[f"{export_type}.csv"] == download_export(shop, export_type)


def test_records_include_a_voided_sale(admin, create_sale):
    void_sale(admin, create_sale())

    rows = parse_rows(download_files(admin)["records/transactions.csv"])

    assert pick_fields(rows, "total", "void_reason") == [("50000", "Wrong customer")]


def test_id_comes_with_a_name_that_cannot_run_as_a_formula(shop, admin):
    shop.add_customer(name="=Andi", points_balance=-5)

    rows = parse_rows(download_files(admin)["records/points.csv"])

    assert pick_fields(rows, "customer_name", "delta") == [("'=Andi", "-5")]


def test_first_bytes_are_sent_before_any_row_is_read():
    chunks = iter(["header", "rows"])

    first_bytes = next(generate_zip([("sales.csv", chunks)]))

    assert first_bytes.startswith(b"PK")
    assert list(chunks) == ["rows"]
