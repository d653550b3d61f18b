from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from uuid import UUID

from hereabouts.core.text import normalize_text
from hereabouts.features.cities.gazetteer import CityRecord
from hereabouts.features.search.terms import Term
from hereabouts.models.places import Category


class SearchScope(StrEnum):
    ALL = "all"
    FOLLOWING = "following"
    FRIENDS = "friends"
    SAVED = "saved"
    BEEN = "been"
    # The places that the viewer created, private ones included.
    OWN = "own"
    LIST = "list"


@dataclass(frozen=True)
class NamedList:
    id: UUID
    name: str


@dataclass(frozen=True)
class ParsedRequest:
    # As requested, so it may exceed the limit. None unless the request asks for a plan.
    day_count: int | None = None
    terms: tuple[Term, ...] = ()
    excluded_terms: tuple[Term, ...] = ()
    excluded_categories: tuple[Category, ...] = ()
    # "Views only": a plan has no other stops.
    is_exclusive: bool = False
    has_corrections: bool = False
    city: CityRecord | None = None
    # The words that named `city` without a preposition such as "in"; they may be a title instead.
    bare_city_words: tuple[str, ...] = ()
    unknown_city_name: str | None = None
    scope: SearchScope = SearchScope.ALL
    named_list: NamedList | None = None
    is_unvisited: bool = False
    is_near_user: bool = False
    radius_m: int | None = None
    max_age_hours: int | None = None
    result_count: int | None = None

    @property
    def categories(self) -> list[Category]:
        """Attributes imply a category only if no kind does: "cafe with wifi" requests cafes."""
        terms = [term for term in self.terms if term.is_kind and term.category] or self.terms
        categories = dict.fromkeys(term.category for term in terms)
        return [item for item in categories if item and item not in self.excluded_categories]

    @cached_property
    def area_term(self) -> Term | None:
        """An unknown city may be a district, which titles and notes can mention."""
        if not self.unknown_city_name:
            return None
        name = normalize_text(self.unknown_city_name)
        return Term(name, is_literal=True, group=len(self.terms))

    @property
    def keywords(self) -> list[str]:
        return [term.text for term in self.terms if term.is_keyword]
