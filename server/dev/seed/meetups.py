from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.seed.context import SeedContext
from dev.seed.places import CITY_CENTER
from hereabouts.features.chats.schemas import MessageCreation
from hereabouts.features.chats.service import create_message
from hereabouts.features.meetups.attendees import join_meetup
from hereabouts.features.meetups.schemas import MeetupCreation
from hereabouts.features.meetups.service import create_meetup
from hereabouts.models.meetups import Meetup, MeetupAudience
from hereabouts.models.places import Category

MIN_VISIBLE_LAT = CITY_CENTER.lat + 0.002


@dataclass(frozen=True)
class DemoMeetup:
    title: str
    category: Category
    day_offset: int
    local_hour: int
    # The first attendee is the host.
    usernames: tuple[str, ...]
    # Username and text.
    messages: tuple[tuple[str, str], ...] = ()
    # Friends of the host. With any, the meetup is for invited people only.
    invitee_names: tuple[str, ...] = ()


MEETUPS = (
    DemoMeetup(
        "Silent study sprint",
        Category.STUDY,
        1,
        9,
        ("yuki", "sam", "priya", "jonas", "elif"),
        (("yuki", "Two rounds of 50 minutes, then coffee."), ("priya", "I’ll hold a table.")),
    ),
    DemoMeetup(
        "Golden hour photo walk",
        Category.VIEWPOINT,
        1,
        16,
        ("giulia", "marco", "noor", "leo", "ines", "tomas", "amara"),
        (("giulia", "Any camera is welcome, phones too."), ("marco", "Bringing a spare tripod.")),
    ),
    DemoMeetup("Picnic and frisbee", Category.NATURE, 4, 12, ("leo", "marco", "amara")),
    DemoMeetup("Espresso tasting", Category.CAFE, 9, 10, ("sam", "giulia", "ines")),
    DemoMeetup(
        "Birthday dinner",
        Category.FOOD,
        6,
        19,
        ("giulia", "marco", "noor"),
        invitee_names=("sam", "marco", "noor", "yuki"),
    ),
    DemoMeetup("Back street wander", Category.HIDDEN, 21, 15, ("noor", "yuki")),
    DemoMeetup(
        "Pizza night",
        Category.FOOD,
        -2,
        20,
        ("marco", "sam", "giulia"),
        (("marco", "Table is booked for eight."), ("giulia", "Save me the window seat!")),
    ),
)


async def seed_meetups(context: SeedContext) -> None:
    for demo in MEETUPS:
        await seed_meetup(context, demo)


async def seed_meetup(context: SeedContext, demo: DemoMeetup) -> None:
    session = context.session
    places = [place for place in context.places if place.category == demo.category]
    # The panel covers the map's southern half.
    place = next((place for place in places if place.lat > MIN_VISIBLE_LAT), places[0])
    day = context.now.astimezone(ZoneInfo(place.time_zone)) + timedelta(days=demo.day_offset)
    starts_at = day.replace(hour=demo.local_hour, minute=0, second=0, microsecond=0)
    now = min(context.now, starts_at) - timedelta(hours=5)
    host_id, *attendee_ids = (context.users[username].id for username in demo.usernames)
    creation = MeetupCreation(
        place_id=place.id,
        title=demo.title,
        starts_at=starts_at,
        audience=MeetupAudience.INVITED if demo.invitee_names else MeetupAudience.PUBLIC,
        invitee_ids=[context.users[name].id for name in demo.invitee_names],
    )
    await create_meetup(session, host_id=host_id, creation=creation, now=now)
    for user_id in attendee_ids:
        now += timedelta(minutes=5)
        await join_meetup(session, viewer_id=user_id, meetup_id=creation.id, now=now)
    meetup = await session.get_one(Meetup, creation.id)
    for username, text in demo.messages:
        now += timedelta(minutes=5)
        await create_message(
            session,
            sender_id=context.users[username].id,
            chat_id=meetup.chat_id,
            creation=MessageCreation(client_message_id=uuid4(), text=text),
            now=now,
        )
