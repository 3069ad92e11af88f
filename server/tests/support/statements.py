from contextlib import contextmanager

from sqlalchemy import event
from sqlalchemy.engine.interfaces import ExecuteStyle


@contextmanager
def record_statements(app):
    """Yield a list of the SQL that `app` executes. An executemany counts once per row."""
    statements = []

    def append_statement(_connection, _cursor, statement, parameters, context, _is_many):
        is_repeated = context.execute_style is ExecuteStyle.EXECUTEMANY
        statements.extend([statement] * (len(parameters) if is_repeated else 1))

    event.listen(app.state.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(app.state.engine, "before_cursor_execute", append_statement)


@contextmanager
def record_read_row_counts(app, table_name):
    """Yield a list of how many rows of `table_name` each transaction that commits has read.

    Sequential and bitmap scans are off, since a table as small as a test's makes them the cheapest.
    """
    row_counts = []
    query = f"""
        SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables
        WHERE relname = '{table_name}'
    """

    def store_initial_count(session, _transaction, connection):
        connection.exec_driver_sql("SET LOCAL enable_seqscan = off")
        connection.exec_driver_sql("SET LOCAL enable_bitmapscan = off")
        session.info["initial_count"] = connection.exec_driver_sql(query).scalar()

    def append_row_count(session):
        final_count = session.connection().exec_driver_sql(query).scalar()
        row_counts.append(final_count - session.info["initial_count"])

    with app.state.engine.begin() as connection:
        connection.exec_driver_sql(f"ANALYZE {table_name}")
    event.listen(app.state.session_factory, "after_begin", store_initial_count)
    event.listen(app.state.session_factory, "before_commit", append_row_count)
    try:
        yield row_counts
    finally:
        event.remove(app.state.session_factory, "after_begin", store_initial_count)
        event.remove(app.state.session_factory, "before_commit", append_row_count)
