from celery import shared_task

from erstatto.services import assignments


@shared_task
def assign_waiting_returns() -> None:
    assignments.assign_waiting_returns()
