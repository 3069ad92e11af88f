from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, tuple_

from klimis.branches.dates import list_branch_dates
from klimis.branches.history_filter import HistoryFilter, apply_history_filter
from klimis.database.context import RequestContext
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.shifts.models import Shift, ShiftStatus
from klimis.transactions.filters import SaleFilter, generate_conditions
from klimis.transactions.models import Transaction
from klimis.transactions.schemas import TransactionRead


def find_sale(context: RequestContext, *, client_id: UUID) -> Transaction | None:
    return context.session.scalar(select(Transaction).where(Transaction.client_id == client_id))


def build_cashier_condition(context: RequestContext) -> ColumnElement[bool]:
    """Match today's sales in the caller's branches, and those of the open shifts they read."""
    branch_dates = list_branch_dates(context)
    open_shift_ids = context.session.scalars(
        select(Shift.id).filter_by(status=ShiftStatus.OPEN)
    ).all()
    is_in_open_shift = Transaction.shift_id.in_(open_shift_ids)
    is_today = tuple_(Transaction.branch_id, Transaction.business_date).in_(branch_dates.items())

    # The list of dates is redundant, but keeps the index scan from reading earlier history.
    open_shift_dates = context.session.scalars(
        select(Transaction.business_date).where(is_in_open_shift).distinct()
    )
    dates = [*branch_dates.values(), *open_shift_dates]
    return and_(Transaction.business_date.in_(dates), or_(is_today, is_in_open_shift))


def list_transactions(
    context: RequestContext,
    *,
    history_filter: HistoryFilter,
    sale_filter: SaleFilter,
    page: PageRequest,
) -> Page[TransactionRead]:
    """Return the matching sales, newest first."""
    query = apply_history_filter(context, select(Transaction), history_filter)
    if history_filter.branch_id:
        context.caller.require_branch(history_filter.branch_id)
    if not context.caller.is_admin:
        query = query.where(build_cashier_condition(context))
    query = query.where(*generate_conditions(context, sale_filter))
    return fetch_page(
        context.session,
        query,
        page=page,
        schema=TransactionRead,
        sort_columns=[Transaction.business_date, Transaction.created_at, Transaction.id],
        descending=True,
    )
