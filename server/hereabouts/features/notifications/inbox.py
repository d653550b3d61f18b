from collections.abc import Sequence
from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceType
from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.core.request_scope import get_request_scope
from hereabouts.core.time_zones import load_zone
from hereabouts.features.notifications import subjects
from hereabouts.features.notifications.schemas import HiddenContent, InboxEntry
from hereabouts.models.areas import Area
from hereabouts.models.cities import cities
from hereabouts.models.notifications import Notification, NotificationType
from hereabouts.models.places import Place
from hereabouts.models.users import User
from hereabouts.queries.changes import publish_change
from hereabouts.queries.disclosure import get_area_time_zone, is_new
from hereabouts.queries.locks import lock_user
from hereabouts.queries.summaries import load_place_summaries, load_user_summaries
from hereabouts.queries.visibility import VIEWER_ID, ViewerId, is_place_visible, is_user_visible

ANONYMOUS_TYPES = frozenset({NotificationType.SAVED_YOUR_PLACE, NotificationType.PROFILE_VIEW})
# A host who blocks the owner loses only their name on `meetup_at_your_place`.
BLOCK_EXEMPT_TYPES = ANONYMOUS_TYPES | {NotificationType.MEETUP_AT_YOUR_PLACE}


def is_actor_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    return or_(
        Notification.actor_id.is_(None),
        exists().where(User.id == Notification.actor_id, is_user_visible(viewer_id)),
    )


def is_in_inbox(viewer_id: ViewerId) -> ColumnElement[bool]:
    """An anonymous entry ignores blocks: its disappearance would identify the actor.

    `area_taken` and `content_hidden` always stay, without an actor or place that is not visible.
    """
    has_visible_place = or_(
        Notification.place_id.is_(None),
        exists().where(Place.id == Notification.place_id, is_place_visible(viewer_id)),
    )
    has_visible_actor = or_(Notification.type.in_(BLOCK_EXEMPT_TYPES), is_actor_visible(viewer_id))
    return and_(
        Notification.user_id == viewer_id,
        or_(
            Notification.type.in_([NotificationType.AREA_TAKEN, NotificationType.CONTENT_HIDDEN]),
            and_(has_visible_place, has_visible_actor),
        ),
    )


# Built once, because every app polls the status.
IS_LISTED = and_(is_in_inbox(VIEWER_ID), subjects.has_current_subject(VIEWER_ID))
SELECT_UNREAD_ID = (
    select(Notification.id).filter_by(user_id=VIEWER_ID).where(~Notification.is_read).limit(1)
)
SELECT_LISTED_UNREAD_ID = SELECT_UNREAD_ID.where(IS_LISTED)


def select_entries() -> Select[Notification, str]:
    return (
        select(Notification, cities.c.name)
        .outerjoin(Area, Area.id == Notification.area_id)
        .outerjoin(cities, cities.c.id == Area.city_id)
    )


def get_disclosed_time(notification: Notification, now: datetime) -> datetime:
    """`area_taken` has the time of the taker's place. It is rounded up, so `until` covers it."""
    if notification.area_id is None or is_new(notification.created_at, now):
        return notification.created_at
    zone = load_zone(get_area_time_zone(notification.area_id))
    local_date = notification.created_at.astimezone(zone).date()
    return datetime.combine(local_date, time.max, zone).astimezone(UTC)


async def build_entries(
    session: AsyncSession, *, viewer_id: UUID, rows: Sequence[tuple[Notification, str | None]]
) -> list[InboxEntry]:
    now = get_request_scope(session).now
    actor_ids = {
        row.id: row.actor_id for row, _ in rows if row.actor_id and row.type not in ANONYMOUS_TYPES
    }
    place_ids = {row.place_id for row, _ in rows if row.place_id}
    actors = await load_user_summaries(session, viewer_id=viewer_id, user_ids={*actor_ids.values()})
    places = await load_place_summaries(session, viewer_id=viewer_id, place_ids=place_ids)
    follower_ids = {
        row.actor_id
        for row, _ in rows
        if row.actor_id and row.type == NotificationType.NEW_FOLLOWER
    }
    followee_ids = await subjects.load_followee_ids(
        session, viewer_id=viewer_id, user_ids=follower_ids
    )
    lists = await subjects.load_lists(session, {row.list_id for row, _ in rows if row.list_id})
    meetup_ids = {row.meetup_id for row, _ in rows if row.meetup_id}
    meetups = await subjects.load_meetups(
        session, viewer_id=viewer_id, meetup_ids=meetup_ids, now=now
    )
    return [
        InboxEntry(
            id=row.id,
            type=row.type,
            actor=actors.get(actor_ids[row.id]) if row.id in actor_ids else None,
            place=places.get(row.place_id) if row.place_id else None,
            area_id=row.area_id,
            area_city_name=city_name,
            is_actor_followed=row.type == NotificationType.NEW_FOLLOWER
            and row.actor_id in followee_ids,
            shared_list=lists.get(row.list_id) if row.list_id else None,
            meetup=meetups.get(row.meetup_id) if row.meetup_id else None,
            hidden_content=HiddenContent.model_validate(row.hidden_content)
            if row.hidden_content
            else None,
            is_read=row.is_read,
            created_at=get_disclosed_time(row, now),
        )
        for row, city_name in rows
    ]


async def get_entry(session: AsyncSession, *, viewer_id: UUID, notification_id: UUID) -> InboxEntry:
    result = await session.execute(select_entries().where(Notification.id == notification_id))
    notification, city_name = result.one()
    rows = [(notification, city_name)]
    return (await build_entries(session, viewer_id=viewer_id, rows=rows))[0]


async def list_entries(
    session: AsyncSession, *, viewer_id: UUID, page: PageRequest
) -> Page[InboxEntry]:
    rows, next_cursor = await fetch_page(
        session,
        select_entries().where(IS_LISTED).params({VIEWER_ID.key: viewer_id}),
        sort_keys=[Notification.created_at, Notification.id],
        page=page,
    )
    entries = await build_entries(
        session, viewer_id=viewer_id, rows=[(row[0], row[1]) for row in rows]
    )
    return Page(items=entries, next_cursor=next_cursor)


async def has_unread_entry(session: AsyncSession, *, viewer_id: UUID) -> bool:
    """Planning `IS_LISTED` costs more than the rest of the request, so it runs only if needed."""
    parameters = {VIEWER_ID.key: viewer_id}
    return bool(
        await session.scalar(SELECT_UNREAD_ID, parameters)
        and await session.scalar(SELECT_LISTED_UNREAD_ID, parameters)
    )


async def mark_entries_read(session: AsyncSession, *, viewer_id: UUID, until: datetime) -> None:
    """Also drops their pending pushes, which would spend the cap on what the user has seen."""
    await lock_user(session, viewer_id)
    user_ids = await session.scalars(
        update(Notification)
        .where(
            Notification.user_id == viewer_id,
            ~Notification.is_read,
            Notification.created_at <= until,
        )
        .values(is_read=True, push_due_at=None)
        .returning(Notification.user_id)
    )
    await publish_change(session, ResourceType.INBOX, user_ids=user_ids)
