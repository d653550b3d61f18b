from uuid import UUID

from fastapi import APIRouter

from hereabouts.core.errors import ForbiddenError, IdConflictError, describe_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.checkins import active, errors, history, service, visitors, visits
from hereabouts.features.checkins.schemas import (
    ActiveCheckin,
    ActiveCheckinStatus,
    CheckinCreation,
    CheckinPhotoUpdate,
    CheckinSummary,
    Visit,
    VisitorPhoto,
)
from hereabouts.features.dependencies import GenericPlanSessionDep, NowDep, SessionDep
from hereabouts.features.photos import errors as photo_errors
from hereabouts.queries.locks import queue_place_write

router = APIRouter(tags=["checkins"])


@router.post(
    "/places/{place_id}/checkins",
    status_code=201,
    responses=describe_errors(
        IdConflictError,
        errors.CheckinLimitReachedError,
        errors.CheckinExpiredError,
        errors.CheckinPhotoDateError,
        photo_errors.DeviceClockInvalidError,
        errors.CheckinDistanceExceededError,
        photo_errors.LocationInaccurateError,
        photo_errors.PhotoUnavailableError,
        photo_errors.PhotoLocationMissingError,
        photo_errors.PhotoDistanceExceededError,
        photo_errors.PhotoAlreadyPublishedError,
        errors.PhotoDateMissingError,
        errors.PhotoAgeExceededError,
        errors.PhotoDateInFutureError,
    ),
)
async def create_checkin(
    place_id: UUID, body: CheckinCreation, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> CheckinSummary:
    async with queue_place_write(session, place_id):
        if body.source == "live":
            checkin = await service.create_live_checkin(
                session, viewer_id=viewer.id, place_id=place_id, creation=body, now=now
            )
        else:
            checkin = await service.create_gallery_checkin(
                session, viewer_id=viewer.id, place_id=place_id, photo_key=body.photo_key, now=now
            )
    return CheckinSummary.model_validate(checkin)


@router.put(
    "/checkins/{checkin_id}/photo",
    responses=describe_errors(
        errors.CheckinPhotoExistsError,
        errors.CheckinPhotoDateError,
        photo_errors.PhotoUnavailableError,
        photo_errors.PhotoDistanceExceededError,
        photo_errors.PhotoAlreadyPublishedError,
    ),
)
async def add_checkin_photo(
    checkin_id: UUID, body: CheckinPhotoUpdate, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> CheckinSummary:
    """For the viewer's live check-in without a photo. The photo is from the same day and place."""
    checkin = await service.add_checkin_photo(
        session, viewer_id=viewer.id, checkin_id=checkin_id, photo_key=body.photo_key, now=now
    )
    return CheckinSummary.model_validate(checkin)


@router.delete("/checkins/{checkin_id}/photo", status_code=204)
async def delete_checkin_photo(
    checkin_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """For any of the viewer's check-ins, also one without a place. The check-in stays."""
    await visits.delete_checkin_photo(session, viewer_id=viewer.id, checkin_id=checkin_id, now=now)


@router.get("/me/visits")
async def list_visits(page: PageQuery, viewer: ViewerDep, session: SessionDep) -> Page[Visit]:
    """The viewer's check-ins and own places with a photo, latest first."""
    return await history.list_visits(session, viewer_id=viewer.id, page=page)


@router.get("/me/active-checkin")
async def get_active_checkin(
    viewer: ViewerDep, session: SessionDep, now: NowDep
) -> ActiveCheckinStatus:
    checkin = await active.find_own_active_checkin(session, viewer_id=viewer.id, now=now)
    return ActiveCheckinStatus(checkin=checkin)


@router.delete("/me/active-checkin", status_code=204)
async def end_active_checkin(viewer: ViewerDep, session: SessionDep, now: NowDep) -> None:
    await active.end_active_checkin(session, viewer_id=viewer.id, now=now)


@router.get("/places/{place_id}/checkins/active")
async def list_active_checkins(
    place_id: UUID, viewer: ViewerDep, session: GenericPlanSessionDep, now: NowDep
) -> list[ActiveCheckin]:
    """Friends who shared a live check-in in the last 2 hours, latest first."""
    return await active.list_active_checkins(
        session, viewer_id=viewer.id, place_id=place_id, now=now
    )


@router.get("/places/{place_id}/visitor-photos")
async def list_visitor_photos(
    place_id: UUID, page: PageQuery, viewer: ViewerDep, session: GenericPlanSessionDep, now: NowDep
) -> Page[VisitorPhoto]:
    return await visitors.list_visitor_photos(
        session, viewer_id=viewer.id, place_id=place_id, page=page, now=now
    )


@router.delete(
    "/places/{place_id}/visitor-photos/{photo_key}",
    status_code=204,
    responses=describe_errors(ForbiddenError),
)
async def delete_visitor_photo(
    place_id: UUID, photo_key: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """For the photo's author, and for the place's owner, after whose call the author keeps it."""
    await visitors.delete_visitor_photo(
        session, viewer_id=viewer.id, place_id=place_id, photo_key=photo_key, now=now
    )
