"""Moves a line's commission, or a tip, to another barber."""

from uuid import UUID

from sqlalchemy import select

from klimis.catalog.models import Service, ServiceType
from klimis.checkout import errors as checkout_errors
from klimis.checkout.commission import set_commission
from klimis.checkout.terms import load_line_terms
from klimis.corrections.errors import SaleHasNoTipError
from klimis.corrections.pay import correct_earning
from klimis.corrections.proration import prorate_commission
from klimis.database.context import RequestContext
from klimis.payroll.models import PayCorrectionCause
from klimis.staff.models import Staff
from klimis.transactions.corrections import CorrectedField
from klimis.transactions.earnings import Tip
from klimis.transactions.models import Transaction, TransactionLine
from klimis.transactions.schemas import SaleChangeRead

CAUSE = PayCorrectionCause.BARBER_CHANGED


def get_barber(context: RequestContext, barber_id: UUID) -> Staff:
    barber = context.find_record(Staff, barber_id)
    if barber is None:
        raise checkout_errors.SaleBarberNotFoundError
    if not barber.performs_services:
        raise checkout_errors.SaleBarberIneligibleError(staff_name=barber.name)
    return barber


def change_line_barber(
    context: RequestContext, sale: Transaction, *, line: TransactionLine, barber_id: UUID | None
) -> list[SaleChangeRead]:
    if barber_id == line.barber_id:
        return []
    if barber_id:
        get_barber(context, barber_id)
    elif context.get_record(Service, line.service_id).type is ServiceType.SERVICE:
        raise checkout_errors.BarberRequiredError(service_name=line.name)

    old_name = line.barber_name
    release_line(context, sale, line)
    assign_line(context, sale, line, barber_id=barber_id)
    return [
        SaleChangeRead(
            field=CorrectedField.BARBER,
            item_name=line.name,
            old_value=old_name,
            new_value=line.barber_name,
        )
    ]


def release_line(context: RequestContext, sale: Transaction, line: TransactionLine) -> None:
    """Take back what a payslip paid the line's barber, and return what its refunds took."""
    if line.payslip_id:
        correct_earning(context, line, sale=sale, cause=CAUSE, amount=-line.commission_amount)
        line.payslip_id = None
    for refund_line in sale.list_refund_lines(line):
        amount = refund_line.commission_amount
        correct_earning(context, refund_line, sale=sale, cause=CAUSE, amount=amount)


def assign_line(
    context: RequestContext, sale: Transaction, line: TransactionLine, *, barber_id: UUID | None
) -> None:
    terms = load_line_terms(
        context, service_id=line.service_id, barber_id=barber_id, sold_at=sale.created_at
    )
    line.barber_id = barber_id
    line.barber_name = terms.barber_name
    set_commission(line, terms.commission_rate)

    refund_lines = sale.list_refund_lines(line)
    for index, refund_line in enumerate(refund_lines):
        prorate_commission(refund_line, line=line, earlier_lines=refund_lines[:index])
        amount = -refund_line.commission_amount
        correct_earning(context, refund_line, sale=sale, cause=CAUSE, amount=amount)


def change_tip_barber(
    context: RequestContext, sale: Transaction, *, barber_id: UUID
) -> list[SaleChangeRead]:
    if sale.tip_amount == 0:
        raise SaleHasNoTipError
    if barber_id == sale.tip_barber_id:
        return []

    barber = get_barber(context, barber_id)
    change = SaleChangeRead(
        field=CorrectedField.TIP_BARBER, old_value=sale.tip_barber_name, new_value=barber.name
    )
    tip = context.session.scalars(select(Tip).filter_by(transaction_id=sale.id)).one()
    if tip.payslip_id:
        correct_earning(context, tip, sale=sale, cause=CAUSE, amount=-tip.amount)
        tip.payslip_id = None
    tip.barber_id = barber.id
    sale.tip_barber_id = barber.id
    sale.tip_barber_name = barber.name
    return [change]
