from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from klimis.http.creation import describe_repeat, get_creation_status
from klimis.http.dependencies import ADMIN_ONLY, ANY_ROLE, Database
from klimis.pagination import Page, PageQuery, fetch_page
from klimis.services import service
from klimis.services.models import Service
from klimis.services.schemas import ServiceCreate, ServiceRead, ServiceUpdate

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
        )


@router.post("", status_code=HTTPStatus.CREATED, responses=describe_repeat(ServiceRead))
def create_service(body: ServiceCreate, response: Response, database: Database) -> ServiceRead:
    with database.begin_write(ADMIN_ONLY) as context:
        stored_service, is_created = service.create_service(context, values=body)
        response.status_code = get_creation_status(is_created)
        return ServiceRead.model_validate(stored_service)


@router.get("/{service_id}")
def get_service(service_id: UUID, database: Database) -> ServiceRead:
    with database.begin_read(ANY_ROLE) as context:
        return ServiceRead.model_validate(service.get_service(context, service_id=service_id))


@router.patch("/{service_id}")
def update_service(service_id: UUID, body: ServiceUpdate, database: Database) -> ServiceRead:
    with database.begin_write(ADMIN_ONLY) as context:
        updated_service = service.update_service(context, service_id=service_id, values=body)
        return ServiceRead.model_validate(updated_service)


@router.delete("/{service_id}")
def delete_service(service_id: UUID, database: Database) -> ServiceRead:
    """`archived` is true if the service appears in a sale and was archived instead."""
    with database.begin_write(ADMIN_ONLY) as context:
        return ServiceRead.model_validate(service.delete_service(context, service_id=service_id))
