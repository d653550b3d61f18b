from uuid import UUID

from fastapi import APIRouter

from hereabouts.core.errors import describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.auth.schemas import Account
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.photos.errors import PhotoUnavailableError
from hereabouts.features.profiles import service, views
from hereabouts.features.profiles.schemas import Profile, ProfileUpdate
from hereabouts.queries.summaries import PlaceSummary

router = APIRouter(tags=["profiles"])


@router.patch("/me", responses=describe_errors(PhotoUnavailableError))
async def update_profile(
    body: ProfileUpdate, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> Account:
    return await service.update_profile(session, user_id=viewer.id, update=body, now=now)


@router.get("/users/{user_id}")
async def get_profile(
    user_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> Profile:
    return await service.get_profile(session, viewer_id=viewer.id, user_id=user_id, now=now)


@router.get("/users/{user_id}/places")
async def list_user_places(
    user_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[PlaceSummary]:
    """Public places, newest first. The owner also gets those that an operator has hidden."""
    return await service.list_user_places(session, viewer_id=viewer.id, user_id=user_id, page=page)


@router.post("/users/{user_id}/views", status_code=204)
async def log_profile_view(
    user_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    await views.log_profile_view(session, viewer_id=viewer.id, user_id=user_id, now=now)
