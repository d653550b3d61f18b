"""Who may see a meetup. Nobody outside its audience can tell that it exists."""

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.orm import aliased

from hereabouts.models.chats import ChatMember
from hereabouts.models.meetups import Meetup, MeetupAudience, MeetupInvitation, MeetupRemoval
from hereabouts.models.places import Place
from hereabouts.models.social import Block
from hereabouts.models.users import User
from hereabouts.queries.disclosure import TimeValue
from hereabouts.queries.follows import select_friend_ids
from hereabouts.queries.visibility import ViewerId, is_not_blocked

ViewerMember = aliased(ChatMember)
ViewerInvitation = aliased(MeetupInvitation)


def is_meetup_active(now: TimeValue) -> ColumnElement[bool]:
    return and_(Meetup.cancelled_at.is_(None), Meetup.ends_at > now)


def is_attending(viewer_id: ViewerId) -> ColumnElement[bool]:
    return (
        exists()
        .where(ViewerMember.chat_id == Meetup.chat_id, ViewerMember.user_id == viewer_id)
        .correlate(Meetup)
    )


def is_invited(viewer_id: ViewerId) -> ColumnElement[bool]:
    return (
        exists()
        .where(ViewerInvitation.meetup_id == Meetup.id, ViewerInvitation.user_id == viewer_id)
        .correlate(Meetup)
    )


def is_title_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    """The host writes the title. `host_id` is null once their account is deleted."""
    return and_(
        or_(Meetup.host_id.is_(None), is_not_blocked(viewer_id, Meetup.host_id)),
        or_(Meetup.hidden_reason.is_(None), Meetup.host_id.is_not_distinct_from(viewer_id)),
    )


def is_meetup_listed_for(viewer_id: ViewerId) -> ColumnElement[bool]:
    """The meetups that the map and the panel may show. The statement must join `Place`."""
    is_in_audience = or_(
        Meetup.audience == MeetupAudience.PUBLIC,
        and_(
            Meetup.audience == MeetupAudience.FRIENDS,
            Meetup.host_id.in_(select_friend_ids(viewer_id)),
        ),
        is_invited(viewer_id),
    )
    may_join = and_(
        is_in_audience,
        is_not_blocked(viewer_id, Place.owner_id),
        Meetup.id.not_in(select(MeetupRemoval.meetup_id).filter_by(user_id=viewer_id)),
    )
    return and_(
        Place.is_listed,
        Meetup.hidden_reason.is_(None),
        Meetup.host_id.is_not(None),
        is_not_blocked(viewer_id, Meetup.host_id),
        or_(may_join, is_attending(viewer_id)),
    )


def is_public_at_own_place(viewer_id: ViewerId) -> ColumnElement[bool]:
    """A host cannot hide a public meetup from the place's owner by blocking or removing them."""
    return and_(
        Place.owner_id == viewer_id,
        Place.is_listed,
        Meetup.audience == MeetupAudience.PUBLIC,
        Meetup.hidden_reason.is_(None),
        Meetup.cancelled_at.is_(None),
        Meetup.host_id.not_in(select(Block.blocked_id).where(Block.blocker_id == viewer_id)),
        Meetup.host_id.not_in(select(User.id).where(User.suspended_at.is_not(None))),
    )


def select_visible_meetups(viewer_id: ViewerId) -> Select[Meetup]:
    """Attendees still see a meetup whose place or host is gone, and invitees its cancellation."""
    is_concerned = or_(
        is_attending(viewer_id), and_(Meetup.cancelled_at.is_not(None), is_invited(viewer_id))
    )
    return (
        select(Meetup)
        .outerjoin(Place)
        .where(
            or_(
                is_meetup_listed_for(viewer_id),
                and_(is_concerned, is_title_visible(viewer_id)),
                is_public_at_own_place(viewer_id),
            )
        )
        .execution_options(populate_existing=True)
    )
