import random
from itertools import pairwise, permutations
from statistics import mean
from uuid import UUID

import pytest

from hereabouts.core.geo import calculate_distance_m
from hereabouts.features.plans.planner import plan_days
from hereabouts.models.places import Category
from hereabouts.queries.nearby_places import Candidate
from tests.support import FLORENCE, offset_position


def create_candidate(index, category, *, north_m=0, east_m=0, love_count=0):
    position = offset_position(north_m=north_m, east_m=east_m)
    distance_m = calculate_distance_m(FLORENCE, position)
    return Candidate(UUID(int=index), category, position.lat, position.lng, love_count, distance_m)


def create_random_city(seed):
    generator = random.Random(seed)
    return [
        create_candidate(
            index,
            generator.choice(list(Category)),
            north_m=generator.gauss(0, 2000),
            east_m=generator.gauss(0, 2000),
            love_count=generator.randrange(30),
        )
        for index in range(generator.randint(5, 80))
    ]


def measure_route_m(stops):
    return sum(calculate_distance_m(*leg) for leg in pairwise(stops))


@pytest.fixture(scope="module")
def random_plans():
    return [plan_days(create_random_city(seed), day_count=1 + seed % 5) for seed in range(200)]


def test_routes_are_within_5_percent_of_the_shortest_order(random_plans):
    ratios = [
        measure_route_m(day)
        / min(measure_route_m([*order, day[-1]]) for order in permutations(day[:-1]))
        for plan in random_plans
        for day in plan
        if len(day) > 1
    ]

    assert mean(ratios) <= 1.05


def test_no_plan_repeats_a_place(random_plans):
    for plan in random_plans:
        stop_ids = [stop.id for day in plan for stop in day]
        assert len(stop_ids) == len(set(stop_ids))


def test_day_with_a_viewpoint_ends_at_one(random_plans):
    days = [day for plan in random_plans for day in plan]

    for day in days:
        has_viewpoint = any(stop.category == Category.VIEWPOINT for stop in day)
        assert (day[-1].category == Category.VIEWPOINT) == has_viewpoint


def test_days_group_nearby_places():
    categories = [Category.CAFE, Category.FOOD, Category.NATURE, Category.VIEWPOINT]
    candidates = [
        create_candidate(index, categories[index // 2], north_m=index % 2 * 9000, east_m=index * 50)
        for index in range(8)
    ]

    days = plan_days(candidates, day_count=2)

    assert [len({stop.lat for stop in day}) for day in days] == [1, 1]


def test_day_mixes_categories():
    cafes = [create_candidate(index, Category.CAFE, east_m=index * 10) for index in range(6)]
    park = create_candidate(6, Category.NATURE, east_m=900)

    assert park in plan_days([*cafes, park], day_count=1)[0]


def test_scarce_places_are_spread_over_the_days():
    candidates = [create_candidate(index, Category.CAFE) for index in range(5)]

    assert [len(day) for day in plan_days(candidates, day_count=3)] == [2, 2, 1]


def test_isolated_place_gives_way_to_a_fuller_day():
    lone_place = create_candidate(0, Category.VIEWPOINT)
    remote_places = [create_candidate(index, Category.CAFE, north_m=200_000) for index in (1, 2)]

    assert plan_days([lone_place, *remote_places], day_count=1) == [remote_places]


def test_day_prefers_spaced_stops_to_adjacent_ones():
    viewpoint = create_candidate(0, Category.VIEWPOINT)
    adjacent_cafe = create_candidate(1, Category.CAFE, east_m=20)
    spaced_cafe = create_candidate(2, Category.CAFE, east_m=400)

    days = plan_days([viewpoint, adjacent_cafe, spaced_cafe], day_count=1, stops_per_day=2)

    assert days == [[spaced_cafe, viewpoint]]
