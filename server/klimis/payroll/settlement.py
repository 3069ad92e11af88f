"""Finds the earnings, payouts and corrections that no payslip has settled, and settles them.

Summing and settling use the same conditions, so under the business's write lock a payslip settles
exactly the rows that it counted. Each condition matches a partial index of unsettled rows.
"""

from dataclasses import dataclass, replace
from datetime import date
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashCategory, CashMovement
from klimis.database.context import RequestContext
from klimis.payroll.models import PayBalance, PayCorrection, Payslip
from klimis.payroll.periods import Period
from klimis.payroll.schemas import UnsettledAmounts
from klimis.transactions.earnings import Tip
from klimis.transactions.models import TransactionLine

EarningModel = type[TransactionLine] | type[Tip]

EARNING_AMOUNTS = {TransactionLine: TransactionLine.commission_amount, Tip: Tip.amount}


@dataclass(frozen=True)
class UnsettledRows:
    amount_column: InstrumentedAttribute[int]
    # Null until a payslip settles the row.
    payslip_column: InstrumentedAttribute[UUID | None]
    condition: ColumnElement[bool]

    def add_condition(self, condition: ColumnElement[bool]) -> Self:
        return replace(self, condition=and_(self.condition, condition))

    def select_total(self) -> ScalarSelect[int]:
        total = func.coalesce(func.sum(self.amount_column), 0)
        return select(total).where(self.payslip_column.is_(None), self.condition).scalar_subquery()

    def assign_payslip(self, context: RequestContext, payslip_id: UUID) -> None:
        context.session.execute(
            update(self.payslip_column.class_)
            .where(self.payslip_column.is_(None), self.condition)
            .values({self.payslip_column: payslip_id})
            .execution_options(synchronize_session=False)
        )


def filter_unpaid(model: EarningModel, staff_id: UUID) -> UnsettledRows:
    condition = and_(model.barber_id == staff_id, ~model.voided)
    return UnsettledRows(EARNING_AMOUNTS[model], model.payslip_id, condition)


def filter_voided_after_payment(model: EarningModel, staff_id: UUID) -> UnsettledRows:
    condition = and_(model.barber_id == staff_id, model.voided, model.payslip_id.is_not(None))
    return UnsettledRows(EARNING_AMOUNTS[model], model.reversal_payslip_id, condition)


def filter_payouts(category: CashCategory, staff_id: UUID) -> UnsettledRows:
    condition = and_(
        CashMovement.staff_id == staff_id, CashMovement.category == category, IS_MOVEMENT_COUNTED
    )
    return UnsettledRows(CashMovement.amount, CashMovement.payslip_id, condition)


def match_due_corrections(staff_id: UUID, period: Period) -> ColumnElement[bool]:
    return and_(PayCorrection.staff_id == staff_id, PayCorrection.business_date <= period.last_date)


def filter_corrections(balance: PayBalance, staff_id: UUID, period: Period) -> UnsettledRows:
    condition = and_(match_due_corrections(staff_id, period), PayCorrection.balance == balance)
    return UnsettledRows(PayCorrection.amount, PayCorrection.payslip_id, condition)


def find_last_tip_date(context: RequestContext, *, staff_id: UUID, period: Period) -> date:
    """Return the last date whose tips and tip payouts a payslip for `period` settles.

    When later payouts exceed later tips, the drawer has already paid some of this period's tips.
    The payslip then settles all dates, so that it does not pay those tips again.
    """
    later_tips = filter_unpaid(Tip, staff_id).add_condition(Tip.business_date > period.last_date)
    later_payouts = filter_payouts(CashCategory.TIP_PAYOUT, staff_id).add_condition(
        CashMovement.business_date > period.last_date
    )
    has_excess_payouts = later_payouts.select_total() > later_tips.select_total()
    return date.max if context.session.scalar(select(has_excess_payouts)) else period.last_date


def find_unsettled_rows(
    context: RequestContext, *, staff_id: UUID, period: Period
) -> dict[str, UnsettledRows]:
    """Map fields of `UnsettledAmounts` to their rows, which can be older than `period`."""
    last_tip_date = find_last_tip_date(context, staff_id=staff_id, period=period)
    lines = filter_unpaid(TransactionLine, staff_id)
    line_date = TransactionLine.business_date
    tip_payouts = filter_payouts(CashCategory.TIP_PAYOUT, staff_id)
    advances = filter_payouts(CashCategory.SALARY_ADVANCE, staff_id)
    return {
        "commission": lines.add_condition(line_date.between(period.first_date, period.last_date)),
        "earlier_commission": lines.add_condition(line_date < period.first_date),
        "voided_commission": filter_voided_after_payment(TransactionLine, staff_id),
        "tips": filter_unpaid(Tip, staff_id).add_condition(Tip.business_date <= last_tip_date),
        "voided_tips": filter_voided_after_payment(Tip, staff_id),
        "tip_payouts": tip_payouts.add_condition(CashMovement.business_date <= last_tip_date),
        "advances": advances.add_condition(CashMovement.business_date <= period.last_date),
        "commission_corrections": filter_corrections(PayBalance.COMMISSION, staff_id, period),
        "tip_corrections": filter_corrections(PayBalance.TIP, staff_id, period),
        "advance_corrections": filter_corrections(PayBalance.ADVANCE, staff_id, period),
    }


def sum_unsettled_amounts(
    context: RequestContext, *, staff_id: UUID, period: Period
) -> UnsettledAmounts:
    unsettled_rows = find_unsettled_rows(context, staff_id=staff_id, period=period)
    debt = select(func.coalesce(func.sum(Payslip.debt_delta), 0)).filter_by(staff_id=staff_id)
    query = select(
        debt.scalar_subquery().label("brought_forward"),
        *(rows.select_total().label(field_name) for field_name, rows in unsettled_rows.items()),
    )
    return UnsettledAmounts.model_validate(context.session.execute(query).one())


def settle_amounts(context: RequestContext, *, payslip: Payslip) -> None:
    unsettled_rows = find_unsettled_rows(context, staff_id=payslip.staff_id, period=payslip.period)
    for rows in unsettled_rows.values():
        rows.assign_payslip(context, payslip.id)
