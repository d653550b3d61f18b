from typing import Annotated, Any

from fastapi import APIRouter, Header, Query, Response, status

from hereabouts.core.pagination import Page
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.checkins.schemas import Visit
from hereabouts.features.dependencies import NowDep, SessionDep, SnapshotSessionDep
from hereabouts.features.meetups.schemas import MeetupDetail
from hereabouts.features.offline import schemas, service
from hereabouts.features.plans.schemas import PlanDetail
from hereabouts.queries.summaries import PlaceSummary

SelectionQuery = Annotated[schemas.OfflineSelection, Query()]
IfNoneMatchHeader = Annotated[str | None, Header(description="The `ETag` of an earlier response.")]

NOT_MODIFIED: dict[int | str, dict[str, Any]] = {
    status.HTTP_304_NOT_MODIFIED: {"description": "`If-None-Match` is the current `ETag`."}
}

router = APIRouter(prefix="/me/offline", tags=["offline"])


@router.get("/places", response_model=Page[PlaceSummary], responses=NOT_MODIFIED)
async def list_offline_places(
    selection: Annotated[schemas.OfflinePlaceSelection, Query()],
    viewer: ViewerDep,
    session: SnapshotSessionDep,
    response: Response,
    if_none_match: IfNoneMatchHeader = None,
) -> Page[PlaceSummary] | Response:
    """A whole section of `GET /me/map`, or the viewer's 1,000 newest public places."""
    etag = await service.calculate_places_etag(session, viewer_id=viewer.id, selection=selection)
    if etag == if_none_match:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers={"ETag": etag})
    response.headers["ETag"] = etag
    return await service.list_places(session, viewer_id=viewer.id, selection=selection)


@router.get("/visits", response_model=Page[Visit], responses=NOT_MODIFIED)
async def list_offline_visits(
    viewer: ViewerDep,
    session: SnapshotSessionDep,
    response: Response,
    if_none_match: IfNoneMatchHeader = None,
) -> Page[Visit] | Response:
    """The latest 20,000 items of `GET /me/visits`."""
    etag = await service.calculate_visits_etag(session, viewer_id=viewer.id)
    if etag == if_none_match:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers={"ETag": etag})
    response.headers["ETag"] = etag
    return await service.list_visits(session, viewer_id=viewer.id)


@router.get("/lists")
async def list_offline_lists(
    selection: SelectionQuery, viewer: ViewerDep, session: SessionDep
) -> list[schemas.OfflineList]:
    """The 50 most recently changed lists, with all their entries."""
    return await service.list_lists(session, viewer_id=viewer.id, selection=selection)


@router.get("/plans")
async def list_offline_plans(
    selection: SelectionQuery, viewer: ViewerDep, session: SessionDep
) -> list[PlanDetail]:
    """The 30 newest plans."""
    return await service.list_plans(session, viewer_id=viewer.id, selection=selection)


@router.get("/meetups")
async def list_offline_meetups(
    selection: SelectionQuery, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> list[schemas.OfflineMeetup]:
    """Up to 30 joined meetups: the next ones, then those that ended in the last 7 days."""
    return await service.list_meetups(session, viewer_id=viewer.id, selection=selection, now=now)


@router.get("/chats")
async def list_offline_chats(
    selection: SelectionQuery, viewer: ViewerDep, session: SessionDep
) -> list[schemas.OfflineChat]:
    """The 20 most recently active chats, each with the first page of its history."""
    return await service.list_chats(session, viewer_id=viewer.id, selection=selection)


@router.get("/place-details")
async def list_offline_place_details(
    selection: SelectionQuery, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> list[schemas.OfflinePlace]:
    """Up to 200 planned, saved, visited or private places, each with its first 5 notes."""
    return await service.list_place_details(
        session, viewer_id=viewer.id, selection=selection, now=now
    )


@router.get("/upcoming-meetups")
async def list_offline_upcoming_meetups(
    viewer: ViewerDep, session: SessionDep, now: NowDep
) -> list[MeetupDetail]:
    """Up to 100 meetups of the offline lists and places that have not ended, earliest first."""
    return await service.list_upcoming_meetups(session, viewer_id=viewer.id, now=now)
