"""Records what a change to a sale adds to, or takes from, a barber's next payslip."""

from klimis.database.context import RequestContext
from klimis.payroll.models import PayBalance, PayCorrection, PayCorrectionCause
from klimis.transactions.earnings import Tip
from klimis.transactions.models import Transaction, TransactionLine
from klimis.transactions.refunds import RefundLine


def correct_earning(
    context: RequestContext,
    earning: TransactionLine | RefundLine | Tip,
    *,
    sale: Transaction,
    cause: PayCorrectionCause,
    amount: int,
) -> None:
    """Add the signed `amount` to the pay of the current barber of `earning`."""
    if amount == 0:
        return
    context.session.add(
        PayCorrection(
            business_id=context.business_id,
            staff_id=earning.barber_id,
            balance=PayBalance.TIP if isinstance(earning, Tip) else PayBalance.COMMISSION,
            cause=cause,
            amount=amount,
            receipt_no=sale.receipt_no,
            item_name=None if isinstance(earning, Tip) else earning.name,
            branch_id=earning.branch_id,
            business_date=earning.business_date,
        )
    )
