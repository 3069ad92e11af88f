"""What each branch's drawer still owes its daily-paid staff for today and yesterday."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy import text

from klimis.branches.dates import list_branch_dates
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.payroll.terms import calculate_top_up
from klimis.roles import ADMIN_OR_CASHIER
from klimis.schemas import ApiModel

DAY_QUERY = text("SELECT * FROM list_wage_days(:first_date, :last_date)")
TOTAL_QUERY = text("SELECT * FROM sum_wage_amounts(:first_date, :last_date)")


class WageBalanceRead(ApiModel):
    id: str
    staff_id: UUID
    branch_id: UUID
    business_date: date
    service_count: int
    tips: int
    unpaid_amount: int = Field(
        description="Unsettled commission and tips of this branch, minus its payouts and what "
        "other branches overpaid. Excludes the top-up, so it is negative once that is paid."
    )
    commission: int = Field(description="In all branches, which the top-up is based on.")
    daily_minimum: int
    paid_top_up: int = Field(description="What a payslip has paid of the top-up.")
    last_clock_in: datetime | None = Field(description="In any branch.")
    pays_top_up: bool = Field(description="Whether the last clock-in was in this branch.")
    is_clocked_out: bool
    entry_ids: list[UUID] = Field(description="The outbox entries that the amounts include.")


@dataclass(frozen=True)
class WageDay:
    staff_id: UUID
    # None for an Admin, who has every branch.
    branch_ids: list[UUID] | None
    business_date: date
    daily_minimum: int
    paid_top_up: int
    last_branch_id: UUID | None
    last_clock_in: datetime | None
    is_clocked_out: bool


@dataclass(frozen=True)
class BranchTotals:
    commission: int = 0
    service_count: int = 0
    tips: int = 0
    unpaid_amount: int = 0
    entry_ids: list[UUID] = field(default_factory=list)


def build_balance(
    day: WageDay, branch_id: UUID, totals_by_branch_id: dict[UUID, BranchTotals]
) -> WageBalanceRead:
    own = totals_by_branch_id.get(branch_id, BranchTotals())
    commission = sum(totals.commission for totals in totals_by_branch_id.values())
    due_top_up = calculate_top_up(day.daily_minimum, commission) - day.paid_top_up
    other_balances = [
        totals.unpaid_amount + (due_top_up if other_id == day.last_branch_id else 0)
        for other_id, totals in totals_by_branch_id.items()
        if other_id != branch_id
    ]
    return WageBalanceRead(
        id=f"{branch_id}/{day.staff_id}/{day.business_date}",
        staff_id=day.staff_id,
        branch_id=branch_id,
        business_date=day.business_date,
        service_count=own.service_count,
        tips=own.tips,
        unpaid_amount=own.unpaid_amount + sum(min(balance, 0) for balance in other_balances),
        commission=commission,
        daily_minimum=day.daily_minimum,
        paid_top_up=day.paid_top_up,
        last_clock_in=day.last_clock_in,
        pays_top_up=day.last_branch_id == branch_id,
        is_clocked_out=day.is_clocked_out,
        entry_ids=own.entry_ids,
    )


def list_wage_balances(context: RequestContext) -> list[WageBalanceRead]:
    """Yesterday is included for a shift that runs past midnight."""
    if context.caller.role not in ADMIN_OR_CASHIER:
        return []
    # Covers every time zone, so that a shop without daily-paid staff needs only one query.
    utc_date = get_current_time().date()
    window = {"first_date": utc_date - timedelta(days=2), "last_date": utc_date + timedelta(days=1)}
    days = [WageDay(**row._asdict()) for row in context.session.execute(DAY_QUERY, window)]
    if not days:
        return []

    totals: dict[tuple[UUID, date], dict[UUID, BranchTotals]] = defaultdict(dict)
    for staff_id, day, branch_id, *amounts in context.session.execute(TOTAL_QUERY, window):
        totals[staff_id, day][branch_id] = BranchTotals(*amounts)
    return [
        build_balance(day, branch_id, totals[day.staff_id, day.business_date])
        for branch_id, today in list_branch_dates(context).items()
        for day in days
        if day.business_date in (today - timedelta(days=1), today)
        and (day.branch_ids is None or branch_id in day.branch_ids)
    ]
