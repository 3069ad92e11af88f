from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from klimis.branches.models import Branch

MAX_AGE = timedelta(hours=3, minutes=30)


def subtract_within_day(instant: datetime, branch: Branch, *, minutes: float) -> datetime:
    """Subtract `minutes`, scaled down soon after midnight so that the branch's date is kept."""
    local_instant = instant.astimezone(ZoneInfo(branch.time_zone))
    midnight = datetime.combine(local_instant.date(), time(), local_instant.tzinfo)
    scale = min(1, (local_instant - midnight) / MAX_AGE)
    return instant - timedelta(minutes=minutes) * scale
