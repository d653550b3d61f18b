"""Row locks. A transaction takes them in this order, and by ascending id within each step:

1. users: the viewer first in every write, or both users of a relationship at once
2. areas
3. places, before a write to any row that references one
4. ranking counters: `city`, then `areas`, then `places` (`features/rankings/counters.py`)
5. lists
6. plans
7. meetups
8. chats

Each function returns its rows as read after the wait. A row's lock also covers its dependent rows,
such as a place's notes or a list's votes. FOR NO KEY UPDATE does not block foreign key checks.
"""

import asyncio
import random
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from typing import Any, TypeVar
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.error_handlers import get_sqlstate
from hereabouts.core.errors import NotFoundError, ServiceUnavailableError, UnauthorizedError
from hereabouts.models.areas import Area
from hereabouts.models.chats import Chat
from hereabouts.models.lists import SharedList
from hereabouts.models.meetups import Meetup
from hereabouts.models.places import Place, Visibility
from hereabouts.models.plans import Plan
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.visibility import VIEWER_ID, is_place_listed_for, is_place_visible

RowT = TypeVar("RowT", User, Area, Place, SharedList, Plan, Meetup, Chat)

LOCK_NOT_AVAILABLE = "55P03"
# Far below PostgreSQL's `deadlock_timeout` of 1 s.
BACKOFF_LOCK_TIMEOUT = "20ms"
MAX_BACKOFF_ATTEMPT_COUNT = 30
BACKOFF_STEP_S = 0.02

area_queues: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()


def select_for_lock(
    model: type[RowT], *conditions: ColumnElement[bool], is_shared: bool = False
) -> Select[RowT]:
    return (
        select(model)
        .where(*conditions)
        .order_by(model.id)
        .with_for_update(of=model, read=is_shared, key_share=not is_shared)
        .execution_options(populate_existing=True)
    )


# Built once, because every write runs it.
LOCK_USER = select_for_lock(User, User.id == VIEWER_ID)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Raises `UnauthorizedError` if the account was deleted during the wait."""
    user = await session.scalar(LOCK_USER, {VIEWER_ID.key: user_id})
    if user is None:
        raise UnauthorizedError
    return user


async def lock_rows(
    session: AsyncSession, model: type[RowT], *conditions: ColumnElement[bool]
) -> Sequence[RowT]:
    return (await session.scalars(select_for_lock(model, *conditions))).all()


async def lock_row(
    session: AsyncSession,
    model: type[RowT],
    *conditions: ColumnElement[bool],
    is_shared: bool = False,
) -> RowT:
    """Raises `NotFoundError` unless a row matches. `is_shared` admits other shared holders.

    After a wait, PostgreSQL evaluates `conditions` again on the locked row alone.
    """
    row = await session.scalar(select_for_lock(model, *conditions, is_shared=is_shared))
    if row is None:
        raise NotFoundError
    return row


async def lock_viewer_and_place(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID | ScalarSelect[Any], is_shared: bool
) -> Place:
    """Raises `NotFoundError` unless the viewer may see the place."""
    await lock_user(session, viewer_id)
    return await lock_row(
        session, Place, Place.id == place_id, is_place_visible(viewer_id), is_shared=is_shared
    )


async def lock_listed_place(session: AsyncSession, *, viewer_id: UUID, place_id: UUID) -> Place:
    """A shared lock, for a write that adds the place to a list, a meetup or a chat."""
    return await lock_row(
        session, Place, Place.id == place_id, is_place_listed_for(viewer_id), is_shared=True
    )


async def lock_places(
    session: AsyncSession, place_ids: Sequence[UUID], condition: ColumnElement[bool]
) -> list[Place]:
    """Shared locks. Returns the places that meet `condition`, in the order of `place_ids`."""
    statement = select_for_lock(Place, is_any_of(Place.id, place_ids), condition, is_shared=True)
    places = {place.id: place for place in await session.scalars(statement)}
    return [places[place_id] for place_id in dict.fromkeys(place_ids) if place_id in places]


async def lock_areas_and_places(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Place]:
    """For a write that can change a score. `conditions` select places."""
    area_ids = select(Place.area_id).where(Place.visibility == Visibility.PUBLIC, *conditions)
    await lock_rows(session, Area, Area.id.in_(area_ids))
    return await lock_rows(session, Place, *conditions)


@asynccontextmanager
async def queue_area_write(session: AsyncSession, area_id: str) -> AsyncIterator[None]:
    """Runs the block as its own transaction, after this worker's earlier writers of the area.

    Waiting for the area's row lock instead would hold a pooled connection per writer.
    """
    await session.commit()
    async with area_queues.setdefault(area_id, asyncio.Lock()):
        yield
        await session.commit()


@asynccontextmanager
async def queue_place_write(session: AsyncSession, place_id: UUID) -> AsyncIterator[None]:
    area_id = await session.scalar(select(Place.area_id).where(Place.id == place_id))
    if area_id is None:
        raise NotFoundError
    async with queue_area_write(session, area_id):
        yield


async def set_lock_timeout(session: AsyncSession, lock_timeout: str | None) -> None:
    """Applies until the end of the transaction."""
    await session.execute(select(func.set_config("lock_timeout", lock_timeout, True)))


async def run_with_lock_backoff(
    session: AsyncSession,
    *,
    take_ordered_locks: Callable[[], Awaitable[object]],
    write_rows: Callable[[], Awaitable[object]],
) -> None:
    """For a write whose cascades cannot follow the lock order, such as one that deletes a chat.

    When `write_rows` meets a lock, both callbacks are rolled back and run again, so the transaction
    is never part of a deadlock.
    """
    for attempt in range(1, MAX_BACKOFF_ATTEMPT_COUNT + 1):
        try:
            async with session.begin_nested():
                await take_ordered_locks()
                lock_timeout = await session.scalar(select(func.current_setting("lock_timeout")))
                await set_lock_timeout(session, BACKOFF_LOCK_TIMEOUT)
                await write_rows()
                await session.flush()
                # The setting outlives the savepoint, and NOTIFY waits for a lock at commit.
                await set_lock_timeout(session, lock_timeout)
                return
        except DBAPIError as error:
            if get_sqlstate(error) != LOCK_NOT_AVAILABLE:
                raise
        await asyncio.sleep(random.uniform(0, attempt * BACKOFF_STEP_S))
    raise ServiceUnavailableError(f"Rows were locked in {MAX_BACKOFF_ATTEMPT_COUNT} attempts.")
