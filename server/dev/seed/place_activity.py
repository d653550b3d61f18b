from dev.seed.context import SeedContext


async def seed_place_activity(context: SeedContext) -> None:
    pass
