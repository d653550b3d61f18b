from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, NotFoundError
from hereabouts.core.limits import MAX_LIST_MEMBER_COUNT
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.chats.membership import add_list_chat_member, remove_list_chat_member
from hereabouts.features.lists.access import (
    begin_list_edit,
    begin_own_list_edit,
    get_visible_list,
    publish_membership_change,
)
from hereabouts.features.lists.errors import FriendRequiredError, ListMemberLimitError
from hereabouts.features.notifications.service import create_inbox_entries
from hereabouts.models.lists import ListMember, ListRemoval, SharedList
from hereabouts.models.notifications import NotificationType
from hereabouts.models.social import Follow
from hereabouts.models.users import User
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.locks import lock_row, lock_rows, lock_user, run_with_lock_backoff
from hereabouts.queries.summaries import USER_COLUMNS, UserSummary
from hereabouts.queries.visibility import get_visible_user, is_not_blocked, is_user_visible


async def list_member_candidates(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await get_visible_list(session, viewer_id=viewer_id, list_id=list_id)
    statement = select(*USER_COLUMNS).where(
        User.id.in_(select_friend_ids(viewer_id)),
        User.id.not_in(select(ListMember.user_id).where(ListMember.list_id == list_id)),
        is_user_visible(viewer_id),
    )
    rows, next_cursor = await fetch_page(
        session, statement, sort_keys=[User.username], page=page, is_descending=False
    )
    return Page(items=[UserSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def insert_list_member(
    session: AsyncSession, shared_list: SharedList, *, user_id: UUID, now: datetime
) -> None:
    """`shared_list` must be locked."""
    list_id = shared_list.id
    member_count = await session.execute(select(func.count()).where(ListMember.list_id == list_id))
    if member_count.scalar_one() >= MAX_LIST_MEMBER_COUNT:
        raise ListMemberLimitError
    session.add(ListMember(list_id=list_id, user_id=user_id, joined_at=now))
    shared_list.updated_at = now
    await add_list_chat_member(session, list_id=list_id, user_id=user_id, now=now)
    await publish_membership_change(session, list_id)


async def add_list_member(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, user_id: UUID, now: datetime
) -> None:
    shared_list = await begin_own_list_edit(session, viewer_id=viewer_id, list_id=list_id)
    await get_visible_user(session, viewer_id=viewer_id, user_id=user_id)
    if await session.get(ListMember, (list_id, user_id)):
        return
    if not await session.scalar(select_friend_ids(viewer_id).where(Follow.followee_id == user_id)):
        raise FriendRequiredError
    await session.execute(delete(ListRemoval).filter_by(list_id=list_id, user_id=user_id))
    await insert_list_member(session, shared_list, user_id=user_id, now=now)
    await create_inbox_entries(
        session,
        NotificationType.ADDED_TO_LIST,
        user_ids=[user_id],
        subject_id=list_id,
        actor_id=viewer_id,
        list_id=list_id,
        now=now,
    )


async def join_list_as_invitee(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, now: datetime
) -> None:
    """For a caller that has verified the owner's invitation, such as a link's token."""
    await lock_user(session, viewer_id)
    shared_list = await lock_row(
        session,
        SharedList,
        SharedList.id == list_id,
        is_not_blocked(viewer_id, SharedList.owner_id),
    )
    if await session.get(ListRemoval, (list_id, viewer_id)):
        raise NotFoundError
    if not await session.get(ListMember, (list_id, viewer_id)):
        await insert_list_member(session, shared_list, user_id=viewer_id, now=now)


async def remove_list_member(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, user_id: UUID
) -> None:
    """The owner removes anyone; another member removes only themselves."""
    await run_with_lock_backoff(
        session,
        take_ordered_locks=partial(begin_list_edit, session, viewer_id=viewer_id, list_id=list_id),
        write_rows=partial(
            delete_list_member, session, viewer_id=viewer_id, list_id=list_id, user_id=user_id
        ),
    )


async def delete_list_member(
    session: AsyncSession, *, viewer_id: UUID, list_id: UUID, user_id: UUID
) -> None:
    shared_list = await session.get_one(SharedList, list_id)
    if viewer_id not in (user_id, shared_list.owner_id):
        raise ForbiddenError
    if user_id != viewer_id and await session.get(ListMember, (list_id, user_id)) is not None:
        session.add(ListRemoval(list_id=list_id, user_id=user_id))
    await publish_membership_change(session, list_id)
    await remove_list_chat_member(session, list_id=list_id, user_id=user_id)
    if user_id == shared_list.owner_id:
        await transfer_list(session, shared_list)
    await session.execute(
        delete(ListMember).where(ListMember.list_id == list_id, ListMember.user_id == user_id)
    )


async def transfer_list(session: AsyncSession, shared_list: SharedList) -> None:
    """Makes the oldest other member with access the owner; with none, deletes the list."""
    successor_id = await session.scalar(
        select(ListMember.user_id)
        .where(
            ListMember.list_id == shared_list.id,
            ListMember.user_id != shared_list.owner_id,
            is_not_blocked(shared_list.owner_id, ListMember.user_id),
        )
        .order_by(ListMember.joined_at, ListMember.user_id)
        .limit(1)
    )
    if successor_id is None:
        await session.delete(shared_list)
    else:
        shared_list.owner_id = successor_id
        # A member in a block with the former owner regains access.
        await publish_membership_change(session, shared_list.id)
    await session.flush()


async def transfer_owned_lists(session: AsyncSession, *, owner_id: UUID) -> None:
    for shared_list in await lock_rows(session, SharedList, SharedList.owner_id == owner_id):
        await transfer_list(session, shared_list)
