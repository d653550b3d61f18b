from contextlib import asynccontextmanager
from dataclasses import dataclass, replace

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection, async_sessionmaker

from hereabouts.core.direct_reads import compile_statement
from hereabouts.gateways.photo_storage import PhotoSize
from tests.features.photos.support import list_photo_files


@dataclass
class TransactionReader:
    """A `DirectReader` that reads the uncommitted changes of `connection`."""

    connection: AsyncConnection

    async def fetch_records(self, statement, parameters):
        compiled = compile_statement(statement)
        connection = (await self.connection.get_raw_connection()).driver_connection
        return await connection.fetch(compiled.sql, *compiled.list_arguments(parameters))


@asynccontextmanager
async def roll_back_changes(app):
    """Undoes the block's requests, rate limit counters included. Send them one at a time."""
    context = app.state.context
    async with context.engine.connect() as connection:
        await connection.begin()
        options = {"bind": connection, "join_transaction_mode": "create_savepoint"}
        session_factory = async_sessionmaker(**context.session_factory.kw | options)
        app.state.context = replace(
            context,
            session_factory=session_factory,
            snapshot_session_factory=session_factory,
            generic_plan_session_factory=session_factory,
            reader=TransactionReader(connection),
        )
        try:
            yield
        finally:
            app.state.context = context


async def execute_sql(context, statement):
    async with context.engine.begin() as connection:
        result = await connection.execute(text(statement))
        return result.scalars().all() if result.returns_rows else None


async def dump_tables(context):
    """Every table of the database, as the text of its rows."""
    names = await execute_sql(
        context, "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()"
    )
    return {
        name: "\n".join(await execute_sql(context, f'SELECT t::text FROM "{name}" t'))
        for name in names
    }


async def assert_files_match_rows(context):
    storage = context.gateways.photo_storage
    keys = await execute_sql(context, "SELECT key FROM photos")
    expected_paths = {storage.get_path(key, size) for key in keys for size in PhotoSize}
    assert set(list_photo_files(context)) == expected_paths
