import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from hereabouts.core import limits
from hereabouts.features.photos import router, uploads
from hereabouts.scheduler import run_all_jobs
from tests.features.photos.support import list_photo_files
from tests.support import read_error, read_json, wait_until

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
BODY_START = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_body_is_not_read_without_a_valid_token(client, headers):
    read_chunks = []

    async def generate_body():
        read_chunks.append(BODY_START)
        yield BODY_START

    response = await client.post(
        "/photos", content=generate_body(), headers=MULTIPART_HEADERS | headers
    )

    assert (read_error(response), read_chunks) == ((401, "unauthorized"), [])


async def test_stalled_body_holds_no_connection_and_times_out(alice, context, monkeypatch):
    monkeypatch.setattr(limits, "UPLOAD_STALL_TIMEOUT_S", 0.01)
    connection_counts = []

    async def generate_body():
        yield BODY_START
        connection_counts.append(context.engine.pool.checkedout())
        await asyncio.Event().wait()

    response = await alice.post("/photos", content=generate_body(), headers=MULTIPART_HEADERS)

    assert read_error(response) == (503, "service_unavailable")
    assert (response.headers["connection"], connection_counts) == ("close", [0])


async def test_body_that_never_ends_times_out(alice, monkeypatch):
    monkeypatch.setattr(limits, "UPLOAD_TIMEOUT_S", 0.05)

    async def generate_body():
        yield BODY_START
        while True:
            yield b"a"
            await asyncio.sleep(0)

    response = await alice.post("/photos", content=generate_body(), headers=MULTIPART_HEADERS)

    assert read_error(response) == (503, "service_unavailable")


async def test_concurrent_retries_store_one_photo(alice, context):
    upload_id = uuid4()

    responses = await asyncio.gather(*(alice.post_photo(id=upload_id) for _ in range(6)))
    await run_all_jobs(context)

    [key] = {read_json(response)["photoKey"] for response in responses}
    assert {path.name[:36] for path in list_photo_files(context)} == {key}


async def test_account_deletion_during_the_file_write_leaves_no_file(alice, context, monkeypatch):
    storage = context.gateways.photo_storage
    write_photo = storage.write_photo

    async def write_and_delete_account(*arguments):
        await write_photo(*arguments)
        assert (await alice.delete("/me")).status_code == 204

    monkeypatch.setattr(storage, "write_photo", write_and_delete_account)

    assert read_error(await alice.post_photo()) == (401, "unauthorized")
    await run_all_jobs(context)
    assert list_photo_files(context) == []


async def test_account_deletion_before_the_commit_leaves_no_file(alice, context, monkeypatch):
    deletions = []

    async def is_deletion_waiting():
        async with context.engine.connect() as connection:
            return await connection.scalar(
                text(
                    "SELECT count(*) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
                )
            )

    async def create_photo_and_start_deletion(*arguments, **options):
        key = await uploads.create_photo(*arguments, **options)
        deletions.append(asyncio.create_task(alice.delete("/me")))
        await wait_until(is_deletion_waiting)
        return key

    monkeypatch.setattr(router, "create_photo", create_photo_and_start_deletion)

    await alice.upload_photo()
    assert (await deletions[0]).status_code == 204
    await run_all_jobs(context)

    assert list_photo_files(context) == []
