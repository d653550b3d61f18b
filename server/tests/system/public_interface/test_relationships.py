from tests.support import create_friendship
from tests.system.public_interface.support import (
    create_place_path,
    list_markers,
)


async def count_markers_by_scope(user, position):
    scopes = ("all", "following", "friends")
    return [len(await list_markers(user, position, scope=scope)) for scope in scopes]


async def test_follow_adds_places_to_the_following_scope_until_removed(alice, bob, position):
    await create_place_path(alice, position)

    assert (await bob.put(f"/users/{alice.id}/follow")).status_code == 204
    assert await count_markers_by_scope(bob, position) == [1, 1, 0]
    assert (await bob.delete(f"/users/{alice.id}/follow")).status_code == 204
    assert await count_markers_by_scope(bob, position) == [1, 0, 0]


async def test_mutual_follow_adds_places_to_the_friends_scope(alice, bob, position):
    await create_place_path(alice, position)

    await create_friendship(alice, bob)

    assert await count_markers_by_scope(bob, position) == [1, 1, 1]


async def test_block_hides_places_until_removed(alice, bob, position):
    await create_place_path(alice, position)

    assert (await bob.put(f"/users/{alice.id}/block")).status_code == 204
    assert await count_markers_by_scope(bob, position) == [0, 0, 0]
    assert (await bob.delete(f"/users/{alice.id}/block")).status_code == 204
    assert await count_markers_by_scope(bob, position) == [1, 0, 0]
