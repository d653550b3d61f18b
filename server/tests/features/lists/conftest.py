import pytest

from tests.support import create_friendship, read_json


@pytest.fixture
async def list_path(alice, bob, clock):
    """The path of a list that alice owns and in which bob is a member."""
    shared_list = read_json(await alice.post("/lists", json={"name": "Saturday dinner"}))
    path = f"/lists/{shared_list['id']}"
    await create_friendship(alice, bob)
    clock.advance(minutes=1)
    (await alice.put(f"{path}/members/{bob.id}")).raise_for_status()
    clock.advance(minutes=1)
    return path
