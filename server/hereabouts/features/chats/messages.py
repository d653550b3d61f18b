"""Reads messages. Senders and places are resolved on read, for one viewer."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PagedSelect, PageRequest
from hereabouts.features.chats.access import CHAT_ID, get_last_sequence, is_message_visible
from hereabouts.features.chats.schemas import ChatMessage, MessagePlace
from hereabouts.models.chats import ChatMember, Message
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.summaries import USER_COLUMNS
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_place_listed_for

MESSAGE_COLUMNS = (
    Message.id,
    Message.chat_id,
    Message.client_message_id,
    Message.sequence,
    Message.kind,
    Message.text,
    Message.list_id,
    Message.plan_id,
    Message.meetup_id,
    Message.link_token,
    Message.meetup_time,
    Message.hidden_reason,
    Message.sent_at,
    *(column.label(f"sender_{column.key}") for column in USER_COLUMNS),
    *(getattr(Place, name).label(f"place_{name}") for name in MessagePlace.model_fields),
)


def select_messages(viewer_id: ViewerId) -> Select[*tuple[Any, ...]]:
    return (
        select(*MESSAGE_COLUMNS)
        .join_from(
            Message,
            ChatMember,
            and_(ChatMember.chat_id == Message.chat_id, ChatMember.user_id == viewer_id),
        )
        .outerjoin(User, User.id == Message.sender_id)
        .outerjoin(Place, and_(Place.id == Message.place_id, is_place_listed_for(viewer_id)))
        .where(is_message_visible(viewer_id))
    )


CHAT_MESSAGES = PagedSelect(
    select_messages(VIEWER_ID).where(Message.chat_id == CHAT_ID), sort_keys=[Message.sequence]
)


def convert_message_row(row: Row[*tuple[Any, ...]]) -> ChatMessage:
    values = row._asdict()
    sender = {column.key: values[f"sender_{column.key}"] for column in USER_COLUMNS}
    place = {name: values[f"place_{name}"] for name in MessagePlace.model_fields}
    return ChatMessage.model_validate(
        {
            **values,
            "sender": sender if sender["id"] else None,
            "place": place if place["id"] else None,
        }
    )


async def load_messages(
    session: AsyncSession, *conditions: ColumnElement[bool], viewer_id: UUID
) -> list[ChatMessage]:
    """In ascending sequence. The caller has checked that the viewer may see their chats."""
    statement = select_messages(viewer_id).where(*conditions).order_by(Message.sequence)
    return [convert_message_row(row) for row in await session.execute(statement)]


async def list_messages(
    session: AsyncSession, *, viewer_id: UUID, chat_id: UUID, page: PageRequest
) -> Page[ChatMessage]:
    await get_last_sequence(session, viewer_id=viewer_id, chat_id=chat_id)
    rows, next_cursor = await CHAT_MESSAGES.fetch_page(
        session, page, viewer_id=viewer_id, chat_id=chat_id
    )
    return Page(items=[convert_message_row(row) for row in rows], next_cursor=next_cursor)
