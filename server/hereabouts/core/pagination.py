"""Keyset pagination. Cursors are encrypted, since a sort key can be an undisclosed time."""

import base64
from collections.abc import Sequence
from datetime import datetime
from functools import cache, cached_property
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESSIV
from fastapi import Query
from pydantic import Field, FiniteFloat, TypeAdapter
from sqlalchemy import Integer, Label, Row, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from hereabouts.core.errors import InvalidInputError
from hereabouts.core.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from hereabouts.core.request_scope import get_request_scope
from hereabouts.core.schemas import ApiModel, Text, Timestamp

ItemT = TypeVar("ItemT")
PageRows = tuple[Sequence[Row[*tuple[Any, ...]]], str | None]

ROW_LIMIT = bindparam("row_limit", type_=Integer)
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


class PagedSelect:
    """A statement with its order. `sort_keys` must be unique together.

    A frequent read builds this once, with bound parameters: building costs more than running.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        *,
        sort_keys: Sequence[SQLColumnExpression[Any]],
        is_descending: bool = True,
    ) -> None:
        self.sort_keys, self.is_descending = sort_keys, is_descending
        self.labels: list[Label[Any]] = [
            key.label(f"sort_{index}") for index, key in enumerate(sort_keys)
        ]
        order = [label.desc() if is_descending else label.asc() for label in self.labels]
        self.first_page = statement.add_columns(*self.labels).order_by(*order).limit(ROW_LIMIT)
        key_types: tuple[type, ...] = tuple(label.type.python_type for label in self.labels)
        self.adapter = get_cursor_adapter(key_types)
        # Authenticated, so that a cursor over the viewer's own times cannot probe another column.
        self.column_names = [
            str(key).encode() for key in sort_keys if isinstance(key, QueryableAttribute)
        ]

    @cached_property
    def next_page(self) -> Select[*tuple[Any, ...]]:
        keys = tuple_(*self.sort_keys)
        last_keys = tuple_(*(bindparam(label.name, type_=label.type) for label in self.labels))
        return self.first_page.where(keys < last_keys if self.is_descending else keys > last_keys)

    def decode_cursor(self, cursor: str, cipher: AESSIV) -> dict[str, object]:
        """The parameters of `next_page`."""
        try:
            last_json = cipher.decrypt(base64.urlsafe_b64decode(cursor), self.column_names)
            last_values = self.adapter.validate_json(last_json)
        except (ValueError, InvalidTag) as error:
            raise InvalidInputError("cursor is not a nextCursor of this route") from error
        return {label.name: value for label, value in zip(self.labels, last_values, strict=True)}

    def encode_cursor(self, last_row: Row[*tuple[Any, ...]], cipher: AESSIV) -> str:
        last_json = self.adapter.dump_json(tuple(last_row[-len(self.labels) :]))
        return base64.urlsafe_b64encode(cipher.encrypt(last_json, self.column_names)).decode()

    async def fetch_page(
        self, session: AsyncSession, page: PageRequest, **parameters: object
    ) -> PageRows:
        """Returns one page of rows, with their sort keys appended, and the next cursor."""
        cipher = get_request_scope(session).cursor_cipher
        parameters[ROW_LIMIT.key] = page.limit + 1
        if page.cursor:
            parameters |= self.decode_cursor(page.cursor, cipher)
        result = await session.execute(
            self.next_page if page.cursor else self.first_page, parameters
        )
        rows = result.all()
        if len(rows) <= page.limit:
            return rows, None
        return rows[: page.limit], self.encode_cursor(rows[page.limit - 1], cipher)


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    is_descending: bool = True,
) -> PageRows:
    """For a `statement` that is built per request."""
    paged_select = PagedSelect(statement, sort_keys=sort_keys, is_descending=is_descending)
    return await paged_select.fetch_page(session, page)
