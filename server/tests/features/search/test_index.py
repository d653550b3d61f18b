import pytest
from sqlalchemy import select, update

from hereabouts.features.moderation.content import ContentType, set_hidden_reason
from hereabouts.features.search.index import INDEX_VERSION, update_outdated_entries
from hereabouts.models.search import PlaceSearchEntry
from tests.assistant_support import ask_assistant, list_exact_titles
from tests.import_support import import_file
from tests.support import read_json


@pytest.fixture
async def note_id(bob):
    place = await bob.create_place(title="Da Nino", category="food", note="Wood-fired pizza.")
    return read_json(await bob.get(f"/places/{place['id']}/notes"))["items"][0]["id"]


async def set_note_hidden_reason(context, note_id, reason):
    async with context.session_factory.begin() as session:
        await set_hidden_reason(
            session,
            content_type=ContentType.NOTE,
            content_id=note_id,
            reason=reason,
            now=context.gateways.clock.get_time(),
        )


async def test_deleted_note_stops_counting(alice, bob, note_id):
    await bob.delete(f"/notes/{note_id}")

    assert list_exact_titles(await ask_assistant(alice, "pizza")) == []


async def test_hidden_note_counts_again_once_restored(context, alice, note_id):
    await set_note_hidden_reason(context, note_id, "Spam")
    hidden_answer = await ask_assistant(alice, "pizza")
    await set_note_hidden_reason(context, note_id, None)

    assert list_exact_titles(hidden_answer) == []
    assert list_exact_titles(await ask_assistant(alice, "pizza")) == ["Da Nino"]


async def test_visitor_note_does_not_count(alice, bob):
    place = await bob.create_place(title="Da Nino", category="food")
    body = {"id": place["id"], "text": "Best sushi"}
    read_json(await alice.post(f"/places/{place['id']}/notes", json=body))
    await bob.patch(f"/places/{place['id']}", json={"title": "Da Nina"})

    assert list_exact_titles(await ask_assistant(alice, "sushi")) == []


async def test_entries_of_another_vocabulary_are_rewritten(context, alice, note_id):
    async with context.session_factory.begin() as session:
        await session.execute(
            update(PlaceSearchEntry).values(version="old", lexemes="", concept_weights={})
        )
        await update_outdated_entries(session)
        versions = (await session.scalars(select(PlaceSearchEntry.version))).all()

    assert versions == [INDEX_VERSION]
    assert list_exact_titles(await ask_assistant(alice, "pizza")) == ["Da Nino"]


@pytest.mark.parametrize(
    ("visibility", "expected_titles"), [("private", ["Kaito"]), ("public", [])]
)
async def test_private_note_counts_only_on_a_private_place(alice, visibility, expected_titles):
    place = await alice.create_place(title="Kaito", category="other", visibility=visibility)

    await alice.put(f"/places/{place['id']}/private-note", json={"text": "Try the sushi"})

    assert list_exact_titles(await ask_assistant(alice, "sushi")) == expected_titles


async def test_imported_place_is_found_by_its_note(alice):
    await import_file(alice, "name,lat,lng,note\nKaito,43.77,11.25,Try the sushi\n")

    assert list_exact_titles(await ask_assistant(alice, "sushi")) == ["Kaito"]
