import pytest


@pytest.mark.parametrize("path", ["/me", "/chats", "/missing", "/health"])
async def test_response_is_not_stored_by_default(alice, path):
    response = await alice.get(path)

    assert response.headers.get_list("cache-control") == ["no-store"]


async def test_route_keeps_its_own_cache_control(alice):
    place = await alice.create_place()

    response = await alice.get(f"/photos/{place['photoKey']}")

    assert response.status_code == 200
    assert "no-store" not in response.headers["cache-control"]
