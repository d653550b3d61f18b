"""After the upgrade, each recorded response keeps its fields and values. New fields are allowed."""

import pytest

from hereabouts.scheduler import run_all_jobs
from tests.support import read_json
from tests.upgrade.release import IDS, RELEASED_RESPONSES

# Deliberate changes, as request -> paths of the fields that are not compared, such as
# "items.0.title" or a whole "items". Each needs a changelog entry and a test of its new value.
CHANGED_FIELDS = {
    "bob /places/{alice_place}": ["capturedAt"],
    "bob /places/{lisbon_place}": ["capturedAt"],
    "bob /places/{alice_place}/notes": ["items.0.createdAt", "items.2.createdAt"],
    "bob /places/{alice_place}/songs": ["items.1.createdAt", "items.2.createdAt"],
    "bob /areas/{area}": ["ownedSince"],
    "dave /notifications": ["items.0.place.checkinCount", "items.1.place.checkinCount"],
}


def flatten_fields(value, path=()):
    """Maps dotted paths to scalar values, and each list's path to its length."""
    if isinstance(value, dict):
        fields, children = {}, value.items()
    elif isinstance(value, list):
        fields, children = {".".join(path): len(value)}, enumerate(value)
    else:
        return {".".join(path): value}
    for name, child in children:
        fields |= flatten_fields(child, (*path, str(name)))
    return fields


@pytest.mark.parametrize("request_name", RELEASED_RESPONSES)
async def test_response_keeps_the_released_fields(context, get_user, request_name):
    username, path = request_name.split()
    changed_prefixes = tuple(f"{name}." for name in CHANGED_FIELDS.get(request_name, ()))
    expected_fields = {
        name: value
        for name, value in flatten_fields(RELEASED_RESPONSES[request_name]).items()
        if not f"{name}.".startswith(changed_prefixes)
    }
    await run_all_jobs(context)

    fields = flatten_fields(read_json(await get_user(username).get(path.format(**IDS))))

    assert {name: fields.get(name, "<missing>") for name in expected_fields} == expected_fields
