from dev.seed.context import SeedContext
from hereabouts.features.saves.service import save_place

# Two below the limit, so that three more saves open the Paywall.
MAIN_USER_SAVE_COUNT = 8
OTHER_USER_SAVE_COUNT = 3


async def seed_saves(context: SeedContext) -> None:
    for username, user in context.users.items():
        places = [place for place in context.places if place.owner_id != user.id]
        save_count = MAIN_USER_SAVE_COUNT if username == "sam" else OTHER_USER_SAVE_COUNT
        for place in context.random.sample(places, save_count):
            saved_at = place.created_at + (context.now - place.created_at) * context.random.random()
            await save_place(context.session, viewer_id=user.id, place_id=place.id, now=saved_at)
