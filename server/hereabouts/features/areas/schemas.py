from datetime import datetime
from typing import Self

from pydantic import model_validator

from hereabouts.core.schemas import ApiModel, Bounds
from hereabouts.queries.ranks import RankingRow
from hereabouts.queries.summaries import UserSummary


class AreaViewport(Bounds):
    @model_validator(mode="after")
    def validate_latitude_order(self) -> Self:
        if self.south > self.north:
            raise ValueError("south exceeds north")
        return self


class AreaSummary(ApiModel):
    id: str
    bounds: Bounds
    # Null if the area has no owner, or if the viewer may not see the owner.
    owner: UserSummary | None
    # Null only if the area has no owner.
    owned_since: datetime | None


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


class MapAreas(ApiModel):
    areas: list[AreaSummary]
    # True if the viewport holds too many owned areas; `areas` is then spread evenly over it.
    is_sampled: bool


class AreaRankingRow(RankingRow):
    place_count: int
    love_count: int


class AreaRanking(ApiModel):
    rows: list[AreaRankingRow]
