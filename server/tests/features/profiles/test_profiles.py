import re

import pytest

from tests.features.social.support import update_user
from tests.support import read_error, read_json


async def upload_avatar(user):
    return await user.upload_photo(purpose="avatar")


async def test_profile_counts_public_places_areas_and_follows(alice, bob):
    await alice.create_place()
    await alice.create_place(visibility="private")
    await bob.put(f"/users/{alice.id}/follow")

    profile = read_json(await bob.get(f"/users/{alice.id}"))

    expected = {"placeCount": 1, "areaCount": 1, "followerCount": 1, "followeeCount": 0}
    assert expected.items() <= profile.items()
    assert profile["ownDetails"] is None


async def test_profile_lists_public_places_newest_first(alice, bob, clock):
    for title, visibility in (("Old", "public"), ("Secret", "private"), ("New", "public")):
        await alice.create_place(title=title, visibility=visibility)
        clock.advance(minutes=1)

    page = read_json(await bob.get(f"/users/{alice.id}/places"))

    assert [place["title"] for place in page["items"]] == ["New", "Old"]


async def test_no_response_about_another_user_holds_private_fields(context, alice, bob, carol):
    place = await carol.create_place()
    await bob.create_place()
    for user in (alice, bob):
        await user.put(f"/places/{place['id']}/love")
    await bob.put(f"/users/{alice.id}/follow")
    await update_user(context, bob, coarse_lat=12.34, coarse_lng=56.78, time_zone="Asia/Tokyo")
    paths = (
        f"/users/{bob.id}",
        "/users?username=bob",
        f"/users/{alice.id}/followers",
        "/me/one-way-followers",
        "/me/similar-users",
        "/me/suggested-users",
    )

    for path in paths:
        text = (await alice.get(path)).text
        assert bob.id in text
        assert not re.search(r"@|email|save|lat|lng|12\.34|Tokyo|premium", text, re.IGNORECASE)


async def test_update_changes_only_the_given_fields(alice):
    photo_key = await upload_avatar(alice)
    await alice.patch("/me", json={"color": "#6a48ee", "photoKey": photo_key})

    account = read_json(await alice.patch("/me", json={"displayName": " Alice\n Łódź "}))

    expected = {"displayName": "Alice Łódź", "color": "#6A48EE", "photoKey": photo_key}
    assert expected.items() <= account.items()


@pytest.mark.parametrize(
    "body", [{"displayName": "\u200b "}, {"displayName": "x" * 51}, {"color": "#FFFFFF"}]
)
async def test_invalid_update_is_refused(alice, body):
    assert read_error(await alice.patch("/me", json=body)) == (422, "invalid_input")


async def test_new_avatar_deletes_the_previous_one(alice, bob):
    old_key, new_key = await upload_avatar(alice), await upload_avatar(alice)

    for photo_key in (old_key, new_key):
        await alice.patch("/me", json={"photoKey": photo_key})

    assert (await alice.get(f"/photos/{old_key}")).status_code == 404
    assert (await bob.get(f"/photos/{new_key}")).status_code == 200


async def test_retried_update_keeps_the_avatar(alice, bob):
    photo_key = await upload_avatar(alice)

    for _ in range(2):
        read_json(await alice.patch("/me", json={"photoKey": photo_key}))

    assert (await bob.get(f"/photos/{photo_key}")).status_code == 200


async def test_null_removes_the_avatar(alice):
    await alice.patch("/me", json={"photoKey": await upload_avatar(alice)})

    assert read_json(await alice.patch("/me", json={"photoKey": None}))["photoKey"] is None


async def test_refused_avatar_leaves_the_current_one(alice, bob):
    photo_key = await upload_avatar(alice)
    await alice.patch("/me", json={"photoKey": photo_key})

    response = await alice.patch("/me", json={"photoKey": await upload_avatar(bob)})

    assert read_error(response) == (422, "photo_unavailable")
    assert (await bob.get(f"/photos/{photo_key}")).status_code == 200
