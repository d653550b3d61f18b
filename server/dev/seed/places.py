from datetime import timedelta
from typing import Any
from uuid import uuid4

from PIL import Image

from dev.factories import upload_capture
from dev.seed.context import SeedContext
from hereabouts.core.area_grid import get_area_cell
from hereabouts.core.geo import calculate_distance_m
from hereabouts.core.schemas import Position
from hereabouts.features.places.loves import set_love
from hereabouts.features.places.schemas import PlaceCreation
from hereabouts.features.places.service import create_place
from hereabouts.models.photos import PhotoPurpose
from hereabouts.models.places import Category, Place, Visibility

CITY_CENTER = Position(lat=43.7696, lng=11.2558)
PRIVATE_PLACE_COUNT = 2
# The areas around `CITY_CENTER`, north first, by the user who creates most places in each.
NEIGHBORHOODS = (
    ("marco", "marco", "giulia"),
    ("marco", "giulia", "giulia"),
    ("sam", "giulia", "noor"),
    ("sam", "sam", "noor"),
    ("yuki", "yuki", "noor"),
)
NOTES = {
    Category.VIEWPOINT: "Come half an hour before sunset and take the wall on the left.",
    Category.CAFE: "Order at the counter. The window seat frees up after ten.",
    Category.STUDY: "Sockets under every table, and nobody hurries you.",
    Category.HIDDEN: "It looks closed, but the gate is only pushed to.",
    Category.PHOTO: "The light is best early, before the street fills up.",
    Category.FOOD: "Ask what came in today. It is never on the menu.",
    Category.NATURE: "Shade all afternoon. Bring something to sit on.",
}


def find_resident(position: Position, index: int) -> str | None:
    """Residents create every third place and sam every eighth, so that some areas are contested."""
    if index % 8 == 0:
        return "sam"
    cell, center = get_area_cell(position), get_area_cell(CITY_CENTER)
    row = center.row - cell.row + len(NEIGHBORHOODS) // 2
    column = cell.column - center.column + len(NEIGHBORHOODS[0]) // 2
    is_inside = 0 <= row < len(NEIGHBORHOODS) and 0 <= column < len(NEIGHBORHOODS[0])
    return NEIGHBORHOODS[row][column] if is_inside and index % 3 == 2 else None


async def seed_places(context: SeedContext) -> None:
    """One place per photo in `photos/manifest.json`, at a position from `basemap/pois.json`."""
    photos = context.read_json("photos/manifest.json")
    positions = context.random.sample(context.read_json("basemap/pois.json"), len(photos))
    context.random.shuffle(photos)
    users = list(context.users.values())
    for index, (photo, position) in enumerate(zip(photos, positions, strict=True)):
        is_private = index < PRIVATE_PLACE_COUNT
        # Earlier users create more places, so that rankings and areas have clear leaders.
        owner = context.random.choices(users, weights=range(len(users) + 1, 1, -1))[0]
        resident = find_resident(Position.model_validate(position), index)
        # The ages shrink with the index; about one place in six is under a day old.
        age = timedelta(days=40) * (1 - index / len(photos)) ** 2 + timedelta(hours=1)
        place = await seed_place(
            context,
            owner_name="sam" if is_private else resident or owner.username,
            photo=photo,
            position=Position.model_validate(position),
            visibility=Visibility.PRIVATE if is_private else Visibility.PUBLIC,
            age=age,
        )
        if not is_private:
            context.places.append(place)
    context.places.sort(key=lambda place: calculate_distance_m(CITY_CENTER, place))


async def seed_place(
    context: SeedContext,
    *,
    owner_name: str,
    photo: dict[str, Any],
    position: Position,
    visibility: Visibility,
    age: timedelta,
) -> Place:
    owner_id = context.users[owner_name].id
    photo_key = await upload_capture(
        context.session,
        storage=context.gateways.photo_storage,
        uploader_id=owner_id,
        image=Image.open(context.demo_directory / "photos" / photo["file"]),
        position=position,
        purpose=PhotoPurpose(visibility),
        now=context.now - age,
    )
    creation = PlaceCreation(
        id=uuid4(),
        title=photo["title"],
        category=photo["category"],
        lat=position.lat,
        lng=position.lng,
        visibility=visibility,
        photo_key=photo_key,
        note=NOTES.get(photo["category"]),
    )
    await create_place(context.session, owner_id=owner_id, creation=creation, now=context.now - age)
    return await context.session.get_one(Place, creation.id)


async def seed_loves(context: SeedContext) -> None:
    for place in context.places:
        others = [user for user in context.users.values() if user.id != place.owner_id]
        for user in context.random.sample(others, context.random.randint(0, 7)):
            loved_at = place.created_at + (context.now - place.created_at) * context.random.random()
            await set_love(
                context.session, viewer_id=user.id, place_id=place.id, is_loved=True, now=loved_at
            )
