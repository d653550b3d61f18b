import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ForbiddenError, NotFoundError
from hereabouts.core.events import ResourceType
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.links.schemas import LinkTarget, ShareLinkSummary
from hereabouts.features.links.targets import (
    find_target_title,
    get_link,
    load_target_titles,
    require_visible_target,
)
from hereabouts.features.links.urls import build_link_url
from hereabouts.models.share_links import ShareLink
from hereabouts.queries.changes import publish_change
from hereabouts.queries.locks import lock_user

TOKEN_BYTE_COUNT = 16


def build_summary(link: ShareLink, *, title: str | None, public_url: str) -> ShareLinkSummary:
    return ShareLinkSummary(
        target_type=link.target_type,
        target_id=link.target_id,
        token=link.token,
        url=build_link_url(public_url, link.token),
        title=title,
        created_at=link.created_at,
    )


async def create_link(
    session: AsyncSession, *, viewer_id: UUID, target: LinkTarget, public_url: str, now: datetime
) -> ShareLinkSummary:
    """A user has one link per target, so that revoking it ends every copy that they sent."""
    await lock_user(session, viewer_id)
    title = await find_target_title(session, creator_id=viewer_id, target=target)
    if title is None:
        await require_visible_target(session, viewer_id=viewer_id, target=target)
        raise ForbiddenError
    link = await session.scalar(select(ShareLink).filter_by(creator_id=viewer_id, **dict(target)))
    if link is None:
        link = ShareLink(
            # Hexadecimal, because messengers cut a trailing `-` or `_` off a URL.
            token=secrets.token_hex(TOKEN_BYTE_COUNT),
            creator_id=viewer_id,
            target_type=target.target_type,
            created_at=now,
            **{f"{target.target_type}_id": target.target_id},
        )
        session.add(link)
        await session.flush()
        await publish_change(session, ResourceType.SHARE_LINKS, user_ids=[viewer_id])
    return build_summary(link, title=title, public_url=public_url)


async def list_links(
    session: AsyncSession, *, viewer_id: UUID, public_url: str, page: PageRequest
) -> Page[ShareLinkSummary]:
    rows, next_cursor = await fetch_page(
        session,
        select(ShareLink).where(ShareLink.creator_id == viewer_id),
        sort_keys=[ShareLink.created_at, ShareLink.target_id],
        page=page,
    )
    links: list[ShareLink] = [row[0] for row in rows]
    titles = {
        target_type: await load_target_titles(
            session,
            creator_id=viewer_id,
            target_type=target_type,
            target_ids=[link.target_id for link in links],
        )
        for target_type in {link.target_type for link in links}
    }
    items = [
        build_summary(
            link, title=titles[link.target_type].get(link.target_id), public_url=public_url
        )
        for link in links
    ]
    return Page(items=items, next_cursor=next_cursor)


async def revoke_link(session: AsyncSession, *, viewer_id: UUID, token: str) -> None:
    await lock_user(session, viewer_id)
    link = await get_link(session, token)
    if link.creator_id != viewer_id:
        raise NotFoundError
    await session.delete(link)
    await publish_change(session, ResourceType.SHARE_LINKS, user_ids=[viewer_id])
