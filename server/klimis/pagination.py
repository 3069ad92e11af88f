"""Keyset pagination, whose cost does not grow with the table or the page number."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.exc import DataError
from sqlalchemy.orm import InstrumentedAttribute, Session

from klimis.errors import InvalidCursorError
from klimis.limits import MAX_PAGE_SIZE
from klimis.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50

ItemT = TypeVar("ItemT", bound=ApiModel)
SortColumns = Sequence[InstrumentedAttribute[Any]]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def parse_page_request(
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


def encode_cursor(record: object, sort_columns: SortColumns) -> str:
    sort_values = [getattr(record, column.key) for column in sort_columns]
    return urlsafe_b64encode(to_json(sort_values)).decode()


def parse_sort_value(json_value: object, value_type: type) -> object:
    """A time without a zone could not be compared with a stored one."""
    schema = AwareDatetime if value_type is datetime else value_type
    return TypeAdapter[object](schema).validate_python(json_value)


def decode_cursor(cursor: str, sort_columns: SortColumns) -> list[Any]:
    try:
        json_values = TypeAdapter(list[Any]).validate_json(urlsafe_b64decode(cursor))
        return [
            parse_sort_value(value, column.type.python_type)
            for column, value in zip(sort_columns, json_values, strict=True)
        ]
    except ValueError as error:
        raise InvalidCursorError from error


def fetch_page(
    session: Session,
    query: Select[Any],
    *,
    page: PageRequest,
    schema: type[ItemT],
    sort_columns: SortColumns,
    descending: bool = False,
    serialize: Callable[[Any], ItemT] | None = None,
) -> Page[ItemT]:
    """Return one page of the entities that `query` selects. `sort_columns` must be unique."""
    if page.cursor:
        cursor_values = zip(sort_columns, decode_cursor(page.cursor, sort_columns), strict=True)
        cursor_key = tuple_(*(literal(value, column.type) for column, value in cursor_values))
        sort_key = tuple_(*sort_columns)
        query = query.where(sort_key < cursor_key if descending else sort_key > cursor_key)

    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    try:
        records = session.scalars(query.order_by(*ordering).limit(page.limit + 1)).all()
    except DataError as error:  # A cursor value is outside its column's range.
        raise InvalidCursorError from error

    page_records = records[: page.limit]
    has_more = len(records) > page.limit
    return Page(
        items=list(map(serialize or schema.model_validate, page_records)),
        next_cursor=encode_cursor(page_records[-1], sort_columns) if has_more else None,
    )
