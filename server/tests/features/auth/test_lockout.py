"""The effect of requests from another network on an address's sign-in."""

import httpx
import pytest
from argon2 import PasswordHasher

from hereabouts.features.auth import codes
from tests.support import read_error

EMAIL = "ada@example.com"
WRONG_CODE = "wrong"


class NetworkClient(httpx.AsyncClient):
    def __init__(self, app, mail, host):
        transport = httpx.ASGITransport(app, client=(host, 0))
        super().__init__(transport=transport, base_url="http://test")
        self.mail = mail

    async def request_code(self):
        response = await self.post("/auth/code", json={"email": EMAIL})
        return self.mail.codes_by_email[EMAIL] if response.is_success else None

    async def verify_code(self, code):
        return await self.post("/auth/verify", json={"email": EMAIL, "code": code})

    async def exhaust_limits(self, clock):
        for _ in range(6):
            clock.advance(seconds=30)
            await self.request_code()
            for _ in range(5):
                response = await self.verify_code(WRONG_CODE)
        assert response.status_code == 429


@pytest.fixture(autouse=True)
def use_fast_hasher(monkeypatch):
    monkeypatch.setattr(codes, "hasher", PasswordHasher(time_cost=1, memory_cost=8, parallelism=1))


@pytest.fixture
def owner(app, mail):
    return NetworkClient(app, mail, "192.0.2.1")


@pytest.fixture
def stranger(app, mail):
    return NetworkClient(app, mail, "198.51.100.1")


async def test_owner_signs_in_after_a_stranger_exhausts_every_limit(owner, stranger, clock):
    await stranger.exhaust_limits(clock)

    assert (await owner.verify_code(await owner.request_code())).status_code == 200


async def test_stranger_neither_voids_a_code_nor_uses_its_attempts(owner, stranger, clock):
    code = await owner.request_code()

    await stranger.exhaust_limits(clock)

    for _ in range(4):
        assert read_error(await owner.verify_code(WRONG_CODE)) == (401, "code_invalid")
    assert (await owner.verify_code(code)).status_code == 200


async def test_owner_may_change_network_before_entering_the_code(app, mail, owner, stranger, clock):
    code = await owner.request_code()
    await stranger.exhaust_limits(clock)

    response = await NetworkClient(app, mail, "203.0.113.1").verify_code(code)

    assert response.status_code == 200


async def test_owner_may_enter_the_code_that_a_stranger_requested(owner, stranger):
    await owner.request_code()

    assert (await owner.verify_code(await stranger.request_code())).status_code == 200


async def test_two_daily_windows_of_one_stranger_leave_the_owner_attempts(owner, stranger, clock):
    # The address's window opens an hour before the stranger's, so the next overlaps two of theirs.
    await owner.verify_code(await owner.request_code())
    clock.advance(hours=1)
    await stranger.request_code()
    await stranger.verify_code(WRONG_CODE)
    clock.advance(hours=23)
    await stranger.exhaust_limits(clock)
    clock.advance(hours=1)

    await stranger.exhaust_limits(clock)

    assert (await owner.verify_code(await owner.request_code())).status_code == 200


async def test_many_networks_get_under_fifty_comparisons_a_window(app, mail, monkeypatch):
    """Any 24 hours overlap two windows at most: under 100 of a million codes."""
    compared_hashes = []
    monkeypatch.setattr(
        codes, "find_matching_hash", lambda hashes, _: compared_hashes.extend(hashes)
    )

    for index in range(15):
        client = NetworkClient(app, mail, f"198.51.100.{index}")
        await client.request_code()
        for _ in range(5):
            await client.verify_code(WRONG_CODE)

    assert 45 < len(compared_hashes) < 50
