"""Turns a search text into a condition that can use an index.

The app's `saleSearch.js` has the same rules, and both run `test-cases/search-cases.json`.

Under row-level security, PostgreSQL applies only leakproof operators through an index. LIKE is
not leakproof, so a reference becomes a range of `client_id`, a name a list of `customer_id`, and
a number the conditions of `number_search.py`.
"""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, or_, select

from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.text import normalize_name
from klimis.transactions.models import REFERENCE_LENGTH, Transaction
from klimis.transactions.number_search import match_digits, match_number_part

UUID_HEX_LENGTH = 32
MIN_REFERENCE_PREFIX_LENGTH = 4
MAX_LISTED_CUSTOMER_COUNT = 1_000

COUNTER = re.compile(r"[0-9]{1,12}")
NUMBER_PART = re.compile(r"(?=.*[0-9])(?=.*-)[A-Z0-9-]{4,}")
REFERENCE_PREFIX = re.compile(rf"[0-9A-F]{{{MIN_REFERENCE_PREFIX_LENGTH},{REFERENCE_LENGTH}}}")
DASH = re.compile(r"[\u2010-\u2015]")
WORD = re.compile(r"[^\W_]+")


def match_reference(text: str) -> ColumnElement[bool]:
    is_short_number = text.isdigit() and len(text) < REFERENCE_LENGTH
    if is_short_number or not REFERENCE_PREFIX.fullmatch(text):
        return false()
    return Transaction.client_id.between(
        UUID(text.ljust(UUID_HEX_LENGTH, "0")), UUID(text.ljust(UUID_HEX_LENGTH, "F"))
    )


def match_customer_name(context: RequestContext, text: str) -> ColumnElement[bool]:
    """Match the sales of the customers whose current name contains every word of `text`."""
    words = WORD.findall(normalize_name(text))
    if not words:
        return false()
    name = func.replace(func.replace(Customer.normalized_name, "'", ""), "\u2019", "")
    query = select(Customer.id).where(Customer.has_sales, *(name.contains(word) for word in words))
    customer_ids = context.session.scalars(query.limit(MAX_LISTED_CUSTOMER_COUNT + 1)).all()
    if len(customer_ids) <= MAX_LISTED_CUSTOMER_COUNT:
        return Transaction.customer_id.in_(customer_ids)
    # With a common name, the newest sales soon fill a page. IS TRUE keeps PostgreSQL from making
    # this a join, which would read and sort every sale of these customers.
    return Transaction.customer_id.in_(query).is_(True)


def build_search_condition(context: RequestContext, search_text: str) -> ColumnElement[bool]:
    """Match a receipt number or part of one, a provisional number, a reference or a customer."""
    text = DASH.sub("-", search_text.strip().removeprefix("#")).upper()
    if COUNTER.fullmatch(text):
        return or_(match_digits(context, text), match_reference(text))
    if not NUMBER_PART.fullmatch(text):
        return or_(match_reference(text), match_customer_name(context, text))
    # A provisional number matches by its reference alone: the server may have replaced its date.
    return or_(match_number_part(context, text), match_reference(text.rpartition("-")[2]))
