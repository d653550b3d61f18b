from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from hereabouts.features.realtime.hub import SocketHub
from hereabouts.features.realtime.transport import serve_socket


@asynccontextmanager
async def run_socket_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.socket_hub = SocketHub(app.state.context)
    async with hub.run_listener():
        yield


router = APIRouter(tags=["realtime"], lifespan=run_socket_hub)


@router.websocket("/socket")
async def open_socket(websocket: WebSocket) -> None:
    await serve_socket(websocket, websocket.app.state.socket_hub)
