"""Drawer expenses that look like wages, which team pay would count a second time."""

from sqlalchemy import exists, or_, select, text

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashCategory, CashMovement
from klimis.database.context import RequestContext
from klimis.expenses.drawer import EXPENSE_COLUMNS
from klimis.expenses.models import DrawerExpenseCategory, ExpenseCategory
from klimis.expenses.schemas import ExpenseRead
from klimis.payroll.models import Payslip
from klimis.reports.scope import ReportScope

MAX_SUSPECTED_COUNT = 50
# In PostgreSQL, \m matches at the start of a word.
WAGE_NOTE_PATTERN = r"\m(gaji|upah|komisi|kasbon|bagi hasil|wage|salar|commission|payroll|payslip)"

MATCHES_PAYSLIP = exists().where(
    Payslip.net_pay == CashMovement.amount,
    text("is_wage_payment(cash_movements, payslips)"),
)


def list_suspected_wages(context: RequestContext, scope: ReportScope) -> list[ExpenseRead]:
    """Return the newest of those to which no Admin has given a category."""
    query = (
        select(*EXPENSE_COLUMNS)
        .outerjoin_from(CashMovement, DrawerExpenseCategory)
        .where(
            scope.build_filter(CashMovement),
            IS_MOVEMENT_COUNTED,
            CashMovement.category == CashCategory.EXPENSE,
            DrawerExpenseCategory.category.is_(None),
            or_(CashMovement.note.regexp_match(WAGE_NOTE_PATTERN, "i"), MATCHES_PAYSLIP),
        )
        .order_by(CashMovement.created_at.desc())
        .limit(MAX_SUSPECTED_COUNT)
    )
    return [
        ExpenseRead.model_validate(row._asdict() | {"category": ExpenseCategory.OTHER})
        for row in context.session.execute(query)
    ]
