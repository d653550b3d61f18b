"""The viewer's standing in each area where they have a score."""

import math
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.area_grid import parse_area_id
from hereabouts.core.geo import calculate_distance_m
from hereabouts.core.schemas import Position
from hereabouts.features.areas.schemas import (
    AreaContest,
    AreaStanding,
    AreaStandingList,
    AreaStandings,
)
from hereabouts.features.areas.scoring import POINTS_PER_PLACE
from hereabouts.models.areas import Area, AreaScore
from hereabouts.models.places import Place
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.disclosure import disclose_area_time
from hereabouts.queries.summaries import load_user_summaries

MAX_LISTED_AREA_COUNT = 100

RivalScore = aliased(AreaScore)


def calculate_required_place_count(*, leader_score: int, challenger_score: int) -> int:
    return math.ceil((leader_score - challenger_score + 1) / POINTS_PER_PLACE)


def get_contest(
    *, is_viewer_owner: bool, viewer_score: int, rival_score: int
) -> AreaContest | None:
    """`rival_score` is the highest score of any other user. An empty area is not contested."""
    challenger_score, leader_score = sorted((viewer_score, rival_score))
    required_place_count = calculate_required_place_count(
        leader_score=leader_score, challenger_score=challenger_score
    )
    if leader_score == 0 or required_place_count > 1:
        return None
    return AreaContest.AT_RISK if is_viewer_owner else AreaContest.WITHIN_REACH


@dataclass(frozen=True, slots=True)
class ScoredArea:
    id: str
    owner_id: UUID
    owned_since: datetime
    viewer_score: int
    rival_score: int
    contest: AreaContest | None


async def list_scored_areas(
    session: AsyncSession, *, viewer_id: UUID, area_ids: Collection[str] | None = None
) -> list[ScoredArea]:
    """A superset of the contested areas: one place cannot overtake a leader from a score of 0."""
    rival_score = select(func.coalesce(func.max(RivalScore.score), 0)).where(
        RivalScore.area_id == Area.id, RivalScore.user_id != viewer_id
    )
    statement = (
        select(Area.id, Area.owner_id, Area.owned_since, AreaScore.score)
        .add_columns(rival_score.label("rival_score"))
        .join(AreaScore, AreaScore.area_id == Area.id)
        .where(AreaScore.user_id == viewer_id)
    )
    if area_ids is not None:
        statement = statement.where(is_any_of(AreaScore.area_id, area_ids))
    return [
        ScoredArea(
            id=row.id,
            owner_id=row.owner_id,
            owned_since=row.owned_since,
            viewer_score=row.score,
            rival_score=row.rival_score,
            contest=get_contest(
                is_viewer_owner=row.owner_id == viewer_id,
                viewer_score=row.score,
                rival_score=row.rival_score,
            ),
        )
        for row in await session.execute(statement)
    ]


async def load_standings(
    session: AsyncSession, *, viewer_id: UUID, areas: Collection[ScoredArea]
) -> dict[str, AreaStanding]:
    owners = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids={area.owner_id for area in areas}
    )
    areas_by_id = {area.id: area for area in areas}
    places = await session.execute(
        select(Place.area_id, Place.title, Place.photo_key, Place.city_name)
        .where(Place.owner_id == viewer_id, Place.is_listed, is_any_of(Place.area_id, areas_by_id))
        .ext(distinct_on(Place.area_id))
        .order_by(Place.area_id, Place.love_count.desc(), Place.id)
    )
    standings = {}
    for place in places:
        area = areas_by_id[place.area_id]
        standings[area.id] = AreaStanding(
            id=area.id,
            bounds=parse_area_id(area.id).bounds,
            owner=owners.get(area.owner_id),
            owned_since=disclose_area_time(
                area.owned_since, area.id, is_own=area.owner_id == viewer_id
            ),
            contest=area.contest,
            score_difference=area.viewer_score - area.rival_score,
            place_title=place.title,
            place_photo_key=place.photo_key,
            city_name=place.city_name,
        )
    return standings


async def get_area_standings(
    session: AsyncSession, *, viewer_id: UUID, origin: Position
) -> AreaStandings:
    areas = await list_scored_areas(session, viewer_id=viewer_id)
    areas.sort(
        key=lambda area: (calculate_distance_m(origin, parse_area_id(area.id).center), area.id)
    )
    groups = (
        [area for area in areas if area.owner_id == viewer_id],
        [area for area in areas if area.contest == AreaContest.WITHIN_REACH],
        [area for area in areas if area.contest == AreaContest.AT_RISK],
    )
    standings = await load_standings(
        session,
        viewer_id=viewer_id,
        areas={area for group in groups for area in group[:MAX_LISTED_AREA_COUNT]},
    )
    owned, within_reach, at_risk = (
        AreaStandingList(
            count=len(group),
            areas=[
                standings[area.id] for area in group[:MAX_LISTED_AREA_COUNT] if area.id in standings
            ],
        )
        for group in groups
    )
    return AreaStandings(owned=owned, within_reach=within_reach, at_risk=at_risk)
