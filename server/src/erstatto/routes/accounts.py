from uuid import UUID

from apiflask import APIBlueprint

from erstatto.routes.authentication import allow_anonymous, get_current_filer, get_current_session
from erstatto.routes.rate_limits import get_email_key, is_unauthorized, limiter
from erstatto.routes.serialization import serialize_user
from erstatto.schemas.accounts import (
    DeviceList,
    DeviceResponse,
    LanguageRequest,
    LoginRequest,
    SessionResponse,
    SignupRequest,
    UpdateProfileRequest,
    UserResponse,
)
from erstatto.services import accounts, profiles, tax_returns

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/signup")
@allow_anonymous
@limiter.limit("30/minute")
@blueprint.input(SignupRequest, arg_name="body")
@blueprint.output(SessionResponse, status_code=201)
def create_account(body: SignupRequest) -> SessionResponse:
    user = accounts.create_user(body.email, body.password, "filer", terms_version=body.terms_version)
    return SessionResponse(token=accounts.create_session(user, body.device_name), user=serialize_user(user))


@blueprint.post("/auth/login")
@allow_anonymous
@limiter.limit("30/minute", deduct_when=is_unauthorized)
@limiter.limit("10 per 15 minutes", key_func=get_email_key, deduct_when=is_unauthorized)
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionResponse)
def create_session(body: LoginRequest) -> SessionResponse:
    user = accounts.authenticate_user(body.email, body.password)
    return SessionResponse(token=accounts.create_session(user, body.device_name), user=serialize_user(user))


@blueprint.post("/auth/logout")
@blueprint.output({}, status_code=204)
def revoke_session() -> str:
    session = get_current_session()
    accounts.revoke_session(session.user, session.id)
    return ""


@blueprint.get("/me")
@blueprint.output(UserResponse)
def get_account() -> UserResponse:
    return serialize_user(get_current_session().user)


@blueprint.patch("/me")
@blueprint.input(UpdateProfileRequest, arg_name="body")
@blueprint.output(UserResponse)
def update_profile(body: UpdateProfileRequest) -> UserResponse:
    """Change a filer's profile, and fill the editable returns from it."""
    user = get_current_filer()
    changed_values = body.model_dump(by_alias=False, exclude_unset=True, exclude={"overwritten_return_ids"})
    profiles.update_profile(user, changed_values)
    tax_returns.fill_editable_returns(user, changed_values, body.overwritten_return_ids or [])
    return serialize_user(user)


@blueprint.put("/me/language")
@blueprint.input(LanguageRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def set_language(body: LanguageRequest) -> str:
    """Set the language of mails."""
    accounts.set_language(get_current_session().user, body.language)
    return ""


@blueprint.get("/me/devices")
@blueprint.output(DeviceList)
def list_devices() -> DeviceList:
    current_session = get_current_session()
    return DeviceList(
        [
            DeviceResponse(
                id=session.id,
                name=session.device_name,
                signed_in_at=session.created_at,
                last_used_at=session.last_used_at,
                is_current=session.id == current_session.id,
            )
            for session in accounts.list_sessions(current_session.user)
        ]
    )


@blueprint.delete("/me/devices")
@blueprint.output({}, status_code=204)
def revoke_other_devices() -> str:
    """End every session except the caller's."""
    session = get_current_session()
    accounts.revoke_all_sessions(session.user, session)
    return ""


@blueprint.delete("/me/devices/<uuid:device_id>")
@blueprint.output({}, status_code=204)
def revoke_device(device_id: UUID) -> str:
    """End one of the caller's sessions. Safe to repeat."""
    accounts.revoke_session(get_current_session().user, device_id)
    return ""
