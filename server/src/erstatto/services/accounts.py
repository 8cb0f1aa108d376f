import hashlib
import secrets
from datetime import timedelta
from functools import cache

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.exc import IntegrityError
from werkzeug.security import check_password_hash, generate_password_hash

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.mail import Language
from erstatto.core.realtime import queue_disconnect
from erstatto.models.accounts import LoginSession, Role, SessionSocket, User
from erstatto.services.threads import add_thread

SESSION_LIFETIME = timedelta(days=30)


def calculate_email_hmac(email: str) -> str:
    return get_dependencies().cipher.calculate_hmac(email)


def calculate_token_hash(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


@cache
def get_dummy_password_hash() -> str:
    return generate_password_hash(secrets.token_urlsafe())


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email_hmac == calculate_email_hmac(email)))


def create_user(email: str, password: str, role: Role, name: str | None = None) -> User:
    user = User(
        role=role,
        name=name,
        email=email,
        email_hmac=calculate_email_hmac(email),
        password_hash=generate_password_hash(password),
    )
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "emailTaken", "an account with this email exists") from error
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
        raise ApiError(401, "invalidCredentials", "email and password do not match an account")
    return user


def require_password(user: User, password: str) -> None:
    """The refusal is not a 401, which signs the app out. Put limit_password_checks on the route."""
    if not check_password_hash(user.password_hash, password):
        raise ApiError(422, "wrongPassword", "password does not match the account")


def create_session(user: User) -> str:
    """Return the bearer token. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.add(LoginSession(user_id=user.id, token_hash=calculate_token_hash(token), expires_at=expires_at))
    db.session.commit()
    return token


def find_session(token: str) -> LoginSession | None:
    return db.session.scalar(
        select(LoginSession).where(
            LoginSession.token_hash == calculate_token_hash(token), LoginSession.expires_at > get_current_time()
        )
    )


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


def revoke_session(session: LoginSession) -> None:
    delete_sessions(LoginSession.id == session.id)


def revoke_all_sessions(user: User) -> None:
    """This commits, together with any pending change to the user."""
    delete_sessions(LoginSession.user_id == user.id)


def delete_expired_sessions() -> None:
    delete_sessions(LoginSession.expires_at <= get_current_time())
