"""Check-in photos on a place. No result holds another user's position or time of day."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.core.pagination import Page, PagedSelect, PageRequest
from hereabouts.features.checkins.schemas import VisitorPhoto
from hereabouts.features.checkins.visits import delete_checkin_photo, lock_own_checkin
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo
from hereabouts.queries.batches import commit_each_item
from hereabouts.queries.changes import publish_change
from hereabouts.queries.disclosure import IS_LIVE, NOW, is_visitor_photo_shown
from hereabouts.queries.locks import lock_viewer_and_place
from hereabouts.queries.summaries import load_user_summaries
from hereabouts.queries.visibility import (
    PLACE_ID,
    VIEWER_ID,
    is_content_visible,
    require_visible_place,
)

PUBLICATION_BATCH_SIZE = 500

# With the viewer's own gallery photo, which `IS_LIVE` excludes.
SELECT_VISITOR_PHOTOS = (
    select(Checkin, Photo.hidden_reason)
    .join(Photo, Photo.key == Checkin.photo_key)
    .where(
        Checkin.place_id == PLACE_ID,
        Checkin.photo_key.is_not(None),
        or_(IS_LIVE, Checkin.user_id == VIEWER_ID),
        is_visitor_photo_shown(VIEWER_ID, NOW),
        is_content_visible(VIEWER_ID, author_id=Checkin.user_id, hidden_reason=Photo.hidden_reason),
    )
)
# An order by `created_at` would disclose who came first.
LIVE_PHOTOS = PagedSelect(
    SELECT_VISITOR_PHOTOS.where(IS_LIVE), sort_keys=[Checkin.local_date, Checkin.id]
)


async def list_visitor_photos(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, page: PageRequest, now: datetime
) -> Page[VisitorPhoto]:
    await require_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    rows, next_cursor = await LIVE_PHOTOS.fetch_page(
        session, page, viewer_id=viewer_id, place_id=place_id, now=now
    )
    if not rows:
        return Page(items=[], next_cursor=None)
    authors = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids={row.Checkin.user_id for row in rows}
    )
    photos = [
        VisitorPhoto(
            photo_key=checkin.photo_key,
            author=authors[checkin.user_id],
            local_date=checkin.local_date,
            hidden_reason=hidden_reason,
            publish_at=checkin.photo_due_at
            if checkin.user_id == viewer_id and (checkin.photo_due_at or now) > now
            else None,
        )
        for checkin, hidden_reason, *_ in rows
        if checkin.user_id in authors
    ]
    return Page(items=photos, next_cursor=next_cursor)


async def delete_visitor_photo(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, photo_key: UUID, now: datetime
) -> None:
    """The author deletes the photo. The place's owner only removes it from the place."""
    place = await lock_viewer_and_place(
        session, viewer_id=viewer_id, place_id=place_id, is_shared=False
    )
    checkin = await session.scalar(
        SELECT_VISITOR_PHOTOS.where(Photo.key == photo_key),
        {VIEWER_ID.key: viewer_id, PLACE_ID.key: place_id, NOW.key: now},
    )
    if checkin is None:
        raise NotFoundError
    if checkin.user_id == viewer_id:
        await delete_checkin_photo(session, viewer_id=viewer_id, checkin_id=checkin.id, now=now)
    elif place.owner_id == viewer_id:
        checkin.is_photo_removed = True
        user_ids = [viewer_id, checkin.user_id]
        await publish_change(session, ResourceType.PLACE, place_id, user_ids=user_ids)
    else:
        raise ForbiddenError


async def publish_due_photos(session: AsyncSession, *, now: datetime) -> None:
    """Adds the photos that everyone can now see to their authors' public counters."""

    async def publish_photo(ids: tuple[UUID, UUID]) -> None:
        checkin_id, user_id = ids
        checkin = await lock_own_checkin(session, user_id=user_id, checkin_id=checkin_id)
        if checkin.photo_due_at and checkin.photo_due_at <= now:
            checkin.photo_due_at = None
            await recalculate_photo_checkin_counts(session, user_ids=[user_id], now=now)

    rows = await session.execute(
        select(Checkin.id, Checkin.user_id)
        .where(Checkin.photo_due_at <= now)
        .order_by(Checkin.photo_due_at)
        .limit(PUBLICATION_BATCH_SIZE)
    )
    await commit_each_item(session, [(row.id, row.user_id) for row in rows], publish_photo)
