from uuid import UUID

from celery import shared_task

from erstatto.services import submissions
from erstatto.tasks.queue import enqueue_task


@shared_task
def process_submission(submission_id: UUID) -> None:
    submissions.process_submission(submission_id)


@shared_task
def enqueue_open_submissions() -> None:
    for submission_id in submissions.list_open_submission_ids():
        enqueue_task(process_submission, submission_id)
