"""Loads `vocabulary.toml`, and looks headers up in it."""

import re
import tomllib
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from functools import lru_cache
from pathlib import Path

from klimis.catalog.models import ServiceType
from klimis.imports.fields import FIELDS_BY_TYPE, ImportField, ImportType
from klimis.limits import MAX_NAME_LENGTH
from klimis.text import normalize_name

# A qualifier, as in "Price [Kemang]" or "Durasi (menit)", then spaces and punctuation.
IGNORED_HEADER_TEXT = re.compile(r"[(\[].*|[\W_]")


@dataclass(frozen=True)
class FileFormat:
    """How one product's exports differ from a hand-made sheet."""

    signature: Sequence[str] = ()
    headers: dict[str, list[str]] = field(default_factory=dict)
    type_codes: dict[str, str] = field(default_factory=dict)
    blank_price_is_open: bool = False
    writes_zero_for_no_stock: bool = False
    # Stock and points have a decimal fraction, so `12.000` is 12.
    has_decimal_counts: bool = False
    has_instruction_row: bool = False


@lru_cache(maxsize=1024)
def normalize_header(header: str) -> str:
    return IGNORED_HEADER_TEXT.sub("", normalize_name(header[:MAX_NAME_LENGTH]))


VOCABULARY = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))

DEFAULT_VARIANTS = frozenset[str](VOCABULARY["default_variants"])
VARIABLE_PRICES = frozenset[str](VOCABULARY["variable_prices"])
FAMILY_WORDS = frozenset[str](VOCABULARY["family_words"])
SHEET_WORDS: dict[str, list[str]] = VOCABULARY["sheet_words"]
TYPE_BY_WORD: dict[str, ServiceType] = {
    word: ServiceType(name) for name, words in VOCABULARY["type_words"].items() for word in words
}

PLAIN_FORMAT = FileFormat(headers=VOCABULARY["headers"])
PRODUCT_FORMATS = [FileFormat(**settings) for settings in VOCABULARY["formats"].values()]
KNOWN_HEADERS = [
    (header, ImportField(name))
    for file_format in (PLAIN_FORMAT, *PRODUCT_FORMATS)
    for name, headers in file_format.headers.items()
    for header in headers
]
FIELD_BY_KEY = {normalize_header(header): import_field for header, import_field in KNOWN_HEADERS}
KEY_PREFIXES = [normalize_header(header) for header, _ in KNOWN_HEADERS if header.endswith("*")]


def get_header_key(header: str) -> str:
    """Return the key under which `FIELD_BY_KEY` has `header`, if it has it."""
    key = normalize_header(header)
    return next(filter(key.startswith, KEY_PREFIXES), key)


def list_named_fields(cells: Iterable[str], import_type: ImportType) -> set[ImportField]:
    fields = (FIELD_BY_KEY.get(get_header_key(cell)) for cell in cells if cell)
    return set(filter(None, fields)).intersection(FIELDS_BY_TYPE[import_type])


def score_header(cells: Sequence[str], import_type: ImportType) -> tuple[int, int]:
    """Rank a row as a header: first by the fields that it names, then by its filled cells."""
    return len(list_named_fields(cells, import_type)), sum(1 for cell in cells if cell)


def detect_format(headers: Iterable[str]) -> FileFormat:
    keys = set(map(normalize_header, headers))
    for file_format in PRODUCT_FORMATS:
        if file_format.signature and keys.issuperset(map(normalize_header, file_format.signature)):
            return file_format
    return PLAIN_FORMAT
