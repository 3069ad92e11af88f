"""An import is one event, however many rows it writes."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import JSONB

from klimis.activity.schemas import ActivityChangeRead
from klimis.database.context import RequestContext

MAX_IMPORT_CHANGE_COUNT = 100


@contextmanager
def log_as_one_import(
    context: RequestContext, *, import_type: str
) -> Iterator[list[ActivityChangeRead]]:
    """Log no row that the block writes, but the first changes that it adds to the yielded list."""
    changes: list[ActivityChangeRead] = []
    context.session.execute(select(func.set_config("klimis.is_importing", "on", True)))
    yield changes
    context.session.flush()
    context.session.execute(select(func.set_config("klimis.is_importing", "off", True)))
    if changes:
        rows = [change.model_dump(mode="json") for change in changes[:MAX_IMPORT_CHANGE_COUNT]]
        context.session.execute(select(func.log_import(import_type, literal(rows, JSONB))))
