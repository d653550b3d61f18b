from uuid import UUID

from sqlalchemy import select

from dev.jpeg import create_jpeg
from hereabouts.models.areas import RankingKind, RankingScore
from tests.features.checkins.support import post_checkin, post_gallery_checkin
from tests.support import FLORENCE, START_TIME


async def get_photo_checkin_count(context, user):
    async with context.session_factory() as session:
        return await session.scalar(
            select(RankingScore.score).where(
                RankingScore.kind == RankingKind.PLACES, RankingScore.user_id == UUID(user.id)
            )
        )


async def test_photos_of_both_sources_count_toward_the_places_badge(alice, bob, context):
    place = await alice.create_place()

    await post_checkin(bob, place, photoKey=await bob.upload_photo())
    await post_gallery_checkin(bob, place, create_jpeg(position=FLORENCE, captured_at=START_TIME))

    assert await get_photo_checkin_count(context, bob) == 2


async def test_deleted_photo_stops_counting(alice, bob, context):
    place = await alice.create_place()
    photo_key = await bob.upload_photo()
    await post_checkin(bob, place, photoKey=photo_key)

    await bob.delete(f"/places/{place['id']}/visitor-photos/{photo_key}")

    assert await get_photo_checkin_count(context, bob) == 0
