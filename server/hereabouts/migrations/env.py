import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from hereabouts.core.database import create_maintenance_engine
from hereabouts.models import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations(database_url: str) -> None:
    async with create_maintenance_engine(database_url).connect() as connection:
        await connection.run_sync(run_migrations)


# The `alembic` command line passes no attribute.
asyncio.run(
    connect_and_run_migrations(
        context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    )
)
