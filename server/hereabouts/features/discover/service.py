from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Double, case, cast, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.geo import is_within_distance
from hereabouts.core.pagination import Page
from hereabouts.core.schemas import Position
from hereabouts.features.discover.candidates import select_candidate_ids
from hereabouts.features.discover.schemas import DiscoverPlace, DiscoverRequest
from hereabouts.models.places import Love, Place
from hereabouts.models.users import User
from hereabouts.queries.arrays import is_any_of, is_in_subquery
from hereabouts.queries.follows import select_followee_ids
from hereabouts.queries.proximity import build_place_distance_m, is_in_radius
from hereabouts.queries.summaries import USER_COLUMNS, UserSummary, fetch_place_page
from hereabouts.queries.visibility import is_not_blocked

LOVE_WEIGHT = 0.6
AGE_WEIGHT = 0.4
DISTANCE_WEIGHT = 1.0
NEARBY_RADIUS_M = 50_000
# Exceeds the range of the other terms, so distant places follow all nearby ones.
DISTANT_PENALTY = 100.0
SECONDS_PER_DAY = 86_400


def build_score(position: Position | None, now: datetime) -> ColumnElement[float]:
    # Ages are measured at the end of the UTC day, so that a cursor stays valid between pages.
    day_end = now.replace(hour=0, minute=0, second=0, microsecond=0) + timedelta(days=1)
    age_s = day_end.timestamp() - func.date_part("epoch", Place.created_at, type_=Double)
    love_term = func.ln(cast(Place.love_count, Double) + 1, type_=Double)
    age_term = func.ln(func.greatest(age_s / SECONDS_PER_DAY, 0.0) + 1, type_=Double)
    score = love_term * LOVE_WEIGHT - age_term * AGE_WEIGHT
    if position is None:
        return score
    distance_term = func.ln(build_place_distance_m(position) / 1000 + 1, type_=Double)
    penalty = case((is_in_radius(position, NEARBY_RADIUS_M), 0.0), else_=DISTANT_PENALTY)
    return score - distance_term * DISTANCE_WEIGHT - penalty


async def load_followee_loves(
    session: AsyncSession, *, viewer_id: UUID, place_ids: Collection[UUID]
) -> dict[UUID, UserSummary]:
    """By place id, the viewer's followee who loved the place last."""
    last_loves = (
        select(Love.place_id, Love.user_id)
        .where(
            is_any_of(Love.place_id, place_ids),
            # IS TRUE makes this a hashed filter. A join would read every love of every followee.
            Love.user_id.in_(select_followee_ids(viewer_id)).is_(True),
            is_not_blocked(viewer_id, Love.user_id),
        )
        .ext(distinct_on(Love.place_id))
        .order_by(Love.place_id, Love.created_at.desc())
        .subquery()
    )
    rows = await session.execute(
        select(last_loves.c.place_id, *USER_COLUMNS).join(User, User.id == last_loves.c.user_id)
    )
    return {row.place_id: UserSummary.model_validate(row._asdict()) for row in rows}


async def list_discover_places(
    session: AsyncSession, *, viewer_id: UUID, request: DiscoverRequest, now: datetime
) -> Page[DiscoverPlace]:
    position = request.get_position()
    candidate_ids = await select_candidate_ids(session, viewer_id, position, request)
    page = await fetch_place_page(
        session,
        select(Place.id).where(is_in_subquery(Place.id, candidate_ids)),
        viewer_id=viewer_id,
        sort_keys=[build_score(position, now), Place.id],
        page=request,
    )
    followees = await load_followee_loves(
        session, viewer_id=viewer_id, place_ids=[place.id for place in page.items]
    )
    items = [
        DiscoverPlace(
            **dict(place),
            loved_by=followees.get(place.id),
            is_distant=position is not None
            and not is_within_distance(position, place, NEARBY_RADIUS_M),
        )
        for place in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)
