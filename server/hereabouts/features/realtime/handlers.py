"""Answers client events. Each uses one short transaction, so an idle socket holds none."""

from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.error_handlers import convert_unexpected_exception
from hereabouts.core.errors import ApiError, InvalidInputError, Problem, UnauthorizedError
from hereabouts.features.auth.sessions import authenticate_token
from hereabouts.features.chats.access import get_last_sequence
from hereabouts.features.chats.service import create_message
from hereabouts.features.realtime import schemas
from hereabouts.features.realtime.connections import Connection
from hereabouts.features.realtime.hub import SocketHub
from hereabouts.models.chats import Message

MAX_REPLAYED_MESSAGE_COUNT = 500
MAX_REPLAYED_TEXT_BYTES = 256 * 1024


async def limit_replay(
    session: AsyncSession, *, chat_id: UUID, since: int, last_sequence: int
) -> int:
    """Raises `since` until the messages above it are within both limits."""
    since = max(since, last_sequence - MAX_REPLAYED_MESSAGE_COUNT)
    if since >= last_sequence:
        return last_sequence
    json_size = func.octet_length(cast(func.to_json(Message.text), Text))
    sizes = (
        select(
            Message.sequence,
            func.sum(json_size).over(order_by=Message.sequence.desc()).label("total_size"),
        )
        .where(Message.chat_id == chat_id, Message.sequence.between(since + 1, last_sequence))
        .subquery()
    )
    last_omitted = select(func.max(sizes.c.sequence)).where(
        sizes.c.total_size > MAX_REPLAYED_TEXT_BYTES
    )
    return await session.scalar(last_omitted) or since


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, ValidationError):
        failure = exception.errors()[0]
        return InvalidInputError(f"{'.'.join(map(str, failure['loc']))}: {failure['type']}")
    return convert_unexpected_exception(exception)


def create_error_event(error: ApiError, frame: str) -> schemas.SocketErrorEvent:
    try:
        reference = schemas.EventReference.model_validate_json(frame)
    except ValidationError:
        reference = schemas.EventReference()
    return schemas.SocketErrorEvent(
        problem=Problem(status=error.status, code=error.code, title=error.title, detail=str(error)),
        chat_id=reference.chat_id,
        client_message_id=reference.client_message_id,
    )


class EventHandler:
    def __init__(self, hub: SocketHub, connection: Connection, token: str) -> None:
        self._hub = hub
        self._context = hub.context
        self._connection = connection
        self._token = token

    async def handle_frame(self, frame: str) -> None:
        try:
            match schemas.ClientEvent.model_validate_json(frame).root:
                case schemas.PingEvent():
                    self._connection.send_event(schemas.PongEvent())
                case schemas.ChatJoinEvent() as event:
                    await self._join_chat(event)
                case schemas.ChatLeaveEvent(chat_id=chat_id):
                    self._hub.registry.remove_subscription(self._connection, chat_id)
                case schemas.MessageSendEvent() as event:
                    await self._send_message(event)
                case schemas.AuthEvent():
                    raise InvalidInputError("The socket is already authenticated.")
        except UnauthorizedError:
            self._connection.close(schemas.CloseCode.UNAUTHORIZED)
        except Exception as exception:
            self._connection.send_event(create_error_event(convert_exception(exception), frame))

    async def _join_chat(self, event: schemas.ChatJoinEvent) -> None:
        viewer = await authenticate_token(self._context, self._token)
        async with self._context.session_factory() as session:
            last_sequence = await get_last_sequence(
                session, viewer_id=viewer.id, chat_id=event.chat_id
            )
            since = await limit_replay(
                session,
                chat_id=event.chat_id,
                since=last_sequence if event.since is None else event.since,
                last_sequence=last_sequence,
            )
        self._connection.send_event(schemas.ChatJoinedEvent(chat_id=event.chat_id, since=since))
        self._hub.registry.add_subscription(self._connection, event.chat_id, since=since)
        self._hub.relay.schedule_delivery(event.chat_id)

    async def _send_message(self, event: schemas.MessageSendEvent) -> None:
        viewer = await authenticate_token(self._context, self._token)
        async with self._context.session_factory.begin() as session:
            receipt = await create_message(
                session,
                sender_id=viewer.id,
                chat_id=event.chat_id,
                creation=event,
                now=self._context.gateways.clock.get_time(),
            )
        self._connection.send_event(schemas.MessageSentEvent(receipt=receipt))
