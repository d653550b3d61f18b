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
from tests.support import FLORENCE, offset_position, read_error, read_json
from tests.trust.processes import (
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


async def test_account(alice, bob):
    assert UUID(alice.id)
    assert (await alice.head("/health")).status_code == 204
    assert (await alice.put("/me/username", json={"username": "ada"})).is_success
    response = await bob.put("/me/username", json={"username": "ada"})
    assert read_error(response) == (409, "username_taken")
    assert response.headers["content-type"] == "application/problem+json"
    assert (await alice.delete("/me")).status_code == 204
    assert (await alice.get("/notifications")).status_code == 401


async def test_photo_refusals(alice, position):
    stale_time = (datetime.now(UTC) - timedelta(minutes=6)).isoformat()
    distant_jpeg = create_jpeg(position=offset_position(position, north_m=60))

    for code, options in {
        "photo_location_missing": {"content": create_jpeg()},
        "photo_distance_exceeded": {"content": distant_jpeg},
        "photo_capture_expired": {"capturedAt": stale_time},
        "location_inaccurate": {"accuracyM": 51},
        "photo_unreadable": {"content": b"text"},
    }.items():
        assert read_error(await post_capture(alice, position, **options)) == (422, code)


async def test_photo_sizes(alice):
    content = create_jpeg(Image.new("RGB", (2_000, 1_000)))
    path = f"/photos/{read_json(await post_photo(alice, 'avatar', content))['photoKey']}"

    responses = [
        await alice.get(path + query)
        for query in ("?size=small", "?size=medium", "?size=large", "")
    ]

    images = [Image.open(io.BytesIO(response.content)) for response in responses]
    assert {image.format for image in images} == {"JPEG"}
    assert images[0].width < images[1].width < images[2].width == images[3].width


async def test_place_and_its_marker(alice, bob, position):
    place = read_json(await post_place(alice, position))
    path = f"/places/{place['id']}"

    assert {"id", "photoKey", "areaId", "cityName"} <= read_json(await bob.get(path)).keys()
    [marker] = await list_markers(bob, position, category="cafe", scope="all")
    assert (marker["placeId"], marker["placeCount"]) == (place["id"], 1)
    assert (marker["lat"], marker["lng"]) == pytest.approx((position.lat, position.lng))
    assert await list_markers(bob, position, category="food") == []
    assert (await alice.delete(path)).is_success
    assert (await alice.get(path)).status_code == 404
    assert (await post_place(alice, position, title=" ")).status_code == 422


async def test_private_place(alice, bob, position):
    path = await create_place_path(alice, position, visibility="private")

    assert [(await user.get(path)).status_code for user in (alice, bob)] == [200, 404]


async def test_saves_and_loves(alice, bob, position):
    *paths, last_path = [
        await create_place_path(alice, offset_position(position, east_m=30 * index))
        for index in range(11)
    ]

    for path in paths:
        assert (await bob.put(f"{path}/save")).is_success
    assert read_error(await bob.put(f"{last_path}/save")) == (402, "save_limit_reached")
    assert (await bob.delete(f"{paths[0]}/save")).is_success
    assert (await bob.put(f"{last_path}/save")).is_success
    assert (await bob.put(f"{last_path}/love")).is_success
    assert (await bob.delete(f"{last_path}/love")).is_success


async def test_live_checkin(alice, bob, position):
    path = f"{await create_place_path(alice, position)}/checkins"

    async def post_checkin(distance_m):
        fix = offset_position(position, north_m=distance_m).model_dump()
        return await bob.post(path, json={"source": "live", "accuracyM": 10, **fix})

    assert read_error(await post_checkin(201)) == (422, "checkin_distance_exceeded")
    assert (await post_checkin(200)).is_success
    assert read_error(await post_checkin(0)) == (409, "checkin_limit_reached")


async def test_gallery_checkin(alice, bob, position):
    path = f"{await create_place_path(alice, position)}/checkins"
    now = datetime.now(UTC)

    async def post_checkin(**exif):
        photo_key = read_json(await post_photo(bob, "private", create_jpeg(**exif)))["photoKey"]
        return await bob.post(path, json={"source": "gallery", "photoKey": photo_key})

    for code, exif in {
        "photo_location_missing": {},
        "photo_distance_exceeded": {"position": offset_position(position, north_m=210)},
        "photo_date_missing": {"position": position},
        "photo_age_exceeded": {"position": position, "captured_at": now - timedelta(days=367)},
    }.items():
        assert read_error(await post_checkin(**exif)) == (422, code)
    assert (await post_checkin(position=position, captured_at=now)).is_success


async def test_songs(alice, position):
    path = f"{await create_place_path(alice, position)}/songs"

    responses = [await alice.post(path, json={"title": x, "artist": "Mina"}) for x in "abcd"]

    assert all(response.is_success for response in responses[:3])
    assert read_error(responses[3]) == (409, "song_limit_reached")


async def test_area_and_its_notification(alice, bob, position):
    place = read_json(await post_place(alice, position))
    area_path = f"/areas/{place['areaId']}"
    area = read_json(await bob.get(area_path))
    assert (area["owner"]["id"], area["requiredPlaceCount"]) == (alice.id, 2)

    paths = [await create_place_path(bob, position) for _ in range(2)]

    page = read_json(await alice.get("/notifications"))
    assert ([item["type"] for item in page["items"]], page["nextCursor"]) == (["area_taken"], None)
    await alice.delete(f"/places/{place['id']}")
    for path in paths:
        await bob.delete(path)
    area = read_json(await bob.get(area_path))
    assert (area["owner"], area["requiredPlaceCount"]) == (None, 1)


async def test_nearest_city(alice):
    city = read_json(await alice.get("/cities/nearest", params=FLORENCE.model_dump()))

    assert (city["name"], city["timeZone"]) == ("Florence", "Europe/Rome")


async def test_follow_and_block(alice, bob, position):
    await create_place_path(alice, position)

    async def count_markers(method, relation, *, user=bob, target=alice):
        assert (await user.request(method, f"/users/{target.id}/{relation}")).status_code == 204
        scopes = ("all", "following", "friends")
        return [len(await list_markers(bob, position, scope=scope)) for scope in scopes]

    assert await count_markers("PUT", "follow") == [1, 1, 0]
    assert await count_markers("PUT", "follow", user=alice, target=bob) == [1, 1, 1]
    assert await count_markers("DELETE", "follow") == [1, 0, 0]
    assert await count_markers("PUT", "block") == [0, 0, 0]
    assert await count_markers("DELETE", "block") == [1, 0, 0]


async def test_meetups(alice, bob, position):
    place = read_json(await post_place(alice, position))
    starts_at = (datetime.now(UTC) + timedelta(days=1)).isoformat()
    body = {"placeId": place["id"], "title": "Walk", "startsAt": starts_at}

    meetup = read_json(await alice.post("/meetups", json=body))

    page = read_json(await bob.get("/meetups", params=position.model_dump()))
    assert ([item["id"] for item in page["items"]], page["nextCursor"]) == ([meetup["id"]], None)


async def test_assistant(alice, bob):
    lisbon = Position(lat=38.7223, lng=-9.1393)
    place = read_json(await post_place(alice, lisbon))

    async def ask_assistant(text):
        body = {"text": text, **lisbon.model_dump()}
        return read_json(await bob.post("/assistant/search", json=body))

    answer = await ask_assistant("cafes, no food")
    expected = {"kind": "places", "dayCount": None, "city": None, "scope": "all"}
    expected |= {"categories": ["cafe"], "excludedCategories": ["food"]}
    assert {name: answer["interpretation"][name] for name in expected} == expected
    assert ([item["id"] for item in answer["places"]], answer["plan"]) == ([place["id"]], None)
    answer = await ask_assistant("2 days in Lisbon")
    interpretation = answer["interpretation"]
    assert (interpretation["kind"], interpretation["dayCount"]) == ("plan", 2)
    assert interpretation["city"]["name"] == "Lisbon"
    assert answer["plan"] is not None
