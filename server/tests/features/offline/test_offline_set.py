import pytest

from tests.aggregates import create_places
from tests.chat_support import block_user, open_chat, send_texts
from tests.support import offset_position, read_json, send_request
from tests.system.scenario import create_plan
from tests.test_statement_counts import record_statements


async def get_offline(user, name, **params):
    return read_json(await user.get(f"/me/offline/{name}", params=params))


async def test_list_holds_its_entries(alice, bob):
    place = await bob.create_place()
    await send_request(alice, "POST", "/lists", name="Trip", placeId=place["id"])

    [item] = await get_offline(alice, "lists")

    assert (item["detail"]["name"], item["entries"][0]["place"]["id"]) == ("Trip", place["id"])


async def test_ids_select_among_the_viewers_records(alice, bob):
    lists = [
        await send_request(user, "POST", "/lists", name="Trip") for user in (alice, alice, bob)
    ]

    items = await get_offline(alice, "lists", id=[item["id"] for item in lists[1:]])

    assert [item["detail"]["id"] for item in items] == [lists[1]["id"]]


async def test_plan_stop_comes_with_its_notes(alice, bob):
    await bob.create_place(note="Go early")
    await create_plan(alice)

    [item] = await get_offline(alice, "place-details")

    assert [note["text"] for note in item["notes"]] == ["Go early"]


async def test_saved_place_of_a_blocked_owner_is_absent(alice, bob):
    place = await bob.create_place()
    await send_request(alice, "PUT", f"/places/{place['id']}/save")

    await block_user(bob, alice)

    assert await get_offline(alice, "place-details") == []


async def test_only_joined_meetups_are_included(alice, bob):
    body = {"placeId": (await bob.create_place())["id"], "startsAt": "2027-02-01T12:00:00Z"}
    meetups = [await send_request(bob, "POST", "/meetups", title=name, **body) for name in "AB"]
    await send_request(alice, "PUT", f"/meetups/{meetups[1]['id']}/attendance")

    assert [item["detail"]["title"] for item in await get_offline(alice, "meetups")] == ["B"]


async def test_upcoming_meetups_are_those_of_lists_and_stored_places(alice, bob):
    saved, other = await create_places(bob, 2)
    await send_request(alice, "PUT", f"/places/{saved['id']}/save")
    shared_list = await send_request(alice, "POST", "/lists", name="Trip")
    for day, (host, title, fields) in enumerate(
        [
            (alice, "Of the list", {"placeId": other["id"], "listId": shared_list["id"]}),
            (bob, "At the saved place", {"placeId": saved["id"]}),
            (bob, "Not invited", {"placeId": saved["id"], "audience": "invited"}),
            (bob, "Elsewhere", {"placeId": other["id"]}),
        ],
        start=1,
    ):
        starts_at = f"2027-02-0{day}T12:00:00Z"
        await send_request(host, "POST", "/meetups", title=title, startsAt=starts_at, **fields)

    meetups = await get_offline(alice, "upcoming-meetups")

    assert [meetup["title"] for meetup in meetups] == ["Of the list", "At the saved place"]


async def test_chat_holds_its_latest_messages(alice, bob):
    await send_texts(bob, await open_chat(bob, alice), "One", "Two")

    [item] = await get_offline(alice, "chats")

    assert [message["text"] for message in item["messages"]["items"]] == ["Two", "One"]


@pytest.mark.parametrize("name", ["places", "place-details"])
async def test_statement_count_is_independent_of_the_place_count(context, alice, bob, name):
    statement_counts = []
    for index in range(2):
        position = offset_position(north_m=100 * index)
        for place in await create_places(bob, 2, note="Go early", position=position):
            await send_request(alice, "PUT", f"/places/{place['id']}/save")
        with record_statements() as statements:
            await get_offline(alice, name, section="saved")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


@pytest.mark.parametrize("visibility", ["private", "public"])
async def test_ids_select_among_the_places_of_a_section(alice, bob, visibility):
    places = [
        await user.create_place(title=title, visibility=visibility)
        for user, title in ((alice, "Blu"), (alice, "Gilli"), (bob, "Rivoire"))
    ]

    page = await get_offline(
        alice, "places", section=visibility, id=[place["id"] for place in places[1:]]
    )

    assert [item["title"] for item in page["items"]] == ["Gilli"]
