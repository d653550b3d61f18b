from uuid import UUID

import pytest

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.features.photos.store import require_usable_store
from hereabouts.gateways.photo_storage import PhotoSize
from hereabouts.scheduler import run_all_jobs
from tests.features.photos.support import list_photo_files, unmount_photo_directory
from tests.support import read_error

UNAVAILABLE = (503, "service_unavailable")


async def check_readiness(context):
    async with context.session_factory() as session:
        await require_usable_store(session, context.gateways.photo_storage)


async def test_unmounted_store_refuses_uploads_until_it_is_mounted(alice, context):
    await alice.upload_photo()

    with unmount_photo_directory(context):
        assert read_error(await alice.post_photo()) == UNAVAILABLE

    assert (await alice.post_photo()).status_code == 201


async def test_unmounted_store_refuses_downloads(alice, context):
    key = await alice.upload_photo()

    with unmount_photo_directory(context):
        assert read_error(await alice.get(f"/photos/{key}")) == UNAVAILABLE


async def test_deletion_of_the_last_photo_waits_for_the_mount(alice, context):
    place = await alice.create_place()
    with unmount_photo_directory(context):
        await alice.delete(f"/places/{place['id']}")
        await run_all_jobs(context)
        assert read_error(await alice.post_photo()) == UNAVAILABLE

    await run_all_jobs(context)

    assert list_photo_files(context) == []


async def test_empty_store_is_ready_only_before_the_first_photo(alice, context):
    await check_readiness(context)
    await alice.upload_photo()

    with unmount_photo_directory(context), pytest.raises(ServiceUnavailableError):
        await check_readiness(context)


async def test_missing_file_is_not_found(alice, context):
    key = await alice.upload_photo()
    context.gateways.photo_storage.get_path(UUID(key), PhotoSize.LARGE).unlink()

    assert read_error(await alice.get(f"/photos/{key}")) == (404, "not_found")


async def test_undeletable_file_does_not_block_other_deletions(alice, context):
    places = [await alice.create_place() for _ in range(2)]
    path = context.gateways.photo_storage.get_path(UUID(places[0]["photoKey"]), PhotoSize.SMALL)
    path.unlink()
    path.mkdir()
    for place in places:
        await alice.delete(f"/places/{place['id']}")

    for _ in range(2):
        await run_all_jobs(context)

    assert {path.name[:36] for path in list_photo_files(context)} == {places[0]["photoKey"]}


@pytest.mark.parametrize("method_name", ["is_initialized", "write_photo", "read_photos"])
async def test_request_holds_no_connection_while_it_uses_the_store(
    alice, context, monkeypatch, method_name
):
    await alice.upload_photo()
    storage, connection_counts = context.gateways.photo_storage, set()
    method = getattr(storage, method_name)

    async def count_connections(*arguments):
        for engine in (context.engine, context.generic_plan_engine):
            connection_counts.add(engine.pool.checkedout())
        return await method(*arguments)

    monkeypatch.setattr(storage, method_name, count_connections)

    await alice.get(f"/photos/{await alice.upload_photo()}")

    assert connection_counts == {0}
