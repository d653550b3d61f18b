import asyncio
import json
from collections.abc import Awaitable, Callable, Iterator
from contextlib import ExitStack, contextmanager
from functools import partial
from pathlib import Path
from typing import Annotated, TypeVar
from uuid import UUID

import asyncpg
import typer
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.clock import SystemClock
from hereabouts.core.database import (
    create_database_engine,
    create_session_factory,
)
from hereabouts.core.errors import ApiError
from hereabouts.core.metrics import serve_metrics
from hereabouts.core.revision import require_current_revision
from hereabouts.core.serving import run_server
from hereabouts.core.settings import DatabaseSettings, PhotoS3Settings, PhotoStoreSettings, Settings
from hereabouts.features.accounts.schemas import normalize_username
from hereabouts.features.moderation import content, reports, review, suspensions
from hereabouts.features.photos.copying import copy_photos
from hereabouts.features.places.relocation import require_current_locations
from hereabouts.features.purchases import unlocks
from hereabouts.gateways.photo_storage import DiskPhotoStorage, PhotoSize, get_relative_path
from hereabouts.gateways.photo_storage_s3 import S3PhotoStorage
from hereabouts.main import create_routed_app
from hereabouts.models.moderation import ContentType, Report
from hereabouts.openapi import build_openapi_document
from hereabouts.upgrade import upgrade_database

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
ResultT = TypeVar("ResultT")
Username = Annotated[str, typer.Argument(callback=normalize_username)]

MODERATION_PANEL = "Moderation"
PURCHASES_PANEL = "Purchases"
clock = SystemClock()

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        for failure in error.errors():
            names = [str(name).upper() for name in failure["loc"]]
            typer.echo(": ".join([*names, failure["msg"]]), err=True)
        raise typer.Exit(2) from error


@contextmanager
def report_errors() -> Iterator[None]:
    """Prints an expected failure as one line, in place of a traceback, and exits with status 1."""
    try:
        yield
    except ApiError as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error
    except (OSError, DBAPIError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        reason = " ".join(str(cause).split()) or type(cause).__name__
        typer.echo(f"Error: cannot use the database at DATABASE_URL: {reason}", err=True)
        raise typer.Exit(1) from error


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    engine = create_database_engine(load_settings(DatabaseSettings))

    async def run_operation() -> ResultT:
        try:
            async with create_session_factory(engine)() as session:
                result = await operation(session)
                await session.commit()
                return result
        finally:
            await engine.dispose()

    with report_errors():
        return asyncio.run(run_operation())


def require_reason(reason: str) -> str:
    if not reason.strip():
        raise typer.BadParameter("must not be blank")
    return reason.strip()


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to this version's schema, and load the towns."""
    with report_errors():
        upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to bind.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="Port to bind.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
    metrics_port: Annotated[int | None, typer.Option(help="Port for Prometheus metrics.")] = None,
    metrics_host: Annotated[str, typer.Option(help="Address for the metrics.")] = "127.0.0.1",
) -> None:
    """Serve the API and run its background jobs."""
    load_settings(Settings)
    run_transaction(require_current_revision)
    run_transaction(require_current_locations)
    with ExitStack() as stack:
        if metrics_port is not None:
            try:
                stack.enter_context(
                    serve_metrics(host=metrics_host, port=metrics_port, worker_count=workers)
                )
            except OSError as error:
                typer.echo(f"Error: cannot serve metrics on port {metrics_port}: {error}", err=True)
                raise typer.Exit(1) from error
        typer.echo(f"Starting {workers} worker(s) on http://{host}:{port}")
        run_server(
            "hereabouts.main:create_production_app", host=host, port=port, worker_count=workers
        )


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(create_routed_app()), indent=2))


@app.command("copy-photos")
def copy_photo_directory(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    is_partial: Annotated[
        bool, typer.Option("--partial", help="Servers still write to DIRECTORY.")
    ] = False,
) -> None:
    """Copy a photo directory into PHOTO_S3_BUCKET. A repeated run copies only what is new."""
    settings = load_settings(PhotoS3Settings)
    if settings.photo_s3_bucket is None:
        raise typer.BadParameter("the variable is required", param_hint="PHOTO_S3_BUCKET")
    file_counts = run_transaction(
        partial(
            copy_photos,
            source=DiskPhotoStorage(directory),
            target=S3PhotoStorage(settings),
            is_final=not is_partial,
            report_missing_file=lambda path: typer.echo(f"Missing: {path}", err=True),
        )
    )
    typer.echo(
        f"Copied {file_counts['copied']} file(s);"
        f" {file_counts['present']} already present, {file_counts['missing']} missing."
    )


@app.command("grant-unlock", rich_help_panel=PURCHASES_PANEL)
def grant_account_unlock(username: Username) -> None:
    """Remove an account's save limit without a purchase."""

    async def grant_unlock(session: AsyncSession) -> None:
        user = await suspensions.lock_user_by_username(session, username)
        await unlocks.grant_unlock(session, user=user)

    run_transaction(grant_unlock)
    typer.echo(f"Granted the unlock to @{username}.")


@app.command("revoke-unlock", rich_help_panel=PURCHASES_PANEL)
def revoke_account_unlock(username: Username) -> None:
    """Restore an account's save limit, and refuse the receipts of its purchases from now on."""

    async def revoke_unlock(session: AsyncSession) -> int:
        user = await suspensions.lock_user_by_username(session, username)
        return await unlocks.revoke_unlock(session, user=user, now=clock.get_time())

    purchase_count = run_transaction(revoke_unlock)
    typer.echo(f"Revoked the unlock of @{username}, and {purchase_count} purchase(s).")


def locate_photo(settings: PhotoStoreSettings, key: UUID) -> str:
    """Relative to the photo store if the environment names none."""
    path = get_relative_path(key, PhotoSize.LARGE)
    if settings.photo_s3_bucket:
        parts = (settings.photo_s3_bucket, settings.photo_s3_prefix, path)
        return "s3://" + "/".join(filter(None, parts))
    return str(settings.photo_directory / path) if settings.photo_directory else path


@app.command("reports", rich_help_panel=MODERATION_PANEL)
def print_reports(limit: Annotated[int, typer.Option(min=1, max=10_000)] = 100) -> None:
    """List the open reports, oldest first, with their place, photo, messages and history."""
    locator = partial(locate_photo, load_settings(PhotoStoreSettings))
    paragraphs = run_transaction(
        partial(review.describe_open_reports, limit=limit, locate_photo=locator)
    )
    typer.echo("\n\n".join([*paragraphs, f"{len(paragraphs)} open report(s) shown."]))


@app.command("hidden", rich_help_panel=MODERATION_PANEL)
def print_hidden_content() -> None:
    """List the hidden content with its reasons, and the suspended accounts."""
    lines = run_transaction(review.describe_hidden_content)
    typer.echo("\n".join([*lines, f"{len(lines)} hidden item(s)."]))


@app.command("dismiss", rich_help_panel=MODERATION_PANEL)
def dismiss_reports(target_id: UUID) -> None:
    """Resolve the open reports of a user or a piece of content without any action."""
    condition = Report.target_id == target_id
    report_count = run_transaction(
        partial(reports.resolve_reports, condition=condition, now=clock.get_time())
    )
    typer.echo(f"Dismissed {report_count} report(s).")


def set_hidden_reason(content_type: ContentType, content_id: UUID, reason: str | None) -> None:
    run_transaction(
        partial(
            content.set_hidden_reason,
            content_type=content_type,
            content_id=content_id,
            reason=reason,
            now=clock.get_time(),
        )
    )


@app.command("hide", rich_help_panel=MODERATION_PANEL)
def hide_content(
    content_type: ContentType,
    content_id: UUID,
    reason: Annotated[str, typer.Option(help="Shown to the author.", callback=require_reason)],
) -> None:
    """Hide content from everyone but its author, and resolve its reports."""
    set_hidden_reason(content_type, content_id, reason)
    typer.echo(f"Hid {content_type} {content_id}.")


@app.command("restore", rich_help_panel=MODERATION_PANEL)
def restore_content(content_type: ContentType, content_id: UUID) -> None:
    """Show hidden content again."""
    set_hidden_reason(content_type, content_id, None)
    typer.echo(f"Restored {content_type} {content_id}.")


def set_suspension(username: str, *, is_suspended: bool) -> str:
    usernames = run_transaction(
        partial(
            suspensions.set_suspension,
            username=username,
            is_suspended=is_suspended,
            now=clock.get_time(),
        )
    )
    return ", ".join(f"@{name}" for name in usernames)


@app.command("suspend", rich_help_panel=MODERATION_PANEL)
def suspend_account(username: Username) -> None:
    """Sign out an account and its aliases, refuse their sign-ins and hide their content."""
    typer.echo(f"Suspended {set_suspension(username, is_suspended=True)}.")


@app.command("reinstate", rich_help_panel=MODERATION_PANEL)
def reinstate_account(username: Username) -> None:
    """Lift a suspension. Content that was hidden on its own stays hidden."""
    typer.echo(f"Reinstated {set_suspension(username, is_suspended=False)}.")
