"""The dev entry point: the real app on a real database, with fake mail and an adjustable clock."""

import asyncio
import secrets
from dataclasses import replace
from pathlib import Path
from typing import Annotated

import asyncpg
import typer
from pydantic import HttpUrl, SecretStr
from sqlalchemy import make_url

from dev.database import DEFAULT_DATABASE_URL, add_database_suffix, create_database
from dev.fakes import FakeMailGateway, OffsetClock
from dev.router import create_dev_router
from dev.seed import seed_demo_city
from dev.store import FakeStore, create_store_router
from hereabouts.core.serving import run_server
from hereabouts.core.settings import Settings
from hereabouts.gateways.registry import create_gateways
from hereabouts.main import create_app
from hereabouts.upgrade import upgrade_database

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
STATE_DIRECTORY = REPOSITORY_DIRECTORY / "server" / ".dev"


def load_jwt_secret(directory: Path) -> SecretStr:
    """Kept between runs, so that a restart signs nobody out."""
    path = directory / "jwt-secret"
    if not path.exists():
        directory.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


def prepare_database(database_url: str, *, is_recreated: bool) -> None:
    try:
        asyncio.run(create_database(database_url, is_recreated=is_recreated))
    except (OSError, asyncpg.PostgresError) as error:
        address = make_url(database_url)
        raise SystemExit(
            f"PostgreSQL is required at {address}; start it or set DATABASE_URL ({error})."
        ) from error
    upgrade_database(database_url)


def serve_dev_api(
    database_url: Annotated[str, typer.Option(envvar="DATABASE_URL")] = DEFAULT_DATABASE_URL,
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    demo_directory: Annotated[Path, typer.Option(envvar="DEMO_DATA_DIRECTORY")] = (
        REPOSITORY_DIRECTORY / "dev" / "demo"
    ),
    empty: Annotated[bool, typer.Option(help="Skip the demo seed.")] = False,
    scratch: Annotated[
        str | None, typer.Option(help="Use a new database with this name suffix.")
    ] = None,
) -> None:
    if scratch:
        database_url = add_database_suffix(database_url, scratch)
    prepare_database(database_url, is_recreated=scratch is not None)
    state_directory = STATE_DIRECTORY / str(make_url(database_url).database)
    settings = Settings(
        database_url=database_url,
        jwt_secret=load_jwt_secret(state_directory),
        photo_directory=state_directory / "photos",
        smtp_host="unused",
        smtp_port=0,
        smtp_sender="unused@example.com",
        # The preview's proxy would otherwise give links the preview's address.
        public_url=HttpUrl(f"http://127.0.0.1:{port}"),
        app_store_url=HttpUrl("https://app-store.example"),
        play_store_url=HttpUrl("https://play-store.example"),
    )
    store = FakeStore()
    settings = store.configure_settings(settings)
    mail, clock = FakeMailGateway(), OffsetClock()
    gateways = replace(create_gateways(settings), mail=mail, clock=clock)
    if not empty:
        asyncio.run(seed_demo_city(settings, gateways, demo_directory))
    app = create_app(settings, gateways)
    app.include_router(create_dev_router(mail=mail, clock=clock, can_reset=scratch is not None))
    app.include_router(create_store_router(store))
    typer.echo(f"API: http://localhost:{port}")
    if not empty:
        typer.echo("Test logins: sam@example.com, giulia@example.com. Codes are printed here.")
    run_server(app, host="127.0.0.1", port=port)


typer.run(serve_dev_api)
