"""The names that outside clients rely on, against `hereabouts serve`, with no optional field."""

import io
import itertools
from contextlib import AsyncExitStack
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
from PIL import Image

from dev.database import add_database_suffix, create_database
from dev.jpeg import create_jpeg
from hereabouts.core.schemas import Position
from tests.smtp import run_smtp_server
from tests.support import FLORENCE, create_friendship, offset_position, read_error, read_json
from tests.system.processes import (
    EXECUTABLE,
    build_environment,
    create_client,
    run_command,
    run_server,
    sign_in,
)

# The tests share one database, so each works in an area of its own.
area_indexes = itertools.count(1)


@pytest.fixture(scope="module")
async def create_user(settings, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    database_url = add_database_suffix(settings.database_url, "interface")
    await create_database(database_url, is_recreated=True)
    async with AsyncExitStack() as stack:
        smtp_server = stack.enter_context(run_smtp_server())
        environment = build_environment(settings, smtp_port=smtp_server.port)
        environment["DATABASE_URL"] = database_url
        await run_command(EXECUTABLE, "migrate", env=environment, cwd=directory)
        _, base_url = await stack.enter_async_context(run_server(environment, directory=directory))

        async def create_signed_in_client(name):
            client = await stack.enter_async_context(create_client(base_url))
            client.id = await sign_in(client, smtp_server, f"{name}.{uuid4().hex}@example.com")
            return client

        yield create_signed_in_client


@pytest.fixture
def position():
    return offset_position(north_m=5_000 * next(area_indexes))


async def post_photo(user, purpose, content, **fields):
    form = {"id": str(uuid4()), "purpose": purpose, **fields}
    return await user.post("/photos", data=form, files={"file": ("blob", content, "text/plain")})


async def post_capture(user, position, content=None, **fields):
    claim = {**position.model_dump(), "accuracyM": 10, "capturedAt": datetime.now(UTC).isoformat()}
    content = content or create_jpeg(position=position)
    return await post_photo(user, "public", content, **claim | fields)


async def post_place(user, position, visibility="public", title="Bench"):
    if visibility == "public":
        upload = await post_capture(user, position)
    else:
        upload = await post_photo(user, "private", create_jpeg())
    body = {"id": str(uuid4()), "title": title, "category": "cafe", "visibility": visibility}
    body |= {**position.model_dump(), "photoKey": read_json(upload)["photoKey"]}
    return await user.post("/places", json=body)


async def create_place_path(user, position, **options):
    return f"/places/{read_json(await post_place(user, position, **options))['id']}"


async def list_markers(user, position, **filters):
    bounds = {"west": position.lng - 0.01, "east": position.lng + 0.01, "zoom": 14}
    bounds |= {"south": position.lat - 0.01, "north": position.lat + 0.01}
    return read_json(await user.get("/places", params=bounds | filters))["markers"]


async def test_sign_in_returns_a_user_id(alice):
    assert UUID(alice.id)


async def test_health_answers_head(alice):
    assert (await alice.head("/health")).status_code == 204


async def test_taken_username_is_a_problem_response(alice, bob):
    assert (await alice.put("/me/username", json={"username": "ada"})).is_success

    response = await bob.put("/me/username", json={"username": "ada"})

    assert read_error(response) == (409, "username_taken")
    assert response.headers["content-type"] == "application/problem+json"


async def test_account_deletion_revokes_the_token(alice):
    assert (await alice.delete("/me")).status_code == 204

    assert (await alice.get("/notifications")).status_code == 401


async def test_capture_without_exif_position_is_refused(alice, position):
    response = await post_capture(alice, position, create_jpeg())

    assert read_error(response) == (422, "photo_location_missing")


async def test_capture_with_distant_exif_position_is_refused(alice, position):
    content = create_jpeg(position=offset_position(position, north_m=60))

    response = await post_capture(alice, position, content)

    assert read_error(response) == (422, "photo_distance_exceeded")


async def test_expired_capture_is_refused(alice, position):
    captured_at = datetime.now(UTC) - timedelta(minutes=6)

    response = await post_capture(alice, position, capturedAt=captured_at.isoformat())

    assert read_error(response) == (422, "photo_capture_expired")


async def test_inaccurate_capture_is_refused(alice, position):
    response = await post_capture(alice, position, accuracyM=51)

    assert read_error(response) == (422, "location_inaccurate")


async def test_file_that_is_no_image_is_refused(alice, position):
    assert read_error(await post_capture(alice, position, b"text")) == (422, "photo_unreadable")


async def test_photo_is_served_in_three_jpeg_sizes(alice):
    content = create_jpeg(Image.new("RGB", (2_000, 1_000)))
    path = f"/photos/{read_json(await post_photo(alice, 'avatar', content))['photoKey']}"

    responses = [
        await alice.get(path + query)
        for query in ("?size=small", "?size=medium", "?size=large", "")
    ]

    images = [Image.open(io.BytesIO(response.content)) for response in responses]
    assert {image.format for image in images} == {"JPEG"}
    assert images[0].width < images[1].width < images[2].width == images[3].width


async def test_place_detail_has_the_documented_fields(alice, bob, position):
    path = await create_place_path(alice, position)

    assert {"id", "photoKey", "areaId", "cityName"} <= read_json(await bob.get(path)).keys()


async def test_marker_has_the_place_id_count_and_position(alice, bob, position):
    place = read_json(await post_place(alice, position))

    [marker] = await list_markers(bob, position)

    assert (marker["placeId"], marker["placeCount"]) == (place["id"], 1)
    assert (marker["lat"], marker["lng"]) == pytest.approx((position.lat, position.lng))


async def test_markers_are_filtered_by_category(alice, bob, position):
    await create_place_path(alice, position)

    assert len(await list_markers(bob, position, category="cafe")) == 1
    assert await list_markers(bob, position, category="food") == []


async def test_deleted_place_is_not_found(alice, position):
    path = await create_place_path(alice, position)

    assert (await alice.delete(path)).is_success

    assert (await alice.get(path)).status_code == 404


async def test_blank_title_is_refused(alice, position):
    assert (await post_place(alice, position, title=" ")).status_code == 422


async def test_private_place_is_visible_only_to_its_owner(alice, bob, position):
    path = await create_place_path(alice, position, visibility="private")

    assert [(await user.get(path)).status_code for user in (alice, bob)] == [200, 404]


async def test_eleventh_save_is_refused_until_one_is_removed(alice, bob, position):
    *paths, last_path = [
        await create_place_path(alice, offset_position(position, east_m=30 * index))
        for index in range(11)
    ]
    for path in paths:
        assert (await bob.put(f"{path}/save")).is_success

    assert read_error(await bob.put(f"{last_path}/save")) == (402, "save_limit_reached")
    assert (await bob.delete(f"{paths[0]}/save")).is_success
    assert (await bob.put(f"{last_path}/save")).is_success


async def test_love_can_be_added_and_removed(alice, bob, position):
    path = await create_place_path(alice, position)

    assert (await bob.put(f"{path}/love")).is_success
    assert (await bob.delete(f"{path}/love")).is_success


async def post_live_checkin(user, place_path, position):
    body = {"source": "live", "accuracyM": 10, **position.model_dump()}
    return await user.post(f"{place_path}/checkins", json=body)


async def post_gallery_checkin(user, place_path, **exif):
    photo_key = read_json(await post_photo(user, "private", create_jpeg(**exif)))["photoKey"]
    body = {"source": "gallery", "photoKey": photo_key}
    return await user.post(f"{place_path}/checkins", json=body)


async def test_live_checkin_is_limited_to_200_m(alice, bob, position):
    path = await create_place_path(alice, position)

    refusal = await post_live_checkin(bob, path, offset_position(position, north_m=201))
    creation = await post_live_checkin(bob, path, offset_position(position, north_m=200))

    assert read_error(refusal) == (422, "checkin_distance_exceeded")
    assert creation.is_success


async def test_second_live_checkin_of_a_day_is_refused(alice, bob, position):
    path = await create_place_path(alice, position)
    read_json(await post_live_checkin(bob, path, position))

    response = await post_live_checkin(bob, path, position)

    assert read_error(response) == (409, "checkin_limit_reached")


async def test_gallery_checkin_accepts_a_dated_photo_of_the_place(alice, bob, position):
    path = await create_place_path(alice, position)

    response = await post_gallery_checkin(
        bob, path, position=position, captured_at=datetime.now(UTC)
    )

    assert response.is_success


@pytest.mark.parametrize(
    ("distance_m", "age_days", "code"),
    [
        (None, None, "photo_location_missing"),
        (210, None, "photo_distance_exceeded"),
        (0, None, "photo_date_missing"),
        (0, 367, "photo_age_exceeded"),
    ],
)
async def test_gallery_checkin_refuses_invalid_exif(
    alice, bob, position, distance_m, age_days, code
):
    path = await create_place_path(alice, position)
    exif = {}
    if distance_m is not None:
        exif["position"] = offset_position(position, north_m=distance_m)
    if age_days is not None:
        exif["captured_at"] = datetime.now(UTC) - timedelta(days=age_days)

    assert read_error(await post_gallery_checkin(bob, path, **exif)) == (422, code)


async def test_fourth_song_is_refused(alice, position):
    path = f"{await create_place_path(alice, position)}/songs"

    responses = [await alice.post(path, json={"title": x, "artist": "Mina"}) for x in "abcd"]

    assert all(response.is_success for response in responses[:3])
    assert read_error(responses[3]) == (409, "song_limit_reached")


async def test_area_has_its_owner_and_required_place_count(alice, bob, position):
    place = read_json(await post_place(alice, position))

    area = read_json(await bob.get(f"/areas/{place['areaId']}"))

    assert (area["owner"]["id"], area["requiredPlaceCount"]) == (alice.id, 2)


async def test_area_without_places_has_no_owner(alice, bob, position):
    place = read_json(await post_place(alice, position))
    await alice.delete(f"/places/{place['id']}")

    area = read_json(await bob.get(f"/areas/{place['areaId']}"))

    assert (area["owner"], area["requiredPlaceCount"]) == (None, 1)


async def test_previous_area_owner_is_notified(alice, bob, position):
    for user in (alice, bob, bob):
        await create_place_path(user, position)

    page = read_json(await alice.get("/notifications"))

    assert ([item["type"] for item in page["items"]], page["nextCursor"]) == (["area_taken"], None)


async def test_nearest_city_has_a_name_and_a_time_zone(alice):
    city = read_json(await alice.get("/cities/nearest", params=FLORENCE.model_dump()))

    assert (city["name"], city["timeZone"]) == ("Florence", "Europe/Rome")


async def count_markers_by_scope(user, position):
    scopes = ("all", "following", "friends")
    return [len(await list_markers(user, position, scope=scope)) for scope in scopes]


async def test_follow_adds_places_to_the_following_scope_until_removed(alice, bob, position):
    await create_place_path(alice, position)

    assert (await bob.put(f"/users/{alice.id}/follow")).status_code == 204
    assert await count_markers_by_scope(bob, position) == [1, 1, 0]
    assert (await bob.delete(f"/users/{alice.id}/follow")).status_code == 204
    assert await count_markers_by_scope(bob, position) == [1, 0, 0]


async def test_mutual_follow_adds_places_to_the_friends_scope(alice, bob, position):
    await create_place_path(alice, position)

    await create_friendship(alice, bob)

    assert await count_markers_by_scope(bob, position) == [1, 1, 1]


async def test_block_hides_places_until_removed(alice, bob, position):
    await create_place_path(alice, position)

    assert (await bob.put(f"/users/{alice.id}/block")).status_code == 204
    assert await count_markers_by_scope(bob, position) == [0, 0, 0]
    assert (await bob.delete(f"/users/{alice.id}/block")).status_code == 204
    assert await count_markers_by_scope(bob, position) == [1, 0, 0]


async def test_created_meetup_is_listed_nearby(alice, bob, position):
    place = read_json(await post_place(alice, position))
    starts_at = (datetime.now(UTC) + timedelta(days=1)).isoformat()
    body = {"placeId": place["id"], "title": "Walk", "startsAt": starts_at}

    meetup = read_json(await alice.post("/meetups", json=body))

    page = read_json(await bob.get("/meetups", params=position.model_dump()))
    assert ([item["id"] for item in page["items"]], page["nextCursor"]) == ([meetup["id"]], None)


async def post_assistant_request(user, text, position):
    body = {"text": text, **position.model_dump()}
    return read_json(await user.post("/assistant/search", json=body))


async def test_assistant_reports_its_interpretation(alice):
    answer = await post_assistant_request(alice, "cafes, no food", FLORENCE)

    expected = {"kind": "places", "dayCount": None, "city": None, "scope": "all"}
    expected |= {"categories": ["cafe"], "excludedCategories": ["food"]}
    assert {name: answer["interpretation"][name] for name in expected} == expected


async def test_assistant_answers_with_places(alice, bob):
    madrid = Position(lat=40.4168, lng=-3.7038)
    place = read_json(await post_place(alice, madrid))

    answer = await post_assistant_request(bob, "cafes, no food", madrid)

    assert ([item["id"] for item in answer["places"]], answer["plan"]) == ([place["id"]], None)


async def test_assistant_answers_a_number_of_days_with_a_plan(alice, bob):
    lisbon = Position(lat=38.7223, lng=-9.1393)
    await create_place_path(alice, lisbon)

    answer = await post_assistant_request(bob, "2 days in Lisbon", lisbon)

    interpretation = answer["interpretation"]
    assert (interpretation["kind"], interpretation["dayCount"]) == ("plan", 2)
    assert interpretation["city"]["name"] == "Lisbon"
    assert answer["plan"] is not None
