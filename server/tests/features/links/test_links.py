import re

import pytest

from tests.chat_support import block_user
from tests.features.links.support import (
    accept_link,
    change_settings,
    create_link,
    create_list,
    create_meetup,
    create_plan,
    get_preview,
    post_link,
)
from tests.support import read_error, read_json


async def list_links(user, **query):
    return read_json(await user.get("/share-links", params=query))


async def test_link_uses_the_address_of_the_request(alice):
    link = await create_link(alice, "user", alice.id)

    assert re.fullmatch(r"[0-9a-f]{32}", link["token"])
    assert link["url"] == f"http://test/l/{link['token']}"


async def test_link_uses_the_public_url(app, alice):
    change_settings(app, public_url="https://hereabouts.example/")

    link = await create_link(alice, "user", alice.id)

    assert link["url"] == f"https://hereabouts.example/l/{link['token']}"


async def test_user_has_one_link_per_target(alice, bob):
    place = await alice.create_place()

    links = [await create_link(user, "place", place["id"]) for user in (alice, alice, bob)]

    assert links[0] == links[1]
    assert links[0]["token"] != links[2]["token"]


async def test_revocation_ends_every_use(client, alice, bob):
    place = await alice.create_place()
    link = await create_link(alice, "meetup", (await create_meetup(alice, place))["id"])

    assert (await alice.delete(f"/share-links/{link['token']}")).status_code == 204

    for path in ("", "/meetup.ics", f"/photos/{place['photoKey']}"):
        assert (await client.get(link["url"] + path)).status_code == 404
    assert read_error(await get_preview(bob, link)) == (404, "not_found")
    assert read_error(await accept_link(bob, link)) == (404, "not_found")
    assert (await create_link(alice, "meetup", link["targetId"]))["token"] != link["token"]


async def test_only_the_creator_revokes(client, alice, bob):
    link = await create_link(alice, "user", alice.id)

    assert read_error(await bob.delete(f"/share-links/{link['token']}")) == (404, "not_found")
    assert (await client.get(link["url"])).status_code == 200


async def test_private_place_cannot_be_shared(alice, bob):
    place = await alice.create_place(visibility="private")

    assert read_error(await post_link(alice, "place", place["id"])) == (403, "forbidden")
    assert read_error(await post_link(bob, "place", place["id"])) == (404, "not_found")


async def test_only_the_owner_shares_a_list(alice, bob, carol):
    list_id = (await create_list(alice, await alice.create_place()))["id"]
    await accept_link(bob, await create_link(alice, "list", list_id))

    assert read_error(await post_link(bob, "list", list_id)) == (403, "forbidden")
    assert read_error(await post_link(carol, "list", list_id)) == (404, "not_found")


async def test_only_the_host_shares_a_closed_meetup(alice, bob, carol):
    meetup_id = (await create_meetup(alice, await alice.create_place(), audience="invited"))["id"]
    await accept_link(bob, await create_link(alice, "meetup", meetup_id))

    assert read_error(await post_link(bob, "meetup", meetup_id)) == (403, "forbidden")
    assert read_error(await post_link(carol, "meetup", meetup_id)) == (404, "not_found")


async def test_another_users_plan_cannot_be_shared(alice, bob):
    plan = await create_plan(alice, bob)

    assert read_error(await post_link(bob, "plan", plan["id"])) == (404, "not_found")


async def test_links_are_listed_newest_first(alice, bob, clock):
    await create_link(bob, "user", bob.id)
    await create_link(alice, "place", (await bob.create_place())["id"])
    clock.advance(minutes=1)
    await create_link(alice, "list", (await create_list(alice, await bob.create_place()))["id"])

    first_page = await list_links(alice, limit=1)
    second_page = await list_links(alice, limit=1, cursor=first_page["nextCursor"])

    titles = [item["title"] for item in first_page["items"] + second_page["items"]]
    assert titles == ["Florence weekend", "River bridge"]
    assert second_page["nextCursor"] is None


async def test_link_to_a_hidden_target_is_listed_without_its_title(alice, bob):
    await create_link(alice, "place", (await bob.create_place())["id"])

    await block_user(bob, alice)

    assert [item["title"] for item in (await list_links(alice))["items"]] == [None]


async def test_link_is_deleted_with_its_list(alice):
    list_id = (await create_list(alice, await alice.create_place()))["id"]
    await create_link(alice, "list", list_id)

    await alice.delete(f"/lists/{list_id}")

    assert (await list_links(alice))["items"] == []


async def test_revocation_is_announced_to_the_creator(alice, open_socket):
    link = await create_link(alice, "user", alice.id)
    api_socket = await open_socket(alice)

    await alice.delete(f"/share-links/{link['token']}")

    assert ("share_links", alice.id) in await api_socket.list_changes()


@pytest.mark.parametrize("token", ["0" * 32, "%00", "é", "a" * 5_000])
async def test_unknown_token_is_not_found(alice, token):
    assert read_error(await accept_link(alice, {"token": token})) == (404, "not_found")
