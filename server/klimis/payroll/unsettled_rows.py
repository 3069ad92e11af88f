"""Conditions for the rows that no payslip has settled. Each matches a partial index."""

from dataclasses import dataclass, replace
from datetime import date
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, and_, func, or_, select, update
from sqlalchemy.orm import InstrumentedAttribute

from klimis.cash_movements.models import IS_MOVEMENT_COUNTED, CashCategory, CashMovement
from klimis.database.context import RequestContext
from klimis.payroll.models import Advance, PayBalance, PayCorrection, PayCorrectionCause
from klimis.transactions.earnings import Tip
from klimis.transactions.models import TransactionLine

EarningModel = type[TransactionLine] | type[Tip]

EARNING_AMOUNTS = {TransactionLine: TransactionLine.commission_amount, Tip: Tip.amount}
PAYOUT_DATE = func.coalesce(CashMovement.wage_date, CashMovement.business_date)


@dataclass(frozen=True)
class UnsettledRows:
    amount_column: InstrumentedAttribute[int]
    date_column: InstrumentedAttribute[date] | ColumnElement[date]
    # Null until a payslip settles the row.
    payslip_column: InstrumentedAttribute[UUID | None]
    condition: ColumnElement[bool]

    def match_rows(self, payslip_id: UUID | None = None) -> ColumnElement[bool]:
        """Match the unsettled rows, or with `payslip_id` those that it has settled."""
        return and_(self.payslip_column == payslip_id, self.condition)

    def limit_dates(self, *, first_date: date = date.min, last_date: date = date.max) -> Self:
        is_in_range = self.date_column.between(first_date, last_date)
        return replace(self, condition=and_(self.condition, is_in_range))

    def select_total(self) -> ScalarSelect[int]:
        total = func.coalesce(func.sum(self.amount_column), 0)
        return select(total).where(self.match_rows()).scalar_subquery()

    def select_dates(self, payslip_id: UUID | None = None) -> Select[date]:
        return select(self.date_column).where(self.match_rows(payslip_id))

    def assign_payslip(self, context: RequestContext, payslip_id: UUID) -> None:
        context.session.execute(
            update(self.payslip_column.class_)
            .where(self.match_rows())
            .values({self.payslip_column: payslip_id})
            .execution_options(synchronize_session=False)
        )


def filter_unpaid(
    model: EarningModel, staff_id: UUID | InstrumentedAttribute[UUID]
) -> UnsettledRows:
    condition = and_(model.barber_id == staff_id, ~model.voided)
    return UnsettledRows(EARNING_AMOUNTS[model], model.business_date, model.payslip_id, condition)


def filter_voided_after_payment(model: EarningModel, staff_id: UUID) -> UnsettledRows:
    condition = and_(model.barber_id == staff_id, model.voided, model.payslip_id.is_not(None))
    return UnsettledRows(
        EARNING_AMOUNTS[model], model.business_date, model.reversal_payslip_id, condition
    )


def filter_payouts(category: CashCategory, staff_id: UUID) -> UnsettledRows:
    condition = and_(
        CashMovement.staff_id == staff_id, CashMovement.category == category, IS_MOVEMENT_COUNTED
    )
    return UnsettledRows(CashMovement.amount, PAYOUT_DATE, CashMovement.payslip_id, condition)


def filter_outside_advances(staff_id: UUID) -> UnsettledRows:
    condition = and_(Advance.staff_id == staff_id, Advance.voided_at.is_(None))
    return UnsettledRows(Advance.amount, Advance.business_date, Advance.payslip_id, condition)


def match_due_corrections(staff_id: UUID, last_date: date) -> ColumnElement[bool]:
    """A voided payout has already been deducted, so it is repaid whatever its date."""
    is_repayment = PayCorrection.cause == PayCorrectionCause.PAYOUT_VOIDED
    is_due = or_(PayCorrection.business_date <= last_date, is_repayment)
    return and_(PayCorrection.staff_id == staff_id, is_due)


def filter_corrections(balance: PayBalance, staff_id: UUID, last_date: date) -> UnsettledRows:
    condition = and_(match_due_corrections(staff_id, last_date), PayCorrection.balance == balance)
    return UnsettledRows(
        PayCorrection.amount, PayCorrection.business_date, PayCorrection.payslip_id, condition
    )
