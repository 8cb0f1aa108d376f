from erstatto.core.errors import ApiError
from erstatto.models import User
from erstatto.schemas.accounts import StaffAccount
from erstatto.services import accounts
from erstatto.services.assignments import assign_waiting_returns


def create_staff_account(account: StaffAccount) -> User:
    user = accounts.create_user(account.email, account.password, account.role, account.name)
    assign_waiting_returns()
    return user


def disable_staff_account(email: str) -> User:
    """The row stays, because notes, messages and the access log name it."""
    user = accounts.find_user(email)
    if user is None or user.role == "filer":
        raise ApiError(404, "notFound", "no staff account has this email")
    user.is_disabled = True
    accounts.revoke_all_sessions(user)
    assign_waiting_returns()
    return user
