from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.roles import ADMIN_ONLY
from klimis.stock import service
from klimis.stock.schemas import StockMovementCreate, StockMovementRead

router = APIRouter(prefix="/stock-movements", tags=["stock"])


@router.get("")
def list_stock_movements(
    service_id: Annotated[UUID, Query(alias="service")],
    branch_id: Annotated[UUID, Query(alias="branch")],
    page: PageQuery,
    database: Database,
) -> Page[StockMovementRead]:
    with database.begin_read(ADMIN_ONLY) as context:
        return service.list_movements(
            context, service_id=service_id, branch_id=branch_id, page=page
        )


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(StockMovementRead)
)
def create_stock_movement(
    body: StockMovementCreate, response: Response, database: Database
) -> StockMovementRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        movement, is_created = service.record_movement(context, values=body)
        response.status_code = get_creation_status(is_created)
        return StockMovementRead.model_validate(movement)
