"""The voided sales behind a deduction, as far as their barber may see them."""

from collections import Counter, defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, text

from klimis.cash_movements.models import CashCategory
from klimis.database.context import RequestContext
from klimis.payroll.schemas import VoidedLineRead, VoidedSaleRead
from klimis.payroll.unsettled_rows import EarningModel, filter_payouts, filter_voided_after_payment
from klimis.transactions.earnings import Tip
from klimis.transactions.models import TransactionLine

SALE_QUERY = text("SELECT * FROM describe_voided_sales(:ids) ORDER BY created_at DESC, id")


def match_voided_earnings(
    model: EarningModel, *, staff_id: UUID, payslip_id: UUID | None, wage_dates: set[date]
) -> ColumnElement[bool]:
    """Match what a payslip had paid, and the earnings of dates that the drawer had paid."""
    is_reversed = filter_voided_after_payment(model, staff_id).match_rows(payslip_id)
    if not wage_dates:
        return is_reversed
    is_on_wage_date = and_(
        model.barber_id == staff_id,
        model.business_date.in_(wage_dates),
        model.voided,
        model.payslip_id.is_(None),
    )
    return or_(is_reversed, is_on_wage_date)


def list_voided_sales(
    context: RequestContext, *, staff_id: UUID, payslip_id: UUID | None
) -> list[VoidedSaleRead]:
    """Return those of the paid payslip `payslip_id`, or with None those of the next payslip."""
    session = context.session
    wage_payouts = filter_payouts(CashCategory.WAGE_PAYOUT, staff_id)
    wage_dates = set(session.scalars(wage_payouts.select_dates(payslip_id)))
    is_voided_line, is_voided_tip = (
        match_voided_earnings(
            model, staff_id=staff_id, payslip_id=payslip_id, wage_dates=wage_dates
        )
        for model in (TransactionLine, Tip)
    )
    lines: dict[UUID, list[VoidedLineRead]] = defaultdict(list)
    line_query = select(TransactionLine).where(is_voided_line).order_by(TransactionLine.line_index)
    for line in session.scalars(line_query):
        lines[line.transaction_id].append(VoidedLineRead.model_validate(line))
    tip_query = select(Tip).where(is_voided_tip)
    tips = Counter({tip.transaction_id: tip.amount for tip in session.scalars(tip_query)})
    if not lines and not tips:
        return []
    return [
        VoidedSaleRead(**sale._asdict(), lines=lines[sale.id], tip_amount=tips[sale.id])
        for sale in session.execute(SALE_QUERY, {"ids": [*lines, *tips]})
    ]
