import random

import pytest

from hereabouts.core.geo import build_distance_m, wrap_longitude
from hereabouts.core.schemas import Position
from hereabouts.features.cities.gazetteer import select_cities
from hereabouts.features.cities.proximity import list_cities_in_margin
from hereabouts.models.cities import cities

CENTERS = {
    "London": (51.5, -0.1),
    "Fiji, across the antimeridian": (-17, 180),
    "Svalbard": (78.2, 15.6),
    "Norilsk": (69.35, 88.2),
}


@pytest.mark.parametrize("margin_m", [4_000, 100_000, 1_600_000])
@pytest.mark.parametrize("name", CENTERS)
async def test_index_finds_the_cities_of_a_full_scan(context, name, margin_m):
    rng, (lat, lng) = random.Random(name), CENTERS[name]
    points = [
        Position(lat=rng.gauss(lat, 0.05), lng=wrap_longitude(rng.gauss(lng, 0.1)))
        for _ in range(4)
    ]

    async with context.session_factory() as session:
        for point in points:
            distance_m = build_distance_m(point, cities.c.lat, cities.c.lng)
            statement = select_cities().where(distance_m - cities.c.extent_m <= margin_m)
            expected_ids = set(await session.scalars(statement))

            found = await list_cities_in_margin(session, point, margin_m)

            assert {city.id for city in found} == expected_ids
