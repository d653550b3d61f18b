"""Compares the database's schema revision with this version's."""

from functools import cache
from importlib.resources import files

from sqlalchemy import column, func, select, table
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import ServiceUnavailableError

VERSION_TABLE = table("alembic_version", column("version_num"))


@cache
def list_revisions() -> list[str]:
    """Oldest first. A migration's file name starts with its revision, so none is imported."""
    paths = (files("hereabouts") / "migrations" / "versions").iterdir()
    return sorted(path.name[:4] for path in paths if path.name.endswith(".py"))


async def read_revision(session: AsyncSession) -> str | None:
    if await session.scalar(select(func.to_regclass(VERSION_TABLE.name).is_(None))):
        return None
    return await session.scalar(select(VERSION_TABLE))


async def require_current_revision(session: AsyncSession) -> None:
    revision, known_revisions = await read_revision(session), list_revisions()
    if revision == known_revisions[-1]:
        return
    is_outdated = revision is None or revision in known_revisions
    remedy = "run `hereabouts migrate`" if is_outdated else "install the version that migrated it"
    raise ServiceUnavailableError(
        f"The database is at revision {revision or 'none'},"
        f" and this version needs {known_revisions[-1]}: {remedy}."
    )
