"""The demo city. Every person and place in it is invented."""

import random
from pathlib import Path

from sqlalchemy import select

from dev.seed.chats import seed_chats
from dev.seed.context import SeedContext
from dev.seed.lists import seed_lists
from dev.seed.meetups import seed_meetups
from dev.seed.notifications import seed_notifications
from dev.seed.place_activity import seed_place_activity
from dev.seed.places import seed_loves, seed_places
from dev.seed.plans import seed_plans
from dev.seed.saves import seed_saves
from dev.seed.social import seed_social
from dev.seed.users import seed_users
from hereabouts.core.database import create_database_engine, create_session_factory
from hereabouts.core.settings import Settings
from hereabouts.gateways.registry import Gateways
from hereabouts.models.users import User

SEED_STEPS = (
    seed_users,
    seed_places,
    seed_loves,
    seed_social,
    seed_saves,
    seed_place_activity,
    seed_chats,
    seed_lists,
    seed_meetups,
    seed_plans,
    seed_notifications,
)


async def seed_demo_city(settings: Settings, gateways: Gateways, demo_directory: Path) -> None:
    """Seeds only a database that has no user."""
    engine = create_database_engine(settings)
    async with create_session_factory(engine)() as session:
        if await session.scalar(select(User.id).limit(1)) is None:
            print("Seeding the demo city...", flush=True)
            context = SeedContext(
                session, gateways, demo_directory, random.Random(7), gateways.clock.get_time()
            )
            for run_step in SEED_STEPS:
                await run_step(context)
                await session.commit()
    await engine.dispose()
