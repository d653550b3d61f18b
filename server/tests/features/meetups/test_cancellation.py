from sqlalchemy import select

from hereabouts.models.chats import Chat, ChatMember
from tests.support import read_json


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
