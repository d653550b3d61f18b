from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hereabouts.core.errors import IdConflictError, describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.chats import errors, messages, requests, service, summaries
from hereabouts.features.chats.schemas import (
    ChatCounts,
    ChatMessage,
    ChatPageRequest,
    ChatSummary,
    ClosedChat,
    DirectChatCreation,
    MessageCreation,
    MessageReceipt,
    ReadPosition,
)
from hereabouts.features.dependencies import NowDep, SessionDep

router = APIRouter(tags=["chats"])


@router.get("/chats")
async def list_chats(
    page: Annotated[ChatPageRequest, Query()], viewer: ViewerDep, session: SessionDep
) -> Page[ChatSummary]:
    """The chats in `scope`, most recently active first."""
    return await summaries.list_chats(session, viewer_id=viewer.id, page=page)


@router.post("/chats")
async def open_direct_chat(
    body: DirectChatCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> ChatSummary:
    """Returns the viewer's one direct chat with the user, creating it if needed."""
    chat_id = await service.get_or_create_direct_chat(
        session, viewer_id=viewer.id, peer_id=body.user_id, now=now
    )
    return await summaries.get_chat(session, viewer_id=viewer.id, chat_id=chat_id)


@router.get("/me/chat-counts")
async def get_chat_counts(viewer: ViewerDep, session: SessionDep) -> ChatCounts:
    return await summaries.get_chat_counts(session, viewer_id=viewer.id)


@router.get("/me/closed-chats")
async def list_closed_chats(
    page: PageQuery, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> Page[ClosedChat]:
    """For reporting or blocking whoever wrote within 30 days and then blocked the viewer."""
    return await requests.list_closed_chats(session, viewer_id=viewer.id, page=page, now=now)


@router.put("/chats/{chat_id}/dismissal", status_code=204)
async def dismiss_chat(chat_id: UUID, viewer: ViewerDep, session: SessionDep) -> None:
    """Removes a request or a closed chat from its list. The other user is not told."""
    await requests.dismiss_chat(session, viewer_id=viewer.id, chat_id=chat_id)


@router.get("/chats/{chat_id}")
async def get_chat(chat_id: UUID, viewer: ViewerDep, session: SessionDep) -> ChatSummary:
    return await summaries.get_chat(session, viewer_id=viewer.id, chat_id=chat_id)


@router.get("/chats/{chat_id}/messages")
async def list_messages(
    chat_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[ChatMessage]:
    """The history, newest first."""
    return await messages.list_messages(session, viewer_id=viewer.id, chat_id=chat_id, page=page)


@router.post(
    "/chats/{chat_id}/messages",
    status_code=201,
    responses=describe_errors(
        IdConflictError,
        errors.ReplyRequiredError,
        errors.FollowedOnlyError,
        errors.ChatRequestLimitError,
    ),
)
async def create_message(
    chat_id: UUID, body: MessageCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> MessageReceipt:
    """The socket's `message:send`, for a client that has no socket open."""
    return await service.create_message(
        session, sender_id=viewer.id, chat_id=chat_id, creation=body, now=now
    )


@router.put("/chats/{chat_id}/read", status_code=204)
async def mark_chat_read(
    chat_id: UUID, body: ReadPosition, viewer: ViewerDep, session: SessionDep
) -> None:
    await service.mark_chat_read(
        session, viewer_id=viewer.id, chat_id=chat_id, sequence=body.sequence
    )
