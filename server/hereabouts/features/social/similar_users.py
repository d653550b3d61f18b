"""Similar users: ranked by the overlap of the listed places that two users loved or created."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    SQLColumnExpression,
    Subquery,
    func,
    intersect,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.social.previews import load_user_previews, select_top_candidates
from hereabouts.features.social.schemas import SimilarUser
from hereabouts.models.places import Love, Place
from hereabouts.models.users import User
from hereabouts.queries.visibility import is_place_listed_for

SIMILAR_USER_COUNT = 10
# These bound the search for candidates. The chosen candidates' overlaps are then counted exactly.
SAMPLED_PLACE_COUNT = 40
SAMPLED_LOVE_COUNT_PER_PLACE = 25


def select_sampled_overlaps(viewer_id: UUID) -> Subquery:
    recent_place_ids = union_all(
        select(Love.place_id)
        .where(Love.user_id == viewer_id)
        .order_by(Love.created_at.desc())
        .limit(SAMPLED_PLACE_COUNT),
        select(Place.id)
        .where(Place.owner_id == viewer_id, Place.is_listed)
        .order_by(Place.created_at.desc())
        .limit(SAMPLED_PLACE_COUNT)
        .correlate(None),
    )
    places = (
        select(Place.id, Place.owner_id)
        .where(Place.id.in_(recent_place_ids), is_place_listed_for(viewer_id))
        .cte()
    )
    loves = (
        select(Love.user_id)
        .where(Love.place_id == places.c.id)
        .limit(SAMPLED_LOVE_COUNT_PER_PLACE)
        .lateral()
    )
    users = union_all(
        select(loves.c.user_id).select_from(places).join(loves, true()), select(places.c.owner_id)
    ).subquery()
    return (
        select(users.c.user_id, func.count().label("weight")).group_by(users.c.user_id).subquery()
    )


def select_loved_or_owned_place_ids(
    user_id: UUID | SQLColumnExpression[Any],
) -> CompoundSelect[UUID]:
    return union_all(
        select(Love.place_id).where(Love.user_id == user_id).correlate(User),
        select(Place.id).where(Place.owner_id == user_id, Place.is_listed).correlate(User),
    )


async def list_similar_users(session: AsyncSession, *, viewer_id: UUID) -> list[SimilarUser]:
    candidate_ids = await session.scalars(
        select_top_candidates(
            viewer_id, select_sampled_overlaps(viewer_id), limit=SIMILAR_USER_COUNT
        )
    )
    common_place_ids = intersect(
        select_loved_or_owned_place_ids(viewer_id), select_loved_or_owned_place_ids(User.id)
    )
    common_place_count = (
        select(func.count())
        .where(Place.id.in_(common_place_ids), is_place_listed_for(viewer_id))
        .scalar_subquery()
        .label("common_place_count")
    )
    rows = await session.execute(
        select(User.id, common_place_count)
        .where(User.id.in_(candidate_ids.all()))
        .order_by(common_place_count.desc(), User.username)
    )
    counts = {row.id: row.common_place_count for row in rows}
    previews = await load_user_previews(session, viewer_id=viewer_id, user_ids=counts)
    return [
        SimilarUser(**dict(preview), common_place_count=counts[preview.id]) for preview in previews
    ]
