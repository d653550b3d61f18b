from datetime import timedelta

from dev.seed.context import SeedContext
from hereabouts.features.social.relationships import follow_user

# `sam` is friends with giulia, marco and yuki, follows ines, and can follow back leo and elif.
FOLLOWEE_NAMES = {
    "sam": ("giulia", "marco", "yuki", "ines"),
    "giulia": ("sam", "marco", "yuki", "noor", "amara"),
    "marco": ("sam", "giulia", "yuki", "leo", "tomas"),
    "yuki": ("sam", "giulia", "marco", "noor", "priya"),
    "noor": ("giulia", "yuki", "amara", "elif"),
    "leo": ("sam", "giulia", "marco", "jonas"),
    "ines": ("giulia", "noor", "tomas"),
    "tomas": ("giulia", "marco", "ines"),
    "amara": ("giulia", "noor", "priya"),
    "elif": ("sam", "giulia", "noor"),
    "jonas": ("giulia", "marco", "leo"),
    "priya": ("giulia", "yuki", "amara"),
}


async def seed_social(context: SeedContext) -> None:
    for follower_name, followee_names in FOLLOWEE_NAMES.items():
        for followee_name in followee_names:
            await follow_user(
                context.session,
                viewer_id=context.users[follower_name].id,
                user_id=context.users[followee_name].id,
                now=context.now - timedelta(days=context.random.uniform(20, 80)),
            )
