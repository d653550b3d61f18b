from uuid import UUID, uuid4

import pytest

from hereabouts.core.errors import NotFoundError
from hereabouts.features.meetups.attendees import join_meetup_as_invitee
from tests.chat_support import block_user
from tests.support import create_friendship, list_inbox_entries, read_error, read_json


@pytest.fixture
async def list_id(alice, bob, carol):
    """Bob's list. Its members alice and carol are not friends."""
    shared_list = read_json(await bob.post("/lists", json={"name": "Weekend"}))
    for member in (alice, carol):
        await create_friendship(bob, member)
        await bob.put(f"/lists/{shared_list['id']}/members/{member.id}")
    return shared_list["id"]


@pytest.fixture
async def meetup(post_meetup, list_id):
    return read_json(await post_meetup(listId=list_id))


async def list_answers(host, meetup_path):
    items = read_json(await host.get(f"{meetup_path}/invitations"))["items"]
    return {item["username"]: item["isDeclined"] for item in items}


async def test_list_meetup_is_invited_only_and_invites_the_members(carol, meetup, list_id):
    [shown] = read_json(await carol.get(f"/lists/{list_id}/meetups"))["items"]
    [entry] = await list_inbox_entries(carol, "meetup_invitation")

    assert (shown["audience"], shown["invitationStatus"]) == ("invited", "pending")
    assert (entry["actor"]["username"], entry["meetup"]["id"]) == ("alice", meetup["id"])


async def test_member_who_is_not_invited_cannot_tell(bob, carol, post_meetup, list_id, open_socket):
    api_socket = await open_socket(carol)

    await post_meetup(listId=list_id, inviteeIds=[bob.id])

    assert read_json(await carol.get(f"/lists/{list_id}/meetups"))["items"] == []
    assert await api_socket.list_changes() == []


async def test_member_in_a_block_with_the_host_is_not_invited(alice, carol, post_meetup, list_id):
    await block_user(carol, alice)

    meetup = read_json(await post_meetup(listId=list_id))

    assert await list_answers(alice, f"/meetups/{meetup['id']}") == {"bob": False}


async def test_host_sees_the_answers(alice, bob, carol, meetup_path):
    accepted = read_json(await bob.put(f"{meetup_path}/attendance"))
    await carol.delete(f"{meetup_path}/attendance")

    assert accepted["invitationStatus"] == "accepted"
    assert await list_answers(alice, meetup_path) == {"carol": True}
    assert read_error(await bob.get(f"{meetup_path}/invitations")) == (404, "not_found")


async def test_invitee_who_declined_can_still_join(carol, meetup_path):
    await carol.delete(f"{meetup_path}/attendance")

    assert (await carol.put(f"{meetup_path}/attendance")).is_success


async def test_withdrawal_ends_access(alice, carol, meetup, meetup_path, open_socket):
    api_socket = await open_socket(carol)

    await alice.delete(f"{meetup_path}/invitations/{carol.id}")

    assert ("meetup", meetup["id"]) in await api_socket.list_changes()
    assert (await carol.get(meetup_path)).status_code == 404
    assert await list_inbox_entries(carol, "meetup_invitation") == []


async def test_stranger_cannot_be_invited(alice, create_user, meetup_path):
    body = {"userIds": [(await create_user("dave")).id]}

    response = await alice.post(f"{meetup_path}/invitations", json=body)

    assert read_error(response) == (409, "meetup_invitee_unavailable")


async def test_foreign_list_is_not_found(bob, post_meetup):
    shared_list = read_json(await bob.post("/lists", json={"name": "Mine"}))

    assert read_error(await post_meetup(listId=shared_list["id"])) == (404, "not_found")


async def test_retry_stores_the_edited_invitees(alice, bob, carol, post_meetup, list_id):
    fields = {"id": str(uuid4()), "listId": list_id}
    await post_meetup(**fields, inviteeIds=[bob.id])

    await post_meetup(**fields, inviteeIds=[carol.id])

    assert await list_answers(alice, f"/meetups/{fields['id']}") == {"carol": False}


async def test_repeated_edits_renew_one_entry(alice, bob, carol, meetup_path, clock):
    await carol.delete(f"{meetup_path}/attendance")
    await alice.patch(meetup_path, json={"durationMin": 60})
    await bob.put("/notifications/read", json={"until": clock.get_time().isoformat()})

    await alice.patch(meetup_path, json={"title": "Dinner"})

    [entry] = await list_inbox_entries(bob, "meetup_changed")
    assert (entry["meetup"]["title"], entry["isRead"]) == ("Dinner", False)
    assert await list_inbox_entries(carol, "meetup_changed") == []


async def test_cancellation_replaces_the_invitation(alice, bob, meetup_path):
    await alice.delete(meetup_path)

    [entry] = await list_inbox_entries(bob, "meetup_cancelled")
    assert entry["meetup"]["title"] == "Photo walk"
    assert await list_inbox_entries(bob, "meetup_invitation") == []


async def test_verified_invitee_joins_but_not_after_a_removal(
    context, clock, alice, create_user, meetup, meetup_path
):
    dave = await create_user("dave")

    async def join():
        async with context.session_factory.begin() as session:
            await join_meetup_as_invitee(
                session, viewer_id=UUID(dave.id), meetup_id=UUID(meetup["id"]), now=clock.get_time()
            )

    await join()
    assert read_json(await dave.get(meetup_path))["chatId"] == meetup["chatId"]
    await alice.delete(f"{meetup_path}/attendees/{dave.id}")
    with pytest.raises(NotFoundError):
        await join()
