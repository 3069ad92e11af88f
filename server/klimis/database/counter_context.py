"""Runs a database transaction as a counter device: at most a cashier, in the device's branch."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from klimis.clock import get_current_time
from klimis.database.context import NO_STAFF_ID, REQUEST_ROLE, Caller, RequestContext
from klimis.errors import OperatorRejectedError
from klimis.roles import Role

DEVICE_QUERY = text(f"""
    SELECT
        name, branch_id,
        set_config('role', '{REQUEST_ROLE}', true),
        set_config('klimis.business_id', business_id::text, true),
        set_config('klimis.device_id', id::text, true),
        set_config('klimis.staff_id', '', true),
        set_config('klimis.role', 'cashier', true),
        set_config('klimis.branch_ids', ARRAY[branch_id]::text, true),
        set_config('klimis.request_time', :request_time, true)
    FROM devices
    WHERE (business_id, id) = (:business_id, :device_id)
        AND (revoked_at IS NULL OR :may_be_revoked)
""")
OPERATOR_QUERY = text("""
    SELECT
        name,
        set_config('klimis.staff_id', id::text, true),
        set_config(
            'klimis.role', CASE role WHEN 'barber' THEN :barber_role ELSE 'cashier' END, true
        ) AS role
    FROM staff
    WHERE id = :operator_id AND can_operate_counter(staff)
""")


def enter_device_context(
    session: Session, *, business_id: UUID, device_id: UUID, may_be_revoked: bool = False
) -> RequestContext | None:
    """Continue the transaction as the counter `device_id` with no operator, if it exists."""
    parameters = {
        "business_id": business_id,
        "device_id": device_id,
        "may_be_revoked": may_be_revoked,
        "request_time": get_current_time().isoformat(),
    }
    row = session.execute(DEVICE_QUERY, parameters).one_or_none()
    if row is None:
        return None
    caller = Caller(
        business_id=business_id,
        staff_id=NO_STAFF_ID,
        name=row.name,
        role=Role.CASHIER,
        branch_ids=[row.branch_id],
        device_id=device_id,
    )
    return RequestContext(session=session, caller=caller)


def enter_operator_context(
    device_context: RequestContext, *, operator_id: UUID, barber_role: Role = Role.BARBER
) -> RequestContext:
    """Continue as an operator of the counter: a barber with `barber_role`, others as a cashier."""
    parameters = {"operator_id": operator_id, "barber_role": barber_role.value}
    row = device_context.session.execute(OPERATOR_QUERY, parameters).one_or_none()
    if row is None:
        raise OperatorRejectedError
    caller = replace(
        device_context.caller, staff_id=operator_id, name=row.name, role=Role(row.role)
    )
    return replace(device_context, caller=caller)
