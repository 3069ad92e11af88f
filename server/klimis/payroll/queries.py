"""One person's earnings. Callers first pass the requested id through `get_payee`."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from klimis.cash_movements.models import CashMovement
from klimis.cash_movements.service import PAYOUT_CATEGORIES
from klimis.database.context import RequestContext
from klimis.errors import ForbiddenError
from klimis.pagination import ItemT, Page, PageRequest, fetch_page
from klimis.payroll.models import Payslip, PayslipStatus
from klimis.payroll.periods import ALL_TIME, Period
from klimis.payroll.rates import get_pay_rates
from klimis.payroll.schemas import (
    CommissionDayRead,
    CommissionLineRead,
    CommissionSummaryRead,
    PayoutRead,
    PaySummaryRead,
    TipRead,
)
from klimis.payroll.service import find_draft_id
from klimis.payroll.settlement import sum_unsettled_amounts
from klimis.staff.models import Staff
from klimis.transactions.earnings import Tip
from klimis.transactions.models import TransactionLine


def get_payee(context: RequestContext, *, staff_id: UUID) -> Staff:
    """Return the staff member, if the caller is that person or an Admin.

    Policies alone are not enough, since a cashier can read the sales and payouts they recorded.
    """
    staff = context.get_record(Staff, staff_id)
    if not context.caller.is_admin and staff.id != context.caller.staff_id:
        raise ForbiddenError
    return staff


def build_line_condition(payee: Staff, period: Period) -> ColumnElement[bool]:
    return and_(
        TransactionLine.barber_id == payee.id,
        TransactionLine.business_date.between(period.first_date, period.last_date),
        ~TransactionLine.voided,
    )


def summarize_commission(
    context: RequestContext, *, payee: Staff, period: Period
) -> CommissionSummaryRead:
    query = (
        select(
            TransactionLine.business_date,
            func.sum(TransactionLine.commission_amount).label("amount"),
            func.sum(TransactionLine.qty).label("item_count"),
        )
        .where(build_line_condition(payee, period))
        .group_by(TransactionLine.business_date)
        .order_by(TransactionLine.business_date)
    )
    days = [CommissionDayRead.model_validate(row) for row in context.session.execute(query)]
    return CommissionSummaryRead(
        amount=sum(day.amount for day in days),
        item_count=sum(day.item_count for day in days),
        days=days,
    )


def fetch_newest_page(
    context: RequestContext,
    model: type[TransactionLine | Tip | CashMovement],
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
        sort_columns=[model.business_date, model.created_at, model.id],
        descending=True,
    )


def list_commission_lines(
    context: RequestContext, *, payee: Staff, period: Period, page: PageRequest
) -> Page[CommissionLineRead]:
    condition = build_line_condition(payee, period)
    return fetch_newest_page(
        context, TransactionLine, condition, schema=CommissionLineRead, page=page
    )


def list_tips(context: RequestContext, *, payee: Staff, page: PageRequest) -> Page[TipRead]:
    condition = and_(Tip.barber_id == payee.id, ~Tip.voided)
    return fetch_newest_page(context, Tip, condition, schema=TipRead, page=page)


def list_payouts(context: RequestContext, *, payee: Staff, page: PageRequest) -> Page[PayoutRead]:
    condition = and_(
        CashMovement.staff_id == payee.id, CashMovement.category.in_(PAYOUT_CATEGORIES)
    )
    return fetch_newest_page(context, CashMovement, condition, schema=PayoutRead, page=page)


def summarize_pay(context: RequestContext, *, payee: Staff) -> PaySummaryRead:
    unsettled = sum_unsettled_amounts(context, staff_id=payee.id, period=ALL_TIME)
    paid_through_query = select(func.max(Payslip.period_to)).filter_by(
        staff_id=payee.id, status=PayslipStatus.PAID
    )
    return PaySummaryRead(
        commission_balance=unsettled.commission_balance,
        tip_balance=unsettled.tip_balance,
        advance_balance=unsettled.advance_balance,
        net_balance=unsettled.net_balance,
        rates=get_pay_rates(context, staff_id=payee.id),
        paid_through=context.session.scalar(paid_through_query),
        draft_id=find_draft_id(context, staff_id=payee.id),
    )
