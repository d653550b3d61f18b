from hereabouts.core.schemas import Position
from tests.support import FLORENCE, read_json
from tests.system.public_interface.support import (
    create_place_path,
    post_place,
)


async def test_nearest_city_has_a_name_and_a_time_zone(alice):
    city = read_json(await alice.get("/cities/nearest", params=FLORENCE.model_dump()))

    assert (city["name"], city["timeZone"]) == ("Florence", "Europe/Rome")


async def post_assistant_request(user, text, position):
    body = {"text": text, **position.model_dump()}
    return read_json(await user.post("/assistant/search", json=body))


async def test_assistant_reports_its_interpretation(alice):
    answer = await post_assistant_request(alice, "cafes, no food", FLORENCE)

    expected = {"kind": "places", "dayCount": None, "city": None, "scope": "all"}
    expected |= {"categories": ["cafe"], "excludedCategories": ["food"]}
    assert {name: answer["interpretation"][name] for name in expected} == expected


async def test_assistant_answers_with_places(alice, bob):
    madrid = Position(lat=40.4168, lng=-3.7038)
    place = read_json(await post_place(alice, madrid))

    answer = await post_assistant_request(bob, "cafes, no food", madrid)

    assert ([item["id"] for item in answer["places"]], answer["plan"]) == ([place["id"]], None)


async def test_assistant_answers_a_number_of_days_with_a_plan(alice, bob):
    lisbon = Position(lat=38.7223, lng=-9.1393)
    await create_place_path(alice, lisbon)

    answer = await post_assistant_request(bob, "2 days in Lisbon", lisbon)

    interpretation = answer["interpretation"]
    assert (interpretation["kind"], interpretation["dayCount"]) == ("plan", 2)
    assert interpretation["city"]["name"] == "Lisbon"
    assert answer["plan"] is not None
