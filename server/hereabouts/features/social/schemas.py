from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from hereabouts.core.limits import MAX_CONTACT_HASHES_PER_REQUEST, MAX_SEARCH_LENGTH
from hereabouts.core.pagination import PageRequest
from hereabouts.core.schemas import ApiModel, Latitude, Longitude, Text
from hereabouts.queries.summaries import UserSummary

EmailHash = Annotated[str, StringConstraints(pattern=r"^[0-9a-fA-F]{64}$", to_lower=True)]


def normalize_username_prefix(text: str) -> str:
    return text.removeprefix("@").lower()


class UserListItem(UserSummary):
    """A user and their relationship to the viewer. Both flags together mean friends."""

    is_followee: bool
    is_follower: bool
    place_count: int
    area_count: int


class BlockedUser(UserSummary):
    """The names are those at `blockedAt`, and empty if that user had blocked the viewer first."""

    blocked_at: datetime


class UserSearch(PageRequest):
    username: Annotated[
        Text, Field(max_length=MAX_SEARCH_LENGTH), AfterValidator(normalize_username_prefix)
    ]


class ContactHashes(ApiModel):
    """Hex SHA-256 digests of lower-cased email addresses without whitespace."""

    email_hashes: Annotated[list[EmailHash], Field(max_length=MAX_CONTACT_HASHES_PER_REQUEST)]


class ContactMatch(ApiModel):
    email_hash: str
    user: UserListItem


class OptionalPosition(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None


class UserPreview(UserListItem):
    # Of the user's most loved places.
    place_photo_keys: list[UUID]
    # Where most of the user's recent public places are. Null without any.
    city_name: str | None


class SimilarUser(UserPreview):
    common_place_count: int


class SuggestedUser(UserPreview):
    is_nearby: bool
