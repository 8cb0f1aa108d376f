from uuid import UUID

from celery import shared_task

from erstatto.services import documents, recognitions
from erstatto.tasks.queue import enqueue_task


@shared_task
def run_recognition(document_id: UUID) -> None:
    recognitions.run_recognition(document_id)


@shared_task
def recover_recognitions() -> None:
    recognitions.interrupt_stale_recognitions()
    enqueue_task(run_recognition, *recognitions.list_queued_document_ids())


@shared_task
def delete_orphaned_objects() -> None:
    documents.delete_orphaned_objects()
