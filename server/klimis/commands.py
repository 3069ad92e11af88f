"""Maintenance commands: `python -m klimis.commands --help`. They read DATABASE_URL."""

from argparse import ArgumentParser

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

import klimis.metadata  # noqa: F401
from klimis.business.models import Business
from klimis.database.engine import create_database_engine, create_session_factory
from klimis.sales_summaries.rebuild import rebuild_summaries
from klimis.settings import DatabaseSettings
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


COMMANDS = {"finish-restore": finish_restore, "rebuild-summaries": rebuild_all_summaries}


def run_command(arguments: list[str] | None = None) -> None:
    parser = ArgumentParser(prog="python -m klimis.commands")
    subparsers = parser.add_subparsers(dest="command", required=True)
    for name, command in COMMANDS.items():
        subparsers.add_parser(name, help=command.__doc__)
    command = COMMANDS[parser.parse_args(arguments).command]

    engine = create_database_engine(DatabaseSettings())
    command(create_session_factory(engine))
    engine.dispose()


if __name__ == "__main__":
    run_command()
