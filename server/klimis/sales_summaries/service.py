"""Keeps the summaries in step with a sale, in the transaction that records or changes it."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Any

from pydantic_core import to_json
from sqlalchemy import text

from klimis.database.context import RequestContext
from klimis.sales_summaries.contributions import Contribution, list_contributions
from klimis.sales_summaries.models import SUMMARY_MODELS, SummaryModel
from klimis.transactions.models import Transaction

ADD_STATEMENT = text("SELECT add_to_sales_summaries(:rows_by_table)")


def add_sale_to_summaries(context: RequestContext, sale: Transaction) -> None:
    write_contributions(context, list_contributions(sale))


@contextmanager
def update_summaries(context: RequestContext, sale: Transaction) -> Iterator[None]:
    """Replace what `sale` contributed before the block with what it contributes after it."""
    reversals = [contribution.negate_amounts() for contribution in list_contributions(sale)]
    yield
    write_contributions(context, reversals + list_contributions(sale))


def write_contributions(context: RequestContext, contributions: list[Contribution]) -> None:
    """Add through a SECURITY DEFINER function, since a cashier cannot read the summaries."""
    rows_by_table = {
        model.__tablename__: sum_contributions(model, contributions) for model in SUMMARY_MODELS
    }
    context.session.execute(ADD_STATEMENT, {"rows_by_table": to_json(rows_by_table).decode()})


def sum_contributions(
    model: type[SummaryModel], contributions: Iterable[Contribution]
) -> list[dict[str, Any]]:
    """Return one complete row of `model` per key. A column without a contribution is 0."""
    empty_row: dict[str, Any] = dict.fromkeys(model.__table__.columns.keys(), 0)
    rows: dict[tuple[object, ...], dict[str, Any]] = {}
    for contribution in contributions:
        if contribution.model is model:
            row = rows.setdefault(tuple(contribution.key.values()), empty_row | contribution.key)
            for column_name, amount in contribution.amounts.items():
                row[column_name] += amount
    return list(rows.values())
