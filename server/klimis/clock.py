from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

# An earlier time comes from a clock that was reset, typically to 1970 or 2000.
MIN_DEVICE_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_business_date(instant: datetime, time_zone: str) -> date:
    """Return the calendar date of `instant` in a branch's IANA `time_zone`."""
    return instant.astimezone(ZoneInfo(time_zone)).date()


def resolve_device_time(device_time: datetime | None) -> datetime:
    """Return `device_time` in UTC, or the current time if it is absent or impossible."""
    now = get_current_time()
    if device_time is None:
        return now
    if not MIN_DEVICE_TIME <= device_time <= now:
        # A device keeps only milliseconds, and uses the result as a lower bound for later entries.
        return now.replace(microsecond=now.microsecond // 1_000 * 1_000)
    return device_time.astimezone(UTC)
