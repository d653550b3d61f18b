"""Replaces the `app` and user fixtures with those of an upgraded 0.1.0 installation."""

import shutil
from dataclasses import replace

import asyncpg
import httpx
import pytest
from sqlalchemy import make_url

from dev.database import add_database_suffix
from hereabouts.features.dependencies import create_context
from hereabouts.gateways.registry import create_gateways
from tests.support import ApiUser, FrozenClock
from tests.system.processes import EXECUTABLE, run_command
from tests.upgrade.release import (
    IDS,
    MANIFEST,
    RELEASE_DIRECTORY,
    RELEASE_TIME,
    create_released_database,
)


@pytest.fixture(scope="session")
async def template_url(settings):
    database_url = add_database_suffix(settings.database_url, "upgraded")
    await create_released_database(database_url)
    await run_command(EXECUTABLE, "migrate", env={"DATABASE_URL": database_url})
    return database_url


@pytest.fixture
async def database_url(template_url):
    copy_url = add_database_suffix(template_url, "copy")
    template_name, name = (make_url(url).database for url in (template_url, copy_url))
    connection = await asyncpg.connect(template_url, database="postgres")
    await connection.execute(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
    await connection.execute(f'CREATE DATABASE "{name}" TEMPLATE "{template_name}"')
    await connection.close()
    return copy_url


@pytest.fixture
def clock():
    return FrozenClock(RELEASE_TIME)


@pytest.fixture
async def app(session_app, settings, database_url, clock, mail, tmp_path):
    photo_directory = shutil.copytree(RELEASE_DIRECTORY / "photos", tmp_path / "photos")
    changes = {"database_url": database_url, "photo_directory": photo_directory}
    upgraded_settings = settings.model_copy(update=changes)
    original_context = session_app.state.context
    gateways = replace(create_gateways(upgraded_settings), clock=clock, mail=mail)
    session_app.state.context = context = create_context(upgraded_settings, gateways)
    yield session_app
    session_app.state.context = original_context
    await context.close_connections()


@pytest.fixture
def get_user(app, clock):
    """Returns a client with the token that the released server issued."""

    def create_client(username):
        token = MANIFEST["tokens"][username]
        client = ApiUser(
            transport=httpx.ASGITransport(app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {token}"},
        )
        client.id, client.username, client.token = IDS[username], username, token
        client.clock = clock
        return client

    return create_client


@pytest.fixture
def alice(get_user):
    return get_user("alice")


@pytest.fixture
def bob(get_user):
    return get_user("bob")


@pytest.fixture
def carol(get_user):
    return get_user("carol")
