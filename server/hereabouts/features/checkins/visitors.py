"""What other users may see of check-ins. No result holds a position or a time of day."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, NotFoundError
from hereabouts.core.limits import MAX_PAGE_SIZE
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.checkins.days import IS_LIVE
from hereabouts.features.checkins.schemas import ActiveCheckin, VisitorPhoto
from hereabouts.features.photos.cleanup import delete_photos
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.locks import lock_viewer_and_place
from hereabouts.queries.summaries import load_user_summaries
from hereabouts.queries.visibility import get_visible_place, is_content_visible

ACTIVE_CHECKIN_DURATION = timedelta(hours=2)


async def list_active_checkins(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, now: datetime
) -> list[ActiveCheckin]:
    await get_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    result = await session.scalars(
        select(Checkin.user_id)
        .where(
            Checkin.place_id == place_id,
            IS_LIVE,
            Checkin.created_at > now - ACTIVE_CHECKIN_DURATION,
            Checkin.is_shared_with_friends,
            Checkin.user_id.in_(select_friend_ids(viewer_id)),
        )
        # A user has two rows when the window spans midnight.
        .group_by(Checkin.user_id)
        .order_by(func.max(Checkin.created_at).desc())
        .limit(MAX_PAGE_SIZE)
    )
    user_ids = result.all()
    users = await load_user_summaries(session, viewer_id=viewer_id, user_ids=user_ids)
    return [ActiveCheckin(user=users[user_id]) for user_id in user_ids if user_id in users]


def select_visitor_photos(viewer_id: UUID, place_id: UUID) -> Select[UUID, UUID, date, str | None]:
    return (
        select(Photo.key, Checkin.user_id, Checkin.local_date, Photo.hidden_reason)
        .join(Photo, Photo.key == Checkin.photo_key)
        .where(
            Checkin.place_id == place_id,
            IS_LIVE,
            Checkin.photo_key.is_not(None),
            is_content_visible(
                viewer_id, author_id=Checkin.user_id, hidden_reason=Photo.hidden_reason
            ),
        )
    )


async def list_visitor_photos(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, page: PageRequest
) -> Page[VisitorPhoto]:
    await get_visible_place(session, viewer_id=viewer_id, place_id=place_id)
    # A cursor holds its sort keys, so `created_at` would disclose the time of the visit.
    rows, next_cursor = await fetch_page(
        session,
        select_visitor_photos(viewer_id, place_id),
        sort_keys=[Checkin.local_date, Checkin.id],
        page=page,
    )
    authors = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids={row.user_id for row in rows}
    )
    photos = [
        VisitorPhoto(
            photo_key=row.key,
            author=authors[row.user_id],
            local_date=row.local_date,
            hidden_reason=row.hidden_reason,
        )
        for row in rows
        if row.user_id in authors
    ]
    return Page(items=photos, next_cursor=next_cursor)


async def delete_visitor_photo(
    session: AsyncSession, *, viewer_id: UUID, place_id: UUID, photo_key: UUID, now: datetime
) -> None:
    """The check-in stays."""
    await lock_viewer_and_place(session, viewer_id=viewer_id, place_id=place_id, is_shared=True)
    result = await session.execute(
        select_visitor_photos(viewer_id, place_id).where(Photo.key == photo_key)
    )
    photo = result.one_or_none()
    if photo is None:
        raise NotFoundError
    if photo.user_id != viewer_id:
        raise ForbiddenError
    await delete_photos(session, Photo.key == photo_key)
    await recalculate_photo_checkin_counts(session, user_ids=[viewer_id], now=now)
