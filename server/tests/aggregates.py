"""Helpers for the tests of areas and rankings."""

from uuid import UUID

from hereabouts.features.areas.scoring import lock_areas
from hereabouts.features.places.aggregates import update_listing_aggregates
from hereabouts.models.places import Place, PlaceStatus
from hereabouts.queries.locks import lock_viewer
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


async def set_place_status(context, place, status):
    async with context.session_factory.begin() as session:
        await lock_viewer(session, UUID(place["owner"]["id"]))
        await lock_areas(session, [place["areaId"]])
        record = await session.get_one(Place, UUID(place["id"]))
        if record.status != PlaceStatus.DELETED:
            record.status = PlaceStatus(status)
            now = context.gateways.clock.get_time()
            await update_listing_aggregates(session, place=record, now=now)
