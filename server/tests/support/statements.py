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
