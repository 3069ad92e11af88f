"""Turns a search text into a condition that can use an index.

The app's `saleSearch.js` has the same rules, and both run `test-cases/search-cases.json`.

Under row-level security, PostgreSQL applies only leakproof operators through an index. LIKE is
not leakproof, so a reference becomes a range of `client_id` and a number a `receipt_sequence`.
"""

import re
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_

from klimis.transactions.models import REFERENCE_LENGTH, Transaction

UUID_HEX_LENGTH = 32
MIN_REFERENCE_PREFIX_LENGTH = 4

RECEIPT_NUMBER = re.compile(r"[A-Z0-9]+-(?P<date>[0-9]{8})(-(?P<suffix>[0-9A-F]*))?")
SEQUENCE = re.compile(r"[0-9]{1,12}")
REFERENCE_PREFIX = re.compile(rf"[0-9A-F]{{{MIN_REFERENCE_PREFIX_LENGTH},{REFERENCE_LENGTH}}}")


def match_sequence(text: str) -> ColumnElement[bool]:
    return Transaction.receipt_sequence == int(text) if SEQUENCE.fullmatch(text) else false()


def match_reference(text: str) -> ColumnElement[bool]:
    is_short_number = text.isdigit() and len(text) < REFERENCE_LENGTH
    if is_short_number or not REFERENCE_PREFIX.fullmatch(text):
        return false()
    return Transaction.client_id.between(
        UUID(text.ljust(UUID_HEX_LENGTH, "0")), UUID(text.ljust(UUID_HEX_LENGTH, "F"))
    )


def match_business_date(text: str) -> ColumnElement[bool]:
    try:
        return Transaction.business_date == date.fromisoformat(text)
    except ValueError:
        return false()


def build_search_condition(search_text: str) -> ColumnElement[bool]:
    """Match `B1-20250301-0007`, `B1-20250301-9F3A11C2`, `B1-20250301`, `7` or `9F3A11C2`."""
    text = search_text.strip().removeprefix("#").upper()
    receipt_number = RECEIPT_NUMBER.fullmatch(text)
    if receipt_number is None:
        return or_(match_sequence(text), match_reference(text))

    suffix = receipt_number["suffix"]
    if not suffix:
        return and_(
            match_business_date(receipt_number["date"]), Transaction.receipt_no.startswith(text)
        )
    # A provisional number matches by its reference alone: the server may have replaced its date.
    return or_(
        and_(match_sequence(suffix), Transaction.receipt_no == text), match_reference(suffix)
    )
