from dev.seed.context import SeedContext


async def seed_social(context: SeedContext) -> None:
    pass
