"""Drafts the whole team's payslips for one period."""

from datetime import date

from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.limits import MAX_PAYSLIP_DAY_COUNT
from klimis.payroll.breakdown import calculate_draft
from klimis.payroll.payslip_schemas import (
    PayPeriod,
    PayslipCreate,
    PayslipRead,
    TeamDraftsRead,
)
from klimis.payroll.periods import Period
from klimis.payroll.rates import load_terms
from klimis.payroll.service import create_draft, delete_draft, find_draft
from klimis.staff.models import Staff


def is_employed(context: RequestContext, staff: Staff, period: Period) -> bool:
    """Someone who left on an unknown date would otherwise get base pay for every period."""
    employment = load_terms(context, staff_id=staff.id).employment
    left_on_unknown_date = not staff.active and employment.last_date == date.max
    return not left_on_unknown_date and period.intersect(employment) is not None


def create_team_drafts(context: RequestContext, *, values: PayPeriod) -> TeamDraftsRead:
    """Draft for everyone with earnings. An existing draft is kept, so a retry adds nothing."""
    period = Period(values.period_from, values.period_to)
    period.validate_length(MAX_PAYSLIP_DAY_COUNT)
    result = TeamDraftsRead(items=[], other_drafts=[])
    for staff in context.session.scalars(select(Staff).order_by(Staff.name, Staff.id)).all():
        if not is_employed(context, staff, period):
            continue
        if stored_draft := find_draft(context, staff_id=staff.id):
            drafts = result.items if stored_draft.period == period else result.other_drafts
            drafts.append(PayslipRead.model_validate(stored_draft))
            continue

        draft_values = PayslipCreate(staff_id=staff.id, **values.model_dump())
        draft, _ = create_draft(context, values=draft_values)
        if calculate_draft(context, draft).breakdown.has_earnings:
            result.items.append(PayslipRead.model_validate(draft))
        else:
            delete_draft(context, payslip_id=draft.id)
    return result
