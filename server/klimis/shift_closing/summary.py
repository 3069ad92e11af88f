from collections import Counter
from datetime import datetime

from sqlalchemy import func, literal, select, union_all

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashDirection, CashMovement
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift
from klimis.shifts.schemas import CashierTotalRead, CommissionTotalRead, ShiftSummaryRead
from klimis.staff.models import Staff
from klimis.transactions.models import IS_PAID, Transaction, TransactionLine
from klimis.transactions.payments import Payment, PaymentMethod, PaymentPurpose
from klimis.transactions.refunds import IS_REFUND_PAID, Refund, RefundLine


def update_adjusted_summary(context: RequestContext, shift: Shift) -> None:
    """Call after each change to the sales, cash movements or count of `shift`."""
    if shift.is_closed:
        summary = calculate_summary(context, shift=shift, counted_cash=shift.latest_counted_cash)
        shift.adjusted_summary = summary.model_dump(mode="json")


def calculate_summary(
    context: RequestContext, *, shift: Shift, counted_cash: int | None
) -> ShiftSummaryRead:
    """Sum the sales, refunds and cash movements that `shift` has now."""
    count_query = select(func.count()).where(Transaction.shift_id == shift.id, IS_PAID)
    payments = sum_payments(context, shift)
    refunds, tips = payments[PaymentPurpose.REFUND], payments[PaymentPurpose.TIP]
    sales = payments[PaymentPurpose.SALE]
    sales.update(refunds)
    movements = sum_cash_movements(context, shift)
    expected_cash = calculate_expected_cash(context, shift)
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
        commissions=sum_commissions(context, shift),
        cashier_sales=sum_cashier_sales(context, shift) if shift.is_shared else [],
    )


def calculate_expected_cash(context: RequestContext, shift: Shift) -> int:
    """Return what the drawer should have held at its count, or should hold now if it has none."""
    payment_query = select(func.sum(Payment.amount)).filter_by(
        shift_id=shift.id, method=PaymentMethod.CASH
    )
    if shift.counted_at:
        payment_query = payment_query.where(Payment.moved_at <= shift.counted_at)
    movements = sum_cash_movements(context, shift, until=shift.counted_at)
    return (
        shift.opening_cash
        + (context.session.scalar(payment_query) or 0)
        + movements[CashDirection.IN]
        - movements[CashDirection.OUT]
    )


def sum_payments(
    context: RequestContext, shift: Shift
) -> dict[PaymentPurpose, Counter[PaymentMethod]]:
    query = (
        select(Payment.purpose, Payment.method, func.sum(Payment.amount))
        .where(Payment.shift_id == shift.id)
        .group_by(Payment.purpose, Payment.method)
    )
    totals = {purpose: Counter[PaymentMethod]() for purpose in PaymentPurpose}
    for purpose, method, amount in context.session.execute(query):
        totals[purpose][method] = amount
    return totals


def sum_cash_movements(
    context: RequestContext, shift: Shift, *, until: datetime | None = None
) -> Counter[CashDirection]:
    query = (
        select(CashMovement.direction, func.sum(CashMovement.amount).label("amount"))
        .where(CashMovement.shift_id == shift.id, IS_MOVEMENT_COUNTED)
        .group_by(CashMovement.direction)
    )
    if until:
        query = query.where(CashMovement.created_at <= until)
    return Counter({row.direction: row.amount for row in context.session.execute(query)})


def sum_commissions(context: RequestContext, shift: Shift) -> list[CommissionTotalRead]:
    """Return each barber's commission, net of the refunds that `shift` paid, highest first."""
    sold = (
        select(TransactionLine.barber_id, TransactionLine.commission_amount)
        .join_from(Transaction, Transaction.lines)
        .where(Transaction.shift_id == shift.id, IS_PAID)
    )
    refunded = (
        select(RefundLine.barber_id, -RefundLine.commission_amount)
        .join_from(Refund, Refund.lines)
        .where(Refund.shift_id == shift.id, IS_REFUND_PAID)
    )
    lines = union_all(sold, refunded).subquery()
    amount = func.sum(lines.c.commission_amount).label("amount")
    # With a join to `staff`, the planner may start from each barber's whole history of lines.
    name = select(Staff.name).where(Staff.id == lines.c.barber_id).label("name")
    query = (
        select(lines.c.barber_id, name, amount)
        .where(lines.c.barber_id.is_not(None))
        .group_by(lines.c.barber_id)
        .order_by(amount.desc(), name)
    )
    return [CommissionTotalRead.model_validate(row) for row in context.session.execute(query)]


def sum_cashier_sales(context: RequestContext, shift: Shift) -> list[CashierTotalRead]:
    """Return each person's sales, net of the refunds that `shift` paid, highest first."""
    sold = select(
        Transaction.cashier_id,
        Transaction.cashier_name,
        literal(1).label("sale_count"),
        Transaction.total,
    ).where(Transaction.shift_id == shift.id, IS_PAID)
    refunded = select(Refund.cashier_id, Refund.cashier_name, literal(0), -Refund.amount).where(
        Refund.shift_id == shift.id, IS_REFUND_PAID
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
