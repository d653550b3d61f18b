from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from hereabouts.core.limits import MAX_DISPLAY_NAME_LENGTH
from hereabouts.core.schemas import ApiModel, RequiredText
from hereabouts.features.social.schemas import UserListItem
from hereabouts.models.users import USER_COLORS


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def require_palette_color(color: str) -> str:
    if color.upper() not in USER_COLORS:
        raise ValueError(f"color is not one of {USER_COLORS}")
    return color.upper()


DisplayName = Annotated[
    RequiredText, Field(max_length=MAX_DISPLAY_NAME_LENGTH), AfterValidator(collapse_whitespace)
]
UserColor = Annotated[
    str, Field(json_schema_extra={"enum": [*USER_COLORS]}), AfterValidator(require_palette_color)
]


class OwnProfileDetails(ApiModel):
    # Distinct viewers in the last 7 days.
    recent_viewer_count: int
    photo_hidden_reason: str | None


class Profile(UserListItem):
    follower_count: int
    followee_count: int
    # Null on another user's profile.
    own_details: OwnProfileDetails | None


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value. A null `photoKey` removes the photo."""

    display_name: DisplayName | None = None
    photo_key: UUID | None = None
    color: UserColor | None = None
    is_findable_by_contacts: bool | None = None
    has_followed_only_messages: bool | None = None
