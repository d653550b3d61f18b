from typing import Annotated

from fastapi import Depends, Request

from hereabouts.features.dependencies import get_context

LINK_PATH_PREFIX = "/l/"


async def get_public_url(request: Request) -> str:
    """Without a trailing slash."""
    context = await get_context(request)
    return str(context.settings.public_url or request.base_url).rstrip("/")


def build_link_url(public_url: str, token: str) -> str:
    return f"{public_url}{LINK_PATH_PREFIX}{token}"


PublicUrlDep = Annotated[str, Depends(get_public_url)]
