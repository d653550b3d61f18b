"""Verifies the Privacy screen's statements about data that the server does not store."""

from tests.support import read_json
from tests.system.database import dump_tables

POSITION = {"lat": 43.771234, "lng": 11.251234}
NEARBY_PATHS = ["/areas/lookup", "/cities/nearest", "/discover", "/meetups", "/places/duplicates"]


async def test_position_of_a_request_is_not_stored(context, alice):
    for path in NEARBY_PATHS:
        read_json(await alice.get(path, params=POSITION))
    read_json(await alice.post("/assistant/search", json={"text": "cafes", **POSITION}))

    assert "43.771" not in str(await dump_tables(context))


async def test_rate_limit_counters_hold_no_id_or_address(context, client, alice):
    await client.post("/auth/code", json={"email": "zora@example.com"})
    await alice.upload_photo()

    counters = (await dump_tables(context))["rate_limit_counters"]

    assert counters
    assert [text for text in ("zora", "127.0.0", alice.id) if text in str(counters)] == []
