"""A list, plan or meetup in a message. The message holds only its id, and each reader loads it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.chats.schemas import MessageCreation
from hereabouts.models.chats import MessageKind
from hereabouts.models.lists import SharedList
from hereabouts.models.meetups import Meetup
from hereabouts.models.plans import Plan
from hereabouts.models.share_links import ShareLink
from hereabouts.queries.lists import is_plan_visible, select_visible_lists
from hereabouts.queries.locks import lock_listed_place, lock_row
from hereabouts.queries.meetups import select_visible_meetups


async def lock_message_content(
    session: AsyncSession, creation: MessageCreation, *, sender_id: UUID
) -> MessageKind:
    """Takes a shared lock. Raises `NotFoundError` unless the sender may see the card's subject."""
    if creation.place_id:
        await lock_listed_place(session, viewer_id=sender_id, place_id=creation.place_id)
        return MessageKind.PLACE
    if creation.list_id:
        list_ids = select_visible_lists(sender_id).with_only_columns(SharedList.id)
        is_subject = SharedList.id.in_(list_ids.where(SharedList.id == creation.list_id))
        await lock_row(session, SharedList, is_subject, is_shared=True)
        return MessageKind.LIST
    if creation.meetup_id:
        meetup_ids = select_visible_meetups(sender_id).with_only_columns(Meetup.id)
        is_subject = Meetup.id.in_(meetup_ids.where(Meetup.id == creation.meetup_id))
        await lock_row(session, Meetup, is_subject, is_shared=True)
        return MessageKind.MEETUP
    if creation.plan_id:
        await lock_row(
            session, Plan, Plan.id == creation.plan_id, is_plan_visible(sender_id), is_shared=True
        )
        own_link = select(ShareLink.token).filter_by(
            token=creation.link_token, creator_id=sender_id, plan_id=creation.plan_id
        )
        if creation.link_token and not await session.scalar(own_link):
            raise NotFoundError
        return MessageKind.PLAN
    return MessageKind.TEXT
