from dev.seed.context import SeedContext


async def seed_plans(context: SeedContext) -> None:
    pass
