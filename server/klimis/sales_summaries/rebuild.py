"""Recomputes the summaries from the sales. Sessions here belong to the tables' owner."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, insert, select, union
from sqlalchemy.orm import Session, lazyload, sessionmaker, subqueryload

from klimis.database.changes import lock_business
from klimis.sales_summaries.contributions import list_contributions
from klimis.sales_summaries.models import SUMMARY_MODELS
from klimis.sales_summaries.service import sum_contributions
from klimis.transactions.models import Transaction
from klimis.transactions.refunds import Refund


def rebuild_summaries(session_factory: sessionmaker[Session], *, business_id: UUID) -> int:
    """Rebuild one date per transaction, so that sales continue. Return the number of dates."""
    with session_factory() as session:
        business_dates = list_business_dates(session, business_id=business_id)
    for business_date in business_dates:
        with session_factory.begin() as session:
            lock_business(session, business_id, notify_everybody=False)
            rebuild_date(session, business_id=business_id, business_date=business_date)
    return len(business_dates)


def list_business_dates(session: Session, *, business_id: UUID) -> list[date]:
    """Return the dates that have a sale, a refund or a summary row."""
    queries = [
        select(model.business_date).filter_by(business_id=business_id)
        for model in (Transaction, Refund, *SUMMARY_MODELS)
    ]
    return sorted(session.scalars(union(*queries)))


def rebuild_date(session: Session, *, business_id: UUID, business_date: date) -> None:
    date_key = {"business_id": business_id, "business_date": business_date}
    refunded_ids = select(Refund.transaction_id).filter_by(**date_key)
    # The default loader lists every sale's key, which PostgreSQL plans slowly for a whole date.
    loaders = map(subqueryload, (Transaction.lines, Transaction.payments, Transaction.refunds))
    query = (
        select(Transaction)
        .filter_by(business_id=business_id)
        .options(*loaders, lazyload(Transaction.corrections))
    )
    sales = {
        *session.scalars(query.filter_by(business_date=business_date)),
        *session.scalars(query.where(Transaction.id.in_(refunded_ids))),
    }
    contributions = [
        contribution
        for sale in sales
        for contribution in list_contributions(sale)
        if contribution.key["business_date"] == business_date
    ]
    for model in SUMMARY_MODELS:
        session.execute(delete(model).filter_by(**date_key))
        if rows := sum_contributions(model, contributions):
            session.execute(insert(model), rows)
