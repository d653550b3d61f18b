import asyncio
from uuid import uuid4

import pytest

from tests.chat_support import send_texts
from tests.support import list_inbox_entries, read_json


async def get_area_owner(user, place):
    owner = read_json(await user.get(f"/areas/{place['areaId']}"))["owner"]
    return owner and owner["id"]


@pytest.mark.parametrize("content_type", ["place", "photo", "note", "song", "message", "meetup"])
async def test_hiding_is_reversible(alice, targets, run_command, content_type):
    target = targets[content_type]

    await run_command("hide", content_type, target.id, "--reason", "Spam")
    hidden_text = (await alice.get(target.list_path)).text
    await run_command("restore", content_type, target.id)

    assert target.id not in hidden_text
    assert target.id in (await alice.get(target.list_path)).text


async def test_hidden_place_scores_nothing_until_restored(alice, bob, run_command):
    place = await bob.create_place()

    await run_command("hide", "place", place["id"], "--reason", "Spam")
    assert await get_area_owner(alice, place) is None

    await run_command("restore", "place", place["id"])
    assert await get_area_owner(alice, place) == bob.id


async def test_hiding_a_places_photo_hides_the_place_with_the_reason(alice, bob, run_command):
    place = await bob.create_place()

    await run_command("hide", "photo", place["photoKey"], "--reason", "Shows a private home")

    assert (await alice.get(f"/places/{place['id']}")).status_code == 404
    own_view = read_json(await bob.get(f"/places/{place['id']}"))
    assert own_view["hiddenReason"] == "Shows a private home"


async def test_hidden_avatar_leaves_the_profile_until_restored(alice, bob, run_command):
    photo_key = await bob.upload_photo(purpose="avatar")
    await bob.patch("/me", json={"photoKey": photo_key})

    await run_command("hide", "photo", photo_key, "--reason", "Explicit")
    own_profile = read_json(await bob.get(f"/users/{bob.id}"))
    assert own_profile["photoKey"] is None
    assert own_profile["ownDetails"]["photoHiddenReason"] == "Explicit"
    assert (await alice.get(f"/photos/{photo_key}")).status_code == 404

    await run_command("restore", "photo", photo_key)
    assert read_json(await alice.get(f"/users/{bob.id}"))["photoKey"] == photo_key


async def test_deleted_place_cannot_be_restored(bob, run_command):
    place = await bob.create_place()
    await bob.delete(f"/places/{place['id']}")

    result = await run_command("restore", "place", place["id"])

    assert result.exit_code == 1
    assert f"No place has the id {place['id']}." in result.output


async def test_blank_reason_is_refused(run_command):
    assert (await run_command("hide", "note", str(uuid4()), "--reason", " ")).exit_code == 2


async def test_hidden_visitor_photo_leaves_the_places_ranking(alice, bob, targets, run_command):
    assert bob.id in (await alice.get("/rankings/places")).text

    await run_command("hide", "photo", targets["photo"].id, "--reason", "Explicit")

    assert bob.id not in (await alice.get("/rankings/places")).text


@pytest.mark.parametrize("content_type", ["place", "photo", "note", "song", "message", "meetup"])
async def test_author_is_notified_until_the_content_is_restored(
    bob, targets, run_command, content_type
):
    await run_command("hide", content_type, targets[content_type].id, "--reason", "Rude")
    [entry] = await list_inbox_entries(bob, "content_hidden")
    await run_command("restore", content_type, targets[content_type].id)

    content = entry["hiddenContent"]
    assert (content["contentType"], content["reason"]) == (content_type, "Rude")
    assert await list_inbox_entries(bob, "content_hidden") == []


@pytest.mark.parametrize("content_type", ["photo", "note", "song", "message", "meetup"])
async def test_author_sees_hidden_content_marked(bob, targets, run_command, content_type):
    target = targets[content_type]

    await run_command("hide", content_type, target.id, "--reason", "Rude")

    assert '"hiddenReason":"Rude"' in (await bob.get(target.list_path)).text


async def test_replay_gives_a_hidden_message_to_its_sender_only(
    alice, bob, targets, run_command, open_socket
):
    chat_id = targets["message"].list_path.split("/")[2]
    await run_command("hide", "message", targets["message"].id, "--reason", "Rude")
    await send_texts(alice, chat_id, "Reply")
    sockets = [await open_socket(user) for user in (alice, bob)]

    await asyncio.gather(*(item.join_chat(chat_id, since=0) for item in sockets))

    assert await sockets[0].receive_texts(1) == ["Reply"]
    assert await sockets[1].receive_texts(2) == ["Rude message", "Reply"]


async def test_hiding_a_place_cancels_its_meetups_with_notice(alice, targets, run_command):
    meetup_path = targets["meetup"].list_path
    await alice.put(f"{meetup_path}/attendance")

    await run_command("hide", "place", targets["place"].id, "--reason", "Unsafe")

    meetup = read_json(await alice.get(meetup_path))
    assert (meetup["status"], meetup["location"]) == ("cancelled", None)
    [entry] = await list_inbox_entries(alice, "meetup_cancelled")
    assert entry["meetup"]["title"] == "Rude meetup"


async def test_hidden_meetup_is_reported_as_cancelled_without_its_title(
    alice, targets, run_command
):
    await alice.put(f"{targets['meetup'].list_path}/attendance")

    await run_command("hide", "meetup", targets["meetup"].id, "--reason", "Rude")

    assert len(await list_inbox_entries(alice, "meetup_cancelled")) == 1
    for path in ("/notifications", "/chats"):
        assert "Rude meetup" not in (await alice.get(path)).text


async def test_hidden_lists_content_and_suspensions(targets, run_command):
    await run_command("hide", "note", targets["note"].id, "--reason", "Insult")
    await run_command("suspend", "bob")

    lines = (await run_command("hidden")).output.splitlines()

    assert lines[0] == f"note {targets['note'].id} by @bob: 'Rude note', for 'Insult'"
    assert lines[1].startswith(f"user {targets['user'].id} @bob: suspended at")
    assert lines[2] == "2 hidden item(s)."
