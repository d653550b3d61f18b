"""The members of meetup chats. A direct chat's two members never change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.chats import Chat, ChatKind, ChatMember
from hereabouts.queries.arrays import is_any_of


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
    await remove_from_meetup_chats(session, Chat.id == chat_id, user_id=user_id)


async def remove_from_meetup_chats(
    session: AsyncSession, *conditions: ColumnElement[bool], user_id: UUID
) -> None:
    """A chat is deleted with its last member, and its meetup with it."""
    # Without the lock, two members who leave at once would each count the other as remaining.
    locked_ids = await session.scalars(
        select(Chat.id)
        .join(ChatMember)
        .where(Chat.kind == ChatKind.MEETUP, ChatMember.user_id == user_id, *conditions)
        .order_by(Chat.id)
        .with_for_update(of=Chat, key_share=True)
    )
    chat_ids = locked_ids.all()
    await session.execute(
        delete(ChatMember).where(
            is_any_of(ChatMember.chat_id, chat_ids), ChatMember.user_id == user_id
        )
    )
    await session.execute(
        delete(Chat).where(
            is_any_of(Chat.id, chat_ids), ~exists().where(ChatMember.chat_id == Chat.id)
        )
    )
