from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hereabouts.core.area_grid import get_area_cell, parse_area_id
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.schemas import Position
from hereabouts.features.areas import owned_areas, service, standings
from hereabouts.features.areas.schemas import (
    AreaDetail,
    AreaRanking,
    AreaStandings,
    AreaSummary,
    AreaViewport,
    MapAreas,
)
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import SessionDep
from hereabouts.queries.summaries import PlaceSummary

router = APIRouter(tags=["areas"])


@router.get("/areas")
async def list_map_areas(
    viewport: Annotated[AreaViewport, Query()], viewer: ViewerDep, session: SessionDep
) -> MapAreas:
    """The owned areas in and just around the viewport."""
    return await owned_areas.list_map_areas(session, viewer_id=viewer.id, viewport=viewport)


@router.get("/areas/lookup")
async def get_area_by_position(
    position: Annotated[Position, Query()], viewer: ViewerDep, session: SessionDep
) -> AreaDetail:
    return await service.get_area_detail(session, viewer_id=viewer.id, cell=get_area_cell(position))


@router.get("/areas/{area_id}")
async def get_area(area_id: str, viewer: ViewerDep, session: SessionDep) -> AreaDetail:
    return await service.get_area_detail(session, viewer_id=viewer.id, cell=parse_area_id(area_id))


@router.get("/areas/{area_id}/ranking")
async def get_area_ranking(area_id: str, viewer: ViewerDep, session: SessionDep) -> AreaRanking:
    """The top 50, followed by the viewer's row if it is not among them."""
    return await service.get_area_ranking(session, viewer_id=viewer.id, cell=parse_area_id(area_id))


@router.get("/areas/{area_id}/places")
async def list_area_places(
    area_id: str, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[PlaceSummary]:
    """Newest first."""
    cell = parse_area_id(area_id)
    return await service.list_area_places(session, viewer_id=viewer.id, cell=cell, page=page)


@router.get("/me/area-standings")
async def get_area_standings(
    origin: Annotated[Position, Query()], viewer: ViewerDep, session: SessionDep
) -> AreaStandings:
    """The areas that the viewer owns, could take with one place, or could lose to one."""
    return await standings.get_area_standings(session, viewer_id=viewer.id, origin=origin)


@router.get("/users/{user_id}/areas")
async def list_user_areas(
    user_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[AreaSummary]:
    """The areas that the user owns, most recently taken first."""
    return await owned_areas.list_user_areas(
        session, viewer_id=viewer.id, user_id=user_id, page=page
    )
