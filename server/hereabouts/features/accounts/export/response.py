from collections.abc import AsyncGenerator
from contextlib import aclosing, suppress

from fastapi.responses import StreamingResponse
from starlette.requests import ClientDisconnect
from starlette.types import Receive, Scope, Send


class ExportResponse(StreamingResponse):
    """Closes `chunks`, and with it the temporary file, also when the connection is dropped."""

    def __init__(self, chunks: AsyncGenerator[bytes]) -> None:
        headers = {"Content-Disposition": 'attachment; filename="hereabouts-export.zip"'}
        super().__init__(chunks, media_type="application/zip", headers=headers)
        self.chunks = chunks

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with aclosing(self.chunks):
            with suppress(ClientDisconnect):
                await super().__call__(scope, receive, send)
