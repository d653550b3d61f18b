from uuid import UUID

from sqlalchemy import update

from hereabouts.models.users import User
from tests.support import read_json


async def list_usernames(user, path, **params):
    body = read_json(await user.get(path, params=params))
    return [item["username"] for item in (body["items"] if "items" in body else body)]


async def list_marker_place_ids(user, **filters):
    viewport = {"west": 11.24, "south": 43.76, "east": 11.27, "north": 43.78, "zoom": 16}
    body = read_json(await user.get("/places", params=viewport | filters))
    return {marker["placeId"] for marker in body["markers"]}


async def update_user(context, user, **values):
    async with context.session_factory.begin() as session:
        await session.execute(update(User).where(User.id == UUID(user.id)).values(**values))
