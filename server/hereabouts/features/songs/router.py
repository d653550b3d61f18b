from uuid import UUID

from fastapi import APIRouter

from hereabouts.core.errors import ForbiddenError, IdConflictError, describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import GenericPlanSessionDep, NowDep, SessionDep
from hereabouts.features.songs import service
from hereabouts.features.songs.errors import SongLimitReachedError
from hereabouts.features.songs.schemas import SongCreation, SongSummary

router = APIRouter(tags=["songs"])


@router.get("/places/{place_id}/songs")
async def list_songs(
    place_id: UUID, page: PageQuery, viewer: ViewerDep, session: GenericPlanSessionDep
) -> Page[SongSummary]:
    """The viewer's own songs, then the others by heart count."""
    return await service.list_songs(session, viewer_id=viewer.id, place_id=place_id, page=page)


@router.post(
    "/places/{place_id}/songs",
    status_code=201,
    responses=describe_errors(SongLimitReachedError, IdConflictError),
)
async def create_song(
    place_id: UUID, body: SongCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> SongSummary:
    return await service.create_song(
        session, viewer_id=viewer.id, place_id=place_id, creation=body, now=now
    )


@router.delete("/songs/{song_id}", status_code=204, responses=describe_errors(ForbiddenError))
async def delete_song(song_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await service.delete_song(session, viewer_id=viewer.id, song_id=song_id)


@router.put("/songs/{song_id}/heart", status_code=204)
async def add_song_heart(song_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await service.add_song_heart(session, viewer_id=viewer.id, song_id=song_id)


@router.delete("/songs/{song_id}/heart", status_code=204)
async def remove_song_heart(song_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await service.remove_song_heart(session, viewer_id=viewer.id, song_id=song_id)
