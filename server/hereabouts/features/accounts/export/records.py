"""The exported records. They name other users only if the viewer can already see them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select, union

from hereabouts.features.plans.details import build_plan_name
from hereabouts.models.areas import AreaScore
from hereabouts.models.chats import ChatMember, Message
from hereabouts.models.checkins import Checkin
from hereabouts.models.imports import Import, ImportedPlace, UnlocatedPlace
from hereabouts.models.lists import ListMember, ListPlace, ListVote, SharedList
from hereabouts.models.meetups import Meetup, MeetupInvitation
from hereabouts.models.moderation import Report
from hereabouts.models.notes import Note, Reaction
from hereabouts.models.notifications import Notification
from hereabouts.models.places import Love, Place
from hereabouts.models.plans import Plan, PlanStop
from hereabouts.models.private_notes import PrivateNote
from hereabouts.models.purchases import Purchase
from hereabouts.models.saves import Save
from hereabouts.models.share_links import LinkFriendship, ShareLink
from hereabouts.models.social import Block, Follow, ProfileView
from hereabouts.models.songs import Song, SongHeart
from hereabouts.models.users import User
from hereabouts.queries.lists import is_plan_visible
from hereabouts.queries.meetups import is_title_visible
from hereabouts.queries.summaries import select_private_note
from hereabouts.queries.visibility import (
    is_not_blocked,
    is_place_listed_for,
    is_place_visible,
    is_user_visible,
)

AnySelect = Select[*tuple[Any, ...]]

PLACE_COLUMNS = (Place.title, Place.category, Place.city_name, Place.lat, Place.lng)


def select_list_places(user_id: UUID) -> AnySelect:
    """The entries of the user's lists, and those that the user added to a list that they left.

    `PLACE_COLUMNS` and `list_name` are null where the user may no longer see the place or the list.
    """
    is_own_entry = ListPlace.added_by_id == user_id
    own_list_ids = select(ListMember.list_id).where(ListMember.user_id == user_id)
    list_ids = union(own_list_ids, select(ListPlace.list_id).where(is_own_entry).correlate(None))
    is_list_visible = SharedList.id.in_(own_list_ids) & is_not_blocked(user_id, SharedList.owner_id)
    return (
        select(
            ListPlace.list_id,
            SharedList.name.label("list_name"),
            ListPlace.place_id,
            *PLACE_COLUMNS,
            is_own_entry.is_(True).label("is_added_by_user"),
            ListPlace.created_at,
        )
        .select_from(ListPlace)
        .outerjoin(SharedList, (SharedList.id == ListPlace.list_id) & is_list_visible)
        .outerjoin(Place, (Place.id == ListPlace.place_id) & is_place_listed_for(user_id))
        .where(
            ListPlace.list_id.in_(list_ids),
            is_own_entry | (SharedList.id.is_not(None) & Place.id.is_not(None)),
        )
        .order_by(ListPlace.list_id, ListPlace.created_at, ListPlace.place_id)
    )


def select_plan_stops(user_id: UUID) -> AnySelect:
    """`PLACE_COLUMNS` are null where the user may no longer see the place.

    So is `place_id` in a list's plan, where it can be another member's private place.
    """
    return (
        select(
            PlanStop.plan_id,
            PlanStop.day_position,
            case((Plan.list_id.is_(None), PlanStop.place_id), else_=Place.id).label("place_id"),
            *PLACE_COLUMNS,
            PlanStop.stay_min,
            Plan.created_at,
        )
        .join_from(PlanStop, Plan)
        .outerjoin(Place, (Place.id == PlanStop.place_id) & is_place_visible(user_id))
        .where(is_plan_visible(user_id))
        .order_by(PlanStop.plan_id, PlanStop.day_position, PlanStop.position)
    )


def select_geographic_records(user_id: UUID) -> dict[str, AnySelect]:
    """By file name. Every row has `title`, `category`, `lat`, `lng` and `created_at`."""
    places = select(Place.id.label("place_id"), *PLACE_COLUMNS, select_private_note(user_id)).where(
        is_place_visible(user_id)
    )
    has_place = Place.id.is_not(None)
    return {
        "places": places.add_columns(
            Place.visibility, Place.love_count, Place.photo_key, Place.created_at
        )
        .where(Place.owner_id == user_id)
        .order_by(Place.created_at),
        "saves": places.add_columns(Save.kind, Save.created_at)
        .where(Save.place_id == Place.id, Save.user_id == user_id)
        .order_by(Save.created_at),
        "checkins": places.add_columns(
            Checkin.source, Checkin.distance_m, Checkin.photo_key, Checkin.created_at
        )
        .where(Checkin.place_id == Place.id, Checkin.user_id == user_id)
        .order_by(Checkin.created_at),
        "list-places": select_list_places(user_id).where(has_place),
        "plan-stops": select_plan_stops(user_id).where(has_place),
    }


def select_unlocated_places(user_id: UUID) -> AnySelect:
    """`fingerprint` lets an import of the export recognize them."""
    return (
        select(
            UnlocatedPlace.title,
            UnlocatedPlace.category,
            UnlocatedPlace.private_note,
            UnlocatedPlace.lat.label("approximate_lat"),
            UnlocatedPlace.lng.label("approximate_lng"),
            UnlocatedPlace.fingerprint,
            UnlocatedPlace.created_at,
        )
        .join(Import)
        .where(Import.user_id == user_id)
        .order_by(UnlocatedPlace.title, UnlocatedPlace.id)
    )


def select_content_records(user_id: UUID) -> dict[str, AnySelect]:
    return {
        "notes": select(Note.id, Note.place_id, Note.text, Note.created_at).where(
            Note.user_id == user_id
        ),
        "private-notes": select(
            PrivateNote.place_id, *PLACE_COLUMNS, PrivateNote.text, PrivateNote.updated_at
        )
        .outerjoin_from(
            PrivateNote, Place, (Place.id == PrivateNote.place_id) & is_place_visible(user_id)
        )
        .where(PrivateNote.user_id == user_id),
        "imports": select(Import.id, Import.file_names, Import.created_at).where(
            Import.user_id == user_id
        ),
        "imported-places": select(ImportedPlace.import_id, ImportedPlace.place_id)
        .join(Import)
        .where(Import.user_id == user_id),
        # Every check-in, also one whose place the user can no longer see.
        "visits": select(
            Checkin.source,
            Checkin.local_date,
            func.coalesce(Place.city_name, Checkin.city_name).label("city_name"),
            Checkin.photo_key,
            Checkin.created_at,
        )
        .outerjoin(Place, Place.id == Checkin.place_id)
        .where(Checkin.user_id == user_id)
        .order_by(Checkin.created_at),
        "reactions": select(Reaction.note_id, Reaction.emoji).where(Reaction.user_id == user_id),
        "loves": select(Love.place_id, Love.created_at).where(Love.user_id == user_id),
        "songs": select(Song.id, Song.place_id, Song.title, Song.artist, Song.preview_url).where(
            Song.added_by_id == user_id
        ),
        "song-hearts": select(SongHeart.song_id).where(SongHeart.user_id == user_id),
        "messages": select(
            Message.chat_id,
            Message.text,
            Message.place_id,
            Message.list_id,
            Message.plan_id,
            Message.meetup_id,
            Message.sent_at,
        )
        .where(Message.sender_id == user_id)
        .order_by(Message.sent_at),
        "lists": select(SharedList.id, SharedList.name, ListMember.joined_at)
        .join(ListMember)
        .where(ListMember.user_id == user_id, is_not_blocked(user_id, SharedList.owner_id)),
        "list-places": select_list_places(user_id),
        "list-votes": select(ListVote.list_id, ListVote.place_id).where(
            ListVote.user_id == user_id
        ),
        "meetups": select(
            Meetup.title,
            Meetup.place_id,
            Meetup.audience,
            Meetup.starts_at,
            Meetup.ends_at,
            (Meetup.host_id == user_id).label("is_host"),
        ).where(
            Meetup.chat_id == ChatMember.chat_id,
            ChatMember.user_id == user_id,
            is_title_visible(user_id),
        ),
        "meetup-invitations": select(
            Meetup.title,
            Meetup.starts_at,
            MeetupInvitation.is_declined,
            MeetupInvitation.created_at,
        ).where(
            MeetupInvitation.meetup_id == Meetup.id,
            MeetupInvitation.user_id == user_id,
            is_title_visible(user_id),
        ),
        "plans": select(
            Plan.id,
            build_plan_name(user_id).label("name"),
            Plan.list_id,
            Plan.request,
            Plan.city_name,
            Plan.start_mins,
            Plan.created_at,
        ).where(is_plan_visible(user_id)),
        "plan-stops": select_plan_stops(user_id),
    }


def select_account_records(user_id: UUID) -> dict[str, AnySelect]:
    return {
        "account": select(
            User.id,
            User.email,
            User.username,
            User.display_name,
            User.photo_key,
            User.color,
            User.is_premium,
            User.is_findable_by_contacts,
            User.has_followed_only_messages,
            User.notification_preferences,
            User.time_zone,
            User.coarse_lat,
            User.coarse_lng,
            User.created_at,
        ).where(User.id == user_id),
        "following": select(User.username, Follow.created_at).where(
            Follow.follower_id == user_id, User.id == Follow.followee_id, is_user_visible(user_id)
        ),
        "followers": select(User.username, Follow.created_at).where(
            Follow.followee_id == user_id, User.id == Follow.follower_id, is_user_visible(user_id)
        ),
        "blocks": select(Block.username, Block.created_at).where(Block.blocker_id == user_id),
        "viewed-profiles": select(User.username, ProfileView.local_date).where(
            ProfileView.viewer_id == user_id,
            User.id == ProfileView.viewed_id,
            is_user_visible(user_id),
        ),
        "area-scores": select(
            AreaScore.area_id, AreaScore.place_count, AreaScore.love_count, AreaScore.score
        ).where(AreaScore.user_id == user_id),
        "notifications": select(Notification.type, Notification.created_at).where(
            Notification.user_id == user_id
        ),
        "reports": select(
            Report.target_type, Report.reason, Report.comment, Report.created_at
        ).where(Report.reporter_id == user_id),
        # Without the tokens, which would let a reader of the export join.
        "share-links": select(
            ShareLink.target_type, ShareLink.target_id, ShareLink.created_at
        ).where(ShareLink.creator_id == user_id),
        "accepted-profile-links": select(User.username, LinkFriendship.created_at).where(
            LinkFriendship.user_id == user_id,
            ShareLink.token == LinkFriendship.token,
            User.id == ShareLink.creator_id,
            is_user_visible(user_id),
        ),
        "purchases": select(Purchase.store, Purchase.created_at).where(Purchase.user_id == user_id),
    }
