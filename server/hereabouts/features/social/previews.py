"""Candidate filtering and preview photos, shared by similar and suggested users."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, Subquery, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.social.list_items import load_user_list_items
from hereabouts.features.social.schemas import UserPreview
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.follows import select_followee_ids
from hereabouts.queries.visibility import is_not_blocked, is_user_listed_for

PREVIEW_PHOTO_COUNT = 3
CITY_SAMPLE_SIZE = 50


def select_top_candidates(viewer_id: UUID, candidates: Subquery, *, limit: int) -> Select[UUID]:
    """The best `candidates` (`user_id`, `weight`) that the viewer could follow."""
    # Applying the limit before the join keeps the planner from scanning all users.
    shortlist = (
        select(candidates)
        .where(
            candidates.c.user_id != viewer_id,
            candidates.c.user_id.not_in(select_followee_ids(viewer_id)),
            is_not_blocked(viewer_id, candidates.c.user_id),
        )
        .order_by(candidates.c.weight.desc(), candidates.c.user_id)
        .limit(2 * limit)
        .subquery()
    )
    return (
        select(User.id)
        .join(shortlist, shortlist.c.user_id == User.id)
        .where(is_user_listed_for(viewer_id))
        .order_by(shortlist.c.weight.desc(), User.username)
        .limit(limit)
    )


def select_main_cities(user_ids: Collection[UUID]) -> Select[UUID, str]:
    recent_places = (
        select(Place.city_name)
        .where(Place.owner_id == User.id, Place.is_listed)
        .order_by(Place.created_at.desc())
        .limit(CITY_SAMPLE_SIZE)
        .correlate(User)
        .lateral()
    )
    return (
        select(User.id, func.mode().within_group(recent_places.c.city_name))
        .join(recent_places, true())
        .where(User.id.in_(user_ids))
        .group_by(User.id)
    )


async def load_user_previews(
    session: AsyncSession, *, viewer_id: UUID, user_ids: Collection[UUID]
) -> list[UserPreview]:
    """In the order of `user_ids`."""
    items = await load_user_list_items(session, viewer_id=viewer_id, user_ids=user_ids)
    previews = {
        user_id: UserPreview(**dict(item), place_photo_keys=[], city_name=None)
        for user_id, item in items.items()
    }
    top_places = (
        select(Place.id, Place.love_count)
        .where(Place.owner_id == User.id, Place.is_listed)
        .order_by(Place.love_count.desc(), Place.id)
        .limit(PREVIEW_PHOTO_COUNT)
        .correlate(User)
        .lateral()
    )
    rows = await session.execute(
        select(Place.owner_id, Place.photo_key)
        .select_from(User)
        .join(top_places, true())
        .join(Place, Place.id == top_places.c.id)
        .where(User.id.in_(previews))
        .order_by(top_places.c.love_count.desc(), Place.id)
    )
    for row in rows:
        previews[row.owner_id].place_photo_keys.append(row.photo_key)
    for user_id, city_name in await session.execute(select_main_cities(previews)):
        previews[user_id].city_name = city_name
    return list(previews.values())
