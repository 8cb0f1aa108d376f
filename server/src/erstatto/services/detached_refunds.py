"""Refunds that go on after their return is deleted, so that a deletion never waits for the gateway."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.gateways import redact_gateway_errors
from erstatto.models import DetachedRefund, TaxReturn, User
from erstatto.services.invoices import (
    REFUND_REASON,
    RETURNED_DEBIT_REASON,
    create_credit_note_content,
    create_invoice,
    ensure_invoice,
)
from erstatto.services.refunds import request_refund
from erstatto.services.retention import create_invoice_record


def detach_refunds(tax_return: TaxReturn) -> None:
    """Copy the open refunds of a locked return. The caller deletes the return and commits."""
    db.session.flush()  # This assigns the id of a new refund.
    db.session.add_all(
        [
            DetachedRefund(
                id=refund.id,
                user_id=tax_return.user_id,
                charge_ref=payment.provider_ref,
                amount_cents=refund.amount_cents,
                credit_note=create_credit_note_content(
                    ensure_invoice(tax_return, payment), refund.amount_cents, REFUND_REASON
                ),
                refused_at=refund.refused_at,
            )
            for payment in tax_return.payments
            for refund in payment.refunds
            if refund.state != "done"
        ]
    )


def record_refund(refund: DetachedRefund, reason: str) -> bool:
    """Return False if another run has deleted the row and issued the credit note. The caller commits."""
    statement = delete(DetachedRefund).where(DetachedRefund.id == refund.id).returning(DetachedRefund.user_id)
    deleted_row = db.session.execute(statement).first()
    if deleted_row is None:
        return False
    payment_note = refund.credit_note.payment_note.removesuffix(REFUND_REASON) + reason
    content = refund.credit_note.model_copy(update={"payment_note": payment_note})
    credit_note = create_invoice("creditNote", content, deleted_row.user_id)
    db.session.add(credit_note if deleted_row.user_id else create_invoice_record(credit_note))
    return True


def is_debit_returned(refund: DetachedRefund) -> bool:
    """A debit that the bank has returned is paid back already."""
    with redact_gateway_errors():
        return get_dependencies().payment_gateway.get_charge(refund.charge_ref).state == "failed"


def settle_refund(refund_id: UUID) -> None:
    """Safe to run repeatedly and concurrently."""
    refund = db.session.get(DetachedRefund, refund_id)
    db.session.commit()  # Release the connection during the gateway calls.
    if refund is None or refund.refused_at:
        return
    if is_debit_returned(refund):
        record_refund(refund, RETURNED_DEBIT_REASON)
    elif request_refund(refund.id, refund.charge_ref, refund.amount_cents) is not None:
        record_refund(refund, REFUND_REASON)
    else:
        db.session.execute(update(DetachedRefund).filter_by(id=refund_id).values(refused_at=get_current_time()))
    db.session.commit()


def check_refused_refund(refund_id: UUID) -> None:
    """End the agents' open case if the bank has returned the debit since the refusal."""
    refund = db.session.get(DetachedRefund, refund_id)
    db.session.commit()  # Release the connection during the gateway call.
    if refund and is_debit_returned(refund):
        record_refund(refund, RETURNED_DEBIT_REASON)
        db.session.commit()


def list_refused_refund_ids() -> Sequence[UUID]:
    return db.session.scalars(select(DetachedRefund.id).where(DetachedRefund.refused_at.is_not(None))).all()


def list_refund_ids(user: User | None = None) -> Sequence[UUID]:
    """Those that the provider has not refused."""
    statement = select(DetachedRefund.id).filter_by(refused_at=None)
    return db.session.scalars(statement.filter_by(user_id=user.id) if user else statement).all()
