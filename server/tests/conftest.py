import asyncio
import os
import socket
from contextlib import AsyncExitStack
from dataclasses import replace
from uuid import uuid4

import httpx
import pytest
import uvicorn
from hypothesis import settings as hypothesis_settings
from typer.testing import CliRunner
from websockets.asyncio.client import connect

from dev.database import DEFAULT_DATABASE_URL, add_database_suffix, create_database, delete_all_rows
from dev.fakes import FakeMailGateway
from hereabouts import cli
from hereabouts.core.serving import SOCKET_OPTIONS
from hereabouts.core.settings import PhotoS3Settings, Settings
from hereabouts.features.realtime.router import run_socket_hub
from hereabouts.gateways.registry import create_gateways
from hereabouts.main import create_app
from hereabouts.upgrade import upgrade_database
from tests.chat_support import ApiSocket
from tests.smtp import run_smtp_server
from tests.support import START_TIME, ApiUser, FrozenClock

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def settings(tmp_path_factory, worker_id):
    base_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    database_url = add_database_suffix(base_url, f"test_{worker_id}")
    await create_database(database_url, is_recreated=True)
    await asyncio.to_thread(upgrade_database, database_url)
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-of-at-least-32-bytes",
        photo_directory=tmp_path_factory.mktemp("photos"),
        smtp_host="127.0.0.1",
        smtp_port=0,
        smtp_sender="Hereabouts <hello@example.com>",
    )


@pytest.fixture(scope="session")
async def session_app(settings):
    app = create_app(settings, create_gateways(settings), is_scheduler_enabled=False)
    yield app
    await app.state.context.close_connections()


@pytest.fixture
def clock():
    return FrozenClock(START_TIME)


@pytest.fixture
def mail():
    return FakeMailGateway()


@pytest.fixture
async def app(session_app, settings, clock, mail, tmp_path):
    """The app on an empty database and photo directory. A test may replace `app.state.context`."""
    test_settings = settings.model_copy(update={"photo_directory": tmp_path / "photos"})
    gateways = replace(create_gateways(test_settings), clock=clock, mail=mail)
    context = replace(session_app.state.context, settings=test_settings, gateways=gateways)
    session_app.state.context = context
    async with context.session_factory.begin() as session:
        await delete_all_rows(session)
    return session_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def client(app):
    """A client without a token."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")


@pytest.fixture
def run_command(context):
    """Runs in a thread, because a command starts its own event loop."""

    def invoke_cli(*arguments, **variables):
        environment = {"DATABASE_URL": context.settings.database_url, **variables}
        return asyncio.to_thread(
            CliRunner().invoke, cli.app, arguments, env=environment, catch_exceptions=False
        )

    return invoke_cli


@pytest.fixture
def s3_settings():
    """A new prefix in the bucket that the TEST_PHOTO_S3_* variables name."""
    s3_settings = PhotoS3Settings(_env_prefix="TEST_", photo_s3_prefix=uuid4().hex)
    if s3_settings.photo_s3_bucket is None:
        pytest.skip("TEST_PHOTO_S3_BUCKET is not set")
    return s3_settings


@pytest.fixture
def create_user(app):
    return lambda username: ApiUser.create(app, username)


@pytest.fixture
async def alice(create_user):
    return await create_user("alice")


@pytest.fixture
async def bob(create_user):
    return await create_user("bob")


@pytest.fixture
async def carol(create_user):
    return await create_user("carol")


@pytest.fixture
async def server_port(app):
    """Serves `app` on a loopback port, in the test's own event loop."""
    config = uvicorn.Config(app, lifespan="off", log_config=None, **SOCKET_OPTIONS)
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
def smtp_server():
    with run_smtp_server() as server:
        yield server
