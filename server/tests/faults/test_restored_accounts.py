"""A restore brings back the accounts that were deleted after the backup."""

import pytest

from dev.main import DEV_JWT_SECRET
from klimis.commands import run_command
from tests.support.auth import delete_account, sign_in
from tests.support.deletion import delete_business


@pytest.fixture
def repeat_deletions(database_url, monkeypatch, caplog, tmp_path):
    """Return a function that runs the command on what the server has logged so far."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", DEV_JWT_SECRET.get_secret_value())

    def run_repeat_command():
        log_path = tmp_path / "klimis.log"
        log_path.write_text(caplog.text)
        run_command(["repeat-deletions", str(log_path)])

    return run_repeat_command


def test_command_deletes_only_the_logged_accounts(
    client, barber, cashier, create_backup, restore_backup, repeat_deletions
):
    create_backup()
    delete_account(barber).raise_for_status()
    restore_backup()

    repeat_deletions()

    assert [sign_in(client, member.email).status_code for member in (barber, cashier)] == [401, 200]


def test_command_skips_an_account_that_is_still_deleted(barber, repeat_deletions, capsys):
    delete_account(barber).raise_for_status()

    repeat_deletions()

    assert capsys.readouterr().out == ""


def test_command_names_a_last_admin_and_keeps_the_business(
    client, shop, admin, create_backup, restore_backup, repeat_deletions, capsys
):
    create_backup()
    delete_business(shop)
    restore_backup()

    repeat_deletions()

    assert f"email={admin.email}" in capsys.readouterr().out
    assert sign_in(client, admin.email).status_code == 200
