from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from erstatto.routes.authentication import get_current_filer, get_current_user
from erstatto.routes.files import send_private_file
from erstatto.routes.serialization import serialize_tax_return
from erstatto.schemas.filings import FilingPreviewList
from erstatto.schemas.tax_returns import SubmitRequest, TaxReturnResponse
from erstatto.services import filing_previews, submissions
from erstatto.services.return_access import get_readable_return, get_tax_return
from erstatto.services.return_pdf import render_return_pdf
from erstatto.tasks.submissions import enqueue_submissions

blueprint = APIBlueprint("submissions", __name__)


@blueprint.get("/returns/<uuid:tax_return_id>/filings")
@blueprint.output(FilingPreviewList)
def list_filings(tax_return_id: UUID) -> FilingPreviewList:
    """Return every field of every filing: what would be sent, or for a locked return what was sent."""
    return filing_previews.preview_filings(tax_return_id, get_current_user("filer", "advisor"))


@blueprint.get("/returns/<uuid:tax_return_id>/pdf")
@blueprint.output(FileSchema(), content_type="application/pdf")
def download_return(tax_return_id: UUID) -> Response:
    tax_return = get_readable_return(tax_return_id, get_current_user("filer", "advisor"), "viewReturn")
    return send_private_file(render_return_pdf(tax_return), "application/pdf", f"Steuererklaerung-{tax_return.year}")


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
