from fastapi import APIRouter

from hereabouts.core.errors import ForbiddenError, describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import NowDep, SessionDep
from hereabouts.features.links import acceptance, service
from hereabouts.features.links.schemas import LinkPreview, LinkTarget, ShareLinkSummary
from hereabouts.features.links.urls import PublicUrlDep
from hereabouts.features.lists.errors import ListMemberLimitError
from hereabouts.features.meetups.errors import MeetupClosedError, MeetupFullError

router = APIRouter(prefix="/share-links", tags=["links"])


@router.post("", status_code=201, responses=describe_errors(ForbiddenError))
async def create_share_link(
    body: LinkTarget, viewer: ViewerDep, session: SessionDep, public_url: PublicUrlDep, now: NowDep
) -> ShareLinkSummary:
    """Returns the viewer's link to the target if one exists."""
    return await service.create_link(
        session, viewer_id=viewer.id, target=body, public_url=public_url, now=now
    )


@router.get("")
async def list_share_links(
    page: PageQuery, viewer: ViewerDep, session: SessionDep, public_url: PublicUrlDep
) -> Page[ShareLinkSummary]:
    """The viewer's links, newest first."""
    return await service.list_links(session, viewer_id=viewer.id, public_url=public_url, page=page)


@router.get("/{token}")
async def get_link_preview(
    token: str, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> LinkPreview:
    return await acceptance.get_link_preview(session, viewer_id=viewer.id, token=token, now=now)


@router.put(
    "/{token}/acceptance",
    status_code=204,
    responses=describe_errors(
        ForbiddenError, ListMemberLimitError, MeetupClosedError, MeetupFullError
    ),
)
async def accept_share_link(
    token: str, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """Joins the list or the meetup, or makes friends with a creator who shared their own profile.

    It changes nothing for any other link.
    """
    await acceptance.accept_link(session, viewer_id=viewer.id, token=token, now=now)


@router.delete("/{token}", status_code=204)
async def revoke_share_link(token: str, viewer: ViewerDep, session: SessionDep) -> None:
    await service.revoke_link(session, viewer_id=viewer.id, token=token)
