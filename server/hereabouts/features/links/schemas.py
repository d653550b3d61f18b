from datetime import datetime
from uuid import UUID

from hereabouts.core.schemas import ApiModel
from hereabouts.features.meetups.schemas import MeetupStatus
from hereabouts.models.places import Category
from hereabouts.models.share_links import LinkTargetType
from hereabouts.queries.summaries import UserSummary


class LinkTarget(ApiModel):
    target_type: LinkTargetType
    target_id: UUID


class ShareLinkSummary(LinkTarget):
    """`title` is null while the creator may not share the target."""

    token: str
    url: str
    title: str | None
    created_at: datetime


class LinkPlace(ApiModel):
    """Holds nothing of a viewer or of the place's owner."""

    id: UUID
    title: str
    category: Category
    lat: float
    lng: float
    city_name: str
    photo_key: UUID | None
    # Only for a plan's stop. Days without a public stop are not counted.
    day_number: int | None = None
    stay_min: int | None = None


class LinkSchedule(ApiModel):
    """The times have the offset of `timeZone`."""

    starts_at: datetime
    ends_at: datetime
    time_zone: str
    status: MeetupStatus


class LinkContent(LinkTarget):
    inviter: UserSummary
    # A plan's is its town. Empty for the profile of anyone but the inviter.
    title: str
    # The first of `placeCount`.
    places: list[LinkPlace]
    place_count: int
    # Only for a meetup.
    schedule: LinkSchedule | None


class LinkPreview(LinkContent):
    # Whether the viewer is already a member, an attendee or a friend, or the plan's owner. True for
    # a place and for the profile of anyone but the inviter, which need no acceptance.
    is_accepted: bool
