from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hereabouts.core.area_grid import get_area_cell
from hereabouts.core.errors import ForbiddenError, IdConflictError, describe_errors
from hereabouts.core.pagination import IdQuery
from hereabouts.core.schemas import Position
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import GenericPlanSessionDep, NowDep, SessionDep
from hereabouts.features.photos.errors import (
    PhotoAlreadyPublishedError,
    PhotoDistanceExceededError,
    PhotoUnavailableError,
)
from hereabouts.features.places import allowance, loves, private_notes, service
from hereabouts.features.places.detail import get_place_detail
from hereabouts.features.places.errors import (
    OwnPlaceLoveError,
    PlaceNotMovableError,
    PlaceNotPublishableError,
    PrivatePlaceLimitReachedError,
)
from hereabouts.features.places.schemas import (
    PlaceCreation,
    PlaceDetail,
    PlaceUpdate,
    PrivateNoteUpdate,
)
from hereabouts.queries.locks import queue_area_write, queue_place_write
from hereabouts.queries.summaries import PlaceSummary, load_place_summaries

router = APIRouter(tags=["places"])


@router.post(
    "/places",
    status_code=201,
    responses=describe_errors(
        IdConflictError,
        PhotoUnavailableError,
        PhotoDistanceExceededError,
        PrivatePlaceLimitReachedError,
        PhotoAlreadyPublishedError,
        allowance.NearbyPlaceLimitReachedError,
    ),
)
async def create_place(
    body: PlaceCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> PlaceDetail:
    async with queue_area_write(session, get_area_cell(body).id):
        await service.create_place(session, owner_id=viewer.id, creation=body, now=now)
    return await get_place_detail(session, viewer_id=viewer.id, place_id=body.id, now=now)


@router.get("/places/duplicates")
async def list_duplicate_candidates(
    position: Annotated[Position, Query()], viewer: ViewerDep, session: SessionDep
) -> list[PlaceSummary]:
    """The visible places within 50 m, nearest first."""
    return await service.list_duplicate_candidates(session, viewer_id=viewer.id, position=position)


@router.get("/places/allowance")
async def get_place_allowance(
    position: Annotated[Position, Query()], viewer: ViewerDep, session: SessionDep
) -> allowance.PlaceAllowance:
    return await allowance.get_place_allowance(session, owner_id=viewer.id, position=position)


@router.get("/place-summaries")
async def list_place_summaries(
    selection: IdQuery, viewer: ViewerDep, session: SessionDep
) -> list[PlaceSummary]:
    """Those of up to 100 places that the viewer may see."""
    places = await load_place_summaries(session, viewer_id=viewer.id, place_ids=selection.id)
    return list(places.values())


@router.get("/places/{place_id}")
async def get_place(
    place_id: UUID, viewer: ViewerDep, session: GenericPlanSessionDep, now: NowDep
) -> PlaceDetail:
    return await get_place_detail(session, viewer_id=viewer.id, place_id=place_id, now=now)


@router.patch(
    "/places/{place_id}",
    responses=describe_errors(
        ForbiddenError,
        PrivatePlaceLimitReachedError,
        PlaceNotPublishableError,
        PlaceNotMovableError,
    ),
)
async def update_place(
    place_id: UUID, body: PlaceUpdate, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> PlaceDetail:
    await service.update_place(
        session, viewer_id=viewer.id, place_id=place_id, update=body, now=now
    )
    return await get_place_detail(session, viewer_id=viewer.id, place_id=place_id, now=now)


@router.delete("/places/{place_id}", status_code=204, responses=describe_errors(ForbiddenError))
async def delete_place(place_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep) -> None:
    await service.delete_place(session, viewer_id=viewer.id, place_id=place_id, now=now)


@router.put(
    "/places/{place_id}/love", status_code=204, responses=describe_errors(OwnPlaceLoveError)
)
async def add_love(place_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep) -> None:
    async with queue_place_write(session, place_id):
        await loves.set_love(
            session, viewer_id=viewer.id, place_id=place_id, is_loved=True, now=now
        )


@router.delete("/places/{place_id}/love", status_code=204)
async def remove_love(place_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep) -> None:
    async with queue_place_write(session, place_id):
        await loves.set_love(
            session, viewer_id=viewer.id, place_id=place_id, is_loved=False, now=now
        )


@router.put("/places/{place_id}/private-note", status_code=204)
async def set_private_note(
    place_id: UUID, body: PrivateNoteUpdate, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """An empty `text` deletes the note."""
    await private_notes.set_private_note(
        session, viewer_id=viewer.id, place_id=place_id, text=body.text, now=now
    )
