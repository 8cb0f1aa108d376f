from uuid import UUID

from celery import shared_task

from erstatto.services import payments
from erstatto.tasks.queue import enqueue_task


@shared_task
def settle_payment(payment_id: UUID) -> None:
    payments.settle_payment(payment_id)


@shared_task
def enqueue_pending_payments() -> None:
    for payment_id in payments.list_pending_payment_ids():
        enqueue_task(settle_payment, payment_id)
