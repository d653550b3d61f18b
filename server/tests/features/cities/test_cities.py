import json
from pathlib import Path

import pytest

from hereabouts.core.schemas import Position
from tests.support import FLORENCE, read_json

DATA_DIRECTORY = Path(__file__).parents[2] / "data"
# Both are model-labelled.
LANDMARKS = json.loads((DATA_DIRECTORY / "landmarks.json").read_text("utf-8"))
TOWNS = json.loads((DATA_DIRECTORY / "towns.json").read_text("utf-8"))


async def get_city(user, position):
    params = {"lat": position["lat"], "lng": position["lng"]}
    return read_json(await user.get("/cities/nearest", params=params))


async def search_cities(user, text, **params):
    return read_json(await user.get("/cities", params={"text": text, **params}))


async def test_positions_get_the_time_zone_of_their_boundary(alice):
    time_zones = [(await get_city(alice, item))["timeZone"] for item in LANDMARKS + TOWNS]

    assert time_zones == [item["expected_time_zone"] for item in LANDMARKS + TOWNS]


async def test_landmarks_get_their_city_except_beside_a_larger_neighbor(alice):
    mismatches = [
        item["name"]
        for item in LANDMARKS
        if (await get_city(alice, item))["name"] != item["expected_city"]
    ]

    assert mismatches == ["Harvard Yard", "Hoboken Terminal"]


async def test_small_towns_get_their_own_name(alice):
    towns = [item for item in TOWNS if item["expected_town"]]

    names = [(await get_city(alice, item))["name"] for item in towns]

    assert names == [item["expected_town"] for item in towns]


@pytest.mark.parametrize(
    ("lat", "lng", "expected_name"),
    [
        (41.8894, 12.47, "Rome"),
        (1.304, 103.832, "Singapore"),
        (22.297, 114.172, "Hong Kong"),
        (51.125, -114.25, "Calgary"),
    ],
)
async def test_district_gets_the_name_of_its_city(alice, lat, lng, expected_name):
    assert (await get_city(alice, {"lat": lat, "lng": lng}))["name"] == expected_name


async def test_overlapping_time_zones_are_decided_by_the_city(alice):
    assert (await get_city(alice, {"lat": 43.8, "lng": 87.6}))["timeZone"] == "Asia/Urumqi"


@pytest.mark.parametrize(
    ("lat", "lng"), [(64.5, -18.5), (-90, 0), (90, 0), (-48.9, -123.4), (-70, 90), (0, 180)]
)
async def test_remote_position_is_near_a_city(alice, lat, lng):
    assert (await get_city(alice, {"lat": lat, "lng": lng}))["name"].startswith("Near ")


async def test_city_is_found_across_the_antimeridian(alice):
    assert (await get_city(alice, {"lat": -16.8, "lng": -179.99}))["name"] == "Near Savusavu"


async def test_place_gets_its_town_and_the_time_zone_of_its_position(alice):
    place = await alice.create_place(position=Position(lat=65.8355, lng=24.1368))

    assert (place["cityName"], place["timeZone"]) == ("Haparanda", "Europe/Stockholm")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("firenze", ("Florence", "IT")),
        ("lodz", ("Łódź", "PL")),
        ("München", ("Munich", "DE")),
        ("東京", ("Tokyo", "JP")),
        ("florence, al", ("Florence", "US")),
        ("par", ("Paris", "FR")),
        ("zerm", ("Zermatt", "CH")),
        ("positano", ("Positano", "IT")),
        ("banff", ("Banff", "CA")),
        ("bled", ("Bled", "SI")),
        ("st pet", ("Saint Petersburg", "RU")),
        ("saint moritz", ("St. Moritz", "CH")),
        ("mountain v", ("Mountain View", "US")),
        ("hay-on-wye", ("Hay", "GB")),
        ("sterzing", ("Vipiteno", "IT")),
        ("tokoy", ("Tokyo", "JP")),
    ],
)
async def test_city_search(alice, text, expected):
    city = (await search_cities(alice, text))[0]

    assert (city["name"], city["countryCode"]) == expected


@pytest.mark.parametrize("text", ["%", ", italy", "rome, narnia", "qqqqqq"])
async def test_city_search_without_a_match(alice, text):
    assert await search_cities(alice, text) == []


async def test_city_search_prefers_what_is_near(alice):
    cities = await search_cities(alice, "florence", lat=34.8, lng=-87.68)

    assert cities[0]["regionName"] == "Alabama"


async def test_namesakes_in_one_country_are_told_apart(alice):
    cities = await search_cities(alice, "santa croce, italy", **FLORENCE.model_dump())

    nearby_names = [city["nearbyCityName"] for city in cities if city["name"] == "Santa Croce"]
    assert "Trieste" in nearby_names
    assert len(set(nearby_names)) == len(nearby_names) > 1
