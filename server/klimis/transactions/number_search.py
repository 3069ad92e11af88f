"""Matches part of a receipt number, `CODE-YYYYMMDD-COUNTER`, without scanning the sales.

A part is turned into the branches, dates and counters that could have produced it. Those
columns have indexes, and LIKE then checks only the rows that they return.
"""

from datetime import date, timedelta

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    and_,
    any_,
    false,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from klimis.branches.models import Branch
from klimis.database.context import RequestContext
from klimis.transactions.models import ReceiptCounter, Transaction

DATE_LENGTH = len("YYYYMMDD")
MIN_COUNTER_WIDTH = len("0001")
MIN_COUNTER_PART_LENGTH = 3


def list_history_dates(context: RequestContext) -> dict[str, date]:
    """Map `YYYYMMDD` to its date, from the first sale to the last."""
    query = select(func.min(Transaction.business_date), func.max(Transaction.business_date))
    first_date, last_date = context.session.execute(query).one()
    day_count = (last_date - first_date).days + 1 if first_date else 0
    dates = (first_date + timedelta(days=offset) for offset in range(day_count))
    return {f"{day:%Y%m%d}": day for day in dates}


def get_max_counter(context: RequestContext) -> int:
    return context.session.scalar(select(func.max(ReceiptCounter.last_number))) or 0


def get_counter_width(counter: int) -> int:
    return max(len(str(counter)), MIN_COUNTER_WIDTH)


def match_date_prefix(context: RequestContext, prefix: str) -> ColumnElement[bool]:
    dates = [day for text, day in list_history_dates(context).items() if text.startswith(prefix)]
    return Transaction.business_date.between(dates[0], dates[-1]) if dates else false()


def match_date_suffix(context: RequestContext, suffix: str) -> ColumnElement[bool]:
    dates = [day for text, day in list_history_dates(context).items() if text.endswith(suffix)]
    return Transaction.business_date == any_(literal(dates, ARRAY(Date))) if dates else false()


def match_branch_code_suffix(context: RequestContext, suffix: str) -> ColumnElement[bool]:
    branch_ids = context.session.scalars(select(Branch.id).where(Branch.code.endswith(suffix)))
    return Transaction.branch_id.in_(branch_ids.all())


def match_counter_prefix(context: RequestContext, prefix: str) -> ColumnElement[bool]:
    """Only a counter of the minimum width has leading zeros."""
    max_width = get_counter_width(0 if prefix.startswith("0") else get_max_counter(context))
    ranges = [
        (int(prefix.ljust(width, "0")), int(prefix.ljust(width, "9")))
        for width in range(max(len(prefix), MIN_COUNTER_WIDTH), max_width + 1)
    ]
    return or_(false(), *(Transaction.receipt_sequence.between(*bounds) for bounds in ranges))


def list_counters_containing(digits: str, *, max_counter: int) -> list[int]:
    """Return the counters whose printed form contains `digits`, up to about `max_counter`."""
    counters: set[int] = set()
    for suffix_length in range(get_counter_width(max_counter) - len(digits) + 1):
        # With 2 digits after "142", the runs are 14200 to 14299, 114200 to 114299, and so on.
        run_length = 10**suffix_length
        run_starts = range(
            int(digits) * run_length, max_counter + 1, run_length * 10 ** len(digits)
        )
        for run_start in run_starts:
            counters.update(range(run_start, run_start + run_length))
    return sorted(counter for counter in counters if digits in f"{counter:0{MIN_COUNTER_WIDTH}}")


def match_before_sorting(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Make PostgreSQL collect the matches first.

    Otherwise it reads the list from the newest sale until it has a page, which scans the whole
    history for a low counter or an early date.
    """
    matching_ids = select(Transaction.id).where(condition).correlate(None).scalar_subquery()
    return Transaction.id == any_(func.array(matching_ids))


def match_digits(context: RequestContext, digits: str) -> ColumnElement[bool]:
    """Match a counter, part of one, or a whole date."""
    counters = [int(digits)]
    if len(digits) >= MIN_COUNTER_PART_LENGTH:
        counters += list_counters_containing(digits, max_counter=get_max_counter(context))
    condition = Transaction.receipt_sequence == any_(literal(counters, ARRAY(BigInteger)))
    if len(digits) == DATE_LENGTH:
        condition = or_(condition, match_date_prefix(context, digits))
    return match_before_sorting(condition)


def match_number_part(context: RequestContext, text: str) -> ColumnElement[bool]:
    """Match the receipt numbers that contain `text`, which has a hyphen."""
    is_in_number = Transaction.receipt_no.contains(text)
    first, second, *other_segments = text.split("-")
    if second and not second.isdigit():
        return false()

    is_code_and_date = and_(
        match_branch_code_suffix(context, first), match_date_prefix(context, second)
    )
    if other_segments:
        return and_(is_code_and_date, is_in_number) if len(second) == DATE_LENGTH else false()
    if first and not first.isdigit():
        return is_code_and_date

    is_date_end = match_date_suffix(context, first)
    if not second:
        return or_(is_code_and_date, match_before_sorting(is_date_end))
    is_date_and_counter = and_(is_date_end, match_counter_prefix(context, second), is_in_number)
    return or_(is_code_and_date, match_before_sorting(is_date_and_counter))
