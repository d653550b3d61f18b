"""Turns every exception into a problem-details response."""

import logging
import traceback
from collections.abc import Sequence

import asyncpg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from hereabouts.core import errors, metrics

logger = logging.getLogger(__name__)

FOREIGN_KEY_VIOLATION = "23503"
# Connection, read-only (after a failover), deadlock, resource, lock, operator and I/O errors.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "25006", "40", "53", "55", "57", "58")

ERRORS_BY_HTTP_STATUS: dict[int, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.BodyTooLargeError,
}


def create_problem_response(
    error: errors.ApiError, field_errors: Sequence[errors.FieldError] = ()
) -> Response:
    problem = errors.Problem(
        status=error.status,
        code=error.code,
        title=error.title,
        detail=str(error),
        errors=list(field_errors),
    )
    return Response(
        problem.model_dump_json(), error.status, error.headers, "application/problem+json"
    )


def get_sqlstate(exception: Exception) -> str:
    cause = exception.orig if isinstance(exception, DBAPIError) else exception
    return getattr(cause, "sqlstate", None) or ""


def log_exception(exception: Exception) -> None:
    """Logs the class and stack only: exception messages can quote personal data."""
    stack = "".join(traceback.format_tb(exception.__traceback__))
    name = type(exception).__name__
    metrics.EXCEPTIONS.labels(name).inc()
    logger.error("exception=%s sqlstate=%s\n%s", name, get_sqlstate(exception), stack)


def is_connection_failure(exception: Exception) -> bool:
    if isinstance(exception, DBAPIError) and exception.connection_invalidated:
        return True
    # asyncpg raises this for an unsuitable host, and for a connection that is being terminated.
    driver_exception = getattr(exception, "driver_exception", exception)
    return isinstance(driver_exception, asyncpg.InternalClientError) or isinstance(
        exception, OSError | PoolTimeoutError | asyncpg.InterfaceError
    )


def convert_unexpected_exception(exception: Exception) -> errors.ApiError:
    sqlstate = get_sqlstate(exception)
    if sqlstate == FOREIGN_KEY_VIOLATION:
        # A concurrent transaction deleted the referenced row.
        return errors.NotFoundError()
    log_exception(exception)
    is_transient = is_connection_failure(exception) or sqlstate.startswith(
        TRANSIENT_SQLSTATE_PREFIXES
    )
    return errors.ServiceUnavailableError() if is_transient else errors.InternalError()


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(_: Request, error: errors.ApiError) -> Response:
        return create_problem_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        # The rejected input is not echoed: NaN and lone surrogates cannot be serialized.
        failures = error.errors()
        detail = "; ".join(f"{'.'.join(map(str, f['loc']))}: {f['msg']}" for f in failures[:10])
        field_errors = [errors.FieldError(location=f["loc"], type=f["type"]) for f in failures[:10]]
        return create_problem_response(errors.InvalidInputError(detail), field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, exception: HTTPException) -> Response:
        if isinstance(exception.__cause__, OSError):
            # FastAPI reports a failed write of an upload's temporary file as a malformed body.
            return create_problem_response(convert_unexpected_exception(exception.__cause__))
        error_type = ERRORS_BY_HTTP_STATUS.get(exception.status_code)
        error = error_type() if error_type else errors.InvalidInputError(exception.detail)
        error.headers.update(exception.headers or {})
        return create_problem_response(error)
