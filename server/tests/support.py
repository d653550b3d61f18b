import asyncio
import math
import socket
from datetime import UTC, datetime, timedelta
from itertools import product
from uuid import uuid4

import httpx
from sqlalchemy import text

from dev.factories import create_onboarded_user
from dev.jpeg import create_jpeg
from hereabouts.core.geo import METERS_PER_DEGREE
from hereabouts.core.schemas import Position
from hereabouts.features.auth.sessions import create_session_token

# A Wednesday, 13:00 in Florence.
START_TIME = datetime(2027, 1, 13, 12, tzinfo=UTC)
FLORENCE = Position(lat=43.7696, lng=11.2558)
GRID_OFFSETS_M = sorted(product(range(-90, 91, 30), repeat=2), key=lambda pair: math.hypot(*pair))


class FrozenClock:
    def __init__(self, time):
        self.time = time

    def get_time(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


def offset_position(position=FLORENCE, *, north_m=0, east_m=0):
    lng_scale = METERS_PER_DEGREE * math.cos(math.radians(position.lat))
    return Position(
        lat=position.lat + north_m / METERS_PER_DEGREE, lng=position.lng + east_m / lng_scale
    )


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


async def wait_until(check_condition, timeout_s=120):
    async with asyncio.timeout(timeout_s):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(0.05)


async def has_lock_waiter(session):
    return await session.scalar(
        text("SELECT true FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    )


def read_error(response):
    return response.status_code, response.json()["code"]


def read_json(response):
    assert response.is_success, response.text
    return response.json()


class ApiUser(httpx.AsyncClient):
    """An HTTP client that is signed in as one user."""

    @classmethod
    async def create(cls, app, username):
        context = app.state.context
        now = context.gateways.clock.get_time()
        async with context.session_factory.begin() as session:
            user = await create_onboarded_user(session, username=username, now=now)
            token = await create_session_token(
                session, user=user, jwt_secret=context.settings.jwt_secret, now=now
            )
        client = cls(
            transport=httpx.ASGITransport(app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {token}"},
        )
        client.id, client.username, client.token = str(user.id), username, token
        client.clock, client.session_factory = context.gateways.clock, context.session_factory
        return client

    async def post_photo(self, file=None, *, position=FLORENCE, purpose="public", **fields):
        """Posts a valid capture at `position`. `file` and `fields` override its parts."""
        now = self.clock.get_time()
        form = {"id": uuid4(), "purpose": purpose, "accuracyM": 8, "capturedAt": now}
        form |= {**position.model_dump(), **fields}
        content = create_jpeg(position=position, captured_at=now) if file is None else file
        return await self.post(
            "/photos",
            data={name: str(value) for name, value in form.items() if value is not None},
            files={"file": ("photo.jpg", content, "image/jpeg")},
        )

    async def upload_photo(self, file=None, **options):
        return read_json(await self.post_photo(file, **options))["photoKey"]

    async def build_place_body(self, *, position=FLORENCE, visibility="public", **fields):
        return {
            "id": str(uuid4()),
            "title": "River bridge",
            "category": "viewpoint",
            "visibility": visibility,
            "photoKey": await self.upload_photo(position=position, purpose=visibility),
            **position.model_dump(),
            **fields,
        }

    async def post_place(self, **options):
        return await self.post("/places", json=await self.build_place_body(**options))

    async def find_free_position(self, position):
        """`position`, or the nearest point of a 30 m grid where the user may add a public place."""
        for north_m, east_m in GRID_OFFSETS_M:
            candidate = offset_position(position, north_m=north_m, east_m=east_m)
            allowance = await self.get("/places/allowance", params=candidate.model_dump())
            if read_json(allowance)["remainingCount"]:
                return candidate
        raise AssertionError(f"No grid point near {position} has an allowance")

    async def create_place(self, *, position=FLORENCE, **options):
        """A user's fourth public place at one `position` is moved by `find_free_position`."""
        response = await self.post_place(position=position, **options)
        if response.status_code == 409 and read_error(response)[1] == "nearby_place_limit_reached":
            position = await self.find_free_position(position)
            response = await self.post_place(position=position, **options)
        return read_json(response)


async def send_request(user, method, path, **body):
    """Asserts success, and returns the JSON body or None."""
    response = await user.request(method, path, json=body or None)
    assert response.is_success, f"{method} {path}: {response.text}"
    return response.json() if response.content else None


async def create_friendship(user, other):
    for follower, followee in ((user, other), (other, user)):
        assert (await follower.put(f"/users/{followee.id}/follow")).status_code == 204


async def list_inbox_entries(user, entry_type=None):
    entries = read_json(await user.get("/notifications"))["items"]
    return [entry for entry in entries if entry_type in (None, entry["type"])]
