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
from hereabouts.core.errors import ServiceUnavailableError, UnauthorizedError
from hereabouts.features.auth.dependencies import bearer_scheme
from hereabouts.features.auth.sessions import authenticate_token
from hereabouts.features.dependencies import get_context

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]

# Bounds the temporary files that one user holds in this worker.
semaphores_by_user: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()


class UploadRoute(APIRoute):
    """For a route with a body, checks the token first and times out a stalled body."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            user_id = await authenticate_request(request)
            semaphore = asyncio.Semaphore(limits.MAX_CONCURRENT_UPLOADS_PER_USER)
            async with semaphores_by_user.setdefault(user_id, semaphore):
                return await handle_with_body_timeout(handle_request, request)

        return handle_upload if self.body_field else handle_request


async def authenticate_request(request: Request) -> UUID:
    credentials = await bearer_scheme(request)
    if credentials is None:
        raise UnauthorizedError
    context = await get_context(request)
    async with context.session_factory() as session:
        viewer = await authenticate_token(
            session,
            token=credentials.credentials,
            jwt_secret=context.settings.jwt_secret,
            now=context.gateways.clock.get_time(),
        )
    return viewer.id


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
