from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.checkins.visits import detach_visits
from hereabouts.features.lists.entries import remove_places_from_lists
from hereabouts.features.meetups.service import cancel_active_meetups
from hereabouts.features.photos.cleanup import delete_photos
from hereabouts.features.places.writes import (
    lock_own_places,
    require_private_capacity,
    set_place_status,
    update_place_content,
)
from hereabouts.features.rankings.counters import recalculate_photo_checkin_counts
from hereabouts.models.checkins import Checkin
from hereabouts.models.imports import ImportedPlace
from hereabouts.models.meetups import Meetup
from hereabouts.models.notes import Note, Reaction
from hereabouts.models.photos import Photo
from hereabouts.models.places import Love, Place, PlaceStatus, Visibility
from hereabouts.models.private_notes import PrivateNote
from hereabouts.models.saves import Save
from hereabouts.models.songs import Song, SongHeart
from hereabouts.queries.arrays import is_any_of


def erase_place_content(place: Place) -> None:
    place.title = place.area_id = place.city_name = ""
    place.lat = place.lng = 0
    place.quadkey = place.city_id = place.love_count = place.checkin_count = 0
    place.time_zone = "UTC"
    place.photo_key = None


async def remove_from_lists_and_meetups(
    session: AsyncSession, place_ids: Sequence[UUID], *, now: datetime
) -> None:
    """Notifications stay: the inbox's visibility filter hides those of the places."""
    await remove_places_from_lists(session, place_ids)
    await cancel_active_meetups(session, is_any_of(Meetup.place_id, place_ids), now=now)


async def delete_places(
    session: AsyncSession, *conditions: ColumnElement[bool], owner_id: UUID, now: datetime
) -> None:
    places = await lock_own_places(session, *conditions, owner_id=owner_id)
    place_ids = [place.id for place in places]
    # Before the status changes, so that the visitors' counters never fall.
    visitor_ids = await detach_visits(session, place_ids=place_ids, owner_id=owner_id)
    own_photo_keys = await session.scalars(
        delete(Checkin).where(is_any_of(Checkin.place_id, place_ids)).returning(Checkin.photo_key)
    )
    photo_keys = list(filter(None, [*own_photo_keys, *(place.photo_key for place in places)]))
    await set_place_status(
        session,
        is_any_of(Place.id, place_ids),
        owner_id=owner_id,
        status=PlaceStatus.DELETED,
        now=now,
    )
    await recalculate_photo_checkin_counts(session, user_ids={owner_id, *visitor_ids}, now=now)
    for place in places:
        erase_place_content(place)
    await delete_photos(session, is_any_of(Photo.key, photo_keys))
    for model in (Save, Love, Note, PrivateNote, Song, ImportedPlace):
        await session.execute(delete(model).where(is_any_of(model.place_id, place_ids)))
    await remove_from_lists_and_meetups(session, place_ids, now=now)


async def make_place_private(
    session: AsyncSession, *, owner_id: UUID, place_id: UUID, now: datetime
) -> None:
    """Equals `delete_places` for other users. The owner's own dependent records are kept."""
    is_place = Place.id == place_id
    [place] = await lock_own_places(session, is_place, owner_id=owner_id)
    await require_private_capacity(session, owner_id, 1)
    hidden_reason = place.hidden_reason
    visitor_ids = await detach_visits(session, place_ids=[place_id], owner_id=owner_id)
    # Unlisted while it is still public, since no score is recalculated for a private place.
    await set_place_status(
        session,
        is_place,
        owner_id=owner_id,
        status=PlaceStatus.HIDDEN,
        hidden_reason=hidden_reason,
        now=now,
    )
    if hidden_reason:
        # A visit to a hidden place did not count.
        await recalculate_photo_checkin_counts(session, user_ids=visitor_ids, now=now)

    note_ids = select(Note.id).where(Note.place_id == place_id)
    song_ids = select(Song.id).where(Song.place_id == place_id)
    for model, user_id, is_at_place in (
        (Reaction, Reaction.user_id, Reaction.note_id.in_(note_ids)),
        (SongHeart, SongHeart.user_id, SongHeart.song_id.in_(song_ids)),
        (Song, Song.added_by_id, Song.place_id == place_id),
        *(
            (model, model.user_id, model.place_id == place_id)
            for model in (Save, Love, Note, PrivateNote)
        ),
    ):
        await session.execute(delete(model).where(is_at_place, user_id != owner_id))
    await update_place_content(
        session,
        place_id,
        visibility=Visibility.PRIVATE,
        status=PlaceStatus.HIDDEN if hidden_reason else PlaceStatus.ACTIVE,
        love_count=0,
        checkin_count=await session.scalar(
            select(func.count()).where(Checkin.place_id == place_id)
        ),
    )
    await remove_from_lists_and_meetups(session, [place_id], now=now)
