import re
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.limits import MAX_IDLE_LOCK_MINUTES
from klimis.schemas import OMITTED, ApiModel, Name
from klimis.staff.schemas import StaffRead

PIN_LENGTH = 4
DEFAULT_IDLE_LOCK_MINUTES = 5


def require_pin_format(pin: str) -> str:
    if not re.fullmatch("[0-9]" * PIN_LENGTH, pin):
        raise PydanticCustomError(
            "pin_format", "pin must be {length} ASCII digits", {"length": PIN_LENGTH}
        )
    return pin


IdleLockMinutes = Annotated[int, Field(strict=True, ge=1, le=MAX_IDLE_LOCK_MINUTES)]


class DeviceCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry safe.")
    branch_id: UUID
    name: Name
    idle_lock_minutes: IdleLockMinutes | None = DEFAULT_IDLE_LOCK_MINUTES


class DeviceUpdate(ApiModel):
    name: Name = OMITTED
    idle_lock_minutes: IdleLockMinutes | None = None


class DeviceSettingsRead(ApiModel):
    id: UUID
    business_id: UUID
    branch_id: UUID
    name: str
    idle_lock_minutes: int | None = Field(description="Null if it locks only on request.")


class DeviceRead(DeviceSettingsRead):
    created_at: datetime
    last_synced_at: datetime | None
    unsent_count: int = Field(description="As the device reported it at `lastSyncedAt`.")


class DeviceSessionRead(DeviceRead):
    access_token: str = Field(
        description="Valid until the device is revoked. A request with it names the staff member "
        "at the counter in the `X-Operator-Id` header."
    )


class PinUpdate(ApiModel):
    pin: Annotated[str, AfterValidator(require_pin_format)]


class PinRead(ApiModel):
    staff_id: UUID = Field(validation_alias="id")


class OperatorRead(StaffRead):
    """Someone who can unlock a counter. `role` is their role there, so never `admin`."""

    pin_hash: str = Field(description="`pbkdf2-sha256$<iterations>$<salt in hex>$<key in hex>`")


class CounterRead(ApiModel):
    device: DeviceSettingsRead
    operators: list[OperatorRead] = Field(description="Complete: replaces the previous list.")
