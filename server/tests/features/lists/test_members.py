from uuid import UUID

from sqlalchemy import delete, select

from hereabouts.features.lists.members import transfer_owned_lists
from hereabouts.models.lists import SharedList
from hereabouts.models.users import User
from tests.support import create_friendship, read_error, read_json


async def delete_user(context, user):
    async with context.session_factory.begin() as session:
        await transfer_owned_lists(session, owner_id=UUID(user.id))
        await session.execute(delete(User).where(User.id == user.id))


async def test_one_way_follow_is_not_enough_to_be_added(alice, carol, list_path):
    await alice.put(f"/users/{carol.id}/follow")

    response = await alice.put(f"{list_path}/members/{carol.id}")

    assert read_error(response) == (422, "friend_required")


async def test_candidates_are_friends_outside_the_list(alice, carol, list_path):
    await create_friendship(alice, carol)

    page = read_json(await alice.get(f"{list_path}/candidates"))

    assert [user["username"] for user in page["items"]] == ["carol"]


async def test_member_cannot_add_or_remove_others(alice, bob, carol, list_path):
    await create_friendship(bob, carol)

    assert read_error(await bob.put(f"{list_path}/members/{carol.id}")) == (403, "forbidden")
    assert read_error(await bob.delete(f"{list_path}/members/{alice.id}")) == (403, "forbidden")


async def test_member_limit(alice, carol, list_path, monkeypatch):
    monkeypatch.setattr("hereabouts.features.lists.members.MAX_LIST_MEMBER_COUNT", 2)
    await create_friendship(alice, carol)

    response = await alice.put(f"{list_path}/members/{carol.id}")

    assert read_error(response) == (409, "list_member_limit_reached")


async def test_removed_member_loses_access(alice, bob, list_path):
    await alice.delete(f"{list_path}/members/{bob.id}")

    assert (await bob.get(list_path)).status_code == 404


async def test_member_whom_the_owner_blocks_loses_access(alice, bob, list_path):
    await alice.put(f"/users/{bob.id}/block")

    assert (await bob.get(list_path)).status_code == 404
    assert read_json(await alice.get(list_path))["memberCount"] == 1


async def test_owner_who_leaves_transfers_the_list(alice, bob, list_path):
    await alice.delete(f"{list_path}/members/{alice.id}")

    detail = read_json(await bob.get(list_path))
    assert (detail["ownerId"], detail["memberCount"]) == (bob.id, 1)


async def test_deleted_owners_list_passes_to_the_oldest_member(
    context, alice, bob, carol, list_path
):
    await create_friendship(alice, carol)
    await alice.put(f"{list_path}/members/{carol.id}")
    await alice.put(f"{list_path}/places/{(await bob.create_place())['id']}")

    await delete_user(context, alice)

    assert read_json(await carol.get(list_path))["ownerId"] == bob.id
    [entry] = read_json(await carol.get(f"{list_path}/places"))["items"]
    assert entry["addedBy"] is None


async def test_list_with_no_successor_is_deleted(context, alice, bob, list_path):
    await alice.put(f"/users/{bob.id}/block")

    async with context.session_factory.begin() as session:
        await transfer_owned_lists(session, owner_id=UUID(alice.id))

        assert await session.scalar(select(SharedList)) is None
