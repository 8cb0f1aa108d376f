"""The only way to load a return by id."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import undefer

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.core.errors import ApiError
from erstatto.core.realtime import queue_event
from erstatto.models import TaxReturn, User
from erstatto.models.staff_accesses import StaffAction
from erstatto.services.access_log import log_read_access
from erstatto.services.queue_state import refresh_queue_state

APP_TIME_RESOLUTION = timedelta(milliseconds=1)


def select_for_update(tax_return_id: UUID) -> Select[TaxReturn]:
    # Without populate_existing, a row that the session already holds would keep its values from before the lock.
    statement = select(TaxReturn).where(TaxReturn.id == tax_return_id).options(undefer(TaxReturn.transaction_sums))
    return statement.with_for_update().execution_options(populate_existing=True)


def create_access_condition(user: User) -> ColumnElement[bool]:
    """Holds for a filer's own returns and an advisor's assigned ones. For an agent it never holds."""
    return (TaxReturn.advisor_id if user.role == "advisor" else TaxReturn.user_id) == user.id


def load_return(statement: Select[TaxReturn]) -> TaxReturn:
    tax_return = db.session.scalar(statement)
    if tax_return is None:
        raise ApiError(404, "notFound", "no such tax return")
    return tax_return


def load_accessible_return(statement: Select[TaxReturn], user: User) -> TaxReturn:
    """Another user's return is indistinguishable from a missing one."""
    return load_return(statement.where(create_access_condition(user)))


def get_tax_return(tax_return_id: UUID, user: User) -> TaxReturn:
    return load_accessible_return(select(TaxReturn).where(TaxReturn.id == tax_return_id), user)


def get_readable_return(tax_return_id: UUID, user: User, action: StaffAction) -> TaxReturn:
    """For a route that serves both the filer and the assigned advisor. The advisor's request is logged as action."""
    tax_return = get_tax_return(tax_return_id, user)
    log_read_access(tax_return_id, user, action)
    return tax_return


def lock_tax_return(tax_return_id: UUID, user: User) -> TaxReturn:
    """Start every write to a return or its child rows with this, and end it with commit_tax_return."""
    return load_accessible_return(select_for_update(tax_return_id), user)


def get_return_for_agent(tax_return_id: UUID) -> TaxReturn:
    """An agent reaches every return, so the response must be a SupportCase."""
    return load_return(select(TaxReturn).where(TaxReturn.id == tax_return_id))


def lock_return_for_agent(tax_return_id: UUID) -> TaxReturn:
    return load_return(select_for_update(tax_return_id))


def lock_tax_return_for_task(tax_return_id: UUID) -> TaxReturn:
    return db.session.scalars(select_for_update(tax_return_id)).one()


def commit_tax_return(tax_return: TaxReturn) -> None:
    """The app orders responses by updated_at, so it rises with each change, even on a host whose clock is behind."""
    tax_return.updated_at = max(get_current_time(), tax_return.updated_at + APP_TIME_RESOLUTION)
    refresh_queue_state(tax_return)
    for user_id in filter(None, (tax_return.user_id, tax_return.advisor_id)):
        queue_event(user_id, "returnChanged", tax_return.id, tax_return.updated_at)
    db.session.commit()
