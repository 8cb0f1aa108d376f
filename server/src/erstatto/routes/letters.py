from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from erstatto.routes.authentication import get_current_filer
from erstatto.routes.files import send_private_file
from erstatto.schemas.letters import Letter, LetterDefaults, LetterQuery, LetterRequest
from erstatto.services import letters
from erstatto.services.letter_pdf import render_letter
from erstatto.services.return_access import get_tax_return

blueprint = APIBlueprint("letters", __name__)


@blueprint.get("/returns/<uuid:tax_return_id>/letter-defaults")
@blueprint.input(LetterQuery, location="query", arg_name="query")
@blueprint.output(LetterDefaults)
def get_letter_defaults(tax_return_id: UUID, query: LetterQuery) -> LetterDefaults:
    """Return the sender, the tax office and the tax number of a filed return, for the filer to correct."""
    return letters.get_letter_defaults(get_tax_return(tax_return_id, get_current_filer()), query.role)


@blueprint.post("/returns/<uuid:tax_return_id>/letter-preview")
@blueprint.input(LetterRequest, arg_name="body")
@blueprint.output(Letter)
def preview_letter(tax_return_id: UUID, body: LetterRequest) -> Letter:
    """Word a letter to the tax office in German and English. Nothing is stored or sent."""
    return letters.create_letter(get_tax_return(tax_return_id, get_current_filer()), body)


@blueprint.post("/returns/<uuid:tax_return_id>/letter-pdf")
@blueprint.input(LetterRequest, arg_name="body")
@blueprint.output(FileSchema(), content_type="application/pdf")
def download_letter(tax_return_id: UUID, body: LetterRequest) -> Response:
    tax_return = get_tax_return(tax_return_id, get_current_filer())
    data = render_letter(letters.create_letter(tax_return, body))
    return send_private_file(data, "application/pdf", f"Brief-{tax_return.year}")
