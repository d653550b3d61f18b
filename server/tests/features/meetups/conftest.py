import pytest

from tests.support import FLORENCE, read_json


@pytest.fixture
def post_meetup(alice):
    """Posts a meetup that alice hosts at a new place, from 18:00 on the clock's first day."""

    async def post(*, position=FLORENCE, **fields):
        place = await alice.create_place(position=position)
        body = {"placeId": place["id"], "title": "Photo walk", "startsAt": "2027-01-13T17:00:00Z"}
        return await alice.post("/meetups", json=body | fields)

    return post


@pytest.fixture
async def meetup(post_meetup):
    return read_json(await post_meetup())


@pytest.fixture
def meetup_path(meetup):
    return f"/meetups/{meetup['id']}"
