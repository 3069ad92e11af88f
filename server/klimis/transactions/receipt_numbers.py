from datetime import date

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.transactions.models import ReceiptCounter


def increment_receipt_counter(context: RequestContext, branch: Branch) -> int:
    """Return the branch's next number. A rollback releases it, so the sequence has no gaps."""
    counter = context.session.get(ReceiptCounter, (context.business_id, branch.id))
    if counter is None:
        counter = ReceiptCounter(
            business_id=context.business_id, branch_id=branch.id, last_number=0
        )
        context.session.add(counter)
    counter.last_number += 1
    return counter.last_number


def format_receipt_number(branch: Branch, business_date: date, sequence: int) -> str:
    return f"{branch.code}-{business_date:%Y%m%d}-{sequence:04d}"
