from typing import Annotated

from fastapi import APIRouter, Query

from hereabouts.core.schemas import Position
from hereabouts.features.assistant import service, suggestions
from hereabouts.features.assistant.schemas import (
    AssistantAnswer,
    AssistantRequest,
    SearchMatches,
    SearchText,
    Suggestion,
)
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import GenericPlanSessionDep, NowDep, SessionDep

router = APIRouter(tags=["assistant"])


@router.get("/search")
async def list_search_matches(
    search: Annotated[SearchText, Query()], viewer: ViewerDep, session: GenericPlanSessionDep
) -> SearchMatches:
    """Titles and cities that match text as it is typed."""
    return await service.list_search_matches(session, viewer_id=viewer.id, search=search)


@router.post("/assistant/search")
async def ask_assistant(
    body: AssistantRequest, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> AssistantAnswer:
    """Answers with places, or with a stored plan when the request names a number of days."""
    return await service.answer_request(session, viewer_id=viewer.id, request=body, now=now)


@router.get("/assistant/suggestions")
async def list_assistant_suggestions(
    center: Annotated[Position, Query()], viewer: ViewerDep, session: SessionDep, now: NowDep
) -> list[Suggestion]:
    return await suggestions.list_suggestions(session, viewer_id=viewer.id, center=center, now=now)
