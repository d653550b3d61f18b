"""Who may receive a chat's latest messages, and in which form."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.chats.access import CHAT_ID
from hereabouts.features.chats.messages import convert_message_row, select_messages
from hereabouts.features.realtime.schemas import MessageNewEvent
from hereabouts.models.auth import UserSession
from hereabouts.models.chats import Chat, ChatMember, Message
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.lists import HAS_CHAT_ACCESS
from hereabouts.queries.visibility import VIEWER_ID, list_block_peer_selects

# Serialized `message:new` events by sequence, in ascending order.
MessageFrames = dict[int, str]


@dataclass(frozen=True)
class Recipient:
    """A live session of a current member."""

    user_id: UUID
    session_id: UUID
    last_sequence: int
    # Whether a block, a later joining or a hidden message makes the user's view differ.
    has_own_view: bool


# Every worker runs these statements for every message, so they are built once.
IS_NEW = and_(Message.chat_id == CHAT_ID, Message.sequence > bindparam("since"))
SELECT_NEW_MESSAGES = select_messages(VIEWER_ID).where(IS_NEW).order_by(Message.sequence)


@cache
def select_recipients() -> Select[UUID, UUID, int, bool]:
    author_ids = union(
        select(User.id).join(Message, Message.sender_id == User.id).where(IS_NEW),
        select(Place.owner_id).join(Message, Message.place_id == Place.id).where(IS_NEW),
    )
    hidden_sender_ids = select(Message.sender_id).where(IS_NEW, Message.hidden_reason.is_not(None))
    block_peer_selects = list_block_peer_selects(lambda user_id: user_id.in_(author_ids))
    has_own_view = or_(
        ChatMember.history_start_sequence > bindparam("since"),
        ChatMember.user_id.in_(hidden_sender_ids),
        *(ChatMember.user_id.in_(peer_ids) for peer_ids in block_peer_selects),
    )
    return (
        select(ChatMember.user_id, UserSession.id, Chat.last_sequence, has_own_view)
        .join(Chat, Chat.id == ChatMember.chat_id)
        .join(UserSession, UserSession.user_id == ChatMember.user_id)
        .where(ChatMember.chat_id == CHAT_ID, UserSession.expires_at > bindparam("now"))
        .where(HAS_CHAT_ACCESS)
    )


async def list_recipients(
    session: AsyncSession, *, chat_id: UUID, since: int, now: datetime
) -> list[Recipient]:
    parameters = {"chat_id": chat_id, "since": since, "now": now}
    rows = await session.execute(select_recipients(), parameters)
    return [Recipient(*row) for row in rows]


async def load_message_frames(
    session: AsyncSession, *, chat_id: UUID, since: int, recipients: Sequence[Recipient]
) -> dict[UUID, MessageFrames]:
    """By user id. Recipients without `has_own_view` share one query."""
    frames_by_view: dict[UUID | None, MessageFrames] = {}
    frames_by_user = {}
    for recipient in recipients:
        view_key = recipient.user_id if recipient.has_own_view else None
        if view_key not in frames_by_view:
            parameters = {"chat_id": chat_id, "since": since, VIEWER_ID.key: recipient.user_id}
            rows = await session.execute(SELECT_NEW_MESSAGES, parameters)
            frames_by_view[view_key] = {
                message.sequence: MessageNewEvent(message=message).model_dump_json()
                for message in map(convert_message_row, rows)
            }
        frames_by_user[recipient.user_id] = frames_by_view[view_key]
    return frames_by_user
