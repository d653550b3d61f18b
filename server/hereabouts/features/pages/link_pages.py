import re
from uuid import UUID

from fastapi import APIRouter, Request, Response

from hereabouts.core.errors import NotFoundError
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep
from hereabouts.features.links.content import load_link_content, require_link_photo
from hereabouts.features.links.urls import LINK_PATH_PREFIX, PublicUrlDep, build_link_url
from hereabouts.features.pages import link_text
from hereabouts.features.pages.calendar_file import build_calendar_file
from hereabouts.features.pages.rendering import READ_METHODS, PageRoute, render_page
from hereabouts.features.photos.schemas import JpegSize
from hereabouts.features.photos.store import read_photo_file
from hereabouts.gateways.photo_storage import PhotoSize

APPLE_DEVICE_PATTERN = re.compile("iPhone|iPad|Macintosh")
APPLE_DIRECTIONS_URL = "https://maps.apple.com/?daddr="
GOOGLE_DIRECTIONS_URL = "https://www.google.com/maps/dir/?api=1&destination="

router = APIRouter(prefix=LINK_PATH_PREFIX.rstrip("/"), route_class=PageRoute)


@router.api_route("/{token}", methods=READ_METHODS)
async def get_link_page(
    token: str, request: Request, session: SessionDep, public_url: PublicUrlDep, now: NowDep
) -> Response:
    content = await load_link_content(session, token=token, viewer_id=None, now=now)
    is_apple_device = APPLE_DEVICE_PATTERN.search(request.headers.get("user-agent", ""))
    return await render_page(
        request,
        "link.html",
        content=content,
        text=link_text.build_link_text(content, now),
        formats=link_text,
        now=now,
        public_url=public_url,
        url=build_link_url(public_url, token),
        link_path=build_link_url("", token),
        directions_url=APPLE_DIRECTIONS_URL if is_apple_device else GOOGLE_DIRECTIONS_URL,
    )


@router.api_route("/{token}/photos/{key}", methods=READ_METHODS)
async def get_link_photo(
    token: str,
    key: UUID,
    session: SessionDep,
    context: ContextDep,
    size: JpegSize = JpegSize.LARGE,
) -> Response:
    """Not cacheable, so that it is unavailable once the link is revoked."""
    await require_link_photo(session, token=token, key=key)
    # Releases the connection before the read, which may wait for a remote store.
    await session.commit()
    content = await read_photo_file(context.gateways.photo_storage, key, PhotoSize(size))
    if content is None:
        raise NotFoundError
    return Response(content, media_type="image/jpeg")


@router.api_route("/{token}/meetup.ics", methods=READ_METHODS)
async def get_calendar_file(
    token: str, session: SessionDep, public_url: PublicUrlDep, now: NowDep
) -> Response:
    content = await load_link_content(session, token=token, viewer_id=None, now=now)
    return Response(
        build_calendar_file(content, url=build_link_url(public_url, token), now=now),
        media_type="text/calendar",
        headers={"Content-Disposition": 'attachment; filename="meetup.ics"'},
    )


@router.api_route("/{path:path}", methods=READ_METHODS)
async def refuse_malformed_link() -> Response:
    raise NotFoundError
