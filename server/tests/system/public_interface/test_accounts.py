from uuid import UUID

from tests.support import read_error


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
