"""Gives every failure the shape of ErrorResponse."""

import logging
from contextlib import suppress
from typing import Any

from apiflask import APIFlask, HTTPError
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import exc

from erstatto.core.database import db
from erstatto.core.errors import ApiError, ErrorCode
from erstatto.schemas.errors import ErrorResponse

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    400: "invalidInput",
    404: "notFound",
    405: "methodNotAllowed",
    413: "payloadTooLarge",
    422: "invalidInput",
    429: "rateLimited",
}
# Pydantic's messages for these error types, and for an invalid email address, quote a part of the input.
QUOTING_ERROR_TYPES = ("union_tag_invalid", "uuid_parsing")
MAX_FIELD_ERROR_COUNT = 100
EMAIL_MESSAGE = "value is not a valid email address"


def describe_field_error(details: ErrorDetails) -> str:
    if details["type"] in QUOTING_ERROR_TYPES:
        return details["type"]
    return EMAIL_MESSAGE if details["msg"].startswith(EMAIL_MESSAGE) else details["msg"]


def list_field_errors(error: HTTPError) -> dict[str, list[str]]:
    field_errors: dict[str, list[str]] = {}
    if not isinstance(error.__cause__, ValidationError):
        return field_errors
    for details in error.__cause__.errors(include_url=False, include_input=False)[:MAX_FIELD_ERROR_COUNT]:
        path = ".".join(map(str, details["loc"])) or "_schema"
        field_errors.setdefault(path, []).append(describe_field_error(details))
    return field_errors


def format_api_error(error: ApiError) -> tuple[dict[str, Any], int]:
    response = ErrorResponse(code=error.code, message=error.message, field_errors={}, details=error.details)
    return response.model_dump(exclude_none=True), error.status_code


def format_http_error(error: HTTPError) -> tuple[dict[str, Any], int]:
    response = ErrorResponse(
        code=ERROR_CODES_BY_STATUS.get(error.status_code, "serverError"),
        message=error.message or "",
        field_errors=list_field_errors(error),
    )
    return response.model_dump(exclude_none=True), error.status_code


def format_database_error(error: exc.SQLAlchemyError) -> tuple[dict[str, Any], int]:
    logger.error("the database is unavailable", exc_info=error)
    return format_api_error(ApiError(503, "serverError", "the database is unavailable; repeat the request"))


def close_session(_error: BaseException | None) -> None:
    """Flask-SQLAlchemy's own teardown raises if the connection is lost, which would replace a finished response."""
    with suppress(exc.OperationalError):
        db.session.close()


def register_error_handlers(app: APIFlask) -> None:
    """Call this after db.init_app, because teardown functions run in reverse order."""
    app.register_error_handler(ApiError, format_api_error)
    # A lost or refused connection or a deadlock, and an exhausted connection pool.
    app.register_error_handler(exc.OperationalError, format_database_error)
    app.register_error_handler(exc.TimeoutError, format_database_error)
    app.teardown_appcontext(close_session)
    app.error_processor(format_http_error)
