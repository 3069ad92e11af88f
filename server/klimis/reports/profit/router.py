from fastapi import APIRouter

from klimis.expenses.schemas import ExpenseRead
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.reports.profit import expenses
from klimis.reports.profit.schemas import ProfitRead
from klimis.reports.profit.service import build_profit_report
from klimis.reports.scope import ScopeQuery
from klimis.roles import ADMIN_ONLY

router = APIRouter()


@router.get("/reports/profit", tags=["reports"])
def get_profit_report(scope: ScopeQuery, database: Database) -> ProfitRead:
    with database.begin_read(ADMIN_ONLY) as context:
        return build_profit_report(context, scope=scope)


@router.get("/expenses", tags=["expenses"])
def list_expenses(scope: ScopeQuery, page: PageQuery, database: Database) -> Page[ExpenseRead]:
    """Newest first. Includes the cash outs that an `ExcludedCategory` keeps out of profit."""
    with database.begin_read(ADMIN_ONLY) as context:
        return expenses.list_expenses(context, scope=scope, page=page)
