from uuid import UUID

from klimis.database.context import RequestContext
from klimis.payroll.models import PaySettings
from klimis.payroll.schemas import PayRates, PayRatesUpdate
from klimis.staff.models import Staff


def get_pay_rates(context: RequestContext, *, staff_id: UUID) -> PayRates:
    settings = context.session.get(PaySettings, (context.business_id, staff_id))
    if settings is None:
        return PayRates(monthly_base_pay=0, daily_allowance=0)
    return PayRates.model_validate(settings)


def set_pay_rates(context: RequestContext, *, staff_id: UUID, rates: PayRates) -> None:
    staff = context.get_record(Staff, staff_id)
    context.session.merge(
        PaySettings(business_id=context.business_id, staff_id=staff.id, **rates.model_dump())
    )
    context.session.flush()


def update_pay_rates(
    context: RequestContext, *, staff_id: UUID, values: PayRatesUpdate
) -> PayRates:
    stored_rates = get_pay_rates(context, staff_id=staff_id)
    rates = stored_rates.model_copy(update=values.model_dump(exclude_unset=True))
    set_pay_rates(context, staff_id=staff_id, rates=rates)
    return rates
