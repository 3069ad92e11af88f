from fastapi import APIRouter

from klimis.http.dependencies import Database
from klimis.reports.schemas import ReportRead
from klimis.reports.scope import ScopeQuery
from klimis.reports.service import build_report
from klimis.roles import ADMIN_ONLY

router = APIRouter(tags=["reports"])


@router.get("/reports")
def get_report(scope: ScopeQuery, database: Database) -> ReportRead:
    with database.begin_read(ADMIN_ONLY) as context:
        return build_report(context, scope=scope)
