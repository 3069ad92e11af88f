from collections import Counter
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    bindparam,
    func,
    literal,
    select,
    true,
    union_all,
)

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashDirection, CashMovement
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift
from klimis.shifts.schemas import CashierTotalRead, CommissionTotalRead, ShiftSummaryRead
from klimis.shifts.separated_shifts import get_openings
from klimis.staff.models import Staff
from klimis.transactions.models import IS_PAID, Transaction, TransactionLine
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose
from klimis.transactions.refunds import IS_REFUND_PAID, Refund, RefundLine


def update_adjusted_summary(context: RequestContext, shift: Shift) -> None:
    """Call after each change to the opening, sales, cash movements or count of `shift`."""
    if shift.is_closed:
        summary = calculate_summary(context, shift=shift, counted_cash=shift.latest_counted_cash)
        shift.adjusted_summary = summary.model_dump(mode="json")


def calculate_summary(
    context: RequestContext,
    *,
    shift: Shift,
    counted_cash: int | None,
    since: datetime | None = None,
) -> ShiftSummaryRead:
    """Sum the sales, refunds and cash movements that `shift` has now.

    With `since`, the time of one of its merged openings, sum as if `shift` had begun with that.
    """
    count_query = select(func.count()).where(
        Transaction.shift_id == shift.id, IS_PAID, match_since(since, Transaction.created_at)
    )
    payments, payment_cash = sum_payments(context, shift, since)
    refunds, tips = payments[PaymentPurpose.REFUND], payments[PaymentPurpose.TIP]
    sales = payments[PaymentPurpose.SALE]
    sales.update(refunds)
    movements, movement_cash = sum_cash_movements(context, shift, since)
    opening_cash = get_openings(shift)[since] if since else shift.opening_cash
    expected_cash = opening_cash + payment_cash + movement_cash
    return ShiftSummaryRead(
        transaction_count=context.session.scalars(count_query).one(),
        sales_total=sales.total(),
        cash_total=sales[PaymentMethod.CASH],
        transfer_total=sales[PaymentMethod.TRANSFER],
        qris_total=sales[PaymentMethod.QRIS],
        refund_total=-refunds.total(),
        cash_refund_total=-refunds[PaymentMethod.CASH],
        voided_sale_cash=payments[PaymentPurpose.VOIDED_SALE][PaymentMethod.CASH],
        tip_total=tips.total(),
        cash_tip_total=tips[PaymentMethod.CASH],
        cash_in_total=movements[CashDirection.IN],
        cash_out_total=movements[CashDirection.OUT],
        expected_cash=expected_cash,
        cash_difference=None if counted_cash is None else counted_cash - expected_cash,
        commissions=sum_commissions(context, shift, since),
        cashier_sales=sum_cashier_sales(context, shift, since) if shift.is_shared else [],
    )


def match_since(since: datetime | None, time: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    return time >= since if since else true()


def match_until_count(shift: Shift, moved_at: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    """Match what the drawer should have held at its count, or should hold now if it has none."""
    return moved_at <= shift.counted_at if shift.counted_at else true()


def sum_payments(
    context: RequestContext, shift: Shift, since: datetime | None
) -> tuple[dict[PaymentPurpose, Counter[PaymentMethod]], int]:
    """Return the totals, and what the payments add to the expected cash."""
    amount = func.sum(Payment.amount)
    amount_until_count = amount.filter(match_until_count(shift, Payment.moved_at))
    query = (
        select(Payment.purpose, Payment.method, amount, amount_until_count)
        .where(Payment.shift_id == shift.id, match_since(since, Payment.moved_at))
        .group_by(Payment.purpose, Payment.method)
    )
    totals = {purpose: Counter[PaymentMethod]() for purpose in PaymentPurpose}
    expected_cash = 0
    for purpose, method, total, total_until_count in context.session.execute(query):
        totals[purpose][method] = total
        if method is PaymentMethod.CASH:
            expected_cash += total_until_count or 0
    return totals, expected_cash


def sum_cash_movements(
    context: RequestContext, shift: Shift, since: datetime | None
) -> tuple[Counter[CashDirection], int]:
    """Return the totals, and what the movements add to the expected cash."""
    amount = func.sum(CashMovement.amount)
    amount_until_count = amount.filter(match_until_count(shift, CashMovement.created_at))
    query = (
        select(CashMovement.direction, amount, amount_until_count)
        .where(CashMovement.shift_id == shift.id, IS_MOVEMENT_COUNTED)
        .where(match_since(since, CashMovement.created_at))
        .group_by(CashMovement.direction)
    )
    totals, totals_until_count = Counter[CashDirection](), Counter[CashDirection]()
    for direction, total, total_until_count in context.session.execute(query):
        totals[direction] = total
        totals_until_count[direction] = total_until_count or 0
    return totals, totals_until_count[CashDirection.IN] - totals_until_count[CashDirection.OUT]


@lru_cache(maxsize=8)
def select_commissions(since: datetime | None) -> Select[UUID | None, str, int]:
    """Cached, since building this statement takes longer than running it."""
    sold = (
        select(TransactionLine.barber_id, TransactionLine.commission_amount)
        .join_from(Transaction, Transaction.lines)
        .where(Transaction.shift_id == bindparam("shift_id"), IS_PAID)
        .where(match_since(since, Transaction.created_at))
    )
    refunded = (
        select(RefundLine.barber_id, -RefundLine.commission_amount)
        .join_from(Refund, Refund.lines)
        .where(Refund.shift_id == bindparam("shift_id"), IS_REFUND_PAID)
        .where(match_since(since, Refund.created_at))
    )
    lines = union_all(sold, refunded).subquery()
    amount = func.sum(lines.c.commission_amount).label("amount")
    # With a join to `staff`, the planner may start from each barber's whole history of lines.
    name = select(Staff.name).where(Staff.id == lines.c.barber_id).label("name")
    return (
        select(lines.c.barber_id, name, amount)
        .where(lines.c.barber_id.is_not(None))
        .group_by(lines.c.barber_id)
        .order_by(amount.desc(), name)
    )


def sum_commissions(
    context: RequestContext, shift: Shift, since: datetime | None
) -> list[CommissionTotalRead]:
    """Return each barber's commission, net of the refunds that `shift` paid, highest first."""
    rows = context.session.execute(select_commissions(since), {"shift_id": shift.id})
    return [CommissionTotalRead.model_validate(row) for row in rows]


def sum_cashier_sales(
    context: RequestContext, shift: Shift, since: datetime | None
) -> list[CashierTotalRead]:
    """Return each person's sales, net of the refunds that `shift` paid, highest first."""
    sold = select(
        Transaction.cashier_id,
        Transaction.cashier_name,
        literal(1).label("sale_count"),
        Transaction.total,
    ).where(Transaction.shift_id == shift.id, IS_PAID, match_since(since, Transaction.created_at))
    refunded = select(Refund.cashier_id, Refund.cashier_name, literal(0), -Refund.amount).where(
        Refund.shift_id == shift.id, IS_REFUND_PAID, match_since(since, Refund.created_at)
    )
    rows = union_all(sold, refunded).subquery()
    name = func.max(rows.c.cashier_name).label("name")
    transaction_count = func.sum(rows.c.sale_count).label("transaction_count")
    sales_total = func.sum(rows.c.total).label("sales_total")
    query = (
        select(rows.c.cashier_id, name, transaction_count, sales_total)
        .group_by(rows.c.cashier_id)
        .order_by(sales_total.desc(), name)
    )
    return [CashierTotalRead.model_validate(row) for row in context.session.execute(query)]
