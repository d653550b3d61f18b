"""Who may receive a chat's latest messages, and in which form."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.chats.messages import load_messages
from hereabouts.features.realtime.schemas import MessageNewEvent
from hereabouts.models.auth import UserSession
from hereabouts.models.chats import Chat, ChatMember, Message
from hereabouts.models.places import Place
from hereabouts.models.social import Block

# Serialized `message:new` events by sequence, in ascending order.
MessageFrames = dict[int, str]


@dataclass(frozen=True)
class Recipient:
    """A live session of a current member."""

    user_id: UUID
    session_id: UUID
    last_sequence: int
    # Whether a block stands between the user and a sender or place owner of the messages.
    has_block: bool


async def list_recipients(
    session: AsyncSession, *, chat_id: UUID, since: int, now: datetime
) -> list[Recipient]:
    is_new = and_(Message.chat_id == chat_id, Message.sequence > since)
    author_ids = union(
        select(Message.sender_id).where(is_new),
        select(Place.owner_id).join(Message, Message.place_id == Place.id).where(is_new),
    )
    has_block = or_(
        ChatMember.user_id.in_(select(Block.blocker_id).where(Block.blocked_id.in_(author_ids))),
        ChatMember.user_id.in_(select(Block.blocked_id).where(Block.blocker_id.in_(author_ids))),
    )
    rows = await session.execute(
        select(ChatMember.user_id, UserSession.id, Chat.last_sequence, has_block)
        .join(Chat, Chat.id == ChatMember.chat_id)
        .join(UserSession, UserSession.user_id == ChatMember.user_id)
        .where(ChatMember.chat_id == chat_id, UserSession.expires_at > now)
    )
    return [Recipient(*row) for row in rows]


async def load_message_frames(
    session: AsyncSession, *, chat_id: UUID, since: int, recipients: Sequence[Recipient]
) -> dict[UUID, MessageFrames]:
    """By user id. Recipients without a block see the same messages, so they share one query."""
    frames_by_view: dict[UUID | None, MessageFrames] = {}
    frames_by_user = {}
    for recipient in recipients:
        view_key = recipient.user_id if recipient.has_block else None
        if view_key not in frames_by_view:
            messages = await load_messages(
                session,
                Message.chat_id == chat_id,
                Message.sequence > since,
                viewer_id=recipient.user_id,
            )
            frames_by_view[view_key] = {
                message.sequence: MessageNewEvent(message=message).model_dump_json()
                for message in messages
            }
        frames_by_user[recipient.user_id] = frames_by_view[view_key]
    return frames_by_user
