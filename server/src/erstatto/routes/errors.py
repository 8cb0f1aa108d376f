"""Gives every failure the shape of ErrorResponse."""

from typing import Any

from apiflask import APIFlask, HTTPError

from erstatto.core.errors import ApiError, ErrorCode
from erstatto.schemas.errors import ErrorResponse

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    400: "invalidInput",
    404: "notFound",
    405: "methodNotAllowed",
    413: "payloadTooLarge",
    422: "invalidInput",
    429: "rateLimited",
}


def format_api_error(error: ApiError) -> tuple[dict[str, Any], int]:
    response = ErrorResponse(code=error.code, message=error.message, field_errors={}, details=error.details)
    return response.model_dump(exclude_none=True), error.status_code


def format_http_error(error: HTTPError) -> tuple[dict[str, Any], int]:
    response = ErrorResponse(
        code=ERROR_CODES_BY_STATUS.get(error.status_code, "serverError"),
        message=error.message or "",
        field_errors=error.detail.get("json") or error.detail.get("query") or error.detail.get("files", {}),
    )
    return response.model_dump(exclude_none=True), error.status_code


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, format_api_error)
    app.error_processor(format_http_error)
