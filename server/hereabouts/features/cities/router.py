from typing import Annotated

from fastapi import APIRouter, Query

from hereabouts.core.limits import MAX_SEARCH_LENGTH
from hereabouts.core.schemas import Latitude, Longitude, Position, Text
from hereabouts.features.cities import names, service
from hereabouts.features.cities.schemas import City
from hereabouts.features.dependencies import SessionDep

router = APIRouter(tags=["cities"])


@router.get("/cities/nearest")
async def get_nearest_city(position: Annotated[Position, Query()], session: SessionDep) -> City:
    return await service.find_city(session, position)


@router.get("/cities")
async def search_cities(
    text: Annotated[Text, Query(max_length=MAX_SEARCH_LENGTH)],
    session: SessionDep,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> list[City]:
    """With both `lat` and `lng`, nearer cities rank higher."""
    center = None if lat is None or lng is None else Position(lat=lat, lng=lng)
    return await names.search_cities(session, text, center)
