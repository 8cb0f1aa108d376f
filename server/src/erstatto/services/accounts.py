import hashlib
import secrets
from collections.abc import Sequence
from datetime import date, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, delete, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import lazyload
from werkzeug.security import check_password_hash, generate_password_hash

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.mail import Language
from erstatto.core.realtime import queue_disconnect
from erstatto.models.accounts import LoginSession, Profile, Role, SessionSocket, User
from erstatto.services.threads import add_thread

SESSION_LIFETIME = timedelta(days=30)
LAST_USE_RESOLUTION = timedelta(minutes=10)
# delete_sessions binds one parameter per session, and PostgreSQL takes at most 65,535.
EXPIRY_BATCH_SIZE = 10_000
# Every request runs this statement, so it is built once.
SELECT_VALID_SESSION = select(LoginSession).where(
    LoginSession.token_hash == bindparam("token_hash"), LoginSession.expires_at > bindparam("current_time")
)


def calculate_email_hmac(email: str) -> str:
    return get_dependencies().cipher.calculate_hmac(email)


def calculate_token_hash(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


@cache
def get_dummy_password_hash() -> str:
    return generate_password_hash(secrets.token_urlsafe())


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email_hmac == calculate_email_hmac(email)))


def select_user_for_update(user_id: UUID) -> Select[User]:
    """FOR NO KEY UPDATE, which does not block the insertion of rows that reference the user."""
    return select(User).filter_by(id=user_id).with_for_update(key_share=True).execution_options(populate_existing=True)


def lock_user(user_id: UUID) -> User:
    """Start every change of a signed-in user's credentials, codes or profile with this."""
    user = db.session.scalar(select_user_for_update(user_id))
    if user is None:
        raise ApiError(401, "unauthorized", "the account was erased")
    return user


def create_email_taken_error() -> ApiError:
    return ApiError(409, "emailTaken", "an account with this email exists")


def create_credentials_error() -> ApiError:
    return ApiError(401, "invalidCredentials", "email and password do not match an account")


def create_user(
    email: str, password: str, role: Role, name: str | None = None, terms_version: date | None = None
) -> User:
    """A filer accepts the terms by signing up."""
    user = User(
        role=role,
        name=name,
        profile=Profile(),
        email=email,
        email_hmac=calculate_email_hmac(email),
        password_hash=generate_password_hash(password),
        terms_accepted_at=get_current_time() if role == "filer" else None,
        terms_version=terms_version,
    )
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise create_email_taken_error() from error
    if role == "filer":
        add_thread(user.id)
    db.session.commit()
    return user


def set_language(user: User, language: Language) -> None:
    user.language = language
    db.session.commit()


def authenticate_user(email: str, password: str) -> User:
    """An unknown email is checked against a dummy hash, so that both failures take the same time."""
    user = find_user(email)
    is_password_valid = check_password_hash(user.password_hash if user else get_dummy_password_hash(), password)
    if user is None or user.is_disabled or not is_password_valid:
        raise create_credentials_error()
    return user


def require_password(user: User, password: str) -> None:
    """The refusal is not a 401, which signs the app out. Put limit_password_checks on the route."""
    if not check_password_hash(user.password_hash, password):
        raise ApiError(422, "wrongPassword", "password does not match the account")


def create_session(user: User, device_name: str | None = None) -> str:
    """Return the bearer token. Only its hash is stored."""
    # A session that began after a concurrent change of the password would survive that change.
    statement = select(User.id).filter_by(id=user.id, password_hash=user.password_hash, is_disabled=False)
    if db.session.scalar(statement.with_for_update(read=True)) is None:
        raise create_credentials_error()
    token = secrets.token_urlsafe(32)
    session = LoginSession(
        user_id=user.id,
        token_hash=calculate_token_hash(token),
        expires_at=get_current_time() + SESSION_LIFETIME,
        device_name=device_name,
        last_used_at=get_current_time(),
    )
    db.session.add(session)
    db.session.commit()
    return token


def find_session(token: str) -> LoginSession | None:
    parameters = {"token_hash": calculate_token_hash(token), "current_time": get_current_time()}
    return db.session.scalar(SELECT_VALID_SESSION, parameters)


def record_session_use(session: LoginSession) -> None:
    """This writes at most once per LAST_USE_RESOLUTION."""
    current_time = get_current_time()
    if session.last_used_at is None or current_time - session.last_used_at >= LAST_USE_RESOLUTION:
        db.session.execute(update(LoginSession).filter_by(id=session.id).values(last_used_at=current_time))
        db.session.commit()


def list_sessions(user: User) -> Sequence[LoginSession]:
    """The one that was used last comes first."""
    statement = select(LoginSession).filter_by(user_id=user.id).where(LoginSession.expires_at > get_current_time())
    ordering = (LoginSession.last_used_at.desc().nulls_last(), LoginSession.created_at.desc())
    return db.session.scalars(statement.options(lazyload(LoginSession.user)).order_by(*ordering)).all()


def register_socket(session: LoginSession, socket_id: str) -> bool:
    """Return False if the session has ended since it was loaded."""
    db.session.add(SessionSocket(id=socket_id, session_id=session.id))
    try:
        db.session.commit()
    except IntegrityError:
        return False
    return True


def unregister_socket(socket_id: str) -> None:
    db.session.execute(delete(SessionSocket).where(SessionSocket.id == socket_id))
    db.session.commit()


def delete_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the sessions, disconnect their sockets, and commit."""
    # The lock keeps a socket from registering between the two statements below.
    session_ids = db.session.scalars(select(LoginSession.id).where(condition).with_for_update()).all()
    for socket_id in db.session.scalars(select(SessionSocket.id).where(SessionSocket.session_id.in_(session_ids))):
        queue_disconnect(socket_id)
    db.session.execute(delete(LoginSession).where(LoginSession.id.in_(session_ids)))
    db.session.commit()


def revoke_session(user: User, session_id: UUID) -> None:
    """An id that is unknown or belongs to another user changes nothing."""
    delete_sessions((LoginSession.user_id == user.id) & (LoginSession.id == session_id))


def revoke_all_sessions(user: User, kept_session: LoginSession | None = None) -> None:
    """This commits, together with any pending change to the user."""
    condition = LoginSession.user_id == user.id
    delete_sessions(condition & (LoginSession.id != kept_session.id) if kept_session else condition)


def delete_expired_sessions() -> None:
    """Those beyond EXPIRY_BATCH_SIZE are left to the next run. find_session refuses them already."""
    expired_ids = select(LoginSession.id).where(LoginSession.expires_at <= get_current_time())
    delete_sessions(LoginSession.id.in_(expired_ids.order_by(LoginSession.expires_at).limit(EXPIRY_BATCH_SIZE)))
