import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from hereabouts.core.limits import MAX_SOCKET_FRAME_BYTES
from hereabouts.features.realtime.router import run_socket_hub
from tests.chat_support import ApiSocket, open_chat


@pytest.fixture
async def server_port(app):
    """Serves `app` on a loopback port, in the test's own event loop."""
    config = uvicorn.Config(
        app, lifespan="off", log_config=None, ws_max_size=MAX_SOCKET_FRAME_BYTES
    )
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        async with run_socket_hub(app):
            task = asyncio.create_task(server.serve([listener]))
            yield listener.getsockname()[1]
            server.should_exit = True
            await task


@pytest.fixture
async def connect_socket():
    async with AsyncExitStack() as sockets:
        yield lambda port: sockets.enter_async_context(
            connect(
                f"ws://127.0.0.1:{port}/socket",
                create_connection=ApiSocket,
                proxy=None,
                max_queue=None,
                open_timeout=60,
            )
        )


@pytest.fixture
def open_socket(server_port, connect_socket):
    async def open_user_socket(user=None):
        api_socket = await connect_socket(server_port)
        return api_socket if user is None else await api_socket.authenticate(user)

    return open_user_socket


@pytest.fixture
async def chat_id(alice, bob):
    return await open_chat(alice, bob)
