from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hereabouts.core.errors import ForbiddenError, IdConflictError, describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import GenericPlanSessionDep, NowDep, SessionDep
from hereabouts.features.meetups import attendees, invitations, nearby, service
from hereabouts.features.meetups.details import get_meetup_detail
from hereabouts.features.meetups.errors import (
    InviteeLimitError,
    InviteeUnavailableError,
    MeetupClosedError,
    MeetupEndPastError,
    MeetupFullError,
    MeetupHostLeaveError,
    MeetupLimitError,
    MeetupStartPastError,
    MeetupStartTooFarError,
)
from hereabouts.features.meetups.schemas import (
    Attendee,
    InvitationCreation,
    Invitee,
    MeetupCreation,
    MeetupDetail,
    MeetupMarker,
    MeetupUpdate,
    MeetupViewport,
    NearbyMeetupsRequest,
    PlaceTime,
)

router = APIRouter(tags=["meetups"])

START_ERRORS = (MeetupStartPastError, MeetupStartTooFarError)
INVITATION_ERRORS = (InviteeLimitError, InviteeUnavailableError)


@router.get("/meetups")
async def list_nearby_meetups(
    query: Annotated[NearbyMeetupsRequest, Query()],
    viewer: ViewerDep,
    session: SessionDep,
    now: NowDep,
) -> Page[MeetupDetail]:
    """The meetups within 100 km that have not ended, earliest first."""
    return await nearby.list_nearby_meetups(session, viewer_id=viewer.id, request=query, now=now)


@router.post(
    "/meetups",
    status_code=201,
    responses=describe_errors(IdConflictError, MeetupLimitError, *INVITATION_ERRORS, *START_ERRORS),
)
async def create_meetup(
    body: MeetupCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> MeetupDetail:
    await service.create_meetup(session, host_id=viewer.id, creation=body, now=now)
    return await get_meetup_detail(session, viewer_id=viewer.id, meetup_id=body.id, now=now)


@router.get("/meetups/markers")
async def list_meetup_markers(
    viewport: Annotated[MeetupViewport, Query()],
    viewer: ViewerDep,
    session: SessionDep,
    now: NowDep,
) -> list[MeetupMarker]:
    return await nearby.list_meetup_markers(
        session, viewer_id=viewer.id, viewport=viewport, now=now
    )


@router.get("/meetups/{meetup_id}")
async def get_meetup(
    meetup_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> MeetupDetail:
    return await get_meetup_detail(session, viewer_id=viewer.id, meetup_id=meetup_id, now=now)


@router.patch(
    "/meetups/{meetup_id}",
    responses=describe_errors(ForbiddenError, MeetupClosedError, MeetupEndPastError, *START_ERRORS),
)
async def update_meetup(
    meetup_id: UUID, body: MeetupUpdate, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> MeetupDetail:
    await service.update_meetup(
        session, viewer_id=viewer.id, meetup_id=meetup_id, changes=body, now=now
    )
    return await get_meetup_detail(session, viewer_id=viewer.id, meetup_id=meetup_id, now=now)


@router.delete(
    "/meetups/{meetup_id}",
    status_code=204,
    responses=describe_errors(ForbiddenError, MeetupClosedError),
)
async def cancel_meetup(
    meetup_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """The meetup leaves the map and the panel. Its chat remains."""
    await service.cancel_meetup(session, viewer_id=viewer.id, meetup_id=meetup_id, now=now)


@router.put(
    "/meetups/{meetup_id}/attendance",
    responses=describe_errors(ForbiddenError, MeetupClosedError, MeetupFullError),
)
async def join_meetup(
    meetup_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> MeetupDetail:
    await attendees.join_meetup(session, viewer_id=viewer.id, meetup_id=meetup_id, now=now)
    return await get_meetup_detail(session, viewer_id=viewer.id, meetup_id=meetup_id, now=now)


@router.delete(
    "/meetups/{meetup_id}/attendance",
    status_code=204,
    responses=describe_errors(MeetupHostLeaveError),
)
async def leave_meetup(
    meetup_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """Also declines the viewer's invitation."""
    await attendees.leave_meetup(session, viewer_id=viewer.id, meetup_id=meetup_id, now=now)


@router.get("/meetups/{meetup_id}/attendees")
async def list_meetup_attendees(
    meetup_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[Attendee]:
    """The host first. A viewer who does not attend gets only the host and their own friends."""
    return await attendees.list_attendees(
        session, viewer_id=viewer.id, meetup_id=meetup_id, page=page
    )


@router.delete(
    "/meetups/{meetup_id}/attendees/{user_id}",
    status_code=204,
    responses=describe_errors(ForbiddenError, MeetupHostLeaveError),
)
async def remove_meetup_attendee(
    meetup_id: UUID, user_id: UUID, viewer: ViewerDep, session: SessionDep
) -> None:
    """The removed user no longer sees the meetup, so cannot join again."""
    await attendees.remove_attendee(
        session, viewer_id=viewer.id, meetup_id=meetup_id, user_id=user_id
    )


@router.get("/meetups/{meetup_id}/invitations")
async def list_meetup_invitees(
    meetup_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[Invitee]:
    """The invitees who do not attend. Only the host may see them."""
    return await invitations.list_invitees(
        session, viewer_id=viewer.id, meetup_id=meetup_id, page=page
    )


@router.post(
    "/meetups/{meetup_id}/invitations",
    status_code=204,
    responses=describe_errors(ForbiddenError, MeetupClosedError, *INVITATION_ERRORS),
)
async def invite_to_meetup(
    meetup_id: UUID, body: InvitationCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """An existing invitation keeps its answer."""
    await invitations.invite_users(
        session, viewer_id=viewer.id, meetup_id=meetup_id, user_ids=body.user_ids, now=now
    )


@router.delete(
    "/meetups/{meetup_id}/invitations/{user_id}",
    status_code=204,
    responses=describe_errors(ForbiddenError),
)
async def withdraw_meetup_invitation(
    meetup_id: UUID, user_id: UUID, viewer: ViewerDep, session: SessionDep
) -> None:
    await invitations.withdraw_invitation(
        session, viewer_id=viewer.id, meetup_id=meetup_id, user_id=user_id
    )


@router.get("/lists/{list_id}/meetups")
async def list_shared_list_meetups(
    list_id: UUID, page: PageQuery, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> Page[MeetupDetail]:
    """The meetups made from the list that have not ended, earliest first."""
    return await nearby.list_shared_list_meetups(
        session, viewer_id=viewer.id, list_id=list_id, page=page, now=now
    )


@router.get("/places/{place_id}/meetups")
async def list_place_meetups(
    place_id: UUID, page: PageQuery, viewer: ViewerDep, session: GenericPlanSessionDep, now: NowDep
) -> Page[MeetupDetail]:
    """The meetups at the place that have not ended, earliest first."""
    return await nearby.list_place_meetups(
        session, viewer_id=viewer.id, place_id=place_id, page=page, now=now
    )


@router.get("/places/{place_id}/time")
async def get_place_time(
    place_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> PlaceTime:
    return await service.get_place_time(session, viewer_id=viewer.id, place_id=place_id, now=now)
