"""A photo is readable by its uploader, and by whoever may see what it is attached to."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, or_, select

from hereabouts.core.direct_reads import DirectReader
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo, PhotoPurpose
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.arrays import IDS
from hereabouts.queries.disclosure import NOW, TimeValue, is_visitor_photo_shown
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_not_blocked, is_place_visible


def is_photo_readable(viewer_id: ViewerId, now: TimeValue) -> ColumnElement[bool]:
    records = (
        select(Place.id).where(Place.photo_key == Photo.key, is_place_visible(viewer_id)),
        select(User.id).where(User.id == Photo.uploader_id, User.photo_key == Photo.key),
        select(Checkin.id).where(
            Checkin.photo_key == Photo.key,
            Place.id == Checkin.place_id,
            is_place_visible(viewer_id),
            is_visitor_photo_shown(viewer_id, now),
        ),
    )
    is_shared = and_(
        Photo.purpose != PhotoPurpose.PRIVATE,
        Photo.hidden_reason.is_(None),
        is_not_blocked(viewer_id, Photo.uploader_id),
        # Scalar subqueries, since PostgreSQL may run an EXISTS under OR as a scan of the table.
        or_(*(record.limit(1).scalar_subquery().is_not(None) for record in records)),
    )
    return or_(Photo.uploader_id == viewer_id, is_shared)


SELECT_READABLE_KEYS = select(Photo.key).where(
    Photo.key == any_(IDS), is_photo_readable(VIEWER_ID, NOW)
)


async def list_readable_keys(
    reader: DirectReader, *, viewer_id: UUID, keys: Sequence[UUID], now: datetime
) -> list[UUID]:
    parameters = {VIEWER_ID.key: viewer_id, IDS.key: keys, NOW.key: now}
    return [key for (key,) in await reader.fetch_records(SELECT_READABLE_KEYS, parameters)]
