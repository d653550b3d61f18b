from dev.seed.context import SeedContext


async def seed_chats(context: SeedContext) -> None:
    pass
