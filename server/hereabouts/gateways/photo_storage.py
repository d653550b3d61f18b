import os
import re
import shutil
from collections.abc import Mapping, Sequence
from contextlib import suppress
from enum import StrEnum
from pathlib import Path
from typing import Protocol
from uuid import UUID

from anyio import to_thread

from hereabouts.core.errors import ServiceUnavailableError

MIN_FREE_DISK_BYTES = 1024**3
SHARD_NAME_PATTERN = re.compile("[0-9a-f]{2}")


class PhotoSize(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"
    # As `SMALL`, but WebP instead of JPEG. Version 0.1.0 stored none.
    THUMBNAIL = "thumbnail"


class PhotoStorage(Protocol):
    """A failure raises `OSError` or `ServiceUnavailableError`."""

    async def is_initialized(self) -> bool:
        """False for a store that is new, and for what an unmounted volume leaves behind."""

    async def initialize(self) -> None: ...

    async def read_photos(self, keys: Sequence[UUID], size: PhotoSize) -> dict[UUID, bytes]:
        """A key whose file does not exist is absent."""

    async def write_photo(self, key: UUID, files: Mapping[PhotoSize, bytes]) -> None:
        """The files are durable on return."""

    async def delete_photo(self, key: UUID) -> None:
        """Succeeds if the files do not exist."""


def get_relative_path(key: UUID, size: PhotoSize) -> str:
    extension = "webp" if size == PhotoSize.THUMBNAIL else "jpg"
    return f"{key.hex[:2]}/{key}-{size}.{extension}"


class DiskPhotoStorage:
    """Shard directories are never deleted, so any one of them marks the store as initialized."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    def get_path(self, key: UUID, size: PhotoSize) -> Path:
        return self.directory / get_relative_path(key, size)

    async def is_initialized(self) -> bool:
        names = await to_thread.run_sync(os.listdir, self.directory)
        return any(SHARD_NAME_PATTERN.fullmatch(name) for name in names)

    async def initialize(self) -> None:
        await to_thread.run_sync(lambda: (self.directory / "00").mkdir(exist_ok=True))

    async def read_photos(self, keys: Sequence[UUID], size: PhotoSize) -> dict[UUID, bytes]:
        return await to_thread.run_sync(self.read_files, keys, size)

    async def write_photo(self, key: UUID, files: Mapping[PhotoSize, bytes]) -> None:
        await to_thread.run_sync(self.write_files, key, files)

    async def delete_photo(self, key: UUID) -> None:
        await to_thread.run_sync(self.delete_files, key)

    def read_files(self, keys: Sequence[UUID], size: PhotoSize) -> dict[UUID, bytes]:
        files = {}
        for key in keys:
            with suppress(FileNotFoundError), self.get_path(key, size).open("rb", 0) as file:
                files[key] = file.read()
        return files

    def write_files(self, key: UUID, files: Mapping[PhotoSize, bytes]) -> None:
        """No reader can see a partial file: the key's row commits afterwards."""
        if shutil.disk_usage(self.directory).free < MIN_FREE_DISK_BYTES:
            raise ServiceUnavailableError("PHOTO_DIRECTORY has less than 1 GiB free.")
        shard_directory = self.get_path(key, PhotoSize.LARGE).parent
        try:
            shard_directory.mkdir(exist_ok=True)
            for size, content in files.items():
                with self.get_path(key, size).open("wb") as file:
                    file.write(content)
                    file.flush()
                    os.fsync(file.fileno())
            sync_directory(shard_directory)
            # `shard_directory` itself may be new.
            sync_directory(self.directory)
        except OSError:
            self.delete_files(key)
            raise

    def delete_files(self, key: UUID) -> None:
        for size in PhotoSize:
            self.get_path(key, size).unlink(missing_ok=True)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
