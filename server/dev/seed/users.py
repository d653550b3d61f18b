from datetime import timedelta

from dev.factories import create_onboarded_user
from dev.seed.context import SeedContext
from hereabouts.models.users import USER_COLORS

DISPLAY_NAMES = {
    "giulia": "Giulia Conti",
    "marco": "Marco Bianchi",
    "noor": "Noor Haddad",
    "sam": "Sam Okafor",
    "yuki": "Yuki Mori",
    "leo": "Leo Fischer",
    "ines": "Inês Duarte",
    "tomas": "Tomás Ruiz",
    "amara": "Amara Diallo",
    "elif": "Elif Kaya",
    "jonas": "Jonas Berg",
    "priya": "Priya Nair",
}


async def seed_users(context: SeedContext) -> None:
    for index, (username, display_name) in enumerate(DISPLAY_NAMES.items()):
        user = await create_onboarded_user(
            context.session, username=username, now=context.now - timedelta(days=90)
        )
        user.display_name = display_name
        user.color = USER_COLORS[index % len(USER_COLORS)]
        user.is_findable_by_contacts = username != "sam"
        context.users[username] = user
