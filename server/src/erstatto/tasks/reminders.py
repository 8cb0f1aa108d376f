from uuid import UUID

from celery import shared_task

from erstatto.services import reminders
from erstatto.tasks.queue import enqueue_task


@shared_task
def send_reminder(tax_return_id: UUID) -> None:
    reminders.send_reminder(tax_return_id)


@shared_task
def enqueue_due_reminders() -> None:
    enqueue_task(send_reminder, *reminders.list_due_return_ids())
