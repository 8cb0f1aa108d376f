"""Single-use codes. The caller holds the user's lock, so concurrent guesses are counted one after the other."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.models import User, VerificationCode
from erstatto.models.account_mails import CodePurpose
from erstatto.schemas.accounts import CODE_LENGTH

CODE_LIFETIME_MINUTES = 15
MAX_FAILURE_COUNT = 5


def create_code_error() -> ApiError:
    """One error for every cause, so that it does not reveal whether an account exists."""
    return ApiError(422, "invalidCode", "code is wrong, expired, used, or blocked after too many failures")


def calculate_digits_hmac(code: VerificationCode, digits: str) -> str:
    return get_dependencies().cipher.calculate_hmac(f"{code.id}:{digits}")


def replace_code(user: User, purpose: CodePurpose, email: str) -> VerificationCode:
    db.session.execute(delete(VerificationCode).filter_by(user_id=user.id, purpose=purpose))
    code = VerificationCode(user_id=user.id, purpose=purpose, email=email)
    db.session.add(code)
    return code


def generate_digits(code: VerificationCode) -> str:
    """Return new digits, which replace any earlier ones and start the lifetime."""
    digits = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code.digits_hmac = calculate_digits_hmac(code, digits)
    code.expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return digits


def verify_code(user: User, purpose: CodePurpose, digits: str) -> str:
    """Return the address that digits were mailed to. A failure is committed before it is raised."""
    code = db.session.scalar(
        select(VerificationCode)
        .filter_by(user_id=user.id, purpose=purpose)
        .where(VerificationCode.expires_at > get_current_time(), VerificationCode.failure_count < MAX_FAILURE_COUNT)
    )
    if code and hmac.compare_digest(code.digits_hmac or "", calculate_digits_hmac(code, digits)):
        return code.email
    if code:
        code.failure_count += 1
    db.session.commit()
    raise create_code_error()


def delete_codes(user: User) -> None:
    """A new password or address ends every code that was requested with the old one."""
    db.session.execute(delete(VerificationCode).filter_by(user_id=user.id))
