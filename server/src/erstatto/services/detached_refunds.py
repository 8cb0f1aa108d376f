"""Refunds that go on after their return is deleted, so that a deletion never waits for the gateway."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from erstatto.core.database import db
from erstatto.core.dependencies import get_dependencies
from erstatto.core.gateways import redact_gateway_errors
from erstatto.models import DetachedRefund, TaxReturn, User
from erstatto.services.invoices import REFUND_REASON, create_credit_note_content, create_invoice, ensure_invoice
from erstatto.services.retention import create_invoice_record


def detach_refunds(tax_return: TaxReturn) -> None:
    """Copy the pending refunds of a locked return. The caller deletes the return and commits."""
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
            )
            for payment in tax_return.payments
            for refund in payment.refunds
            if refund.state == "pending"
        ]
    )


def settle_refund(refund_id: UUID) -> None:
    """Safe to run repeatedly and concurrently: only the run that deletes the row issues the credit note."""
    refund = db.session.get(DetachedRefund, refund_id)
    db.session.commit()  # Release the connection during the gateway calls.
    if refund is None:
        return
    gateway = get_dependencies().payment_gateway
    with redact_gateway_errors():
        # A debit that the bank has returned is paid back already.
        if gateway.get_charge(refund.charge_ref).state != "failed":
            gateway.create_refund(str(refund.id), refund.charge_ref, refund.amount_cents)

    statement = delete(DetachedRefund).where(DetachedRefund.id == refund_id).returning(DetachedRefund.user_id)
    if deleted_row := db.session.execute(statement).first():
        credit_note = create_invoice("creditNote", refund.credit_note, deleted_row.user_id)
        db.session.add(credit_note if deleted_row.user_id else create_invoice_record(credit_note))
    db.session.commit()


def list_refund_ids(user: User | None = None) -> Sequence[UUID]:
    statement = select(DetachedRefund.id)
    return db.session.scalars(statement.filter_by(user_id=user.id) if user else statement).all()
