"""Changes a person's pay settings, and follows their deactivation and reactivation."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from klimis.database.context import RequestContext
from klimis.payroll.errors import EmploymentDatesInvalidError
from klimis.payroll.periods import Period
from klimis.payroll.rates import change_pay_rates, get_staff_today, load_terms
from klimis.payroll.terms import NO_RATES
from klimis.payroll.terms_models import PayRateChange, PaySettings
from klimis.payroll.terms_schemas import PayRatesUpdate, PaySettingsUpdate
from klimis.staff.models import Staff


def get_or_create_settings(session: Session, staff: Staff) -> PaySettings:
    return session.merge(PaySettings(business_id=staff.business_id, staff_id=staff.id))


def update_pay_settings(
    context: RequestContext, *, staff_id: UUID, values: PaySettingsUpdate
) -> PaySettings:
    settings = get_or_create_settings(context.session, context.get_record(Staff, staff_id))
    settings.apply_changes(values.model_dump(exclude_unset=True))
    sets_date = values.employed_from or values.employed_to
    if sets_date and (settings.employed_from or date.min) > (settings.employed_to or date.max):
        raise EmploymentDatesInvalidError
    context.session.flush()
    return settings


def end_employment(session: Session, staff: Staff) -> None:
    """Make today the last date of employment, unless an Admin has entered one."""
    settings = get_or_create_settings(session, staff)
    settings.employed_to = settings.employed_to or get_staff_today(session, staff)


def resume_employment(context: RequestContext, staff: Staff) -> None:
    settings = get_or_create_settings(context.session, staff)
    yesterday = get_staff_today(context.session, staff) - timedelta(days=1)
    if settings.employed_to and settings.employed_to < yesterday:
        suspend_rates(context, staff, Period(settings.employed_to + timedelta(days=1), yesterday))
    settings.employed_to = None


def suspend_rates(context: RequestContext, staff: Staff, absence: Period) -> None:
    """Set the rates to 0 between two employments, so that those dates stay without pay."""
    terms = load_terms(context, staff_id=staff.id)
    if not terms.history:
        return
    context.session.execute(
        delete(PayRateChange).where(
            PayRateChange.staff_id == staff.id,
            PayRateChange.effective_from.between(absence.first_date, absence.last_date),
        )
    )
    return_date = absence.last_date + timedelta(days=1)
    changes = {absence.first_date: NO_RATES, return_date: terms.get_agreed_rates(return_date)}
    for day, rates in changes.items():
        values = PayRatesUpdate.model_validate(rates.model_dump() | {"effective_from": day})
        change_pay_rates(context, staff_id=staff.id, values=values)
