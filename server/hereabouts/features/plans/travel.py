"""Time estimates. There is no street network, so travel is derived from straight lines."""

import math

from hereabouts.core.geo import Point, calculate_distance_m
from hereabouts.features.plans.schemas import Travel, TravelMode
from hereabouts.models.places import Category

STAY_MIN_BY_CATEGORY = {
    Category.VIEWPOINT: 45,
    Category.CAFE: 45,
    Category.STUDY: 90,
    Category.HIDDEN: 40,
    Category.PHOTO: 30,
    Category.FOOD: 90,
    Category.NATURE: 60,
    Category.OTHER: 45,
}
# Street distance over straight distance.
DETOUR_FACTOR = 1.3
MAX_WALK_DISTANCE_M = 2_500
WALK_SPEED_M_PER_MIN = 80
RIDE_SPEED_M_PER_MIN = 400
RIDE_WAIT_MIN = 10


def estimate_travel(origin: Point, destination: Point) -> Travel:
    distance_m = calculate_distance_m(origin, destination)
    street_distance_m = distance_m * DETOUR_FACTOR
    if distance_m <= MAX_WALK_DISTANCE_M:
        mode, duration_min = TravelMode.WALK, street_distance_m / WALK_SPEED_M_PER_MIN
    else:
        mode = TravelMode.RIDE
        duration_min = RIDE_WAIT_MIN + street_distance_m / RIDE_SPEED_M_PER_MIN
    return Travel(
        mode=mode, distance_m=round(distance_m), duration_min=max(1, math.ceil(duration_min))
    )
