from datetime import date, datetime
from uuid import uuid4

import pytest

from klimis.reports.comparison import build_like_comparison
from klimis.reports.scope import ReportScope


@pytest.mark.parametrize(
    ("dates", "today", "expected_dates", "is_cut"),
    [
        ("2027-01-10 2027-01-10", "2027-01-10", "2027-01-03 2027-01-03", True),
        ("2027-01-04 2027-01-10", "2027-01-10", "2026-12-28 2027-01-03", True),
        ("2027-01-01 2027-01-10", "2027-01-10", "2026-12-01 2026-12-10", True),
        ("2027-01-01 2027-01-31", "2027-01-10", "2026-12-01 2026-12-10", True),
        ("2027-03-01 2027-03-30", "2027-03-30", "2027-02-01 2027-02-28", False),
        ("2027-02-01 2027-02-28", "2027-02-28", "2027-01-01 2027-01-28", True),
        ("2027-02-01 2027-02-28", "2027-03-05", "2027-01-01 2027-01-31", False),
        ("2028-01-01 2028-03-10", "2028-03-10", "2027-01-01 2027-03-10", True),
        ("2027-01-05 2027-01-07", "2027-01-10", "2026-12-29 2026-12-31", False),
    ],
)
def test_chooses_the_like_period(dates, today, expected_dates, is_cut):
    scope = ReportScope(*map(date.fromisoformat, dates.split()), branch_id=None)
    local_times = {uuid4(): datetime.fromisoformat(f"{today}T15:00+07:00")}

    comparison = build_like_comparison(scope, local_times)

    assert f"{comparison.scope.from_date} {comparison.scope.to_date}" == expected_dates
    assert bool(comparison.cutoffs) is is_cut
