"""A merged shift closes with one summary per opening, any of which a separation can leave first.

They cannot be calculated at the separation, because corrections and recounts overwrite their input.
"""

from datetime import datetime
from typing import Any

from klimis.database.context import RequestContext
from klimis.shift_closing.summary import calculate_summary
from klimis.shifts.models import Shift
from klimis.shifts.separated_shifts import get_closing_opening, get_openings

# Maps the time of each opening to the closing summary of a shift that begins with it.
ClosingSummaries = dict[datetime, Any]


def calculate_closing_summaries(
    context: RequestContext, shift: Shift, *, counted_cash: int
) -> ClosingSummaries:
    summaries = {}
    for opened_at in get_openings(shift):
        since = None if opened_at == shift.opened_at else opened_at
        summary = calculate_summary(context, shift=shift, counted_cash=counted_cash, since=since)
        summaries[opened_at] = summary.model_dump(mode="json")
    return summaries


def get_closing_summaries(shift: Shift) -> ClosingSummaries:
    later_summaries = (shift.later_summaries or {}).items()
    return dict.fromkeys(get_closing_opening(shift), shift.closing_summary) | {
        datetime.fromisoformat(opened_at): summary for opened_at, summary in later_summaries
    }


def set_closing_summaries(shift: Shift, summaries: ClosingSummaries) -> None:
    """Drop the summaries of the openings before the shift's own."""
    # An opening that arrived after the close has no summary.
    first_time = min(time for time in summaries if time >= shift.opened_at)
    shift.closing_opened_at = first_time
    shift.closing_opening_cash = get_openings(shift)[first_time]
    shift.closing_summary = summaries[first_time]
    shift.later_summaries = {
        time.isoformat(): summary for time, summary in summaries.items() if time > first_time
    } or None
