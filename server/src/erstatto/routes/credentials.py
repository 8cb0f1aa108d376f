import time
from collections.abc import Iterator
from contextlib import contextmanager

from apiflask import APIBlueprint

from erstatto.routes.authentication import allow_anonymous, find_current_session, get_bearer_token, get_current_session
from erstatto.routes.rate_limits import get_email_key, get_user_key, limit_password_checks, limiter
from erstatto.routes.serialization import serialize_user
from erstatto.schemas.accounts import (
    ChangePasswordRequest,
    CodeRequest,
    EmailChangeRequest,
    EmailRequest,
    ResetPasswordRequest,
    SessionResponse,
    UserResponse,
)
from erstatto.services import accounts, credentials
from erstatto.tasks.accounts import send_account_mail
from erstatto.tasks.queue import enqueue_task

blueprint = APIBlueprint("credentials", __name__)

MIN_RESET_DURATION_SECONDS = 0.2
CODE_REQUEST_LIMIT = "5/hour;10/day"


@contextmanager
def pad_duration() -> Iterator[None]:
    """Hide the few milliseconds by which a known address takes longer than an unknown one."""
    end_time = time.monotonic() + MIN_RESET_DURATION_SECONDS
    try:
        yield
    finally:
        time.sleep(max(0, end_time - time.monotonic()))


@blueprint.put("/me/password")
@limit_password_checks
@blueprint.input(ChangePasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def change_password(body: ChangePasswordRequest) -> str:
    """Set a new password and end the other sessions."""
    mail = credentials.change_password(get_current_session(), body.current_password, body.new_password)
    enqueue_task(send_account_mail, mail.id)
    return ""


@blueprint.post("/auth/password-reset")
@allow_anonymous
@limiter.limit("10 per 15 minutes")
@limiter.limit(CODE_REQUEST_LIMIT, key_func=get_email_key)
@blueprint.input(EmailRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_password_reset(body: EmailRequest) -> str:
    """Mail a code if the address has an account. The response is the same if it has none."""
    with pad_duration():
        if mail := credentials.request_password_reset(body.email):
            enqueue_task(send_account_mail, mail.id)
    return ""


@blueprint.post("/auth/password-reset/confirm")
@allow_anonymous
@limiter.limit("30 per 15 minutes")
@blueprint.input(ResetPasswordRequest, arg_name="body")
@blueprint.output(SessionResponse)
def reset_password(body: ResetPasswordRequest) -> SessionResponse:
    """Set a new password, end the other sessions and sign in. A caller who is signed in keeps the session."""
    session = find_current_session()
    with pad_duration():
        user, mail = credentials.reset_password(body.email, body.code, body.password, session)
    enqueue_task(send_account_mail, mail.id)
    kept_token = get_bearer_token() if session and session.user_id == user.id else None
    token = kept_token or accounts.create_session(user, body.device_name)
    return SessionResponse(token=token, user=serialize_user(user))


@blueprint.post("/me/email-change")
@limit_password_checks
@limiter.limit(CODE_REQUEST_LIMIT, key_func=get_user_key, deduct_when=lambda response: response.status_code == 204)
@blueprint.input(EmailChangeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_email_change(body: EmailChangeRequest) -> str:
    """Mail a code to the new address."""
    mail = credentials.request_email_change(get_current_session(), body.password, body.email)
    enqueue_task(send_account_mail, mail.id)
    return ""


@blueprint.post("/me/email-change/confirm")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(UserResponse)
def change_email(body: CodeRequest) -> UserResponse:
    """Switch to the address that the code was mailed to, and notify the old one."""
    session = get_current_session()
    enqueue_task(send_account_mail, credentials.change_email(session, body.code).id)
    return serialize_user(session.user)
