import asyncio

import pytest

from tests.chat_support import block_user
from tests.features.links.support import (
    accept_link,
    create_link,
    create_list,
    create_meetup,
    create_plan,
    create_target_link,
    get_preview,
)
from tests.support import create_friendship, read_error, read_json
from tests.system.database import execute_sql

NOT_FOUND = (404, "not_found")


@pytest.fixture
async def list_link(alice):
    shared_list = await create_list(alice, await alice.create_place())
    return await create_link(alice, "list", shared_list["id"])


@pytest.fixture
async def meetup_link(alice):
    meetup = await create_meetup(alice, await alice.create_place(), audience="invited")
    return await create_link(alice, "meetup", meetup["id"])


async def list_follows(context):
    return await execute_sql(
        context,
        "SELECT a.username || '>' || b.username FROM follows"
        " JOIN users a ON a.id = follower_id JOIN users b ON b.id = followee_id ORDER BY 1",
    )


async def test_acceptance_joins_the_list_once(bob, list_link):
    assert read_json(await get_preview(bob, list_link))["isAccepted"] is False
    assert (await bob.get(f"/lists/{list_link['targetId']}")).status_code == 404

    for _ in range(2):
        assert (await accept_link(bob, list_link)).status_code == 204

    assert read_json(await bob.get(f"/lists/{list_link['targetId']}"))["memberCount"] == 2
    assert read_json(await get_preview(bob, list_link))["isAccepted"] is True


async def test_new_member_is_announced(alice, bob, list_link, open_socket):
    sockets = [await open_socket(user) for user in (alice, bob)]

    await accept_link(bob, list_link)

    for api_socket in sockets:
        assert ("list", list_link["targetId"]) in await api_socket.list_changes()


async def test_removed_member_cannot_return_by_a_link(alice, bob, list_link):
    await accept_link(bob, list_link)

    await alice.delete(f"/lists/{list_link['targetId']}/members/{bob.id}")

    assert read_error(await get_preview(bob, list_link)) == NOT_FOUND
    assert read_error(await accept_link(bob, list_link)) == NOT_FOUND


async def test_member_who_was_added_again_and_left_can_return(alice, bob, list_link):
    path = f"/lists/{list_link['targetId']}/members/{bob.id}"
    await create_friendship(alice, bob)
    for user, method in ((alice, "PUT"), (alice, "DELETE"), (alice, "PUT"), (bob, "DELETE")):
        assert (await user.request(method, path)).is_success

    assert (await accept_link(bob, list_link)).status_code == 204


async def test_concurrent_acceptances_keep_the_member_limit(bob, carol, list_link, monkeypatch):
    monkeypatch.setattr("hereabouts.features.lists.members.MAX_LIST_MEMBER_COUNT", 2)

    responses = await asyncio.gather(accept_link(bob, list_link), accept_link(carol, list_link))

    refusals = [read_error(response) for response in responses if not response.is_success]
    assert refusals == [(409, "list_member_limit_reached")]


async def test_link_ends_when_its_creator_leaves_the_list(client, alice, bob, carol, list_link):
    await accept_link(bob, list_link)

    await alice.delete(f"/lists/{list_link['targetId']}/members/{alice.id}")

    assert read_error(await accept_link(carol, list_link)) == NOT_FOUND
    assert (await client.get(list_link["url"])).status_code == 404


async def test_hosts_link_admits_a_stranger_to_a_closed_meetup(bob, meetup_link):
    assert (await accept_link(bob, meetup_link)).status_code == 204

    assert read_json(await bob.get(f"/meetups/{meetup_link['targetId']}"))["chatId"]


async def test_removed_attendee_cannot_return(alice, bob, meetup_link):
    await accept_link(bob, meetup_link)

    await alice.delete(f"/meetups/{meetup_link['targetId']}/attendees/{bob.id}")

    assert read_error(await accept_link(bob, meetup_link)) == NOT_FOUND


async def test_full_meetup_refuses_and_stays_hidden(bob, meetup_link, monkeypatch):
    monkeypatch.setattr("hereabouts.features.meetups.attendees.MAX_MEETUP_ATTENDEE_COUNT", 1)

    assert read_error(await accept_link(bob, meetup_link)) == (409, "meetup_full")
    assert (await bob.get(f"/meetups/{meetup_link['targetId']}")).status_code == 404


async def test_ended_meetup_refuses(bob, meetup_link, clock):
    clock.advance(days=5)

    assert read_error(await accept_link(bob, meetup_link)) == (409, "meetup_closed")


async def test_guests_link_ends_when_the_meetup_is_no_longer_public(client, alice, bob, carol):
    meetup = await create_meetup(alice, await alice.create_place())
    await bob.put(f"/meetups/{meetup['id']}/attendance")
    link = await create_link(bob, "meetup", meetup["id"])

    read_json(await alice.patch(f"/meetups/{meetup['id']}", json={"audience": "invited"}))

    assert read_error(await accept_link(carol, link)) == NOT_FOUND
    assert (await client.get(link["url"])).status_code == 404


async def test_guests_link_does_not_pass_the_hosts_block(alice, bob, carol):
    meetup = await create_meetup(alice, await bob.create_place())
    link = await create_link(bob, "meetup", meetup["id"])

    await block_user(alice, carol)

    assert read_error(await get_preview(carol, link)) == NOT_FOUND
    assert read_error(await accept_link(carol, link)) == NOT_FOUND


async def test_profile_link_makes_friends(context, alice, bob):
    link = await create_link(alice, "user", alice.id)

    for user in (alice, bob):
        assert (await accept_link(user, link)).status_code == 204

    assert await list_follows(context) == ["alice>bob", "bob>alice"]


async def test_second_acceptance_does_not_undo_an_unfollow(context, alice, bob):
    link = await create_link(alice, "user", alice.id)
    await accept_link(bob, link)
    await alice.delete(f"/users/{bob.id}/follow")

    await accept_link(bob, link)

    assert await list_follows(context) == ["bob>alice"]


async def test_link_to_another_users_profile_makes_no_friends(context, alice, bob, carol):
    link = await create_link(alice, "user", bob.id)

    assert (await accept_link(carol, link)).status_code == 204

    assert await list_follows(context) == []


async def test_plan_link_gives_no_access_to_the_plan(alice, bob):
    plan = await create_plan(alice, bob)

    await accept_link(bob, await create_link(alice, "plan", plan["id"]))

    assert (await bob.get(f"/plans/{plan['id']}")).status_code == 404


@pytest.mark.parametrize("target_type", ["list", "meetup", "user"])
@pytest.mark.parametrize("is_creator_blocker", [False, True])
async def test_block_hides_a_link(alice, bob, carol, target_type, is_creator_blocker):
    place = await carol.create_place()
    link = await create_target_link(alice, target_type, place=place, place_owner=carol)

    await block_user(*((alice, bob) if is_creator_blocker else (bob, alice)))

    assert read_error(await get_preview(bob, link)) == NOT_FOUND
    assert read_error(await accept_link(bob, link)) == NOT_FOUND


async def test_preview_omits_the_places_of_a_blocked_user(alice, bob, carol):
    shared_list = await create_list(alice, await carol.create_place())
    link = await create_link(alice, "list", shared_list["id"])

    await block_user(carol, bob)

    preview = read_json(await get_preview(bob, link))
    assert (preview["places"], preview["placeCount"]) == ([], 0)
