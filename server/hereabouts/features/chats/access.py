"""Which chats and messages a viewer may see."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    case,
    exists,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.models.chats import Chat, ChatKind, ChatMember, Message
from hereabouts.models.users import User
from hereabouts.queries.lists import HAS_CHAT_ACCESS
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_not_blocked, is_user_visible


def get_peer_id(viewer_id: ViewerId) -> ColumnElement[UUID | None]:
    """The other user of a direct chat; NULL for any other chat."""
    return case((Chat.first_user_id == viewer_id, Chat.second_user_id), else_=Chat.first_user_id)


def select_visible_chats(
    viewer_id: ViewerId, *columns: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Selects from `Chat` joined to the viewer's `ChatMember` row."""
    is_peer_visible = exists().where(User.id == get_peer_id(viewer_id), is_user_visible(viewer_id))
    return (
        select(*columns)
        .join_from(Chat, ChatMember, ChatMember.chat_id == Chat.id)
        .where(ChatMember.user_id == viewer_id, or_(Chat.kind != ChatKind.DIRECT, is_peer_visible))
        .where(HAS_CHAT_ACCESS)
    )


def is_message_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    """The statement must join the viewer's `ChatMember` row. A sender sees their hidden message."""
    is_sender_allowed = or_(
        Message.sender_id.is_(None), is_not_blocked(viewer_id, Message.sender_id)
    )
    return and_(
        Message.sequence > ChatMember.history_start_sequence,
        or_(Message.hidden_reason.is_(None), Message.sender_id == viewer_id),
        is_sender_allowed,
    )


CHAT_ID = bindparam("chat_id", type_=Uuid())
SELECT_LAST_SEQUENCE = select_visible_chats(VIEWER_ID, Chat.last_sequence).where(Chat.id == CHAT_ID)


async def get_last_sequence(session: AsyncSession, *, viewer_id: UUID, chat_id: UUID) -> int:
    """Also checks access: raises `NotFoundError` unless the viewer may see the chat."""
    last_sequence: int | None = await session.scalar(
        SELECT_LAST_SEQUENCE, {VIEWER_ID.key: viewer_id, CHAT_ID.key: chat_id}
    )
    if last_sequence is None:
        raise NotFoundError
    return last_sequence
