from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from klimis.http.dependencies import Database
from klimis.limits import MAX_REPORT_DAY_COUNT
from klimis.pagination import Page, PageQuery
from klimis.payroll import commission, employment, queries, rates, summary
from klimis.payroll.periods import Period
from klimis.payroll.schemas import (
    CommissionLineRead,
    CommissionSummaryRead,
    PayCorrectionRead,
    PayoutRead,
    PaySummaryRead,
    TipRead,
)
from klimis.payroll.terms_schemas import (
    PayRates,
    PayRatesSet,
    PayRatesUpdate,
    PaySettingsRead,
    PaySettingsUpdate,
)
from klimis.roles import ADMIN_ONLY, ANY_ROLE
from klimis.schemas import BusinessDate

router = APIRouter(prefix="/staff/{staff_id}")


async def parse_period(
    from_date: Annotated[BusinessDate, Query(alias="from")],
    to_date: Annotated[BusinessDate, Query(alias="to")],
) -> Period:
    period = Period(from_date, to_date)
    period.validate_length(MAX_REPORT_DAY_COUNT)
    return period


PeriodQuery = Annotated[Period, Depends(parse_period)]


@router.get("/commission")
def summarize_commission(
    staff_id: UUID, database: Database, period: PeriodQuery
) -> CommissionSummaryRead:
    with database.begin_read(ANY_ROLE) as context:
        payee = queries.get_payee(context, staff_id=staff_id)
        return commission.summarize_commission(context, payee=payee, period=period)


@router.get("/commission-lines")
def list_commission_lines(
    staff_id: UUID, database: Database, period: PeriodQuery, page: PageQuery
) -> Page[CommissionLineRead]:
    with database.begin_read(ANY_ROLE) as context:
        payee = queries.get_payee(context, staff_id=staff_id)
        return commission.list_commission_lines(context, payee=payee, period=period, page=page)


@router.get("/tips")
def list_tips(staff_id: UUID, page: PageQuery, database: Database) -> Page[TipRead]:
    with database.begin_read(ANY_ROLE) as context:
        payee = queries.get_payee(context, staff_id=staff_id)
        return queries.list_tips(context, payee=payee, page=page)


@router.get("/payouts")
def list_payouts(staff_id: UUID, page: PageQuery, database: Database) -> Page[PayoutRead]:
    with database.begin_read(ANY_ROLE) as context:
        payee = queries.get_payee(context, staff_id=staff_id)
        return queries.list_payouts(context, payee=payee, page=page)


@router.get("/pay-corrections")
def list_pay_corrections(
    staff_id: UUID, page: PageQuery, database: Database
) -> Page[PayCorrectionRead]:
    with database.begin_read(ANY_ROLE) as context:
        payee = queries.get_payee(context, staff_id=staff_id)
        return queries.list_pay_corrections(context, payee=payee, page=page)


@router.get("/pay")
def summarize_pay(staff_id: UUID, database: Database) -> PaySummaryRead:
    with database.begin_read(ANY_ROLE) as context:
        return summary.summarize_pay(context, payee=queries.get_payee(context, staff_id=staff_id))


@router.put("/pay-rates")
def set_pay_rates(staff_id: UUID, body: PayRatesSet, database: Database) -> PayRates:
    """Without `dailyMinimum`, which release 1.0 does not send, the minimum keeps its value."""
    with database.begin_write(ADMIN_ONLY) as context:
        return rates.change_pay_rates(context, staff_id=staff_id, values=body)


@router.patch("/pay-rates")
def update_pay_rates(staff_id: UUID, body: PayRatesUpdate, database: Database) -> PayRates:
    """A rate that the body leaves out keeps its value."""
    with database.begin_write(ADMIN_ONLY) as context:
        return rates.change_pay_rates(context, staff_id=staff_id, values=body)


@router.patch("/pay-settings")
def update_pay_settings(
    staff_id: UUID, body: PaySettingsUpdate, database: Database
) -> PaySettingsRead:
    with database.begin_write(ADMIN_ONLY) as context:
        settings = employment.update_pay_settings(context, staff_id=staff_id, values=body)
        return PaySettingsRead.model_validate(settings)
