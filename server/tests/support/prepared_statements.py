"""Lets PostgreSQL plan a statement once per connection, as it does on a server with few errors."""

from sqlalchemy import event

MAX_PREPARED_COUNT = 2_000


def prepare_repeated_statements(driver_connection, _pool_entry):
    driver_connection.prepare_threshold = 1
    driver_connection.prepared_max = MAX_PREPARED_COUNT


def send_rollback(connection):
    """psycopg's own rollback deallocates every prepared statement, in case it undid any DDL."""
    if not connection.invalidated:
        connection.connection.driver_connection.pgconn.exec_(b"ROLLBACK")


def keep_prepared_statements(engine):
    event.listen(engine, "connect", prepare_repeated_statements)
    event.listen(engine, "rollback", send_rollback)
