from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.limits import MAX_PAGE_SIZE
from hereabouts.core.pagination import Page
from hereabouts.core.schemas import ApiModel
from hereabouts.features.chats.schemas import ChatMessage, ChatSummary
from hereabouts.features.lists.schemas import ListDetail, ListEntry
from hereabouts.features.meetups.schemas import Attendee, MeetupDetail
from hereabouts.features.notes.schemas import NoteSummary
from hereabouts.features.places.schemas import PlaceDetail


class OfflineSelection(ApiModel):
    id: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)] = Field(
        default=[], description="Returns only these records. Without it, the whole set."
    )


class OfflineSection(StrEnum):
    SAVED = "saved"
    BEEN = "been"
    PRIVATE = "private"
    # The listed places on which the viewer has a private note, saved or not.
    NOTED = "noted"
    PUBLIC = "public"


class OfflinePlaceSelection(OfflineSelection):
    section: OfflineSection


class OfflineList(ApiModel):
    detail: ListDetail
    entries: list[ListEntry]


class OfflineMeetup(ApiModel):
    detail: MeetupDetail
    attendees: Page[Attendee]


class OfflineChat(ApiModel):
    detail: ChatSummary
    messages: Page[ChatMessage]


class OfflinePlace(ApiModel):
    detail: PlaceDetail
    notes: list[NoteSummary]
