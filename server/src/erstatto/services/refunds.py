"""A refund is committed as pending before the gateway is asked for it, and no lock is held during the call."""

from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.gateways import RefundRefusedError, redact_gateway_errors
from erstatto.models import Payment, Refund, TaxReturn, TimelineEvent
from erstatto.services.billing import reconcile_balance
from erstatto.services.invoices import REFUND_REASON, issue_credit_note
from erstatto.services.return_access import commit_tax_return, lock_tax_return_for_task


def record_refund(tax_return: TaxReturn, payment: Payment, refund: Refund, reason: str) -> None:
    """reason is printed on the credit note."""
    refund.state = "done"
    if sum(other.amount_cents for other in payment.refunds if other.state == "done") == payment.amount_cents:
        payment.state = "refunded"
    db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="refunded", amount_cents=refund.amount_cents))
    issue_credit_note(tax_return, payment, refund.amount_cents, reason)
    reconcile_balance(tax_return)


def request_refund(refund_id: UUID, charge_ref: str, amount_cents: int) -> str | None:
    """Return the provider's reference, or None if it refuses the refund permanently."""
    try:
        with redact_gateway_errors():
            return get_dependencies().payment_gateway.create_refund(str(refund_id), charge_ref, amount_cents)
    except RefundRefusedError:
        return None


def settle_refund(refund_id: UUID) -> None:
    """Safe to run repeatedly and concurrently."""
    refund = db.session.get(Refund, refund_id)
    if refund is None or refund.state != "pending":
        return
    payment = db.session.get_one(Payment, refund.payment_id)
    db.session.commit()  # Release the connection during the gateway call.
    provider_ref = request_refund(refund.id, str(payment.provider_ref), refund.amount_cents)

    tax_return = lock_tax_return_for_task(payment.tax_return_id)
    if refund in payment.refunds and refund.state == "pending":
        if provider_ref is None:
            refund.state = "refused"
            refund.refused_at = get_current_time()
        else:
            refund.provider_ref = provider_ref
            record_refund(tax_return, payment, refund, REFUND_REASON)
    commit_tax_return(tax_return)


def list_pending_refund_ids() -> list[UUID]:
    return list(db.session.scalars(select(Refund.id).where(Refund.state == "pending")))
