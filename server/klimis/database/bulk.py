from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert

from klimis.database.base import TenantModel
from klimis.database.context import RequestContext

ColumnValues = dict[str, Any]


def build_bulk_insert(
    context: RequestContext, model: type[TenantModel], rows: Sequence[ColumnValues]
) -> Insert:
    """Return one INSERT for `rows`, which must all have the same keys, `id` among them.

    The rows are sent as one JSON parameter: row-level security forbids COPY, and a statement per
    row would hold the business's lock several times longer.
    """
    columns = [column(name, model.__table__.c[name].type) for name in rows[0]]
    source = (
        func.json_to_recordset(cast(literal(to_json(rows).decode()), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    return insert(model).from_select(
        ["business_id", *rows[0]], select(literal(context.business_id), *source.c)
    )
