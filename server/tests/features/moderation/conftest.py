from typing import NamedTuple
from uuid import uuid4

import pytest

from tests.features.checkins.support import disclose_checkins
from tests.support import FLORENCE, read_json


class Target(NamedTuple):
    id: str
    list_path: str


@pytest.fixture
async def targets(alice, bob, carol, context):
    """By target type, the id of something of Bob's that Alice can see."""
    place = await bob.create_place(title="Bob's bridge")
    path = f"/places/{(await carol.create_place())['id']}"
    note = read_json(await bob.post(f"{path}/notes", json={"text": "Rude note"}))
    song = read_json(await bob.post(f"{path}/songs", json={"title": "Rude song", "artist": "X"}))
    photo_key = await bob.upload_photo()
    checkin = {"source": "live", "accuracyM": 5, "photoKey": photo_key, **FLORENCE.model_dump()}
    read_json(await bob.post(f"{path}/checkins", json=checkin))
    await disclose_checkins(context)
    chat = read_json(await bob.post("/chats", json={"userId": alice.id}))
    messages_path = f"/chats/{chat['id']}/messages"
    message_body = {"clientMessageId": str(uuid4()), "text": "Rude message"}
    message = read_json(await bob.post(messages_path, json=message_body))
    meetup_body = {
        "placeId": place["id"],
        "title": "Rude meetup",
        "startsAt": "2027-02-01T12:00:00Z",
    }
    meetup = read_json(await bob.post("/meetups", json=meetup_body))
    return {
        "meetup": Target(meetup["id"], f"/meetups/{meetup['id']}"),
        "user": Target(bob.id, "/users?username=bob"),
        "place": Target(place["id"], f"/users/{bob.id}/places"),
        "photo": Target(photo_key, f"{path}/visitor-photos"),
        "note": Target(note["id"], f"{path}/notes"),
        "song": Target(song["id"], f"{path}/songs"),
        "message": Target(message["id"], messages_path),
    }
