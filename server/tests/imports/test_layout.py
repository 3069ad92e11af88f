"""Headers, blocks and sheets. No row disappears."""

import pytest

from klimis.imports.errors import UnknownHeaderRowError, UnknownSheetError
from tests.support.imports import (
    build_workbook,
    list_parsed_values,
    list_skipped_rows,
    parse_content,
    preview_file,
    serialize_workbook,
)

TWO_SHEETS = serialize_workbook(
    build_workbook(Lama=[["Nama"], ["Agus"]], Pelanggan=[["Nama", "Alamat"], ["Eko", "Depok"]])
)


def test_row_above_the_header_is_listed():
    parsed_file = parse_content("Daftar pelanggan\n\nNama,HP\nBudi,081200000001")

    assert list_skipped_rows(parsed_file) == [(1, "above_header")]


def test_file_that_starts_with_data_keeps_its_first_row():
    parsed_file = parse_content("1,Budi,081200000001\n2,Yoga,081200000002")

    assert list_parsed_values(parsed_file, "name") == [("Budi",), ("Yoga",)]


def test_first_customer_without_a_phone_is_not_a_header():
    parsed_file = parse_content("Budi,,P01\nYoga,081200000002,P02")

    assert list_parsed_values(parsed_file, "name") == [("Budi",), ("Yoga",)]


@pytest.mark.parametrize(
    ("import_type", "content"),
    [
        ("customers", "Nama,HP\nA,081200000001\n\nNama Tamu,Nomor\nB,081200000002"),
        ("services", "Layanan,Harga\nA,50000\nHarga,Dagangan\n60000,B"),
    ],
)
def test_second_block_can_have_an_unknown_header(import_type, content):
    assert list_parsed_values(parse_content(content, import_type), "name") == [("A",), ("B",)]


def test_customer_named_like_a_header_is_a_customer():
    parsed_file = parse_content("Tamu,Nomor\nBudi,081200000001\nPelanggan,081200000002")

    assert list_parsed_values(parsed_file, "name") == [("Budi",), ("Pelanggan",)]


def test_later_header_with_more_fields_keeps_the_rows_above_it():
    parsed_file = parse_content("Nama,Alamat,\nBudi,Depok,\nPoin,HP,Nama\n5,081200000002,Yoga")

    assert list_parsed_values(parsed_file, "name", "points_balance") == [
        ("Budi", None),
        ("Yoga", 5),
    ]


def test_unknown_header_keeps_its_rows_above_a_known_one():
    parsed_file = parse_content(
        "Tamu,Nomor\nBudi,081200000001\nAgus,081200000003\n\nNama,HP\nYoga,081200000002"
    )

    assert list_parsed_values(parsed_file, "name") == [("Budi",), ("Agus",), ("Yoga",)]


def test_letterhead_with_a_phone_is_not_a_customer():
    parsed_file = parse_content("Toko,Pangkas Senja\nWA,081200000009\n\nNama,HP\nYoga,081200000002")

    assert list_parsed_values(parsed_file, "name") == [("Yoga",)]


@pytest.mark.parametrize(
    ("import_type", "content"),
    [
        ("customers", "A,B,C\nDepok,Budi,081200000001"),
        ("customers", "Phone,Sex,Visits\n081200000001,Male,9"),
        ("services", "Category,Brand Name,Price\nRetail,Smith,85000"),
    ],
)
def test_unclear_name_column_is_left_to_the_user(import_type, content):
    assert parse_content(content, import_type).missing_fields == ["name"]


def test_block_with_two_prices_lists_its_rows():
    parsed_file = parse_content(
        "Nama,Harga\nPotong,1\nNama,Harga [A],Harga [B]\nWax,1,2", "services"
    )

    assert list_skipped_rows(parsed_file) == [(4, "unclear_header")]


def test_chosen_header_row_replaces_the_detected_one():
    parsed_file = parse_content(
        "Nama,Catatan\nContoh,Isi di bawah\nNama\nBudi", header_row_number=3
    )

    assert list_parsed_values(parsed_file, "name") == [("Budi",)]


def test_empty_row_cannot_be_the_header():
    with pytest.raises(UnknownHeaderRowError):
        parse_content("Nama\n\nBudi", header_row_number=2)


def test_chosen_sheet_replaces_the_detected_one():
    assert list_parsed_values(parse_content(TWO_SHEETS, sheet_name="Lama"), "name") == [("Agus",)]


def test_unknown_sheet_is_rejected():
    with pytest.raises(UnknownSheetError):
        parse_content(TWO_SHEETS, sheet_name="Baru")


def test_preview_names_the_unused_sheets_and_columns(admin):
    preview = preview_file(admin, TWO_SHEETS).json()

    assert (preview["sheetName"], preview["sheetNames"]) == ("Pelanggan", ["Lama", "Pelanggan"])
    assert preview["unusedColumns"] == [{"header": "Alamat", "example": "Depok"}]


def test_preview_accounts_for_every_filled_row(shop, admin):
    shop.add_customer(name="Agus")
    lines = [
        "Daftar",
        "Nama,Poin",
        "Budi,1",
        "Agus,",
        "Budi,2",
        ",3",
        "Poin,Nama",
        "4,Yoga",
        "10,Total",
    ]

    preview = preview_file(admin, "\n".join(lines)).json()

    row_numbers = [row["rowNumber"] for row in preview["rows"] + preview["skippedRows"]]
    assert sorted(row_numbers + preview["headerRowNumbers"]) == list(range(1, len(lines) + 1))
    assert preview["rowCount"] == len(row_numbers)
