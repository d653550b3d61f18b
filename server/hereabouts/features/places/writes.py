"""The only writers of a place's status, content and loves. Each takes its locks and updates what is
derived: scores, owners, rankings, map cells, the search index and change events.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.area_grid import get_area_cell
from hereabouts.core.events import ResourceType
from hereabouts.core.geo import Point
from hereabouts.core.limits import MAX_PRIVATE_PLACE_COUNT
from hereabouts.core.quadkeys import get_quadkey
from hereabouts.features.areas.scoring import create_area_if_missing, recalculate_areas
from hereabouts.features.cities.schemas import City
from hereabouts.features.cities.service import find_cities
from hereabouts.features.map.cells import mark_cells_dirty
from hereabouts.features.places.errors import PrivatePlaceLimitReachedError
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.features.rankings.weekly_stats import get_week_start, recalculate_weekly_stats
from hereabouts.features.search.index import index_new_private_places, index_place
from hereabouts.models.areas import Area
from hereabouts.models.checkins import Checkin
from hereabouts.models.places import Category, Love, Place, PlaceStatus, Visibility
from hereabouts.models.private_notes import PrivateNote
from hereabouts.models.users import User
from hereabouts.queries.arrays import execute_bulk_write, insert_rows, is_any_of
from hereabouts.queries.changes import (
    publish_change,
    publish_own_place_changes,
    publish_place_changes,
)
from hereabouts.queries.locks import lock_areas_and_places, lock_row, lock_rows
from hereabouts.queries.visibility import is_own_private_place

NEW_PLACE_COLUMN_NAMES = ("id", "owner_id", "visibility", "title", "category", "created_at")


@dataclass(slots=True)
class NewPrivatePlace:
    id: UUID
    owner_id: UUID
    title: str
    category: Category
    lat: float
    lng: float
    created_at: datetime
    private_note: str
    visibility: Visibility = Visibility.PRIVATE


def build_location_values(position: Point, city: City, created_at: datetime) -> dict[str, Any]:
    """Every column of a place that depends on its position."""
    return {
        "lat": position.lat,
        "lng": position.lng,
        "quadkey": get_quadkey(position),
        "area_id": get_area_cell(position).id,
        "city_id": city.id,
        "city_name": city.name,
        "time_zone": city.time_zone,
        "week_start": get_week_start(created_at, city.time_zone),
    }


async def count_private_places(session: AsyncSession, owner_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(is_own_private_place(owner_id)))
    return result.scalar_one()


async def require_private_capacity(session: AsyncSession, owner_id: UUID, added_count: int) -> None:
    """The owner's lock must be held."""
    place_count = await count_private_places(session, owner_id) + added_count
    if place_count > MAX_PRIVATE_PLACE_COUNT:
        raise PrivatePlaceLimitReachedError(
            f"The private place count would be {place_count};"
            f" the limit is {MAX_PRIVATE_PLACE_COUNT}."
        )


async def insert_private_places(
    session: AsyncSession, places: Sequence[NewPrivatePlace], *, owner_id: UUID, now: datetime
) -> None:
    """The bulk form of `insert_place`. Only search entries derive from private places."""
    await lock_row(session, User, User.id == owner_id)
    await require_private_capacity(session, owner_id, len(places))
    notes = {place.id: place.private_note for place in places if place.private_note}
    async with index_new_private_places(session, places, notes):
        place_rows = [
            build_location_values(place, city, place.created_at)
            | {name: getattr(place, name) for name in NEW_PLACE_COLUMN_NAMES}
            for place, city in zip(places, await find_cities(session, places), strict=True)
        ]
        await insert_rows(session, Place, place_rows)
        note_rows = [
            {"place_id": place_id, "user_id": owner_id, "text": text, "updated_at": now}
            for place_id, text in notes.items()
        ]
        await insert_rows(session, PrivateNote, note_rows)
    await publish_own_place_changes(session, [place.id for place in places], owner_ids=[owner_id])


async def purge_private_places(
    session: AsyncSession, *conditions: ColumnElement[bool], owner_id: UUID
) -> None:
    """Reverses `insert_private_places`. No blanked rows stay: no client can resend these."""
    await lock_row(session, User, User.id == owner_id)
    places = await lock_rows(
        session, Place, is_own_private_place(owner_id), Place.photo_key.is_(None), *conditions
    )
    await publish_place_changes(session, places)
    place_ids = [place.id for place in places]
    await execute_bulk_write(session, delete(Place).where(is_any_of(Place.id, place_ids)))


async def insert_place(
    session: AsyncSession, place: Place, *, dependent_rows: Collection[object] = (), now: datetime
) -> None:
    """`dependent_rows`, such as the initial note, are stored before the place is indexed."""
    await lock_row(session, User, User.id == place.owner_id)
    if place.visibility == Visibility.PUBLIC:
        await create_area_if_missing(session, get_area_cell(place))
        await lock_row(session, Area, Area.id == place.area_id)
    else:
        await require_private_capacity(session, place.owner_id, 1)
    session.add(place)
    await session.flush()
    session.add_all(dependent_rows)
    await index_place(session, place)
    await recalculate_listings(session, [place], now=now)
    await publish_own_place_changes(session, [place.id], owner_ids=[place.owner_id])


async def lock_own_places(
    session: AsyncSession, *conditions: ColumnElement[bool], owner_id: UUID
) -> Sequence[Place]:
    await lock_row(session, User, User.id == owner_id)
    return await lock_areas_and_places(
        session, Place.owner_id == owner_id, Place.status != PlaceStatus.DELETED, *conditions
    )


async def set_place_status(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    owner_id: UUID,
    status: PlaceStatus,
    hidden_reason: str | None = None,
    now: datetime,
) -> Sequence[Place]:
    """Changes and returns the owner's places that match `conditions`. Deletion is final."""
    places = await lock_own_places(session, *conditions, owner_id=owner_id)
    changed_places = [place for place in places if place.status != status]
    for place in places:
        place.status, place.hidden_reason, place.publish_at = status, hidden_reason, None
    for place in list_public_places(changed_places):
        await index_place(session, place)
    await recalculate_listings(session, changed_places, now=now)
    await recalculate_visitor_badges(session, changed_places, now=now)
    await publish_place_changes(session, places)
    return places


async def update_place_content(session: AsyncSession, place_id: UUID, **values: Any) -> None:
    """`values` are columns that no score reads. Without any, only derived data is updated."""
    place = await lock_row(
        session, Place, Place.id == place_id, Place.status != PlaceStatus.DELETED
    )
    for name, value in values.items():
        setattr(place, name, value)
    await index_place(session, place)
    await mark_cells_dirty(session, list_public_places([place]))
    await publish_place_changes(session, [place])
    await publish_change(session, ResourceType.PLACE, place.id, user_ids=[place.owner_id])


async def change_love_count(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    user_id: UUID,
    delta: Literal[-1, 1],
    now: datetime,
) -> Sequence[Place]:
    """Adds or removes the user's love of the places that match `conditions`, and returns them."""
    await lock_row(session, User, User.id == user_id)
    places = await lock_areas_and_places(session, *conditions)
    if not places:
        return places
    if delta > 0:
        rows = [{"user_id": user_id, "place_id": place.id, "created_at": now} for place in places]
        result = await session.scalars(
            insert(Love).values(rows).on_conflict_do_nothing().returning(Love.place_id)
        )
    else:
        result = await session.scalars(
            delete(Love)
            .where(Love.user_id == user_id, is_any_of(Love.place_id, [item.id for item in places]))
            .returning(Love.place_id)
        )
    changed_ids = set(result)
    changed_places = [place for place in places if place.id in changed_ids]
    for place in changed_places:
        place.love_count += delta
    await recalculate_scores(session, changed_places, now=now)
    return places


def list_public_places(places: Collection[Place]) -> list[Place]:
    return [place for place in places if place.visibility == Visibility.PUBLIC]


async def recalculate_scores(
    session: AsyncSession, places: Collection[Place], *, now: datetime
) -> None:
    if public_places := list_public_places(places):
        await mark_cells_dirty(session, public_places)
        await recalculate_areas(session, places=public_places, now=now)


async def recalculate_listings(
    session: AsyncSession, places: Collection[Place], *, now: datetime
) -> None:
    if keys := {(place.owner_id, place.week_start) for place in list_public_places(places)}:
        await recalculate_weekly_stats(session, keys)
    await recalculate_scores(session, places, now=now)


async def recalculate_visitor_badges(
    session: AsyncSession, places: Collection[Place], *, now: datetime
) -> None:
    visitor_ids = await session.scalars(
        select(Checkin.user_id).where(
            is_any_of(Checkin.place_id, [place.id for place in places]),
            Checkin.photo_key.is_not(None),
        )
    )
    await recalculate_photo_checkin_counts(session, user_ids=set(visitor_ids), now=now)
