import hashlib

import pytest
from sqlalchemy import Text, cast, literal_column, select

from hereabouts.models import load_metadata
from tests.support import read_error, read_json


def hash_email(email):
    return hashlib.sha256(email.encode()).hexdigest()


def create_hashes(count):
    return [hash_email(f"stranger{index}@example.com") for index in range(count)]


def post_hashes(user, email_hashes):
    return user.post("/contacts/match", json={"emailHashes": email_hashes})


BOB_HASH = hash_email("bob@example.com")


@pytest.fixture
async def findable_bob(bob):
    await bob.patch("/me", json={"isFindableByContacts": True})
    return bob


async def test_user_is_not_findable_by_default(alice, bob):
    assert read_json(await post_hashes(alice, [BOB_HASH])) == []


async def test_findable_user_is_matched_among_5000_hashes(alice, findable_bob):
    [match] = read_json(await post_hashes(alice, [*create_hashes(4_999), BOB_HASH.upper()]))

    assert (match["emailHash"], match["user"]["id"]) == (BOB_HASH, findable_bob.id)


async def test_viewer_does_not_match_themselves(findable_bob):
    assert read_json(await post_hashes(findable_bob, [BOB_HASH])) == []


async def test_blocker_is_not_matched(alice, findable_bob):
    await findable_bob.put(f"/users/{alice.id}/block")

    assert read_json(await post_hashes(alice, [BOB_HASH])) == []


@pytest.mark.parametrize("email_hashes", [create_hashes(5_001), ["bob@example.com"]])
async def test_invalid_batch_is_refused(alice, email_hashes):
    assert read_error(await post_hashes(alice, email_hashes)) == (422, "invalid_input")


async def test_hashes_are_limited_to_20000_a_day(alice):
    for _ in range(4):
        read_json(await post_hashes(alice, create_hashes(5_000)))

    assert read_error(await post_hashes(alice, [BOB_HASH])) == (429, "rate_limited")


async def test_no_table_keeps_a_submitted_hash(context, alice):
    [email_hash] = create_hashes(1)

    read_json(await post_hashes(alice, [email_hash]))

    async with context.session_factory() as session:
        for table in load_metadata().tables.values():
            row_texts = select(cast(literal_column(table.name), Text)).select_from(table)
            assert email_hash not in "".join(await session.scalars(row_texts))
