from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.schemas import ApiModel
from hereabouts.features.plans.planner import MAX_STOPS_PER_DAY
from hereabouts.models.plans import Occasion
from hereabouts.queries.summaries import PlaceSummary


class TravelMode(StrEnum):
    WALK = "walk"
    RIDE = "ride"


class Travel(ApiModel):
    """An estimate from the straight-line `distanceM`."""

    mode: TravelMode
    distance_m: int
    duration_min: int


class PlanStopDetail(ApiModel):
    """`placeId` and `place` are null when the place is no longer available."""

    id: UUID
    place_id: UUID | None
    place: PlaceSummary | None
    stay_min: int
    occasion: Occasion | None = None
    # From the previous available stop of the day.
    travel: Travel | None


class PlanDay(ApiModel):
    index: int
    stops: list[PlanStopDetail]
    stay_min: int
    travel_min: int
    total_min: int
    distance_m: int


class PlanDetail(ApiModel):
    id: UUID
    request: str
    city_name: str
    days: list[PlanDay]
    created_at: datetime


class PlanSummary(ApiModel):
    id: UUID
    request: str
    city_name: str
    day_count: int
    stop_count: int
    # Of the first available stops.
    stop_titles: list[str] = []
    is_edited: bool = False
    photo_key: UUID | None
    created_at: datetime


class StopReplacement(ApiModel):
    place_id: UUID


class StopOrder(ApiModel):
    """Every stop of one day."""

    stop_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_STOPS_PER_DAY)]
