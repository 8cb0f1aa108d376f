"""Bearer tokens through Flask-Login. Every route needs one unless it is marked with allow_anonymous."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from flask import Request, current_app, request
from flask_login import LoginManager, current_user

from erstatto.core.errors import ApiError
from erstatto.models import LoginSession, User
from erstatto.models.accounts import Role
from erstatto.services.accounts import find_session, record_session_use

ViewT = TypeVar("ViewT", bound=Callable[..., object])

login_manager = LoginManager()
login_manager.session_protection = None
anonymous_views: set[Callable[..., object]] = set()


@dataclass(frozen=True)
class Principal:
    """Flask-Login's current_user."""

    session: LoginSession
    is_authenticated: bool = True


def get_bearer_token() -> str | None:
    return request.authorization.token if request.authorization else None


def load_principal(_request: Request) -> Principal | None:
    token = get_bearer_token()
    session = find_session(token) if token else None
    if session is None:
        return None
    record_session_use(session)
    return Principal(session)


login_manager.request_loader(load_principal)


def allow_anonymous(view: ViewT) -> ViewT:
    anonymous_views.add(view)
    return view


def require_login() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if current_app.view_functions[request.endpoint] not in anonymous_views and not current_user.is_authenticated:
        raise ApiError(401, "unauthorized", "the bearer token is missing, expired or revoked")


def get_current_session() -> LoginSession:
    session: LoginSession = current_user.session
    return session


def find_current_session() -> LoginSession | None:
    """For a route that also admits anonymous callers."""
    return get_current_session() if current_user.is_authenticated else None


def get_current_user(*allowed_roles: Role) -> User:
    user = get_current_session().user
    if user.role not in allowed_roles:
        raise ApiError(403, "forbidden", f"role={user.role} is not one of {allowed_roles}")
    return user


def get_current_filer() -> User:
    return get_current_user("filer")
