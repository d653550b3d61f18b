"""The host invites friends and the members of the meetup's list. Attending accepts."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.core.limits import MAX_MEETUP_INVITEE_COUNT
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.meetups.access import begin_own_meetup_edit, get_visible_meetup
from hereabouts.features.meetups.errors import InviteeLimitError, InviteeUnavailableError
from hereabouts.features.meetups.schedule import require_open_meetup
from hereabouts.features.meetups.schemas import Invitee
from hereabouts.features.notifications.service import create_inbox_entries
from hereabouts.models.chats import ChatMember
from hereabouts.models.lists import ListMember, SharedList
from hereabouts.models.meetups import Meetup, MeetupInvitation, MeetupRemoval
from hereabouts.models.notifications import NotificationType
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_change, publish_meetup_changes
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.lists import select_visible_lists
from hereabouts.queries.summaries import USER_COLUMNS
from hereabouts.queries.visibility import is_not_blocked, is_user_visible


def select_list_member_ids(host_id: UUID, list_id: UUID | None) -> Select[UUID]:
    """The other members whom the host may see. Empty unless the host has access to the list."""
    host_list_ids = select_visible_lists(host_id).with_only_columns(SharedList.id).correlate(None)
    return (
        select(ListMember.user_id)
        .join(SharedList)
        .where(
            ListMember.list_id == list_id,
            ListMember.list_id.in_(host_list_ids),
            ListMember.user_id != host_id,
            is_not_blocked(host_id, ListMember.user_id),
        )
    )


async def list_default_invitee_ids(
    session: AsyncSession, host_id: UUID, list_id: UUID
) -> set[UUID]:
    has_access = is_not_blocked(ListMember.user_id, SharedList.owner_id)
    return set(await session.scalars(select_list_member_ids(host_id, list_id).where(has_access)))


async def add_invitations(
    session: AsyncSession,
    meetup: Meetup,
    *,
    host_id: UUID,
    user_ids: Collection[UUID],
    now: datetime,
) -> None:
    """`meetup` must be locked. An invitation lifts an earlier removal."""
    requested_ids = set(user_ids) - {host_id}
    if not requested_ids:
        return
    is_eligible = or_(
        User.id.in_(select_friend_ids(host_id)),
        User.id.in_(select_list_member_ids(host_id, meetup.list_id)),
    )
    eligible_ids = await session.scalars(
        select(User.id).where(User.id.in_(requested_ids), is_eligible, is_user_visible(host_id))
    )
    if set(eligible_ids) != requested_ids:
        raise InviteeUnavailableError
    await session.execute(
        delete(MeetupRemoval).where(
            MeetupRemoval.meetup_id == meetup.id, MeetupRemoval.user_id.in_(requested_ids)
        )
    )
    rows = [{"meetup_id": meetup.id, "user_id": item, "created_at": now} for item in requested_ids]
    await session.execute(insert(MeetupInvitation).values(rows).on_conflict_do_nothing())
    count = await session.execute(
        select(func.count()).where(MeetupInvitation.meetup_id == meetup.id)
    )
    if count.scalar_one() > MAX_MEETUP_INVITEE_COUNT:
        raise InviteeLimitError
    await create_inbox_entries(
        session,
        NotificationType.MEETUP_INVITATION,
        user_ids=requested_ids,
        subject_id=meetup.id,
        actor_id=host_id,
        meetup_id=meetup.id,
        now=now,
    )
    await publish_meetup_changes(session, Meetup.id == meetup.id)


async def invite_users(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, user_ids: list[UUID], now: datetime
) -> None:
    meetup = await begin_own_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    require_open_meetup(meetup, now)
    await add_invitations(session, meetup, host_id=viewer_id, user_ids=user_ids, now=now)


async def delete_invitations(
    session: AsyncSession, meetup: Meetup, user_ids: Collection[UUID]
) -> None:
    deleted_ids = await session.scalars(
        delete(MeetupInvitation)
        .where(MeetupInvitation.meetup_id == meetup.id, MeetupInvitation.user_id.in_(user_ids))
        .returning(MeetupInvitation.user_id)
    )
    await publish_change(session, ResourceType.MEETUP, meetup.id, user_ids=deleted_ids)


async def withdraw_invitation(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, user_id: UUID
) -> None:
    meetup = await begin_own_meetup_edit(session, viewer_id=viewer_id, meetup_id=meetup_id)
    await delete_invitations(session, meetup, [user_id])
    await publish_change(session, ResourceType.MEETUP, meetup_id, user_ids=[viewer_id])


async def list_invitees(
    session: AsyncSession, *, viewer_id: UUID, meetup_id: UUID, page: PageRequest
) -> Page[Invitee]:
    meetup = await get_visible_meetup(session, viewer_id=viewer_id, meetup_id=meetup_id)
    if meetup.host_id != viewer_id:
        raise NotFoundError
    is_attendee = exists().where(
        ChatMember.chat_id == meetup.chat_id, ChatMember.user_id == User.id
    )
    statement = (
        select(*USER_COLUMNS, MeetupInvitation.is_declined)
        .join(MeetupInvitation)
        .where(MeetupInvitation.meetup_id == meetup_id, ~is_attendee, is_user_visible(viewer_id))
    )
    rows, next_cursor = await fetch_page(
        session, statement, sort_keys=[User.username], page=page, is_descending=False
    )
    return Page(items=[Invitee.model_validate(row) for row in rows], next_cursor=next_cursor)
