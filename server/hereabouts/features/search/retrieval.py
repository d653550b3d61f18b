"""Reads the search index."""

import math
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Double,
    Integer,
    Select,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
    cast,
    exists,
    func,
    select,
    true,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.database import list_row_dicts
from hereabouts.core.geo import DistanceM, Point
from hereabouts.core.schemas import Position
from hereabouts.features.search import lexemes
from hereabouts.features.search.index import CELL_LEVELS
from hereabouts.features.search.lexemes import LexemeGroups
from hereabouts.models.places import Category, Place, PlaceStatus
from hereabouts.models.saves import Save, SaveKind
from hereabouts.models.search import PlaceSearchEntry
from hereabouts.queries.nearby_places import Candidate
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_place_visible

RING_RADII_M = (500, 3_500, 25_000, 150_000)
MAX_CELL_COUNT = 25
PUBLIC_QUERY = lexemes.format_query([[lexemes.PUBLIC_LEXEME]])
# Matches no entry.
EMPTY_QUERY = "'@@'"


@dataclass(frozen=True)
class SearchArea:
    viewer_id: UUID
    center: Point
    radius_m: float
    excluded_categories: Collection[Category] = ()
    is_unvisited: bool = False


@dataclass(frozen=True, slots=True)
class IndexedPlace(Candidate):
    title: str
    normalized_title: str
    is_listed: bool
    concept_weights: dict[str, int] = field(compare=False)
    # Whether the entry meets each of the `checks` that it was read with.
    check_results: list[bool] = field(compare=False)

    def __hash__(self) -> int:
        return self.id.int


def is_place_searchable(viewer_id: ViewerId) -> ColumnElement[bool]:
    """The listed places, and the viewer's own that moderation has not hidden."""
    return is_place_visible(viewer_id) & (Place.status == PlaceStatus.ACTIVE)


def is_place_visited(viewer_id: ViewerId) -> ColumnElement[bool]:
    return exists().where(
        Save.user_id == viewer_id, Save.place_id == Place.id, Save.kind == SaveKind.BEEN
    )


def has_lexemes(query_text: str | ColumnElement[str]) -> ColumnElement[bool]:
    query = cast(type_coerce(query_text, Text), TSQUERY)
    return exists().where(
        PlaceSearchEntry.place_id == Place.id, PlaceSearchEntry.lexemes.bool_op("@@")(query)
    )


def bind_queries(name: str) -> ColumnElement[Any]:
    return cast(bindparam(name, type_=ARRAY(Text)), ARRAY(TSQUERY))


def select_entries() -> Select[*tuple[Any, ...]]:
    entry = PlaceSearchEntry
    center = bindparam("center_lat", type_=Double), bindparam("center_lng", type_=Double)
    checks = func.unnest(bind_queries("checks")).table_valued("query").render_derived()
    check_results = select(entry.lexemes.bool_op("@@")(checks.c.query)).correlate(entry)
    return select(
        entry.place_id.label("id"),
        entry.lat,
        entry.lng,
        DistanceM(*center, entry.lat, entry.lng).label("distance_m"),
        entry.normalized_title,
        entry.concept_weights,
        func.array(check_results.scalar_subquery(), type_=ARRAY(Boolean)).label("check_results"),
    )


def join_places(entry_statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    # The offset and the limit keep the planner from reordering: it reads the entries by their
    # index, and then each one's place by its primary key.
    entries = entry_statement.offset(0).lateral()
    place = (
        select(Place.title, Place.category, Place.love_count, Place.is_listed)
        .where(
            Place.id == entries.c.id,
            is_place_searchable(VIEWER_ID),
            Place.category != all_(bindparam("excluded_categories", type_=ARRAY(Text))),
            ~(bindparam("is_unvisited", type_=Boolean) & is_place_visited(VIEWER_ID)),
        )
        .correlate(entries)
        .limit(1)
        .lateral()
    )
    return select(entries, place).join_from(entries, place, true())


def select_probe_matches() -> Select[*tuple[Any, ...]]:
    """For each probe, reads rings of increasing radius until it has `max_count` places."""
    probes = func.unnest(bind_queries("probes")).table_valued("query").render_derived()
    radii = (bindparam(name, type_=ARRAY(Double)) for name in ("inner_radii", "outer_radii"))
    rings = (
        func.unnest(bind_queries("rings"), bind_queries("inner_circles"), *radii)
        .table_valued("query", "inner_query", "inner_radius_m", "outer_radius_m")
        .render_derived()
    )
    entries = select_entries()
    distance_m = entries.selected_columns.distance_m
    ring_matches = join_places(
        entries.where(
            # As two conditions, GIN skips through each one's entries. It consults the second only
            # when the first holds, so the ring, of which every entry is a match, comes first.
            PlaceSearchEntry.lexemes.bool_op("@@")(func.coalesce(rings.c.query, probes.c.query)),
            PlaceSearchEntry.lexemes.bool_op("@@")(probes.c.query),
            # Not an index condition: GIN would evaluate it for every match, and not only up to
            # the limit.
            ~PlaceSearchEntry.lexemes.bool_op("@@")(rings.c.inner_query),
            distance_m <= bindparam("radius_m", type_=Double),
            # A public place's ring is determined by its cell, so that few entries are discarded.
            PlaceSearchEntry.lexemes.bool_op("@@")(cast(PUBLIC_QUERY, TSQUERY))
            | ((distance_m > rings.c.inner_radius_m) & (distance_m <= rings.c.outer_radius_m)),
        ).correlate(probes, rings)
    ).lateral()
    probe_matches = (
        select(ring_matches)
        .join_from(rings, ring_matches, true())
        .limit(bindparam("max_count", type_=Integer))
        .lateral()
    )
    matches = select(probe_matches).join_from(probes, probe_matches, true())
    return matches.limit(bindparam("max_total_count", type_=Integer))


# Cached, because building these statements is slower than running them.
SELECT_PROBE_MATCHES = select_probe_matches()
SELECT_PLACES_BY_ID = join_places(
    select_entries().where(PlaceSearchEntry.place_id == any_(bindparam("ids", type_=ARRAY(Uuid))))
)


# One request searches around the same center several times.
@lru_cache(maxsize=256)
def format_circle_query(lat: float, lng: float, radius_m: float) -> str | None:
    """The cells that cover a circle, or None if it is too large for cells."""
    bounds = quadkeys.get_circle_bounds(Position(lat=lat, lng=lng), radius_m)
    for level in CELL_LEVELS:
        if math.prod(map(len, quadkeys.get_cell_spans(bounds, level))) <= MAX_CELL_COUNT:
            cells = quadkeys.list_cells(bounds, level)
            return lexemes.format_query([[lexemes.get_cell_lexeme(level, cell) for cell in cells]])
    return None


def build_ring_parameters(area: SearchArea) -> dict[str, Any]:
    """Each ring has the viewer's private places, and the cells that the previous one lacks."""
    radii_m = [*(radius_m for radius_m in RING_RADII_M if radius_m < area.radius_m), area.radius_m]
    owner = lexemes.format_query([[lexemes.get_owner_lexeme(area.viewer_id)]])
    circles = [format_circle_query(area.center.lat, area.center.lng, r) for r in radii_m]
    return {
        # Without cells, requiring `PUBLIC_QUERY` would read the posting of every public place.
        "rings": [circle and f"{owner} | {circle}" for circle in circles],
        "inner_circles": [EMPTY_QUERY, *(circle or PUBLIC_QUERY for circle in circles[:-1])],
        "inner_radii": [-1, *radii_m[:-1]],
        "outer_radii": radii_m,
        "radius_m": area.radius_m,
    }


async def fetch_places(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    area: SearchArea,
    checks: Sequence[LexemeGroups],
    parameters: dict[str, Any],
) -> list[IndexedPlace]:
    area_parameters = {
        VIEWER_ID.key: area.viewer_id,
        "center_lat": area.center.lat,
        "center_lng": area.center.lng,
        "excluded_categories": list(area.excluded_categories),
        "is_unvisited": area.is_unvisited,
        "checks": [lexemes.format_query(groups) for groups in checks],
    }
    rows = await session.execute(statement, area_parameters | parameters)
    return [
        IndexedPlace(**row) for row in {row["id"]: row for row in list_row_dicts(rows)}.values()
    ]


async def find_places(
    session: AsyncSession,
    area: SearchArea,
    *,
    probes: Sequence[LexemeGroups],
    count_per_probe: int,
    max_total_count: int | None = None,
    checks: Sequence[LexemeGroups] = (),
) -> list[IndexedPlace]:
    """Places that meet a probe, nearer rings first. A ring with too many gives a sample.

    The probes run in order, and the later ones are skipped once `max_total_count` is reached.
    """
    if not probes:
        return []
    parameters = build_ring_parameters(area) | {
        "probes": [lexemes.format_query(groups) for groups in probes],
        "max_count": count_per_probe,
        "max_total_count": max_total_count,
    }
    return await fetch_places(session, SELECT_PROBE_MATCHES, area, checks, parameters)


async def load_places(
    session: AsyncSession,
    area: SearchArea,
    *,
    place_ids: Collection[UUID],
    checks: Sequence[LexemeGroups] = (),
) -> list[IndexedPlace]:
    """Returns the places of `place_ids` at any distance, unordered."""
    if not place_ids:
        return []
    return await fetch_places(session, SELECT_PLACES_BY_ID, area, checks, {"ids": list(place_ids)})
