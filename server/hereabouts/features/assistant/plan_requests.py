"""Turns a request's terms into the planner's preferences."""

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.assistant import candidates
from hereabouts.features.assistant.query import PlaceQuery
from hereabouts.features.plans.stop_kinds import StopKind, StopOption, get_stop_kind
from hereabouts.features.search.ranking import Criteria
from hereabouts.features.search.retrieval import IndexedPlace
from hereabouts.features.search.terms import Term
from hereabouts.features.search.vocabulary import Role

# The maximum detour to a place that fully matches a term.
BONUSES_M = {
    Role.SPECIFIC: 4_000,
    Role.GENERIC: 4_000,
    Role.ATTRIBUTE: 4_000,
    Role.CONTEXT: 500,
    None: 2_000,
}
DIET_IDS = frozenset({"vegetarian", "vegan", "gluten_free", "dairy_free", "halal", "kosher"})
# A food place with one of these concepts matches a diet only if it states that diet.
RISKY_DISH_IDS = ("meat", "seafood")
MIN_RISK_WEIGHT = 40


def filter_meals(
    places: list[IndexedPlace], criteria: Criteria, day_count: int
) -> list[IndexedPlace]:
    """Food stops must match a requested diet, unless that would leave days without a food stop."""
    if not (diets := [term for term in criteria.terms if term.id in DIET_IDS]):
        return places
    meals = {place for place in places if get_stop_kind(place) == StopKind.MEAL}
    kept = {meal for meal in meals if all(criteria.has_term(meal, diet) for diet in diets)}
    if len(kept) < day_count:
        kept |= {
            meal
            for meal in meals
            if all(meal.concept_weights.get(key, 0) < MIN_RISK_WEIGHT for key in RISKY_DISH_IDS)
        }
    rejected = meals - kept
    return [place for place in places if place not in rejected]


def find_best_match(
    places: list[IndexedPlace], criteria: Criteria, term: Term
) -> IndexedPlace | None:
    return max(
        (place for place in places if criteria.has_term(place, term)),
        key=lambda place: (
            term.text in place.normalized_title,
            round(criteria.get_weight(place, term), 1),
            sum(criteria.has_term(place, other) for other in criteria.terms),
            place.love_count,
            -place.distance_m,
        ),
        default=None,
    )


async def list_stop_options(
    session: AsyncSession, query: PlaceQuery, day_count: int
) -> list[StopOption]:
    """Every requested kind, name or word gets its best match as a required stop."""
    criteria = query.criteria
    attributes = [term for term in criteria.terms if term.role == Role.ATTRIBUTE]
    wishes = [term for term in criteria.terms if term.is_kind or term.concept is None]
    places = [
        place
        for place in await candidates.list_plan_candidates(session, query, day_count)
        if not criteria.is_excluded(place)
    ]
    suitable_places = [
        place
        for place in filter_meals(places, criteria, day_count)
        if all(criteria.get_weight(place, term) >= 0 for term in attributes)
    ]
    required = {
        find_best_match(suitable_places, criteria, term) or find_best_match(places, criteria, term)
        for term in wishes
    }
    matches = {p for p in suitable_places if any(criteria.has_term(p, term) for term in wishes)}
    allowed = matches if query.parsed.is_exclusive and matches else set(suitable_places)
    return [
        StopOption(
            place,
            get_stop_kind(place),
            bonus_m=sum(criteria.get_weight(place, t) * BONUSES_M[t.role] for t in criteria.terms),
            is_requested=place in matches or query.is_personal,
            is_required=place in required,
        )
        for place in places
        if place in allowed or place in required
    ]
