from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hereabouts.core.errors import ForbiddenError, IdConflictError, describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.lists import entries, members, service, summaries
from hereabouts.features.lists.errors import (
    FriendRequiredError,
    ListMemberLimitError,
    ListPlaceLimitError,
)
from hereabouts.features.lists.schemas import (
    ListCreation,
    ListDetail,
    ListEntry,
    ListPageRequest,
    ListPlaceAddition,
    ListSummary,
    ListUpdate,
)
from hereabouts.queries.summaries import UserSummary

router = APIRouter(prefix="/lists", tags=["lists"])


@router.get("")
async def list_shared_lists(
    page: Annotated[ListPageRequest, Query()], viewer: ViewerDep, session: SessionDep
) -> Page[ListSummary]:
    """The viewer's lists, most recently changed first."""
    return await summaries.list_summaries(session, viewer_id=viewer.id, page=page)


@router.post("", status_code=201, responses=describe_errors(IdConflictError))
async def create_list(
    body: ListCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> ListDetail:
    await service.create_list(session, owner_id=viewer.id, creation=body, now=now)
    return await summaries.get_list_detail(session, viewer_id=viewer.id, list_id=body.id)


@router.get("/{list_id}")
async def get_list(list_id: UUID, viewer: ViewerDep, session: SessionDep) -> ListDetail:
    return await summaries.get_list_detail(session, viewer_id=viewer.id, list_id=list_id)


@router.patch("/{list_id}", responses=describe_errors(ForbiddenError))
async def rename_list(
    list_id: UUID, body: ListUpdate, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> ListDetail:
    await service.rename_list(
        session, viewer_id=viewer.id, list_id=list_id, name=body.name, now=now
    )
    return await summaries.get_list_detail(session, viewer_id=viewer.id, list_id=list_id)


@router.delete("/{list_id}", status_code=204, responses=describe_errors(ForbiddenError))
async def delete_list(list_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await service.delete_list(session, viewer_id=viewer.id, list_id=list_id)


@router.get("/{list_id}/candidates")
async def list_member_candidates(
    list_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[UserSummary]:
    """The viewer's friends who are not members, by username."""
    return await members.list_member_candidates(
        session, viewer_id=viewer.id, list_id=list_id, page=page
    )


@router.put(
    "/{list_id}/members/{user_id}",
    status_code=204,
    responses=describe_errors(ForbiddenError, FriendRequiredError, ListMemberLimitError),
)
async def add_list_member(
    list_id: UUID, user_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    await members.add_list_member(
        session, viewer_id=viewer.id, list_id=list_id, user_id=user_id, now=now
    )


@router.delete(
    "/{list_id}/members/{user_id}", status_code=204, responses=describe_errors(ForbiddenError)
)
async def remove_list_member(
    list_id: UUID, user_id: UUID, viewer: ViewerDep, session: SessionDep
) -> None:
    """With the viewer's own id, leaves the list. An owner who leaves transfers it."""
    await members.remove_list_member(session, viewer_id=viewer.id, list_id=list_id, user_id=user_id)


@router.get("/{list_id}/places")
async def list_shared_list_entries(
    list_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[ListEntry]:
    """Most votes first, then in the order added."""
    return await entries.list_entries(session, viewer_id=viewer.id, list_id=list_id, page=page)


@router.put(
    "/{list_id}/places/{place_id}", status_code=204, responses=describe_errors(ListPlaceLimitError)
)
async def add_list_place(
    list_id: UUID, place_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    await entries.add_list_places(
        session, viewer_id=viewer.id, list_id=list_id, place_ids=[place_id], now=now
    )


@router.post("/{list_id}/places", status_code=204, responses=describe_errors(ListPlaceLimitError))
async def add_list_places(
    list_id: UUID, body: ListPlaceAddition, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """Adds all of the places or none. Safe to repeat."""
    await entries.add_list_places(
        session, viewer_id=viewer.id, list_id=list_id, place_ids=body.place_ids, now=now
    )


@router.delete("/{list_id}/places/{place_id}", status_code=204)
async def remove_list_place(
    list_id: UUID, place_id: UUID, viewer: ViewerDep, session: SessionDep
) -> None:
    await entries.remove_list_place(
        session, viewer_id=viewer.id, list_id=list_id, place_id=place_id
    )


@router.put("/{list_id}/places/{place_id}/vote", status_code=204)
async def add_list_vote(
    list_id: UUID, place_id: UUID, viewer: ViewerDep, session: SessionDep
) -> None:
    await entries.add_list_vote(session, viewer_id=viewer.id, list_id=list_id, place_id=place_id)


@router.delete("/{list_id}/places/{place_id}/vote", status_code=204)
async def remove_list_vote(
    list_id: UUID, place_id: UUID, viewer: ViewerDep, session: SessionDep
) -> None:
    await entries.remove_list_vote(session, viewer_id=viewer.id, list_id=list_id, place_id=place_id)
