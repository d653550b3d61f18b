import asyncio
from unittest.mock import AsyncMock

import pytest
from argon2 import PasswordHasher

from hereabouts.core.errors import ServiceUnavailableError
from hereabouts.gateways.mail import EmailUndeliverableError
from tests.support import read_error, read_json

EMAIL = "ada@example.com"


@pytest.fixture
def request_code(client, mail):
    async def post_code_request():
        response = await client.post("/auth/code", json={"email": EMAIL})
        assert response.status_code == 204
        return mail.codes_by_email[EMAIL]

    return post_code_request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_emailed_code_gives_a_working_token(client, request_code):
    result = read_json(await verify_code(client, await request_code()))

    response = await client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})

    assert response.json()["email"] == EMAIL


async def test_email_case_and_pasted_spaces_are_ignored(client, request_code):
    code = await request_code()

    response = await verify_code(client, f" {code[:3]} {code[3:]}\n", " Ada@Example.COM ")

    assert response.status_code == 200


async def test_second_sign_in_reaches_the_same_account(client, clock, request_code):
    first = read_json(await verify_code(client, await request_code()))
    clock.advance(seconds=30)

    second = read_json(await verify_code(client, await request_code()))

    assert second["user"]["id"] == first["user"]["id"]


async def test_wrong_code_is_refused(client, request_code):
    response = await verify_code(client, get_wrong_code(await request_code()))

    assert read_error(response) == (401, "code_invalid")


async def test_wrong_code_reports_the_remaining_attempts(client, request_code):
    wrong_code = get_wrong_code(await request_code())

    responses = [await verify_code(client, wrong_code) for _ in range(5)]

    assert [response.headers["X-Attempts-Remaining"] for response in responses] == list("43210")


async def test_failed_resend_keeps_the_previous_code(client, clock, mail, request_code):
    code = await request_code()
    clock.advance(seconds=30)
    mail.send_mail = AsyncMock(side_effect=ServiceUnavailableError)

    assert (await client.post("/auth/code", json={"email": EMAIL})).status_code == 503
    assert (await verify_code(client, code)).status_code == 200


async def test_refused_mailbox_is_reported_on_every_request(client, mail):
    mail.send_mail = AsyncMock(side_effect=EmailUndeliverableError)

    responses = [await client.post("/auth/code", json={"email": EMAIL}) for _ in range(2)]

    assert {read_error(response) for response in responses} == {(422, "email_undeliverable")}


async def test_sign_in_holds_no_connection_while_it_hashes_or_sends(
    context, client, mail, monkeypatch, request_code
):
    connection_counts = []

    def record_connection_count(function):
        def call_function(*arguments, **options):
            connection_counts.append(context.engine.pool.checkedout())
            return function(*arguments, **options)

        return call_function

    for owner, name in [(PasswordHasher, "hash"), (mail, "send_mail"), (PasswordHasher, "verify")]:
        monkeypatch.setattr(owner, name, record_connection_count(getattr(owner, name)))

    read_json(await verify_code(client, await request_code()))

    assert connection_counts == [0, 0, 0]


async def test_code_expires_after_ten_minutes(client, clock, request_code):
    code = await request_code()
    clock.advance(minutes=10)

    assert read_error(await verify_code(client, code)) == (401, "code_expired")


async def test_concurrent_guesses_get_five_attempts(client, request_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(20)))

    assert [response.json()["code"] for response in responses].count("code_invalid") == 5


async def test_code_signs_in_once(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(verify_code(client, code), verify_code(client, code))

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_new_code_voids_the_old_one(client, clock, request_code):
    old_code = await request_code()
    clock.advance(seconds=30)
    await request_code()

    assert (await verify_code(client, old_code)).status_code == 401


async def test_resend_is_refused_for_thirty_seconds(client, clock, request_code):
    await request_code()
    clock.advance(seconds=29)

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert read_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "1"


async def test_daily_failure_cap_survives_new_codes(client, clock, request_code):
    for _ in range(4):
        wrong_code = get_wrong_code(await request_code())
        for _ in range(5):
            await verify_code(client, wrong_code)
        clock.advance(minutes=1)

    assert read_error(await verify_code(client, await request_code())) == (429, "rate_limited")


@pytest.mark.parametrize(
    "email", ["", "ada", "é@example.com", "a@example.com\r\nBcc: b@example.com"]
)
async def test_invalid_email_is_refused(client, email):
    response = await client.post("/auth/code", json={"email": email})

    assert read_error(response) == (422, "invalid_input")


async def test_tampered_token_is_refused(client, alice):
    response = await client.get("/me", headers={"Authorization": f"Bearer {alice.token[:-4]}AAAA"})

    assert read_error(response) == (401, "unauthorized")
