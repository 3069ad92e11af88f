"""Which events count as a restore, and what they do to a sync cursor."""

import subprocess
from datetime import datetime

import psycopg
import pytest

from klimis.business.models import SyncCounter
from klimis.clock import get_current_time
from klimis.commands import run_command
from tests.support.reports import get_report
from tests.support.sales import list_sales
from tests.support.sync import pull_page


def get_counter_version(client, shop):
    with client.app.state.session_factory() as session:
        return session.get_one(SyncCounter, shop.id).version


@pytest.fixture
def restore_files(cluster, cashier):
    """Copy the data directory now, like a disk snapshot. Return a function that restores it."""

    def run_while_stopped(shell_command):
        cluster.crash()
        subprocess.run(["sh", "-c", shell_command], cwd=cluster.directory, check=True)
        cluster.start()

    run_while_stopped("cp -pR data snapshot")
    return lambda: run_while_stopped("rm -r data && mv snapshot data")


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


def test_dump_is_detected_without_the_command(admin, shop, create_backup, restore_backup):
    earliest_time = get_current_time()
    shop.add_customer()
    latest_time = get_current_time()
    create_backup()

    restore_backup()

    [restore] = pull_page(admin)["restores"]
    assert earliest_time < datetime.fromisoformat(restore["backupAt"]) < latest_time


def test_crash_recovery_keeps_a_cursor(cluster, shop, cashier):
    first_page = pull_page(cashier)

    cluster.crash()
    cluster.start()
    page_before_write = pull_page(cashier, first_page)
    shop.add_customer()
    page_after_write = pull_page(cashier, first_page)

    assert (page_before_write["reset"], page_after_write["reset"]) == (False, False)


def test_vacuum_full_keeps_a_cursor(database_url, cashier):
    first_page = pull_page(cashier)

    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("VACUUM FULL sync_counters")

    assert not pull_page(cashier, first_page)["reset"]


def test_restored_files_reset_a_device_after_the_counter_passed_its_cursor(
    shop, cashier, restore_files
):
    shop.add_customer(name="Budi")
    page_before_restore = pull_page(cashier)

    restore_files()
    shop.add_customer(name="Yoga")
    shop.add_customer(name="Rizky")

    assert pull_page(cashier, page_before_restore)["reset"]


def test_command_records_a_restore_that_left_no_trace(cashier, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    run_command(["finish-restore"])

    assert len(pull_page(cashier)["restores"]) == 1


def test_promoted_replica_is_detected_without_the_command(cluster, cashier):
    cluster.crash()
    (cluster.directory / "data" / "standby.signal").touch()
    cluster.start()

    cluster.run_program("pg_ctl", "promote")

    assert len(pull_page(cashier)["restores"]) == 1
