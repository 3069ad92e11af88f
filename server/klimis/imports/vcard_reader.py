import re
from io import StringIO

import vobject
from vobject.base import Component

from klimis.errors import ApiError
from klimis.imports.errors import TooManyRowsError
from klimis.imports.findings import Findings
from klimis.imports.table import Row
from klimis.limits import MAX_IMPORT_ROW_COUNT

CARD_START = re.compile(r"^(?=BEGIN:VCARD)", re.IGNORECASE | re.MULTILINE)
VCARD_HEADERS = ("Name", "Phone", "Notes")


def is_vcard_file(text: str) -> bool:
    return CARD_START.match(text.lstrip()) is not None


def list_values(card: Component, property_name: str) -> list[str]:
    """An organization's value is a list of its units."""
    values = (line.value for line in card.lines() if line.name == property_name)
    return [
        (" ".join(value) if isinstance(value, list) else str(value)).strip() for value in values
    ]


def list_card_cells(card: Component) -> tuple[str, ...]:
    names = [*list_values(card, "FN"), *list_values(card, "N"), *list_values(card, "ORG")]
    return (
        next(filter(None, names), ""),
        " / ".join(list_values(card, "TEL")),
        "\n".join(list_values(card, "NOTE")),
    )


def read_vcard_rows(text: str, findings: Findings) -> list[Row]:
    """Return a row per card. Each is parsed alone, so a corrupt card affects no other."""
    # vobject would read a line of spaces as the continuation of the previous one.
    lines = (line if line.strip() else "\n" for line in StringIO(text, newline=None))
    card_texts = CARD_START.split("".join(lines).lstrip())[1:]
    if len(card_texts) > MAX_IMPORT_ROW_COUNT:
        raise TooManyRowsError(max_row_count=MAX_IMPORT_ROW_COUNT)
    rows = []
    for number, card_text in enumerate(card_texts, start=1):
        try:
            rows.append(Row(number, list_card_cells(vobject.readOne(card_text, allowQP=True))))
        except (ApiError, MemoryError):
            raise
        except Exception:  # vobject passes on the errors of each codec that it calls.
            findings.skip_row(number, "unreadable_card")
    return rows
