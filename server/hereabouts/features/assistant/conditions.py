"""A query's conditions on `places`, other than its area."""

from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, all_, and_, bindparam, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from hereabouts.features.assistant.parser.interpretation import SearchScope
from hereabouts.features.assistant.query import PERSONAL_SCOPES, PlaceQuery
from hereabouts.features.search.lexemes import LexemeGroups, format_query
from hereabouts.features.search.retrieval import has_lexemes, is_place_searchable, is_place_visited
from hereabouts.models.lists import ListPlace
from hereabouts.models.places import Place
from hereabouts.models.saves import Save, SaveKind
from hereabouts.queries.arrays import is_in_subquery
from hereabouts.queries.disclosure import round_cutoff
from hereabouts.queries.follows import OwnerScope, is_user_in_scope
from hereabouts.queries.nearby_places import PlaceFilter
from hereabouts.queries.visibility import VIEWER_ID, is_place_listed_for


def select_saves(kind: SaveKind) -> Select[UUID]:
    return select(Save.place_id).where(Save.user_id == VIEWER_ID, Save.kind == kind)


CONDITIONS_BY_SCOPE: dict[SearchScope, ColumnElement[bool]] = {
    SearchScope.ALL: true(),
    SearchScope.FOLLOWING: is_user_in_scope(VIEWER_ID, OwnerScope.FOLLOWING, Place.owner_id),
    SearchScope.FRIENDS: is_user_in_scope(VIEWER_ID, OwnerScope.FRIENDS, Place.owner_id),
    SearchScope.SAVED: is_in_subquery(Place.id, select_saves(SaveKind.SAVED)),
    SearchScope.BEEN: is_in_subquery(Place.id, select_saves(SaveKind.BEEN)),
    SearchScope.OWN: Place.owner_id == VIEWER_ID,
    SearchScope.LIST: is_in_subquery(
        Place.id, select(ListPlace.place_id).where(ListPlace.list_id == bindparam("list_id"))
    ),
}


@cache
def build_condition(
    scope: SearchScope, *, has_max_age: bool, is_unvisited: bool, has_probe: bool
) -> ColumnElement[bool]:
    is_allowed = is_place_searchable if scope in PERSONAL_SCOPES else is_place_listed_for
    conditions = [
        is_allowed(VIEWER_ID),
        CONDITIONS_BY_SCOPE[scope],
        Place.category != all_(bindparam("excluded_categories", type_=ARRAY(Text))),
    ]
    if has_max_age:
        conditions.append(Place.created_at >= bindparam("min_created_at"))
    if is_unvisited:
        conditions.append(~is_place_visited(VIEWER_ID))
    if has_probe:
        conditions.append(has_lexemes(bindparam("probe", type_=Text)))
    return and_(*conditions)


def build_place_filter(query: PlaceQuery, probe: LexemeGroups | None = None) -> PlaceFilter:
    """With `probe`, a place's search entry must also match it."""
    parsed = query.parsed
    condition = build_condition(
        parsed.scope,
        has_max_age=bool(parsed.max_age_hours),
        is_unvisited=parsed.is_unvisited,
        has_probe=bool(probe),
    )
    parameters: dict[str, object] = {
        VIEWER_ID.key: query.viewer_id,
        "excluded_categories": list(parsed.excluded_categories),
        "list_id": parsed.named_list and parsed.named_list.id,
        "probe": probe and format_query(probe),
    }
    if parsed.max_age_hours:
        since = query.now - timedelta(hours=parsed.max_age_hours)
        parameters["min_created_at"] = round_cutoff(since, query.center, now=query.now)
    return PlaceFilter(condition, parameters)
