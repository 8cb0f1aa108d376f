from uuid import UUID

from apiflask import APIBlueprint

from erstatto.routes.authentication import get_current_filer
from erstatto.routes.serialization import serialize_tax_return
from erstatto.schemas.tax_returns import SubmitRequest, TaxReturnResponse
from erstatto.services import submissions
from erstatto.services.return_access import get_tax_return
from erstatto.tasks.submissions import enqueue_submissions

blueprint = APIBlueprint("submissions", __name__)


@blueprint.post("/returns/<uuid:tax_return_id>/submit")
@blueprint.input(SubmitRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def submit_tax_return(tax_return_id: UUID, body: SubmitRequest) -> TaxReturnResponse:
    """Consent, and on a self-service plan queue the filing. On an advisor plan, the advisor files after this.

    Safe to repeat: a return that is being filed, filed or rejected is returned unchanged.
    """
    tax_return = submissions.submit_tax_return(
        tax_return_id, get_current_filer(), body.filing_hash, body.has_spouse_consent
    )
    enqueue_submissions(tax_return)
    return serialize_tax_return(tax_return)


@blueprint.post("/returns/<uuid:tax_return_id>/filing-checks")
@blueprint.output(TaxReturnResponse)
def check_filing(tax_return_id: UUID) -> TaxReturnResponse:
    """Ask the gateway about an open filing now instead of at the next periodic run."""
    tax_return = get_tax_return(tax_return_id, get_current_filer())
    enqueue_submissions(tax_return)
    return serialize_tax_return(tax_return)
