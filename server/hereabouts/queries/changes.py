"""Publishes `resource:changed` to the users concerned, in the transaction of the change."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.events import ResourceChanged, ResourceType, publish_events
from hereabouts.models.chats import Chat, ChatMember, Message
from hereabouts.models.lists import ListMember, ListPlace, SharedList
from hereabouts.models.meetups import Meetup, MeetupInvitation
from hereabouts.models.places import Place
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.models.private_notes import PrivateNote
from hereabouts.models.saves import Save
from hereabouts.queries.arrays import is_any_of
from hereabouts.queries.lists import HAS_CHAT_ACCESS, is_plan_visible
from hereabouts.queries.visibility import is_not_blocked

# A NOTIFY payload holds at most 8,000 bytes.
MAX_USER_IDS_PER_EVENT = 150


def list_events(
    resource_type: ResourceType, resource_id: UUID | None, user_ids: Iterable[UUID]
) -> list[ResourceChanged]:
    sorted_ids = sorted(set(user_ids))
    return [
        ResourceChanged(
            resource_type=resource_type,
            resource_id=resource_id,
            user_ids=sorted_ids[start : start + MAX_USER_IDS_PER_EVENT],
        )
        for start in range(0, len(sorted_ids), MAX_USER_IDS_PER_EVENT)
    ]


async def publish_change(
    session: AsyncSession,
    resource_type: ResourceType,
    resource_id: UUID | None = None,
    *,
    user_ids: Iterable[UUID],
) -> None:
    """Without `resource_id`, the resource is each recipient's own."""
    await publish_events(session, list_events(resource_type, resource_id, user_ids))


async def publish_changes(
    session: AsyncSession,
    recipients: Select[UUID, UUID] | CompoundSelect[UUID, UUID],
    *resource_types: ResourceType,
) -> None:
    """`recipients` selects a resource id and a user id. It is read at the time of the call."""
    user_ids_by_resource: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for resource_id, user_id in await session.execute(recipients):
        user_ids_by_resource[resource_id].append(user_id)
    events = [
        event
        for resource_type in resource_types
        for resource_id, user_ids in user_ids_by_resource.items()
        for event in list_events(resource_type, resource_id, user_ids)
    ]
    await publish_events(session, events)


def select_list_members(condition: ColumnElement[bool]) -> Select[UUID, UUID]:
    """The members with access to the lists that match `condition`."""
    return (
        select(ListMember.list_id, ListMember.user_id)
        .join(SharedList)
        .where(condition, is_not_blocked(ListMember.user_id, SharedList.owner_id))
    )


async def publish_list_changes(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    await publish_changes(session, select_list_members(condition), ResourceType.LIST)


async def publish_membership_changes(session: AsyncSession, members: Select[UUID, UUID]) -> None:
    """For a list, its chat and its plan, which all show its name and members.

    `members` selects from `ListMember`.
    """
    await publish_changes(session, members, ResourceType.LIST)
    for model, resource_type in ((Chat, ResourceType.CHAT), (Plan, ResourceType.PLAN)):
        recipients = members.join(model, model.list_id == ListMember.list_id).with_only_columns(
            model.id, ListMember.user_id, maintain_column_froms=True
        )
        await publish_changes(session, recipients, resource_type)


async def publish_plan_changes(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """To the owners of the plans that match `condition`, or to the members of their lists."""
    owners = select(Plan.id, Plan.user_id).where(condition, Plan.user_id.is_not(None))
    members = (
        select_list_members(condition)
        .join(Plan, Plan.list_id == SharedList.id)
        .with_only_columns(Plan.id, ListMember.user_id, maintain_column_froms=True)
    )
    await publish_changes(session, members.union_all(owners), ResourceType.PLAN)


async def publish_visit_changes(session: AsyncSession, *, user_id: UUID, place_id: UUID) -> None:
    """For the plans that stop at the place. Only the visitor may learn of the visit."""
    plan_ids = await session.scalars(
        select(Plan.id)
        .join(PlanStop)
        .where(PlanStop.place_id == place_id, is_plan_visible(user_id))
    )
    for plan_id in plan_ids.all():
        await publish_change(session, ResourceType.PLAN, plan_id, user_ids=[user_id])


async def publish_meetup_changes(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """To the current attendees and invitees of the meetups that match `condition`."""
    attendees = (
        select(Meetup.id, ChatMember.user_id)
        .join(ChatMember, ChatMember.chat_id == Meetup.chat_id)
        .where(condition)
    )
    invitees = (
        select(Meetup.id, MeetupInvitation.user_id)
        .join(MeetupInvitation)
        .where(condition, is_not_blocked(MeetupInvitation.user_id, Meetup.host_id))
    )
    await publish_changes(session, attendees.union(invitees), ResourceType.MEETUP)


async def publish_chat_changes(
    session: AsyncSession, condition: ColumnElement[bool], *, has_changed_messages: bool = False
) -> None:
    """To the current members of the chats that match `condition`."""
    members = (
        select(ChatMember.chat_id, ChatMember.user_id).join(Chat).where(condition, HAS_CHAT_ACCESS)
    )
    message_types = [ResourceType.MESSAGES] if has_changed_messages else []
    await publish_changes(session, members, ResourceType.CHAT, *message_types)


async def publish_own_place_changes(
    session: AsyncSession, place_ids: Sequence[UUID], *, owner_ids: Iterable[UUID]
) -> None:
    """A single place is named, so that the client need not load every own place again."""
    place_id = place_ids[0] if len(place_ids) == 1 else None
    await publish_change(session, ResourceType.OWN_PLACES, place_id, user_ids=owner_ids)


async def publish_place_changes(session: AsyncSession, places: Collection[Place]) -> None:
    """To the owners, to whoever saved or noted one of `places`, and for whatever shows one."""
    place_ids = [place.id for place in places]
    await publish_own_place_changes(
        session, place_ids, owner_ids={place.owner_id for place in places}
    )
    is_noter = PrivateNote.user_id != Place.owner_id
    for model, condition in ((Save, true()), (PrivateNote, is_noter)):
        holders = (
            select(model.place_id, model.user_id)
            .join(Place)
            .where(is_any_of(Place.id, place_ids), is_not_blocked(model.user_id, Place.owner_id))
        )
        await publish_changes(
            session, holders.where(condition), ResourceType.PLACE, ResourceType.SAVES
        )
    list_ids = select(ListPlace.list_id).where(is_any_of(ListPlace.place_id, place_ids))
    await publish_list_changes(session, SharedList.id.in_(list_ids))
    plan_ids = select(PlanStop.plan_id).where(is_any_of(PlanStop.place_id, place_ids))
    await publish_plan_changes(session, Plan.id.in_(plan_ids))
    await publish_meetup_changes(session, is_any_of(Meetup.place_id, place_ids))
    chat_ids = select(Message.chat_id).where(is_any_of(Message.place_id, place_ids))
    await publish_chat_changes(session, Chat.id.in_(chat_ids), has_changed_messages=True)


async def publish_user_changes(session: AsyncSession, user_id: UUID) -> None:
    """For the user's account, and for every list, plan, meetup and chat that shows the user."""
    await publish_change(session, ResourceType.ACCOUNT, user_ids=[user_id])
    list_ids = select(ListMember.list_id).where(ListMember.user_id == user_id).correlate(None)
    # Not `publish_list_changes`, which skips the members who lose access with a suspended owner.
    members = select(ListMember.list_id, ListMember.user_id).where(ListMember.list_id.in_(list_ids))
    await publish_membership_changes(session, members)
    chat_ids = select(ChatMember.chat_id).where(ChatMember.user_id == user_id).correlate(None)
    await publish_meetup_changes(
        session, or_(Meetup.host_id == user_id, Meetup.chat_id.in_(chat_ids))
    )
    await publish_chat_changes(session, Chat.id.in_(chat_ids), has_changed_messages=True)


async def publish_block_changes(session: AsyncSession, user_id: UUID, other_id: UUID) -> None:
    """To the two users of a block alone, for everything that they share."""
    pair = [user_id, other_id]
    await publish_change(session, ResourceType.BLOCKS, user_ids=pair)
    shared_list_ids = (
        select(ListMember.list_id)
        .filter_by(user_id=user_id)
        .intersect(select(ListMember.list_id).filter_by(user_id=other_id))
    )
    list_members = select(ListMember.list_id, ListMember.user_id).where(
        ListMember.user_id.in_(pair), ListMember.list_id.in_(shared_list_ids)
    )
    await publish_membership_changes(session, list_members)
    shared_chat_ids = (
        select(ChatMember.chat_id)
        .filter_by(user_id=user_id)
        .intersect(select(ChatMember.chat_id).filter_by(user_id=other_id))
    )
    chat_members = select(ChatMember.chat_id, ChatMember.user_id).where(
        ChatMember.user_id.in_(pair), ChatMember.chat_id.in_(shared_chat_ids)
    )
    await publish_changes(session, chat_members, ResourceType.CHAT, ResourceType.MESSAGES)
    attendees = chat_members.join(Meetup, Meetup.chat_id == ChatMember.chat_id)
    await publish_changes(
        session,
        attendees.with_only_columns(Meetup.id, ChatMember.user_id, maintain_column_froms=True),
        ResourceType.MEETUP,
    )
