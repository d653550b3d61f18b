from typing import Annotated

from fastapi import APIRouter, Query

from hereabouts.core.limits import MAX_SEARCH_LENGTH
from hereabouts.core.schemas import Position, Text
from hereabouts.features.cities import service
from hereabouts.features.cities.schemas import City

router = APIRouter(tags=["cities"])


@router.get("/cities/nearest")
async def get_nearest_city(position: Annotated[Position, Query()]) -> City:
    return service.find_city(position)


@router.get("/cities")
async def search_cities(text: Annotated[Text, Query(max_length=MAX_SEARCH_LENGTH)]) -> list[City]:
    return service.search_cities(text)
