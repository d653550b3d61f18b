from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from hereabouts.core.limits import MAX_NOTE_LENGTH
from hereabouts.core.schemas import ApiModel, RequiredText
from hereabouts.queries.summaries import UserSummary


class ReactionEmoji(StrEnum):
    THUMBS_UP = "👍"
    HEART = "❤️"
    LAUGH = "😂"
    SURPRISE = "😮"
    THANKS = "🙏"


class NoteCreation(ApiModel):
    # Client-generated; makes a retry return the same note.
    id: UUID = Field(default_factory=uuid4)
    text: Annotated[RequiredText, Field(max_length=MAX_NOTE_LENGTH)]


class ReactionUpdate(ApiModel):
    emoji: ReactionEmoji


class ReactionCount(ApiModel):
    emoji: ReactionEmoji
    count: int


class NoteSummary(ApiModel):
    id: UUID
    text: str
    author: UserSummary
    is_initial: bool
    # Only the author can see a hidden note.
    hidden_reason: str | None
    # The local midnight of its date, unless the note is the viewer's own.
    created_at: datetime
    # In the order of `ReactionEmoji`, without zero counts.
    reactions: list[ReactionCount]
    own_reaction: ReactionEmoji | None
