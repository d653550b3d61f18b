from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError, InvalidInputError
from hereabouts.core.events import MessageCreated, ResourceType, publish_event
from hereabouts.core.limits import MESSAGES_PER_USER
from hereabouts.features.chats.access import get_last_sequence
from hereabouts.features.chats.cards import lock_message_content
from hereabouts.features.chats.membership import add_chat_member
from hereabouts.features.chats.requests import enforce_request_limits
from hereabouts.features.chats.schemas import MessageCreation, MessageReceipt
from hereabouts.models.chats import Chat, ChatKind, ChatMember, Message
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_row, lock_user
from hereabouts.queries.rate_limits import consume_rate_limit
from hereabouts.queries.visibility import get_visible_user


async def get_or_create_direct_chat(
    session: AsyncSession, *, viewer_id: UUID, peer_id: UUID, now: datetime
) -> UUID:
    if peer_id == viewer_id:
        raise InvalidInputError("userId must not be the viewer's own id.")
    await get_visible_user(session, viewer_id=viewer_id, user_id=peer_id)
    user_ids = sorted([viewer_id, peer_id])
    pair = {"first_user_id": user_ids[0], "second_user_id": user_ids[1]}
    await session.execute(
        insert(Chat).values(kind=ChatKind.DIRECT, updated_at=now, **pair).on_conflict_do_nothing()
    )
    chat_id = (await session.scalars(select(Chat.id).filter_by(**pair))).one()
    for user_id in user_ids:
        await add_chat_member(session, chat_id=chat_id, user_id=user_id, now=now)
    return chat_id


async def create_message(
    session: AsyncSession,
    *,
    sender_id: UUID,
    chat_id: UUID,
    creation: MessageCreation,
    now: datetime,
) -> MessageReceipt:
    """A repeated `client_message_id` returns the first receipt and stores nothing."""
    await lock_user(session, sender_id)
    stored_message = await session.scalar(
        select(Message).filter_by(sender_id=sender_id, client_message_id=creation.client_message_id)
    )
    if stored_message is not None:
        await get_last_sequence(session, viewer_id=sender_id, chat_id=chat_id)
        if stored_message.chat_id != chat_id:
            raise IdConflictError
        return MessageReceipt.model_validate(stored_message)

    kind = await lock_message_content(session, creation, sender_id=sender_id)
    chat = await lock_row(session, Chat, Chat.id == chat_id)
    await get_last_sequence(session, viewer_id=sender_id, chat_id=chat_id)
    await enforce_request_limits(session, chat, sender_id=sender_id, now=now)
    await consume_rate_limit(session, MESSAGES_PER_USER, subject=sender_id, now=now)
    await session.execute(
        update(ChatMember)
        .filter_by(chat_id=chat_id, user_id=sender_id, has_sent_message=False)
        .values(has_sent_message=True, is_dismissed=False)
    )
    message = Message(
        sender_id=sender_id,
        client_message_id=creation.client_message_id,
        kind=kind,
        text=creation.text,
        place_id=creation.place_id,
        list_id=creation.list_id,
        plan_id=creation.plan_id,
        meetup_id=creation.meetup_id,
        link_token=creation.link_token,
    )
    await append_message(session, chat, message, now=now)
    return MessageReceipt.model_validate(message)


async def append_message(
    session: AsyncSession, locked_chat: Chat, message: Message, *, now: datetime
) -> None:
    """The chat stays locked until commit, so sequences become visible in ascending order."""
    locked_chat.last_sequence += 1
    locked_chat.updated_at = message.sent_at = now
    message.chat_id, message.sequence = locked_chat.id, locked_chat.last_sequence
    session.add(message)
    await session.flush()
    await publish_event(session, MessageCreated(chat_id=message.chat_id, sequence=message.sequence))


async def mark_chat_read(
    session: AsyncSession, *, viewer_id: UUID, chat_id: UUID, sequence: int
) -> None:
    """The read position never moves backward or past the last message."""
    last_sequence = await get_last_sequence(session, viewer_id=viewer_id, chat_id=chat_id)
    read_sequence = min(sequence, last_sequence)
    is_advanced = await session.scalar(
        update(ChatMember)
        .filter_by(chat_id=chat_id, user_id=viewer_id)
        .where(ChatMember.last_read_sequence < read_sequence)
        .values(last_read_sequence=read_sequence)
        .returning(ChatMember.chat_id)
    )
    if is_advanced:
        await publish_change(session, ResourceType.CHAT, chat_id, user_ids=[viewer_id])
