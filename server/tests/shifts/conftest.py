from datetime import datetime, time, timedelta
from functools import partial
from zoneinfo import ZoneInfo

import pytest

from tests.support.reviews import record_review, upload_review


@pytest.fixture
def get_past_time(shop):
    """Return a function that gives `hour` o'clock at the branch, by default yesterday."""

    def get_time(hour, *, days_ago=1):
        business_date = shop.today - timedelta(days=days_ago)
        return datetime.combine(business_date, time(hour), ZoneInfo(shop.branch.time_zone))

    return get_time


@pytest.fixture
def upload_entry(shop, cashier):
    return partial(upload_review, cashier, shop.branch)


@pytest.fixture
def record_entry(admin, upload_entry):
    """Return a function that records one of the cashier's entries through review."""
    return lambda entry_type, payload: record_review(admin, upload_entry(entry_type, payload))
