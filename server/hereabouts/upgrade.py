"""`hereabouts migrate`: runs the schema migrations, then the steps that rebuild derived data."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.database import (
    create_maintenance_engine,
    create_session_factory,
    migrate_database,
)
from hereabouts.features.cities.loader import load_gazetteer
from hereabouts.features.moderation.suspensions import withhold_suspended_loves
from hereabouts.features.places.relocation import update_stored_locations
from hereabouts.features.search.index import update_outdated_entries
from hereabouts.features.social.user_search import index_display_names

DataStep = Callable[[AsyncSession], Awaitable[None]]

# Each step returns at once when its data is current.
DATA_STEPS: tuple[DataStep, ...] = (
    load_gazetteer,
    update_stored_locations,
    update_outdated_entries,
    index_display_names,
    withhold_suspended_loves,
)


async def run_data_steps(database_url: str, steps: Sequence[DataStep]) -> None:
    """Each step has one transaction."""
    engine = create_maintenance_engine(database_url)
    for step in steps:
        async with create_session_factory(engine).begin() as session:
            await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("data_steps"))))
            await step(session)


def upgrade_database(database_url: str) -> None:
    migrate_database(database_url)
    asyncio.run(run_data_steps(database_url, DATA_STEPS))
