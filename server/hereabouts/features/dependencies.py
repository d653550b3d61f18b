"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from hereabouts.core.database import SessionFactory
from hereabouts.core.request_scope import set_request_scope
from hereabouts.core.settings import Settings
from hereabouts.gateways.registry import Gateways


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    gateways: Gateways
    engine: AsyncEngine
    session_factory: SessionFactory


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


# These call `get_context` directly: FastAPI solves a sub-dependency again at each of its uses.
async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.session_factory() as session:
        secret = context.settings.jwt_secret.get_secret_value()
        set_request_scope(session, now=context.gateways.clock.get_time(), secret=secret)
        yield session
        await session.commit()


async def get_request_time(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.gateways.clock.get_time()


# The function scope commits before the response is sent, so a failed commit is never a 2xx.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
NowDep = Annotated[datetime, Depends(get_request_time)]
