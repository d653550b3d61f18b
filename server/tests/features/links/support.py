from dataclasses import replace
from html.parser import HTMLParser

from tests.support import FLORENCE, offset_position, read_json


class ParsedPage(HTMLParser):
    def __init__(self, html):
        super().__init__()
        self.elements, self.text = [], ""
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self.elements.append((tag, dict(attrs)))

    def handle_data(self, data):
        self.text += data

    def list_values(self, tag, attribute):
        return [values[attribute] for name, values in self.elements if name == tag]

    def get_property(self, name):
        [content] = [item["content"] for _, item in self.elements if item.get("property") == name]
        return content


async def open_page(client, url):
    response = await client.get(url)
    assert response.status_code == 200
    return ParsedPage(response.text)


def change_settings(app, **values):
    settings = app.state.context.settings
    changed_settings = type(settings)(**settings.model_dump(exclude_unset=True) | values)
    app.state.context = replace(app.state.context, settings=changed_settings)


def post_link(user, target_type, target_id):
    return user.post("/share-links", json={"targetType": target_type, "targetId": target_id})


async def create_link(user, target_type, target_id):
    return read_json(await post_link(user, target_type, target_id))


def accept_link(user, link):
    return user.put(f"/share-links/{link['token']}/acceptance")


def get_preview(user, link):
    return user.get(f"/share-links/{link['token']}")


async def create_list(owner, place, name="Florence weekend"):
    return read_json(await owner.post("/lists", json={"name": name, "placeId": place["id"]}))


async def create_meetup(host, place, **fields):
    body = {"placeId": place["id"], "title": "Dinner", "startsAt": "2027-01-17T18:30:00Z"}
    return read_json(await host.post("/meetups", json=body | fields))


async def create_plan(user, owner):
    """A plan with three new places of `owner`."""
    for index, category in enumerate(("cafe", "nature", "food")):
        position = offset_position(north_m=100 * (index + 1))
        await owner.create_place(title=f"Stop {index}", category=category, position=position)
    body = {"text": "1 day", **FLORENCE.model_dump()}
    return read_json(await user.post("/assistant/search", json=body))["plan"]


async def create_target_link(user, target_type, *, place, place_owner):
    """A link of `user` whose page shows `place`."""
    if target_type == "list":
        target = await create_list(user, place)
    elif target_type == "meetup":
        target = await create_meetup(user, place)
    elif target_type == "plan":
        target = await create_plan(user, place_owner)
    else:
        target = place if target_type == "place" else {"id": user.id}
    return await create_link(user, target_type, target["id"])
