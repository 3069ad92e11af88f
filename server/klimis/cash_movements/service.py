from datetime import date, datetime
from uuid import UUID

from klimis.branches.models import Branch
from klimis.cash_movements.errors import CashDirectionMismatchError, CashRecipientRequiredError
from klimis.cash_movements.models import CashCategory, CashDirection, CashMovement
from klimis.cash_movements.schemas import CashMovementCreate
from klimis.clock import get_business_date
from klimis.database.context import RequestContext
from klimis.shifts.models import Shift
from klimis.shifts.service import get_shift, require_writable_shift, resolve_entry_time
from klimis.staff.models import Staff

CATEGORY_DIRECTIONS = {
    CashCategory.CASH_REPLENISHMENT: CashDirection.IN,
    CashCategory.EXPENSE: CashDirection.OUT,
    CashCategory.STOCK_PURCHASE: CashDirection.OUT,
    CashCategory.BANK_DEPOSIT: CashDirection.OUT,
    CashCategory.REFUND: CashDirection.OUT,
    CashCategory.TIP_PAYOUT: CashDirection.OUT,
    CashCategory.SALARY_ADVANCE: CashDirection.OUT,
    CashCategory.WAGE_PAYOUT: CashDirection.OUT,
    CashCategory.PAYSLIP_PAYMENT: CashDirection.OUT,
}
PAYOUT_CATEGORIES = {CashCategory.TIP_PAYOUT, CashCategory.SALARY_ADVANCE, CashCategory.WAGE_PAYOUT}


def record_cash_movement(
    context: RequestContext, *, shift_id: UUID, values: CashMovementCreate
) -> CashMovement:
    shift = get_shift(context, shift_id=shift_id)
    require_writable_shift(context, shift, device_time=values.created_at)
    created_at = resolve_entry_time(shift, values.created_at)
    return store_cash_movement(
        context,
        shift=shift,
        values=values,
        cashier_id=context.caller.staff_id,
        created_at=created_at,
    )


def store_cash_movement(
    context: RequestContext,
    *,
    shift: Shift,
    values: CashMovementCreate,
    cashier_id: UUID,
    created_at: datetime,
) -> CashMovement:
    """Validate `values` and add the movement to `shift`, as an adjustment if that is closed."""
    if values.direction is not CATEGORY_DIRECTIONS[values.category]:
        raise CashDirectionMismatchError
    if values.category in PAYOUT_CATEGORIES and values.staff_id is None:
        raise CashRecipientRequiredError

    branch = context.get_record(Branch, shift.branch_id)
    movement = CashMovement(
        business_id=context.business_id,
        id=values.id,
        branch_id=branch.id,
        shift_id=shift.id,
        cashier_id=cashier_id,
        direction=values.direction,
        category=values.category,
        amount=values.amount,
        note=values.note,
        staff_id=context.get_record(Staff, values.staff_id).id if values.staff_id else None,
        is_adjustment=shift.is_closed,
        business_date=get_business_date(created_at, branch.time_zone),
        created_at=created_at,
    )
    if movement.category is CashCategory.WAGE_PAYOUT:
        movement.wage_date = min(values.wage_date or date.max, movement.business_date)
    context.session.add(movement)
    context.session.flush()
    return movement
