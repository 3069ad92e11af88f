import psycopg
import pytest

from dev.databases import create_temporary_database, migrate_database
from tests.support.release import RELEASE_REVISION, insert_release_rows

REGISTRATION_WITHOUT_SALES = """
    WITH business AS (
        INSERT INTO businesses
            (id, name, receipt_footer, points_per_amount, point_value, created_at, sync_version)
        VALUES (gen_random_uuid(), 'Pangkas Baru', '', 10000, 100, now(), 0) RETURNING id
    ), founder AS (
        INSERT INTO users (id, email, password_hash, recent_staff_ids, created_at)
        VALUES (gen_random_uuid(), 'baru@example.com', '', '{}', now()) RETURNING id
    )
    INSERT INTO staff (
        business_id, id, user_id, name, role, branch_ids,
        performs_services, active, invitation_status, created_at, sync_version
    )
    SELECT
        business.id, gen_random_uuid(), founder.id, 'Eko', 'admin', '{}',
        false, true, 'accepted', now(), 1
    FROM business, founder
"""


@pytest.fixture(scope="module")
def connection():
    with create_temporary_database("klimis_upgrade", revision=RELEASE_REVISION) as database_url:
        insert_release_rows(database_url)
        with psycopg.connect(database_url, autocommit=True) as upgraded_connection:
            upgraded_connection.execute(REGISTRATION_WITHOUT_SALES)
            migrate_database(database_url)
            yield upgraded_connection


def test_only_a_founder_without_sales_is_unverified(connection):
    rows = connection.execute("SELECT email FROM users WHERE NOT email_verified")

    assert rows.fetchall() == [("baru@example.com",)]


def test_pending_reset_code_is_kept(connection):
    rows = connection.execute("SELECT email, purpose, left(code_hash, 8) FROM email_codes")

    assert rows.fetchall() == [
        ("9157b52244bf4bbbb520ef98913ad21a@example.com", "password_reset", "2832dec6")
    ]
