from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.lists.entries import remove_places_from_lists
from hereabouts.features.meetups.service import cancel_active_meetups
from hereabouts.features.photos.cleanup import delete_photos
from hereabouts.features.places.writes import set_place_status
from hereabouts.models.checkins import Checkin
from hereabouts.models.imports import ImportedPlace
from hereabouts.models.meetups import Meetup
from hereabouts.models.notes import Note
from hereabouts.models.photos import Photo
from hereabouts.models.places import Love, Place, PlaceStatus
from hereabouts.models.private_notes import PrivateNote
from hereabouts.models.saves import Save
from hereabouts.models.songs import Song
from hereabouts.queries.arrays import is_any_of


def erase_place_content(place: Place) -> None:
    place.title = place.area_id = place.city_name = ""
    place.lat = place.lng = 0
    place.quadkey = place.city_id = place.love_count = place.checkin_count = 0
    place.time_zone = "UTC"
    place.photo_key = None


async def delete_places(
    session: AsyncSession, *conditions: ColumnElement[bool], owner_id: UUID, now: datetime
) -> None:
    """Notifications stay: the inbox's visibility filter hides those of a deleted place."""
    places = await set_place_status(
        session, *conditions, owner_id=owner_id, status=PlaceStatus.DELETED, now=now
    )
    place_ids = [place.id for place in places]
    photo_keys = [place.photo_key for place in places if place.photo_key]
    for place in places:
        erase_place_content(place)
    visitor_photo_keys = select(Checkin.photo_key).where(is_any_of(Checkin.place_id, place_ids))
    await delete_photos(session, is_any_of(Photo.key, photo_keys))
    await delete_photos(session, Photo.key.in_(visitor_photo_keys))
    for model in (Save, Love, Checkin, Note, PrivateNote, Song, ImportedPlace):
        await session.execute(delete(model).where(is_any_of(model.place_id, place_ids)))
    await remove_places_from_lists(session, place_ids)
    await cancel_active_meetups(session, is_any_of(Meetup.place_id, place_ids), now=now)
