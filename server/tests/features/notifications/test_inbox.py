import pytest

from hereabouts.features.notes.schemas import ReactionEmoji
from tests.features.notifications.support import insert_block, notify_user, set_preference
from tests.support import list_inbox_entries, read_json


async def has_unread(user):
    return read_json(await user.get("/notifications/status"))["hasUnread"]


async def test_pages_list_own_entries_newest_first(context, clock, alice, bob):
    for type_name in ["trending", "weekend", "profile_view"]:
        clock.advance(minutes=1)
        await notify_user(context, alice, type_name)
    await notify_user(context, bob, "area_taken")

    first = read_json(await alice.get("/notifications?limit=2"))
    second = read_json(await alice.get("/notifications", params={"cursor": first["nextCursor"]}))

    types = [entry["type"] for entry in first["items"] + second["items"]]
    assert types == ["profile_view", "weekend", "trending"]


async def test_area_taken_names_the_new_owner_the_place_and_the_city(alice, bob):
    await alice.create_place()
    await bob.create_place()
    place = await bob.create_place()

    [entry] = await list_inbox_entries(alice)

    assert (entry["actor"]["username"], entry["place"]["id"]) == ("bob", place["id"])
    assert (entry["areaId"], entry["areaCityName"]) == (place["areaId"], "Florence")


async def test_area_taken_by_a_blocked_user_is_anonymous(context, alice, bob):
    for user in [alice, bob, bob]:
        await user.create_place()

    await insert_block(context, alice, bob)

    [entry] = await list_inbox_entries(alice)
    assert (entry["actor"], entry["place"], entry["areaCityName"]) == (None, None, "Florence")


@pytest.mark.parametrize("type_name", ["saved_your_place", "profile_view"])
async def test_anonymous_entry_reveals_no_actor_even_after_a_block(context, alice, bob, type_name):
    await notify_user(context, alice, type_name, actor=bob, key=bob.id)
    response_text = (await alice.get("/notifications")).text

    await insert_block(context, alice, bob)

    assert type_name in response_text
    assert bob.id not in response_text
    assert (await alice.get("/notifications")).text == response_text


async def test_reaction_of_a_blocked_user_is_hidden(context, alice, bob):
    await notify_user(context, alice, "note_reaction", actor=bob)

    await insert_block(context, bob, alice)

    assert await list_inbox_entries(alice) == []
    assert not await has_unread(alice)


async def test_entry_of_a_deleted_place_is_hidden(context, alice, bob):
    place = await bob.create_place()
    await notify_user(context, alice, "trending", place=place)

    await bob.delete(f"/places/{place['id']}")

    assert await list_inbox_entries(alice) == []


async def test_repeated_key_and_own_action_add_nothing(context, alice, bob):
    await notify_user(context, alice, "profile_view", actor=bob, key="same")
    await notify_user(context, alice, "profile_view", actor=bob, key="same")
    await notify_user(context, alice, "profile_view", actor=alice)

    assert len(await list_inbox_entries(alice)) == 1


async def test_marking_read_skips_newer_entries_and_other_users(context, clock, alice, bob):
    await notify_user(context, alice, "trending")
    await notify_user(context, bob, "trending")
    [displayed_entry] = await list_inbox_entries(alice)
    clock.advance(seconds=1)
    await notify_user(context, alice, "weekend")

    await alice.put("/notifications/read", json={"until": displayed_entry["createdAt"]})

    assert [entry["isRead"] for entry in await list_inbox_entries(alice)] == [False, True]
    assert await has_unread(bob)


async def test_disabled_type_is_not_written_until_enabled_again(context, alice):
    await set_preference(alice, "profile_view", is_enabled=False)
    await notify_user(context, alice, "profile_view")
    await set_preference(alice, "profile_view", is_enabled=True)
    await notify_user(context, alice, "profile_view")

    assert len(await list_inbox_entries(alice)) == 1


async def test_preferences_start_enabled_and_change_one_at_a_time(alice):
    await set_preference(alice, "weekend", is_enabled=False)

    preferences = read_json(await alice.get("/me/notification-preferences"))

    assert len(preferences) == 6
    assert [item["type"] for item in preferences if not item["isEnabled"]] == ["weekend"]


async def test_save_reaction_and_profile_view_each_notify_once(alice, bob):
    place = await alice.create_place(note="Come at sunset")
    [note] = read_json(await bob.get(f"/places/{place['id']}/notes"))["items"]

    for _ in range(2):
        await bob.put(f"/places/{place['id']}/save")
        await bob.delete(f"/places/{place['id']}/save")
        await bob.put(f"/notes/{note['id']}/reaction", json={"emoji": ReactionEmoji.HEART})
        await bob.post(f"/users/{alice.id}/views")

    types = sorted(entry["type"] for entry in await list_inbox_entries(alice))
    assert types == ["note_reaction", "profile_view", "saved_your_place"]
