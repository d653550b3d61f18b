from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceType
from hereabouts.core.limits import MAX_FREE_SAVE_COUNT
from hereabouts.core.pagination import Page
from hereabouts.features.notifications.service import create_notification
from hereabouts.features.saves.errors import SaveLimitReachedError
from hereabouts.features.saves.schemas import MyMapRequest, MyMapSection, SaveResult
from hereabouts.models.notifications import NotificationType
from hereabouts.models.places import Place
from hereabouts.models.saves import Save, SaveKind
from hereabouts.queries.changes import publish_change, publish_changes
from hereabouts.queries.locks import lock_row, lock_user, lock_viewer_and_place
from hereabouts.queries.summaries import PlaceCollection, PlaceSummary, fetch_place_page
from hereabouts.queries.visibility import is_place_visible


def select_saved_place_ids(viewer_id: UUID, kind: SaveKind) -> Select[UUID]:
    return (
        select(Save.place_id)
        .join(Place)
        .where(Save.user_id == viewer_id, Save.kind == kind, is_place_visible(viewer_id))
    )


async def count_saved_places(session: AsyncSession, *, viewer_id: UUID) -> int:
    """Excludes places that are no longer visible, because the viewer cannot unsave them."""
    place_ids = select_saved_place_ids(viewer_id, SaveKind.SAVED).subquery()
    result = await session.execute(select(func.count()).select_from(place_ids))
    return result.scalar_one()


async def save_place(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> SaveResult:
    """Idempotent, also at the limit. An existing `been` row keeps its kind."""
    user = await lock_user(session, viewer_id)
    place = await lock_row(
        session, Place, Place.id == place_id, is_place_visible(viewer_id), is_shared=True
    )
    if await session.get(Save, (viewer_id, place_id)):
        return SaveResult(is_first_save=False)
    if (
        not user.is_premium
        and await count_saved_places(session, viewer_id=viewer_id) >= MAX_FREE_SAVE_COUNT
    ):
        raise SaveLimitReachedError

    session.add(Save(user_id=viewer_id, place_id=place_id, kind=SaveKind.SAVED, created_at=now))
    is_first_save = not user.has_saved_place
    user.has_saved_place = True
    await create_notification(
        session,
        user_id=place.owner_id,
        notification_type=NotificationType.SAVED_YOUR_PLACE,
        deduplication_key=f"{place_id}:{viewer_id}",
        actor_id=viewer_id,
        place_id=place_id,
        now=now,
    )
    await publish_save_change(session, user_id=viewer_id, place_id=place_id)
    return SaveResult(is_first_save=is_first_save)


async def unsave_place(session: AsyncSession, *, viewer_id: UUID, place_id: UUID) -> None:
    """Leaves a `been` row, which records a check-in."""
    await lock_viewer_and_place(session, viewer_id=viewer_id, place_id=place_id, is_shared=True)
    await session.execute(
        delete(Save).where(
            Save.user_id == viewer_id, Save.place_id == place_id, Save.kind == SaveKind.SAVED
        )
    )
    await publish_save_change(session, user_id=viewer_id, place_id=place_id)


async def mark_place_visited(
    session: AsyncSession, *, user_id: UUID, place_id: UUID, visited_at: datetime
) -> None:
    """Outside the save limit. A saved place keeps its `created_at`."""
    await session.execute(
        insert(Save)
        .values(user_id=user_id, place_id=place_id, kind=SaveKind.BEEN, created_at=visited_at)
        .on_conflict_do_update(
            index_elements=[Save.user_id, Save.place_id], set_={"kind": SaveKind.BEEN}
        )
    )
    await publish_save_change(session, user_id=user_id, place_id=place_id)


async def publish_save_change(session: AsyncSession, *, user_id: UUID, place_id: UUID) -> None:
    await publish_change(session, ResourceType.SAVES, user_ids=[user_id])
    await publish_change(session, ResourceType.PLACE, place_id, user_ids=[user_id])
    own_place = select(Place.id, Place.owner_id).filter_by(id=place_id, owner_id=user_id)
    await publish_changes(session, own_place, ResourceType.OWN_PLACES)


def select_my_map_places(viewer_id: UUID, section: MyMapSection) -> PlaceCollection:
    if section == MyMapSection.PRIVATE:
        statement = select(Place.id).where(
            Place.owner_id == viewer_id, ~Place.is_listed, is_place_visible(viewer_id)
        )
        return PlaceCollection(statement, [Place.created_at, Place.id])
    statement = select_saved_place_ids(viewer_id, SaveKind(section))
    return PlaceCollection(statement, [Save.created_at, Save.place_id])


async def list_my_map_places(
    session: AsyncSession, *, viewer_id: UUID, request: MyMapRequest
) -> Page[PlaceSummary]:
    statement, sort_keys = select_my_map_places(viewer_id, request.section)
    return await fetch_place_page(
        session, statement, viewer_id=viewer_id, sort_keys=sort_keys, page=request
    )
