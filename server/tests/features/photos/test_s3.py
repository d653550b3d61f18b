"""The app and the copy command on a real S3-compatible server."""

from dataclasses import replace
from uuid import UUID

import pytest

from hereabouts.core.settings import Settings
from hereabouts.gateways.photo_storage import PhotoSize
from hereabouts.gateways.registry import create_gateways
from hereabouts.scheduler import run_all_jobs
from tests.features.photos.support import unmount_photo_directory
from tests.support import read_error


@pytest.fixture
def s3_context(context, s3_settings):
    settings = Settings(**dict(context.settings) | dict(s3_settings) | {"photo_directory": None})
    gateways = replace(context.gateways, photo_storage=create_gateways(settings).photo_storage)
    return replace(context, settings=settings, gateways=gateways)


@pytest.fixture
def copy_photos(context, run_command, s3_settings):
    variables = {name.upper(): str(value) for name, value in s3_settings}
    variables["PHOTO_S3_SECRET_ACCESS_KEY"] = (
        s3_settings.photo_s3_secret_access_key.get_secret_value()
    )
    directory = str(context.settings.photo_directory)
    return lambda *options: run_command("copy-photos", directory, *options, **variables)


async def list_stored_keys(s3_context):
    paths = await s3_context.gateways.photo_storage.list_paths("")
    return {path[3:39] for path in paths if path.endswith(".jpg")}


async def test_photo_is_uploaded_served_and_deleted(app, s3_context, alice, bob):
    app.state.context = s3_context
    place = await alice.create_place()
    assert (await bob.get(f"/photos/{place['photoKey']}")).content.startswith(b"\xff\xd8")
    assert await list_stored_keys(s3_context) == {place["photoKey"]}

    await alice.delete(f"/places/{place['id']}")
    await run_all_jobs(s3_context)

    assert await list_stored_keys(s3_context) == set()


async def test_bucket_is_refused_until_the_final_copy(app, s3_context, alice, copy_photos):
    path = f"/photos/{await alice.upload_photo()}"
    expected_content = (await alice.get(path)).content
    app.state.context = s3_context

    await copy_photos("--partial")
    assert read_error(await alice.post_photo()) == (503, "service_unavailable")
    result = await copy_photos()

    assert result.output == "Copied 0 file(s); 4 already present, 0 missing.\n"
    assert (await alice.get(path)).content == expected_content
    assert (await alice.post_photo()).status_code == 201


async def test_final_copy_follows_changes_since_a_partial_one(s3_context, alice, copy_photos):
    deleted_place = await alice.create_place()
    await copy_photos("--partial")
    await alice.delete(f"/places/{deleted_place['id']}")
    new_key = await alice.upload_photo()

    await copy_photos()

    assert await list_stored_keys(s3_context) == {new_key}


async def test_copy_reports_a_missing_file(context, alice, copy_photos):
    key = await alice.upload_photo()
    context.gateways.photo_storage.get_path(UUID(key), PhotoSize.SMALL).unlink()

    result = await copy_photos()

    assert f"{key}-small.jpg" in result.stderr
    assert result.stdout == "Copied 3 file(s); 0 already present, 1 missing.\n"


async def test_copy_refuses_an_unmounted_directory(context, s3_context, alice, copy_photos):
    await alice.upload_photo()

    with unmount_photo_directory(context):
        assert (await copy_photos()).exit_code == 1

    assert not await s3_context.gateways.photo_storage.is_initialized()
