from typing import Annotated

from fastapi import APIRouter, Query

from hereabouts.core.pagination import Page
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import ContextDep, SessionDep
from hereabouts.features.map import service
from hereabouts.features.map.schemas import CellSelection, MapMarkers, Viewport
from hereabouts.queries.summaries import PlaceSummary

router = APIRouter(tags=["map"])


@router.get("/places")
async def list_map_markers(
    viewport: Annotated[Viewport, Query()], viewer: ViewerDep, context: ContextDep
) -> MapMarkers:
    now = context.gateways.clock.get_time()
    return await service.list_map_markers(
        context.reader, viewer_id=viewer.id, viewport=viewport, now=now
    )


@router.get("/map/cell-places")
async def list_cell_places(
    selection: Annotated[CellSelection, Query()], viewer: ViewerDep, session: SessionDep
) -> Page[PlaceSummary]:
    """The places behind one or more markers of `GET /places`."""
    return await service.list_cell_places(session, viewer_id=viewer.id, selection=selection)
