from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement, true

from hereabouts.core.pagination import PageRequest
from hereabouts.core.schemas import ApiModel, Bounds
from hereabouts.models.places import Category, Place
from hereabouts.models.saves import SaveKind
from hereabouts.queries.follows import OwnerScope

MAX_LEVEL = 22
# Twice the cells of a large phone's viewport.
MAX_SELECTED_CELL_COUNT = 256


class MarkerFilter(ApiModel):
    category: Annotated[list[Category], Field(max_length=len(Category))] = []
    scope: OwnerScope = OwnerScope.ALL

    def build_category_condition(self) -> ColumnElement[bool]:
        return Place.category.in_(self.category) if self.category else true()

    def list_excluded_categories(self) -> list[Category]:
        return [item for item in Category if item not in self.category] if self.category else []


class Viewport(Bounds, MarkerFilter):
    zoom: Annotated[float, Field(ge=0, le=30)]

    @model_validator(mode="after")
    def validate_latitude_order(self) -> Self:
        if self.south > self.north:
            raise ValueError("south must not exceed north")
        return self


class CellSelection(MarkerFilter, PageRequest):
    level: Annotated[int, Field(ge=0, le=MAX_LEVEL)]
    cell: Annotated[list[int], Field(min_length=1, max_length=MAX_SELECTED_CELL_COUNT)]

    @model_validator(mode="after")
    def validate_cells(self) -> Self:
        if not all(0 <= cell < 4**self.level for cell in self.cell):
            raise ValueError(f"cell must be from 0 to {4**self.level - 1} at level {self.level}")
        return self


class MapMarker(ApiModel):
    """One cell's places, at their centroid, represented by the most loved one."""

    cell: int
    lat: float
    lng: float
    place_count: int
    place_id: UUID
    title: str
    photo_key: UUID
    category: Category
    created_at: datetime
    # The owner's color, if the viewer follows the owner.
    ring_color: str | None
    # The viewer's save of the place that `place_id` names.
    save_kind: SaveKind | None


class MapMarkers(ApiModel):
    level: int
    markers: list[MapMarker]
