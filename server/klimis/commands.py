"""Maintenance commands: `python -m klimis.commands --help`. They read the server's settings."""

from argparse import ArgumentParser
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

import klimis.metadata  # noqa: F401
from klimis.accounts.account_deletion import delete_account
from klimis.accounts.context import AuthContext
from klimis.accounts.credentials import Credentials, find_user
from klimis.accounts.deletion_log import parse_deleted_user_ids
from klimis.accounts.errors import BusinessNameRequiredError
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
    settings = Settings()
    if business_name and settings.public_url is None:
        raise SystemExit("PUBLIC_URL must be set, for the cancellation link")
    with session_factory() as session:
        user = find_user(session, email.lower())
    if user is None:
        raise SystemExit(f"no account has email={email}")

    auth = build_auth_context(session_factory, settings)
    try:
        delete_account(
            auth, Credentials(user.email, user.password_hash), business_name=business_name
        )
    except BusinessNameRequiredError as error:
        raise SystemExit(f"a last Admin needs --business-name: {error}") from error


def repeat_deletions(session_factory: sessionmaker[Session], *, log_path: Path) -> None:
    """After a restore, delete again the accounts whose deletion is in the server's log."""
    auth = build_auth_context(session_factory, Settings())
    with log_path.open(errors="replace") as log_file:
        user_ids = parse_deleted_user_ids(log_file)
    with session_factory() as session:
        users = session.scalars(select(User).where(User.id.in_(user_ids))).all()

    for user in users:
        try:
            delete_account(auth, Credentials(user.email, user.password_hash), business_name=None)
        except BusinessNameRequiredError as error:
            # The restore may also have undone a cancellation, or the promotion of another Admin.
            print(f"skipped a last Admin: email={user.email} {error}")
        else:
            print(f"deleted user_id={user.id}")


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
