from apiflask import APIBlueprint

from erstatto.models import User
from erstatto.routes.authentication import allow_anonymous, get_current_session
from erstatto.routes.rate_limits import get_login_email_key, is_unauthorized, limiter
from erstatto.schemas.accounts import LanguageRequest, LoginRequest, SessionResponse, SignupRequest, UserResponse
from erstatto.services import accounts

blueprint = APIBlueprint("accounts", __name__)


def serialize_user(user: User) -> UserResponse:
    return UserResponse.model_validate(user, from_attributes=True)


@blueprint.post("/auth/signup")
@allow_anonymous
@limiter.limit("30/minute")
@blueprint.input(SignupRequest, arg_name="body")
@blueprint.output(SessionResponse, status_code=201)
def create_account(body: SignupRequest) -> SessionResponse:
    user = accounts.create_user(body.email, body.password, "filer")
    return SessionResponse(token=accounts.create_session(user), user=serialize_user(user))


@blueprint.post("/auth/login")
@allow_anonymous
@limiter.limit("30/minute", deduct_when=is_unauthorized)
@limiter.limit("10 per 15 minutes", key_func=get_login_email_key, deduct_when=is_unauthorized)
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionResponse)
def create_session(body: LoginRequest) -> SessionResponse:
    user = accounts.authenticate_user(body.email, body.password)
    return SessionResponse(token=accounts.create_session(user), user=serialize_user(user))


@blueprint.post("/auth/logout")
@blueprint.output({}, status_code=204)
def revoke_session() -> str:
    accounts.revoke_session(get_current_session())
    return ""


@blueprint.get("/me")
@blueprint.output(UserResponse)
def get_account() -> UserResponse:
    return serialize_user(get_current_session().user)


@blueprint.put("/me/language")
@blueprint.input(LanguageRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def set_language(body: LanguageRequest) -> str:
    """Set the language of mails."""
    accounts.set_language(get_current_session().user, body.language)
    return ""
