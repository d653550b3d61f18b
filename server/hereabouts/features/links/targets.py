"""The targets that a user may share, which are checked again at every use of a link."""

from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import NotFoundError
from hereabouts.features.links.schemas import LinkTarget
from hereabouts.features.lists.access import get_visible_list
from hereabouts.features.meetups.access import get_visible_meetup
from hereabouts.features.plans.service import STOP_ORDER, load_plan
from hereabouts.models.lists import SharedList
from hereabouts.models.meetups import Meetup, MeetupAudience
from hereabouts.models.places import Place
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.models.share_links import LinkTargetType, ShareLink
from hereabouts.models.users import User
from hereabouts.queries.lists import is_plan_visible
from hereabouts.queries.meetups import is_meetup_listed_for
from hereabouts.queries.visibility import (
    get_visible_place,
    get_visible_user,
    is_place_listed_for,
    is_user_visible,
)


def select_shareable_targets(creator_id: UUID, target_type: LinkTargetType) -> Select[UUID, str]:
    """Ids and titles. A link can admit members, so it needs the right to invite."""
    match target_type:
        case LinkTargetType.PLACE:
            return select(Place.id, Place.title).where(is_place_listed_for(creator_id))
        case LinkTargetType.LIST:
            return select(SharedList.id, SharedList.name).where(SharedList.owner_id == creator_id)
        case LinkTargetType.MEETUP:
            return (
                select(Meetup.id, Meetup.title)
                .join(Place)
                .where(
                    is_meetup_listed_for(creator_id),
                    is_place_listed_for(creator_id),
                    or_(Meetup.host_id == creator_id, Meetup.audience == MeetupAudience.PUBLIC),
                )
            )
        case LinkTargetType.PLAN:
            # The plan's own request and town can derive from a private place.
            city_name = (
                select(Place.city_name)
                .join(PlanStop)
                .where(PlanStop.plan_id == Plan.id, is_place_listed_for(creator_id))
                .order_by(*STOP_ORDER)
                .limit(1)
                .scalar_subquery()
            )
            return select(Plan.id, city_name).where(
                is_plan_visible(creator_id), city_name.is_not(None)
            )
        case LinkTargetType.USER:
            return select(User.id, User.display_name).where(is_user_visible(creator_id))


async def load_target_titles(
    session: AsyncSession, *, creator_id: UUID, target_type: LinkTargetType, target_ids: list[UUID]
) -> dict[UUID, str]:
    """Targets that the creator may not share are absent from the result."""
    statement = select_shareable_targets(creator_id, target_type)
    rows = await session.execute(statement.where(statement.selected_columns[0].in_(target_ids)))
    return dict(rows.all())


async def find_target_title(
    session: AsyncSession, *, creator_id: UUID, target: LinkTarget | ShareLink
) -> str | None:
    titles = await load_target_titles(
        session,
        creator_id=creator_id,
        target_type=target.target_type,
        target_ids=[target.target_id],
    )
    return titles.get(target.target_id)


async def require_visible_target(
    session: AsyncSession, *, viewer_id: UUID, target: LinkTarget
) -> None:
    match target.target_type:
        case LinkTargetType.PLACE:
            await get_visible_place(session, viewer_id=viewer_id, place_id=target.target_id)
        case LinkTargetType.LIST:
            await get_visible_list(session, viewer_id=viewer_id, list_id=target.target_id)
        case LinkTargetType.MEETUP:
            await get_visible_meetup(session, viewer_id=viewer_id, meetup_id=target.target_id)
        case LinkTargetType.PLAN:
            await load_plan(session, viewer_id=viewer_id, plan_id=target.target_id)
        case LinkTargetType.USER:
            await get_visible_user(session, viewer_id=viewer_id, user_id=target.target_id)


async def get_link(session: AsyncSession, token: str) -> ShareLink:
    # PostgreSQL cannot compare text that holds NUL.
    if not token.isalnum():
        raise NotFoundError
    link = await session.scalar(select(ShareLink).where(ShareLink.token == token))
    if link is None:
        raise NotFoundError
    return link


async def resolve_link(
    session: AsyncSession, *, token: str, viewer_id: UUID | None
) -> tuple[ShareLink, str]:
    """The link and its target's title. `viewer_id` is None for a web page."""
    link = await get_link(session, token)
    # Without a viewer, this still refuses a suspended creator.
    await get_visible_user(session, viewer_id=viewer_id or link.creator_id, user_id=link.creator_id)
    title = await find_target_title(session, creator_id=link.creator_id, target=link)
    if title is None:
        raise NotFoundError
    return link, title
