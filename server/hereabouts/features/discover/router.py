from typing import Annotated

from fastapi import APIRouter, Query

from hereabouts.core.pagination import Page
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.discover import service
from hereabouts.features.discover.schemas import DiscoverPlace, DiscoverRequest

router = APIRouter(tags=["discover"])


@router.get("/discover")
async def list_discover_places(
    request: Annotated[DiscoverRequest, Query()],
    viewer: ViewerDep,
    session: SessionDep,
    now: NowDep,
) -> Page[DiscoverPlace]:
    """Ranked by nearness, recency and love. Pass the same position with every cursor."""
    return await service.list_discover_places(
        session, viewer_id=viewer.id, request=request, now=now
    )
