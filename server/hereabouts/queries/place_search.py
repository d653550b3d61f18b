from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models.places import Place


async def index_place(session: AsyncSession, place: Place) -> None:
    """Updates the search index. Call after a place's creation, title change or status change."""
