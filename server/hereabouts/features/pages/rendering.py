"""Web pages: no script, and nothing from another host."""

from collections.abc import Callable, Coroutine
from typing import Any
from urllib.parse import urlsplit

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.exceptions import HTTPException

from hereabouts.core.error_handlers import convert_unexpected_exception
from hereabouts.core.errors import ApiError, NotFoundError
from hereabouts.features.dependencies import get_context
from hereabouts.features.links.urls import get_public_url

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; img-src 'self'; style-src 'self';"
    " font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
# Messengers send HEAD before they fetch a preview.
READ_METHODS = ["GET", "HEAD"]

templates = Environment(
    loader=PackageLoader("hereabouts.features.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


async def render_page(
    request: Request, template_name: str, *, status: int = 200, **values: object
) -> Response:
    settings = (await get_context(request)).settings
    html = templates.get_template(template_name).render(
        root_path=urlsplit(await get_public_url(request)).path,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
        contact_email=settings.contact_email,
        **values,
    )
    return HTMLResponse(html, status)


class PageRoute(APIRoute):
    """Adds `PAGE_HEADERS`, and answers a failure with a page instead of problem details."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except (RequestValidationError, NotFoundError):
                response = await render_page(request, "unavailable.html", status=404)
            except HTTPException:
                raise
            except ApiError as error:
                response = await render_page(request, "failure.html", status=error.status)
            except Exception as exception:
                status = convert_unexpected_exception(exception).status
                response = await render_page(request, "failure.html", status=status)
            response.headers.update(PAGE_HEADERS)
            return response

        return handle_page_request
