from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.places import CITY_CENTER
from hereabouts.features.assistant.schemas import AssistantRequest
from hereabouts.features.assistant.service import answer_request

REQUESTS = ("A day of coffee, parks and views", "3 days of food and hidden gems")


async def seed_plans(context: SeedContext) -> None:
    for index, text in enumerate(REQUESTS):
        await answer_request(
            context.session,
            viewer_id=context.users["sam"].id,
            request=AssistantRequest(text=text, lat=CITY_CENTER.lat, lng=CITY_CENTER.lng),
            now=context.now - timedelta(days=1 + 3 * index),
        )
