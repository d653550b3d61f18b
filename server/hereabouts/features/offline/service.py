"""What the app stores for use without a network, loaded through each feature's own rules."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, false, func, or_, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.limits import MAX_LIST_PLACE_COUNT
from hereabouts.core.pagination import Page, PageRequest
from hereabouts.features.chats import messages
from hereabouts.features.chats.access import select_visible_chats
from hereabouts.features.chats.summaries import IS_LISTED, load_chat_summaries
from hereabouts.features.checkins import history
from hereabouts.features.checkins.schemas import Visit
from hereabouts.features.lists.entries import list_entries
from hereabouts.features.lists.summaries import get_list_detail
from hereabouts.features.meetups.attendees import list_attendees
from hereabouts.features.meetups.details import load_meetup_details
from hereabouts.features.meetups.schemas import MeetupDetail
from hereabouts.features.notes.service import load_first_notes
from hereabouts.features.offline import schemas
from hereabouts.features.offline.etags import calculate_etag
from hereabouts.features.places.detail import load_place_details
from hereabouts.features.places.private_notes import select_noted_places
from hereabouts.features.plans.details import get_plan
from hereabouts.features.plans.schemas import PlanDetail
from hereabouts.features.profiles.service import select_user_places
from hereabouts.features.saves.schemas import MyMapSection
from hereabouts.features.saves.service import select_my_map_places
from hereabouts.models.chats import Chat
from hereabouts.models.lists import SharedList
from hereabouts.models.meetups import Meetup
from hereabouts.models.places import Place, PlaceStatus, Visibility
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.models.saves import Save, SaveKind
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.lists import is_plan_visible, select_visible_lists
from hereabouts.queries.meetups import is_attending, is_meetup_active, select_visible_meetups
from hereabouts.queries.summaries import PlaceCollection, PlaceSummary, fetch_place_page

MAX_SECTION_PLACE_COUNT = 20_000
MAX_VISIT_COUNT = 20_000
MAX_PUBLIC_PLACE_COUNT = 1_000
MAX_LIST_COUNT = 50
MAX_PLAN_COUNT = 30
MAX_MEETUP_COUNT = 30
MAX_UPCOMING_MEETUP_COUNT = 100
MAX_CHAT_COUNT = 20
MAX_PLACE_DETAIL_COUNT = 200
NOTES_PER_PLACE = 5
ENDED_MEETUP_RETENTION = timedelta(days=7)


async def list_selected_ids(
    session: AsyncSession, statement: Select[UUID], selection: schemas.OfflineSelection
) -> Sequence[UUID]:
    """The ids that `statement` selects within its limit, restricted to `selection`."""
    ids = (await session.scalars(statement)).all()
    return [item for item in ids if not selection.id or item in selection.id]


def select_section(viewer_id: UUID, selection: schemas.OfflinePlaceSelection) -> PlaceCollection:
    if selection.section == schemas.OfflineSection.PUBLIC:
        statement, sort_keys = select_user_places(viewer_id=viewer_id, user_id=viewer_id)
    elif selection.section == schemas.OfflineSection.NOTED:
        statement, sort_keys = select_noted_places(viewer_id)
    else:
        statement, sort_keys = select_my_map_places(viewer_id, MyMapSection(selection.section))
    if selection.id:
        statement = statement.where(is_any_of(Place.id, selection.id))
    return PlaceCollection(statement, sort_keys)


async def calculate_places_etag(
    session: AsyncSession, *, viewer_id: UUID, selection: schemas.OfflinePlaceSelection
) -> str:
    statement, sort_keys = select_section(viewer_id, selection)
    records = statement.with_only_columns(
        Place.id.label("place_id"), func.row(*sort_keys), maintain_column_froms=True
    )
    return await calculate_etag(session, records.subquery(), viewer_id=viewer_id)


async def list_places(
    session: AsyncSession, *, viewer_id: UUID, selection: schemas.OfflinePlaceSelection
) -> Page[PlaceSummary]:
    statement, sort_keys = select_section(viewer_id, selection)
    is_public = selection.section == schemas.OfflineSection.PUBLIC
    # `model_construct` admits a limit above that of a client's page.
    page = PageRequest.model_construct(
        limit=MAX_PUBLIC_PLACE_COUNT if is_public else MAX_SECTION_PLACE_COUNT
    )
    return await fetch_place_page(
        session, statement, viewer_id=viewer_id, sort_keys=sort_keys, page=page
    )


async def calculate_visits_etag(session: AsyncSession, *, viewer_id: UUID) -> str:
    return await calculate_etag(session, history.select_visits(viewer_id), viewer_id=viewer_id)


async def list_visits(session: AsyncSession, *, viewer_id: UUID) -> Page[Visit]:
    page = PageRequest.model_construct(limit=MAX_VISIT_COUNT)
    return await history.list_visits(session, viewer_id=viewer_id, page=page)


def select_list_ids(viewer_id: UUID) -> Select[UUID]:
    return (
        select_visible_lists(viewer_id)
        .with_only_columns(SharedList.id)
        .order_by(SharedList.updated_at.desc())
        .limit(MAX_LIST_COUNT)
    )


async def list_lists(
    session: AsyncSession, *, viewer_id: UUID, selection: schemas.OfflineSelection
) -> list[schemas.OfflineList]:
    page = PageRequest.model_construct(limit=MAX_LIST_PLACE_COUNT)
    lists = []
    for list_id in await list_selected_ids(session, select_list_ids(viewer_id), selection):
        detail = await get_list_detail(session, viewer_id=viewer_id, list_id=list_id)
        entries = await list_entries(session, viewer_id=viewer_id, list_id=list_id, page=page)
        lists.append(schemas.OfflineList(detail=detail, entries=entries.items))
    return lists


def select_plan_ids(viewer_id: UUID) -> Select[UUID]:
    return (
        select(Plan.id)
        .where(is_plan_visible(viewer_id))
        .order_by(Plan.created_at.desc())
        .limit(MAX_PLAN_COUNT)
    )


async def list_plans(
    session: AsyncSession, *, viewer_id: UUID, selection: schemas.OfflineSelection
) -> list[PlanDetail]:
    return [
        await get_plan(session, viewer_id=viewer_id, plan_id=plan_id)
        for plan_id in await list_selected_ids(session, select_plan_ids(viewer_id), selection)
    ]


async def list_meetups(
    session: AsyncSession, *, viewer_id: UUID, selection: schemas.OfflineSelection, now: datetime
) -> list[schemas.OfflineMeetup]:
    statement = (
        select_visible_meetups(viewer_id)
        .with_only_columns(Meetup.id)
        .where(is_attending(viewer_id), Meetup.ends_at > now - ENDED_MEETUP_RETENTION)
        .order_by(Meetup.ends_at < now, Meetup.starts_at)
        .limit(MAX_MEETUP_COUNT)
    )
    meetup_ids = await list_selected_ids(session, statement, selection)
    details = await load_meetup_details(
        session, viewer_id=viewer_id, meetup_ids=meetup_ids, now=now
    )
    return [
        schemas.OfflineMeetup(
            detail=detail,
            attendees=await list_attendees(
                session, viewer_id=viewer_id, meetup_id=detail.id, page=PageRequest()
            ),
        )
        for detail in details
    ]


async def list_chats(
    session: AsyncSession, *, viewer_id: UUID, selection: schemas.OfflineSelection
) -> list[schemas.OfflineChat]:
    statement = (
        select_visible_chats(viewer_id, Chat.id)
        .where(IS_LISTED)
        .order_by(Chat.updated_at.desc())
        .limit(MAX_CHAT_COUNT)
    )
    chat_ids = await list_selected_ids(session, statement, selection)
    return [
        schemas.OfflineChat(
            detail=detail,
            messages=await messages.list_messages(
                session, viewer_id=viewer_id, chat_id=detail.id, page=PageRequest()
            ),
        )
        for detail in await load_chat_summaries(session, viewer_id=viewer_id, chat_ids=chat_ids)
    ]


def select_place_ids(viewer_id: UUID) -> Select[UUID]:
    """Plan stops and saved places, then visited and private ones. The latest come first."""
    candidates = union_all(
        select(
            Save.place_id, (Save.kind == SaveKind.SAVED).label("is_planned"), Save.created_at
        ).where(Save.user_id == viewer_id),
        select(PlanStop.place_id, true(), Plan.created_at)
        .join(Plan)
        .where(Plan.id.in_(select_plan_ids(viewer_id)), PlanStop.place_id.is_not(None)),
        select(Place.id, false(), Place.created_at).filter_by(
            owner_id=viewer_id, visibility=Visibility.PRIVATE, status=PlaceStatus.ACTIVE
        ),
    ).subquery()
    return (
        select(candidates.c.place_id)
        .group_by(candidates.c.place_id)
        .order_by(func.bool_or(candidates.c.is_planned).desc())
        .order_by(func.max(candidates.c.created_at).desc(), candidates.c.place_id)
        .limit(MAX_PLACE_DETAIL_COUNT)
    )


async def list_place_details(
    session: AsyncSession, *, viewer_id: UUID, selection: schemas.OfflineSelection, now: datetime
) -> list[schemas.OfflinePlace]:
    place_ids = await list_selected_ids(session, select_place_ids(viewer_id), selection)
    details = await load_place_details(session, viewer_id=viewer_id, place_ids=place_ids, now=now)
    notes = await load_first_notes(
        session, viewer_id=viewer_id, place_ids=list(details), count_per_place=NOTES_PER_PLACE
    )
    return [
        schemas.OfflinePlace(detail=detail, notes=notes[place_id])
        for place_id, detail in details.items()
    ]


async def list_upcoming_meetups(
    session: AsyncSession, *, viewer_id: UUID, now: datetime
) -> list[MeetupDetail]:
    list_ids = (await session.scalars(select_list_ids(viewer_id))).all()
    place_ids = (await session.scalars(select_place_ids(viewer_id))).all()
    meetup_ids = await session.scalars(
        select_visible_meetups(viewer_id)
        .with_only_columns(Meetup.id)
        .where(
            is_meetup_active(now),
            or_(is_any_of(Meetup.list_id, list_ids), is_any_of(Meetup.place_id, place_ids)),
        )
        .order_by(Meetup.starts_at, Meetup.id)
        .limit(MAX_UPCOMING_MEETUP_COUNT)
    )
    return await load_meetup_details(
        session, viewer_id=viewer_id, meetup_ids=meetup_ids.all(), now=now
    )
