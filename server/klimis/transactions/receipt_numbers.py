from datetime import date, datetime

from sqlalchemy import exists, func, text, update

from klimis.branches.models import Branch
from klimis.business.models import Restore
from klimis.database.context import RequestContext
from klimis.transactions.models import ReceiptCounter

RECEIPT_NUMBER_PATTERN = r"^.{1,20}-[0-9]{8}-[0-9]{4,12}$"

INCREMENT_STATEMENT = text("""
    INSERT INTO receipt_counters (business_id, branch_id, last_number)
    VALUES (:business_id, :branch_id, 1)
    ON CONFLICT (business_id, branch_id)
        DO UPDATE SET last_number = receipt_counters.last_number + 1
    RETURNING last_number
""")


def allocate_receipt_sequence(
    context: RequestContext, branch: Branch, *, printed_number: str | None, created_at: datetime
) -> int:
    """Return the sequence of `printed_number` if a restore lost that sale, or else the next one."""
    if printed_number:
        sequence = int(printed_number.rpartition("-")[2])
        if reclaim_skipped_number(context, branch, sequence=sequence, created_at=created_at):
            return sequence
    return increment_receipt_counter(context, branch)


def reclaim_skipped_number(
    context: RequestContext, branch: Branch, *, sequence: int, created_at: datetime
) -> bool:
    """Remove `sequence` from the skipped numbers, provided that the sale predates a restore."""
    number = func.multirange(func.int8range(sequence, sequence + 1))
    statement = (
        update(ReceiptCounter)
        .where(
            ReceiptCounter.branch_id == branch.id,
            ReceiptCounter.skipped_numbers.contains(number),
            exists().where(Restore.restored_at >= created_at),
        )
        .values(skipped_numbers=ReceiptCounter.skipped_numbers - number)
        .returning(ReceiptCounter.branch_id)
    )
    return context.session.scalar(statement) is not None


def increment_receipt_counter(context: RequestContext, branch: Branch) -> int:
    """Return the branch's next number. A rollback releases it, so only a restore leaves a gap."""
    parameters = {"business_id": context.business_id, "branch_id": branch.id}
    return int(context.session.scalars(INCREMENT_STATEMENT, parameters).one())


def format_receipt_number(branch: Branch, business_date: date, sequence: int) -> str:
    return f"{branch.code}-{business_date:%Y%m%d}-{sequence:04d}"
