"""The fields that a file can supply, and the headers under which each is detected."""

import re
from collections.abc import Collection, Sequence
from enum import StrEnum, auto

from klimis.limits import MAX_NAME_LENGTH
from klimis.text import normalize_name


class ImportField(StrEnum):
    """Each value but the two name parts is also the name of the column that stores it."""

    NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    PHONE = auto()
    POINTS_BALANCE = auto()
    NOTES = auto()
    PRICE = auto()
    CATEGORY = auto()
    TYPE = auto()
    DURATION_MIN = auto()
    COMMISSION_PCT = auto()
    ARCHIVED = auto()


ColumnIndexes = dict[ImportField, int]

REQUIRED_FIELDS = frozenset({ImportField.NAME, ImportField.PRICE})

# Comma-separated, in order of preference.
HEADER_SYNONYMS = {
    ImportField.NAME: """
        customer name, nama pelanggan, nama customer, nama member, nama konsumen, client name,
        service name, nama layanan, nama jasa, item name, nama item, product name, nama produk,
        nama barang, full name, nama lengkap, name, nama, display name, first name, given name,
        nama depan, customer, pelanggan, client, service, layanan, product, produk, item, menu,
        jenis layanan
    """,
    ImportField.MIDDLE_NAME: "middle name, additional name, nama tengah",
    ImportField.LAST_NAME: "last name, family name, surname, nama belakang",
    ImportField.PHONE: """
        whatsapp, no whatsapp, nomor whatsapp, wa, no wa, nomor wa, no hp wa, hp wa, no hp,
        nomor hp, hp, handphone, no handphone, nomor handphone, ponsel, nomor ponsel, mobile,
        mobile phone, mobile number, phone, phone number, phone no, customer phone, phone 1 value,
        telephone, telepon, no telepon, nomor telepon, telp, no telp, no tlp, kontak
    """,
    ImportField.POINTS_BALANCE: """
        points balance, point balance, saldo poin, sisa poin, points, point, poin, loyalty points,
        total points, total poin, jumlah poin
    """,
    ImportField.NOTES: "haircut notes, catatan potongan, notes, note, catatan, keterangan",
    ImportField.PRICE: """
        selling price, retail price, harga jual, price, harga, unit price, harga satuan,
        base price, basic price, default price, tarif
    """,
    ImportField.CATEGORY: "category, kategori, category name, nama kategori",
    ImportField.TYPE: "type, item type, tipe, jenis",
    ImportField.DURATION_MIN: """
        duration, duration min, duration minutes, minutes, durasi, durasi menit, menit
    """,
    ImportField.COMMISSION_PCT: """
        commission, commission pct, commission percent, commission rate, komisi, persen komisi
    """,
    ImportField.ARCHIVED: "archived, diarsipkan, arsip",
}

# A qualifier, as in "Price [Kemang]" or "Durasi (menit)", then spaces and punctuation.
IGNORED_HEADER_TEXT = re.compile(r"[(\[].*|[\W_]")


def normalize_header(header: str) -> str:
    return IGNORED_HEADER_TEXT.sub("", normalize_name(header[:MAX_NAME_LENGTH]))


FIELD_BY_HEADER = {
    normalize_header(synonym): field
    for field, synonyms in HEADER_SYNONYMS.items()
    for synonym in synonyms.split(",")
}


def score_header(cells: Sequence[str], fields: Collection[ImportField]) -> tuple[int, int]:
    """Rank a row as a header: first by the fields that it names, then by its filled cells."""
    named_fields = {FIELD_BY_HEADER.get(normalize_header(cell)) for cell in cells}
    return len(named_fields.intersection(fields)), sum(1 for cell in cells if cell)


def detect_columns(headers: Sequence[str], fields: Collection[ImportField]) -> ColumnIndexes:
    """Find each field's column. The user settles a tie for a required field, such as two prices."""
    normalized_headers = [normalize_header(header) for header in headers]
    preferred_headers: dict[ImportField, str] = {}
    for header, field in FIELD_BY_HEADER.items():
        if field in fields and header in normalized_headers:
            preferred_headers.setdefault(field, header)
    return {
        field: normalized_headers.index(header)
        for field, header in preferred_headers.items()
        if field not in REQUIRED_FIELDS or normalized_headers.count(header) == 1
    }
