from hereabouts.core.schemas import Position
from tests.support import offset_position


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
