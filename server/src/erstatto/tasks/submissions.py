from uuid import UUID

from celery import shared_task

from erstatto.models import TaxReturn
from erstatto.services import transmission
from erstatto.services.submission_states import list_open_submissions
from erstatto.tasks.queue import enqueue_task


@shared_task
def process_submission(submission_id: UUID) -> None:
    transmission.process_submission(submission_id)


@shared_task
def enqueue_open_submissions() -> None:
    enqueue_task(process_submission, *transmission.list_open_submission_ids())


def enqueue_submissions(tax_return: TaxReturn) -> None:
    enqueue_task(process_submission, *(submission.id for submission in list_open_submissions(tax_return)))
