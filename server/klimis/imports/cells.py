"""Parsers for one filled cell. Each raises `RowError` instead of guessing."""

import re
import string
import unicodedata
from collections.abc import Callable
from decimal import Decimal

from klimis.catalog.models import ServiceType
from klimis.customers.phone import normalize_phone
from klimis.imports.errors import RowError
from klimis.imports.fields import ImportField
from klimis.limits import MAX_AMOUNT, MAX_DURATION_MIN, MAX_NAME_LENGTH, MAX_NOTE_LENGTH

# Exports put an apostrophe before text that a spreadsheet would run as a formula.
FORMULA_ESCAPE = re.compile(r"^'(?='*[=+\-@\t\r])")
BLANK_MARKERS = frozenset({"-", "\u2013", "\u2014", "n/a", "null"})
FORMULA_ERROR = re.compile(r"#(?:N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|ERROR!)")
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f]")
SUMMARY_LABEL = re.compile(r"(?:grand |sub ?)?total:?|jumlah(?: total)?:?", re.IGNORECASE)

THOUSANDS_SPACE = re.compile(r"(?<=\d)\s(?=\d{3}\b)")
CURRENCY_PREFIX = re.compile(r"^(?:rp\.?|idr)\s*", re.IGNORECASE)
# Rupiah has no cents in use, so the only accepted fractions are zeros and the `,-` of price lists.
AMOUNT_PATTERN = re.compile(
    r"(\d+)(?:[.,]00?|,-)?"
    r"|([1-9]\d{0,2}(?:\.\d{3})+)(?:,00?|,-)?"
    r"|([1-9]\d{0,2}(?:,\d{3})+)(?:\.00?)?"
)
PERCENT_PATTERN = re.compile(r"(\d+(?:[.,]\d{1,2})?)\s*%?")
DURATION_PATTERN = re.compile(
    r"(?:(?P<hours>\d+)\s*(?:jam|hours?|hrs?|h)\s*)?"
    r"(?:(?P<minutes>\d+)(?:[.,]00?)?\s*(?:menit|mnt|minutes?|mins?|m)?)?",
    re.IGNORECASE,
)

SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?e\+?\d+", re.IGNORECASE)
PHONE_LIST_SEPARATOR = re.compile(r":::|[/;\n]|,\s")
# Spreadsheets keep a phone as text with '0812 or ="0812", or write it as the number 812.0.
PHONE_CELL_MARKUP = re.compile(r"""^'|^="|"$|(?<=\d{9})[.,]00?$""")

SERVICE_TYPE_WORDS = {
    **dict.fromkeys(("service", "services", "layanan", "jasa"), ServiceType.SERVICE),
    **dict.fromkeys(("product", "products", "produk", "barang"), ServiceType.PRODUCT),
}
BOOLEAN_WORDS = {
    **dict.fromkeys(("yes", "y", "ya", "true", "1"), True),
    **dict.fromkeys(("no", "n", "tidak", "false", "0"), False),
}


def clean_cell(text: str) -> str:
    if text.lower() in BLANK_MARKERS:
        return ""
    return unicodedata.normalize("NFC", FORMULA_ESCAPE.sub("", text)).strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def parse_name(text: str) -> str:
    """Reject the label of a totals row and a separator line, which would become records."""
    if SUMMARY_LABEL.fullmatch(text) or not text.strip(string.punctuation):
        raise RowError("invalid_name")
    return collapse_whitespace(text)


def parse_whole_number(text: str, *, error_code: str) -> int:
    number_text = THOUSANDS_SPACE.sub("", text)
    match = AMOUNT_PATTERN.fullmatch(number_text)
    if match is None:
        raise RowError(error_code)
    number = int("".join(match.groups("")).replace(".", "").replace(",", ""))
    if number > MAX_AMOUNT:
        raise RowError("too_high", maximum=MAX_AMOUNT)
    return number


def parse_amount(text: str) -> int:
    return parse_whole_number(CURRENCY_PREFIX.sub("", text), error_code="invalid_amount")


def parse_points(text: str) -> int:
    """Accept a negative balance, which a void can leave and an export then contains."""
    point_count = parse_whole_number(text.removeprefix("-"), error_code="invalid_points")
    return -point_count if text.startswith("-") else point_count


def parse_percent(text: str) -> Decimal:
    match = PERCENT_PATTERN.fullmatch(text)
    if match is None:
        raise RowError("invalid_percent")
    percent = Decimal(match[1].replace(",", "."))
    if percent > 100:
        raise RowError("invalid_percent")
    if 0 < percent < 1 and not text.endswith("%"):
        raise RowError("ambiguous_percent", scaled_percent=int(percent * 100))
    return percent


def parse_duration(text: str) -> int:
    match = DURATION_PATTERN.fullmatch(text)
    if match is None:
        raise RowError("invalid_duration")
    duration_min = int(match["hours"] or 0) * 60 + int(match["minutes"] or 0)
    if duration_min > MAX_DURATION_MIN:
        raise RowError("too_high", maximum=MAX_DURATION_MIN)
    return duration_min


def parse_phone(text: str) -> str:
    """Return the first number of the cell."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise RowError("truncated_phone")
    first_number = PHONE_LIST_SEPARATOR.split(text)[0]
    phone = normalize_phone(PHONE_CELL_MARKUP.sub("", first_number))
    if phone is None:
        raise RowError("invalid_phone")
    return phone


def parse_service_type(text: str) -> ServiceType:
    if text.lower() not in SERVICE_TYPE_WORDS:
        raise RowError("invalid_type")
    return SERVICE_TYPE_WORDS[text.lower()]


def parse_archived(text: str) -> bool:
    if text.lower() not in BOOLEAN_WORDS:
        raise RowError("invalid_archived")
    return BOOLEAN_WORDS[text.lower()]


CELL_PARSERS: dict[ImportField, Callable[[str], object]] = {
    ImportField.NAME: parse_name,
    ImportField.PHONE: parse_phone,
    ImportField.POINTS_BALANCE: parse_points,
    ImportField.NOTES: str,
    ImportField.PRICE: parse_amount,
    ImportField.CATEGORY: collapse_whitespace,
    ImportField.TYPE: parse_service_type,
    ImportField.DURATION_MIN: parse_duration,
    ImportField.COMMISSION_PCT: parse_percent,
    ImportField.ARCHIVED: parse_archived,
}


def parse_cell(field: ImportField, text: str) -> object:
    max_length = MAX_NOTE_LENGTH if field is ImportField.NOTES else MAX_NAME_LENGTH
    if len(text) > max_length:
        raise RowError("too_long", max_length=max_length)
    if FORMULA_ERROR.fullmatch(text):
        raise RowError("formula_error")
    if CONTROL_CHARACTER.search(text):
        raise RowError("control_character")
    return CELL_PARSERS[field](text)
