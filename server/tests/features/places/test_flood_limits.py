import asyncio

import pytest
from PIL import Image

from dev.jpeg import create_jpeg
from tests.features.checkins.support import post_checkin
from tests.support import FLORENCE, offset_position, read_error, read_json

IMAGE = Image.new("RGB", (48, 64), "teal")
ALREADY_PUBLISHED = (409, "photo_already_published")
LIMIT_REACHED = (409, "nearby_place_limit_reached")


async def upload_same_pixels(user, position=FLORENCE):
    file = create_jpeg(IMAGE, position=position, captured_at=user.clock.get_time())
    return await user.upload_photo(file, position=position)


async def get_remaining_count(user, position=FLORENCE):
    response = await user.get("/places/allowance", params=position.model_dump())
    return read_json(response)["remainingCount"]


@pytest.mark.parametrize("is_same_user", [True, False])
async def test_photo_with_other_metadata_is_not_published_again(alice, bob, clock, is_same_user):
    await alice.create_place(photoKey=await upload_same_pixels(alice))
    clock.advance(days=1)
    user, position = alice if is_same_user else bob, offset_position(north_m=5_000)

    response = await user.post_place(
        position=position, photoKey=await upload_same_pixels(user, position)
    )

    assert read_error(response) == ALREADY_PUBLISHED


async def test_photo_of_a_place_is_refused_for_a_checkin(alice, bob):
    place = await alice.create_place(photoKey=await upload_same_pixels(alice))

    response = await post_checkin(bob, place, photoKey=await upload_same_pixels(bob))

    assert read_error(response) == ALREADY_PUBLISHED


async def test_unattached_and_private_copies_are_not_publications(alice):
    await upload_same_pixels(alice)
    await alice.create_place(visibility="private", photoKey=await upload_same_pixels(alice))

    assert (await alice.post_place(photoKey=await upload_same_pixels(alice))).status_code == 201


async def test_concurrent_copies_are_published_once(alice, bob):
    bodies = {
        user: await user.build_place_body(
            position=position, photoKey=await upload_same_pixels(user, position)
        )
        for user, position in ((alice, FLORENCE), (bob, offset_position(north_m=5_000)))
    }

    responses = await asyncio.gather(
        *(user.post("/places", json=body) for user, body in bodies.items())
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_fourth_public_place_within_25_m_is_refused(alice):
    for _ in range(3):
        await alice.create_place()

    refusal = await alice.post_place(position=offset_position(north_m=24))
    creation = await alice.post_place(position=offset_position(north_m=26))

    assert (read_error(refusal), creation.status_code) == (LIMIT_REACHED, 201)


async def test_allowance_counts_own_public_places_that_exist(alice, bob):
    await bob.create_place()
    await alice.create_place(visibility="private")
    await alice.delete(f"/places/{(await alice.create_place())['id']}")
    await alice.create_place()

    assert await get_remaining_count(alice) == 2


async def test_retry_and_private_place_pass_at_the_limit(alice):
    for _ in range(3):
        body = await alice.build_place_body()
        await alice.post("/places", json=body)

    assert await get_remaining_count(alice) == 0
    assert (await alice.post("/places", json=body)).status_code == 201
    assert (await alice.post_place(visibility="private")).status_code == 201


async def test_concurrent_places_stay_within_the_limit(alice):
    bodies = [await alice.build_place_body() for _ in range(5)]

    responses = await asyncio.gather(*(alice.post("/places", json=body) for body in bodies))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 2
