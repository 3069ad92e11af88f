"""Turns the rows of a file into the values of services and products."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from functools import partial

from klimis.catalog.models import ServiceType
from klimis.database.bulk import ColumnValues
from klimis.imports.errors import RowError
from klimis.imports.fields import VARIANT_FIELDS, ImportField
from klimis.imports.findings import Findings
from klimis.imports.rows import FieldTexts, MappedBlock, ValidRow, create_excerpt, parse_block
from klimis.imports.vocabulary import DEFAULT_VARIANTS, TYPE_BY_WORD, VARIABLE_PRICES, FileFormat
from klimis.limits import MAX_NAME_LENGTH
from klimis.text import normalize_name

# "mulai 50.000", "50.000+" or "50.000 - 80.000". The one group that matches is the minimum.
MINIMUM_PRICE = re.compile(
    r"(?:mulai(?: dari)?|dari|(?:start(?:s|ing)? )?from) (.{1,20})"
    r"|(.{1,20}?) ?\+{1,2}"
    r"|(.{1,20}000) ?(?:-|\u2013|s/d) ?(?:rp\.? ?)?\d[\d.,]{3,20}",
    re.IGNORECASE,
)
RUPIAH_COMMISSION = re.compile(r"rp|idr|[1-9]\d{0,8}[., ]?\d{3}", re.IGNORECASE)
# Without its third decimal, `12.000` no longer reads as twelve thousand.
THIRD_DECIMAL = re.compile(r"(?<=[.,]\d\d)\d$")
# An average cost has cents.
COST_FRACTION = re.compile(r"(?<=\d{3})[.,]\d\d?$")
# What only the first row of an item with variants states.
INHERITED_FIELDS = (
    ImportField.NAME,
    ImportField.CATEGORY,
    ImportField.TYPE,
    ImportField.TRACK_STOCK,
)


def prepare_variant(texts: FieldTexts, parents: dict[str, FieldTexts]) -> None:
    """A variant without a name belongs to the item with its handle, or else to the item above."""
    handle = texts.pop(ImportField.ITEM_HANDLE, "")
    if variant_parts := [texts.pop(field) for field in VARIANT_FIELDS if field in texts]:
        texts[ImportField.VARIANT] = " / ".join(variant_parts)
    if ImportField.NAME in texts:
        parents[handle] = {field: texts[field] for field in INHERITED_FIELDS if field in texts}
    elif variant_parts and handle in parents:
        texts.update(parents[handle] | texts)
    else:
        raise RowError("missing_name")


def prepare_price(texts: FieldTexts, file_format: FileFormat) -> None:
    text = texts.pop(ImportField.PRICE, "")
    if not text and not file_format.blank_price_is_open:
        raise RowError("missing_price")
    if not text or text.lower() in VARIABLE_PRICES:
        texts[ImportField.IS_OPEN_PRICE] = "yes"
    elif match := MINIMUM_PRICE.fullmatch(text):
        texts[ImportField.IS_OPEN_PRICE] = "yes"
        texts[ImportField.PRICE] = "".join(match.groups(""))
    else:
        texts[ImportField.PRICE] = text


def prepare_texts(
    texts: FieldTexts, file_format: FileFormat, *, parents: dict[str, FieldTexts]
) -> None:
    prepare_variant(texts, parents)
    prepare_price(texts, file_format)
    if RUPIAH_COMMISSION.match(texts.get(ImportField.COMMISSION_PCT, "")):
        texts.setdefault(ImportField.COMMISSION_AMOUNT, texts.pop(ImportField.COMMISSION_PCT))
    if type_text := texts.get(ImportField.TYPE):
        texts[ImportField.TYPE] = file_format.type_codes.get(type_text, type_text)
    if cost := texts.get(ImportField.COST):
        texts[ImportField.COST] = COST_FRACTION.sub("", cost)
    if file_format.has_decimal_counts:
        for field in texts.keys() & {ImportField.STOCK, ImportField.LOW_STOCK_THRESHOLD}:
            texts[field] = THIRD_DECIMAL.sub("", texts[field])


def remove_placeholders(values: ColumnValues, file_format: FileFormat) -> None:
    """Remove the zeros that another product writes where it has no cost or tracks no stock."""
    if file_format.signature and values.get("cost") == 0:
        del values["cost"]
    if file_format.writes_zero_for_no_stock and values.get("stock") == 0:
        del values["stock"]


def infer_type(values: ColumnValues) -> ServiceType | None:
    if values.get("track_stock") or values.get("stock"):
        return ServiceType.PRODUCT
    if values.get("duration_min"):
        return ServiceType.SERVICE
    if category_type := TYPE_BY_WORD.get(values.get("category", "").lower()):
        return category_type
    return ServiceType.PRODUCT if "stock" in values or values.get("cost") else None


def find_header_type(mapped_block: MappedBlock) -> ServiceType | None:
    """Return the type in a header such as "Nama produk"."""
    header = mapped_block.block.headers[mapped_block.column_indexes[ImportField.NAME]]
    return next(filter(None, map(TYPE_BY_WORD.get, header.lower().split())), None)


def append_variants(rows: Sequence[ValidRow], findings: Findings) -> Iterator[ValidRow]:
    row_counts = Counter(normalize_name(row.values["name"]) for row in rows)
    for row in rows:
        name, variant = row.values["name"], row.values.pop("variant", "")
        is_default = variant.lower() in DEFAULT_VARIANTS or variant == name
        if variant and not (is_default and row_counts[normalize_name(name)] == 1):
            name = f"{name} - {variant}"
        if len(name) > MAX_NAME_LENGTH:
            text = create_excerpt(name)
            findings.skip_row(row.number, "too_long", text=text, max_length=MAX_NAME_LENGTH)
        else:
            row.values.update(name=name, normalized_name=normalize_name(name))
            yield row


def parse_items(blocks: Sequence[MappedBlock], findings: Findings) -> list[ValidRow]:
    """A row has `type` only if the file states it, and always an `inferred_type`, or None."""
    # One list headed "Produk" often holds services too. Beside a different header, it does not.
    has_typed_blocks = len(set(map(find_header_type, blocks))) > 1
    rows = []
    for block in blocks:
        block_type = find_header_type(block) if has_typed_blocks else None
        for row in parse_block(block, partial(prepare_texts, parents={}), findings):
            remove_placeholders(row.values, block.file_format)
            row.values["inferred_type"] = block_type or infer_type(row.values)
            rows.append(row)
    return list(append_variants(rows, findings))
