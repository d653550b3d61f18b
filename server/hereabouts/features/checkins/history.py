"""A user's visit history: check-ins, and own places that were created with a photo."""

from uuid import UUID

from sqlalchemy import Date, String, Subquery, cast, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.features.checkins.schemas import Visit
from hereabouts.models.checkins import Checkin, CheckinSource
from hereabouts.models.photos import Photo
from hereabouts.models.places import Place
from hereabouts.queries.summaries import load_place_summaries


def select_visits(user_id: UUID) -> Subquery:
    """`least` skips a null capture time, and bounds an EXIF time that has no UTC offset."""
    is_gallery_photo = (Photo.key == Checkin.photo_key) & (Checkin.source == CheckinSource.GALLERY)
    photo_date = cast(func.timezone(func.coalesce(Place.time_zone, "UTC"), Photo.captured_at), Date)
    checkins = (
        select(
            Checkin.id,
            cast(Checkin.source, String).label("source"),
            Checkin.photo_key,
            func.least(photo_date, Checkin.local_date, type_=Date).label("local_date"),
            func.least(Photo.captured_at, Checkin.created_at, type_=Checkin.created_at.type).label(
                "visited_at"
            ),
            func.coalesce(Place.city_name, Checkin.city_name).label("city_name"),
            Checkin.place_id,
        )
        .outerjoin(Place, Place.id == Checkin.place_id)
        .outerjoin(Photo, is_gallery_photo)
        .where(Checkin.user_id == user_id)
    )
    captured_at = func.least(Place.captured_at, Place.created_at)
    places = select(
        Place.id,
        literal("place"),
        Place.photo_key,
        cast(func.timezone(Place.time_zone, captured_at), Date),
        captured_at,
        Place.city_name,
        Place.id.label("place_id"),
    ).where(Place.owner_id == user_id, Place.photo_key.is_not(None))
    return union_all(checkins, places).subquery()


async def list_visits(session: AsyncSession, *, viewer_id: UUID, page: PageRequest) -> Page[Visit]:
    visits = select_visits(viewer_id)
    rows, next_cursor = await fetch_page(
        session, select(visits), sort_keys=[visits.c.visited_at, visits.c.id], page=page
    )
    place_ids = {row.place_id for row in rows} - {None}
    places = await load_place_summaries(session, viewer_id=viewer_id, place_ids=place_ids)
    items = [
        Visit.model_validate(row._asdict() | {"place": places.get(row.place_id)}) for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
