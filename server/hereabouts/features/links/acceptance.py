from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.links.content import load_link_content
from hereabouts.features.links.schemas import LinkContent, LinkPreview
from hereabouts.features.links.targets import get_link
from hereabouts.features.lists.members import join_list_as_invitee
from hereabouts.features.meetups.attendees import join_meetup, join_meetup_as_invitee
from hereabouts.features.social.relationships import follow_user
from hereabouts.models.chats import ChatMember
from hereabouts.models.lists import ListMember, ListRemoval
from hereabouts.models.meetups import Meetup, MeetupAudience, MeetupRemoval
from hereabouts.models.share_links import LinkFriendship, LinkTargetType
from hereabouts.models.social import Follow
from hereabouts.models.users import User
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.locks import lock_rows
from hereabouts.queries.visibility import get_visible_user, is_not_blocked


async def check_accepted(session: AsyncSession, content: LinkContent, viewer_id: UUID) -> bool:
    """Raises `NotFoundError` if a removal or a block bars the viewer from the target."""
    target_id, key = content.target_id, (content.target_id, viewer_id)
    match content.target_type:
        case LinkTargetType.PLACE:
            return True
        case LinkTargetType.PLAN:
            return viewer_id == content.inviter.id
        case LinkTargetType.LIST:
            if await session.get(ListRemoval, key):
                raise NotFoundError
            return await session.get(ListMember, key) is not None
        case LinkTargetType.MEETUP:
            chat_id = await session.scalar(
                select(Meetup.chat_id).where(
                    Meetup.id == target_id, is_not_blocked(viewer_id, Meetup.host_id)
                )
            )
            if chat_id is None or await session.get(MeetupRemoval, key) is not None:
                raise NotFoundError
            return await session.get(ChatMember, (chat_id, viewer_id)) is not None
        case LinkTargetType.USER:
            await get_visible_user(session, viewer_id=viewer_id, user_id=target_id)
            if target_id != content.inviter.id or target_id == viewer_id:
                return True
            friend_ids = select_friend_ids(viewer_id).where(Follow.followee_id == target_id)
            return await session.scalar(friend_ids) is not None


async def get_link_preview(
    session: AsyncSession, *, viewer_id: UUID, token: str, now: datetime
) -> LinkPreview:
    content = await load_link_content(session, token=token, viewer_id=viewer_id, now=now)
    is_accepted = await check_accepted(session, content, viewer_id)
    return LinkPreview(**dict(content), is_accepted=is_accepted)


async def create_friendship(
    session: AsyncSession, *, viewer_id: UUID, creator_id: UUID, token: str, now: datetime
) -> None:
    is_first_use = await session.scalar(
        insert(LinkFriendship)
        .values(token=token, user_id=viewer_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(LinkFriendship.user_id)
    )
    await follow_user(session, viewer_id=viewer_id, user_id=creator_id, now=now)
    if is_first_use:
        await follow_user(session, viewer_id=creator_id, user_id=viewer_id, now=now)


async def accept_link(session: AsyncSession, *, viewer_id: UUID, token: str, now: datetime) -> None:
    creator_id = (await get_link(session, token)).creator_id
    # The creator's lock orders this with their revocations, removals and blocks.
    await lock_rows(session, User, User.id.in_([viewer_id, creator_id]))
    preview = await get_link_preview(session, viewer_id=viewer_id, token=token, now=now)
    target_id = preview.target_id
    match preview.target_type:
        case LinkTargetType.LIST:
            await join_list_as_invitee(session, viewer_id=viewer_id, list_id=target_id, now=now)
        case LinkTargetType.MEETUP:
            audience = await session.scalar(
                select(Meetup.audience).where(Meetup.id == target_id, Meetup.host_id == creator_id)
            )
            is_invitation = audience in (MeetupAudience.FRIENDS, MeetupAudience.INVITED)
            join = join_meetup_as_invitee if is_invitation else join_meetup
            await join(session, viewer_id=viewer_id, meetup_id=target_id, now=now)
        case LinkTargetType.USER if target_id == creator_id != viewer_id:
            await create_friendship(
                session, viewer_id=viewer_id, creator_id=creator_id, token=token, now=now
            )
