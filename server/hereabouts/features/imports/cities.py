from collections import defaultdict
from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.quadkeys import get_quadkey
from hereabouts.core.schemas import Position
from hereabouts.features.cities.schemas import City
from hereabouts.features.cities.service import find_cities
from hereabouts.features.imports.schemas import ImportCandidate
from hereabouts.features.places.relocation import CELL_SHIFT


async def find_candidate_cities(
    session: AsyncSession, candidates: Iterable[ImportCandidate]
) -> dict[str, tuple[Position, City]]:
    """Of the located candidates, by fingerprint."""
    cells: defaultdict[int, dict[str, Position]] = defaultdict(dict)
    for candidate in candidates:
        if position := candidate.exact_position:
            cells[get_quadkey(position) >> CELL_SHIFT][candidate.fingerprint] = position
    results = {}
    for positions in cells.values():
        cities = await find_cities(session, list(positions.values()))
        for (fingerprint, position), city in zip(positions.items(), cities, strict=True):
            results[fingerprint] = position, city
    return results
