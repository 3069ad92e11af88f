"""Exports of the cash drawer: shifts, and their cash movements."""

from functools import partial

from sqlalchemy import case, exists, or_, select

from klimis.branches.models import Branch
from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashDirection, CashMovement
from klimis.database.context import RequestContext
from klimis.exports.source import BRANCH_NAME, ExportRow, ExportSource, select_branch_time
from klimis.reports.scope import ReportScope
from klimis.shift_closing.summary import calculate_summary
from klimis.shift_details.adjustments import list_adjustments
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftSummaryRead
from klimis.staff.models import Staff
from klimis.transactions.models import Transaction

SHIFT_COLUMN_NAMES = (
    "business_date",
    "branch_name",
    "cashier_name",
    "opened_at",
    "closed_at",
    "transaction_count",
    "sales_total",
    "cash_total",
    "transfer_total",
    "qris_total",
    "commission_total",
    "tip_total",
    "opening_cash",
    "cash_tip_total",
    "cash_in_total",
    "cash_out_total",
    "expected_cash",
    "counted_cash",
    "cash_difference",
    "sales_adjustment",
    "cash_adjustment",
)

# Skips the queries of `list_adjustments` for the many shifts without adjustments.
HAS_ADJUSTMENTS = or_(
    exists().where(
        Transaction.shift_id == Shift.id,
        or_(Transaction.is_adjustment, Transaction.voided_after_close),
    ),
    exists().where(CashMovement.shift_id == Shift.id, CashMovement.is_adjustment),
).label("has_adjustments")


def list_shift_cells(context: RequestContext, row: ExportRow) -> list[object]:
    shift: Shift = row.Shift
    if shift.is_closed:
        summary = ShiftSummaryRead.model_validate(shift.closing_summary)
    else:
        summary = calculate_summary(context, shift=shift, counted_cash=None)
    adjustments = list_adjustments(context, shift) if row.has_adjustments else []
    cells = {
        **row._asdict(),
        **summary.model_dump(),
        "commission_total": sum(commission.amount for commission in summary.commissions),
        "sales_adjustment": sum(adjustment.sales_amount for adjustment in adjustments),
        "cash_adjustment": sum(adjustment.cash_amount for adjustment in adjustments),
    }
    return [cells[column_name] for column_name in SHIFT_COLUMN_NAMES]


def build_shifts_source(context: RequestContext, scope: ReportScope) -> ExportSource:
    query = (
        select(
            Shift,
            Shift.business_date,
            BRANCH_NAME,
            Shift.cashier_name,
            select_branch_time(Shift.opened_at, "opened_at"),
            select_branch_time(Shift.closed_at, "closed_at"),
            Shift.opening_cash,
            Shift.counted_cash,
            HAS_ADJUSTMENTS,
        )
        .join_from(Shift, Branch)
        .where(scope.build_filter(Shift))
        .order_by(Shift.business_date, Shift.opened_at, Shift.id)
    )
    return ExportSource(query, SHIFT_COLUMN_NAMES, partial(list_shift_cells, context))


def build_cash_movements_source(scope: ReportScope) -> ExportSource:
    signed_amount = case(
        (CashMovement.direction == CashDirection.IN, CashMovement.amount),
        else_=-CashMovement.amount,
    )
    query = (
        select(
            CashMovement.business_date,
            select_branch_time(CashMovement.created_at, "created_at"),
            BRANCH_NAME,
            Shift.cashier_name,
            CashMovement.category,
            signed_amount.label("amount"),
            Staff.name.label("recipient_name"),
            CashMovement.note.label("notes"),
        )
        .join_from(CashMovement, Branch)
        .join_from(CashMovement, Shift)
        .outerjoin(Staff, Staff.id == CashMovement.staff_id)
        .where(scope.build_filter(CashMovement), IS_MOVEMENT_COUNTED)
        .order_by(CashMovement.business_date, CashMovement.created_at, CashMovement.id)
    )
    return ExportSource.from_query(query)
