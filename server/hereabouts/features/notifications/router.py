from uuid import UUID

from fastapi import APIRouter

from hereabouts.core.pagination import Page, PageQuery
from hereabouts.features.auth.dependencies import ViewerDep
from hereabouts.features.dependencies import ContextDep, NowDep, SessionDep
from hereabouts.features.notifications import delivery, devices, inbox, preferences
from hereabouts.features.notifications.schemas import (
    DeviceReport,
    DuePushes,
    InboxEntry,
    InboxReadUpdate,
    InboxStatus,
    NotificationPreference,
    NotificationPreferenceUpdate,
    PushClaim,
    TimeZoneReport,
)
from hereabouts.models.notifications import PushType

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    page: PageQuery, viewer: ViewerDep, session: SessionDep
) -> Page[InboxEntry]:
    return await inbox.list_entries(session, viewer_id=viewer.id, page=page)


@router.get("/notifications/status")
async def get_inbox_status(viewer: ViewerDep, session: SessionDep) -> InboxStatus:
    return InboxStatus(has_unread=await inbox.has_unread_entry(session, viewer_id=viewer.id))


@router.get("/notifications/due")
async def list_due_pushes(viewer: ViewerDep, session: SessionDep, now: NowDep) -> DuePushes:
    """For a background wake-up, which has no socket. Listing a push does not use the cap."""
    due_ids = await delivery.list_due_push_ids(session, viewer_id=viewer.id, now=now)
    return DuePushes(notification_ids=due_ids)


@router.put("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: InboxReadUpdate, viewer: ViewerDep, session: SessionDep
) -> None:
    await inbox.mark_entries_read(session, viewer_id=viewer.id, until=body.until)


@router.post("/notifications/{notification_id}/claim")
async def claim_push(
    notification_id: UUID, body: TimeZoneReport, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> PushClaim:
    """Call on `notification:new` or for a due push, and display only what this returns."""
    push = await delivery.claim_push(
        session,
        viewer_id=viewer.id,
        notification_id=notification_id,
        time_zone=body.time_zone,
        now=now,
    )
    return PushClaim(push=push)


@router.put("/notifications/{notification_id}/delivery", status_code=204)
async def confirm_push(
    notification_id: UUID, viewer: ViewerDep, session: SessionDep, now: NowDep
) -> None:
    """Call after displaying a claimed push. Until then it is announced again."""
    await delivery.confirm_push(
        session, viewer_id=viewer.id, notification_id=notification_id, now=now
    )


@router.get("/me/notification-preferences")
async def list_notification_preferences(
    viewer: ViewerDep, session: SessionDep
) -> list[NotificationPreference]:
    return await preferences.list_preferences(session, viewer_id=viewer.id)


@router.put("/me/notification-preferences/{notification_type}", status_code=204)
async def set_notification_preference(
    notification_type: PushType,
    body: NotificationPreferenceUpdate,
    viewer: ViewerDep,
    session: SessionDep,
) -> None:
    await preferences.set_preference(
        session,
        viewer_id=viewer.id,
        notification_type=notification_type,
        is_enabled=body.is_enabled,
    )


@router.patch("/me/device", status_code=204)
async def report_device(
    body: DeviceReport, viewer: ViewerDep, session: SessionDep, context: ContextDep, now: NowDep
) -> None:
    """The position is stored rounded to about 1 km. An unknown time zone is ignored."""
    await devices.update_device(
        session, gateway=context.gateways.push, viewer_id=viewer.id, report=body, now=now
    )
