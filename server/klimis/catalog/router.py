from functools import partial
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from klimis.catalog import service
from klimis.catalog.models import Service
from klimis.catalog.schemas import ServiceCreate, ServiceRead, ServiceUpdate
from klimis.catalog.serialization import serialize_service
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery, fetch_page
from klimis.roles import ADMIN_ONLY, ANY_ROLE

router = APIRouter(prefix="/services", tags=["services"])


@router.get("")
def list_services(page: PageQuery, database: Database) -> Page[ServiceRead]:
    with database.begin_read(ANY_ROLE) as context:
        return fetch_page(
            context.session,
            select(Service).where(~Service.deleted),
            page=page,
            schema=ServiceRead,
            sort_columns=[Service.normalized_name, Service.id],
            serialize=partial(serialize_service, context),
        )


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(ServiceRead)
)
def create_service(body: ServiceCreate, response: Response, database: Database) -> ServiceRead:
    with database.begin_write(ADMIN_ONLY) as context:
        stored_service, is_created = service.create_service(context, values=body)
        response.status_code = get_creation_status(is_created)
        return serialize_service(context, stored_service)


@router.get("/{service_id}")
def get_service(service_id: UUID, database: Database) -> ServiceRead:
    with database.begin_read(ANY_ROLE) as context:
        return serialize_service(context, service.get_service(context, service_id=service_id))


@router.patch("/{service_id}")
def update_service(service_id: UUID, body: ServiceUpdate, database: Database) -> ServiceRead:
    with database.begin_write(ADMIN_ONLY) as context:
        updated_service = service.update_service(context, service_id=service_id, values=body)
        return serialize_service(context, updated_service)
