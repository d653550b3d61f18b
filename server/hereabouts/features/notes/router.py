from uuid import UUID

from fastapi import APIRouter

from hereabouts.core.errors import ForbiddenError, IdConflictError, describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import GenericPlanSessionDep, NowDep, SessionDep
from hereabouts.features.notes import service
from hereabouts.features.notes.errors import NoteLimitReachedError
from hereabouts.features.notes.schemas import NoteCreation, NoteSummary, ReactionUpdate

router = APIRouter(tags=["notes"])


@router.get("/places/{place_id}/notes")
async def list_notes(
    place_id: UUID, page: PageQuery, viewer: ViewerDep, session: GenericPlanSessionDep
) -> Page[NoteSummary]:
    """The note that was submitted with the place, then the others, newest first."""
    return await service.list_notes(session, viewer_id=viewer.id, place_id=place_id, page=page)


@router.post(
    "/places/{place_id}/notes",
    status_code=201,
    responses=describe_errors(IdConflictError, NoteLimitReachedError),
)
async def create_note(
    place_id: UUID, body: NoteCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> NoteSummary:
    return await service.create_note(
        session, viewer_id=viewer.id, place_id=place_id, creation=body, now=now
    )


@router.delete("/notes/{note_id}", status_code=204, responses=describe_errors(ForbiddenError))
async def delete_note(note_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    """For the note's author and the place's owner."""
    await service.delete_note(session, viewer_id=viewer.id, note_id=note_id)


@router.put("/notes/{note_id}/reaction", status_code=204)
async def set_reaction(
    note_id: UUID, body: ReactionUpdate, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """Replaces the viewer's previous reaction."""
    await service.set_reaction(
        session, viewer_id=viewer.id, note_id=note_id, emoji=body.emoji, now=now
    )


@router.delete("/notes/{note_id}/reaction", status_code=204)
async def remove_reaction(note_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await service.remove_reaction(session, viewer_id=viewer.id, note_id=note_id)
