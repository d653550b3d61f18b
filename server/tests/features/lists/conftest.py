import pytest

from hereabouts.models.social import Follow
from tests.support import read_json


@pytest.fixture
def create_friendship(context, clock):
    async def insert_follows(first, second):
        async with context.session_factory.begin() as session:
            session.add_all(
                Follow(follower_id=follower.id, followee_id=followee.id, created_at=clock.time)
                for follower, followee in [(first, second), (second, first)]
            )

    return insert_follows


@pytest.fixture
async def list_path(alice, bob, create_friendship, clock):
    """The path of a list that alice owns and in which bob is a member."""
    shared_list = read_json(await alice.post("/lists", json={"name": "Saturday dinner"}))
    path = f"/lists/{shared_list['id']}"
    await create_friendship(alice, bob)
    clock.advance(minutes=1)
    (await alice.put(f"{path}/members/{bob.id}")).raise_for_status()
    clock.advance(minutes=1)
    return path
