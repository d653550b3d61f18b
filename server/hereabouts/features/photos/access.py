"""A photo is readable by its uploader, and by whoever may see what it is attached to."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import DateTime, and_, any_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.request_scope import get_request_scope
from hereabouts.models.checkins import Checkin
from hereabouts.models.photos import Photo, PhotoPurpose
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.disclosure import is_visitor_photo_shown
from hereabouts.queries.summaries import IDS
from hereabouts.queries.visibility import VIEWER_ID, is_not_blocked, is_place_visible

NOW = bindparam("now", type_=DateTime(timezone=True))

# Scalar subqueries, since PostgreSQL may run an EXISTS under OR as a scan of the whole table.
IS_ON_VISIBLE_RECORD = or_(
    *(
        statement.limit(1).scalar_subquery().is_not(None)
        for statement in (
            select(Place.id).where(Place.photo_key == Photo.key, is_place_visible(VIEWER_ID)),
            select(User.id).where(User.id == Photo.uploader_id, User.photo_key == Photo.key),
            select(Checkin.id).where(
                Checkin.photo_key == Photo.key,
                Place.id == Checkin.place_id,
                is_place_visible(VIEWER_ID),
                is_visitor_photo_shown(VIEWER_ID, NOW),
            ),
        )
    )
)
IS_SHARED = and_(
    Photo.purpose != PhotoPurpose.PRIVATE,
    Photo.hidden_reason.is_(None),
    is_not_blocked(VIEWER_ID, Photo.uploader_id),
    IS_ON_VISIBLE_RECORD,
)
SELECT_READABLE_KEYS = select(Photo.key).where(
    Photo.key == any_(IDS), or_(Photo.uploader_id == VIEWER_ID, IS_SHARED)
)


async def list_readable_keys(
    session: AsyncSession, *, viewer_id: UUID, keys: Collection[UUID]
) -> Sequence[UUID]:
    now = get_request_scope(session).now
    connection = await session.connection()
    result = await connection.scalars(
        SELECT_READABLE_KEYS, {VIEWER_ID.key: viewer_id, IDS.key: list(keys), NOW.key: now}
    )
    return result.all()


async def require_photo_access(session: AsyncSession, *, viewer_id: UUID, key: UUID) -> None:
    if not await list_readable_keys(session, viewer_id=viewer_id, keys=[key]):
        raise NotFoundError
