"""Maintenance commands: `python -m klimis.commands --help`. They read the server's settings."""

from argparse import ArgumentParser
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

import klimis.metadata  # noqa: F401
from klimis.accounts.account_deletion import delete_account, has_remaining_admins
from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import Credentials, find_user
from klimis.accounts.deletion_log import LoggedDeletion, parse_deletions
from klimis.accounts.errors import BusinessNameRequiredError
from klimis.accounts.memberships import list_last_admin_rows
from klimis.accounts.models import User
from klimis.business.models import Business
from klimis.database.engine import create_database_engine, create_session_factory
from klimis.http.client import Client
from klimis.sales_summaries.rebuild import rebuild_summaries
from klimis.settings import DatabaseSettings, Settings
from klimis.sync.restores import record_restores


def rebuild_all_summaries(session_factory: sessionmaker[Session]) -> None:
    """Recompute every business's report summaries from its sales."""
    with session_factory() as session:
        business_ids = session.scalars(select(Business.id)).all()
    for business_id in business_ids:
        date_count = rebuild_summaries(session_factory, business_id=business_id)
        print(f"business_id={business_id} rebuilt_date_count={date_count}")


def finish_restore(session_factory: sessionmaker[Session]) -> None:
    """After a restore, skip the lost receipt numbers and make the phones resend their entries."""
    with session_factory.begin() as session:
        restores = record_restores(session)
    for restore in restores:
        print(f"business_id={restore.business_id} backup_at={restore.backup_at.isoformat()}")


def build_auth_context(session_factory: sessionmaker[Session], settings: Settings) -> AuthContext:
    return AuthContext(
        session_factory=session_factory,
        settings=settings,
        language="id",
        client=Client("command", is_remote=False),
        public_url=str(settings.public_url or "").rstrip("/"),
    )


def delete_requested_account(
    session_factory: sessionmaker[Session], *, email: str, business_name: str | None
) -> None:
    """Delete the account of a user who has asked for it by e-mail."""
    with session_factory() as session:
        user = find_user(session, email.lower())
        if user is None:
            raise SystemExit(f"no account has email={email}")
        if business_name and not list_last_admin_rows(session, user):
            raise SystemExit(f"--business-name needs a last Admin, which email={email} is not")

    auth = build_auth_context(session_factory, Settings())
    try:
        delete_account(
            auth, Credentials(user.email, user.password_hash), business_name=business_name
        )
    except BusinessNameRequiredError as error:
        raise SystemExit(f"a last Admin needs --business-name: {error}") from error


def repeat_deletion(auth: AuthContext, deletion: LoggedDeletion) -> None:
    with auth.session_factory() as session:
        user = session.get(User, deletion.user_id)
        if user is None:
            return
        can_leave_businesses = has_remaining_admins(session, user, deletion)

    if deletion.is_business_closed:
        # The deletion of the business may have been cancelled since.
        print(f"skipped the deletion of a business: email={user.email}")
    elif not can_leave_businesses:
        print(f"skipped an Admin without a successor: email={user.email}")
    else:
        delete_account(auth, Credentials(user.email, user.password_hash), business_name=None)
        print(f"deleted user_id={user.id}")


def repeat_deletions(session_factory: sessionmaker[Session], *, log_path: Path) -> None:
    """After a restore, delete again the accounts whose deletion is in the server's log."""
    auth = build_auth_context(session_factory, Settings())
    with log_path.open(errors="replace") as log_file:
        deletions = parse_deletions(log_file)
    print(f"logged_deletion_count={len(deletions)}")
    for deletion in deletions:
        repeat_deletion(auth, deletion)


COMMANDS = {
    "delete-account": delete_requested_account,
    "finish-restore": finish_restore,
    "rebuild-summaries": rebuild_all_summaries,
    "repeat-deletions": repeat_deletions,
}


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m klimis.commands")
    subparsers = parser.add_subparsers(required=True)
    for name, command in COMMANDS.items():
        subparsers.add_parser(name, help=command.__doc__).set_defaults(command=command)

    deletion_parser = subparsers.choices["delete-account"]
    deletion_parser.add_argument("email")
    deletion_parser.add_argument(
        "--business-name", help="confirms deleting a last Admin's business"
    )
    subparsers.choices["repeat-deletions"].add_argument("log_path", type=Path)
    return parser


def run_command(arguments: list[str] | None = None) -> None:
    options = vars(build_parser().parse_args(arguments))
    command = options.pop("command")

    engine = create_database_engine(DatabaseSettings())
    try:
        command(create_session_factory(engine), **options)
    finally:
        engine.dispose()


if __name__ == "__main__":
    run_command()
