from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from klimis.http.dependencies import Database
from klimis.http.responses import ModelResponse
from klimis.reports.customer_mix import count_customers
from klimis.reports.schemas import CustomerMixRead, ReportRead
from klimis.reports.scope import ScopeQuery
from klimis.reports.service import build_report
from klimis.reports.today import build_today
from klimis.reports.today_schemas import TodayRead
from klimis.roles import ADMIN_ONLY

router = APIRouter(tags=["reports"])

LikeForLike = Annotated[
    bool,
    Query(
        alias="likeForLike",
        description="`previousPeriod` has the same weekdays or dates, until the same time of day. "
        "Otherwise it has the whole days before `from`.",
    ),
]


@router.get("/reports", response_model=ReportRead)
def get_report(
    scope: ScopeQuery, database: Database, like_for_like: LikeForLike = False
) -> ModelResponse:
    with database.begin_read(ADMIN_ONLY) as context:
        report = build_report(context, scope=scope, like_for_like=like_for_like)
    return ModelResponse(report)


@router.get("/reports/today")
def get_today(database: Database, branch: UUID | None = None) -> TodayRead:
    with database.begin_read(ADMIN_ONLY) as context:
        return build_today(context, branch_id=branch)


@router.get("/reports/customers")
def get_customer_mix(scope: ScopeQuery, database: Database) -> CustomerMixRead:
    with database.begin_read(ADMIN_ONLY) as context:
        return count_customers(context, scope=scope)
