"""Creates and drops the databases that development, tests and benchmarks use."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from klimis.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql:///klimis_dev"
SERVER_DIRECTORY = Path(__file__).parents[1]


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the development database's server."""
    url = make_url(get_dev_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rsplit(": ", 1)[-1].strip()
        raise SystemExit(
            f"Cannot reach PostgreSQL ({cause}). Start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/klimis_dev"
        ) from None


def has_database(database_name: str) -> bool:
    with connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        return connection.execute(query, [database_name]).fetchone() is not None


def prepare_database(database_name: str, *, revision: str = "head") -> str:
    """Create `database_name` if it is missing, migrate it, and return its address."""
    if not has_database(database_name):
        with connect_to_server() as connection:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(database_name)))

    database_url = build_database_url(database_name)
    migrate_database(database_url, revision=revision)
    return database_url


def drop_database(database_name: str) -> None:
    statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(database_name))
    with connect_to_server() as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database(name_prefix: str, *, revision: str = "head") -> Iterator[str]:
    """Yield the address of an empty, migrated database, and drop it afterwards."""
    database_name = f"{name_prefix}_{os.getpid()}"
    drop_database(database_name)
    try:
        yield prepare_database(database_name, revision=revision)
    finally:
        drop_database(database_name)


def migrate_database(database_url: str, *, revision: str = "head") -> None:
    settings = DatabaseSettings(database_url=database_url)
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})
    command.upgrade(config, revision)
