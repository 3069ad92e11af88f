from datetime import timedelta

from sqlalchemy import func, select

from klimis.accounts import erasure
from klimis.business.models import Restore
from klimis.clock import get_current_time
from klimis.metadata import metadata
from tests.routes.scenario import Scenario
from tests.support.auth import sign_in
from tests.support.deletion import delete_business, read_cancellation_url
from tests.support.responses import get_error

TABLES_WITHOUT_BUSINESS_ID = {"businesses", "email_codes", "rate_limit_events", "users"}


def erase_due_businesses(app):
    while erasure.erase_next_batch(app.state.session_factory):
        pass


def count_rows_by_table(app, shop):
    """Omits the tables in which `shop` has no row."""
    columns = [
        table.c.business_id for table in metadata.tables.values() if "business_id" in table.c
    ]
    with app.state.session_factory() as session:
        return {
            column.table.name: row_count
            for column in [metadata.tables["businesses"].c.id, *columns]
            if (row_count := session.scalar(select(func.count()).where(column == shop.id)))
        }


def test_erasure_finds_every_table_with_business_data():
    names = {name for name, table in metadata.tables.items() if "business_id" not in table.c}

    assert names == TABLES_WITHOUT_BUSINESS_ID


def test_every_row_is_erased_after_14_days(app, client, advance_time, monkeypatch):
    monkeypatch.setattr(erasure, "BATCH_ROW_COUNT", 2)
    shop = Scenario(client).shop
    delete_business(shop)
    advance_time(days=14)

    erase_due_businesses(app)

    assert count_rows_by_table(app, shop) == {}


def test_another_business_keeps_every_row(app, client, shop, advance_time):
    other_shop = Scenario(client).shop
    expected = count_rows_by_table(app, other_shop)
    delete_business(shop)
    advance_time(days=14)

    erase_due_businesses(app)

    assert count_rows_by_table(app, other_shop) == expected


def test_nothing_is_erased_before_14_days(app, shop, advance_time):
    delete_business(shop)
    expected = count_rows_by_table(app, shop)
    advance_time(days=13, hours=23)

    erase_due_businesses(app)

    assert count_rows_by_table(app, shop) == expected


def test_nothing_is_erased_after_a_cancellation(app, client, shop, admin, mailer, advance_time):
    delete_business(shop)
    client.post(read_cancellation_url(mailer, admin.email))
    expected = count_rows_by_table(app, shop)
    advance_time(days=14)

    erase_due_businesses(app)

    assert count_rows_by_table(app, shop) == expected


def test_account_without_another_business_is_erased(app, client, shop, cashier, advance_time):
    delete_business(shop)
    advance_time(days=14)

    erase_due_businesses(app)

    assert get_error(sign_in(client, cashier.email)) == (401, "invalid_credentials")


def test_account_with_another_business_stays(
    app, client, shop, barber, second_sign_in, advance_time
):
    delete_business(shop)
    advance_time(days=14)

    erase_due_businesses(app)

    assert sign_in(client, barber.email).json()["business"] == second_sign_in.json()["business"]


class TestAfterRestore:
    """The backup has the deletion, and may lack its cancellation."""

    def restore_backup(self, shop, *, backup_age):
        now = get_current_time()
        shop.insert_record(Restore, backup_at=now - backup_age, restored_at=now)

    def test_link_cancels_the_deletion_again(self, app, client, shop, admin, mailer, advance_time):
        delete_business(shop)
        advance_time(days=20)
        self.restore_backup(shop, backup_age=timedelta(days=19))

        erase_due_businesses(app)

        assert client.post(read_cancellation_url(mailer, admin.email)).status_code == 200

    def test_erasure_follows_14_days_later(self, app, shop, advance_time):
        delete_business(shop)
        advance_time(days=20)
        self.restore_backup(shop, backup_age=timedelta(days=19))
        erase_due_businesses(app)
        advance_time(days=14)

        erase_due_businesses(app)

        assert count_rows_by_table(app, shop) == {}

    def test_erasure_that_may_have_begun_is_not_postponed(self, app, shop, advance_time):
        delete_business(shop)
        advance_time(days=20)
        self.restore_backup(shop, backup_age=timedelta(days=5))

        erase_due_businesses(app)

        assert count_rows_by_table(app, shop) == {}
