import asyncpg
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.models import load_metadata

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/hereabouts"


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


async def create_database(database_url: str, *, is_recreated: bool = False) -> None:
    name = str(make_url(database_url).database)
    quoted_name = '"{}"'.format(name.replace('"', '""'))
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        if is_recreated:
            await connection.execute(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(f"CREATE DATABASE {quoted_name}")
    finally:
        await connection.close()


async def delete_all_rows(session: AsyncSession) -> None:
    # On nearly empty tables DELETE is many times faster than TRUNCATE.
    tables = reversed(load_metadata().sorted_tables)
    statements = " ".join(f'DELETE FROM "{table.name}";' for table in tables)
    await session.execute(text(f"DO $$ BEGIN {statements} END $$"))
