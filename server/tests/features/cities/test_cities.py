import json
from pathlib import Path

import pytest

from hereabouts.core.schemas import Position
from hereabouts.features.cities.service import find_city

# Model-labelled.
LANDMARKS = json.loads((Path(__file__).parents[2] / "data/landmarks.json").read_text("utf-8"))


def test_landmarks_get_their_time_zone():
    time_zones = [find_city(Position.model_validate(item)).time_zone for item in LANDMARKS]

    assert time_zones == [item["expected_time_zone"] for item in LANDMARKS]


def test_landmarks_get_their_city_except_beside_a_larger_neighbor():
    mismatches = [
        item["name"]
        for item in LANDMARKS
        if find_city(Position.model_validate(item)).name != item["expected_city"]
    ]

    assert mismatches == ["Harvard Yard", "Hoboken Terminal"]


async def test_city_is_not_named_after_its_district(alice):
    response = await alice.get("/cities/nearest", params={"lat": 48.8584, "lng": 2.2945})

    assert response.json()["name"] == "Paris"


@pytest.mark.parametrize(("lat", "lng"), [(64.5, -18.5), (-90, 0), (-48.9, -123.4), (0, 180)])
def test_remote_position_is_near_a_city(lat, lng):
    assert find_city(Position(lat=lat, lng=lng)).name.startswith("Near ")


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
