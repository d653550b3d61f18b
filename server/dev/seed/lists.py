from datetime import timedelta

from dev.seed.context import SeedContext
from hereabouts.features.lists.entries import add_list_places, add_list_vote
from hereabouts.features.lists.members import add_list_member
from hereabouts.features.lists.schemas import ListCreation
from hereabouts.features.lists.service import create_list
from hereabouts.models.places import Category

# Name, category, place count, and members. The first member owns the list.
LISTS = (
    ("Rainy day reading", Category.STUDY, 3, ("yuki", "sam")),
    ("Sunsets to catch", Category.VIEWPOINT, 6, ("giulia", "sam", "marco", "yuki", "noor")),
    ("Saturday dinner", Category.FOOD, 4, ("sam", "giulia", "marco")),
)


async def seed_lists(context: SeedContext) -> None:
    session = context.session
    for list_index, (name, category, place_count, usernames) in enumerate(LISTS):
        now = context.now - timedelta(minutes=10 * (len(LISTS) - list_index))
        member_ids = [context.users[username].id for username in usernames]
        owner_id, creation = member_ids[0], ListCreation(name=name)
        await create_list(session, owner_id=owner_id, creation=creation, now=now)
        for user_id in member_ids[1:]:
            now += timedelta(seconds=1)
            await add_list_member(
                session, viewer_id=owner_id, list_id=creation.id, user_id=user_id, now=now
            )
        places = [place for place in context.places if place.category == category]
        for index, place in enumerate(places[:place_count]):
            now += timedelta(seconds=1)
            entry = {"list_id": creation.id, "place_id": place.id}
            adder_id = context.random.choice(member_ids)
            await add_list_places(
                session, viewer_id=adder_id, list_id=creation.id, place_ids=[place.id], now=now
            )
            for voter_id in member_ids[index:]:
                await add_list_vote(session, viewer_id=voter_id, **entry)
