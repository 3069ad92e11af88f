from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import select, update

from klimis.database.context import RequestContext
from klimis.expenses.models import FeeRateChange
from klimis.expenses.schemas import FeeRates, FeeRatesSet
from klimis.payroll.periods import ALL_TIME, Period
from klimis.payroll.terms_models import EARLIEST_DATE

NO_FEES = FeeRates(sales_tax_pct=Decimal(0), qris_fee_pct=Decimal(0))


def list_fee_periods(context: RequestContext) -> list[tuple[Period, FeeRates]]:
    """Divide all time into periods of constant rates, oldest first."""
    changes = context.session.scalars(
        select(FeeRateChange).order_by(FeeRateChange.effective_from)
    ).all()
    change_dates = [change.effective_from for change in changes]
    first_dates = [ALL_TIME.first_date, *change_dates]
    last_dates = [*(day - timedelta(days=1) for day in change_dates), ALL_TIME.last_date]
    rates = [NO_FEES, *map(FeeRates.model_validate, changes)]
    return list(zip(map(Period, first_dates, last_dates), rates, strict=True))


def get_latest_fee_rates(context: RequestContext) -> FeeRates:
    _, rates = list_fee_periods(context)[-1]
    return rates


def split_fee_period(context: RequestContext, day: date, changes: dict[str, Decimal]) -> None:
    """Start a period on `day`, with `changes` applied to the rates of that day."""
    rates = next(rates for period, rates in list_fee_periods(context) if day <= period.last_date)
    context.session.merge(
        FeeRateChange(
            business_id=context.business_id, effective_from=day, **rates.model_dump() | changes
        )
    )


def set_fee_rates(context: RequestContext, *, values: FeeRatesSet) -> FeeRates:
    if changes := values.model_dump(exclude_unset=True, exclude={"effective_from"}):
        first_date = values.effective_from or EARLIEST_DATE
        split_fee_period(context, first_date, changes)
        context.session.execute(
            update(FeeRateChange).where(FeeRateChange.effective_from >= first_date).values(changes)
        )
    return get_latest_fee_rates(context)
