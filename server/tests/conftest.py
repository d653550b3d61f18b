import asyncio
import os
from dataclasses import replace

import httpx
import pytest
from hypothesis import settings as hypothesis_settings

from dev.database import DEFAULT_DATABASE_URL, add_database_suffix, create_database, delete_all_rows
from dev.fakes import FakeMailGateway
from hereabouts.core.database import migrate_database
from hereabouts.core.settings import Settings
from hereabouts.gateways.registry import create_gateways
from hereabouts.main import create_app
from tests.support import START_TIME, ApiUser, FrozenClock

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def settings(tmp_path_factory, worker_id):
    base_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    database_url = add_database_suffix(base_url, f"test_{worker_id}")
    await create_database(database_url, is_recreated=True)
    await asyncio.to_thread(migrate_database, database_url)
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
    await app.state.context.engine.dispose()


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
