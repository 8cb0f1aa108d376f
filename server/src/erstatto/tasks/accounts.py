from uuid import UUID

from celery import shared_task

from erstatto.services import account_mails, accounts
from erstatto.tasks.queue import enqueue_task


@shared_task
def delete_expired_sessions() -> None:
    accounts.delete_expired_sessions()


@shared_task
def send_account_mail(mail_id: UUID) -> None:
    account_mails.send_due_mail(mail_id)


@shared_task
def enqueue_account_mails() -> None:
    account_mails.delete_outdated_rows()
    enqueue_task(send_account_mail, *account_mails.list_due_mail_ids())
