from hereabouts.core.limits import MAX_PHOTO_BYTES
from hereabouts.scheduler import run_all_jobs
from tests.features.photos.support import list_photo_files
from tests.support import read_error


async def test_public_place_photo_is_readable_by_others(alice, bob):
    place = await alice.create_place()

    response = await bob.get(f"/photos/{place['photoKey']}", params={"size": "small"})

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_unattached_photo_is_readable_by_its_uploader_only(alice, bob):
    key = await alice.upload_photo()

    assert (await alice.get(f"/photos/{key}")).status_code == 200
    assert (await bob.get(f"/photos/{key}")).status_code == 404


async def test_oversized_file_is_refused_and_nothing_is_written(alice, context):
    response = await alice.post_photo(bytes(MAX_PHOTO_BYTES + 1))

    assert read_error(response) == (413, "body_too_large")
    assert list_photo_files(context) == []


async def test_job_deletes_only_unattached_photos(alice, clock, context):
    place = await alice.create_place()
    await alice.upload_photo()
    clock.advance(minutes=31)

    await run_all_jobs(context)

    assert {path.name[:36] for path in list_photo_files(context)} == {place["photoKey"]}


async def test_deleting_a_place_deletes_its_files(alice, context):
    place = await alice.create_place()

    await alice.delete(f"/places/{place['id']}")
    await run_all_jobs(context)

    assert list_photo_files(context) == []
