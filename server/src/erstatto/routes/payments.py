from uuid import UUID

from apiflask import APIBlueprint

from erstatto.routes.authentication import get_current_filer
from erstatto.routes.serialization import serialize_tax_return
from erstatto.schemas.payments import CreatePaymentRequest
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.services import payments
from erstatto.services.return_status import has_pending_payment
from erstatto.tasks.payments import settle_payment
from erstatto.tasks.queue import enqueue_task

blueprint = APIBlueprint("payments", __name__)


@blueprint.post("/returns/<uuid:tax_return_id>/payments")
@blueprint.input(CreatePaymentRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def create_payment(tax_return_id: UUID, body: CreatePaymentRequest) -> TaxReturnResponse:
    """Start paying the balance. Safe to repeat: nothing is charged while a payment is pending or none is due."""
    tax_return = payments.create_payment(tax_return_id, get_current_filer(), body.expected_amount_cents, body.method)
    if has_pending_payment(tax_return):
        enqueue_task(settle_payment, tax_return.payments[-1].id)
    return serialize_tax_return(tax_return)
