from dev.seed.context import SeedContext


async def seed_notifications(context: SeedContext) -> None:
    pass
