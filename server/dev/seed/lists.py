from dev.seed.context import SeedContext


async def seed_lists(context: SeedContext) -> None:
    pass
