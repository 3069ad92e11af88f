import pytest

from klimis.imports.cells import clean_cell, parse_cell
from klimis.imports.errors import RowError
from klimis.imports.fields import ImportField
from klimis.localization import translate_message
from tests.support.cases import load_cases

CASES = load_cases("amount-cases.json")


def parse_number(field, text):
    try:
        return float(parse_cell(field, clean_cell(text)))
    except RowError:
        return None


@pytest.mark.parametrize("case", CASES["amounts"], ids=lambda case: case["text"])
def test_amount_is_read_as_in_the_app(case):
    assert parse_number(ImportField.PRICE, case["text"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["percents"], ids=lambda case: case["text"])
def test_percent_is_read_as_in_the_app(case):
    assert parse_number(ImportField.COMMISSION_PCT, case["text"]) == case["expected"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("'=SUM(A1)", "=SUM(A1)"), ("''+1", "'+1"), ("'Aisyah", "'Aisyah"), ("-", ""), ("N/A", "")],
)
def test_cleaning_removes_formula_escapes_and_blank_markers(text, expected):
    assert clean_cell(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "'081200000001",
        '="081200000001"',
        "81200000001.0",
        "081200000001 / 081200000009",
        "081200000001, 081200000009",
    ],
)
def test_phone_is_read_through_spreadsheet_markup(text):
    assert parse_cell(ImportField.PHONE, text) == "+6281200000001"


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        (ImportField.NAME, "Budi \n Santoso", "Budi Santoso"),
        (ImportField.PRICE, "1 250\u00a0000,00", 1_250_000),
        (ImportField.POINTS_BALANCE, "1.250", 1_250),
        (ImportField.POINTS_BALANCE, "-5", -5),
        (ImportField.DURATION_MIN, "45 menit", 45),
        (ImportField.DURATION_MIN, "1h 30min", 90),
        (ImportField.COMMISSION_PCT, "0,5%", 0.5),
        (ImportField.TYPE, "PRODUK", "product"),
        (ImportField.ARCHIVED, "Ya", True),
    ],
)
def test_value_is_parsed(field, text, expected):
    assert parse_cell(field, text) == expected


@pytest.mark.parametrize(
    ("field", "text", "expected_message"),
    [
        (ImportField.NAME, "a" * 101, "longer than 100 characters"),
        (ImportField.NAME, "Grand Total", "totals row"),
        (ImportField.NAME, "-----", "divider"),
        (ImportField.NAME, "Budi\x1b[0m", "hidden character"),
        (ImportField.NAME, "#REF!", "formula error"),
        (ImportField.PHONE, "8.12E+10", "digits are lost"),
        (ImportField.PHONE, "12345", "not a phone number"),
        (ImportField.POINTS_BALANCE, "2,5", "not a whole number of points"),
        (ImportField.PRICE, "50rb", "not a clear price"),
        (ImportField.PRICE, "1.000.000.001", "above the limit of 1.000.000.000"),
        (ImportField.DURATION_MIN, "15:00", "not a clear duration"),
        (ImportField.DURATION_MIN, "25 jam", "above the limit of 1.440"),
        (ImportField.COMMISSION_PCT, "0.4", "could mean 0.4% or 40%"),
        (ImportField.COMMISSION_PCT, "20000", "from 0% to 100%"),
        (ImportField.TYPE, "Paket", "Write Service or Product"),
        (ImportField.ARCHIVED, "maybe", "Write Yes or No"),
    ],
)
def test_unclear_value_gets_a_message_that_names_the_cause(field, text, expected_message):
    with pytest.raises(RowError) as raised:
        parse_cell(field, text)

    key = f"import_row.{raised.value.code}"
    assert expected_message in translate_message("en", key, text=text, **raised.value.values)
