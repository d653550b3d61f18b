from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator

from hereabouts.core.schemas import ApiModel, Bounds
from hereabouts.features.rankings.ranks import RankingRow
from hereabouts.queries.summaries import UserSummary


class AreaViewport(Bounds):
    @model_validator(mode="after")
    def validate_latitude_order(self) -> Self:
        if self.south > self.north:
            raise ValueError("south must not exceed north")
        return self


class AreaContest(StrEnum):
    """One more place would change the owner: one by the viewer, or one by the viewer's rival."""

    WITHIN_REACH = "within_reach"
    AT_RISK = "at_risk"


class AreaSummary(ApiModel):
    id: str
    bounds: Bounds
    # Null if the area has no owner, or if the viewer may not see the owner.
    owner: UserSummary | None
    # Null only if the area has no owner.
    owned_since: datetime | None
    contest: AreaContest | None


class AreaDetail(AreaSummary):
    city_name: str
    place_count: int
    love_count: int
    explorer_count: int
    leader_score: int
    viewer_score: int
    # 0 for the owner.
    required_place_count: int
    # The owner's lead over the runner-up.
    lead_points: int


class AreaStanding(AreaSummary):
    # The viewer's score minus the best other score.
    score_difference: int
    # Of the viewer's most loved place in the area, which has no name of its own.
    place_title: str
    place_photo_key: UUID
    city_name: str


class AreaStandingList(ApiModel):
    count: int
    # The nearest 100, nearest first.
    areas: list[AreaStanding]


class AreaStandings(ApiModel):
    owned: AreaStandingList
    within_reach: AreaStandingList
    at_risk: AreaStandingList


class MapAreas(ApiModel):
    areas: list[AreaSummary]
    # True if the viewport holds too many owned areas; `areas` is then spread evenly over it.
    is_sampled: bool


class AreaRankingRow(RankingRow):
    place_count: int
    love_count: int


class AreaRanking(ApiModel):
    rows: list[AreaRankingRow]
