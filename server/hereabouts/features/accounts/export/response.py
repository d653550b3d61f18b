import asyncio
import logging
from collections.abc import AsyncGenerator
from contextlib import aclosing

from fastapi.responses import StreamingResponse
from starlette.requests import ClientDisconnect
from starlette.types import Message, Receive, Scope, Send

from hereabouts.core import limits

logger = logging.getLogger(__name__)


class ExportResponse(StreamingResponse):
    """Ends when the client stops reading, and closes `chunks` however the response ends."""

    def __init__(self, chunks: AsyncGenerator[bytes]) -> None:
        headers = {"Content-Disposition": 'attachment; filename="hereabouts-export.zip"'}
        super().__init__(chunks, media_type="application/zip", headers=headers)
        self.chunks = chunks

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_timeout(message: Message) -> None:
            async with asyncio.timeout(limits.CLIENT_STALL_TIMEOUT_S):
                await send(message)

        async with aclosing(self.chunks):
            try:
                await super().__call__(scope, receive, send_with_timeout)
            except* (TimeoutError, ClientDisconnect):
                # uvicorn closes the connection of a response that returns incomplete.
                logger.warning("An export was aborted: its client stopped reading.")
