import pytest

from tests.features.links.support import accept_link, create_link
from tests.upgrade.release import IDS


@pytest.mark.parametrize(
    ("target_type", "name"),
    [("place", "alice_place"), ("list", "alice_list"), ("meetup", "alice_meetup")],
)
async def test_stored_record_has_a_page_with_its_photo(alice, target_type, name):
    link = await create_link(alice, target_type, IDS[name])

    page = await alice.get(link["url"])
    photo = await alice.get(f"{link['url']}/photos/{IDS['alice_place_photo']}")

    assert link["title"] in page.text
    assert photo.headers["content-type"] == "image/jpeg"


async def test_stored_user_joins_a_stored_list_by_link(alice, get_user):
    dave = get_user("dave")
    assert (await dave.get(f"/lists/{IDS['alice_list']}")).status_code == 404

    await accept_link(dave, await create_link(alice, "list", IDS["alice_list"]))

    assert (await dave.get(f"/lists/{IDS['alice_list']}")).status_code == 200
