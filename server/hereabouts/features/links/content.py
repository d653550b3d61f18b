"""Loads a link's content, for its web page and for the app."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, exists, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.core.time_zones import load_zone
from hereabouts.features.links.schemas import LinkContent, LinkPlace, LinkSchedule
from hereabouts.features.links.targets import resolve_link
from hereabouts.features.meetups.schedule import get_status
from hereabouts.features.plans.service import STOP_ORDER
from hereabouts.models.lists import ListPlace, ListVote
from hereabouts.models.meetups import Meetup
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place
from hereabouts.models.plans import PlanStop
from hereabouts.models.share_links import LinkTargetType, ShareLink
from hereabouts.models.users import User
from hereabouts.queries.summaries import UserSummary
from hereabouts.queries.visibility import is_not_blocked, is_place_listed_for

# A plan shows every stop.
MAX_PLACE_COUNTS = {LinkTargetType.LIST: 30, LinkTargetType.USER: 6}


def select_link_places(link: ShareLink) -> Select[*tuple[Any, ...]]:
    """In display order. Each row also holds the total place count."""
    statement: Select[*tuple[Any, ...]] = (
        select(
            *(Place.id, Place.title, Place.category, Place.lat, Place.lng, Place.city_name),
            Photo.key.label("photo_key"),
            func.count().over().label("place_count"),
        )
        .select_from(Place)
        .outerjoin(Photo, and_(Photo.key == Place.photo_key, Photo.hidden_reason.is_(None)))
        .where(is_place_listed_for(link.creator_id))
        .limit(MAX_PLACE_COUNTS.get(link.target_type))
    )
    match link.target_type:
        case LinkTargetType.PLACE:
            return statement.where(Place.id == link.target_id)
        case LinkTargetType.MEETUP:
            return statement.where(Meetup.id == link.target_id, Meetup.place_id == Place.id)
        case LinkTargetType.LIST:
            vote_count = select(func.count()).where(
                ListVote.list_id == link.target_id,
                ListVote.place_id == Place.id,
                is_not_blocked(link.creator_id, ListVote.user_id),
            )
            return statement.where(
                ListPlace.list_id == link.target_id, ListPlace.place_id == Place.id
            ).order_by(vote_count.scalar_subquery().desc(), ListPlace.created_at, Place.id)
        case LinkTargetType.PLAN:
            day_number = func.dense_rank().over(order_by=PlanStop.day_position)
            return (
                statement.add_columns(day_number.label("day_number"), PlanStop.stay_min)
                .where(PlanStop.plan_id == link.target_id, PlanStop.place_id == Place.id)
                .order_by(*STOP_ORDER)
            )
        case LinkTargetType.USER:
            is_own = (
                Place.owner_id == link.creator_id if link.user_id == link.creator_id else false()
            )
            return statement.where(is_own).order_by(Place.love_count.desc(), Place.id)


async def load_schedule(session: AsyncSession, meetup_id: UUID, now: datetime) -> LinkSchedule:
    meetup = await session.get(Meetup, meetup_id)
    if meetup is None:
        raise NotFoundError
    zone = load_zone(meetup.time_zone)
    return LinkSchedule(
        starts_at=meetup.starts_at.astimezone(zone),
        ends_at=meetup.ends_at.astimezone(zone),
        time_zone=meetup.time_zone,
        status=get_status(meetup, now),
    )


async def load_link_content(
    session: AsyncSession, *, token: str, viewer_id: UUID | None, now: datetime
) -> LinkContent:
    """With `viewer_id`, it also omits the places that are hidden from that user."""
    link, title = await resolve_link(session, token=token, viewer_id=viewer_id)
    statement = select_link_places(link)
    if viewer_id:
        statement = statement.where(is_place_listed_for(viewer_id))
    rows = (await session.execute(statement)).all()
    if not rows and link.target_type not in MAX_PLACE_COUNTS:
        raise NotFoundError
    is_anonymous = link.user_id not in (None, link.creator_id)
    return LinkContent(
        target_type=link.target_type,
        target_id=link.target_id,
        inviter=UserSummary.model_validate(await session.get_one(User, link.creator_id)),
        title="" if is_anonymous else title,
        places=[LinkPlace.model_validate(row._asdict()) for row in rows],
        place_count=rows[0].place_count if rows else 0,
        schedule=await load_schedule(session, link.meetup_id, now) if link.meetup_id else None,
    )


async def require_link_photo(session: AsyncSession, *, token: str, key: UUID) -> None:
    """Raises `NotFoundError` unless the link's page shows the photo now."""
    link, _ = await resolve_link(session, token=token, viewer_id=None)
    places = select_link_places(link).subquery()
    is_avatar = exists().where(User.id == link.creator_id, User.photo_key == key)
    if not await session.scalar(select(or_(exists().where(places.c.photo_key == key), is_avatar))):
        raise NotFoundError
