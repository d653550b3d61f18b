"""Aggregates that summarize a group of places, in the columns of `MapCell`."""

from typing import Any

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, cast, func
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.sql.base import ReadOnlyColumnCollection

from hereabouts.models.places import Place

Column = SQLColumnExpression[Any]


def get_ancestor_cell(cell: Column, shift: Column | int) -> ColumnElement[int]:
    return cell.bitwise_rshift(cast(shift, Integer))


def is_place_in_cell(cell: Column, shift: Column | int) -> ColumnElement[bool]:
    return is_descendant(Place.quadkey, cell, shift)


def is_descendant(descendant: Column, cell: Column, shift: Column | int) -> ColumnElement[bool]:
    """A range condition, which an index on `descendant` serves."""
    first, end = (bound.bitwise_lshift(cast(shift, Integer)) for bound in (cell, cell + 1))
    return (descendant >= first) & (descendant < end)


def get_top_place_id(love_count: Column, place_id: Column) -> ColumnElement[Any]:
    """The place with the highest love count represents a group. Ties go to the greater id."""
    order = (love_count.desc().nulls_last(), place_id.desc())
    top_place_id: ColumnElement[Any] = func.array_agg(aggregate_order_by(place_id, *order))[1]
    return top_place_id


def list_top_aggregates(love_count: Column, place_id: Column) -> list[ColumnElement[Any]]:
    return [
        func.max(love_count).label("top_love_count"),
        get_top_place_id(love_count, place_id).label("top_place_id"),
    ]


def list_place_aggregates() -> list[ColumnElement[Any]]:
    return [
        func.count().label("place_count"),
        func.sum(Place.lat).label("lat_sum"),
        func.sum(Place.lng).label("lng_sum"),
        *list_top_aggregates(Place.love_count, Place.id),
    ]


def list_total_aggregates(totals: ReadOnlyColumnCollection[str, Any]) -> list[ColumnElement[Any]]:
    """Merges rows that are themselves totals."""
    return [
        func.sum(totals.place_count).cast(Integer).label("place_count"),
        func.sum(totals.lat_sum).label("lat_sum"),
        func.sum(totals.lng_sum).label("lng_sum"),
        *list_top_aggregates(totals.top_love_count, totals.top_place_id),
    ]
