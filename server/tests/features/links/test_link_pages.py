from datetime import UTC, datetime

import pytest
from icalendar import Calendar

from tests.chat_support import block_user
from tests.features.links.support import (
    ParsedPage,
    accept_link,
    change_settings,
    create_link,
    create_list,
    create_meetup,
    create_plan,
    create_target_link,
    open_page,
    post_link,
)
from tests.support import read_json
from tests.system.database import execute_sql

MARKUP = "\"'><script>a</script>{{7*7}}&amp;"
TARGET_TYPES = ["place", "list", "meetup", "plan"]


async def get_event(client, link):
    response = await client.get(f"{link['url']}/meetup.ics")
    assert response.headers["content-type"].startswith("text/calendar")
    [event] = Calendar.from_ical(response.content).subcomponents
    return event


async def test_meetup_page_has_the_local_time_and_its_actions(client, alice):
    link = await create_link(
        alice, "meetup", (await create_meetup(alice, await alice.create_place()))["id"]
    )

    page = await open_page(client, link["url"])

    assert page.get_property("og:title") == "Dinner"
    assert page.get_property("og:description") == (
        "alice invited you. Sunday 17 January, 19:30 to 21:30, Florence time · River bridge"
    )
    assert {
        f"/l/{link['token']}/meetup.ics",
        f"hereabouts://l/{link['token']}",
        "https://www.google.com/maps/dir/?api=1&destination=43.769600,11.255800",
    } <= set(page.list_values("a", "href"))


@pytest.mark.parametrize("target_type", [*TARGET_TYPES, "user"])
async def test_page_loads_only_its_own_files(client, alice, target_type):
    await alice.patch("/me", json={"photoKey": await alice.upload_photo(purpose="avatar")})
    place = await alice.create_place()
    link = await create_target_link(alice, target_type, place=place, place_owner=alice)

    page = await open_page(client, link["url"])

    paths = page.list_values("img", "src") + page.list_values("link", "href")
    assert all(path.startswith(("/l/", "/static/")) for path in paths)
    assert f"/l/{link['token']}/photos/{place['photoKey']}" in str(paths)
    for url in (*paths, page.get_property("og:image")):
        assert (await client.get(url)).status_code == 200
    assert "script" not in dict(page.elements)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_page_is_not_indexed_cached_or_referred(client, alice, method):
    link = await create_link(alice, "user", alice.id)

    response = await client.request(method, link["url"])

    assert response.status_code == 200
    assert "noindex" in response.headers["x-robots-tag"]
    assert response.headers["referrer-policy"] == "no-referrer"
    assert response.headers["cache-control"] == "no-store"
    assert "default-src 'none'" in response.headers["content-security-policy"]


async def test_page_keeps_the_path_of_the_public_url(app, client, alice):
    change_settings(app, public_url="https://example.com/api")
    link = await create_link(alice, "user", alice.id)

    page = await open_page(client, f"/l/{link['token']}")

    assert "/api/static/page.css" in page.list_values("link", "href")
    assert page.get_property("og:url") == link["url"]


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_page_names_only_the_inviter(client, alice, bob, carol, target_type):
    place = await bob.create_place()
    await alice.put(f"/places/{place['id']}/private-note", json={"text": "zzsecret"})
    link = await create_target_link(alice, target_type, place=place, place_owner=bob)
    await accept_link(carol, link)

    html = (await client.get(link["url"])).text

    assert "alice" in html
    assert [item for item in ("bob", bob.id, "carol", "zzsecret") if item in html] == []


async def test_page_of_another_users_profile_shows_nothing_of_it(client, alice, bob):
    place = await bob.create_place()
    link = await create_link(alice, "user", bob.id)

    html = (await client.get(link["url"])).text

    assert [item for item in ("bob", bob.id, place["title"]) if item in html] == []


@pytest.mark.parametrize("target_type", TARGET_TYPES)
@pytest.mark.parametrize("change", ["private", "deleted", "hidden", "blocked"])
async def test_place_leaves_the_page_with_its_photo(
    client, alice, bob, run_command, target_type, change
):
    # The creator still sees their own private or hidden place in the app.
    owner = bob if change == "blocked" else alice
    place = await owner.create_place(title="zzsecret")
    link = await create_target_link(alice, target_type, place=place, place_owner=alice)
    photo_url = f"{link['url']}/photos/{place['photoKey']}"
    assert "zzsecret" in (await client.get(link["url"])).text
    assert (await client.get(photo_url)).status_code == 200

    if change == "private":
        read_json(await owner.patch(f"/places/{place['id']}", json={"visibility": "private"}))
    elif change == "deleted":
        await owner.delete(f"/places/{place['id']}")
    elif change == "hidden":
        await run_command("hide", "place", place["id"], "--reason", "Spam")
    else:
        await block_user(bob, alice)

    for url in (link["url"], f"{link['url']}/meetup.ics"):
        text = (await client.get(url)).text
        assert "zzsecret" not in text
        assert place["photoKey"] not in text
    assert (await client.get(photo_url)).status_code == 404


async def test_delayed_place_is_not_shared(client, alice):
    place = await alice.create_place(title="zzsecret", publishDelayMin=120)
    link = await create_link(alice, "user", alice.id)

    assert (await post_link(alice, "place", place["id"])).status_code == 403
    assert "zzsecret" not in (await client.get(link["url"])).text
    assert (await client.get(f"{link['url']}/photos/{place['photoKey']}")).status_code == 404


async def test_plan_page_omits_a_private_stop(client, alice, bob):
    plan = await create_plan(alice, bob)
    place = await alice.create_place(title="zzsecret", visibility="private")
    stop_path = f"/plans/{plan['id']}/stops/{plan['days'][0]['stops'][0]['id']}"
    assert (await alice.put(stop_path, json={"placeId": place["id"]})).is_success

    page = await open_page(client, (await create_link(alice, "plan", plan["id"]))["url"])

    assert "zzsecret" not in page.text
    assert page.get_property("og:title") == "1 day in Florence"
    assert page.get_property("og:description").endswith("2 stops")


async def test_hidden_avatar_leaves_the_page(client, alice, run_command):
    key = await alice.upload_photo(purpose="avatar")
    await alice.patch("/me", json={"photoKey": key})
    link = await create_link(alice, "user", alice.id)
    assert (await client.get(f"{link['url']}/photos/{key}")).status_code == 200

    await run_command("hide", "photo", key, "--reason", "Explicit")

    assert key not in (await client.get(link["url"])).text
    assert (await client.get(f"{link['url']}/photos/{key}")).status_code == 404


async def test_link_serves_no_other_photo(client, alice):
    link = await create_link(alice, "place", (await alice.create_place())["id"])
    other_place = await alice.create_place()

    response = await client.get(f"{link['url']}/photos/{other_place['photoKey']}")

    assert response.status_code == 404


async def test_suspension_ends_the_users_links(context, client, alice):
    link = await create_link(
        alice, "list", (await create_list(alice, await alice.create_place()))["id"]
    )

    await execute_sql(context, "UPDATE users SET suspended_at = now()")

    assert (await client.get(link["url"])).status_code == 404


@pytest.mark.parametrize("target_type", ["place", "list"])
async def test_users_text_stays_text(client, alice, target_type):
    read_json(await alice.patch("/me", json={"displayName": MARKUP}))
    place = await alice.create_place(title=MARKUP)
    target = place if target_type == "place" else await create_list(alice, place, MARKUP)

    page = await open_page(client, (await create_link(alice, target_type, target["id"]))["url"])

    assert "script" not in dict(page.elements)
    assert page.get_property("og:title") == MARKUP
    assert page.get_property("og:description").startswith(MARKUP)
    assert MARKUP in page.text


async def test_calendar_file_holds_the_meetup(client, alice):
    meetup = await create_meetup(alice, await alice.create_place())
    link = await create_link(alice, "meetup", meetup["id"])

    event = await get_event(client, link)

    assert (event["summary"], event["location"]) == ("Dinner", "River bridge, Florence")
    assert event.start == datetime(2027, 1, 17, 18, 30, tzinfo=UTC)
    assert event.end == datetime(2027, 1, 17, 20, 30, tzinfo=UTC)
    assert event["url"] == link["url"]


@pytest.mark.parametrize("separator", ["\r\n", "\r", "\n", "\u2028", "\x0b"])
async def test_title_adds_no_calendar_property(client, alice, separator):
    title = f"A;b,c\\d{separator}ATTENDEE:mailto:x@example.com"
    meetup = await create_meetup(alice, await alice.create_place(), title=title)

    event = await get_event(client, await create_link(alice, "meetup", meetup["id"]))

    assert "attendee" not in event
    assert event["summary"] == title.replace(separator, " " * len(separator))


async def test_calendar_location_has_no_line_separator(client, alice):
    meetup = await create_meetup(alice, await alice.create_place(title="Bar\u2028ATTENDEE:x"))

    event = await get_event(client, await create_link(alice, "meetup", meetup["id"]))

    assert event["location"] == "Bar ATTENDEE:x, Florence"


async def test_cancelled_meetup_says_so(client, alice):
    meetup = await create_meetup(alice, await alice.create_place())
    link = await create_link(alice, "meetup", meetup["id"])

    assert (await alice.delete(f"/meetups/{meetup['id']}")).is_success

    assert "This meetup was cancelled" in (await open_page(client, link["url"])).text
    assert (await get_event(client, link))["status"] == "CANCELLED"


@pytest.mark.parametrize("path", ["", "0" * 32, "%00", "%E0%A4%A", "a/b/c", "a/photos/1", "a)."])
async def test_malformed_link_is_not_available(client, path):
    response = await client.get(f"/l/{path}")

    assert response.status_code == 404
    assert "This link is not available" in ParsedPage(response.text).text
    assert "noindex" in response.headers["x-robots-tag"]


async def test_database_failure_is_a_page(client, monkeypatch):
    def refuse_connection(*_arguments, **_options):
        raise ConnectionRefusedError

    monkeypatch.setattr("hereabouts.features.pages.link_pages.load_link_content", refuse_connection)

    response = await client.get("/l/0a")

    assert response.status_code == 503
    assert "Try again in a moment" in response.text
