"""Parsers for one filled cell. Each raises `RowError` instead of guessing."""

import re
import string
import unicodedata
from collections.abc import Callable
from decimal import Decimal
from functools import partial

from klimis.catalog.models import ServiceType
from klimis.customers.phone import is_mobile_phone, normalize_phone
from klimis.imports.errors import RowError
from klimis.imports.fields import DATE_FIELDS, ImportField
from klimis.imports.vocabulary import TYPE_BY_WORD
from klimis.limits import (
    MAX_AMOUNT,
    MAX_DURATION_MIN,
    MAX_LOW_STOCK_THRESHOLD,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_STOCK_QUANTITY,
)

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
COUNT_UNIT = re.compile(r"\s*(?:x|kali|pcs|buah|botol|unit)$", re.IGNORECASE)
PERCENT_PATTERN = re.compile(r"(\d+(?:[.,]\d{1,2})?)\s*%?")
DURATION_PATTERN = re.compile(
    r"(?:(?P<hours>\d+)\s*(?:jam|hours?|hrs?|h)\s*)?"
    r"(?:(?P<minutes>\d+)(?:[.,]00?)?\s*(?:menit|mnt|minutes?|mins?|m)?)?",
    re.IGNORECASE,
)

SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?e\+?\d+", re.IGNORECASE)
PHONE_LIST_SEPARATOR = re.compile(r":::|[/;|\n]|,(?=\s|\+|\d{4})|\b(?:atau|or)\b")
# As in "WA: 0812..." or "0812... (rumah)".
PHONE_LABEL = re.compile(r"^[a-z][a-z .]*:?|\([a-z ]+\)$|\s[a-z]+$", re.IGNORECASE)
# Spreadsheets keep a phone as text with '0812 or ="0812", or write it as the number 812.0.
PHONE_CELL_MARKUP = re.compile(r"""^'|^="|"$|(?<=\d{9})[.,]00?$""")

# One entry of "Dimas: 60000; Rizky: 70000", with the separator that ends it.
NAMED_AMOUNT_END = re.compile(r":\s*(-?[\d.,]+)\s*(?:;|$)")

BOOLEAN_WORDS = {
    **dict.fromkeys(("yes", "y", "ya", "true", "1"), True),
    **dict.fromkeys(("no", "n", "tidak", "false", "0"), False),
}
PRICE_TYPE_WORDS = {"from": True, "variable": True, "fixed": False, "free": False}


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


def parse_whole_number(text: str, *, error_code: str, maximum: int = MAX_AMOUNT) -> int:
    number_text = THOUSANDS_SPACE.sub("", text)
    match = AMOUNT_PATTERN.fullmatch(number_text)
    if match is None:
        raise RowError(error_code)
    number = int("".join(match.groups("")).replace(".", "").replace(",", ""))
    if number > maximum:
        raise RowError("too_high", maximum=maximum)
    return number


def parse_amount(text: str) -> int:
    return parse_whole_number(CURRENCY_PREFIX.sub("", text), error_code="invalid_amount")


def parse_balance(text: str, *, error_code: str, maximum: int = MAX_AMOUNT) -> int:
    """Accept a negative number, which points and stock can reach and an export then contains."""
    number = parse_whole_number(text.removeprefix("-"), error_code=error_code, maximum=maximum)
    return -number if text.startswith("-") else number


def parse_stock(text: str) -> int:
    number_text = COUNT_UNIT.sub("", text)
    return parse_balance(number_text, error_code="invalid_count", maximum=MAX_STOCK_QUANTITY)


def parse_count(text: str, *, maximum: int = MAX_AMOUNT) -> int:
    return parse_whole_number(COUNT_UNIT.sub("", text), error_code="invalid_count", maximum=maximum)


def parse_named_amounts(text: str, *, amount_field: ImportField) -> dict[str, object]:
    *parts, remainder = NAMED_AMOUNT_END.split(text)
    if remainder:
        raise RowError("invalid_named_amounts")
    return {
        name.strip(): parse_cell(amount_field, amount)
        for name, amount in zip(parts[::2], parts[1::2], strict=True)
    }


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
    """Return the first mobile number in `text`, or else its first number."""
    parts = [PHONE_CELL_MARKUP.sub("", part.strip()) for part in PHONE_LIST_SEPARATOR.split(text)]
    phones = list(filter(None, (normalize_phone(PHONE_LABEL.sub("", part)) for part in parts)))
    if not phones:
        is_truncated = SCIENTIFIC_NOTATION.fullmatch(parts[0])
        raise RowError("truncated_phone" if is_truncated else "invalid_phone")
    return phones[0] if len(phones) == 1 else max(phones, key=is_mobile_phone)


def parse_service_type(text: str) -> ServiceType:
    if text.lower() not in TYPE_BY_WORD:
        raise RowError("invalid_type")
    return TYPE_BY_WORD[text.lower()]


def parse_boolean(text: str, *, error_code: str = "invalid_boolean") -> bool:
    if text.lower() not in BOOLEAN_WORDS:
        raise RowError(error_code)
    return BOOLEAN_WORDS[text.lower()]


def parse_price_type(text: str) -> bool:
    """Return whether the price is open."""
    word = text.lower()
    return PRICE_TYPE_WORDS[word] if word in PRICE_TYPE_WORDS else parse_boolean(text)


parse_named_prices = partial(parse_named_amounts, amount_field=ImportField.PRICE)

CELL_PARSERS: dict[ImportField, Callable[[str], object]] = {
    ImportField.NAME: parse_name,
    ImportField.PHONE: parse_phone,
    ImportField.POINTS_BALANCE: partial(parse_balance, error_code="invalid_points"),
    ImportField.NOTES: str,
    ImportField.VISIT_COUNT: parse_count,
    ImportField.TOTAL_SPENT: parse_amount,
    # A date is read later, once the whole file has shown the order of day and month.
    **dict.fromkeys(DATE_FIELDS, str),
    ImportField.PRICE: parse_amount,
    ImportField.IS_OPEN_PRICE: parse_price_type,
    ImportField.CATEGORY: collapse_whitespace,
    ImportField.TYPE: parse_service_type,
    ImportField.DURATION_MIN: parse_duration,
    ImportField.COMMISSION_PCT: parse_percent,
    ImportField.COMMISSION_AMOUNT: parse_amount,
    ImportField.VARIANT: collapse_whitespace,
    ImportField.COST: parse_amount,
    ImportField.STOCK: parse_stock,
    ImportField.TRACK_STOCK: parse_boolean,
    ImportField.LOW_STOCK_THRESHOLD: partial(parse_count, maximum=MAX_LOW_STOCK_THRESHOLD),
    ImportField.BRANCH_STOCK: partial(parse_named_amounts, amount_field=ImportField.STOCK),
    ImportField.BRANCH_PRICES: parse_named_prices,
    ImportField.BARBER_PRICES: parse_named_prices,
    ImportField.BARBER_COMMISSIONS: parse_named_prices,
    ImportField.ARCHIVED: partial(parse_boolean, error_code="invalid_archived"),
}
MAX_LIST_LENGTH = 20_000
MAX_LENGTHS = {
    ImportField.NOTES: MAX_NOTE_LENGTH,
    ImportField.PHONE: MAX_NOTE_LENGTH,
    ImportField.BRANCH_STOCK: MAX_LIST_LENGTH,
    ImportField.BRANCH_PRICES: MAX_LIST_LENGTH,
    ImportField.BARBER_PRICES: MAX_LIST_LENGTH,
    ImportField.BARBER_COMMISSIONS: MAX_LIST_LENGTH,
}


def parse_cell(field: ImportField, text: str) -> object:
    max_length = MAX_LENGTHS.get(field, MAX_NAME_LENGTH)
    if len(text) > max_length:
        raise RowError("too_long", max_length=max_length)
    if FORMULA_ERROR.fullmatch(text):
        raise RowError("formula_error")
    if CONTROL_CHARACTER.search(text):
        raise RowError("control_character")
    return CELL_PARSERS[field](text)
