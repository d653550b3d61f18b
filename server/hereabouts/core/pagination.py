"""Keyset pagination. Cursors are encrypted, since a sort key can be an undisclosed time."""

import base64
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from cryptography.exceptions import InvalidTag
from fastapi import Query
from pydantic import Field, FiniteFloat, TypeAdapter
from sqlalchemy import Label, Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from hereabouts.core.errors import InvalidInputError
from hereabouts.core.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from hereabouts.core.request_scope import get_request_scope
from hereabouts.core.schemas import ApiModel, Text, Timestamp

ItemT = TypeVar("ItemT")

CURSOR_FIELD_TYPES: dict[type, object] = {
    int: Annotated[int, Field(gt=-(2**31), lt=2**31)],
    float: FiniteFloat,
    str: Text,
    datetime: Timestamp,
}


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageRequest(ApiModel):
    """A route takes one query model, so a route with more parameters subclasses this."""

    cursor: Annotated[str, Field(max_length=1024)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class IdSelection(ApiModel):
    id: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PAGE_SIZE)]


IdQuery = Annotated[IdSelection, Query()]
PageQuery = Annotated[PageRequest, Query()]


@cache
def get_cursor_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    field_types = tuple(CURSOR_FIELD_TYPES.get(key_type, key_type) for key_type in key_types)
    return TypeAdapter(tuple[field_types])  # type: ignore[valid-type]


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    is_descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Returns one page of rows and the next cursor. `sort_keys` must be unique together.

    The sort keys are appended to each row.
    """
    labels: list[Label[Any]] = [key.label(f"sort_{index}") for index, key in enumerate(sort_keys)]
    key_types: tuple[type, ...] = tuple(label.type.python_type for label in labels)
    adapter = get_cursor_adapter(key_types)
    cipher = get_request_scope(session).cursor_cipher
    # Authenticated, so that a cursor over the viewer's own times cannot probe another column.
    column_names = [str(key).encode() for key in sort_keys if isinstance(key, QueryableAttribute)]
    if page.cursor:
        try:
            last_json = cipher.decrypt(base64.urlsafe_b64decode(page.cursor), column_names)
            last_values = adapter.validate_json(last_json)
        except (ValueError, InvalidTag) as error:
            raise InvalidInputError("cursor is not a nextCursor of this route") from error
        keys = tuple_(*sort_keys)
        statement = statement.where(keys < last_values if is_descending else keys > last_values)
    order = [label.desc() if is_descending else label.asc() for label in labels]
    result = await session.execute(
        statement.add_columns(*labels).order_by(*order).limit(page.limit + 1)
    )
    rows = result.all()
    if len(rows) <= page.limit:
        return rows, None
    cursor_json = adapter.dump_json(tuple(rows[page.limit - 1][-len(labels) :]))
    cursor = cipher.encrypt(cursor_json, column_names)
    return rows[: page.limit], base64.urlsafe_b64encode(cursor).decode()
