import json
from pathlib import Path

import pytest

# Model-labelled.
LANDMARKS = json.loads((Path(__file__).parents[2] / "data/landmarks.json").read_text("utf-8"))


async def get_city(user, position):
    params = {"lat": position["lat"], "lng": position["lng"]}
    return (await user.get("/cities/nearest", params=params)).json()


async def test_landmarks_get_their_time_zone(alice):
    time_zones = [(await get_city(alice, item))["timeZone"] for item in LANDMARKS]

    assert time_zones == [item["expected_time_zone"] for item in LANDMARKS]


async def test_landmarks_get_their_city_except_beside_a_larger_neighbor(alice):
    mismatches = [
        item["name"]
        for item in LANDMARKS
        if (await get_city(alice, item))["name"] != item["expected_city"]
    ]

    assert mismatches == ["Harvard Yard", "Hoboken Terminal"]


async def test_city_is_not_named_after_its_district(alice):
    response = await alice.get("/cities/nearest", params={"lat": 48.8584, "lng": 2.2945})

    assert response.json()["name"] == "Paris"


@pytest.mark.parametrize(("lat", "lng"), [(64.5, -18.5), (-90, 0), (-48.9, -123.4), (0, 180)])
async def test_remote_position_is_near_a_city(alice, lat, lng):
    assert (await get_city(alice, {"lat": lat, "lng": lng}))["name"].startswith("Near ")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("flor", "Florianópolis"),
        ("firenze", "Florence"),
        ("lodz", "Łódź"),
        ("München", "Munich"),
        ("florence, it", "Florence"),
    ],
)
async def test_city_search(alice, text, expected):
    response = await alice.get("/cities", params={"text": text})

    assert expected in [city["name"] for city in response.json()[:3]]
