"""Drafts the whole team's payslips for one period.

Finding who has earnings takes most of the time, and needs no write lock: a draft stores no amounts.
"""

from datetime import date
from uuid import UUID

from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.limits import MAX_PAYSLIP_DAY_COUNT
from klimis.payroll.breakdown import calculate_draft
from klimis.payroll.models import Payslip, PayslipStatus
from klimis.payroll.payslip_schemas import PayPeriod, PayslipRead, TeamDraftsRead
from klimis.payroll.periods import Period
from klimis.payroll.rates import build_terms
from klimis.payroll.terms_models import PaySettings
from klimis.payroll.terms_schemas import PaySettingsRead
from klimis.payroll.unsettled_rows import filter_unpaid
from klimis.staff.models import Staff
from klimis.transactions.models import TransactionLine


def is_employed(staff: Staff, settings: PaySettings | None, period: Period) -> bool:
    """Someone who left on an unknown date would otherwise get base pay for every period."""
    employment = build_terms([], PaySettingsRead.model_validate(settings or {})).employment
    left_on_unknown_date = not staff.active and employment.last_date == date.max
    return not left_on_unknown_date and period.intersect(employment) is not None


def list_employed_staff(context: RequestContext, period: Period) -> list[Staff]:
    query = (
        select(Staff, PaySettings)
        .outerjoin(PaySettings, PaySettings.staff_id == Staff.id)
        .order_by(Staff.name, Staff.id)
    )
    rows = context.session.execute(query)
    return [staff for staff, settings in rows if is_employed(staff, settings, period)]


def find_drafts(context: RequestContext) -> dict[UUID, Payslip]:
    """Return the stored drafts by staff id."""
    query = select(Payslip).filter_by(status=PayslipStatus.DRAFT)
    return {draft.staff_id: draft for draft in context.session.scalars(query)}


def build_draft(staff: Staff, period: Period) -> Payslip:
    return Payslip(
        business_id=staff.business_id,
        staff_id=staff.id,
        stored_staff_name=staff.name,
        period_from=period.first_date,
        period_to=period.last_date,
    )


def find_earner_ids(context: RequestContext, *, values: PayPeriod) -> set[UUID]:
    """Return the staff whose draft for the period would have earnings."""
    period = Period(values.period_from, values.period_to)
    period.validate_length(MAX_PAYSLIP_DAY_COUNT)
    # One query finds those with unpaid commission, so that only the others need a calculation.
    unpaid_lines = filter_unpaid(TransactionLine, Staff.id).limit_dates(last_date=period.last_date)
    query = select(Staff.id).where(unpaid_lines.select_total() > 0)
    commission_earner_ids = set(context.session.scalars(query))
    return {
        staff.id
        for staff in list_employed_staff(context, period)
        if staff.id in commission_earner_ids
        or calculate_draft(context, build_draft(staff, period)).breakdown.has_earnings
    }


def create_team_drafts(
    context: RequestContext, *, values: PayPeriod, earner_ids: set[UUID]
) -> TeamDraftsRead:
    """Draft for `earner_ids`. An existing draft is kept, so a retry adds nothing."""
    period = Period(values.period_from, values.period_to)
    team = list_employed_staff(context, period)
    missing_ids = earner_ids.difference(find_drafts(context))
    context.session.add_all(build_draft(staff, period) for staff in team if staff.id in missing_ids)
    context.session.flush()

    drafts_by_staff_id = find_drafts(context)
    result = TeamDraftsRead(items=[], other_drafts=[])
    for staff in team:
        if draft := drafts_by_staff_id.get(staff.id):
            drafts = result.items if draft.period == period else result.other_drafts
            drafts.append(PayslipRead.model_validate(draft))
    return result
