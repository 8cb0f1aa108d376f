"""When a requested deletion is carried out, and what it blocks until then."""

from datetime import date, datetime, timedelta

from erstatto.core.clock import convert_to_tax_date
from erstatto.core.errors import ApiError
from erstatto.models import User
from erstatto.schemas.data_rights import DeletionSchedule

CANCELLATION_PERIOD = timedelta(days=14)
MAX_ERASURE_DELAY = timedelta(days=28)


def calculate_schedule(requested_at: datetime) -> DeletionSchedule:
    return DeletionSchedule(
        erasure_at=requested_at + CANCELLATION_PERIOD, latest_erasure_at=requested_at + MAX_ERASURE_DELAY
    )


def get_schedule(user: User) -> DeletionSchedule | None:
    return calculate_schedule(user.deletion_requested_at) if user.deletion_requested_at else None


def get_erasure_date(user: User) -> date | None:
    schedule = get_schedule(user)
    return convert_to_tax_date(schedule.erasure_at) if schedule else None


def require_no_deletion_request(user: User) -> None:
    if user.deletion_requested_at:
        raise ApiError(409, "deletionPending", "deletionRequestedAt is set, which blocks new filings")
