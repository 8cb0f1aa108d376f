from uuid import UUID

from apiflask import APIBlueprint

from erstatto.models import TaxReturn
from erstatto.routes.authentication import get_current_filer
from erstatto.routes.serialization import serialize_tax_return
from erstatto.schemas.tax_returns import SubmitRequest, TaxReturnResponse
from erstatto.services import submissions
from erstatto.services.return_access import get_tax_return
from erstatto.tasks.queue import enqueue_task
from erstatto.tasks.submissions import process_submission

blueprint = APIBlueprint("submissions", __name__)


def enqueue_submissions(tax_return: TaxReturn) -> None:
    for submission in submissions.list_open_submissions(tax_return):
        enqueue_task(process_submission, submission.id)


@blueprint.post("/returns/<uuid:tax_return_id>/submit")
@blueprint.input(SubmitRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def submit_tax_return(tax_return_id: UUID, body: SubmitRequest) -> TaxReturnResponse:
    """Queue the filing. Safe to repeat: a return that is being filed, filed or rejected is returned unchanged."""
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
