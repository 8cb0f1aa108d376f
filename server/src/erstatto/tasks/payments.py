from uuid import UUID

from celery import shared_task

from erstatto.models import TaxReturn
from erstatto.services import detached_refunds, payments, refunds
from erstatto.services.balance import list_refunds
from erstatto.tasks.queue import enqueue_task


@shared_task
def settle_payment(payment_id: UUID) -> None:
    payments.settle_payment(payment_id)


@shared_task
def enqueue_pending_payments() -> None:
    enqueue_task(settle_payment, *payments.list_started_payment_ids())


@shared_task
def check_debit(payment_id: UUID) -> None:
    """A task of its own, because thousands are queued at once and routing.py gives them the lowest priority."""
    payments.settle_payment(payment_id)


@shared_task
def check_detached_debit(refund_id: UUID) -> None:
    detached_refunds.check_refused_refund(refund_id)


@shared_task
def enqueue_returnable_debits() -> None:
    enqueue_task(check_debit, *payments.list_returnable_payment_ids())
    enqueue_task(check_detached_debit, *detached_refunds.list_refused_refund_ids())


@shared_task
def settle_refund(refund_id: UUID) -> None:
    refunds.settle_refund(refund_id)
    payments.check_refused_refund(refund_id)


@shared_task
def enqueue_pending_refunds() -> None:
    enqueue_task(settle_refund, *refunds.list_pending_refund_ids())


def enqueue_refunds(tax_return: TaxReturn) -> None:
    enqueue_task(settle_refund, *(refund.id for refund in list_refunds(tax_return) if refund.state == "pending"))
