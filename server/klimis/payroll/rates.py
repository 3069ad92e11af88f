"""Loads `PayTerms`, and stores changes of rates."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from klimis.branches.models import Branch
from klimis.clock import get_business_date, get_current_time
from klimis.database.context import RequestContext
from klimis.payroll.periods import Period
from klimis.payroll.terms import NO_RATES, PayTerms
from klimis.payroll.terms_models import EARLIEST_DATE, PayRateChange, PaySettings
from klimis.payroll.terms_schemas import DatedPayRates, PayRates, PayRatesUpdate, PaySettingsRead
from klimis.staff.models import Staff

RATE_CHANGES = select(PayRateChange).order_by(PayRateChange.effective_from)


def get_staff_today(session: Session, staff: Staff) -> date:
    """Return today's date in a branch of `staff`, or in any branch if they have none."""
    query = (
        select(Branch.time_zone)
        .filter_by(business_id=staff.business_id)
        .order_by(Branch.id.in_(staff.branch_ids).desc(), Branch.id)
    )
    return get_business_date(get_current_time(), session.scalars(query.limit(1)).one())


def get_pay_settings(context: RequestContext, *, staff_id: UUID) -> PaySettingsRead:
    settings = context.session.get(PaySettings, (context.business_id, staff_id))
    return PaySettingsRead.model_validate(settings or {})


def build_terms(changes: Iterable[PayRateChange], settings: PaySettingsRead) -> PayTerms:
    values = NO_RATES.model_dump()
    history = []
    for change in changes:
        values |= {name: rate for name in values if (rate := getattr(change, name)) is not None}
        history.append(DatedPayRates(effective_from=change.effective_from, **values))
    employment = Period(settings.employed_from or date.min, settings.employed_to or date.max)
    return PayTerms(history, employment)


def load_terms(context: RequestContext, *, staff_id: UUID) -> PayTerms:
    settings = get_pay_settings(context, staff_id=staff_id)
    return build_terms(context.session.scalars(RATE_CHANGES.filter_by(staff_id=staff_id)), settings)


def load_team_terms(context: RequestContext) -> dict[UUID, PayTerms]:
    """Return the terms of everyone who has rates, by staff id, in two queries."""
    settings = {row.staff_id: row for row in context.session.scalars(select(PaySettings))}
    changes_by_staff_id = defaultdict(list)
    for change in context.session.scalars(RATE_CHANGES):
        changes_by_staff_id[change.staff_id].append(change)
    return {
        staff_id: build_terms(changes, PaySettingsRead.model_validate(settings.get(staff_id, {})))
        for staff_id, changes in changes_by_staff_id.items()
    }


def change_pay_rates(
    context: RequestContext, *, staff_id: UUID, values: PayRatesUpdate
) -> PayRates:
    """Store the rates that `values` sets, and return all rates of their effective date."""
    staff = context.get_record(Staff, staff_id)
    terms = load_terms(context, staff_id=staff.id)
    default_date = get_staff_today(context.session, staff) if terms.history else EARLIEST_DATE
    effective_from = values.effective_from or default_date
    new_rates = values.model_dump(exclude_unset=True, exclude={"effective_from"})
    if new_rates:
        key = {"business_id": staff.business_id, "staff_id": staff.id}
        context.session.merge(PayRateChange(**key, effective_from=effective_from, **new_rates))
        context.session.flush()
    return PayRates.model_validate(terms.get_agreed_rates(effective_from).model_dump() | new_rates)
