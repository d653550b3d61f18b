from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, AnyUrl, Field, UrlConstraints

from hereabouts.core.limits import MAX_SONG_TEXT_LENGTH, MAX_URL_LENGTH
from hereabouts.core.schemas import ApiModel, RequiredText
from hereabouts.queries.summaries import UserSummary


def reject_credentials(url: AnyUrl) -> AnyUrl:
    """In `https://music.example@other.example`, the user name reads as the host."""
    if url.username or url.password:
        raise ValueError("previewUrl must not hold a user name or a password")
    return url


SongText = Annotated[RequiredText, Field(max_length=MAX_SONG_TEXT_LENGTH)]
SongUrl = Annotated[
    AnyUrl,
    UrlConstraints(allowed_schemes=["https"], host_required=True, max_length=MAX_URL_LENGTH),
    AfterValidator(reject_credentials),
]


class SongCreation(ApiModel):
    # Client-generated; makes a retry return the same song.
    id: UUID = Field(default_factory=uuid4)
    title: SongText
    artist: SongText
    preview_url: SongUrl | None = None


class SongSummary(ApiModel):
    id: UUID
    title: str
    artist: str
    preview_url: str | None
    added_by: UserSummary
    heart_count: int
    is_hearted: bool
    # Only the user who added a hidden song can see it.
    hidden_reason: str | None
    # The local midnight of its date, unless the viewer added the song.
    created_at: datetime
