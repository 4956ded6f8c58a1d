from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import BindParameter, ColumnElement, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.core.schemas import UNSTORABLE_CHARACTER, RequestModel, ResponseModel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")
SortKey = ColumnElement[Any] | QueryableAttribute[Any]
# A time outside these bounds overflows when the driver converts it to UTC.
CursorTime = Annotated[
    AwareDatetime, Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC))
]
# The range of PostgreSQL's integer.
CursorInteger = Annotated[int, Field(ge=-(2**31), lt=2**31)]
BOUNDED_CURSOR_TYPES: dict[type, Any] = {datetime: CursorTime, int: CursorInteger}


class PageRequest(RequestModel):
    cursor: str | None = Field(default=None, max_length=4000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


PageQuery = Annotated[PageRequest, Query()]


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[*ColumnTs]):
    rows: list[tuple[*ColumnTs]]
    next_cursor: str | None


@cache
def get_type_adapter(python_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(BOUNDED_CURSOR_TYPES.get(python_type, python_type))


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def parse_sort_value(value: object, sort_key: SortKey) -> BindParameter[Any]:
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise ValueError("cursor value contains a character that PostgreSQL cannot store")
    python_type: type = sort_key.type.python_type
    return literal(get_type_adapter(python_type).validate_python(value), sort_key.type)


def decode_cursor(cursor: str, sort_keys: Sequence[SortKey]) -> list[BindParameter[Any]]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [parse_sort_value(*pair) for pair in zip(values, sort_keys, strict=True)]
    except (TypeError, ValueError) as error:
        raise InvalidInputError(ErrorCode.INVALID_INPUT, "query.cursor: malformed") from error


def limit_to_page(
    statement: Select[*ColumnTs],
    page: PageRequest,
    sort_keys: Sequence[SortKey],
    *,
    descending: bool,
) -> Select[*ColumnTs]:
    """Restrict `statement` to `page` and one more row, which shows that a next page exists."""
    if page.cursor is not None:
        row_key = tuple_(*sort_keys)
        cursor_key = tuple_(*decode_cursor(page.cursor, sort_keys))
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)

    ordering = [key.desc() if descending else key.asc() for key in sort_keys]
    return statement.order_by(*ordering).limit(page.limit + 1)


async def fetch_page(
    session: AsyncSession,
    statement: Select[*ColumnTs],
    page: PageRequest,
    *,
    sort_keys: Sequence[SortKey],
    descending: bool = False,
) -> RowPage[*ColumnTs]:
    """Return one keyset page of `statement`. `sort_keys` must be non-null and jointly unique."""
    statement = limit_to_page(statement, page, sort_keys, descending=descending)
    result = await session.execute(statement.add_columns(*sort_keys))
    rows: Sequence[Any] = result.all()

    key_count = len(sort_keys)
    has_next_page = len(rows) > page.limit
    return RowPage(
        rows=[row[:-key_count] for row in rows[: page.limit]],
        next_cursor=encode_cursor(rows[page.limit - 1][-key_count:]) if has_next_page else None,
    )
