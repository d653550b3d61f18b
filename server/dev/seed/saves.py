from dev.seed.context import SeedContext


async def seed_saves(context: SeedContext) -> None:
    pass
