"""Five users who have used every feature, through the API.

`bob` is the viewer. `alice` is his friend and has a private place, `carol` is a friend of both,
`erin` is a friend who is in none of his lists, and `mallory` is the user that a test blocks.
Every text that the viewer must not see contains SECRET.
"""

from dataclasses import dataclass
from datetime import timedelta
from itertools import permutations
from uuid import uuid4

from dev.store import FakeStore
from hereabouts.models.purchases import Store
from hereabouts.scheduler import run_all_jobs
from tests.chat_support import open_chat, post_message
from tests.import_support import import_file, list_unlocated_places
from tests.support import FLORENCE, ApiUser, offset_position, read_json, send_request

SECRET = "zzsecret"
FAKE_STORE = FakeStore()
EMPTY_AREA_POSITION = offset_position(north_m=3_000)


@dataclass
class Scenario:
    alice: ApiUser
    bob: ApiUser
    carol: ApiUser
    erin: ApiUser
    mallory: ApiUser
    # The ids of each user's records, by route parameter.
    records: dict[str, dict[str, str]]
    private_records: dict[str, str]
    # Values for each route parameter that the viewer may use.
    visible_ids: dict[str, list]


def build_receipt(user):
    return FAKE_STORE.sign_receipt(Store.GOOGLE, purchase_key=user.username).model_dump()


async def create_place_records(user, text, **options):
    place = await user.create_place(title=f"{text} cafe", category="cafe", **options)
    path = f"/places/{place['id']}"
    note = await send_request(user, "POST", f"{path}/notes", text=f"{text} note")
    song = await send_request(user, "POST", f"{path}/songs", title=text, artist=text)
    return {
        "place_id": place["id"],
        "key": place["photoKey"],
        "note_id": note["id"],
        "song_id": song["id"],
    }


async def create_import_records(user, text):
    rows = f"{text} pin,{FLORENCE.lat},{FLORENCE.lng},{text}\n{text} unlocated,,,{text}"
    summary = await import_file(user, f"name,lat,lng,note\n{rows}", f"{text}.csv")
    return {
        "import_id": summary["id"],
        "unlocated_id": (await list_unlocated_places(user))[0]["id"],
    }


async def create_user_records(user, text, position):
    records = await create_place_records(user, text, position=position)
    place_id = records["place_id"]
    avatar_key = await user.upload_photo(purpose="avatar")
    await send_request(user, "PATCH", "/me", photoKey=avatar_key, isFindableByContacts=True)
    device = {"timeZone": "Europe/Rome", "position": FLORENCE.model_dump(), "pushToken": text}
    await send_request(user, "PATCH", "/me/device", **device)
    shared_list = await send_request(user, "POST", "/lists", name=text, placeId=place_id)
    starts_at = (user.clock.get_time() + timedelta(days=1)).isoformat()
    meetup = await send_request(
        user, "POST", "/meetups", placeId=place_id, title=text, startsAt=starts_at
    )
    target = {"targetType": "list", "targetId": shared_list["id"]}
    link = await send_request(user, "POST", "/share-links", **target)
    return records | {
        "token": link["token"],
        "user_id": user.id,
        "avatar_key": avatar_key,
        "list_id": shared_list["id"],
        "meetup_id": meetup["id"],
        "chat_id": meetup["chatId"],
    }


async def use_records(user, text, *, owner, records):
    """Makes `user` interact with everything that `owner` has created."""
    place_path = f"/places/{records['place_id']}"
    list_path = f"/lists/{records['list_id']}"
    await send_request(owner, "PUT", f"{list_path}/members/{user.id}")
    for path in (
        f"{place_path}/love",
        f"{place_path}/save",
        f"{list_path}{place_path}/vote",
        f"/songs/{records['song_id']}/heart",
        f"/meetups/{records['meetup_id']}/attendance",
    ):
        await send_request(user, "PUT", path)
    await send_request(user, "PUT", f"/notes/{records['note_id']}/reaction", emoji="👍")
    await send_request(user, "POST", f"/users/{owner.id}/views")
    await send_request(user, "POST", f"{place_path}/notes", text=text)
    await send_request(user, "POST", f"{place_path}/songs", title=text, artist=text)
    read_json(await post_message(user, records["chat_id"], text=text))


async def create_photo_checkin(user, place_id):
    photo_key = await user.upload_photo()
    fix = FLORENCE.model_dump() | {"source": "live", "accuracyM": 8, "isSharedWithFriends": True}
    await send_request(user, "POST", f"/places/{place_id}/checkins", **fix, photoKey=photo_key)
    return photo_key


async def create_plan(user):
    body = {"text": "1 day", **FLORENCE.model_dump()}
    return (await send_request(user, "POST", "/assistant/search", **body))["plan"]


async def create_scenario(context, create_user):
    texts = {name: name.title() for name in ("alice", "bob", "carol", "erin")} | {"mallory": SECRET}
    users = {name: await create_user(text.lower()) for name, text in texts.items()}
    alice, bob, carol, erin, mallory = users.values()
    for user, followee in permutations(users.values(), 2):
        await send_request(user, "PUT", f"/users/{followee.id}/follow")
    records = {
        name: await create_user_records(users[name], text, offset_position(east_m=5 * index))
        for index, (name, text) in enumerate(texts.items())
    }
    private_records = await create_place_records(alice, SECRET, visibility="private")
    private_records |= await create_import_records(alice, SECRET)
    for name in ("alice", "bob"):
        note_path = f"/places/{records[name]['place_id']}/private-note"
        await send_request(alice, "PUT", note_path, text=SECRET)
    note_path = f"/places/{records['mallory']['place_id']}/private-note"
    await send_request(bob, "PUT", note_path, text="Bob")

    for name, owner_name in (
        *(("bob", "alice"), ("carol", "alice"), ("mallory", "alice")),
        *(("alice", "bob"), ("carol", "bob"), ("mallory", "bob")),
        ("bob", "mallory"),
    ):
        context.gateways.clock.advance(seconds=1)
        await use_records(
            users[name], texts[name], owner=users[owner_name], records=records[owner_name]
        )
    for name, owner_name in (("bob", "alice"), ("alice", "bob"), ("mallory", "alice")):
        place_id = records[owner_name]["place_id"]
        records[name]["photo_key"] = await create_photo_checkin(users[name], place_id)
    for name in ("alice", "mallory"):
        chat_id = records[name]["direct_chat_id"] = await open_chat(users[name], bob)
        read_json(await post_message(users[name], chat_id, text=texts[name]))
    # A third user passes mallory's place on to the viewer.
    forwarded_id = records["mallory"]["place_id"]
    read_json(await post_message(alice, records["alice"]["direct_chat_id"], placeId=forwarded_id))
    await send_request(alice, "PUT", f"/lists/{records['bob']['list_id']}/places/{forwarded_id}")

    for name in ("alice", "mallory"):
        list_path = f"/lists/{records[name]['list_id']}"
        list_plan = await send_request(users[name], "POST", f"{list_path}/plan", dayCount=1)
        records[name]["plan_id"] = list_plan["id"]
        chat_id = (await send_request(bob, "GET", list_path))["chatId"]
        records[name]["list_chat_id"] = chat_id
        read_json(await post_message(mallory, chat_id, text=SECRET))
    # The viewer shares a plan that has a private stop, and a name from the user to be blocked.
    plan_path = f"/plans/{records['alice']['plan_id']}"
    private_ids = [private_records["place_id"]]
    await send_request(alice, "POST", f"{plan_path}/stops", placeIds=private_ids, dayIndex=0)
    await send_request(mallory, "PATCH", plan_path, name=SECRET)

    plan = await create_plan(bob)
    await run_all_jobs(context)
    unplanned_place = await erin.create_place(position=offset_position(east_m=40))
    visible_ids = await collect_visible_ids(bob, records, plan)
    visible_ids["place_id"].append(unplanned_place["id"])
    for name, value in (await create_import_records(bob, "Bob")).items():
        visible_ids[name] = [value]
    return Scenario(alice, bob, carol, erin, mallory, records, private_records, visible_ids)


async def collect_visible_ids(viewer, records, plan):
    shared_names = records["alice"].keys() & records["bob"].keys()
    ids = {name: [records["alice"][name], records["bob"][name]] for name in shared_names}
    areas = [
        read_json(await viewer.get("/areas/lookup", params=position.model_dump()))
        for position in (FLORENCE, EMPTY_AREA_POSITION)
    ]
    city = read_json(await viewer.get("/cities/nearest", params=FLORENCE.model_dump()))
    notifications = read_json(await viewer.get("/notifications"))["items"]
    place = read_json(await viewer.get(f"/places/{records['alice']['place_id']}"))
    stop_ids = [stop["id"] for stop in plan["days"][0]["stops"]]
    return ids | {
        "user_id": [*ids["user_id"], records["erin"]["user_id"]],
        "chat_id": [
            *ids["chat_id"],
            records["alice"]["direct_chat_id"],
            records["alice"]["list_chat_id"],
        ],
        "area_id": [area["id"] for area in areas],
        "checkin_id": [place["todayCheckin"]["id"]],
        "checkin_photo_key": [place["todayCheckin"]["photoKey"]],
        "city_id": [city["id"]],
        "notification_id": [item["id"] for item in notifications],
        "notification_type": ["trending"],
        "plan_id": [plan["id"], records["alice"]["plan_id"]],
        "stop_id": stop_ids[:1],
        "stop_ids": [stop_ids],
        "new_id": [str(uuid4())],
        "new_photo_key": [await viewer.upload_photo()],
        "new_avatar_key": [await viewer.upload_photo(purpose="avatar")],
        "receipt": [build_receipt(viewer)],
    }
