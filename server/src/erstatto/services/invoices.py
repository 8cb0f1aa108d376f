"""Each payment has an invoice (§ 14 UStG), and each refund or returned debit a credit note that corrects it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from erstatto.core.clock import convert_to_tax_date
from erstatto.core.database import db
from erstatto.core.dependencies import get_current_date, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.pdf import format_date
from erstatto.models import Invoice, InvoiceCounter, Payment, TaxReturn, User
from erstatto.models.invoices import InvoiceContent, InvoiceKind
from erstatto.pricing.fees import calculate_included_vat
from erstatto.pricing.plans import VAT_PERCENT, PlanId
from erstatto.services.filer_names import list_address_lines

PLAN_NAMES: dict[PlanId | None, str] = {
    "standard": "Erstatto Standard",
    "premium": "Erstatto Premium",
    "bizStandard": "Erstatto Business",
    "bizPremium": "Erstatto Business Premium",
    # The answers can rule the plan out while a debit is in progress.
    None: "Erstatto",
}
REFUND_REASON = "Der Betrag wurde auf das Zahlungsmittel erstattet."
RETURNED_DEBIT_REASON = "Die Lastschrift wurde von der Bank zurückgegeben."


def describe_transfer(reference: str) -> str:
    return f"Der Betrag wurde per Überweisung erstattet, Verwendungszweck: {reference}"


def describe_payment(payment: Payment) -> str:
    method = payment.method
    if method is None or payment.started_at is None:
        raise ValueError(f"payment_id={payment.id} was never started")
    if method.type == "card":
        return f"Bezahlt mit {method.brand}, Endziffern {method.last_four_digits}."
    return (
        f"Bezahlt per SEPA-Lastschrift vom Konto mit den Endziffern {method.last_four_digits}, "
        f"Mandat {method.mandate_reference} vom {format_date(convert_to_tax_date(payment.started_at))}."
    )


def create_content(tax_return: TaxReturn, payment: Payment) -> InvoiceContent:
    operator = get_dependencies().operator
    filed_at = tax_return.filed_at
    return InvoiceContent(
        issuer_lines=[operator.name, operator.address, operator.support_email],
        issuer_vat_id=operator.vat_id,
        recipient_lines=list_address_lines(tax_return.answers),
        description=f"{PLAN_NAMES[tax_return.plan_id]}: Einkommensteuererklärung {tax_return.year}",
        service_period=format_date(convert_to_tax_date(filed_at)) if filed_at else "Vorauszahlung vor der Abgabe",
        gross_cents=payment.amount_cents,
        vat_percent=VAT_PERCENT,
        vat_cents=calculate_included_vat(payment.amount_cents),
        payment_note=describe_payment(payment),
    )


def create_invoice(kind: InvoiceKind, content: InvoiceContent, user_id: UUID | None) -> Invoice:
    """Take the next number. The caller stores the invoice in the same transaction."""
    statement = update(InvoiceCounter).values(last_id=InvoiceCounter.last_id + 1).returning(InvoiceCounter.last_id)
    invoice_id = db.session.scalars(statement).one()
    return Invoice(id=invoice_id, user_id=user_id, kind=kind, issue_date=get_current_date(), content=content)


def add_invoice(tax_return: TaxReturn, payment: Payment, kind: InvoiceKind, content: InvoiceContent) -> Invoice:
    invoice = create_invoice(kind, content, tax_return.user_id)
    invoice.tax_return_id = tax_return.id
    invoice.payment_id = payment.id
    db.session.add(invoice)
    return invoice


def issue_invoice(tax_return: TaxReturn, payment: Payment) -> Invoice:
    return add_invoice(tax_return, payment, "invoice", create_content(tax_return, payment))


def ensure_invoice(tax_return: TaxReturn, payment: Payment) -> Invoice:
    invoice = db.session.scalar(select(Invoice).where(Invoice.payment_id == payment.id, Invoice.kind == "invoice"))
    return invoice or issue_invoice(tax_return, payment)


def create_credit_note_content(invoice: Invoice, amount_cents: int, reason: str) -> InvoiceContent:
    changes = {
        "gross_cents": -amount_cents,
        "vat_cents": -calculate_included_vat(amount_cents),
        "payment_note": f"Korrektur der Rechnung {invoice.number} vom {format_date(invoice.issue_date)}. {reason}",
    }
    return invoice.content.model_copy(update=changes)


def issue_credit_note(tax_return: TaxReturn, payment: Payment, amount_cents: int, reason: str) -> None:
    content = create_credit_note_content(ensure_invoice(tax_return, payment), amount_cents, reason)
    add_invoice(tax_return, payment, "creditNote", content)


def list_account_invoices(user: User) -> Sequence[Invoice]:
    """Those of deleted returns too."""
    return db.session.scalars(select(Invoice).where(Invoice.user_id == user.id).order_by(Invoice.id)).all()


def list_invoices(tax_return: TaxReturn) -> Sequence[Invoice]:
    return db.session.scalars(select(Invoice).where(Invoice.tax_return_id == tax_return.id).order_by(Invoice.id)).all()


def get_invoice(tax_return: TaxReturn, invoice_id: int) -> Invoice:
    invoice = next((invoice for invoice in list_invoices(tax_return) if invoice.id == invoice_id), None)
    if invoice is None:
        raise ApiError(404, "notFound", "no such invoice")
    return invoice
