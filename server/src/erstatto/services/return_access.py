"""The only way to load a return by id."""

from uuid import UUID

from sqlalchemy import Select, select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, User


def select_for_update(tax_return_id: UUID) -> Select[TaxReturn]:
    # Without populate_existing, a row that the session already holds would keep its values from before the lock.
    statement = select(TaxReturn).where(TaxReturn.id == tax_return_id)
    return statement.with_for_update().execution_options(populate_existing=True)


def load_owned_return(statement: Select[TaxReturn], user: User) -> TaxReturn:
    """The ownership check. Another user's return is indistinguishable from a missing one."""
    tax_return = db.session.scalar(statement.where(TaxReturn.user_id == user.id))
    if tax_return is None:
        raise ApiError(404, "notFound", "no such tax return")
    return tax_return


def get_tax_return(tax_return_id: UUID, user: User) -> TaxReturn:
    return load_owned_return(select(TaxReturn).where(TaxReturn.id == tax_return_id), user)


def lock_tax_return(tax_return_id: UUID, user: User) -> TaxReturn:
    """Start every write to a return or its child rows with this, and end it with commit_tax_return."""
    return load_owned_return(select_for_update(tax_return_id), user)


def lock_tax_return_for_task(tax_return_id: UUID) -> TaxReturn:
    return db.session.scalars(select_for_update(tax_return_id)).one()


def commit_tax_return(tax_return: TaxReturn) -> None:
    """The app orders responses by updated_at, so it changes with the child rows too."""
    tax_return.updated_at = get_current_time()
    db.session.commit()
