"""A ZIP archive that is sent while it is written."""

import tempfile
from collections.abc import AsyncIterator
from datetime import datetime
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from anyio import to_thread

CHUNK_BYTES = 64 * 1024
MAX_BUFFER_MEMORY_BYTES = 1024 * 1024


class OutputBuffer:
    """Has no `seek`, so `ZipFile` puts each entry's size and CRC after its data."""

    def __init__(self) -> None:
        self.file = tempfile.SpooledTemporaryFile(MAX_BUFFER_MEMORY_BYTES)  # noqa: SIM115
        self.write, self.flush, self.close = self.file.write, self.file.flush, self.file.close


class StreamingArchive:
    """Deflates every entry: a streaming reader cannot find the end of an unsized stored one."""

    def __init__(self, *, modified_at: datetime) -> None:
        self.modified_at = modified_at
        self.buffer = OutputBuffer()
        self.zip_file = ZipFile(self.buffer, "w")

    def create_entry_info(self, name: str) -> ZipInfo:
        info = ZipInfo(name, self.modified_at.timetuple()[:6])
        info.compress_type = ZIP_DEFLATED
        return info

    def open_entry(self, name: str) -> IO[bytes]:
        return self.zip_file.open(self.create_entry_info(name), "w")

    async def add_compressed_file(self, name: str, content: bytes) -> None:
        """Level 0 frames `content` in deflate blocks without compressing it again."""
        info = self.create_entry_info(name)
        await to_thread.run_sync(lambda: self.zip_file.writestr(info, content, compresslevel=0))

    async def drain_output(self) -> AsyncIterator[bytes]:
        """Yields the bytes written since the last call, and discards them."""
        file = self.buffer.file
        file.seek(0)
        while chunk := await to_thread.run_sync(file.read, CHUNK_BYTES):
            yield chunk
        file.seek(0)
        file.truncate()

    def finish(self) -> None:
        """Writes the central directory."""
        self.zip_file.close()

    def close(self) -> None:
        try:
            self.zip_file.close()
        finally:
            self.buffer.close()
