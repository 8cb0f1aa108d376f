"""A refund is committed as pending before the gateway is asked for it, and no lock is held during the call."""

from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_dependencies
from erstatto.core.gateways import redact_gateway_errors
from erstatto.models import Payment, Refund, TaxReturn, TimelineEvent
from erstatto.services.billing import reconcile_balance
from erstatto.services.invoices import REFUND_REASON, issue_credit_note
from erstatto.services.return_access import commit_tax_return, lock_tax_return_for_task


def record_refund(tax_return: TaxReturn, payment: Payment, refund: Refund, provider_ref: str) -> None:
    refund.state = "done"
    refund.provider_ref = provider_ref
    if sum(other.amount_cents for other in payment.refunds if other.state == "done") == payment.amount_cents:
        payment.state = "refunded"
    db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="refunded", amount_cents=refund.amount_cents))
    issue_credit_note(tax_return, payment, refund.amount_cents, REFUND_REASON)
    reconcile_balance(tax_return)


def settle_refund(refund_id: UUID) -> None:
    """Safe to run repeatedly and concurrently."""
    refund = db.session.get(Refund, refund_id)
    if refund is None or refund.state != "pending":
        return
    payment = db.session.get_one(Payment, refund.payment_id)
    db.session.commit()  # Release the connection during the gateway call.
    with redact_gateway_errors():
        gateway = get_dependencies().payment_gateway
        provider_ref = gateway.create_refund(str(refund.id), str(payment.provider_ref), refund.amount_cents)

    tax_return = lock_tax_return_for_task(payment.tax_return_id)
    if refund in payment.refunds and refund.state == "pending":
        record_refund(tax_return, payment, refund, provider_ref)
    commit_tax_return(tax_return)


def list_pending_refund_ids() -> list[UUID]:
    return list(db.session.scalars(select(Refund.id).where(Refund.state == "pending")))
