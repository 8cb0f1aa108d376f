"""Mails that ask for the result of the tax notice until it is entered."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.core.links import create_mail_link
from erstatto.core.mail import send_mail
from erstatto.models import TaxReturn
from erstatto.services.return_access import lock_tax_return_for_task

DELAYS_AFTER_FILING = [timedelta(weeks=8), timedelta(weeks=12), timedelta(weeks=16)]
RETRY_DELAY = timedelta(hours=1)


def schedule_reminder(tax_return: TaxReturn) -> None:
    is_waiting = tax_return.assessed_refund_cents is None
    times = [tax_return.filed_at + delay for delay in DELAYS_AFTER_FILING] if tax_return.filed_at and is_waiting else []
    tax_return.next_reminder_at = next((time for time in times if time > get_current_time()), None)


def send_reminder(tax_return_id: UUID) -> None:
    """The reminder is postponed before it is sent, so that a concurrent run skips it and a failed one is repeated."""
    tax_return = lock_tax_return_for_task(tax_return_id)
    if tax_return.next_reminder_at is None or tax_return.next_reminder_at > get_current_time():
        return
    tax_return.next_reminder_at = get_current_time() + RETRY_DELAY
    user = tax_return.user
    db.session.commit()

    link = create_mail_link(user.id, user.language, f"/returns/{tax_return_id}/notice")
    send_mail(user, "notice_reminder", year=tax_return.year, link=link)
    schedule_reminder(lock_tax_return_for_task(tax_return_id))
    db.session.commit()


def list_due_return_ids() -> list[UUID]:
    return list(db.session.scalars(select(TaxReturn.id).where(TaxReturn.next_reminder_at <= get_current_time())))
