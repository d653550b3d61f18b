from dataclasses import replace

import pytest
from sqlalchemy import func, select

from hereabouts.features.cities import loader
from hereabouts.features.cities.gazetteer import CityRecord
from hereabouts.models.cities import cities, city_names

VILLAGE = CityRecord(1, "Saint-Véran", 44.7, 6.87, 600, 245, "Europe/Paris", "FR", "93", 1)


async def test_current_gazetteer_is_not_reloaded(context, monkeypatch):
    monkeypatch.setattr(loader, "read_cities", lambda _: [(VILLAGE, [])])

    async with context.session_factory() as session:
        await loader.load_gazetteer(session)

        assert await session.scalar(select(func.count()).select_from(cities)) > 200_000


async def test_outdated_gazetteer_is_replaced(context, monkeypatch):
    monkeypatch.setattr(loader, "read_cities", lambda _: [(VILLAGE, [])])
    monkeypatch.setattr(loader, "FORMAT_VERSION", loader.FORMAT_VERSION + 1)

    # Closing the session rolls the replacement back.
    async with context.session_factory() as session:
        await loader.load_gazetteer(session)

        assert (await session.scalars(select(city_names.c.name))).all() == ["st veran"]


@pytest.mark.parametrize(
    ("population", "expected_names"),
    [
        (600, ["Saint-Véran-en-Queyras"]),
        (6_000, ["Saint-Véran-en-Queyras", "Sant Veran"]),
        (600_000, ["Saint-Véran-en-Queyras", "Sant Veran", "sheng wei lang", "Сен-Веран", "XSV"]),
    ],
)
def test_larger_town_keeps_more_alternate_names(population, expected_names):
    names = ["Saint-Véran-en-Queyras", "Sant Veran", "sheng wei lang", "Сен-Веран", "XSV"]
    city = replace(VILLAGE, population=population)

    assert loader.filter_alternate_names(city, names) == expected_names
