from hereabouts.core.schemas import Position
from hereabouts.scheduler import run_all_jobs
from tests.support import offset_position, read_json


async def post_checkin(user, place, *, north_m=0, **fields):
    position = offset_position(Position.model_validate(place), north_m=north_m)
    body = {"source": "live", "accuracyM": 10, **position.model_dump(), **fields}
    return await user.post(f"/places/{place['id']}/checkins", json=body)


async def post_gallery_checkin(user, place, file, *, purpose="private"):
    photo_key = await user.upload_photo(file, purpose=purpose)
    body = {"source": "gallery", "photoKey": photo_key}
    return await user.post(f"/places/{place['id']}/checkins", json=body)


async def get_detail(user, place):
    return (await user.get(f"/places/{place['id']}")).json()


async def create_photo_checkin(user, place, **fields):
    photo_key = await user.upload_photo(position=Position.model_validate(place))
    return read_json(await post_checkin(user, place, photoKey=photo_key, **fields))


async def list_visitor_photos(user, place):
    return read_json(await user.get(f"/places/{place['id']}/visitor-photos"))["items"]


async def get_photo_checkin_count(viewer, user):
    return read_json(await viewer.get(f"/users/{user.id}/badges"))["photoCheckinCount"]


async def disclose_checkins(context):
    """Ends the 2 hours in which check-ins are withheld from other users."""
    context.gateways.clock.advance(hours=2)
    await run_all_jobs(context)
