"""Helpers for the tests of areas and rankings."""

from contextlib import suppress
from uuid import UUID

from hereabouts.core.errors import NotFoundError
from hereabouts.features.moderation.content import set_hidden_reason
from hereabouts.models.moderation import ContentType
from tests.support import FLORENCE, read_json


async def create_places(user, place_count, **options):
    """One second apart, so that their order is defined."""
    places = []
    for _ in range(place_count):
        user.clock.advance(seconds=1)
        places.append(await user.create_place(**options))
    return places


async def get_area(user, position=FLORENCE):
    return read_json(await user.get("/areas/lookup", params=position.model_dump()))


async def list_ranks(user, path, **params):
    """The rank, username and score of each row."""
    rows = read_json(await user.get(path, params=params))["rows"]
    return [(row["rank"], row["user"] and row["user"]["username"], row["score"]) for row in rows]


async def set_hidden_state(context, place, *, is_hidden):
    async with context.session_factory.begin() as session:
        with suppress(NotFoundError):
            await set_hidden_reason(
                session,
                content_type=ContentType.PLACE,
                content_id=UUID(place["id"]),
                reason="Spam" if is_hidden else None,
                now=context.gateways.clock.get_time(),
            )
