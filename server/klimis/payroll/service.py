"""Lists payslips, and creates, changes and deletes drafts."""

from uuid import UUID

from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.limits import MAX_PAYSLIP_ADJUSTMENT_COUNT, MAX_PAYSLIP_DAY_COUNT
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.payroll.earlier_pay import is_first_payslip
from klimis.payroll.errors import (
    PayslipDraftExistsError,
    PayslipNotFirstError,
    PayslipPaidError,
    TooManyAdjustmentsError,
)
from klimis.payroll.models import Payslip, PayslipAdjustment, PayslipStatus
from klimis.payroll.payslip_schemas import (
    PayslipAdjustmentCreate,
    PayslipCreate,
    PayslipRead,
    PayslipUpdate,
)
from klimis.staff.models import Staff


def list_payslips(
    context: RequestContext,
    *,
    staff_id: UUID | None,
    status: PayslipStatus | None,
    page: PageRequest,
) -> Page[PayslipRead]:
    """Return the latest period first. Policies limit a non-Admin to their own paid payslips."""
    query = select(Payslip)
    if staff_id:
        query = query.filter_by(staff_id=context.get_record(Staff, staff_id).id)
    if status:
        query = query.filter_by(status=status)
    return fetch_page(
        context.session,
        query,
        page=page,
        schema=PayslipRead,
        sort_columns=[Payslip.period_to, Payslip.created_at, Payslip.id],
        descending=True,
    )


def find_draft(context: RequestContext, *, staff_id: UUID) -> Payslip | None:
    query = select(Payslip).filter_by(staff_id=staff_id, status=PayslipStatus.DRAFT)
    return context.session.scalar(query)


def get_draft(context: RequestContext, *, payslip_id: UUID) -> Payslip:
    payslip = context.get_record(Payslip, payslip_id)
    if payslip.is_paid:
        raise PayslipPaidError
    return payslip


def create_draft(context: RequestContext, *, values: PayslipCreate) -> tuple[Payslip, bool]:
    """Return the payslip with `values.id`, and whether this call created it."""
    if stored_payslip := context.find_record(Payslip, values.id):
        return stored_payslip, False

    staff = context.get_record(Staff, values.staff_id)
    draft = Payslip(
        business_id=context.business_id, stored_staff_name=staff.name, **values.model_dump()
    )
    draft.period.validate_length(MAX_PAYSLIP_DAY_COUNT)
    if other_draft := find_draft(context, staff_id=staff.id):
        raise PayslipDraftExistsError(payslip_id=other_draft.id, staff_name=staff.name)
    context.session.add(draft)
    context.session.flush()
    return draft, True


def update_draft(context: RequestContext, *, payslip_id: UUID, values: PayslipUpdate) -> Payslip:
    draft = get_draft(context, payslip_id=payslip_id)
    draft.apply_changes(values.model_dump(exclude_unset=True))
    if draft.skips_earlier_earnings and not is_first_payslip(context, draft):
        raise PayslipNotFirstError
    context.session.flush()
    return draft


def delete_draft(context: RequestContext, *, payslip_id: UUID) -> Payslip:
    draft = get_draft(context, payslip_id=payslip_id)
    context.session.delete(draft)
    context.session.flush()
    return draft


def add_adjustment(
    context: RequestContext, *, payslip_id: UUID, values: PayslipAdjustmentCreate
) -> tuple[PayslipAdjustment, bool]:
    """Return the adjustment with `values.id`, and whether this call created it."""
    if stored_adjustment := context.find_record(PayslipAdjustment, values.id):
        return stored_adjustment, False

    draft = get_draft(context, payslip_id=payslip_id)
    if len(draft.adjustments) >= MAX_PAYSLIP_ADJUSTMENT_COUNT:
        raise TooManyAdjustmentsError(max_count=MAX_PAYSLIP_ADJUSTMENT_COUNT)
    adjustment = PayslipAdjustment(**values.model_dump())
    draft.adjustments.append(adjustment)
    context.session.flush()
    return adjustment, True


def remove_adjustment(context: RequestContext, *, payslip_id: UUID, adjustment_id: UUID) -> None:
    """Do nothing if the draft has no such adjustment, so that a retry succeeds."""
    draft = get_draft(context, payslip_id=payslip_id)
    draft.adjustments = [row for row in draft.adjustments if row.id != adjustment_id]
    context.session.flush()
