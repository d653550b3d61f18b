"""The members of meetup and list chats. A direct chat's two members never change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.chats import Chat, ChatKind, ChatMember
from hereabouts.models.meetups import Meetup, MeetupInvitation
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.locks import lock_row, lock_rows


async def create_meetup_chat(session: AsyncSession, *, title: str, now: datetime) -> UUID:
    chat = Chat(kind=ChatKind.MEETUP, title=title, updated_at=now)
    session.add(chat)
    await session.flush()
    return chat.id


async def create_list_chat(session: AsyncSession, *, list_id: UUID, now: datetime) -> None:
    session.add(Chat(kind=ChatKind.LIST, list_id=list_id, updated_at=now))
    await session.flush()


async def add_list_chat_member(
    session: AsyncSession, *, list_id: UUID, user_id: UUID, now: datetime
) -> None:
    chat = await lock_row(session, Chat, Chat.list_id == list_id)
    await add_chat_member(session, chat_id=chat.id, user_id=user_id, now=now)


async def remove_list_chat_member(session: AsyncSession, *, list_id: UUID, user_id: UUID) -> None:
    chat = await lock_row(session, Chat, Chat.list_id == list_id)
    await session.execute(delete(ChatMember).filter_by(chat_id=chat.id, user_id=user_id))


async def add_chat_member(
    session: AsyncSession,
    *,
    chat_id: UUID,
    user_id: UUID,
    now: datetime,
    history_start_sequence: int = 0,
) -> None:
    """Idempotent. The member reads the history after `history_start_sequence`, none as unread."""
    last_sequence = select(Chat.last_sequence).where(Chat.id == chat_id).scalar_subquery()
    await session.execute(
        insert(ChatMember)
        .values(
            chat_id=chat_id,
            user_id=user_id,
            last_read_sequence=last_sequence,
            history_start_sequence=history_start_sequence,
            joined_at=now,
        )
        .on_conflict_do_nothing()
    )


async def remove_chat_member(session: AsyncSession, *, chat_id: UUID, user_id: UUID) -> None:
    await remove_from_meetup_chats(session, Chat.id == chat_id, user_id=user_id)


async def remove_from_meetup_chats(
    session: AsyncSession, *conditions: ColumnElement[bool], user_id: UUID
) -> None:
    """Deletes each chat, with its meetup, that concerns nobody once `user_id` has left.

    A cancelled meetup also concerns the invitees who have not declined: their inbox shows it.
    """
    member_chat_ids = select(ChatMember.chat_id).where(ChatMember.user_id == user_id)
    cancelled_chat_ids = (
        select(Meetup.chat_id).join(MeetupInvitation).where(Meetup.cancelled_at.is_not(None))
    )
    invitee_chat_ids = cancelled_chat_ids.where(MeetupInvitation.user_id == user_id)
    chats = await lock_rows(
        session,
        Chat,
        Chat.kind == ChatKind.MEETUP,
        Chat.id.in_(member_chat_ids.union(invitee_chat_ids)),
        *conditions,
    )
    chat_ids = [chat.id for chat in chats]
    await session.execute(
        delete(ChatMember).where(
            is_any_of(ChatMember.chat_id, chat_ids), ChatMember.user_id == user_id
        )
    )
    has_member = exists().where(ChatMember.chat_id == Chat.id)
    has_invitee = cancelled_chat_ids.where(
        Meetup.chat_id == Chat.id,
        MeetupInvitation.user_id != user_id,
        ~MeetupInvitation.is_declined,
    ).exists()
    await session.execute(
        delete(Chat).where(is_any_of(Chat.id, chat_ids), ~has_member, ~has_invitee)
    )
