from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from hereabouts.core.limits import MAX_LIST_NAME_LENGTH, MAX_LIST_PLACE_COUNT
from hereabouts.core.pagination import PageRequest
from hereabouts.core.schemas import ApiModel, RequiredText
from hereabouts.queries.summaries import PlaceSummary, UserSummary

ListName = Annotated[RequiredText, Field(max_length=MAX_LIST_NAME_LENGTH)]


class ListCreation(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry return the same list.")
    name: ListName
    place_id: UUID | None = Field(default=None, description="The list's first place.")


class ListUpdate(ApiModel):
    name: ListName


class ListPlaceAddition(ApiModel):
    place_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_LIST_PLACE_COUNT)]


class ListPageRequest(PageRequest):
    place_id: UUID | None = Field(default=None, description="The place that `hasPlace` tests.")


class ListOverview(ApiModel):
    id: UUID
    name: str
    member_count: int
    place_count: int
    cover_photo_keys: list[UUID]


class ListSummary(ListOverview):
    has_place: bool


class ListDetail(ListOverview):
    owner_id: UUID
    chat_id: UUID
    plan_id: UUID | None
    members: list[UserSummary]


class ListEntry(ApiModel):
    list_id: UUID
    place: PlaceSummary
    added_by: UserSummary | None
    vote_count: int
    has_voted: bool
