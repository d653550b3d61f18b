"""Each limit of docs/api.md, at the limit and one past it. The numbers repeat that page's."""

import hashlib
import io
import json
from uuid import uuid4

import httpx
import pytest
from PIL import Image

from dev.jpeg import create_jpeg
from hereabouts.core import limits
from hereabouts.features.auth.codes import hash_network
from hereabouts.queries.rate_limits import consume_rate_limit
from tests.chat_support import open_accepted_chat, post_message
from tests.support import ApiUser, read_error, read_json, send_request
from tests.system.operations import OPERATIONS
from tests.system.scenario import build_receipt

MIB = 1024 * 1024
# One code point, two UTF-16 units, four UTF-8 bytes.
WIDE_CHARACTER = "🌄"


def build_text(length):
    return f" {WIDE_CHARACTER * length} "


def build_email(length):
    return f"{'a' * 64}@{'b' * 63}.{'c' * 63}.".ljust(length - 4, "d") + ".com"


def build_hashes(count):
    return [hashlib.sha256(str(index).encode()).hexdigest() for index in range(count)]


@pytest.fixture
async def ids(alice, bob):
    place = await alice.create_place()
    values = {"place_id": place["id"], "new_id": str(uuid4())}
    shared_list = read_json(await OPERATIONS["create_list"].send_request(alice, values))
    meetup = read_json(await OPERATIONS["create_meetup"].send_request(alice, values))
    return values | {
        "list_id": shared_list["id"],
        "meetup_id": meetup["id"],
        "chat_id": await open_accepted_chat(alice, bob),
        "new_photo_key": await alice.upload_photo(),
        "new_avatar_key": await alice.upload_photo(purpose="avatar"),
    }


@pytest.mark.parametrize(
    ("operation_id", "field", "limit", "build_value"),
    [
        ("set_username", "username", 20, lambda length: "a" * length),
        ("update_profile", "displayName", 50, build_text),
        ("request_code", "email", 254, build_email),
        ("create_place", "title", 60, build_text),
        ("update_place", "title", 60, build_text),
        ("create_place", "note", 280, build_text),
        ("create_note", "text", 280, build_text),
        ("create_list", "name", 80, build_text),
        ("rename_list", "name", 80, build_text),
        ("create_meetup", "title", 80, build_text),
        ("update_meetup", "title", 80, build_text),
        ("create_song", "title", 200, build_text),
        ("create_song", "artist", 200, build_text),
        ("create_song", "previewUrl", 2_048, lambda n: "https://example.com/".ljust(n, "a")),
        ("ask_assistant", "text", 500, build_text),
        ("list_search_matches", "text", 500, build_text),
        ("search_cities", "text", 500, build_text),
        ("search_users", "username", 500, build_text),
        ("create_report", "comment", 500, build_text),
        ("create_message", "text", 4_000, build_text),
        ("match_contacts", "emailHashes", 5_000, build_hashes),
        ("list_notifications", "limit", 100, int),
    ],
)
async def test_field_limit(alice, bob, ids, operation_id, field, limit, build_value):
    operation = OPERATIONS[operation_id]
    # Users cannot report their own content.
    user = bob if operation_id == "create_report" else alice
    body = operation.build_body(ids)
    if operation_id == "create_message":
        del body["placeId"]

    async def send_value(size):
        value, path = {field: build_value(size)}, operation.path.format(**ids)
        if body is None:
            return await user.get(path, params=(operation.build_query(ids) or {}) | value)
        return await user.request(operation.method, path, json=body | value)

    assert read_error(await send_value(limit + 1)) == (422, "invalid_input")
    response = await send_value(limit)
    assert response.is_success, response.text


async def test_minimum_username_length(alice):
    responses = [await alice.put("/me/username", json={"username": x}) for x in ("abc", "ab")]

    assert [response.status_code for response in responses] == [200, 422]


@pytest.mark.usefixtures("context")
async def test_receipt_length(alice):
    async def post_receipt(length):
        body = {"store": "apple", "signedData": "a" * length}
        return await alice.post("/purchases/verify", json=body)

    assert read_error(await post_receipt(32 * 1024)) == (422, "receipt_invalid")
    assert read_error(await post_receipt(32 * 1024 + 1)) == (422, "invalid_input")


@pytest.mark.parametrize("is_chunked", [False, True])
async def test_json_body_size(alice, is_chunked):
    async def put_body(size):
        body = b'{"username": "ada"}'.ljust(size)

        async def stream_body():
            yield body

        content = stream_body() if is_chunked else body
        headers = {"Content-Type": "application/json"}
        return await alice.put("/me/username", content=content, headers=headers)

    assert (await put_body(MIB)).status_code == 200
    assert read_error(await put_body(MIB + 1)) == (413, "body_too_large")


async def test_photo_size(alice):
    async def post_file(size):
        return await alice.post_photo(create_jpeg().ljust(size, b"\0"), purpose="private")

    assert (await post_file(32 * MIB)).status_code == 201
    assert read_error(await post_file(32 * MIB + 1)) == (413, "body_too_large")


async def test_photo_pixel_count(alice):
    async def post_image(height):
        file = io.BytesIO()
        Image.new("L", (21_000, height)).save(file, "JPEG")
        return await alice.post_photo(file.getvalue(), purpose="private")

    assert (await post_image(10_000)).status_code == 201
    assert read_error(await post_image(10_001)) == (422, "photo_too_large")


async def test_socket_frame_size(alice, open_socket):
    api_socket = await open_socket(alice)
    frame = json.dumps({"type": "ping"}).ljust(64 * 1024)

    await api_socket.send(frame)
    assert await api_socket.receive_event() == {"type": "pong"}
    await api_socket.send(f"{frame} ")
    assert await api_socket.wait_for_close_code() == 1009


NETWORK_HASH = hash_network("ada@example.com", "127.0.0.1")


async def request_code(user, email="ada@example.com"):
    user.clock.advance(seconds=30)
    return await user.post("/auth/code", json={"email": email})


async def post_wrong_code(user):
    return await user.post("/auth/verify", json={"email": "ada@example.com", "code": "wrong"})


async def assert_rate_limit(context, send, *, limit, subject, max_count, window_s, status=None):
    """Leaves one hit of `max_count`; the first request takes it and the second is refused."""
    clock = context.gateways.clock
    start_time = clock.get_time()
    async with context.session_factory.begin() as session:
        await consume_rate_limit(
            session, limit, subject=subject, now=start_time, amount=max_count - 1
        )

    accepted, refused = await send(), await send()

    assert accepted.status_code == status if status else accepted.is_success, accepted.text
    assert read_error(refused) == (429, "rate_limited")
    clock.advance(seconds=int(refused.headers["Retry-After"]))
    assert (clock.get_time() - start_time).total_seconds() == window_s
    assert (await send()).status_code != 429


@pytest.mark.parametrize(
    ("limit", "max_count", "window_s", "send"),
    [
        (limits.WRITES_PER_USER, 120, 60, lambda user: user.patch("/me", json={})),
        (limits.UPLOADS_PER_USER, 120, 3_600, lambda user: user.post_photo()),
        (limits.PUBLIC_PLACES_PER_USER, 100, 86_400, ApiUser.post_place),
        (limits.EXPORTS_PER_USER, 5, 3_600, lambda user: user.get("/me/export")),
        (
            *(limits.CONTACT_HASHES_PER_USER, 20_000, 86_400),
            lambda user: user.post("/contacts/match", json={"emailHashes": build_hashes(1)}),
        ),
        (
            *(limits.RECEIPTS_PER_USER, 30, 3_600),
            lambda user: user.post("/purchases/verify", json=build_receipt(user)),
        ),
    ],
    ids=lambda value: getattr(value, "name", ""),
)
async def test_user_rate_limit(context, alice, limit, max_count, window_s, send):
    stated = {"limit": limit, "max_count": max_count, "window_s": window_s}

    await assert_rate_limit(context, lambda: send(alice), subject=alice.id, **stated)


async def test_message_rate_limit(context, alice, bob):
    chat_id = await open_accepted_chat(alice, bob)
    stated = {"limit": limits.MESSAGES_PER_USER, "max_count": 120, "window_s": 60}

    await assert_rate_limit(
        context, lambda: post_message(alice, chat_id, text="Hi"), subject=alice.id, **stated
    )


async def test_code_rate_limit_per_email(context, alice):
    stated = {"limit": limits.CODE_REQUESTS_PER_EMAIL, "max_count": 20, "window_s": 3_600}

    await assert_rate_limit(
        context, lambda: request_code(alice), subject="ada@example.com", **stated
    )


async def test_code_rate_limit_per_email_and_network(context, alice):
    limit = limits.CODE_REQUESTS_PER_EMAIL_AND_NETWORK
    stated = {"limit": limit, "max_count": 5, "window_s": 3_600}

    await assert_rate_limit(context, lambda: request_code(alice), subject=NETWORK_HASH, **stated)


async def test_code_rate_limit_per_address(context, alice):
    stated = {"limit": limits.CODE_REQUESTS_PER_ADDRESS, "max_count": 100, "window_s": 3_600}

    await assert_rate_limit(
        context,
        lambda: request_code(alice, f"{uuid4()}@example.com"),
        subject="127.0.0.1",
        **stated,
    )


async def test_code_resend_interval(client, clock):
    body = {"email": "ada@example.com"}
    await send_request(client, "POST", "/auth/code", **body)

    clock.advance(seconds=29)
    assert read_error(await client.post("/auth/code", json=body)) == (429, "rate_limited")
    clock.advance(seconds=1)
    await send_request(client, "POST", "/auth/code", **body)


@pytest.mark.parametrize(
    ("limit", "subject", "max_count"),
    [
        (limits.CODE_FAILURES_PER_EMAIL_AND_NETWORK, NETWORK_HASH, 20),
        (limits.CODE_FAILURES_PER_EMAIL, "ada@example.com", 49),
    ],
    ids=["network", "email"],
)
async def test_wrong_code_rate_limit(context, alice, limit, subject, max_count):
    await request_code(alice)
    stated = {"limit": limit, "subject": subject, "max_count": max_count, "window_s": 86_400}

    await assert_rate_limit(context, lambda: post_wrong_code(alice), status=401, **stated)


@pytest.mark.parametrize(
    ("exhausted_network", "host", "expected_status"),
    [
        ("2001:db8::/64", "2001:db8::1234", 429),
        ("2001:db8::/64", "2001:db8:0:1::1", 204),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("192.0.2.1", "::ffff:192.0.2.2", 204),
        ("192.0.2.1", "unknown", 204),
    ],
)
async def test_addresses_share_a_limit_by_network(
    app, context, clock, exhausted_network, host, expected_status
):
    async with context.session_factory.begin() as session:
        limit = limits.CODE_REQUESTS_PER_ADDRESS
        await consume_rate_limit(
            session, limit, subject=exhausted_network, now=clock.time, amount=limit.max_count
        )
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app, client=(host, 0)))

    response = await client.post("http://test/auth/code", json={"email": "ada@example.com"})

    assert response.status_code == expected_status
