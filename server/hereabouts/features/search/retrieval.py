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
    Integer,
    Select,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    true,
    type_coerce,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core import quadkeys
from hereabouts.core.database import list_row_dicts
from hereabouts.core.geo import DistanceM, Point
from hereabouts.core.schemas import Position
from hereabouts.features.search import lexemes
from hereabouts.features.search.index import CELL_LEVELS, REGION_LEVEL
from hereabouts.features.search.lexemes import LexemeGroups
from hereabouts.models.places import Category, Place, PlaceStatus
from hereabouts.models.saves import Save, SaveKind
from hereabouts.models.search import IS_PRIVATE_ENTRY, IS_PUBLIC_ENTRY, PlaceSearchEntry
from hereabouts.queries.nearby_places import CENTER_LAT, CENTER_LNG, MAX_COUNT, RADIUS_M, Candidate
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_place_visible

RING_RADII_M = (500, 3_500, 25_000, 150_000)
MAX_CELL_COUNT = 25
PUBLIC_QUERY = lexemes.format_query([[lexemes.PUBLIC_LEXEME]])
# Matches no entry.
EMPTY_QUERY = "'@@'"
DISTANCE_M = DistanceM(CENTER_LAT, CENTER_LNG, PlaceSearchEntry.lat, PlaceSearchEntry.lng).label(
    "distance_m"
)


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


def matches_query(query: ColumnElement[Any]) -> ColumnElement[bool]:
    return PlaceSearchEntry.lexemes.bool_op("@@")(query)


def has_lexemes(query_text: str | ColumnElement[str]) -> ColumnElement[bool]:
    query = cast(type_coerce(query_text, Text), TSQUERY)
    return exists().where(PlaceSearchEntry.place_id == Place.id, matches_query(query))


def bind_queries(name: str) -> ColumnElement[Any]:
    return cast(bindparam(name, type_=ARRAY(Text)), ARRAY(TSQUERY))


def select_entries() -> Select[*tuple[Any, ...]]:
    entry = PlaceSearchEntry
    checks = func.unnest(bind_queries("checks")).table_valued("query").render_derived()
    check_results = select(matches_query(checks.c.query)).correlate(entry)
    return select(
        entry.place_id.label("id"),
        entry.lat,
        entry.lng,
        DISTANCE_M,
        entry.normalized_title,
        entry.concept_weights,
        func.array(check_results.scalar_subquery(), type_=ARRAY(Boolean)).label("check_results"),
    )


def select_entries_in_radius() -> Select[*tuple[Any, ...]]:
    return select_entries().where(DISTANCE_M <= RADIUS_M).correlate_except(PlaceSearchEntry)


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


def select_public_matches(
    query: ColumnElement[Any], regional_query: ColumnElement[Any]
) -> Select[*tuple[Any, ...]]:
    """Reads rings of increasing radius until it has `max_count` places."""
    rings = (
        func.unnest(bind_queries("rings"), bind_queries("inner_circles"))
        .table_valued("query", "inner_query")
        .render_derived()
    )
    entries = select_entries_in_radius().where(
        IS_PUBLIC_ENTRY,
        # As two conditions, GIN skips through each one's entries. It consults the second only
        # when the first holds, so the one with fewer entries comes first: a regional query has
        # fewer than a ring, and a worldwide one more.
        matches_query(func.coalesce(regional_query, rings.c.query, query)),
        matches_query(case((regional_query.is_(None), query), else_=rings.c.query)),
        # Not an index condition: GIN would evaluate it for every match, and not only up to
        # the limit.
        ~matches_query(rings.c.inner_query),
    )
    matches = join_places(entries).lateral()
    return select(matches).join_from(rings, matches, true()).limit(MAX_COUNT)


def select_private_matches(query: ColumnElement[Any]) -> Select[*tuple[Any, ...]]:
    """The viewer's nearest `max_count` private places."""
    owner_query = cast(bindparam("owner_query", type_=Text), TSQUERY)
    entries = select_entries_in_radius().where(
        IS_PRIVATE_ENTRY, matches_query(owner_query), matches_query(query)
    )
    return join_places(entries.order_by(DISTANCE_M)).limit(MAX_COUNT)


def select_probe_matches() -> Select[*tuple[Any, ...]]:
    probes = (
        func.unnest(bind_queries("probes"), bind_queries("regional_probes"))
        .table_valued("query", "regional_query")
        .render_derived()
    )
    matches = union_all(
        select_private_matches(probes.c.query),
        select_public_matches(probes.c.query, probes.c.regional_query),
    ).lateral()
    return (
        select(matches)
        .join_from(probes, matches, true())
        .limit(bindparam("max_total_count", type_=Integer))
    )


# Cached, because building these statements is slower than running them.
SELECT_PROBE_MATCHES = select_probe_matches()
SELECT_PLACES_BY_ID = join_places(
    select_entries().where(PlaceSearchEntry.place_id == any_(bindparam("ids", type_=ARRAY(Uuid))))
)


def list_covering_cells(lat: float, lng: float, radius_m: float, level: int) -> list[int]:
    """Empty if the circle is too large for the cells of `level`."""
    bounds = quadkeys.get_circle_bounds(Position(lat=lat, lng=lng), radius_m)
    cell_count = math.prod(map(len, quadkeys.get_cell_spans(bounds, level)))
    return quadkeys.list_cells(bounds, level) if cell_count <= MAX_CELL_COUNT else []


# One request searches around the same center several times.
@lru_cache(maxsize=256)
def format_circle_query(lat: float, lng: float, radius_m: float) -> str | None:
    """The cells that cover a circle, or None if it is too large for cells."""
    for level in CELL_LEVELS:
        if cells := list_covering_cells(lat, lng, radius_m, level):
            return lexemes.format_query([[lexemes.get_cell_lexeme(level, cell) for cell in cells]])
    return None


def build_probe_parameters(
    area: SearchArea, probes: Sequence[LexemeGroups], ring_radii_m: Sequence[int]
) -> dict[str, Any]:
    """Each ring has the cells that the previous one lacks."""
    lat, lng = area.center.lat, area.center.lng
    radii_m = [*(radius_m for radius_m in ring_radii_m if radius_m < area.radius_m), area.radius_m]
    circles = [format_circle_query(lat, lng, radius_m) for radius_m in radii_m]
    regions = list_covering_cells(lat, lng, area.radius_m, REGION_LEVEL)
    return {
        "probes": list(map(lexemes.format_query, probes)),
        "regional_probes": [lexemes.format_regional_query(groups, regions) for groups in probes],
        "owner_query": lexemes.format_query([[lexemes.get_owner_lexeme(area.viewer_id)]]),
        # Without cells, requiring `PUBLIC_QUERY` would read the posting of every public place.
        "rings": circles,
        "inner_circles": [EMPTY_QUERY, *(circle or PUBLIC_QUERY for circle in circles[:-1])],
        RADIUS_M.key: area.radius_m,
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
        CENTER_LAT.key: area.center.lat,
        CENTER_LNG.key: area.center.lng,
        "excluded_categories": list(area.excluded_categories),
        "is_unvisited": area.is_unvisited,
        "checks": [lexemes.format_query(groups) for groups in checks],
    }
    rows = await (await session.connection()).execute(statement, area_parameters | parameters)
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
    is_sparse: bool = False,
) -> list[IndexedPlace]:
    """Places that meet a probe, nearer rings first. A ring with too many gives a sample.

    `count_per_probe` applies to the public places and to the viewer's private ones separately.
    The probes run in order, and the later ones are skipped once `max_total_count` is reached.
    With `is_sparse`, few places are expected to match, so the whole area is tried first.
    """
    if not probes:
        return []
    counts = {MAX_COUNT.key: count_per_probe, "max_total_count": max_total_count}

    async def fetch_matches(ring_radii_m: Sequence[int]) -> list[IndexedPlace]:
        parameters = build_probe_parameters(area, probes, ring_radii_m) | counts
        return await fetch_places(session, SELECT_PROBE_MATCHES, area, checks, parameters)

    if is_sparse and len(all_matches := await fetch_matches(())) < count_per_probe:
        return all_matches
    return await fetch_matches(RING_RADII_M)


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
