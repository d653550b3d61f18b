import asyncio

import pytest

from tests.support import read_error


def put_username(user, username):
    return user.put("/me/username", json={"username": username})


async def test_username_is_normalized(alice):
    assert (await put_username(alice, " @Ada_99 ")).json()["username"] == "ada_99"


@pytest.mark.parametrize("username", ["ab", "a" * 21, "ada lovelace", "adà", "ada٣"])
async def test_invalid_username_is_refused(alice, username):
    assert read_error(await put_username(alice, username)) == (422, "invalid_input")


async def test_taken_username_is_refused(alice, bob):
    assert read_error(await put_username(alice, "Bob")) == (409, "username_taken")


async def test_concurrent_claims_give_the_username_to_one_user(alice, bob):
    responses = await asyncio.gather(put_username(alice, "ada"), put_username(bob, "ada"))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_sign_out_revokes_the_token(alice):
    await alice.post("/auth/sign-out")

    assert read_error(await alice.get("/me")) == (401, "unauthorized")
