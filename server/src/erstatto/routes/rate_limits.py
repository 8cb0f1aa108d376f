from flask import Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from pydantic import ValidationError

from erstatto.schemas.accounts import LoginRequest
from erstatto.services.accounts import calculate_email_hmac

limiter = Limiter(key_func=get_remote_address, in_memory_fallback_enabled=True)


def get_login_email_key() -> str:
    """Key on the normalized email, so that its spellings share one limit. The limiter runs before validation."""
    try:
        return calculate_email_hmac(LoginRequest.model_validate(request.get_json(force=True, silent=True)).email)
    except ValidationError:
        return get_remote_address()


def is_unauthorized(response: Response) -> bool:
    return response.status_code == 401
