"""The date from which base pay counts. Earlier months have no sales to set against it."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from klimis.branches.models import DEFAULT_TIME_ZONE
from klimis.business.models import Business
from klimis.clock import get_business_date
from klimis.database.context import RequestContext
from klimis.payroll.models import Payslip, PayslipStatus
from klimis.payroll.terms_models import PaySettings
from klimis.staff.models import Staff

FIRST_PAID_DATE = select(func.min(Payslip.period_from)).where(
    Payslip.staff_id == Staff.id, Payslip.status == PayslipStatus.PAID
)
STAFF_DATES_QUERY = (
    select(
        Staff.id,
        Staff.created_at.label("added_at"),
        Business.created_at.label("registered_at"),
        PaySettings.employed_from,
        FIRST_PAID_DATE.label("first_paid_date"),
    )
    .join_from(Staff, Business, Business.id == Staff.business_id)
    .outerjoin(PaySettings, PaySettings.staff_id == Staff.id)
)


def load_first_pay_dates(context: RequestContext) -> dict[UUID, date]:
    """Return the dates by staff id. `PayTerms` applies a later `employed_from`."""
    first_dates = {}
    for row in context.session.execute(STAFF_DATES_QUERY):
        start_time = row.registered_at if row.employed_from else row.added_at
        # The whole month counts, as it does on that month's payslip.
        start_date = get_business_date(start_time, DEFAULT_TIME_ZONE).replace(day=1)
        first_dates[row.id] = min(start_date, row.first_paid_date or date.max)
    return first_dates
