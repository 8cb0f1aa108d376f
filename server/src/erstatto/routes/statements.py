from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from erstatto.models import TaxReturn
from erstatto.routes.authentication import get_current_user
from erstatto.routes.files import send_private_file
from erstatto.schemas.statements import StatementsResponse
from erstatto.services import statements
from erstatto.services.return_access import get_readable_return

blueprint = APIBlueprint("statements", __name__)


def load_return(tax_return_id: UUID) -> TaxReturn:
    return get_readable_return(tax_return_id, get_current_user("filer", "advisor"), "viewBookkeeping")


@blueprint.get("/returns/<uuid:tax_return_id>/statements")
@blueprint.output(StatementsResponse)
def list_statements(tax_return_id: UUID) -> StatementsResponse:
    """Return the income-surplus statements and the VAT returns. The filer's app reads the same from the answers."""
    tax_return = load_return(tax_return_id)
    return StatementsResponse(year=tax_return.year, owners=statements.list_owners(tax_return))


@blueprint.get("/returns/<uuid:tax_return_id>/businesses/<business_id>/statement-pdf")
@blueprint.output(FileSchema(), content_type="application/pdf")
def download_statement(tax_return_id: UUID, business_id: str) -> Response:
    tax_return = load_return(tax_return_id)
    data = statements.create_statement_pdf(tax_return, business_id)
    return send_private_file(data, "application/pdf", f"EUER-{tax_return.year}")
