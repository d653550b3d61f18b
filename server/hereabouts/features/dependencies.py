"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from hereabouts.core.database import SessionFactory, create_database_engine, create_session_factory
from hereabouts.core.direct_reads import DirectReader
from hereabouts.core.request_scope import set_request_scope
from hereabouts.core.settings import Settings
from hereabouts.gateways.registry import Gateways


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    gateways: Gateways
    engine: AsyncEngine
    session_factory: SessionFactory
    snapshot_session_factory: SessionFactory
    generic_plan_engine: AsyncEngine
    generic_plan_session_factory: SessionFactory
    reader: DirectReader

    async def close_connections(self) -> None:
        await self.engine.dispose()
        await self.generic_plan_engine.dispose()


def create_context(settings: Settings, gateways: Gateways) -> AppContext:
    engine = create_database_engine(settings)
    generic_plan_engine = create_database_engine(settings, has_generic_plans=True)
    return AppContext(
        settings,
        gateways,
        engine,
        create_session_factory(engine),
        create_session_factory(engine.execution_options(isolation_level="REPEATABLE READ")),
        generic_plan_engine,
        create_session_factory(generic_plan_engine),
        DirectReader(generic_plan_engine),
    )


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


@asynccontextmanager
async def open_request_session(
    context: AppContext, create_session: SessionFactory
) -> AsyncIterator[AsyncSession]:
    async with create_session() as session:
        secret = context.settings.jwt_secret.get_secret_value()
        set_request_scope(session, now=context.gateways.clock.get_time(), secret=secret)
        yield session
        await session.commit()


# These call `get_context` directly: FastAPI solves a sub-dependency again at each of its uses.
async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with open_request_session(context, context.session_factory) as session:
        yield session


async def get_snapshot_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with open_request_session(context, context.snapshot_session_factory) as session:
        yield session


async def get_generic_plan_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with open_request_session(context, context.generic_plan_session_factory) as session:
        yield session


async def get_request_time(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.gateways.clock.get_time()


# The function scope commits before the response is sent, so a failed commit is never a 2xx.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
# For a read whose statements must all see the same rows.
SnapshotSessionDep = Annotated[AsyncSession, Depends(get_snapshot_session, scope="function")]
# For a frequent read whose statements have a good plan whatever their parameters.
GenericPlanSessionDep = Annotated[AsyncSession, Depends(get_generic_plan_session, scope="function")]
NowDep = Annotated[datetime, Depends(get_request_time)]
