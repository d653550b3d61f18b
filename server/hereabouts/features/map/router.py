from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.requests import HTTPConnection

from hereabouts.core.pagination import Page
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import SessionDep, use_generic_plans
from hereabouts.features.map import service
from hereabouts.features.map.schemas import CellSelection, MapMarkers, Viewport
from hereabouts.queries.follows import OwnerScope
from hereabouts.queries.summaries import PlaceSummary

router = APIRouter(tags=["map"])


def has_every_owner(connection: HTTPConnection) -> bool:
    """For another scope, the best index depends on the viewport and on the number of followees."""
    return connection.query_params.get("scope", OwnerScope.ALL) == OwnerScope.ALL


@router.get("/places")
@use_generic_plans(has_every_owner)
async def list_map_markers(
    viewport: Annotated[Viewport, Query()], viewer: ViewerDep, session: SessionDep
) -> MapMarkers:
    return await service.list_map_markers(session, viewer_id=viewer.id, viewport=viewport)


@router.get("/map/cell-places")
async def list_cell_places(
    selection: Annotated[CellSelection, Query()], viewer: ViewerDep, session: SessionDep
) -> Page[PlaceSummary]:
    """The places behind one or more markers of `GET /places`."""
    return await service.list_cell_places(session, viewer_id=viewer.id, selection=selection)
