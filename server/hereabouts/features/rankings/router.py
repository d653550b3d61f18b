from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.notifications.devices import list_time_zones
from hereabouts.features.rankings import service
from hereabouts.features.rankings.schemas import Badges, Ranking
from hereabouts.models.areas import RankingKind

router = APIRouter(tags=["rankings"])


@router.get("/rankings/week")
async def get_weekly_ranking(
    viewer: ViewerDep,
    session: SessionDep,
    now: NowDep,
    time_zone: Annotated[str, Query(alias="timeZone", max_length=64)] = "UTC",
    city_id: Annotated[int | None, Query(alias="cityId", ge=1, lt=2**31)] = None,
) -> Ranking:
    """The top 10 by places shared since Monday in `timeZone`, in `cityId` or else worldwide.

    An unknown zone means UTC.
    """
    known_zone = time_zone if time_zone in list_time_zones() else "UTC"
    return await service.get_weekly_ranking(
        session, viewer_id=viewer.id, time_zone=known_zone, city_id=city_id, now=now
    )


@router.get("/rankings/cities/{city_id}")
async def get_city_ranking(
    city_id: Annotated[int, Path(ge=1, lt=2**31)], viewer: ViewerDep, session: SessionDep
) -> Ranking:
    """The top 100 by the sum of their area scores in the city."""
    return await service.get_all_time_ranking(
        session, viewer_id=viewer.id, kind=RankingKind.CITY, city_id=city_id
    )


@router.get("/rankings/places")
async def get_places_ranking(viewer: ViewerDep, session: SessionDep) -> Ranking:
    """The top 100 by check-ins with a photo."""
    return await service.get_all_time_ranking(session, viewer_id=viewer.id, kind=RankingKind.PLACES)


@router.get("/rankings/areas")
async def get_areas_ranking(viewer: ViewerDep, session: SessionDep) -> Ranking:
    """The top 100 by owned areas."""
    return await service.get_all_time_ranking(session, viewer_id=viewer.id, kind=RankingKind.AREAS)


@router.get("/users/{user_id}/badges")
async def get_user_badges(user_id: UUID, viewer: ViewerDep, session: SessionDep) -> Badges:
    return await service.get_badges(session, viewer_id=viewer.id, user_id=user_id)
