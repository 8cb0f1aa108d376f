from celery import shared_task

from erstatto.services import accounts


@shared_task
def delete_expired_sessions() -> None:
    accounts.delete_expired_sessions()
