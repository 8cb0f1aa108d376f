from flask import Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from erstatto.core.errors import ApiError
from erstatto.core.redis_options import REDIS_TIMEOUT_OPTIONS
from erstatto.routes.authentication import get_current_session
from erstatto.schemas.accounts import EmailRequest
from erstatto.services.accounts import calculate_email_hmac

limiter = Limiter(
    key_func=get_remote_address,
    storage_options=dict(REDIS_TIMEOUT_OPTIONS),
    in_memory_fallback_enabled=True,
    # Of the requests in flight when Redis fails, only the first reaches the fallback. The others pass uncounted.
    swallow_errors=True,
)


def get_email_key() -> str:
    """Key on the normalized email, so that its spellings share one limit. The limiter runs before validation."""
    try:
        body = request.get_json(force=True, silent=True)
        return calculate_email_hmac(EmailRequest.model_validate(body, extra="ignore").email)
    # Flask-Limiter treats any exception of a key function as an outage of Redis. The view refuses this body.
    except (ApiError, HTTPException, ValidationError):
        return get_remote_address()


def is_unauthorized(response: Response) -> bool:
    return response.status_code == 401


def get_user_key() -> str:
    return str(get_current_session().user_id)


# For routes that call require_password. Each call counts as it starts, so concurrent guesses cannot exceed the limit.
limit_password_checks = limiter.shared_limit("10 per 15 minutes", scope="password_checks", key_func=get_user_key)
