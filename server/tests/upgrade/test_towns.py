from sqlalchemy import select

from hereabouts.models.places import Place


async def test_stored_city_and_time_zone_are_corrected(context):
    async with context.session_factory() as session:
        place = await session.scalar(select(Place).filter_by(title="Miradouro da Graça"))

    assert (place.city_id, place.city_name, place.time_zone) == (2267057, "Lisbon", "Europe/Lisbon")
