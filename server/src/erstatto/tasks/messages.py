from uuid import UUID

from celery import shared_task

from erstatto.services import attachments, unread_mails
from erstatto.tasks.queue import enqueue_task


@shared_task
def send_unread_mails(thread_id: UUID) -> None:
    unread_mails.send_due_mail(thread_id, "filer")
    unread_mails.send_due_mail(thread_id, "staff")


@shared_task
def enqueue_unread_mails() -> None:
    enqueue_task(send_unread_mails, *unread_mails.list_due_thread_ids())


@shared_task
def delete_orphaned_objects() -> None:
    attachments.delete_orphaned_objects()
