from datetime import timedelta
from decimal import Decimal

from sqlalchemy import delete, select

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


def set_fee_rates(context: RequestContext, *, values: FeeRatesSet) -> FeeRates:
    change = FeeRateChange(business_id=context.business_id, **values.model_dump())
    change.effective_from = values.effective_from or EARLIEST_DATE
    context.session.execute(
        delete(FeeRateChange).where(FeeRateChange.effective_from > change.effective_from)
    )
    context.session.merge(change)
    return FeeRates.model_validate(change)
