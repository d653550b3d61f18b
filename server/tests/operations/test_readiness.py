import shutil

import pytest

from dev.database import add_database_suffix
from hereabouts.core.revision import list_revisions
from tests.support import read_error
from tests.system.database import execute_sql

UNAVAILABLE = (503, "service_unavailable")


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_new_installation_is_ready(client, method):
    assert (await client.request(method, "/health/ready")).status_code == 204


@pytest.mark.parametrize(
    ("revision", "remedy"), [("0001", "hereabouts migrate"), ("9999", "install the version")]
)
async def test_another_revision_is_not_ready(context, client, revision, remedy):
    await execute_sql(context, f"UPDATE alembic_version SET version_num = '{revision}'")
    response = await client.get("/health/ready")
    await execute_sql(context, f"UPDATE alembic_version SET version_num = '{list_revisions()[-1]}'")

    assert read_error(response) == UNAVAILABLE
    assert remedy in response.json()["detail"]


async def test_dropped_database_is_not_ready(settings, use_database, client):
    use_database(add_database_suffix(settings.database_url, "missing"))

    assert read_error(await client.get("/health/ready")) == UNAVAILABLE


async def test_unmounted_photo_store_is_not_ready(context, client, alice):
    await alice.upload_photo()
    shutil.rmtree(context.settings.photo_directory)
    context.settings.photo_directory.mkdir()

    assert read_error(await client.get("/health/ready")) == UNAVAILABLE
