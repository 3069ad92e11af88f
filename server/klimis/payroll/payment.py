from uuid import UUID, uuid4

from klimis.cash_movements.models import CashCategory, CashDirection
from klimis.cash_movements.schemas import CashMovementCreate
from klimis.cash_movements.service import store_cash_movement
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.payroll.breakdown import calculate_draft
from klimis.payroll.daily_pay import mark_dates_paid
from klimis.payroll.errors import NetPayChangedError
from klimis.payroll.models import Payslip, PayslipStatus
from klimis.payroll.payslip_schemas import PayslipPayment
from klimis.payroll.top_ups import settle_top_ups
from klimis.shifts.errors import ShiftClosedError
from klimis.shifts.models import ShiftStatus
from klimis.shifts.service import get_shift


def require_net_pay(values: PayslipPayment, net_pay: int) -> None:
    if net_pay != values.expected_net_pay:
        raise NetPayChangedError(expected_net_pay=values.expected_net_pay, net_pay=net_pay)


def pay_from_drawer(
    context: RequestContext, payslip: Payslip, *, shift_id: UUID, net_pay: int
) -> None:
    """Record the cash out. It names no recipient, because the shift's cashier can read it."""
    shift = get_shift(context, shift_id=shift_id)
    if shift.status is not ShiftStatus.OPEN:
        raise ShiftClosedError
    # Not validated: net pay is a sum, which can exceed the limit of one amount.
    values = CashMovementCreate.model_construct(
        id=uuid4(),
        direction=CashDirection.OUT,
        category=CashCategory.PAYSLIP_PAYMENT,
        amount=net_pay,
    )
    now = get_current_time()
    store_cash_movement(
        context, cashier_id=context.caller.staff_id, shift=shift, values=values, created_at=now
    ).payslip_id = payslip.id


def pay_payslip(context: RequestContext, *, payslip_id: UUID, values: PayslipPayment) -> Payslip:
    """Settle and freeze a draft. A payslip that is already paid is returned unchanged."""
    payslip = context.get_record(Payslip, payslip_id)
    if payslip.net_pay is not None:
        require_net_pay(values, payslip.net_pay)
        return payslip

    calculation = calculate_draft(context, payslip)
    breakdown = calculation.breakdown
    require_net_pay(values, breakdown.net_pay)
    if values.shift_id and breakdown.net_pay:
        pay_from_drawer(context, payslip, shift_id=values.shift_id, net_pay=breakdown.net_pay)
    for rows in calculation.rows_by_field.values():
        rows.assign_payslip(context, payslip.id)
    mark_dates_paid(context, payslip, calculation.payable_dates)
    settle_top_ups(context, payslip, calculation.top_ups)

    remaining_debt = breakdown.carried_forward + breakdown.deferred_advances
    payslip.stored_staff_name = payslip.payee.name
    payslip.status = PayslipStatus.PAID
    payslip.paid_at = get_current_time()
    payslip.paid_by_name = context.caller.name
    payslip.net_pay = breakdown.net_pay
    payslip.debt_delta = remaining_debt - breakdown.brought_forward
    payslip.breakdown = breakdown.model_dump()
    context.session.flush()
    return payslip
