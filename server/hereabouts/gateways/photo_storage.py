import os
import shutil
from collections.abc import Mapping
from enum import StrEnum
from pathlib import Path
from typing import Protocol
from uuid import UUID

from hereabouts.core.errors import ServiceUnavailableError

MIN_FREE_DISK_BYTES = 1024**3


class PhotoSize(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


class PhotoStorage(Protocol):
    """Methods block; call them in a thread."""

    def get_path(self, key: UUID, size: PhotoSize) -> Path: ...
    def write_photo(self, key: UUID, jpegs: Mapping[PhotoSize, bytes]) -> None: ...
    def delete_photo(self, key: UUID) -> None: ...


class DiskPhotoStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    def get_path(self, key: UUID, size: PhotoSize) -> Path:
        return self.directory / key.hex[:2] / f"{key}-{size}.jpg"

    def write_photo(self, key: UUID, jpegs: Mapping[PhotoSize, bytes]) -> None:
        """Syncs to disk. No reader can see a partial file: the key's row commits afterwards."""
        if shutil.disk_usage(self.directory).free < MIN_FREE_DISK_BYTES:
            raise ServiceUnavailableError("PHOTO_DIRECTORY has less than 1 GiB free.")
        key_directory = self.get_path(key, PhotoSize.LARGE).parent
        try:
            key_directory.mkdir(exist_ok=True)
            for size, jpeg in jpegs.items():
                with self.get_path(key, size).open("wb") as file:
                    file.write(jpeg)
                    file.flush()
                    os.fsync(file.fileno())
            sync_directory(key_directory)
            # `key_directory` itself may be new.
            sync_directory(self.directory)
        except OSError:
            self.delete_photo(key)
            raise

    def delete_photo(self, key: UUID) -> None:
        for size in PhotoSize:
            self.get_path(key, size).unlink(missing_ok=True)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
