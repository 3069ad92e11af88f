from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from klimis.devices import pins, service
from klimis.devices.models import Device, StaffPin
from klimis.devices.schemas import (
    DeviceCreate,
    DeviceRead,
    DeviceSessionRead,
    DeviceUpdate,
    PinRead,
    PinUpdate,
)
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import AppSettings, Database
from klimis.http.tokens import encode_device_token
from klimis.pagination import Page, PageQuery, fetch_page
from klimis.roles import ADMIN_ONLY
from klimis.staff.models import Staff

router = APIRouter(tags=["devices"])


@router.get("/devices")
def list_devices(page: PageQuery, database: Database) -> Page[DeviceRead]:
    with database.begin_read(ADMIN_ONLY) as context:
        return fetch_page(
            context.session,
            select(Device).filter_by(revoked_at=None),
            page=page,
            schema=DeviceRead,
            sort_columns=[Device.created_at, Device.id],
        )


@router.post(
    "/devices",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(DeviceSessionRead),
)
def create_device(
    body: DeviceCreate, response: Response, database: Database, settings: AppSettings
) -> DeviceSessionRead:
    """The Admin's own token stays valid, so that a lost response can be retried."""
    with database.begin_write(ADMIN_ONLY) as context:
        device, is_created = service.create_device(context, values=body)
        response.status_code = get_creation_status(is_created)
        return DeviceSessionRead(
            **DeviceRead.model_validate(device).model_dump(),
            access_token=encode_device_token(
                settings, business_id=device.business_id, device_id=device.id
            ),
        )


@router.patch("/devices/{device_id}")
def update_device(device_id: UUID, body: DeviceUpdate, database: Database) -> DeviceRead:
    with database.begin_write(ADMIN_ONLY) as context:
        device = service.require_unrevoked(context.get_record(Device, device_id))
        device.apply_changes(body.model_dump(exclude_unset=True))
        return DeviceRead.model_validate(device)


@router.delete("/devices/{device_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_device(device_id: UUID, database: Database) -> None:
    with database.begin_write(ADMIN_ONLY) as context:
        service.revoke_device(context, device_id=device_id)


@router.get("/pins")
def list_pins(page: PageQuery, database: Database) -> Page[PinRead]:
    """Lists who has a PIN."""
    with database.begin_read(ADMIN_ONLY) as context:
        return fetch_page(
            context.session, select(StaffPin), page=page, schema=PinRead, sort_columns=[StaffPin.id]
        )


@router.put("/staff/{staff_id}/pin")
def set_pin(staff_id: UUID, body: PinUpdate, database: Database) -> PinRead:
    with database.begin_write(ADMIN_ONLY) as context:
        return PinRead.model_validate(pins.set_pin(context, staff_id=staff_id, pin=body.pin))


@router.delete("/staff/{staff_id}/pin", status_code=HTTPStatus.NO_CONTENT)
def delete_pin(staff_id: UUID, database: Database) -> None:
    with database.begin_write(ADMIN_ONLY) as context:
        pins.delete_pin(context.session, context.get_record(Staff, staff_id))
