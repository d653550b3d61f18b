"""A socket's lifecycle: authentication, then a reader and a writer task until it closes."""

import asyncio
import contextlib
import time

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from hereabouts.core.error_handlers import log_exception
from hereabouts.core.errors import UnauthorizedError
from hereabouts.features.auth.sessions import authenticate_token
from hereabouts.features.realtime.connections import Connection
from hereabouts.features.realtime.handlers import EventHandler
from hereabouts.features.realtime.hub import LISTENER_TIMEOUT_S, SocketHub
from hereabouts.features.realtime.schemas import AuthEvent, AuthOkEvent, CloseCode

AUTH_TIMEOUT_S = 10
CLOSE_TIMEOUT_S = 5
FRAME_WINDOW_S = 10
MAX_FRAMES_PER_WINDOW = 300


class SocketClosedError(Exception):
    def __init__(self, code: CloseCode) -> None:
        super().__init__(f"The socket must close with code {code.value}.")
        self.code = code


async def serve_socket(websocket: WebSocket, hub: SocketHub) -> None:
    await websocket.accept()
    try:
        close_code = await run_connection(websocket, hub, await receive_token(websocket))
    except SocketClosedError as error:
        close_code = error.code
    except UnauthorizedError:
        close_code = CloseCode.UNAUTHORIZED
    except Exception as exception:
        log_exception(exception)
        close_code = CloseCode.TRY_AGAIN_LATER
    # The client may be gone already (RuntimeError: a send has failed), or may not be reading.
    with contextlib.suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_S)


async def receive_frame(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise SocketClosedError(CloseCode.NORMAL)
    frame: str | None = message.get("text")
    if frame is None:
        raise SocketClosedError(CloseCode.UNSUPPORTED_DATA)
    return frame


async def receive_token(websocket: WebSocket) -> str:
    try:
        frame = await asyncio.wait_for(receive_frame(websocket), AUTH_TIMEOUT_S)
        return AuthEvent.model_validate_json(frame).token
    except TimeoutError as error:
        raise SocketClosedError(CloseCode.AUTH_TIMEOUT) from error
    except ValidationError as error:
        raise UnauthorizedError from error


async def run_connection(websocket: WebSocket, hub: SocketHub, token: str) -> CloseCode:
    await asyncio.wait_for(hub.is_listening.wait(), LISTENER_TIMEOUT_S)
    connection = Connection(await authenticate_token(hub.context, token))
    if not hub.is_listening.is_set():
        return CloseCode.TRY_AGAIN_LATER
    connection.send_event(AuthOkEvent())
    hub.registry.add_connection(connection)
    try:
        async with asyncio.TaskGroup() as tasks:
            handler = EventHandler(hub, connection, token)
            reader = tasks.create_task(read_frames(websocket, connection, handler))
            writer = tasks.create_task(write_frames(websocket, connection))
            close_code = await connection.close_code
            reader.cancel()
            writer.cancel()
    finally:
        hub.registry.remove_connection(connection)
    return close_code


async def read_frames(websocket: WebSocket, connection: Connection, handler: EventHandler) -> None:
    window_end, frame_count = 0.0, 0
    while not connection.close_code.done():
        try:
            frame = await receive_frame(websocket)
        except SocketClosedError as error:
            connection.close(error.code)
            return
        if time.monotonic() >= window_end:
            window_end, frame_count = time.monotonic() + FRAME_WINDOW_S, 0
        frame_count += 1
        if frame_count > MAX_FRAMES_PER_WINDOW:
            connection.close(CloseCode.POLICY_VIOLATION)
            return
        await handler.handle_frame(frame)


async def write_frames(websocket: WebSocket, connection: Connection) -> None:
    try:
        while True:
            await websocket.send_text(await connection.take_frame())
    except (WebSocketDisconnect, RuntimeError):
        # uvicorn raises RuntimeError once it has closed the socket for a protocol error.
        connection.close(CloseCode.NORMAL)
