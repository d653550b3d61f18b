import logging
import time
import uuid

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hereabouts.core import metrics
from hereabouts.core.error_handlers import convert_unexpected_exception, create_problem_response
from hereabouts.core.errors import BodyTooLargeError

logger = logging.getLogger("hereabouts.request")


class RequestLogMiddleware:
    """Logs and counts the route template, since a URL's ids and query hold personal data."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            with metrics.SOCKETS.track_inprogress():
                return await self.app(scope, receive, send)
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = uuid.uuid4().hex
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
                method, route = scope["method"], getattr(scope.get("route"), "path", "-")
                duration_s = time.perf_counter() - start_time
                metrics.REQUESTS.labels(method, route, message["status"]).inc()
                metrics.REQUEST_DURATION.labels(method, route).observe(duration_s)
                logger.info(
                    "%s %s status=%d duration_ms=%.1f request_id=%s",
                    method,
                    route,
                    message["status"],
                    duration_s * 1000,
                    request_id,
                )
            await send(message)

        return await self.app(scope, receive, send_and_log)


class ProblemResponseMiddleware:
    """Covers the failures that bypass exception handlers: crashes and the body size limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        status: int | None = None

        async def send_unless_too_large(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            if status != BodyTooLargeError.status:
                await send(message)

        try:
            await self.app(scope, receive, send_unless_too_large)
        except Exception as exception:
            if status is not None:
                raise
            response = create_problem_response(convert_unexpected_exception(exception))
            await response(scope, receive, send)
        if status == BodyTooLargeError.status:
            await create_problem_response(BodyTooLargeError())(scope, receive, send)
        return None


class CacheControlMiddleware:
    """Defaults to `no-store`: a phone's HTTP cache would keep responses after sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_default(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("cache-control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_default)
