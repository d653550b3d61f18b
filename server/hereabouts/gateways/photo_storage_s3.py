"""Photos in a bucket of an S3-compatible server, under the same paths as in a directory."""

import asyncio
import logging
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from obstore.exceptions import BaseError
from obstore.store import S3Store

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.core.settings import PhotoS3Settings
from hereabouts.gateways.photo_storage import PhotoSize, get_relative_path

# A bucket has no directories that outlast its last photo, so an object marks it as initialized.
MARKER_PATH = "initialized"
REQUEST_TIMEOUT = timedelta(seconds=10)

logger = logging.getLogger(__name__)


@contextmanager
def convert_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BaseError, OSError) as error:
        # `str(error)` holds the photo's key.
        message = f"A request to PHOTO_S3_BUCKET failed with {type(error).__name__}."
        logger.error(message)
        raise ServiceUnavailableError(message) from error


class S3PhotoStorage:
    def __init__(self, settings: PhotoS3Settings) -> None:
        # Without a key, the client would ask a cloud provider's metadata service for one.
        assert settings.photo_s3_endpoint, "PhotoS3Settings validates PHOTO_S3_ENDPOINT"
        assert settings.photo_s3_access_key_id, "PhotoS3Settings validates the key"
        assert settings.photo_s3_secret_access_key, "PhotoS3Settings validates the key"
        self.store = S3Store(
            settings.photo_s3_bucket,
            prefix=settings.photo_s3_prefix,
            endpoint=str(settings.photo_s3_endpoint).rstrip("/"),
            region=settings.photo_s3_region,
            access_key_id=settings.photo_s3_access_key_id,
            secret_access_key=settings.photo_s3_secret_access_key.get_secret_value(),
            client_options={
                "allow_http": True,
                "timeout": REQUEST_TIMEOUT,
                "default_content_type": "image/jpeg",
            },
            retry_config={"max_retries": 2, "retry_timeout": REQUEST_TIMEOUT},
        )

    async def is_initialized(self) -> bool:
        return await self.read_object(MARKER_PATH) is not None

    async def initialize(self) -> None:
        await self.write_object(MARKER_PATH, b"Hereabouts stores its photos here.\n")

    async def read_photos(self, keys: Sequence[UUID], size: PhotoSize) -> dict[UUID, bytes]:
        contents = await asyncio.gather(
            *(self.read_object(get_relative_path(key, size)) for key in keys)
        )
        return {key: item for key, item in zip(keys, contents, strict=True) if item is not None}

    async def write_photo(self, key: UUID, files: Mapping[PhotoSize, bytes]) -> None:
        await asyncio.gather(
            *(
                self.write_object(get_relative_path(key, size), content)
                for size, content in files.items()
            )
        )

    async def delete_photo(self, key: UUID) -> None:
        with convert_s3_errors():
            await self.store.delete_async([get_relative_path(key, size) for size in PhotoSize])

    async def list_paths(self, prefix: str) -> set[str]:
        with convert_s3_errors():
            return {item["path"] for item in await self.store.list(prefix).collect_async()}

    async def read_object(self, path: str) -> bytes | None:
        with convert_s3_errors():
            try:
                return bytes(await (await self.store.get_async(path)).bytes_async())
            except FileNotFoundError:
                return None

    async def write_object(self, path: str, content: bytes) -> None:
        with convert_s3_errors():
            await self.store.put_async(path, content, use_multipart=False)
