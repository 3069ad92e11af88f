from pathlib import Path

import pytest

from tests.support.release import ADMIN_HEADERS, serve_upgraded_database
from tests.support.responses import get_success_body

ADJUSTED_SHIFT_ID = "5490a17f-405e-4d5c-b6af-58aac5f59550"
REVIEWED_SHIFT_ID = "1ec0c338-c471-47bf-8ba2-f81ec92ef75a"
NEVER_COUNTED_SHIFT_ID = "00000000-0000-4000-8000-000000000001"
EMPTY_SHIFT_ID = "00000000-0000-4000-8000-000000000002"


@pytest.fixture(scope="module")
def get_upgraded_shift():
    extra_sql = Path(__file__).with_name("invented_counts.sql").read_text()
    with serve_upgraded_database(extra_sql=extra_sql) as client:
        yield lambda shift_id: get_success_body(
            client.get(f"/shifts/{shift_id}", headers=ADMIN_HEADERS)
        )


def test_adjusted_summary_has_the_late_entries_the_void_and_the_recount(get_upgraded_shift):
    summary = get_upgraded_shift(ADJUSTED_SHIFT_ID)["adjustedSummary"]

    assert summary == summary | {
        "transactionCount": 5,
        "salesTotal": 336_999,
        "cashTotal": 150_000,
        "cashTipTotal": 3_000,
        "cashOutTotal": 187_000,
        "expectedCash": 261_000,
        "cashDifference": 0,
    }


def test_recorded_close_replaces_an_invented_count(get_upgraded_shift):
    shift = get_upgraded_shift(REVIEWED_SHIFT_ID)

    assert (shift["countedCash"], shift["summary"]["cashDifference"]) == (10_000, -50_000)
    assert shift["adjustments"] == []


def test_invented_count_without_a_close_is_removed(get_upgraded_shift):
    shift = get_upgraded_shift(NEVER_COUNTED_SHIFT_ID)

    assert (shift["status"], shift["countedCash"]) == ("uncounted", None)


def test_real_count_that_equals_the_opening_cash_is_kept(get_upgraded_shift):
    shift = get_upgraded_shift(EMPTY_SHIFT_ID)

    assert (shift["status"], shift["countedCash"]) == ("closed", 0)
