import logging

import pytest

from tests.support import read_error


async def test_health_answers_get_and_head(client):
    assert (await client.get("/health")).status_code == 204
    assert (await client.head("/health")).status_code == 204


async def test_unknown_path_is_a_problem_response(client):
    response = await client.get("/missing")

    assert response.headers["content-type"] == "application/problem+json"
    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "body",
    [b'{"title": "a\\u0000b"}', b'{"title": "\\ud800"}', b'{"title": NaN}', b"{", b"\xff\xfe"],
)
async def test_malformed_json_is_invalid_input(alice, body):
    place = await alice.create_place()

    response = await alice.patch(
        f"/places/{place['id']}", content=body, headers={"content-type": "application/json"}
    )

    assert read_error(response) == (422, "invalid_input")


async def test_oversized_json_body_is_refused_with_a_code(client):
    response = await client.post("/auth/code", json={"email": "a" * 1024 * 1024})

    assert read_error(response) == (413, "body_too_large")


async def test_request_log_holds_the_route_template_only(alice, caplog):
    place = await alice.create_place()

    with caplog.at_level(logging.INFO, logger="hereabouts.request"):
        await alice.get(f"/places/{place['id']}?lat=43.7696")

    assert caplog.messages[-1].startswith("GET /places/{place_id} status=200 duration_ms=")
