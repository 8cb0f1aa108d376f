"""Changes of the password and the email address. Each commits, and returns the mail that the caller must enqueue."""

from sqlalchemy.exc import IntegrityError
from werkzeug.security import generate_password_hash

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import AccountMail, LoginSession, User
from erstatto.services import accounts
from erstatto.services.account_mails import add_code_mail, add_notice_mail
from erstatto.services.verification_codes import create_code_error, delete_codes, replace_code, verify_code


def set_password(user: User, password: str, kept_session: LoginSession | None) -> AccountMail:
    user.password_hash = generate_password_hash(password)
    delete_codes(user)
    mail = add_notice_mail(user, "password_changed")
    accounts.revoke_all_sessions(user, kept_session)
    return mail


def change_password(session: LoginSession, current_password: str, new_password: str) -> AccountMail:
    user = accounts.lock_user(session.user_id)
    accounts.require_password(user, current_password)
    return set_password(user, new_password, session)


def lock_resettable_user(email: str) -> User | None:
    user = accounts.find_user(email)
    user = user and db.session.scalar(accounts.select_user_for_update(user.id))
    return user if user and user.email == email and not user.is_disabled else None


def request_password_reset(email: str) -> AccountMail | None:
    user = lock_resettable_user(email)
    mail = add_code_mail(replace_code(user, "password_reset", user.email)) if user else None
    db.session.commit()
    return mail


def reset_password(
    email: str, digits: str, password: str, kept_session: LoginSession | None
) -> tuple[User, AccountMail]:
    user = lock_resettable_user(email)
    if user is None:
        db.session.commit()
        raise create_code_error()
    verify_code(user, "password_reset", digits)
    return user, set_password(user, password, kept_session)


def request_email_change(session: LoginSession, password: str, new_email: str) -> AccountMail:
    """Whether new_email is taken is checked only once its code is proven."""
    user = accounts.lock_user(session.user_id)
    accounts.require_password(user, password)
    if new_email == user.email:
        raise ApiError(422, "emailUnchanged", "email is the account's current address")
    mail = add_code_mail(replace_code(user, "email_change", new_email))
    db.session.commit()
    return mail


def change_email(session: LoginSession, digits: str) -> AccountMail:
    user = accounts.lock_user(session.user_id)
    new_email = verify_code(user, "email_change", digits)
    delete_codes(user)
    mail = add_notice_mail(user, "email_changed")
    user.email = new_email
    user.email_hmac = accounts.calculate_email_hmac(new_email)
    try:
        db.session.commit()
    except IntegrityError as error:
        raise accounts.create_email_taken_error() from error
    return mail
