import pytest

from tests.features.social.support import list_marker_place_ids
from tests.support import offset_position, read_json


@pytest.fixture
async def place_ids(alice, bob, carol, create_user):
    """Bob is Alice's friend, she follows Carol, and Dave only follows her."""
    dave = await create_user("dave")
    for follower, followee in ((alice, bob), (bob, alice), (alice, carol), (dave, alice)):
        await follower.put(f"/users/{followee.id}/follow")
    return {
        user.username: (await user.create_place(position=offset_position(east_m=300 * index)))["id"]
        for index, user in enumerate((bob, carol, dave))
    }


@pytest.mark.parametrize(
    ("scope", "expected_owners"),
    [("all", ["bob", "carol", "dave"]), ("following", ["bob", "carol"]), ("friends", ["bob"])],
)
async def test_scope_limits_the_markers(alice, place_ids, scope, expected_owners):
    expected_ids = {place_ids[username] for username in expected_owners}

    assert await list_marker_place_ids(alice, scope=scope) == expected_ids


async def test_only_followed_owners_get_a_ring_in_their_color(alice, carol, place_ids):
    await carol.patch("/me", json={"color": "#0B7A7C"})
    viewport = {"west": 11.24, "south": 43.76, "east": 11.27, "north": 43.78, "zoom": 16}

    markers = read_json(await alice.get("/places", params=viewport))["markers"]

    ring_colors = {marker["placeId"]: marker["ringColor"] for marker in markers}
    assert ring_colors[place_ids["carol"]] == "#0B7A7C"
    assert ring_colors[place_ids["dave"]] is None
