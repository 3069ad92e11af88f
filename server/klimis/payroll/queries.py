"""One person's earnings. Callers first pass the requested id through `get_payee`."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashMovement
from klimis.cash_movements.service import PAYOUT_CATEGORIES
from klimis.database.context import RequestContext
from klimis.errors import ForbiddenError
from klimis.pagination import ItemT, Page, PageRequest, SortColumns, fetch_page
from klimis.payroll.models import Advance, PayCorrection
from klimis.payroll.schemas import AdvanceRead, PayCorrectionRead, PayoutRead, TipRead
from klimis.staff.models import Staff
from klimis.transactions.earnings import Tip
from klimis.transactions.models import TransactionLine
from klimis.transactions.refunds import RefundLine

HistoryModel = type[TransactionLine | RefundLine | Tip | CashMovement | Advance]


def get_payee(context: RequestContext, *, staff_id: UUID) -> Staff:
    """Return the staff member, if the caller is that person or an Admin.

    Policies alone are not enough, since a cashier can read the sales and payouts they recorded.
    """
    staff = context.get_record(Staff, staff_id)
    if not context.caller.is_admin and staff.id != context.caller.staff_id:
        raise ForbiddenError
    return staff


def list_sort_columns(model: HistoryModel) -> SortColumns:
    return [model.business_date, model.created_at, model.id]


def fetch_newest_page(
    context: RequestContext,
    model: HistoryModel,
    condition: ColumnElement[bool],
    *,
    schema: type[ItemT],
    page: PageRequest,
) -> Page[ItemT]:
    return fetch_page(
        context.session,
        select(model).where(condition),
        page=page,
        schema=schema,
        sort_columns=list_sort_columns(model),
        descending=True,
    )


def list_tips(context: RequestContext, *, payee: Staff, page: PageRequest) -> Page[TipRead]:
    condition = and_(Tip.barber_id == payee.id, ~Tip.voided)
    return fetch_newest_page(context, Tip, condition, schema=TipRead, page=page)


def list_payouts(context: RequestContext, *, payee: Staff, page: PageRequest) -> Page[PayoutRead]:
    condition = and_(
        CashMovement.staff_id == payee.id,
        CashMovement.category.in_(PAYOUT_CATEGORIES),
        IS_MOVEMENT_COUNTED,
    )
    return fetch_newest_page(context, CashMovement, condition, schema=PayoutRead, page=page)


def list_pay_corrections(
    context: RequestContext, *, payee: Staff, page: PageRequest
) -> Page[PayCorrectionRead]:
    return fetch_page(
        context.session,
        select(PayCorrection).filter_by(staff_id=payee.id),
        page=page,
        schema=PayCorrectionRead,
        sort_columns=[PayCorrection.created_at, PayCorrection.id],
        descending=True,
    )


def list_advances(context: RequestContext, *, payee: Staff, page: PageRequest) -> Page[AdvanceRead]:
    condition = Advance.staff_id == payee.id
    return fetch_newest_page(context, Advance, condition, schema=AdvanceRead, page=page)
