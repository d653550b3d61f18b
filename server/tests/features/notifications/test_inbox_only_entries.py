from tests.support import create_friendship, list_inbox_entries, read_json
from tests.system.database import execute_sql


async def test_new_follower_shows_whether_followed_back(alice, bob):
    await bob.put(f"/users/{alice.id}/follow")
    [entry] = await list_inbox_entries(alice, "new_follower")
    await alice.put(f"/users/{bob.id}/follow")
    [followed_entry] = await list_inbox_entries(alice, "new_follower")

    assert (entry["actor"]["id"], entry["isActorFollowed"]) == (bob.id, False)
    assert followed_entry["isActorFollowed"]


async def test_unfollowing_removes_the_entry(alice, bob):
    await bob.put(f"/users/{alice.id}/follow")

    await bob.delete(f"/users/{alice.id}/follow")

    assert await list_inbox_entries(alice, "new_follower") == []
    assert read_json(await alice.get("/notifications/status")) == {"hasUnread": False}


async def test_repeated_follow_is_not_unread_again(alice, bob, clock):
    await bob.put(f"/users/{alice.id}/follow")
    await alice.put("/notifications/read", json={"until": clock.get_time().isoformat()})

    await bob.delete(f"/users/{alice.id}/follow")
    await bob.put(f"/users/{alice.id}/follow")

    assert [entry["isRead"] for entry in await list_inbox_entries(alice, "new_follower")] == [True]


async def test_list_entry_lasts_as_long_as_the_membership(alice, bob):
    await create_friendship(alice, bob)
    shared_list = read_json(await alice.post("/lists", json={"name": "Weekend"}))
    member_path = f"/lists/{shared_list['id']}/members/{bob.id}"

    await alice.put(member_path)
    [entry] = await list_inbox_entries(bob, "added_to_list")
    await alice.delete(member_path)

    assert entry["sharedList"] == {"id": shared_list["id"], "name": "Weekend"}
    assert await list_inbox_entries(bob, "added_to_list") == []


async def test_entry_has_no_push_and_no_preference(context, alice, bob):
    await bob.put(f"/users/{alice.id}/follow")

    assert await execute_sql(context, "SELECT push_due_at FROM notifications") == [None]
    assert len(read_json(await alice.get("/me/notification-preferences"))) == 6
