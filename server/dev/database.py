import asyncpg
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.cities.loader import get_gazetteer_version, load_gazetteer
from hereabouts.models import load_metadata
from hereabouts.upgrade import run_data_steps

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/hereabouts"


def set_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def add_database_suffix(database_url: str, suffix: str) -> str:
    return set_database_name(database_url, f"{make_url(database_url).database}_{suffix}")


def quote_name(name: str) -> str:
    return '"{}"'.format(name.replace('"', '""'))


async def has_database(connection: "asyncpg.Connection[asyncpg.Record]", name: str) -> bool:
    return bool(await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name))


async def prepare_template(
    connection: "asyncpg.Connection[asyncpg.Record]", database_url: str
) -> str:
    """Returns the name of a database that holds only the gazetteer, which is slow to load."""
    name = f"hereabouts_gazetteer_{get_gazetteer_version()}"
    # Released when `connection` closes.
    await connection.execute("SELECT pg_advisory_lock(hashtext($1))", name)
    if not await has_database(connection, name):
        # Renamed once loaded, so that an interrupted load is never copied.
        partial_name = f"{name}_partial"
        await connection.execute(f"DROP DATABASE IF EXISTS {partial_name} WITH (FORCE)")
        await connection.execute(f"CREATE DATABASE {partial_name}")
        await run_data_steps(set_database_name(database_url, partial_name), [load_gazetteer])
        await connection.execute(f"ALTER DATABASE {partial_name} RENAME TO {name}")
    return name


async def create_database(database_url: str, *, is_recreated: bool = False) -> None:
    name = str(make_url(database_url).database)
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        if is_recreated:
            await connection.execute(f"DROP DATABASE IF EXISTS {quote_name(name)} WITH (FORCE)")
        if not await has_database(connection, name):
            template_name = await prepare_template(connection, database_url)
            await connection.execute(f"CREATE DATABASE {quote_name(name)} TEMPLATE {template_name}")
    finally:
        await connection.close()


async def delete_all_rows(session: AsyncSession) -> None:
    # On nearly empty tables DELETE is many times faster than TRUNCATE.
    tables = reversed(load_metadata().sorted_tables)
    statements = " ".join(f'DELETE FROM "{table.name}";' for table in tables)
    await session.execute(text(f"DO $$ BEGIN {statements} END $$"))
