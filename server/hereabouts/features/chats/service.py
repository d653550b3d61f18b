from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import IdConflictError, InvalidInputError, NotFoundError
from hereabouts.core.events import MessageCreated, publish_event
from hereabouts.core.limits import MESSAGES_PER_USER
from hereabouts.features.chats.access import get_last_sequence
from hereabouts.features.chats.membership import add_chat_member
from hereabouts.features.chats.schemas import MessageCreation, MessageReceipt
from hereabouts.models.chats import Chat, ChatKind, ChatMember, Message, MessageKind
from hereabouts.queries.locks import lock_viewer
from hereabouts.queries.rate_limits import consume_rate_limit
from hereabouts.queries.visibility import get_listed_place, get_visible_user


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
    await lock_viewer(session, sender_id)
    await get_last_sequence(session, viewer_id=sender_id, chat_id=chat_id)
    stored_message = await session.scalar(
        select(Message).filter_by(sender_id=sender_id, client_message_id=creation.client_message_id)
    )
    if stored_message is not None:
        if stored_message.chat_id != chat_id:
            raise IdConflictError
        return MessageReceipt.model_validate(stored_message)
    await consume_rate_limit(session, MESSAGES_PER_USER, subject=sender_id, now=now)
    if creation.place_id is not None:
        await get_listed_place(session, viewer_id=sender_id, place_id=creation.place_id)
    await session.execute(
        update(ChatMember)
        .filter_by(chat_id=chat_id, user_id=sender_id, has_sent_message=False)
        .values(has_sent_message=True)
    )
    message = Message(
        chat_id=chat_id,
        sequence=await allocate_sequence(session, chat_id=chat_id, now=now),
        sender_id=sender_id,
        client_message_id=creation.client_message_id,
        kind=MessageKind.PLACE if creation.text is None else MessageKind.TEXT,
        text=creation.text,
        place_id=creation.place_id,
        sent_at=now,
    )
    session.add(message)
    await session.flush()
    await publish_event(session, MessageCreated(chat_id=chat_id, sequence=message.sequence))
    return MessageReceipt.model_validate(message)


async def allocate_sequence(session: AsyncSession, *, chat_id: UUID, now: datetime) -> int:
    """The chat row stays locked until commit, so sequences become visible in ascending order."""
    sequence = await session.scalar(
        update(Chat)
        .where(Chat.id == chat_id)
        .values(last_sequence=Chat.last_sequence + 1, updated_at=now)
        .returning(Chat.last_sequence)
    )
    if sequence is None:
        raise NotFoundError
    return sequence


async def mark_chat_read(
    session: AsyncSession, *, viewer_id: UUID, chat_id: UUID, sequence: int
) -> None:
    """The read position never moves backward or past the last message."""
    last_sequence = await get_last_sequence(session, viewer_id=viewer_id, chat_id=chat_id)
    read_sequence = func.greatest(ChatMember.last_read_sequence, min(sequence, last_sequence))
    await session.execute(
        update(ChatMember)
        .filter_by(chat_id=chat_id, user_id=viewer_id)
        .values(last_read_sequence=read_sequence)
    )
