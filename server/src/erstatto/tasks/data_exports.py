from uuid import UUID

from celery import shared_task

from erstatto.services import data_exports
from erstatto.tasks.queue import enqueue_task


@shared_task
def build_export(export_id: UUID) -> None:
    data_exports.build_export(export_id)


@shared_task
def recover_exports() -> None:
    data_exports.clean_up_exports()
    enqueue_task(build_export, *data_exports.list_queued_export_ids())


@shared_task
def delete_orphaned_objects() -> None:
    data_exports.delete_orphaned_objects()
