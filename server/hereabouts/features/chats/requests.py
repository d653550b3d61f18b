"""A direct chat is a request until its recipient follows the sender or writes in it."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, exists, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.errors import NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.core.limits import CHAT_REQUESTS_PER_USER, MAX_UNANSWERED_MESSAGE_COUNT
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.chats.access import get_peer_id
from hereabouts.features.chats.errors import (
    ChatRequestLimitError,
    FollowedOnlyError,
    ReplyRequiredError,
)
from hereabouts.features.chats.schemas import ClosedChat, SendRestriction
from hereabouts.models.chats import Chat, ChatKind, ChatMember, Message
from hereabouts.models.social import Block, Follow
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_user
from hereabouts.queries.rate_limits import consume_rate_limit
from hereabouts.queries.visibility import VIEWER_ID, ViewerId

CLOSED_CHAT_RETENTION = timedelta(days=30)

PeerMember = aliased(ChatMember)

# Until the recipient writes, every message of the chat is the sender's.
SEND_RESTRICTION = case(
    (User.has_followed_only_messages, SendRestriction.FOLLOWED_ONLY.value),
    (Chat.last_sequence >= MAX_UNANSWERED_MESSAGE_COUNT, SendRestriction.AWAITING_REPLY.value),
)


def select_request_restriction(sender_id: ViewerId) -> Select[str | None]:
    """Has a row only if the sender's next message in `Chat` belongs to a request."""
    is_followed = exists().where(Follow.follower_id == User.id, Follow.followee_id == sender_id)
    return (
        select(SEND_RESTRICTION)
        .join_from(PeerMember, User, User.id == PeerMember.user_id)
        .where(
            Chat.kind == ChatKind.DIRECT,
            PeerMember.chat_id == Chat.id,
            PeerMember.user_id == get_peer_id(sender_id),
            ~PeerMember.has_sent_message,
            ~is_followed,
        )
    )


SELECT_RESTRICTION = select_request_restriction(VIEWER_ID).where(Chat.id == bindparam("chat_id"))


async def enforce_request_limits(
    session: AsyncSession, locked_chat: Chat, *, sender_id: UUID, now: datetime
) -> None:
    if locked_chat.kind != ChatKind.DIRECT:
        return
    parameters = {VIEWER_ID.key: sender_id, "chat_id": locked_chat.id}
    request = (await session.execute(SELECT_RESTRICTION, parameters)).one_or_none()
    if request is None:
        return
    if request[0] == SendRestriction.FOLLOWED_ONLY:
        raise FollowedOnlyError
    if request[0] == SendRestriction.AWAITING_REPLY:
        raise ReplyRequiredError
    if locked_chat.last_sequence == 0:
        await consume_rate_limit(
            session,
            CHAT_REQUESTS_PER_USER,
            subject=sender_id,
            now=now,
            error_type=ChatRequestLimitError,
        )


def select_closed_chats(viewer_id: UUID, now: datetime) -> Select[*tuple[Any, ...]]:
    peer_id = get_peer_id(viewer_id)
    last_message = (
        select(Message.id, Message.text, Message.sent_at)
        .where(
            Message.chat_id == Chat.id,
            Message.sender_id == peer_id,
            Message.hidden_reason.is_(None),
        )
        .order_by(Message.sequence.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(
            Chat.id,
            peer_id.label("peer_id"),
            last_message.c.id.label("message_id"),
            last_message.c.text,
            last_message.c.sent_at,
        )
        .join_from(Chat, ChatMember, ChatMember.chat_id == Chat.id)
        .join(last_message, true())
        .where(
            Chat.kind == ChatKind.DIRECT,
            ChatMember.user_id == viewer_id,
            ~ChatMember.is_dismissed,
            peer_id.in_(select(Block.blocker_id).where(Block.blocked_id == viewer_id)),
            peer_id.not_in(select(Block.blocked_id).where(Block.blocker_id == viewer_id)),
            last_message.c.sent_at > now - CLOSED_CHAT_RETENTION,
        )
    )


async def list_closed_chats(
    session: AsyncSession, *, viewer_id: UUID, page: PageRequest, now: datetime
) -> Page[ClosedChat]:
    rows, next_cursor = await fetch_page(
        session,
        select_closed_chats(viewer_id, now),
        sort_keys=[Chat.updated_at, Chat.id],
        page=page,
    )
    return Page(items=[ClosedChat.model_validate(row) for row in rows], next_cursor=next_cursor)


async def dismiss_chat(session: AsyncSession, *, viewer_id: UUID, chat_id: UUID) -> None:
    """Applies to a request or a closed chat. The peer is not told, and cannot undo it."""
    await lock_user(session, viewer_id)
    member_id = await session.scalar(
        update(ChatMember)
        .filter_by(chat_id=chat_id, user_id=viewer_id)
        .values(is_dismissed=True)
        .returning(ChatMember.user_id)
    )
    if member_id is None:
        raise NotFoundError
    await publish_change(session, ResourceType.CHAT, chat_id, user_ids=[viewer_id])
