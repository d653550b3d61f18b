"""Typed errors. A feature subclasses `ApiError`; the subclass's `code` is published in OpenAPI."""

import math
from datetime import timedelta
from typing import Any, ClassVar

from pydantic import Field

from hereabouts.core.schemas import ApiModel


class ApiError(Exception):
    status: ClassVar[int] = 422
    code: ClassVar[str]
    title: ClassVar[str]

    def __init__(self, detail: str | None = None) -> None:
        super().__init__(detail or self.title)
        self.headers: dict[str, str] = {}


class InvalidInputError(ApiError):
    code = "invalid_input"
    title = "The request failed validation."


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    title = "The bearer token is missing, invalid or revoked."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    title = "The viewer may read this resource but not perform this operation on it."


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    title = "The resource does not exist or is not visible to the viewer."


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"
    title = "The path does not support this HTTP method."


class IdConflictError(ApiError):
    status = 409
    code = "id_conflict"
    title = "The client-generated id is already in use."


class BodyTooLargeError(ApiError):
    status = 413
    code = "body_too_large"
    title = "The request body exceeds the size limit: 32 MiB for a file, 1 MiB otherwise."


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"
    title = "A rate limit was exceeded; see the Retry-After header."

    def __init__(self, retry_after: timedelta, detail: str | None = None) -> None:
        super().__init__(detail)
        self.headers["Retry-After"] = str(math.ceil(retry_after.total_seconds()))


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    title = "The server failed to handle the request."


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
    title = "A dependency of the server is unavailable; retry later."


def list_error_codes(base: type[ApiError] = ApiError) -> list[str]:
    codes = {base.code} if hasattr(base, "code") else set()
    for subclass in base.__subclasses__():
        codes.update(list_error_codes(subclass))
    return sorted(codes)


class FieldError(ApiModel):
    location: list[str | int]
    type: str


class Problem(ApiModel):
    """RFC 9457 problem details."""

    status: int
    code: str = Field(json_schema_extra=lambda schema: schema.update(enum=[*list_error_codes()]))
    title: str
    detail: str
    errors: list[FieldError] = []


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Builds a route's `responses`, with one entry per status that lists its codes."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status, []).append(f"`{error_type.code}`")
    problem_schema = {"$ref": "#/components/schemas/Problem"}
    return {
        status: {
            "description": ", ".join(codes),
            "content": {"application/problem+json": {"schema": problem_schema}},
        }
        for status, codes in codes_by_status.items()
    }
