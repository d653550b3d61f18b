import asyncio
import io
import os
import signal
import sys
import threading
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import pytest

from dev.jpeg import create_jpeg
from hereabouts.features.photos import uploads
from hereabouts.features.photos.decoder import PhotoDecoder, photo_decoder
from hereabouts.features.photos.fork_server import MAX_DATA_BYTES
from tests.support import read_error, wait_until

requires_linux = pytest.mark.skipif(sys.platform != "linux", reason="reads /proc")


def list_child_pids(parent_pid):
    child_pids = []
    for path in Path("/proc").glob("[0-9]*/status"):
        with suppress(OSError):
            if f"\nPPid:\t{parent_pid}\n" in path.read_text():
                child_pids.append(int(path.parent.name))
    return child_pids


def wait_for_child(decoder):
    while not (child_pids := list_child_pids(decoder.fork_server.pid)):
        assert decoder.fork_server.poll() is None
    return child_pids[0]


@requires_linux
async def test_killed_process_refuses_only_its_upload(alice, monkeypatch):
    decoder = PhotoDecoder()
    fork_process = decoder.fork_process

    def fork_and_kill_process():
        channel = fork_process()
        os.kill(wait_for_child(decoder), signal.SIGSEGV)
        decoder.fork_process = fork_process
        return channel

    decoder.fork_process = fork_and_kill_process
    monkeypatch.setattr(uploads, "photo_decoder", decoder)

    assert read_error(await alice.post_photo()) == (422, "photo_unreadable")
    assert (await alice.post_photo()).status_code == 201


async def test_killed_fork_server_is_restarted(alice):
    await alice.upload_photo()
    photo_decoder.fork_server.kill()
    photo_decoder.fork_server.wait()

    assert (await alice.post_photo()).status_code == 201


async def test_fork_server_ignores_an_interrupt(alice):
    await alice.upload_photo()
    fork_server = photo_decoder.fork_server

    fork_server.send_signal(signal.SIGINT)

    assert (await alice.post_photo()).status_code == 201
    assert fork_server.poll() is None


def test_process_ends_at_its_timeout():
    with PhotoDecoder(timeout_s=0.01).fork_process() as channel:
        assert channel.recv(1) == b""


@requires_linux
def test_process_ends_at_its_memory_cap():
    def send_past_the_cap(channel):
        chunk = bytes(1_000_000)
        for _ in range(MAX_DATA_BYTES // len(chunk) + 10):
            channel.sendall(chunk)

    with photo_decoder.fork_process() as channel, pytest.raises(ConnectionError):
        send_past_the_cap(channel)


async def test_one_uploader_leaves_a_process_to_others():
    is_released, blocked_files = threading.Event(), []

    class BlockingFile(io.BytesIO):
        def read(self, size):
            blocked_files.append(self)
            is_released.wait()
            return super().read(size)

    async def is_blocked():
        return bool(blocked_files)

    uploader_id = uuid4()
    files = [BlockingFile(create_jpeg()) for _ in range(3)]
    decodes = asyncio.gather(
        *(photo_decoder.decode_photo(file, uploader_id=uploader_id) for file in files)
    )
    try:
        await wait_until(is_blocked)
        async with asyncio.timeout(60):
            await photo_decoder.decode_photo(io.BytesIO(create_jpeg()), uploader_id=uuid4())
        assert blocked_files == files[:1]
    finally:
        is_released.set()
        await decodes


async def test_request_holds_no_connection_during_the_decode(alice, context, monkeypatch):
    fork_process, connection_counts = photo_decoder.fork_process, []

    def count_connections():
        connection_counts.append(context.engine.pool.checkedout())
        return fork_process()

    monkeypatch.setattr(photo_decoder, "fork_process", count_connections)

    await alice.upload_photo()

    assert connection_counts == [0]
