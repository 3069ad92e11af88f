from uuid import UUID

from sqlalchemy import BigInteger, cast, func, select, update
from sqlalchemy.orm import Session

from klimis.branches.lookup import get_active_branch
from klimis.branches.models import Branch
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.devices.errors import DeviceRevokedError
from klimis.devices.models import Device
from klimis.devices.pins import list_operators
from klimis.devices.schemas import CounterRead, DeviceCreate, DeviceSettingsRead


def create_device(context: RequestContext, *, values: DeviceCreate) -> tuple[Device, bool]:
    """Return the device with `values.id`, and whether this call created it."""
    if stored_device := context.find_record(Device, values.id):
        return require_unrevoked(stored_device), False

    get_active_branch(context, branch_id=values.branch_id)
    device = Device(business_id=context.business_id, **values.model_dump())
    context.session.add(device)
    context.session.flush()
    return device, True


def require_unrevoked(device: Device) -> Device:
    if device.revoked_at:
        raise DeviceRevokedError
    return device


def revoke_device(context: RequestContext, *, device_id: UUID) -> None:
    device = context.get_record(Device, device_id)
    device.revoked_at = device.revoked_at or get_current_time()


def revoke_all_devices(session: Session, *, business_id: UUID) -> None:
    session.execute(
        update(Device)
        .filter_by(business_id=business_id, revoked_at=None)
        .values(revoked_at=get_current_time())
    )


def serialize_counter(context: RequestContext) -> CounterRead | None:
    """Return the calling counter's settings and operators, or None if the caller is a person."""
    if context.caller.device_id is None:
        return None
    device = context.get_record(Device, context.caller.device_id)
    is_branch_archived = context.get_record(Branch, device.branch_id).archived
    return CounterRead(
        device=DeviceSettingsRead.model_validate(device),
        operators=[] if is_branch_archived else list_operators(context),
    )


def record_sync(context: RequestContext, *, unsent_count: int) -> None:
    context.session.execute(select(func.record_device_sync(cast(unsent_count, BigInteger))))
