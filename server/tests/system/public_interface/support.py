from datetime import UTC, datetime
from uuid import uuid4

from dev.jpeg import create_jpeg
from tests.support import read_json


async def post_photo(user, purpose, content, **fields):
    form = {"id": str(uuid4()), "purpose": purpose, **fields}
    return await user.post("/photos", data=form, files={"file": ("blob", content, "text/plain")})


async def post_capture(user, position, content=None, **fields):
    claim = {**position.model_dump(), "accuracyM": 10, "capturedAt": datetime.now(UTC).isoformat()}
    content = content or create_jpeg(position=position)
    return await post_photo(user, "public", content, **claim | fields)


async def post_place(user, position, visibility="public", title="Bench"):
    if visibility == "public":
        upload = await post_capture(user, position)
    else:
        upload = await post_photo(user, "private", create_jpeg())
    body = {"id": str(uuid4()), "title": title, "category": "cafe", "visibility": visibility}
    body |= {**position.model_dump(), "photoKey": read_json(upload)["photoKey"]}
    return await user.post("/places", json=body)


async def create_place_path(user, position, **options):
    return f"/places/{read_json(await post_place(user, position, **options))['id']}"


async def list_markers(user, position, **filters):
    bounds = {"west": position.lng - 0.01, "east": position.lng + 0.01, "zoom": 14}
    bounds |= {"south": position.lat - 0.01, "north": position.lat + 0.01}
    return read_json(await user.get("/places", params=bounds | filters))["markers"]
