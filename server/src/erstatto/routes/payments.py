from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from erstatto.routes.authentication import get_current_filer
from erstatto.routes.files import send_private_file
from erstatto.routes.serialization import serialize_tax_return
from erstatto.schemas.notices import AssessmentRequest
from erstatto.schemas.payments import CreatePaymentRequest, InvoiceList, InvoiceResponse
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.services import assessments, invoices, payments
from erstatto.services.balance import has_payment_in_progress
from erstatto.services.invoice_pdf import render_invoice
from erstatto.services.return_access import get_tax_return
from erstatto.tasks.payments import enqueue_refunds, settle_payment
from erstatto.tasks.queue import enqueue_task

blueprint = APIBlueprint("payments", __name__)


@blueprint.post("/returns/<uuid:tax_return_id>/payments")
@blueprint.input(CreatePaymentRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def create_payment(tax_return_id: UUID, body: CreatePaymentRequest) -> TaxReturnResponse:
    """Start paying the balance. Safe to repeat: nothing is charged while a payment is pending or none is due."""
    tax_return = payments.create_payment(tax_return_id, get_current_filer(), body.expected_amount_cents, body.method)
    if has_payment_in_progress(tax_return):
        enqueue_task(settle_payment, tax_return.payments[-1].id)
    return serialize_tax_return(tax_return)


@blueprint.put("/returns/<uuid:tax_return_id>/assessment")
@blueprint.input(AssessmentRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def save_assessment(tax_return_id: UUID, body: AssessmentRequest) -> TaxReturnResponse:
    """Enter or correct a tax notice. Once all notices are in, a fee that is not prepaid becomes a pending payment."""
    tax_return = assessments.save_assessment(tax_return_id, get_current_filer(), body)
    enqueue_refunds(tax_return)
    return serialize_tax_return(tax_return)


@blueprint.get("/returns/<uuid:tax_return_id>/invoices")
@blueprint.output(InvoiceList)
def list_invoices(tax_return_id: UUID) -> InvoiceList:
    return InvoiceList(
        [
            InvoiceResponse(
                id=invoice.id,
                kind=invoice.kind,
                number=invoice.number,
                issue_date=invoice.issue_date,
                gross_cents=invoice.content.gross_cents,
            )
            for invoice in invoices.list_invoices(get_tax_return(tax_return_id, get_current_filer()))
        ]
    )


@blueprint.get("/returns/<uuid:tax_return_id>/invoices/<int:invoice_id>")
@blueprint.output(FileSchema(), content_type="application/pdf")
def download_invoice(tax_return_id: UUID, invoice_id: int) -> Response:
    invoice = invoices.get_invoice(get_tax_return(tax_return_id, get_current_filer()), invoice_id)
    return send_private_file(render_invoice(invoice), "application/pdf", invoice.number)
