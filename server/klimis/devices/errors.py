from klimis.errors import ConflictError


class DeviceRevokedError(ConflictError):
    code = "device_revoked"


class PinStaffInactiveError(ConflictError):
    code = "pin_staff_inactive"
