"""Compares the `unit_price` of a sale's lines with the prices that their items have had."""

from datetime import datetime, timedelta

from klimis.catalog.price_history import PriceHistory
from klimis.checkout.errors import PriceMismatchError
from klimis.checkout.references import SaleReferences
from klimis.checkout.schemas import TransactionCreate, TransactionLineCreate
from klimis.checkout.terms import ServiceTerms
from klimis.database.context import RequestContext
from klimis.database.history import list_terms_since
from klimis.transactions.models import TransactionLine

# How long after its replacement an offline device may still sell at a price.
MAX_CACHED_PRICE_AGE = timedelta(days=30)


def validate_prices(
    context: RequestContext,
    values: TransactionCreate,
    references: SaleReferences,
    sold_at: datetime,
) -> None:
    for line in values.lines:
        if not is_price_accepted(context, line, references, since=sold_at - MAX_CACHED_PRICE_AGE):
            service_name = references.services[line.service_id].name
            raise PriceMismatchError(service_name=service_name, unit_price=line.unit_price)


def is_price_accepted(
    context: RequestContext,
    line: TransactionLineCreate,
    references: SaleReferences,
    *,
    since: datetime,
) -> bool:
    history = references.price_histories[line.service_id]
    barber_prices = history.list_prices_since(since, barber_id=line.barber_id)
    # A phone with release 1.0 charges these for every barber.
    general_prices = history.list_prices_since(since, barber_id=None)
    if line.unit_price in barber_prices | general_prices:
        return True
    versions = list_terms_since(context, references.services[line.service_id], ServiceTerms, since)
    return line.unit_price > min(barber_prices) and any(terms.is_open_price for terms in versions)


def find_missed_price(
    line: TransactionLine, history: PriceHistory, *, is_open_price: bool
) -> int | None:
    """Return the price that `line` should have had, if that is another one.

    A price that took effect after the sale is no mistake: the device's clock was slow.
    """
    prices = history.list_prices_since(line.created_at, barber_id=line.barber_id)
    is_current = line.unit_price >= min(prices) if is_open_price else line.unit_price in prices
    return None if is_current else history.get_price(line.created_at, barber_id=line.barber_id)
