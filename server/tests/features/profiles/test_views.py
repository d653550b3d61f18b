from sqlalchemy import func, select

from hereabouts.models.notifications import Notification, NotificationType
from tests.features.social.support import update_user
from tests.support import read_json


async def count_notifications(context):
    async with context.session_factory() as session:
        return await session.scalar(
            select(func.count()).where(Notification.type == NotificationType.PROFILE_VIEW)
        )


async def get_viewer_count(user):
    return read_json(await user.get(f"/users/{user.id}"))["ownDetails"]["recentViewerCount"]


async def test_views_notify_once_per_viewer_and_day(context, alice, bob, carol):
    for viewer in (bob, bob, carol):
        await viewer.post(f"/users/{alice.id}/views")

    assert await count_notifications(context) == 2


async def test_day_ends_at_the_viewed_users_midnight(context, alice, bob, clock):
    await update_user(context, alice, time_zone="Asia/Tokyo")
    await bob.post(f"/users/{alice.id}/views")

    # From 21:00 to 01:00 in Tokyo, on one UTC date.
    clock.advance(hours=4)
    await bob.post(f"/users/{alice.id}/views")

    assert await count_notifications(context) == 2


async def test_own_view_is_not_logged(alice):
    await alice.post(f"/users/{alice.id}/views")

    assert await get_viewer_count(alice) == 0


async def test_count_is_of_distinct_viewers_in_seven_days(alice, bob, carol, clock):
    await carol.post(f"/users/{alice.id}/views")
    for _ in range(2):
        clock.advance(days=4)
        await bob.post(f"/users/{alice.id}/views")

    assert await get_viewer_count(alice) == 1
