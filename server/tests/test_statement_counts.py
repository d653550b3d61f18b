import contextlib
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import Engine, event

from tests.chat_support import block_user, open_chat, send_texts
from tests.import_support import import_file
from tests.support import FLORENCE, create_friendship, offset_position, read_json, send_request

# One plan each: equal plans would be merged.
CATEGORIES = ("cafe", "food", "nature")
ITEM_COUNT = len(CATEGORIES)
POSITION = FLORENCE.model_dump()
REQUIRED_QUERY_VALUES = POSITION | {"level": 0, "cell": 0, "section": "saved", "username": "friend"}


@contextlib.contextmanager
def record_statements():
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


async def fill_pages(viewer, create_user):
    """Gives every paged route `ITEM_COUNT` items, by different users where it can have them."""
    place = await viewer.create_place()
    place_path = f"/places/{place['id']}"
    starts_at = (viewer.clock.get_time() + timedelta(days=1)).isoformat()
    meetup_fields = {"title": "Walk", "startsAt": starts_at}
    meetup = await send_request(viewer, "POST", "/meetups", placeId=place["id"], **meetup_fields)
    shared_list = await send_request(viewer, "POST", "/lists", name="Weekend")
    list_meetup_fields = meetup_fields | {"placeId": place["id"], "listId": shared_list["id"]}
    for index, category in enumerate(CATEGORIES):
        friend, invitee, follower, blocked, blocker = [
            await create_user(f"{role}_{index}")
            for role in ("friend", "invitee", "follower", "blocked", "blocker")
        ]
        await send_request(viewer, "PUT", f"/users/{friend.id}/follow")
        await send_request(viewer, "PUT", f"/users/{blocked.id}/block")
        for user in (friend, follower):
            await send_request(user, "PUT", f"/users/{viewer.id}/follow")

        await create_friendship(viewer, invitee)
        await send_request(
            viewer, "POST", f"/meetups/{meetup['id']}/invitations", userIds=[invitee.id]
        )
        await send_request(viewer, "POST", "/meetups", **list_meetup_fields)
        await send_texts(blocker, await open_chat(blocker, viewer), "Hello")
        await block_user(blocker, viewer)

        await viewer.create_place(position=offset_position(north_m=2_000 * (index + 1)))
        await follower.create_place()
        await import_file(viewer, f"name\n{category}")
        place_id = (await friend.create_place(category=category))["id"]
        await send_request(viewer, "PUT", f"/places/{place_id}/save")
        await send_request(viewer, "PUT", f"/lists/{shared_list['id']}/places/{place_id}")
        await send_request(viewer, "POST", "/lists", name="Trip", placeId=place_id)
        await send_request(viewer, "POST", "/share-links", targetType="place", targetId=place_id)
        await send_request(
            viewer, "POST", "/assistant/search", text=f"1 day of {category}", **POSITION
        )

        await send_request(friend, "PUT", f"{place_path}/save")
        await send_request(friend, "POST", f"{place_path}/notes", text="Go early.")
        await send_request(friend, "POST", f"{place_path}/songs", title="Dawn", artist="Ana")
        checkin = {"source": "live", "accuracyM": 8, "photoKey": await friend.upload_photo()}
        await send_request(friend, "POST", f"{place_path}/checkins", **checkin, **POSITION)
        await send_request(friend, "POST", "/meetups", placeId=place_id, **meetup_fields)
        await send_request(friend, "PUT", f"/meetups/{meetup['id']}/attendance")
        chat = await send_request(friend, "POST", "/chats", userId=viewer.id)
        for chat_id in (chat["id"], meetup["chatId"]):
            message = {"clientMessageId": str(uuid4()), "placeId": place_id}
            await send_request(friend, "POST", f"/chats/{chat_id}/messages", **message)
        viewer_checkin = {"source": "live", "accuracyM": 8, **POSITION}
        visited_id = (await follower.create_place())["id"]
        await send_request(viewer, "POST", f"/places/{visited_id}/checkins", **viewer_checkin)
    # Visitor photos appear after 2 hours.
    viewer.clock.advance(hours=2)
    # The inbox runs one statement per kind of subject on a page, so its newest entries are alike.
    for index in range(ITEM_COUNT):
        await send_request(await create_user(f"fan_{index}"), "PUT", f"/users/{viewer.id}/follow")
    return {
        "user_id": viewer.id,
        "place_id": place["id"],
        "area_id": place["areaId"],
        "list_id": shared_list["id"],
        "meetup_id": meetup["id"],
        "chat_id": meetup["chatId"],
    }


def list_paged_routes(app):
    """The path and the required query parameters of each route that takes `limit`."""
    for path, operations in app.openapi()["paths"].items():
        parameters = operations.get("get", {}).get("parameters", [])
        query = {item["name"]: item["required"] for item in parameters if item["in"] == "query"}
        if "limit" in query:
            yield path, {name: REQUIRED_QUERY_VALUES[name] for name in query if query[name]}


async def test_statement_count_does_not_grow_with_page_size(app, alice, create_user):
    ids = await fill_pages(alice, create_user)

    async def count_statements(path, query, limit):
        with record_statements() as statements:
            page = read_json(await alice.get(path.format(**ids), params=query | {"limit": limit}))
        assert len(page["items"]) == limit, f"fill_pages creates too few items for {path}"
        return len(statements)

    small_counts, large_counts = [
        {path: await count_statements(path, query, limit) for path, query in list_paged_routes(app)}
        for limit in (1, ITEM_COUNT)
    ]

    assert all(small_counts.values())
    assert "/discover" in small_counts
    assert large_counts == small_counts
