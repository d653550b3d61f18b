from typing import Self

from pydantic import model_validator

from hereabouts.core.pagination import PageRequest
from hereabouts.core.schemas import Latitude, Longitude, Position
from hereabouts.features.map.schemas import MarkerFilter
from hereabouts.queries.summaries import PlaceSummary, UserSummary


class DiscoverRequest(MarkerFilter, PageRequest):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    def get_position(self) -> Position | None:
        if self.lat is None or self.lng is None:
            return None
        return Position(lat=self.lat, lng=self.lng)


class DiscoverPlace(PlaceSummary):
    # The followee of the viewer who loved the place last.
    loved_by: UserSummary | None
    # Over 50 km from the request's position. These places follow all others.
    is_distant: bool
