"""The record of every request of an advisor or an agent to a return."""

from uuid import UUID

from sqlalchemy import select

from erstatto.core.clock import convert_to_tax_date
from erstatto.core.database import db
from erstatto.models import StaffAccess, TaxReturn, User
from erstatto.models.staff_accesses import StaffAction
from erstatto.schemas.access_log import AccessLogEntry


def add_access(tax_return_id: UUID, user: User, action: StaffAction, reason: str | None = None) -> None:
    """For a write. The entry is committed with it."""
    db.session.add(StaffAccess(tax_return_id=tax_return_id, user_id=user.id, action=action, reason=reason))


def log_read_access(tax_return_id: UUID, user: User, action: StaffAction) -> None:
    """Commit the entry before any data is returned. A filer's own request is not logged."""
    if user.role != "filer":
        add_access(tax_return_id, user, action)
        db.session.commit()


def summarize_accesses(tax_return: TaxReturn) -> list[AccessLogEntry]:
    """One entry stands for all equal requests of one person on one day. The latest comes first."""
    statement = select(StaffAccess).where(StaffAccess.tax_return_id == tax_return.id).order_by(StaffAccess.id.desc())
    groups: dict[object, list[StaffAccess]] = {}
    for access in db.session.scalars(statement):
        key = (access.user_id, access.action, access.reason, convert_to_tax_date(access.occurred_at))
        groups.setdefault(key, []).append(access)
    return [
        AccessLogEntry(
            name=latest.user.name,
            role=latest.user.role,
            action=latest.action,
            reason=latest.reason,
            request_count=1 + len(earlier),
            occurred_at=latest.occurred_at,
        )
        for latest, *earlier in groups.values()
    ]
