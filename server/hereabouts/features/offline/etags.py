"""Conditional requests for the collections that the app holds whole.

An ETag is a digest of the rows behind a response, so no write has to maintain it.
"""

from uuid import UUID

from sqlalchemy import Subquery, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.request_scope import get_request_scope
from hereabouts.models.places import Place
from hereabouts.queries.disclosure import ACTIVE_CHECKIN_DURATION, ACTIVE_SINCE, NEW_PLACE_DURATION
from hereabouts.queries.summaries import SELECT_VISIBLE_PLACE_SUMMARIES
from hereabouts.queries.visibility import VIEWER_ID


async def calculate_etag(session: AsyncSession, records: Subquery, *, viewer_id: UUID) -> str:
    """Covers every column of `records`, and the summary of the place in its `place_id`.

    `session` must be a snapshot session, so that the response is built from the same rows.
    """
    scope = get_request_scope(session)
    # The disclosed `created_at` changes when a place stops being new.
    is_new = Place.created_at > scope.now - NEW_PLACE_DURATION
    places = SELECT_VISIBLE_PLACE_SUMMARIES.add_columns(is_new.label("is_new")).subquery()
    row_hash = func.hashtextextended(cast(func.row(*records.c, *places.c), Text), 0)
    digest = await session.scalar(
        select(func.sum(row_hash)).select_from(
            records.outerjoin(places, places.c.id == records.c.place_id)
        ),
        {VIEWER_ID.key: viewer_id, ACTIVE_SINCE.key: scope.now - ACTIVE_CHECKIN_DURATION},
    )
    # Encrypted, since a client could otherwise test guesses of an undisclosed time against it.
    ciphertext = scope.cursor_cipher.encrypt(str(digest).encode(), [b"etag"])
    return f'W/"{ciphertext.hex()}"'
