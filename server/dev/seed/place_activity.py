from datetime import datetime, timedelta
from uuid import UUID

from PIL import Image

from dev.factories import upload_capture
from dev.seed.context import SeedContext
from hereabouts.features.checkins.schemas import LiveCheckinCreation
from hereabouts.features.checkins.service import create_live_checkin
from hereabouts.features.notes.schemas import NoteCreation, ReactionEmoji
from hereabouts.features.notes.service import create_note, set_reaction
from hereabouts.features.songs.schemas import SongCreation
from hereabouts.features.songs.service import add_song_heart, create_song
from hereabouts.models.photos import PhotoPurpose
from hereabouts.models.places import Category, Place
from hereabouts.models.saves import Save
from hereabouts.models.users import User

# Encoding photos is the slow part of the seed, so only the most central viewpoints get several.
FEATURED_PLACE_COUNT = 3
FEATURED_VISITOR_COUNT = 5
MAIN_USER_CHECKIN_COUNT = 6
ACTIVE_FRIEND_NAMES = ("marco", "yuki")
NOTES = (
    "Went on a weekday morning and had it to myself.",
    "Worth the detour. Allow more time than you think.",
    "Busy on Saturdays, lovely every other day.",
    "Step-free if you come from the north side.",
    "Brought my parents here and they still talk about it.",
    "Even better in the rain.",
)
SONGS = (
    ("Evening Bells", "River Trio"),
    ("Terracotta", "Lina Sole"),
    ("Slow Tram Home", "The Lamplighters"),
    ("Second Espresso", "Caffè Quartet"),
    ("Under the Arches", "Mira Valente"),
)


async def seed_place_activity(context: SeedContext) -> None:
    viewpoints = [place for place in context.places if place.category == Category.VIEWPOINT]
    featured_places = viewpoints[:FEATURED_PLACE_COUNT]
    for place in context.places:
        is_featured = place in featured_places
        candidates = [
            user
            for name, user in context.users.items()
            if user.id != place.owner_id and name not in ("sam", *ACTIVE_FRIEND_NAMES)
        ]
        visitor_count = FEATURED_VISITOR_COUNT if is_featured else context.random.randint(0, 3)
        visitors = context.random.sample(candidates, visitor_count)
        for visitor in visitors:
            await seed_checkin(
                context, place, visitor, time=pick_time(context, place), has_photo=is_featured
            )
        await seed_notes(context, place, visitors)
        await seed_songs(context, place, visitors)

    for name in ACTIVE_FRIEND_NAMES:
        await seed_checkin(context, featured_places[0], context.users[name], time=context.now)
    await seed_main_user_checkins(context)


def pick_time(context: SeedContext, place: Place) -> datetime:
    """Between the creation of the place and now."""
    return place.created_at + (context.now - place.created_at) * context.random.random()


async def seed_main_user_checkins(context: SeedContext) -> None:
    """Skips saved places, which a check-in would move out of the Saved list."""
    user = context.users["sam"]
    places = [
        place
        for place in context.places
        if place.created_at < context.now - timedelta(days=7)
        and await context.session.get(Save, (user.id, place.id)) is None
    ]
    for index, place in enumerate(context.random.sample(places, MAIN_USER_CHECKIN_COUNT)):
        time = context.now - timedelta(days=index + 1)
        await seed_checkin(context, place, user, time=time, has_photo=True)


async def seed_checkin(
    context: SeedContext, place: Place, user: User, *, time: datetime, has_photo: bool = False
) -> None:
    creation = LiveCheckinCreation(
        source="live", lat=place.lat, lng=place.lng, accuracy_m=8, is_shared_with_friends=True
    )
    if has_photo:
        creation.photo_key = await upload_visitor_photo(context, place, user, creation, time)
    await create_live_checkin(
        context.session, viewer_id=user.id, place_id=place.id, creation=creation, now=time
    )


async def upload_visitor_photo(
    context: SeedContext, place: Place, user: User, creation: LiveCheckinCreation, time: datetime
) -> UUID:
    photos = context.read_json("photos/manifest.json")
    files = [photo["file"] for photo in photos if photo["category"] == place.category]
    # Consecutive visitors of a place get different files.
    file = files[(context.places.index(place) + place.checkin_count) % len(files)]
    return await upload_capture(
        context.session,
        storage=context.gateways.photo_storage,
        uploader_id=user.id,
        image=Image.open(context.demo_directory / "photos" / file),
        position=creation,
        purpose=PhotoPurpose.PUBLIC,
        now=time,
    )


async def seed_notes(context: SeedContext, place: Place, visitors: list[User]) -> None:
    texts = context.random.sample(NOTES, len(visitors) // 2)
    for author, text in zip(visitors, texts, strict=False):
        time = pick_time(context, place)
        note = await create_note(
            context.session,
            viewer_id=author.id,
            place_id=place.id,
            creation=NoteCreation(text=text),
            now=time,
        )
        for user in visitors[len(texts) :]:
            emoji = context.random.choice([ReactionEmoji.THUMBS_UP, ReactionEmoji.HEART])
            await set_reaction(
                context.session, viewer_id=user.id, note_id=note.id, emoji=emoji, now=time
            )


async def seed_songs(context: SeedContext, place: Place, visitors: list[User]) -> None:
    songs = context.random.sample(SONGS, (len(visitors) + 1) // 2)
    for author, (title, artist) in zip(visitors, songs, strict=False):
        song = await create_song(
            context.session,
            viewer_id=author.id,
            place_id=place.id,
            creation=SongCreation(title=title, artist=artist),
            now=pick_time(context, place),
        )
        for user in visitors[context.random.randrange(len(visitors)) :]:
            await add_song_heart(context.session, viewer_id=user.id, song_id=song.id)
