"""The record of every request of an advisor or an agent to a return."""

from uuid import UUID

from erstatto.core.database import db
from erstatto.models import StaffAccess, User
from erstatto.models.staff_accesses import StaffAction


def add_access(tax_return_id: UUID, user: User, action: StaffAction, reason: str | None = None) -> None:
    """For a write. The entry is committed with it."""
    db.session.add(StaffAccess(tax_return_id=tax_return_id, user_id=user.id, action=action, reason=reason))


def log_read_access(tax_return_id: UUID, user: User, action: StaffAction) -> None:
    """Commit the entry before any data is returned. A filer's own request is not logged."""
    if user.role != "filer":
        add_access(tax_return_id, user, action)
        db.session.commit()
