"""Limits how many public places one user has around one position."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ApiError
from hereabouts.core.geo import Point
from hereabouts.core.limits import (
    MAX_PUBLIC_PLACES_PER_USER_AND_RADIUS,
    PUBLIC_PLACE_LIMIT_RADIUS_M,
)
from hereabouts.core.schemas import ApiModel
from hereabouts.models.places import Place, PlaceStatus, Visibility
from hereabouts.queries.proximity import is_place_within


class PlaceAllowance(ApiModel):
    # How many more public places the viewer may create at the position.
    remaining_count: int


class NearbyPlaceLimitReachedError(ApiError):
    status = 409
    code = "nearby_place_limit_reached"
    title = "The viewer already has 3 public places within 25 m of lat and lng."


async def get_place_allowance(
    session: AsyncSession, *, owner_id: UUID, position: Point
) -> PlaceAllowance:
    """Counts unlisted public places too, since each can become listed without a request."""
    result = await session.execute(
        select(func.count()).where(
            Place.owner_id == owner_id,
            Place.visibility == Visibility.PUBLIC,
            Place.status != PlaceStatus.DELETED,
            is_place_within(position, PUBLIC_PLACE_LIMIT_RADIUS_M),
        )
    )
    remaining_count = MAX_PUBLIC_PLACES_PER_USER_AND_RADIUS - result.scalar_one()
    return PlaceAllowance(remaining_count=max(0, remaining_count))


async def require_place_allowance(
    session: AsyncSession, *, owner_id: UUID, position: Point
) -> None:
    """The owner's lock serializes this check with the insert."""
    allowance = await get_place_allowance(session, owner_id=owner_id, position=position)
    if allowance.remaining_count == 0:
        raise NearbyPlaceLimitReachedError
