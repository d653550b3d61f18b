"""Many small photos in one response, for the cost of one token check and one access query."""

from base64 import b64encode
from collections.abc import Sequence
from uuid import UUID

from hereabouts.features.photos.schemas import Thumbnail
from hereabouts.features.photos.store import read_photo_files
from hereabouts.gateways.photo_storage import PhotoSize, PhotoStorage


async def read_thumbnails(storage: PhotoStorage, keys: Sequence[UUID]) -> list[Thumbnail]:
    """A photo that version 0.1.0 stored has no WebP file, and gets its small JPEG."""
    webp_files = await storage.read_photos(keys, PhotoSize.THUMBNAIL)
    other_keys = [key for key in keys if key not in webp_files]
    jpeg_files = await read_photo_files(storage, other_keys, PhotoSize.SMALL) if other_keys else {}
    files_by_format = {"webp": webp_files, "jpeg": jpeg_files}
    return [
        Thumbnail.model_validate({"key": key, "format": name, "content": b64encode(content)})
        for name, files in files_by_format.items()
        for key, content in files.items()
    ]
