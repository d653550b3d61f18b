import pytest
from sqlalchemy import select

from hereabouts.models.chats import Chat, ChatMember
from tests.support import create_friendship, list_inbox_entries, read_json, send_request


async def test_deleting_a_place_cancels_its_future_meetup(alice, bob, meetup, meetup_path):
    await bob.put(f"{meetup_path}/attendance")

    await alice.delete(f"/places/{meetup['place']['id']}")

    cancelled = read_json(await bob.get(meetup_path))
    assert (cancelled["status"], cancelled["place"]) == ("cancelled", None)
    assert cancelled["chatId"] == meetup["chatId"]


async def test_deleting_a_place_leaves_an_ended_meetup_ended(alice, meetup, meetup_path, clock):
    clock.advance(days=1)

    await alice.delete(f"/places/{meetup['place']['id']}")

    assert read_json(await alice.get(meetup_path))["status"] == "ended"


async def test_deleted_hosts_meetup_is_cancelled(alice, bob, post_meetup):
    meetup = read_json(await post_meetup(placeId=(await bob.create_place())["id"]))
    await bob.put(f"/meetups/{meetup['id']}/attendance")

    await alice.delete("/me")

    cancelled = read_json(await bob.get(f"/meetups/{meetup['id']}"))
    assert (cancelled["status"], cancelled["host"]) == ("cancelled", None)
    assert cancelled["chatId"] == meetup["chatId"]


async def test_chat_remains_when_the_place_is_deleted_with_the_host(context, alice, bob, meetup):
    await bob.put(f"/meetups/{meetup['id']}/attendance")

    await alice.delete("/me")

    async with context.session_factory() as session:
        assert await session.get(ChatMember, (meetup["chatId"], bob.id))


async def test_chat_with_no_other_member_is_deleted_with_the_host(context, alice, meetup):
    await alice.delete("/me")

    async with context.session_factory() as session:
        assert await session.scalar(select(Chat)) is None


@pytest.fixture
async def invitation_path(alice, bob, post_meetup):
    """Alice is the only attendee, and bob has not answered."""
    await create_friendship(alice, bob)
    meetup = read_json(await post_meetup(audience="invited", inviteeIds=[bob.id]))
    return f"/meetups/{meetup['id']}"


@pytest.mark.parametrize(
    "deleted_paths",
    [["{meetup}", "{meetup}/attendance"], ["{meetup}", "/me"], ["/me"]],
    ids=["cancels_and_leaves", "cancels_and_deletes_account", "deletes_account"],
)
async def test_invitee_keeps_the_cancellation_when_the_only_attendee_goes(
    alice, bob, invitation_path, deleted_paths
):
    for path in deleted_paths:
        await send_request(alice, "DELETE", path.format(meetup=invitation_path))

    [entry] = await list_inbox_entries(bob, "meetup_cancelled")
    assert entry["meetup"]["title"] == "Photo walk"
    assert read_json(await bob.get(invitation_path))["status"] == "cancelled"


@pytest.mark.parametrize("deleted_path", ["{meetup}/attendance", "/me"])
async def test_cancelled_meetup_is_deleted_with_its_last_invitee(
    context, alice, bob, invitation_path, deleted_path
):
    await alice.delete("/me")

    await send_request(bob, "DELETE", deleted_path.format(meetup=invitation_path))

    async with context.session_factory() as session:
        assert await session.scalar(select(Chat)) is None
