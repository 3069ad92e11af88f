"""A file as people save it gives the same rows as a clean one."""

from io import BytesIO
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZipFile

import pytest

from klimis.imports.errors import (
    EmptyFileError,
    MalformedCsvError,
    TooManyRowsError,
    UnpackedSizeError,
    UnreadableFileError,
)
from klimis.limits import MAX_IMPORT_ROW_COUNT, MAX_IMPORT_UNPACKED_BYTES
from tests.support.imports import (
    build_workbook,
    list_parsed_values,
    list_skipped_rows,
    parse_content,
    serialize_workbook,
)

CLEAN_FILE = "name,phone\nAndré Wijaya,081200000002\n"
EXPECTED_CUSTOMERS = [("André Wijaya", "+6281200000002")]

CSV_VARIANTS = {
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "pipes": CLEAN_FILE.replace(",", "|"),
    "carriage returns": CLEAN_FILE.replace("\n", "\r"),
    "a separator hint": "sep=;\n" + CLEAN_FILE.replace(",", ";"),
    "a title with a comma": "Pelanggan, Mei 2026\n\n" + CLEAN_FILE.replace(",", ";"),
    "a comma in a header": "Nama;Telepon (HP, rumah)\nAndré Wijaya;081200000002",
    "quotes and spaces": '"NAME", "PHONE"\n"André Wijaya", "081200000002"',
    "other columns first": "No,No. HP,Nama Pelanggan\n1,81200000002,André Wijaya",
    "a repeated header": CLEAN_FILE + "name,phone\n",
    "decomposed accents": CLEAN_FILE.replace("é", "e\u0301"),
    "a full name and its parts": "Name,Family Name,Phone\nAndré Wijaya,Wijaya,081200000002",
}


def build_archive(sheet_content, compression=ZIP_DEFLATED):
    file = BytesIO()
    with ZipFile(file, "w", compression, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", sheet_content)
    return file.getvalue()


@pytest.mark.parametrize("text", CSV_VARIANTS.values(), ids=CSV_VARIANTS)
def test_csv_variant(text):
    assert list_parsed_values(parse_content(text.encode()), "name", "phone") == EXPECTED_CUSTOMERS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
def test_csv_encoding(encoding):
    parsed_file = parse_content(CLEAN_FILE.encode(encoding))

    assert list_parsed_values(parsed_file, "name", "phone") == EXPECTED_CUSTOMERS


def test_csv_with_one_column():
    parsed_file = parse_content(b"Nama\nMa'ruf\n'Aisyah'\n")

    assert list_parsed_values(parsed_file, "name") == [("Ma'ruf",), ("'Aisyah'",)]


def test_row_numbers_count_empty_rows_but_not_line_breaks_in_a_cell():
    parsed_file = parse_content(b'name,notes\nBudi,"Fade\nGuard 2"\n\n,No name\n')

    assert list_skipped_rows(parsed_file) == [(4, "missing_name")]


def test_unquoted_delimiter_in_a_price_skips_the_row():
    parsed_file = parse_content(b"name,price\nHaircut,50,000\n", "services")

    assert list_skipped_rows(parsed_file) == [(2, "extra_cells")]


def test_repeat_of_an_earlier_row_is_skipped():
    parsed_file = parse_content(f"{CLEAN_FILE}ANDRE WIJAYA,+6281200000002\n".encode())

    assert list_skipped_rows(parsed_file) == [(3, "duplicate")]


def test_two_price_columns_are_left_to_the_user():
    parsed_file = parse_content(b"Name,Price [Kemang],Price [Depok]\nHaircut,1,2\n", "services")

    assert parsed_file.missing_fields == ["price"]


def test_unclosed_quote_is_rejected_with_its_row_number():
    with pytest.raises(MalformedCsvError, match="row_number=3"):
        parse_content(b'name\nBudi\n"Yoga\nFajar\n')


def test_xlsx_with_a_title_and_a_numeric_phone():
    workbook = build_workbook(Data=[["Daftar"], [], ["Nama", "HP"], ["André Wijaya", 81200000002]])

    parsed_file = parse_content(serialize_workbook(workbook))

    assert list_parsed_values(parsed_file, "name", "phone") == EXPECTED_CUSTOMERS


@pytest.mark.parametrize(("value", "number_format"), [(0.125, "0.0%"), (12.5, '0.0"%"')])
def test_xlsx_percentage_is_read_as_displayed(value, number_format):
    workbook = build_workbook(Data=[["Name", "Price", "Commission"], ["Haircut", 50_000, value]])
    workbook["Data"]["C2"].number_format = number_format

    parsed_file = parse_content(serialize_workbook(workbook), "services")

    assert list_parsed_values(parsed_file, "commission_pct") == [(12.5,)]


def test_xlsx_fraction_is_not_read_as_thousands():
    workbook = build_workbook(Data=[["Name", "Price"], ["Haircut", 50.125]])

    parsed_file = parse_content(serialize_workbook(workbook), "services")

    assert list_skipped_rows(parsed_file) == [(2, "invalid_amount")]


def test_xlsx_sheet_is_chosen_by_its_header():
    workbook = build_workbook(Pelanggan=[["Nama", "HP"]], Layanan=[["Nama", "Harga"]])

    assert parse_content(serialize_workbook(workbook), "services").layout.sheet_name == "Layanan"


@pytest.mark.parametrize("content", [b"", b"\n;;\n;;\n"])
def test_empty_file_is_rejected(content):
    with pytest.raises(EmptyFileError):
        parse_content(content)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504), id="XLS"),
        pytest.param(b"PK\x03\x04 truncated", id="corrupt archive"),
        pytest.param(build_archive(b"<worksheet/>"), id="archive without a workbook"),
        pytest.param(build_archive(b"<worksheet/>", ZIP_BZIP2), id="unbounded compression"),
    ],
)
def test_other_format_is_rejected(content):
    with pytest.raises(UnreadableFileError):
        parse_content(content)


def test_csv_with_one_row_too_many_is_rejected():
    with pytest.raises(TooManyRowsError):
        parse_content(b"name\n" + b"Budi\n" * (MAX_IMPORT_ROW_COUNT + 1))


def test_xlsx_with_too_many_rows_is_rejected_before_it_is_parsed():
    with pytest.raises(TooManyRowsError):
        parse_content(build_archive(b"<row><c><v>1</v></c></row>" * 2 * MAX_IMPORT_ROW_COUNT))


def test_zip_bomb_is_rejected():
    with pytest.raises(UnpackedSizeError):
        parse_content(build_archive(bytes(MAX_IMPORT_UNPACKED_BYTES + 1)))
