"""A restore brings back the accounts that were deleted after the backup."""

import json

import pytest

from dev.main import DEV_JWT_SECRET
from klimis.commands import run_command
from klimis.roles import Role
from tests.support.auth import delete_account, sign_in
from tests.support.deletion import delete_business


@pytest.fixture
def repeat_deletions(database_url, monkeypatch, caplog, tmp_path):
    """Return a function that runs the command on what the server has logged so far."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", DEV_JWT_SECRET.get_secret_value())

    def run_repeat_command(log_text=None):
        log_path = tmp_path / "klimis.log"
        log_path.write_text(log_text or caplog.text)
        run_command(["repeat-deletions", str(log_path)])

    return run_repeat_command


@pytest.fixture
def second_admin(shop):
    return shop.add_member(Role.ADMIN, name="Eko")


def list_sign_in_statuses(client, *members):
    return [sign_in(client, member.email).status_code for member in members]


def update_staff(admin, member, **fields):
    admin.patch(f"/staff/{member.id}", json=fields).raise_for_status()


def test_command_deletes_only_the_logged_accounts(
    client, barber, cashier, create_backup, restore_backup, repeat_deletions
):
    create_backup()
    delete_account(barber).raise_for_status()
    restore_backup()

    repeat_deletions()

    assert list_sign_in_statuses(client, barber, cashier) == [401, 200]


def test_command_skips_an_account_that_is_still_deleted(barber, repeat_deletions, capsys):
    delete_account(barber).raise_for_status()

    repeat_deletions()

    assert capsys.readouterr().out == "logged_deletion_count=1\n"


def test_command_reports_a_log_without_deletions(repeat_deletions, capsys):
    repeat_deletions("INFO server started")

    assert capsys.readouterr().out == "logged_deletion_count=0\n"


def test_command_reads_a_log_that_is_wrapped_in_json(barber, repeat_deletions, caplog, capsys):
    delete_account(barber).raise_for_status()

    repeat_deletions(json.dumps({"log": caplog.text, "stream": "stderr"}))

    assert capsys.readouterr().out == "logged_deletion_count=1\n"


def test_command_names_a_last_admin_and_keeps_the_business(
    client, shop, admin, create_backup, restore_backup, repeat_deletions, capsys
):
    create_backup()
    delete_business(shop)
    restore_backup()

    repeat_deletions()

    assert f"skipped the deletion of a business: email={admin.email}" in capsys.readouterr().out
    assert sign_in(client, admin.email).status_code == 200


def test_closed_business_is_not_left_to_a_dismissed_admin(
    client, shop, admin, second_admin, create_backup, restore_backup, repeat_deletions
):
    create_backup()
    update_staff(admin, second_admin, active=False)
    delete_business(shop)
    restore_backup()

    repeat_deletions()

    assert sign_in(client, admin.email).status_code == 200


def test_admin_who_left_before_the_business_closed_is_deleted(
    client, shop, admin, second_admin, create_backup, restore_backup, repeat_deletions
):
    create_backup()
    delete_account(second_admin).raise_for_status()
    delete_business(shop)
    restore_backup()

    repeat_deletions()

    assert list_sign_in_statuses(client, admin, second_admin) == [200, 401]


def test_admin_whose_successor_was_promoted_after_the_backup_is_skipped(
    admin, second_admin, cashier, create_backup, restore_backup, repeat_deletions, capsys
):
    create_backup()
    update_staff(admin, second_admin, active=False)
    update_staff(admin, cashier, role="admin")
    delete_account(admin).raise_for_status()
    restore_backup()

    repeat_deletions()

    assert f"skipped an Admin without a successor: email={admin.email}" in capsys.readouterr().out
