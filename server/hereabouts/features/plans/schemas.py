from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core import limits
from hereabouts.core.schemas import ApiModel, RequiredText
from hereabouts.models.plans import Occasion
from hereabouts.queries.summaries import PlaceSummary, UserSummary

MINUTES_PER_DAY = 24 * 60

DayIndex = Annotated[int, Field(ge=0, lt=limits.MAX_PLAN_DAY_COUNT)]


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
    arrival_min: int | None = Field(
        default=None, description="On the scale of the day's `startMin`; it can pass midnight."
    )
    is_visited: bool = Field(
        default=False,
        description="The viewer has checked in there on or after the date of `createdAt`.",
    )


class PlanDay(ApiModel):
    index: int
    stops: list[PlanStopDetail]
    start_min: int | None = Field(default=None, description="Minutes after local midnight.")
    stay_min: int
    travel_min: int
    total_min: int
    distance_m: int


class PlanDetail(ApiModel):
    id: UUID
    request: str
    city_name: str
    name: str | None = None
    list_id: UUID | None = None
    members: list[UserSummary] = Field(default=[], description="Those of the list.")
    days: list[PlanDay]
    created_at: datetime


class PlanSummary(ApiModel):
    id: UUID
    request: str
    city_name: str
    name: str | None = None
    list_id: UUID | None = None
    day_count: int
    stop_count: int
    # Of the first available stops.
    stop_titles: list[str] = []
    is_edited: bool = False
    photo_key: UUID | None
    created_at: datetime


class ListPlanCreation(ApiModel):
    day_count: Annotated[int, Field(ge=1, le=limits.MAX_PLAN_DAY_COUNT)] = 1


class PlanUpdate(ApiModel):
    name: Annotated[RequiredText, Field(max_length=limits.MAX_PLAN_NAME_LENGTH)]


class DayStart(ApiModel):
    day_index: DayIndex
    start_min: Annotated[int, Field(ge=0, lt=MINUTES_PER_DAY)] | None = Field(
        description="Minutes after local midnight. Null removes the day's clock times."
    )


class StopAddition(ApiModel):
    """A `dayIndex` that equals the number of days adds a day."""

    place_ids: Annotated[list[UUID], Field(min_length=1, max_length=limits.MAX_PLAN_DAY_STOP_COUNT)]
    day_index: DayIndex


class StopUpdate(ApiModel):
    """`dayIndex` moves the stop to the end of that day. The number of days adds a day."""

    stay_min: Annotated[int, Field(ge=limits.MIN_STAY_MIN, le=limits.MAX_STAY_MIN)] | None = None
    day_index: DayIndex | None = None


class StopReplacement(ApiModel):
    place_id: UUID


class StopOrder(ApiModel):
    """Every stop of one day."""

    stop_ids: Annotated[list[UUID], Field(min_length=1, max_length=limits.MAX_PLAN_DAY_STOP_COUNT)]
