import random
from itertools import pairwise
from uuid import UUID

import pytest

from hereabouts.core.geo import calculate_distance_m
from hereabouts.features.plans.planner import MAX_STOPS_PER_DAY, plan_days
from hereabouts.features.plans.stop_kinds import StopKind, StopOption, get_stop_kind
from hereabouts.features.search.analysis import calculate_concept_weights
from hereabouts.features.search.retrieval import IndexedPlace
from hereabouts.models.places import Category
from hereabouts.models.plans import Occasion
from tests.support import FLORENCE, offset_position


def create_option(index, category, *, title="Spot", north_m=0, east_m=0, **flags):
    position = offset_position(north_m=north_m, east_m=east_m)
    place = IndexedPlace(
        id=UUID(int=index),
        category=category,
        **position.model_dump(),
        love_count=0,
        distance_m=calculate_distance_m(FLORENCE, position),
        title=title,
        normalized_title=title.lower(),
        is_listed=True,
        concept_weights=calculate_concept_weights(title, category, None),
        check_results=[],
    )
    return StopOption(place, get_stop_kind(place), **flags)


def create_random_city(seed):
    generator = random.Random(seed)
    return [
        create_option(
            index,
            generator.choice([*Category, Category.FOOD]),
            title=generator.choice(["Spot", "Spot", "Spot", "Pub", "Gelato", "Bakery"]),
            north_m=generator.gauss(0, 2000),
            east_m=generator.gauss(0, 2000),
            is_requested=generator.random() < 0.1,
            is_required=index == 0,
        )
        for index in range(generator.randint(3, 60))
    ]


def plan_options(options, **arguments):
    return [[stop.option for stop in day] for day in plan_days(options, **arguments)]


@pytest.fixture(scope="module")
def random_plans():
    return [plan_days(create_random_city(seed), day_count=1 + seed % 5) for seed in range(100)]


@pytest.fixture(scope="module")
def random_days(random_plans):
    return [day for plan in random_plans for day in plan]


def test_no_plan_repeats_a_place(random_plans):
    for plan in random_plans:
        stop_ids = [stop.option.place.id for day in plan for stop in day]
        assert len(stop_ids) == len(set(stop_ids))


def test_required_place_is_a_stop(random_plans):
    for plan in random_plans:
        assert any(stop.option.is_required for day in plan for stop in day)


def test_day_has_a_bounded_number_of_stops(random_days):
    assert {len(day) for day in random_days} <= set(range(1, MAX_STOPS_PER_DAY + 1))


def test_food_stops_are_never_adjacent(random_days):
    for day in random_days:
        for pair in pairwise(day):
            assert {stop.option.place.category for stop in pair} != {Category.FOOD}


def test_occasions_are_in_order(random_days):
    for day in random_days:
        occasions = [stop.occasion for stop in day if stop.occasion]
        assert occasions == sorted(occasions, key=list(Occasion).index)


def test_day_starts_with_coffee_and_ends_at_a_bar_if_it_has_them(random_days):
    for day in random_days:
        kinds = [stop.option.kind for stop in day]
        assert (kinds[0] == StopKind.COFFEE) == (StopKind.COFFEE in kinds)
        assert (kinds[-1] == StopKind.BAR) == (StopKind.BAR in kinds)


def test_late_sunset_follows_dinner():
    categories = [Category.FOOD, Category.FOOD, Category.NATURE, Category.VIEWPOINT]
    options = [create_option(index, category) for index, category in enumerate(categories)]

    [day] = plan_days(options, day_count=1, is_sunset_after_dinner=True)

    assert [stop.occasion for stop in day] == ["lunch", None, "dinner", "sunset"]


def test_daytime_stops_take_the_shortest_order():
    cafe = create_option(0, Category.CAFE)
    parks = [create_option(index, Category.NATURE, east_m=index * 500) for index in (3, 1, 2)]

    [day] = plan_options([cafe, *parks], day_count=1)

    assert [option.place.id.int for option in day] == [0, 1, 2, 3]


def test_days_group_nearby_places():
    categories = [Category.CAFE, Category.FOOD, Category.NATURE, Category.VIEWPOINT]
    options = [
        create_option(index, categories[index // 2], north_m=index % 2 * 9000, east_m=index * 50)
        for index in range(8)
    ]

    days = plan_options(options, day_count=2)

    assert [len({option.place.lat for option in day}) for day in days] == [1, 1]


def test_day_mixes_categories():
    cafes = [create_option(index, Category.CAFE, east_m=index * 10) for index in range(6)]
    park = create_option(6, Category.NATURE, east_m=900)

    assert park in plan_options([*cafes, park], day_count=1)[0]


def test_scarce_places_are_spread_over_the_days():
    options = [create_option(index, Category.NATURE) for index in range(5)]

    assert [len(day) for day in plan_days(options, day_count=3)] == [2, 2, 1]


def test_day_with_more_stops_is_preferred_to_an_isolated_place():
    lone_place = create_option(0, Category.VIEWPOINT)
    remote_places = [create_option(index, Category.NATURE, north_m=200_000) for index in (1, 2)]

    assert plan_options([lone_place, *remote_places], day_count=1) == [remote_places]


def test_day_prefers_spaced_stops_to_adjacent_ones():
    park = create_option(0, Category.NATURE)
    adjacent_meal = create_option(1, Category.FOOD, east_m=20)
    spaced_meal = create_option(2, Category.FOOD, east_m=400)

    assert spaced_meal in plan_options([park, adjacent_meal, spaced_meal], day_count=2)[0]
