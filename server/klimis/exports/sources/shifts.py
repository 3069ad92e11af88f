"""Exports of the cash drawer: shifts, and their cash movements."""

from functools import partial

from sqlalchemy import case, select
from sqlalchemy.orm import aliased

from klimis.branches.models import Branch
from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashDirection, CashMovement
from klimis.database.context import RequestContext
from klimis.exports.source import BRANCH_NAME, ExportRow, ExportSource, select_branch_time
from klimis.reports.scope import ReportScope
from klimis.shift_closing.summary import calculate_summary
from klimis.shifts.models import Shift
from klimis.shifts.schemas import ShiftSummaryRead
from klimis.staff.models import Staff

FIGURE_NAMES = (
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
)
SHIFT_COLUMN_NAMES = (
    "business_date",
    "branch_name",
    "cashier_name",
    "opened_at",
    "closed_at",
    *FIGURE_NAMES,
    "sales_adjustment",
    "cash_adjustment",
    "refund_total",
    "voided_sale_cash",
    *(f"closing_{name}" for name in FIGURE_NAMES if name != "opening_cash"),
)


def build_figures(summary: ShiftSummaryRead, counted_cash: int | None) -> dict[str, object]:
    commission_total = sum(commission.amount for commission in summary.commissions)
    return summary.model_dump() | {
        "commission_total": commission_total,
        "counted_cash": counted_cash,
    }


def build_closed_shift_cells(shift: Shift) -> dict[str, object]:
    adjusted = ShiftSummaryRead.model_validate(shift.latest_summary)
    closing = ShiftSummaryRead.model_validate(shift.closing_summary)
    closing_figures = build_figures(closing, shift.counted_cash)
    return {
        **build_figures(adjusted, shift.latest_counted_cash),
        **{f"closing_{name}": value for name, value in closing_figures.items()},
        "sales_adjustment": adjusted.sales_total - closing.sales_total,
        "cash_adjustment": adjusted.expected_cash - closing.expected_cash,
    }


def list_shift_cells(context: RequestContext, row: ExportRow) -> list[object]:
    """The closing cells of a shift that is not closed are empty."""
    shift: Shift = row.Shift
    cells = row._asdict() | {"sales_adjustment": 0, "cash_adjustment": 0}
    if shift.is_closed:
        cells |= build_closed_shift_cells(shift)
    else:
        summary = calculate_summary(context, shift=shift, counted_cash=None)
        cells |= build_figures(summary, counted_cash=None)
    return [cells.get(column_name) for column_name in SHIFT_COLUMN_NAMES]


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
    author = aliased(Staff)
    author_name = case((author.id == Shift.cashier_id, Shift.cashier_name), else_=author.name)
    query = (
        select(
            CashMovement.business_date,
            select_branch_time(CashMovement.created_at, "created_at"),
            BRANCH_NAME,
            author_name.label("cashier_name"),
            CashMovement.category,
            signed_amount.label("amount"),
            Staff.name.label("recipient_name"),
            CashMovement.note.label("notes"),
        )
        .join_from(CashMovement, Branch)
        .join_from(CashMovement, Shift)
        .join(author, author.id == CashMovement.cashier_id)
        .outerjoin(Staff, Staff.id == CashMovement.staff_id)
        .where(scope.build_filter(CashMovement), IS_MOVEMENT_COUNTED)
        .order_by(CashMovement.business_date, CashMovement.created_at, CashMovement.id)
    )
    return ExportSource.from_query(query)
