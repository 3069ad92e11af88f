"""pg_dump and pg_restore, without the restart of PostgreSQL that would reset devices anyway."""

import pytest

from klimis.business.models import SyncCounter
from tests.support.reports import get_report
from tests.support.sales import list_sales
from tests.support.sync import pull_page


def get_counter_version(client, shop):
    with client.app.state.session_factory() as session:
        return session.get_one(SyncCounter, shop.id).version


@pytest.fixture
def create_backup(cluster, database_url):
    return lambda: cluster.run_program("pg_dump", "--format=custom", "--file=backup", database_url)


@pytest.fixture
def restore_backup(cluster, database_url):
    options = ["--clean", "--single-transaction", "--dbname", database_url]
    return lambda: cluster.run_program("pg_restore", *options, "backup")


def test_restore_resets_a_device_after_the_counter_passed_its_cursor(
    client, shop, cashier, create_backup, restore_backup
):
    create_backup()
    shop.add_customer(name="Budi")
    page_before_restore = pull_page(cashier)
    cursor_version = get_counter_version(client, shop)

    restore_backup()
    while get_counter_version(client, shop) <= cursor_version:
        shop.add_customer(name="Yoga")

    assert pull_page(cashier, page_before_restore)["reset"]


def test_backup_alone_does_not_reset_a_device(cashier, create_backup):
    first_page = pull_page(cashier)

    create_backup()

    assert not pull_page(cashier, first_page)["reset"]


def test_report_counts_restored_and_later_sales_once(
    shop, create_sale, create_backup, restore_backup
):
    create_sale()
    create_backup()

    restore_backup()
    create_sale()

    assert get_report(shop)["salesTotal"] == 100_000


def test_restored_database_still_isolates_businesses(
    other_shop, create_sale, create_backup, restore_backup
):
    create_sale()
    create_backup()

    restore_backup()

    assert list_sales(other_shop.admin) == []
