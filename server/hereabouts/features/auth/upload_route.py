"""The route class of a router with file uploads: FastAPI reads a body before any dependency."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from hereabouts.core import limits
from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.features.auth.dependencies import viewer_bearer

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]

# Bounds the temporary files that one user holds in this worker.
semaphores_by_user: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()


class UploadRoute(APIRoute):
    """For a route with a body, checks the token first and times out a stalled body."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            viewer = await viewer_bearer.authenticate_request(request)
            semaphore = asyncio.Semaphore(limits.MAX_CONCURRENT_UPLOADS_PER_USER)
            async with semaphores_by_user.setdefault(viewer.id, semaphore):
                return await handle_with_body_timeout(handle_request, request)

        return handle_upload if self.body_field else handle_request


async def handle_with_body_timeout(handle_request: RouteHandler, request: Request) -> Response:
    loop = asyncio.get_running_loop()
    deadline = loop.time() + limits.UPLOAD_TIMEOUT_S
    timeout = asyncio.timeout(None)

    async def receive_with_timeout() -> Message:
        timeout.reschedule(min(deadline, loop.time() + limits.UPLOAD_STALL_TIMEOUT_S))
        message = await request.receive()
        timeout.reschedule(None)
        return message

    try:
        async with timeout:
            return await handle_request(Request(request.scope, receive_with_timeout))
    except TimeoutError:
        if not timeout.expired():
            raise
        # Not 408, which the app would treat as a permanent failure instead of retrying.
        error = ServiceUnavailableError("The request body stalled or did not arrive in time.")
        error.headers["Connection"] = "close"
        raise error from None
