"""The chat list and its unread counts."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    any_,
    case,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.core.errors import NotFoundError
from hereabouts.core.pagination import Page, PagedSelect
from hereabouts.features.chats.access import get_peer_id, is_message_visible, select_visible_chats
from hereabouts.features.chats.messages import load_messages
from hereabouts.features.chats.requests import select_request_restriction
from hereabouts.features.chats.schemas import ChatCounts, ChatPageRequest, ChatScope, ChatSummary
from hereabouts.models.chats import Chat, ChatKind, ChatMember, Message
from hereabouts.models.lists import SharedList
from hereabouts.models.meetups import Meetup
from hereabouts.queries.arrays import IDS
from hereabouts.queries.follows import select_followee_ids
from hereabouts.queries.meetups import is_title_visible
from hereabouts.queries.summaries import load_user_summaries
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_not_blocked

# Previews and unread counts read only this many of a chat's latest messages.
RECENT_MESSAGE_COUNT = 100

# A direct or list chat exists before its first message, but is not listed until then.
IS_LISTED = or_(Chat.kind == ChatKind.MEETUP, Chat.last_sequence > 0)

AnyMember = aliased(ChatMember)


def is_request(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(
        Chat.kind == ChatKind.DIRECT,
        Chat.last_sequence > 0,
        ~ChatMember.has_sent_message,
        get_peer_id(viewer_id).not_in(select_followee_ids(viewer_id)),
    )


def is_open_request(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(is_request(viewer_id), ~ChatMember.is_dismissed)


def select_recent_messages(viewer_id: ViewerId, column: SQLColumnExpression[Any]) -> Select[Any]:
    """Correlated to the `Chat` and `ChatMember` rows of `select_visible_chats`."""
    return (
        select(column)
        .select_from(Message)
        .where(
            Message.chat_id == Chat.id,
            Message.sequence > Chat.last_sequence - RECENT_MESSAGE_COUNT,
            is_message_visible(viewer_id),
        )
        .correlate(Chat, ChatMember)
    )


def count_unread_messages(viewer_id: ViewerId) -> ColumnElement[int]:
    unread_count = select_recent_messages(viewer_id, func.count()).where(
        Message.sequence > ChatMember.last_read_sequence,
        Message.sender_id.is_distinct_from(viewer_id),
    )
    has_new_sequence = Chat.last_sequence > ChatMember.last_read_sequence
    return case((has_new_sequence, unread_count.scalar_subquery()), else_=0)


@cache
def build_summary_statement() -> Select[*tuple[Any, ...]]:
    member_count = select(func.count()).where(
        AnyMember.chat_id == Chat.id,
        or_(Chat.kind != ChatKind.LIST, is_not_blocked(VIEWER_ID, AnyMember.user_id)),
    )
    list_name = select(SharedList.name).where(SharedList.id == Chat.list_id).scalar_subquery()
    last_message_id = (
        select_recent_messages(VIEWER_ID, Message.id).order_by(Message.sequence.desc()).limit(1)
    )
    has_hidden_title = exists().where(Meetup.chat_id == Chat.id, ~is_title_visible(VIEWER_ID))
    statement = select_visible_chats(
        VIEWER_ID,
        Chat.id,
        Chat.kind,
        case((~has_hidden_title, func.coalesce(Chat.title, list_name))).label("title"),
        Chat.list_id,
        Chat.updated_at,
        get_peer_id(VIEWER_ID).label("peer_id"),
        is_request(VIEWER_ID).label("is_request"),
        select_request_restriction(VIEWER_ID).scalar_subquery().label("send_restriction"),
        count_unread_messages(VIEWER_ID).label("unread_count"),
        select(Meetup.id).where(Meetup.chat_id == Chat.id).scalar_subquery().label("meetup_id"),
        member_count.scalar_subquery().label("member_count"),
        last_message_id.scalar_subquery().label("last_message_id"),
    )
    return statement.where(Chat.id == any_(IDS))


async def load_chat_summaries(
    session: AsyncSession, *, viewer_id: UUID, chat_ids: Sequence[UUID]
) -> list[ChatSummary]:
    """In the order of `chat_ids`. Chats that the viewer may not see are absent."""
    parameters = {VIEWER_ID.key: viewer_id, IDS.key: list(chat_ids)}
    rows = (await session.execute(build_summary_statement(), parameters)).all()
    peers = await load_user_summaries(
        session, viewer_id=viewer_id, user_ids=[row.peer_id for row in rows if row.peer_id]
    )
    messages = await load_messages(
        session, Message.id.in_([row.last_message_id for row in rows]), viewer_id=viewer_id
    )
    last_messages = {message.chat_id: message for message in messages}
    summaries = {
        row.id: ChatSummary.model_validate(
            row._asdict()
            | {"peer": peers.get(row.peer_id), "last_message": last_messages.get(row.id)}
        )
        for row in rows
    }
    return [summaries[chat_id] for chat_id in chat_ids if chat_id in summaries]


async def get_chat(session: AsyncSession, *, viewer_id: UUID, chat_id: UUID) -> ChatSummary:
    summaries = await load_chat_summaries(session, viewer_id=viewer_id, chat_ids=[chat_id])
    if not summaries:
        raise NotFoundError
    return summaries[0]


@cache
def build_chat_list(scope: ChatScope) -> PagedSelect:
    is_in_scope = (
        is_open_request(VIEWER_ID) if scope == ChatScope.REQUESTS else ~is_request(VIEWER_ID)
    )
    return PagedSelect(
        select_visible_chats(VIEWER_ID, Chat.id).where(IS_LISTED, is_in_scope),
        sort_keys=[Chat.updated_at, Chat.id],
    )


async def list_chats(
    session: AsyncSession, *, viewer_id: UUID, page: ChatPageRequest
) -> Page[ChatSummary]:
    chats = build_chat_list(page.scope)
    rows, next_cursor = await chats.fetch_page(session, page, viewer_id=viewer_id)
    items = await load_chat_summaries(
        session, viewer_id=viewer_id, chat_ids=[row.id for row in rows]
    )
    return Page(items=items, next_cursor=next_cursor)


@cache
def build_count_statement() -> Select[*tuple[Any, ...]]:
    is_unread = count_unread_messages(VIEWER_ID) > 0
    return select_visible_chats(
        VIEWER_ID,
        func.count().filter(~is_request(VIEWER_ID), is_unread).label("unread_chat_count"),
        func.count().filter(is_open_request(VIEWER_ID)).label("request_count"),
        func.count().filter(is_open_request(VIEWER_ID), is_unread).label("new_request_count"),
    )


async def get_chat_counts(session: AsyncSession, *, viewer_id: UUID) -> ChatCounts:
    result = await session.execute(build_count_statement(), {VIEWER_ID.key: viewer_id})
    return ChatCounts.model_validate(result.one()._asdict())
