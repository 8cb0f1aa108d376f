from uuid import UUID

from celery import shared_task

from erstatto.services import detached_refunds, erasure, retention
from erstatto.tasks.queue import enqueue_task


@shared_task
def erase_account(user_id: UUID) -> None:
    erasure.erase_account(user_id)


@shared_task
def enqueue_due_erasures() -> None:
    enqueue_task(erase_account, *erasure.list_due_user_ids())


@shared_task
def settle_detached_refund(refund_id: UUID) -> None:
    detached_refunds.settle_refund(refund_id)


@shared_task
def enqueue_detached_refunds() -> None:
    enqueue_task(settle_detached_refund, *detached_refunds.list_refund_ids())


@shared_task
def delete_expired_records() -> None:
    retention.delete_expired_records()
