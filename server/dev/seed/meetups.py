from dev.seed.context import SeedContext


async def seed_meetups(context: SeedContext) -> None:
    pass
