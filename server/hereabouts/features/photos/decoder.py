from typing import BinaryIO
from uuid import UUID

from hereabouts.core.sandbox import Sandbox
from hereabouts.features.photos.errors import PhotoTooLargeError, PhotoUnreadableError
from hereabouts.features.photos.results import RESULT_ADAPTER, DecodeRefusal, ProcessedPhoto

FORK_SERVER_MODULE = "hereabouts.features.photos.fork_server"
DECODE_TIMEOUT_S = 30.0


class PhotoDecoder(Sandbox[ProcessedPhoto | DecodeRefusal]):
    def __init__(self, *, timeout_s: float = DECODE_TIMEOUT_S) -> None:
        super().__init__(FORK_SERVER_MODULE, RESULT_ADAPTER, timeout_s=timeout_s)

    async def decode_photo(self, file: BinaryIO, *, uploader_id: UUID) -> ProcessedPhoto:
        result = await self.process_files(file, uploader_id=uploader_id)
        if isinstance(result, ProcessedPhoto):
            return result
        raise PhotoTooLargeError if result == DecodeRefusal.TOO_LARGE else PhotoUnreadableError


photo_decoder = PhotoDecoder()
