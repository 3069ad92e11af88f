from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

MAX_OFFLINE_DURATION = timedelta(days=30)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_business_date(instant: datetime, time_zone: str) -> date:
    """Return the calendar date of `instant` in a branch's IANA `time_zone`."""
    return instant.astimezone(ZoneInfo(time_zone)).date()


def resolve_device_time(device_time: datetime | None) -> datetime:
    """Return `device_time` in UTC, or the current time if it is absent, future or too old."""
    now = get_current_time()
    if device_time is None or not now - MAX_OFFLINE_DURATION <= device_time <= now:
        return now
    return device_time.astimezone(UTC)
