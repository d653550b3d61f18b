from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hereabouts.core.errors import describe_errors
from hereabouts.core.pagination import Page
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.saves import service
from hereabouts.features.saves.errors import SaveLimitReachedError
from hereabouts.features.saves.schemas import MyMapRequest, SaveResult
from hereabouts.queries.summaries import PlaceSummary

router = APIRouter(tags=["saves"])


@router.put("/places/{place_id}/save", responses=describe_errors(SaveLimitReachedError))
async def save_place(
    place_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> SaveResult:
    return await service.save_place(session, viewer_id=viewer.id, place_id=place_id, now=now)


@router.delete("/places/{place_id}/save", status_code=204)
async def unsave_place(place_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await service.unsave_place(session, viewer_id=viewer.id, place_id=place_id)


@router.get("/me/map")
async def list_my_map_places(
    request: Annotated[MyMapRequest, Query()], viewer: ViewerDep, session: SessionDep
) -> Page[PlaceSummary]:
    """Newest first. The `private` section holds the viewer's private and hidden places."""
    return await service.list_my_map_places(session, viewer_id=viewer.id, request=request)
