from importlib.resources import files

from alembic import command
from alembic.config import Config
from sqlalchemy import URL
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from hereabouts.core.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]

ENGINE_URL = URL.create("postgresql+asyncpg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        ENGINE_URL,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=10,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            # asyncpg parses the address itself, so libpq options such as `sslmode` work.
            "dsn": settings.database_url,
            "server_settings": {"statement_timeout": "10s", "lock_timeout": "5s", "jit": "off"},
        },
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(files("hereabouts") / "migrations"))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
