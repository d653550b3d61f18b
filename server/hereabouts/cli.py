import json
from typing import Annotated, TypeVar

import typer
from pydantic import ValidationError

from hereabouts.core.database import migrate_database
from hereabouts.core.serving import run_server
from hereabouts.core.settings import DatabaseSettings, Settings
from hereabouts.main import create_routed_app
from hereabouts.openapi import build_openapi_document

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        for failure in error.errors():
            typer.echo(f"{str(failure['loc'][0]).upper()}: {failure['msg']}", err=True)
        raise typer.Exit(2) from error


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to this version's schema."""
    migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to bind.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="Port to bind.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
) -> None:
    """Serve the API and run its background jobs."""
    load_settings(Settings)
    typer.echo(f"Starting {workers} worker(s) on http://{host}:{port}")
    run_server("hereabouts.main:create_production_app", host=host, port=port, worker_count=workers)


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(create_routed_app()), indent=2))
