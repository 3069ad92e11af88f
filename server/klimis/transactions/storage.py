"""Writes a validated sale. The statement count does not depend on the line count."""

from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.money import calculate_percentage
from klimis.reviews.entries import insert_entry_record
from klimis.transactions import pricing
from klimis.transactions.effects import apply_sale_effects
from klimis.transactions.models import ReceiptCounter, Transaction, TransactionLine
from klimis.transactions.references import SaleReferences
from klimis.transactions.schemas import TransactionCreate, TransactionLineCreate

INCREMENT_COUNTER_STATEMENT = (
    insert(ReceiptCounter)
    .on_conflict_do_update(
        index_elements=[ReceiptCounter.business_id, ReceiptCounter.branch_id],
        set_={"last_number": ReceiptCounter.last_number + 1},
    )
    .returning(ReceiptCounter.last_number)
    .execution_options(dml_strategy="raw")
)

# With RETURNING and `render_nulls`, SQLAlchemy sends all the rows in one statement.
INSERT_LINES_STATEMENT = (
    insert(TransactionLine)
    .returning(TransactionLine, sort_by_parameter_order=True)
    .execution_options(render_nulls=True)
)


def increment_receipt_counter(context: RequestContext, branch: Branch) -> int:
    """Return the branch's next number. A rollback returns it, so the sequence has no gaps."""
    first_counter = {"business_id": context.business_id, "branch_id": branch.id, "last_number": 1}
    return context.session.scalars(INCREMENT_COUNTER_STATEMENT, first_counter).one()


def build_transaction(
    values: TransactionCreate,
    *,
    references: SaleReferences,
    totals: pricing.Totals,
    created_at: datetime,
    receipt_sequence: int,
) -> Transaction:
    branch, shift, customer = references.branch, references.shift, references.customer
    local_time = created_at.astimezone(ZoneInfo(branch.time_zone))
    transaction = Transaction(
        business_id=shift.business_id,
        client_id=values.client_id,
        branch_id=branch.id,
        shift_id=shift.id,
        receipt_sequence=receipt_sequence,
        receipt_no=f"{branch.code}-{local_time:%Y%m%d}-{receipt_sequence:04d}",
        cashier_id=shift.cashier_id,
        cashier_name=shift.cashier_name,
        subtotal=totals.subtotal,
        manual_discount=totals.manual_discount,
        voucher_discount=totals.voucher_discount,
        points_redeemed=totals.points_redeemed,
        points_discount=totals.points_discount,
        total=totals.total,
        points_earned=pricing.calculate_points_earned(
            totals.total,
            points_per_amount=references.business.points_per_amount,
            has_customer=customer is not None,
        ),
        method=values.method,
        amount_paid=values.amount_paid,
        change=values.amount_paid - values.amount_due,
        split_cash_amount=values.split_cash_amount,
        tip_amount=values.tip_amount,
        is_adjustment=shift.is_closed,
        created_at=created_at,
        business_date=local_time.date(),
        business_hour=local_time.hour,
    )
    if customer:
        transaction.customer_id = customer.id
        transaction.customer_name = customer.name
        transaction.points_balance_after = customer.points_balance + transaction.points_delta
    if totals.voucher:
        transaction.voucher_id = totals.voucher.id
        transaction.voucher_code = totals.voucher.code
    if values.tip_amount and values.tip_barber_id:
        transaction.tip_barber_id = values.tip_barber_id
        transaction.tip_barber_name = references.barbers[values.tip_barber_id].name
    return transaction


def build_line_values(
    line: TransactionLineCreate, *, net_amount: int, references: SaleReferences
) -> dict[str, Any]:
    service = references.services[line.service_id]
    barber = references.barbers[line.barber_id] if line.barber_id else None
    commission_pct = pricing.select_commission_pct(
        service_pct=service.commission_pct,
        override_pct=barber.commission_pct if barber else None,
        has_barber=barber is not None,
    )
    return {
        **line.model_dump(),
        "name": service.name,
        "barber_name": barber.name if barber else None,
        "net_amount": net_amount,
        "commission_pct": commission_pct,
        "commission_amount": calculate_percentage(net_amount, commission_pct),
    }


def insert_lines(
    context: RequestContext,
    *,
    transaction: Transaction,
    lines: list[TransactionLineCreate],
    references: SaleReferences,
) -> None:
    net_amounts = pricing.allocate_total(transaction.total, [line.amount for line in lines])
    rows = [
        {
            **build_line_values(line, net_amount=net_amounts[index], references=references),
            "line_index": index,
            "transaction_id": transaction.id,
            "business_id": transaction.business_id,
            "branch_id": transaction.branch_id,
            "cashier_id": transaction.cashier_id,
            "business_date": transaction.business_date,
            "created_at": transaction.created_at,
        }
        for index, line in enumerate(lines)
    ]
    stored_lines = context.session.scalars(INSERT_LINES_STATEMENT, rows).all()
    set_committed_value(transaction, "lines", stored_lines)


def store_sale(
    context: RequestContext,
    *,
    values: TransactionCreate,
    references: SaleReferences,
    totals: pricing.Totals,
    created_at: datetime,
) -> Transaction:
    transaction = build_transaction(
        values,
        references=references,
        totals=totals,
        created_at=created_at,
        receipt_sequence=increment_receipt_counter(context, references.branch),
    )
    insert_entry_record(context, transaction)
    insert_lines(context, transaction=transaction, lines=values.lines, references=references)
    apply_sale_effects(
        context, transaction=transaction, references=references, ticket_ids=values.queue_ticket_ids
    )
    return transaction
