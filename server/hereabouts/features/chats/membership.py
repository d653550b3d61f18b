"""The members of meetup chats. A direct chat's two members never change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.chats import Chat, ChatKind, ChatMember


async def create_meetup_chat(session: AsyncSession, *, title: str, now: datetime) -> UUID:
    chat = Chat(kind=ChatKind.MEETUP, title=title, updated_at=now)
    session.add(chat)
    await session.flush()
    return chat.id


async def add_chat_member(
    session: AsyncSession, *, chat_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Idempotent. The new member can read the history, none of which counts as unread."""
    last_sequence = select(Chat.last_sequence).where(Chat.id == chat_id).scalar_subquery()
    await session.execute(
        insert(ChatMember)
        .values(chat_id=chat_id, user_id=user_id, last_read_sequence=last_sequence, joined_at=now)
        .on_conflict_do_nothing()
    )


async def remove_chat_member(session: AsyncSession, *, chat_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(ChatMember).where(ChatMember.chat_id == chat_id, ChatMember.user_id == user_id)
    )
