from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hereabouts.core.errors import describe_errors
from hereabouts.core.pagination import IdQuery, Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.social import (
    contacts,
    relationships,
    similar_users,
    suggested_users,
    user_lists,
    user_search,
)
from hereabouts.features.social.errors import SelfTargetError
from hereabouts.features.social.list_items import load_user_list_items
from hereabouts.features.social.schemas import (
    BlockedUser,
    ContactHashes,
    ContactMatch,
    OptionalPosition,
    SimilarUser,
    SuggestedUser,
    UserListItem,
    UserSearch,
)

router = APIRouter(tags=["social"])


@router.put("/users/{user_id}/follow", status_code=204, responses=describe_errors(SelfTargetError))
async def follow_user(user_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep) -> None:
    await relationships.follow_user(session, viewer_id=viewer.id, user_id=user_id, now=now)


@router.delete("/users/{user_id}/follow", status_code=204)
async def unfollow_user(user_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await relationships.unfollow_user(session, viewer_id=viewer.id, user_id=user_id)


@router.delete("/me/followers/{user_id}", status_code=204)
async def remove_follower(user_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    """The user is not notified, and may follow again."""
    await relationships.unfollow_user(session, viewer_id=user_id, user_id=viewer.id)


@router.put("/users/{user_id}/block", status_code=204, responses=describe_errors(SelfTargetError))
async def block_user(user_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep) -> None:
    await relationships.block_user(session, viewer_id=viewer.id, user_id=user_id, now=now)


@router.delete("/users/{user_id}/block", status_code=204)
async def unblock_user(user_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    await relationships.unblock_user(session, viewer_id=viewer.id, user_id=user_id)


@router.get("/users")
async def search_users(
    search: Annotated[UserSearch, Query()], viewer: ViewerDep, session: SessionDep
) -> Page[UserListItem]:
    """Matches a username prefix. An exact match comes first."""
    return await user_search.search_users(session, viewer_id=viewer.id, search=search)


@router.get("/users/{user_id}/followers")
async def list_followers(
    user_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[UserListItem]:
    return await user_lists.list_followers(session, viewer_id=viewer.id, user_id=user_id, page=page)


@router.get("/users/{user_id}/followees")
async def list_followees(
    user_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[UserListItem]:
    return await user_lists.list_followees(session, viewer_id=viewer.id, user_id=user_id, page=page)


@router.get("/me/friends")
async def list_friends(
    page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[UserListItem]:
    """Mutual follows, by display name."""
    return await user_lists.list_friends(session, viewer_id=viewer.id, page=page)


@router.get("/me/one-way-followers")
async def list_one_way_followers(
    page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[UserListItem]:
    """The followers that the viewer does not follow, newest first."""
    return await user_lists.list_one_way_followers(session, viewer_id=viewer.id, page=page)


@router.get("/me/blocks")
async def list_blocked_users(
    page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[BlockedUser]:
    return await user_lists.list_blocked_users(session, viewer_id=viewer.id, page=page)


@router.get("/me/similar-users")
async def list_similar_users(viewer: ViewerDep, session: SessionDep) -> list[SimilarUser]:
    """Users not yet followed, by the overlap of loved and created public places."""
    return await similar_users.list_similar_users(session, viewer_id=viewer.id)


@router.get("/me/suggested-users")
async def list_suggested_users(
    position: Annotated[OptionalPosition, Query()], viewer: ViewerDep, session: SessionDep
) -> list[SuggestedUser]:
    """Contributors not yet followed: those near the position first, then global ones."""
    return await suggested_users.list_suggested_users(
        session, viewer_id=viewer.id, position=position
    )


@router.post("/contacts/match")
async def match_contacts(
    body: ContactHashes, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> list[ContactMatch]:
    """Finds the users who allow contact matching. The hashes are not stored."""
    return await contacts.match_contacts(
        session, viewer_id=viewer.id, email_hashes=body.email_hashes, now=now
    )


@router.get("/user-summaries")
async def list_user_summaries(
    selection: IdQuery, viewer: ViewerDep, session: SessionDep
) -> list[UserListItem]:
    """Those of up to 100 users that the viewer may see."""
    users = await load_user_list_items(session, viewer_id=viewer.id, user_ids=selection.id)
    return list(users.values())
